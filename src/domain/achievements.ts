import { DOTS_TIERS, type DotsTier } from './dots';
import { findWorkoutRecords, type WorkoutRecord } from './records/workoutRecords';
import { calculateVolumeKg } from './sets';
import { calculateDotsOnDate, listDotsHistory, type DotsSource } from './stats/dotsHistory';
import { calculateStreakWeekCount } from './streak';
import type { WeeklyTarget, WorkoutSession } from './types';

export type Achievement =
  | { kind: 'personalRecord' | 'repRecord'; records: WorkoutRecord[] }
  | { kind: 'dotsTier'; tier: DotsTier; score: number }
  | { kind: 'volumeBest'; volumeKg: number }
  | { kind: 'streak'; weekCount: number };

export type AchievementKind = Achievement['kind'];

/** `workouts` ends with `workout`, and `earlierWorkouts` is the same list without it. */
interface History extends DotsSource {
  workout: WorkoutSession;
  earlierWorkouts: readonly WorkoutSession[];
}

function findRecordAchievements({ earlierWorkouts, workout }: History): Achievement[] {
  const records = findWorkoutRecords(earlierWorkouts, workout);
  const achievements = [
    { kind: 'personalRecord', records: records.filter(({ kind }) => kind === 'personal') },
    { kind: 'repRecord', records: records.filter(({ kind }) => kind === 'rep') },
  ] satisfies Achievement[];
  return achievements.filter((achievement) => achievement.records.length > 0);
}

/** Awards a tier once: regaining it after a break earns nothing. */
function findTierAchievement(history: History): Achievement | null {
  const { date } = history.workout;
  const snapshot = calculateDotsOnDate(history, date);
  if (!snapshot) return null;
  const reachedTiers = DOTS_TIERS.slice(DOTS_TIERS.indexOf(snapshot.tier));
  const earlierSource = { ...history, workouts: history.earlierWorkouts };
  // The first check reads one window, and nearly always spares the pass over the whole history.
  const tierBefore = calculateDotsOnDate(earlierSource, date)?.tier;
  if (tierBefore && reachedTiers.includes(tierBefore)) return null;
  const earlierSnapshots = listDotsHistory(earlierSource, date);
  if (earlierSnapshots.some(({ tier }) => reachedTiers.includes(tier))) return null;
  return { kind: 'dotsTier', tier: snapshot.tier, score: snapshot.score };
}

/** A first workout has nothing to beat. */
function findVolumeAchievement({ earlierWorkouts, workout }: History): Achievement | null {
  if (earlierWorkouts.length === 0) return null;
  const volumeKg = calculateVolumeKg(workout);
  // Newest first, because a recent workout is the most likely to end the search.
  const newestFirst = [...earlierWorkouts].reverse();
  const isBest = newestFirst.every((earlier) => calculateVolumeKg(earlier) < volumeKg);
  return isBest ? { kind: 'volumeBest', volumeKg } : null;
}

/** Goes to the workout with which a week meets its target. */
function findStreakAchievement(
  { workouts, earlierWorkouts, workout }: History,
  targets: readonly WeeklyTarget[],
): Achievement | null {
  const weekCount = calculateStreakWeekCount(workouts, targets, workout.date);
  const weekCountBefore = calculateStreakWeekCount(earlierWorkouts, targets, workout.date);
  return weekCount > weekCountBefore ? { kind: 'streak', weekCount } : null;
}

/** Returns what the workout with `workoutId` achieved against the workouts before it. */
export function findAchievements(
  source: DotsSource,
  weeklyTargets: readonly WeeklyTarget[],
  workoutId: string,
): Achievement[] {
  const index = source.workouts.findIndex(({ id }) => id === workoutId);
  const workout = source.workouts[index];
  if (!workout) return [];
  const history: History = {
    ...source,
    workout,
    workouts: source.workouts.slice(0, index + 1),
    earlierWorkouts: source.workouts.slice(0, index),
  };
  return [
    ...findRecordAchievements(history),
    findTierAchievement(history),
    findVolumeAchievement(history),
    findStreakAchievement(history, weeklyTargets),
  ].filter((achievement) => achievement !== null);
}
