import { fromDayNumber, toDayNumber } from '../../../domain/dates';

const MAX_VALUE_INTERVAL_COUNT = 5;
const VALUE_STEP_FACTORS = [1, 2, 5, 10, 20];
/** The smallest span of the value axis, so that identical values and noise draw as a flat line. */
const MIN_SPAN_FRACTION = 0.03;
/** Also keeps every tick a whole number. */
const MIN_SPAN = 3;
const MAX_DAY_SPAN_FOR_DAY_TICKS = 75;
const DAY_STEPS = [1, 2, 3, 7, 14, 21, 28];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 36, 60, 120];
const MONTHS_PER_YEAR = 12;
const MAX_DAY_SPAN_WITHOUT_YEAR = 400;

export type TimeTickUnit = 'day' | 'month' | 'monthAndYear' | 'year';

interface TimeTicks {
  unit: TimeTickUnit;
  dayNumbers: number[];
}

/** Returns the lowest and highest of `values`, widened to the minimum span but never below 0. */
export function calculateValueDomain(values: readonly number[]): [number, number] {
  const min = values.reduce((lowest, value) => Math.min(lowest, value));
  const max = values.reduce((highest, value) => Math.max(highest, value));
  const padding = Math.max(0, Math.max(MIN_SPAN, max * MIN_SPAN_FRACTION) - (max - min)) / 2;
  const low = Math.max(0, min - padding);
  return [low, Math.max(max + padding, low + MIN_SPAN)];
}

/** Returns round, ascending ticks whose first and last enclose `values`. */
export function calculateValueTicks(values: readonly number[]): number[] {
  const [low, high] = calculateValueDomain(values);
  const magnitude = 10 ** Math.floor(Math.log10((high - low) / MAX_VALUE_INTERVAL_COUNT));
  const candidates = VALUE_STEP_FACTORS.map((factor) => {
    const step = factor * magnitude;
    return listIntegers(Math.floor(low / step), Math.ceil(high / step)).map(
      (index) => index * step,
    );
  });
  return candidates.find((ticks) => ticks.length <= MAX_VALUE_INTERVAL_COUNT + 1) ?? [low, high];
}

function toMonthIndex(dayNumber: number): number {
  const date = fromDayNumber(dayNumber);
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

function getMonthStart(monthIndex: number): number {
  const month = String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return toDayNumber(`${Math.floor(monthIndex / MONTHS_PER_YEAR)}-${month}-01`);
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns at most `maxCount` ticks: dates counted back from the last, or month or year starts. */
export function calculateTimeTicks(firstDay: number, lastDay: number, maxCount: number): TimeTicks {
  const daySpan = lastDay - firstDay;
  if (daySpan <= MAX_DAY_SPAN_FOR_DAY_TICKS) {
    const step = DAY_STEPS.find((dayStep) => daySpan / dayStep < maxCount) ?? daySpan;
    const days = listIntegers(firstDay, lastDay);
    return { unit: 'day', dayNumbers: days.filter((day) => (lastDay - day) % step === 0) };
  }
  const months = listIntegers(toMonthIndex(firstDay - 1) + 1, toMonthIndex(lastDay));
  const listMonths = (step: number): number[] => months.filter((month) => month % step === 0);
  const step = MONTH_STEPS.find((monthStep) => listMonths(monthStep).length <= maxCount);
  const dayNumbers = listMonths(step ?? months.length).map(getMonthStart);
  if (step === undefined || step >= MONTHS_PER_YEAR) return { unit: 'year', dayNumbers };
  return { unit: daySpan > MAX_DAY_SPAN_WITHOUT_YEAR ? 'monthAndYear' : 'month', dayNumbers };
}
