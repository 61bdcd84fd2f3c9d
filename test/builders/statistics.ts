import { CATALOG_EXERCISES } from '../../src/domain/exercises/catalog';
import type { WorkoutSession } from '../../src/domain/types';
import { buildSet, buildWorkout } from './rows';

export const CATALOG_BY_ID = new Map(CATALOG_EXERCISES.map((exercise) => [exercise.id, exercise]));

/** Builds singles of 200 kg squat, 140 kg bench press and 240 kg deadlift. */
export function buildMeetWorkout(date: string): WorkoutSession {
  return buildWorkout(date, {
    squat: [buildSet(200, 1)],
    bench_press: [buildSet(140, 1)],
    deadlift: [buildSet(240, 1)],
  });
}
