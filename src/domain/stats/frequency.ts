import { fromWeekIndex, toWeekIndex } from '../dates';
import type { LocalDate } from '../types';
import { calculateMean } from './series';

const FREQUENCY_WEEK_COUNT = 8;

export interface TrainingWeek {
  weekStart: LocalDate;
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
  const weeks = Array.from({ length: toWeekIndex(today) - firstWeekIndex + 1 }, (_, index) => ({
    weekStart: fromWeekIndex(firstWeekIndex + index),
    dayCount: 0,
  }));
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
