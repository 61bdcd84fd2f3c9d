import { addDaysToDate, DAYS_PER_WEEK, fromWeekIndex, getWeekStart, toWeekIndex } from './dates';
import { countRowsThrough, sliceWindow } from './stats/windows';
import type { LocalDate, Profile, WeeklyTarget } from './types';

export const CONSISTENCY_WEEKLY_DAY_COUNT = 3;
export const DEFAULT_WEEKLY_DAY_COUNT = 2;

type DatedRows = readonly { date: LocalDate }[];

/** `atRisk` means that every remaining day is needed; `outOfReach`, that they do not suffice. */
type WeekStatus = 'met' | 'onTrack' | 'atRisk' | 'outOfReach';

export interface WeekProgress {
  /** Monday to Sunday. */
  days: { date: LocalDate; isTrained: boolean }[];
  trainedDayCount: number;
  targetDayCount: number;
  /** The days on which training can still add to the count, today included if it is untrained. */
  remainingDayCount: number;
  status: WeekStatus;
}

/** Returns the target of the week that starts on `weekStart`. Earlier weeks use the first target. */
export function getTargetDayCount(targets: readonly WeeklyTarget[], weekStart: LocalDate): number {
  let dayCount = targets[0]?.dayCount ?? DEFAULT_WEEKLY_DAY_COUNT;
  for (const target of targets) {
    if (target.weekStart <= weekStart) dayCount = target.dayCount;
  }
  return dayCount;
}

/**
 * Returns `profile` with the target that its mode and preference imply in effect from the week of
 * `today`. Call it before every save of a profile; a new profile has no `weeklyTargets` yet.
 */
export function applyWeeklyTarget(profile: Profile, today: LocalDate): Profile {
  const dayCount =
    profile.mode === 'consistency' ? CONSISTENCY_WEEKLY_DAY_COUNT : profile.preferredWeeklyDayCount;
  const weekStart = getWeekStart(today);
  const pastTargets = profile.weeklyTargets.filter((target) => target.weekStart < weekStart);
  const isUnchanged = pastTargets[pastTargets.length - 1]?.dayCount === dayCount;
  const weeklyTargets = isUnchanged ? pastTargets : [...pastTargets, { weekStart, dayCount }];
  return { ...profile, weeklyTargets };
}

/** Returns the consecutive weeks that met their target. Reads `workouts` only back to the break. */
export function calculateStreakWeekCount(
  workouts: DatedRows,
  targets: readonly WeeklyTarget[],
  today: LocalDate,
): number {
  const currentWeekIndex = toWeekIndex(today);
  let workoutIndex = countRowsThrough(workouts, today) - 1;
  let weekCount = 0;
  for (let weekIndex = currentWeekIndex; workoutIndex >= 0; weekIndex--) {
    const weekStart = fromWeekIndex(weekIndex);
    let dayCount = 0;
    for (; workoutIndex >= 0 && workouts[workoutIndex]!.date >= weekStart; workoutIndex--) {
      if (workouts[workoutIndex]!.date !== workouts[workoutIndex - 1]?.date) dayCount++;
    }
    if (dayCount >= getTargetDayCount(targets, weekStart)) weekCount++;
    else if (weekIndex < currentWeekIndex) break;
  }
  return weekCount;
}

function getWeekStatus(missingDayCount: number, remainingDayCount: number): WeekStatus {
  if (missingDayCount <= 0) return 'met';
  if (missingDayCount < remainingDayCount) return 'onTrack';
  return missingDayCount === remainingDayCount ? 'atRisk' : 'outOfReach';
}

export function calculateWeekProgress(
  workouts: DatedRows,
  targets: readonly WeeklyTarget[],
  today: LocalDate,
): WeekProgress {
  const weekStart = getWeekStart(today);
  const trainedDates = new Set(sliceWindow(workouts, today, DAYS_PER_WEEK).map(({ date }) => date));
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDaysToDate(weekStart, index);
    return { date, isTrained: trainedDates.has(date) };
  });
  const trainedDayCount = days.filter((day) => day.isTrained).length;
  const targetDayCount = getTargetDayCount(targets, weekStart);
  const remainingDayCount = days.filter((day) => day.date >= today && !day.isTrained).length;
  const status = getWeekStatus(targetDayCount - trainedDayCount, remainingDayCount);
  return { days, trainedDayCount, targetDayCount, remainingDayCount, status };
}
