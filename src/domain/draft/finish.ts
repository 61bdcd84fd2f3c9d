import { MS_PER_HOUR } from '../dates';
import { calculateVolumeKg } from '../sets';
import { normalizeSupersets } from '../supersets';
import type { WorkoutExercise, WorkoutSession } from '../types';
import { findUnresolvedField, hasTypedValues, toSetEntry } from './setValues';
import type { DraftExercise, DraftSet, WorkoutDraft } from './types';

/** A workout that is finished later than this after its last set was probably left running. */
const FORGOTTEN_WORKOUT_IDLE_MS = MS_PER_HOUR;

export interface FinishOptions {
  endedAtMs: number;
  /** Whether unticked sets with typed values are saved too. */
  keepsTypedSets: boolean;
}

function isKeepable(set: DraftSet): boolean {
  return !set.isCompleted && hasTypedValues(set) && !findUnresolvedField(set);
}

/** Counts the unticked sets that have typed values and can be saved. */
export function countKeepableSets(draft: WorkoutDraft): number {
  return draft.exercises.flatMap(({ sets }) => sets).filter(isKeepable).length;
}

/** Returns the first exercise with a ticked set that cannot be saved until it is corrected. */
export function findInvalidExercise(draft: WorkoutDraft): DraftExercise | undefined {
  return draft.exercises.find(({ sets }) =>
    sets.some((set) => set.isCompleted && findUnresolvedField(set)),
  );
}

/** Returns whether saving `draft` needs a decision from the user, or a correction. */
export function needsReview(draft: WorkoutDraft): boolean {
  const sets = draft.exercises.flatMap((exercise) => exercise.sets);
  return sets.length === 0 || sets.some((set) => !set.isCompleted || findUnresolvedField(set));
}

/** Returns the time of the last set when it is a more plausible end than `nowMs`, otherwise null. */
export function findForgottenEndMs(draft: WorkoutDraft, nowMs: number): number | null {
  const { lastSetCompletedAtMs } = draft;
  if (lastSetCompletedAtMs === null) return null;
  return nowMs - lastSetCompletedAtMs > FORGOTTEN_WORKOUT_IDLE_MS ? lastSetCompletedAtMs : null;
}

function toWorkoutExercise(exercise: DraftExercise, keepsTypedSets: boolean): WorkoutExercise {
  return {
    exerciseId: exercise.exerciseId,
    notes: exercise.notes.trim(),
    supersetGroup: exercise.supersetGroup,
    sets: exercise.sets
      .filter((set) => set.isCompleted || (keepsTypedSets && isKeepable(set)))
      .flatMap((set) => toSetEntry(set, exercise.isAssisted) ?? []),
  };
}

export function calculateTickedVolumeKg(draft: WorkoutDraft): number {
  const exercises = draft.exercises.map((exercise) => toWorkoutExercise(exercise, false));
  return calculateVolumeKg({ exercises });
}

/** Returns the workout that `draft` saves. Exercises without a saved set are left out. */
export function toWorkoutSession(draft: WorkoutDraft, options: FinishOptions): WorkoutSession {
  const exercises = draft.exercises
    .map((exercise) => toWorkoutExercise(exercise, options.keepsTypedSets))
    .filter((exercise) => exercise.sets.length > 0);
  return {
    id: draft.id,
    name: draft.name.trim(),
    date: draft.date,
    startedAtMs: draft.startedAtMs,
    // The device clock can move backwards during a workout.
    endedAtMs: Math.max(options.endedAtMs, draft.startedAtMs),
    notes: draft.notes.trim(),
    routineId: draft.routineId,
    plan: draft.isPlanApplied ? draft.plan : null,
    importId: null,
    importKey: null,
    exercises: normalizeSupersets(exercises),
  };
}
