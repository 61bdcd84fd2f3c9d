import type { SetEntry, WorkoutSession } from './types';

export const MAX_E1RM_REPS = 12;

/** Returns the Epley estimate, or null when `weightKg` is 0 or `reps` exceeds MAX_E1RM_REPS. */
export function calculateE1rmKg(set: Pick<SetEntry, 'weightKg' | 'reps'>): number | null {
  if (set.weightKg === 0 || set.reps > MAX_E1RM_REPS) return null;
  return set.weightKg * (1 + set.reps / 30);
}

/** Returns the sum of reps × weight over every set, warm-ups included. */
export function calculateVolumeKg(workout: Pick<WorkoutSession, 'exercises'>): number {
  let volumeKg = 0;
  for (const exercise of workout.exercises) {
    for (const set of exercise.sets) volumeKg += set.reps * set.weightKg;
  }
  return volumeKg;
}

export function countSets(workout: Pick<WorkoutSession, 'exercises'>): number {
  return workout.exercises.reduce((setCount, exercise) => setCount + exercise.sets.length, 0);
}

/** Returns the weight that the user entered for `set`: its load or its assistance. */
export function getEnteredWeightKg(set: Pick<SetEntry, 'weightKg' | 'assistanceKg'>): number {
  return set.weightKg + set.assistanceKg;
}
