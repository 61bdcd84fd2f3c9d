import { insertItem, moveItem } from '../arrays';
import { changeExercise, changeSet, findExercise, locateSet, type SetLocation } from './lookup';
import { createDraftSet, EMPTY_VALUES, findUnresolvedField, resolveValues } from './setValues';
import type { DraftSet, SetValues, WorkoutDraft } from './types';

/**
 * Passes the values of `completedSet` on to the placeholders of `laterSet`. A new weight carries
 * over to straight sets, so that it is typed once. A set without history takes the reps as well.
 */
function carryValuesForward(completedSet: DraftSet, laterSet: DraftSet): DraftSet {
  if (laterSet.isCompleted || laterSet.isWarmup || completedSet.isWarmup) return laterSet;
  const values = resolveValues(completedSet);
  if (laterSet.previous === null) return { ...laterSet, suggested: values };
  const isStraightSet = laterSet.suggested.weight?.kg === completedSet.suggested.weight?.kg;
  if (!isStraightSet || laterSet.suggested.weight?.kg === values.weight?.kg) return laterSet;
  return { ...laterSet, suggested: { ...laterSet.suggested, weight: values.weight } };
}

/** Ticks a set and accepts its placeholders. A set with an unresolved field stays as it is. */
export function completeSet(draft: WorkoutDraft, setKey: number, nowMs: number): WorkoutDraft {
  const location = locateSet(draft, setKey);
  if (!location || findUnresolvedField(location.set)) return draft;
  const { exercise, set, setIndex } = location;
  const sets = [
    ...exercise.sets.slice(0, setIndex),
    { ...set, ...resolveValues(set), isCompleted: true },
    ...exercise.sets.slice(setIndex + 1).map((laterSet) => carryValuesForward(set, laterSet)),
  ];
  return { ...changeExercise(draft, exercise.key, { sets }), lastSetCompletedAtMs: nowMs };
}

/** Unticks a set. Accepted placeholders become placeholders again, and typed values stay. */
export function reopenSet(draft: WorkoutDraft, setKey: number): WorkoutDraft {
  const set = locateSet(draft, setKey)?.set;
  if (!set) return draft;
  return changeSet(draft, setKey, {
    isCompleted: false,
    weight: set.weight?.kg === set.suggested.weight?.kg ? null : set.weight,
    reps: set.reps === set.suggested.reps ? null : set.reps,
  });
}

/** Appends a working set whose placeholders repeat the last set. */
export function addSet(draft: WorkoutDraft, exerciseKey: number): WorkoutDraft {
  const exercise = findExercise(draft, exerciseKey);
  if (!exercise) return draft;
  const lastSet = exercise.sets.at(-1);
  const suggested = lastSet ? resolveValues(lastSet) : EMPTY_VALUES;
  const set = createDraftSet({ isWarmup: false, suggested, previous: null }, draft.nextKey);
  const sets = [...exercise.sets, set];
  return { ...changeExercise(draft, exerciseKey, { sets }), nextKey: draft.nextKey + 1 };
}

export function prependWarmupSets(
  draft: WorkoutDraft,
  exerciseKey: number,
  warmups: readonly SetValues[],
): WorkoutDraft {
  const exercise = findExercise(draft, exerciseKey);
  if (!exercise) return draft;
  const warmupSets = warmups.map((suggested, index) =>
    createDraftSet({ isWarmup: true, suggested, previous: null }, draft.nextKey + index),
  );
  const sets = [...warmupSets, ...exercise.sets];
  const nextKey = draft.nextKey + warmups.length;
  return { ...changeExercise(draft, exerciseKey, { sets }), nextKey };
}

export function moveSet(draft: WorkoutDraft, setKey: number, toIndex: number): WorkoutDraft {
  const location = locateSet(draft, setKey);
  if (!location) return draft;
  const sets = moveItem(location.exercise.sets, location.setIndex, toIndex);
  return changeExercise(draft, location.exercise.key, { sets });
}

export function removeSet(draft: WorkoutDraft, setKey: number): WorkoutDraft {
  const exercise = locateSet(draft, setKey)?.exercise;
  if (!exercise) return draft;
  const sets = exercise.sets.filter((set) => set.key !== setKey);
  return changeExercise(draft, exercise.key, { sets });
}

/** Undoes `removeSet`, given the `location` that the set had. Edits made in between are kept. */
export function restoreSet(draft: WorkoutDraft, location: SetLocation): WorkoutDraft {
  const exercise = findExercise(draft, location.exercise.key);
  if (!exercise || locateSet(draft, location.set.key)) return draft;
  const sets = insertItem(exercise.sets, location.setIndex, location.set);
  return changeExercise(draft, exercise.key, { sets });
}
