import type { LocalDate, SetEntry, TrainingPlan, WorkoutSession } from '../types';

/** One exercise as it was done in one workout. */
export interface Performance {
  date: LocalDate;
  plan: TrainingPlan | null;
  routineId: string | null;
  sets: SetEntry[];
}

/**
 * Returns the performances of `exerciseId` outside deloads, newest first. `occurrenceIndex` selects
 * among repeats of the exercise in one workout, such as top sets and back-off sets.
 */
export function listPerformances(
  workouts: readonly WorkoutSession[],
  exerciseId: string,
  occurrenceIndex: number,
): Performance[] {
  const performances: Performance[] = [];
  for (const { date, plan, routineId, exercises } of workouts) {
    if (plan === 'deload') continue;
    const occurrences = exercises.filter((exercise) => exercise.exerciseId === exerciseId);
    const occurrence = occurrences[occurrenceIndex] ?? occurrences.at(-1);
    if (occurrence) performances.push({ date, plan, routineId, sets: occurrence.sets });
  }
  return performances.reverse();
}

/** Returns the performances in `routineId`, or all of them when that routine has none. */
export function preferRoutine(
  performances: Performance[],
  routineId: string | null,
): Performance[] {
  if (routineId === null) return performances;
  const inRoutine = performances.filter((performance) => performance.routineId === routineId);
  return inRoutine.length > 0 ? inRoutine : performances;
}

export function getWorkingSets(performance: Performance): SetEntry[] {
  return performance.sets.filter((set) => !set.isWarmup);
}
