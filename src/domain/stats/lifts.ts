import { toDayNumber } from '../dates';
import { calculateE1rmKg } from '../sets';
import type { Exercise, SetEntry, TrackedLift, WorkoutSession } from '../types';
import type { SeriesPoint } from './series';

export type ExercisesById = ReadonlyMap<string, Pick<Exercise, 'trackedLift' | 'muscleGroup'>>;

/** The best working set of one date. `value` is its e1RM in kilograms. */
export interface E1rmPoint extends SeriesPoint {
  exerciseId: string;
  set: SetEntry;
  isDeload: boolean;
}

export type LiftSeries = Record<TrackedLift, E1rmPoint[]>;

/** Adds `point` to `points` (oldest first), keeping only the highest point of each date. */
export function appendDailyBest<Point extends SeriesPoint>(points: Point[], point: Point): void {
  const lastPoint = points[points.length - 1];
  if (lastPoint?.date !== point.date) points.push(point);
  else if (point.value > lastPoint.value) points[points.length - 1] = point;
}

/** Returns the daily best e1RM per key. Exercises for which `getKey` returns null are skipped. */
export function collectE1rmSeries<Key>(
  workouts: readonly WorkoutSession[],
  getKey: (exerciseId: string) => Key | null,
): Map<Key, E1rmPoint[]> {
  const seriesByKey = new Map<Key, E1rmPoint[]>();
  for (const { date, plan, exercises } of workouts) {
    const dayNumber = toDayNumber(date);
    for (const { exerciseId, sets } of exercises) {
      const key = getKey(exerciseId);
      if (key === null) continue;
      let bestSet: SetEntry | null = null;
      let value = 0;
      for (let index = 0; index < sets.length; index++) {
        const set = sets[index]!;
        const e1rmKg = set.isWarmup ? null : calculateE1rmKg(set);
        if (e1rmKg === null || e1rmKg <= value) continue;
        bestSet = set;
        value = e1rmKg;
      }
      if (bestSet === null) continue;
      if (!seriesByKey.has(key)) seriesByKey.set(key, []);
      const isDeload = plan === 'deload';
      const point = { date, dayNumber, value, exerciseId, set: bestSet, isDeload };
      appendDailyBest(seriesByKey.get(key)!, point);
    }
  }
  return seriesByKey;
}

export function collectLiftSeries(
  workouts: readonly WorkoutSession[],
  exercisesById: ExercisesById,
): LiftSeries {
  const series = collectE1rmSeries(workouts, (id) => exercisesById.get(id)?.trackedLift ?? null);
  return {
    bench: series.get('bench') ?? [],
    deadlift: series.get('deadlift') ?? [],
    squat: series.get('squat') ?? [],
    row: series.get('row') ?? [],
    overhead_press: series.get('overhead_press') ?? [],
  };
}
