import { calculateE1rmKg, MAX_E1RM_REPS } from '../sets';
import type { SetEntry, WorkoutSession } from '../types';

/** Estimates closer than this are a tie: they differ only by floating-point or unit rounding. */
const E1RM_TOLERANCE_KG = 0.0001;

export type RecordSet = Pick<SetEntry, 'reps' | 'weightKg' | 'assistanceKg' | 'isWarmup'>;

/** Locates a workout, saved or in progress, in the history's order. */
type WorkoutPosition = Pick<WorkoutSession, 'id' | 'date' | 'startedAtMs'>;

/** The best results of one exercise's working sets. */
export interface ExerciseBests {
  e1rmKg: number | null;
  /** Keyed by getNetLoadKg. */
  maxRepsByLoadKg: Map<number, number>;
}

export function createBests(): ExerciseBests {
  return { e1rmKg: null, maxRepsByLoadKg: new Map() };
}

/** Returns the load of `set` with assistance as a negative number, so that higher is harder. */
export function getNetLoadKg(set: RecordSet): number {
  return set.weightKg - set.assistanceKg;
}

export function isHigherE1rm(e1rmKg: number | null, bestE1rmKg: number | null): boolean {
  return e1rmKg !== null && (bestE1rmKg === null || e1rmKg > bestE1rmKg + E1RM_TOLERANCE_KG);
}

/** Updates `bests` in place with the working sets in `sets`. */
export function addSetsToBests(bests: ExerciseBests, sets: readonly RecordSet[]): void {
  const { maxRepsByLoadKg } = bests;
  for (let index = 0; index < sets.length; index++) {
    const set = sets[index]!;
    const loadKg = set.weightKg - set.assistanceKg;
    // A set that does not raise the reps at its load cannot raise the e1RM either, unless the
    // earlier set had too many reps for an estimate.
    const maxReps = maxRepsByLoadKg.get(loadKg) ?? 0;
    if (set.isWarmup || (set.reps <= maxReps && maxReps <= MAX_E1RM_REPS)) continue;
    if (set.reps > maxReps) maxRepsByLoadKg.set(loadKg, set.reps);
    const e1rmKg = calculateE1rmKg(set);
    if (isHigherE1rm(e1rmKg, bests.e1rmKg)) bests.e1rmKg = e1rmKg;
  }
}

function isEarlier(workout: WorkoutPosition, other: WorkoutPosition): boolean {
  if (workout.date !== other.date) return workout.date < other.date;
  if (workout.startedAtMs !== other.startedAtMs) return workout.startedAtMs < other.startedAtMs;
  return workout.id < other.id;
}

/**
 * Returns the bests of each of `exerciseIds` in the `workouts` (oldest first) before `position`.
 * The saved version of the workout at `position` never counts, even if an edit moved its date.
 */
export function collectBestsBefore(
  workouts: readonly WorkoutSession[],
  position: WorkoutPosition,
  exerciseIds: readonly string[],
): Map<string, ExerciseBests> {
  const bestsByExerciseId = new Map(exerciseIds.map((id) => [id, createBests()]));
  for (const workout of workouts) {
    if (workout.id === position.id) continue;
    if (!isEarlier(workout, position)) break;
    const { exercises } = workout;
    for (let index = 0; index < exercises.length; index++) {
      const exercise = exercises[index]!;
      const bests = bestsByExerciseId.get(exercise.exerciseId);
      if (bests) addSetsToBests(bests, exercise.sets);
    }
  }
  return bestsByExerciseId;
}
