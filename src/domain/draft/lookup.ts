import type { DraftExercise, DraftSet, WorkoutDraft } from './types';

export interface SetLocation {
  exercise: DraftExercise;
  set: DraftSet;
  setIndex: number;
}

export function findExercise(draft: WorkoutDraft, exerciseKey: number): DraftExercise | undefined {
  return draft.exercises.find((exercise) => exercise.key === exerciseKey);
}

export function findExerciseIndex(draft: WorkoutDraft, exerciseKey: number): number {
  return draft.exercises.findIndex((exercise) => exercise.key === exerciseKey);
}

export function locateSet(draft: WorkoutDraft, setKey: number): SetLocation | undefined {
  for (const exercise of draft.exercises) {
    const setIndex = exercise.sets.findIndex((set) => set.key === setKey);
    const set = exercise.sets[setIndex];
    if (set) return { exercise, set, setIndex };
  }
  return undefined;
}

/** Every other exercise keeps its identity, so that its components do not render again. */
export function changeExercise(
  draft: WorkoutDraft,
  exerciseKey: number,
  changes: Partial<DraftExercise>,
): WorkoutDraft {
  const exercises = draft.exercises.map((exercise) =>
    exercise.key === exerciseKey ? { ...exercise, ...changes } : exercise,
  );
  return { ...draft, exercises };
}

/** Every other set keeps its identity, so that its row does not render again. */
export function changeSet(
  draft: WorkoutDraft,
  setKey: number,
  changes: Partial<DraftSet>,
): WorkoutDraft {
  const exercise = locateSet(draft, setKey)?.exercise;
  if (!exercise) return draft;
  const sets = exercise.sets.map((set) => (set.key === setKey ? { ...set, ...changes } : set));
  return changeExercise(draft, exercise.key, { sets });
}
