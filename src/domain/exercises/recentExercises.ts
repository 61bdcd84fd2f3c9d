import type { WorkoutSession } from '../types';

const RECENT_WORKOUT_COUNT = 20;

/** Returns the exercise ids of the latest of `workouts` (oldest first), latest workout first. */
export function listRecentExerciseIds(workouts: readonly WorkoutSession[]): string[] {
  const exerciseIds = workouts
    .slice(-RECENT_WORKOUT_COUNT)
    .reverse()
    .flatMap((workout) => workout.exercises.map((exercise) => exercise.exerciseId));
  return [...new Set(exerciseIds)];
}
