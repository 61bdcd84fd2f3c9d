import { DAYS_PER_WEEK, fromDayNumber, toDayNumber } from '../dates';
import { calculateDots, getDotsTier, type DotsTier } from '../dots';
import type { BodyEntry, LocalDate, Sex, WorkoutSession } from '../types';
import { collectLiftSeries, type E1rmPoint, type ExercisesById, type LiftSeries } from './lifts';
import { countRowsThrough, sliceWindow } from './windows';

const DOTS_LIFT_WINDOW_DAY_COUNT = 90;
const DOTS_BODY_WINDOW_DAY_COUNT = 30;
const RECENT_WEEK_COUNT = 12;

export const DOTS_LIFTS = ['squat', 'bench', 'deadlift'] as const;
type DotsLift = (typeof DOTS_LIFTS)[number];

/** Everything that DOTS derives from. Both lists are oldest first. */
export interface DotsSource {
  workouts: readonly WorkoutSession[];
  bodyEntries: readonly BodyEntry[];
  exercisesById: ExercisesById;
  sex: Sex;
}

/** What counts towards DOTS on one date. Null marks what is missing. */
type DotsComponents = Record<DotsLift, E1rmPoint | null> & { bodyEntry: BodyEntry | null };

export interface DotsSnapshot {
  date: LocalDate;
  squatKg: number;
  benchKg: number;
  deadliftKg: number;
  totalKg: number;
  bodyweightKg: number;
  score: number;
  tier: DotsTier;
}

/** Returns the latest of `entries` in the body window that ends on `date`. */
function findBodyEntry(entries: readonly BodyEntry[], date: LocalDate): BodyEntry | null {
  const entry = entries[countRowsThrough(entries, date) - 1];
  if (entry === undefined) return null;
  return toDayNumber(date) - toDayNumber(entry.date) < DOTS_BODY_WINDOW_DAY_COUNT ? entry : null;
}

function findBestPoint(points: readonly E1rmPoint[], date: LocalDate): E1rmPoint | null {
  const firstDayNumber = toDayNumber(date) - DOTS_LIFT_WINDOW_DAY_COUNT + 1;
  let bestPoint: E1rmPoint | null = null;
  for (let index = countRowsThrough(points, date) - 1; index >= 0; index--) {
    const point = points[index]!;
    if (point.dayNumber < firstDayNumber) break;
    if (bestPoint === null || point.value >= bestPoint.value) bestPoint = point;
  }
  return bestPoint;
}

function findComponents(source: DotsSource, series: LiftSeries, date: LocalDate): DotsComponents {
  return {
    squat: findBestPoint(series.squat, date),
    bench: findBestPoint(series.bench, date),
    deadlift: findBestPoint(series.deadlift, date),
    bodyEntry: findBodyEntry(source.bodyEntries, date),
  };
}

function createSnapshot(
  { squat, bench, deadlift, bodyEntry }: DotsComponents,
  sex: Sex,
  date: LocalDate,
): DotsSnapshot | null {
  if (!squat || !bench || !deadlift || !bodyEntry) return null;
  const totalKg = squat.value + bench.value + deadlift.value;
  const score = calculateDots({ sex, bodyweightKg: bodyEntry.weightKg, totalKg });
  return {
    date,
    squatKg: squat.value,
    benchKg: bench.value,
    deadliftKg: deadlift.value,
    totalKg,
    bodyweightKg: bodyEntry.weightKg,
    score,
    tier: getDotsTier(score),
  };
}

/** Returns a snapshot for each of `dates` (ascending) on which DOTS is available. */
function listSnapshots(source: DotsSource, dates: readonly LocalDate[]): DotsSnapshot[] {
  const firstDate = dates[0];
  const lastDate = dates[dates.length - 1];
  if (firstDate === undefined || lastDate === undefined) return [];
  const dayCount = toDayNumber(lastDate) - toDayNumber(firstDate) + DOTS_LIFT_WINDOW_DAY_COUNT;
  const workouts = sliceWindow(source.workouts, lastDate, dayCount);
  const series = collectLiftSeries(workouts, source.exercisesById);
  return dates.flatMap(
    (date) => createSnapshot(findComponents(source, series, date), source.sex, date) ?? [],
  );
}

export function findDotsComponents(source: DotsSource, date: LocalDate): DotsComponents {
  const workouts = sliceWindow(source.workouts, date, DOTS_LIFT_WINDOW_DAY_COUNT);
  return findComponents(source, collectLiftSeries(workouts, source.exercisesById), date);
}

/** Returns DOTS on `date`, or null when a lift or the body entry is missing. Reads one window. */
export function calculateDotsOnDate(source: DotsSource, date: LocalDate): DotsSnapshot | null {
  return listSnapshots(source, [date])[0] ?? null;
}

/** Returns one snapshot a week, ending on `today`. Reads only the windows of those weeks. */
export function listRecentDots(source: DotsSource, today: LocalDate): DotsSnapshot[] {
  const dates = Array.from({ length: RECENT_WEEK_COUNT }, (_, index) =>
    fromDayNumber(toDayNumber(today) - (RECENT_WEEK_COUNT - 1 - index) * DAYS_PER_WEEK),
  );
  return listSnapshots(source, dates);
}

/** Returns a snapshot for each date through `today` that has a workout or a body entry. */
export function listDotsHistory(source: DotsSource, today: LocalDate): DotsSnapshot[] {
  const dates = new Set([...source.workouts, ...source.bodyEntries].map((row) => row.date));
  return listSnapshots(source, [...dates].filter((date) => date <= today).sort());
}

/** Returns the last snapshot of each calendar month in `history`. */
export function listMonthlySnapshots(history: readonly DotsSnapshot[]): DotsSnapshot[] {
  return [...new Map(history.map((snapshot) => [snapshot.date.slice(0, 7), snapshot])).values()];
}

/** Returns the sum of each DOTS lift's heaviest working set in the window that ends on `date`. */
export function calculateHeaviestTotalKg(source: DotsSource, date: LocalDate): number {
  const exercises = sliceWindow(source.workouts, date, DOTS_LIFT_WINDOW_DAY_COUNT).flatMap(
    (workout) => workout.exercises,
  );
  return DOTS_LIFTS.reduce((totalKg, lift) => {
    const weightsKg = exercises
      .filter(({ exerciseId }) => source.exercisesById.get(exerciseId)?.trackedLift === lift)
      .flatMap(({ sets }) => sets.filter((set) => !set.isWarmup).map((set) => set.weightKg));
    return totalKg + Math.max(0, ...weightsKg);
  }, 0);
}
