import { fromDayNumber } from '../../domain/dates';
import type { DateFormatters, DateStyle } from '../../i18n/dateFormatters';
import { calculateTimeTicks, type TimeTickUnit } from './geometry/axes';

const MIN_LABEL_SPACING = 60;

const DATE_STYLE_BY_UNIT: Record<TimeTickUnit, DateStyle> = {
  day: 'dayMonth',
  month: 'month',
  monthAndYear: 'monthYearShort',
  year: 'year',
};

/** Returns as many date labels between the two days as fit in `plotWidth`. */
export function listTimeLabels(
  firstDayNumber: number,
  lastDayNumber: number,
  plotWidth: number,
  formatDate: DateFormatters['formatDate'],
): { dayNumber: number; text: string }[] {
  const maxCount = Math.max(2, Math.floor(plotWidth / MIN_LABEL_SPACING));
  const { unit, dayNumbers } = calculateTimeTicks(firstDayNumber, lastDayNumber, maxCount);
  return dayNumbers.map((dayNumber) => ({
    dayNumber,
    text: formatDate(fromDayNumber(dayNumber), DATE_STYLE_BY_UNIT[unit]),
  }));
}
