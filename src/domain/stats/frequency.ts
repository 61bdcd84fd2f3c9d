import { fromWeekIndex, toDayNumber, toWeekIndex } from '../dates';
import { getTargetDayCount } from '../streak';
import type { LocalDate, WeeklyTarget } from '../types';
import { calculateMean } from './series';

const FREQUENCY_WEEK_COUNT = 8;

interface TrainingWeek {
  weekStart: LocalDate;
  /** `weekStart` as toDayNumber returns it. */
  dayNumber: number;
  dayCount: number;
}

/** Returns the training days of every ISO week from the first workout's through that of `today`. */
export function listTrainingWeeks(
  workouts: readonly { date: LocalDate }[],
  today: LocalDate,
): TrainingWeek[] {
  const dates = [...new Set(workouts.map(({ date }) => date))].filter((date) => date <= today);
  if (dates[0] === undefined) return [];
  const firstWeekIndex = toWeekIndex(dates[0]);
  const weeks = Array.from({ length: toWeekIndex(today) - firstWeekIndex + 1 }, (_, index) => {
    const weekStart = fromWeekIndex(firstWeekIndex + index);
    return { weekStart, dayNumber: toDayNumber(weekStart), dayCount: 0 };
  });
  for (const date of dates) weeks[toWeekIndex(date) - firstWeekIndex]!.dayCount++;
  return weeks;
}

/**
 * Returns the mean training days of the last FREQUENCY_WEEK_COUNT complete `weeks`. The last of
 * `weeks` is unfinished, and counts only while it is the only one.
 */
export function calculateWeeklyFrequency(weeks: readonly TrainingWeek[]): number {
  if (weeks.length <= 1) return weeks[0]?.dayCount ?? 0;
  return calculateMean(weeks.slice(-FREQUENCY_WEEK_COUNT - 1, -1).map((week) => week.dayCount));
}

/** One or more consecutive weeks, with their mean training days and mean target. */
export interface TrainingPeriod extends TrainingWeek {
  weekCount: number;
  targetDayCount: number;
}

/** Joins `weeks` into at most `maxPeriodCount` equal periods. Only the first can be shorter. */
export function groupTrainingWeeks(
  weeks: readonly TrainingWeek[],
  targets: readonly WeeklyTarget[],
  maxPeriodCount: number,
): TrainingPeriod[] {
  const weeksPerPeriod = Math.ceil(weeks.length / maxPeriodCount);
  const periods: TrainingPeriod[] = [];
  for (let endIndex = weeks.length; endIndex > 0; endIndex -= weeksPerPeriod) {
    const periodWeeks = weeks.slice(Math.max(0, endIndex - weeksPerPeriod), endIndex);
    const { weekStart, dayNumber } = periodWeeks[0]!;
    periods.unshift({
      weekStart,
      dayNumber,
      weekCount: periodWeeks.length,
      dayCount: calculateMean(periodWeeks.map((week) => week.dayCount)),
      targetDayCount: calculateMean(
        periodWeeks.map((week) => getTargetDayCount(targets, week.weekStart)),
      ),
    });
  }
  return periods;
}

/** The last of `weeks` is unfinished, and counts only once it meets its target. */
export function countWeeksOnTarget(
  weeks: readonly TrainingWeek[],
  targets: readonly WeeklyTarget[],
): { metCount: number; weekCount: number } {
  const results = weeks.map((week) => week.dayCount >= getTargetDayCount(targets, week.weekStart));
  if (results.at(-1) === false) results.pop();
  return { metCount: results.filter(Boolean).length, weekCount: results.length };
}
