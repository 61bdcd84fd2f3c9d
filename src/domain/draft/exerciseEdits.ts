import { moveItem } from '../arrays';
import {
  linkWithNext,
  normalizeSupersets,
  removeFromSuperset,
  restoreRemovedExercise,
} from '../supersets';
import { changeExercise, findExercise, findExerciseIndex } from './lookup';
import { createDraftSet, isSetTouched } from './setValues';
import type {
  DraftExercise,
  DraftSet,
  ExerciseSuggestion,
  SetSuggestion,
  WorkoutDraft,
} from './types';

function setExercises(draft: WorkoutDraft, exercises: DraftExercise[]): WorkoutDraft {
  return { ...draft, exercises: normalizeSupersets(exercises) };
}

function insertExercises(
  draft: WorkoutDraft,
  index: number,
  suggestions: readonly ExerciseSuggestion[],
): WorkoutDraft {
  let { nextKey } = draft;
  const newExercises = suggestions.map((suggestion) => ({
    ...suggestion,
    key: nextKey++,
    sets: suggestion.sets.map((set) => createDraftSet(set, nextKey++)),
  }));
  const exercises = [...draft.exercises];
  exercises.splice(index, 0, ...newExercises);
  return { ...setExercises(draft, exercises), nextKey };
}

export function appendExercises(
  draft: WorkoutDraft,
  suggestions: readonly ExerciseSuggestion[],
): WorkoutDraft {
  return insertExercises(draft, draft.exercises.length, suggestions);
}

export function removeExercise(draft: WorkoutDraft, exerciseKey: number): WorkoutDraft {
  const exercises = draft.exercises.filter((exercise) => exercise.key !== exerciseKey);
  return setExercises(draft, exercises);
}

/** Undoes `removeExercise`, given the draft from before the removal. Edits made since are kept. */
export function restoreExercise(
  draft: WorkoutDraft,
  draftBefore: WorkoutDraft,
  exerciseKey: number,
): WorkoutDraft {
  const exercises = restoreRemovedExercise(draft.exercises, draftBefore.exercises, exerciseKey);
  return { ...draft, exercises };
}

export function moveExercise(
  draft: WorkoutDraft,
  fromIndex: number,
  toIndex: number,
): WorkoutDraft {
  return setExercises(draft, moveItem(draft.exercises, fromIndex, toIndex));
}

export function linkExerciseWithNext(draft: WorkoutDraft, exerciseKey: number): WorkoutDraft {
  return setExercises(draft, linkWithNext(draft.exercises, findExerciseIndex(draft, exerciseKey)));
}

export function unlinkExercise(draft: WorkoutDraft, exerciseKey: number): WorkoutDraft {
  const index = findExerciseIndex(draft, exerciseKey);
  return setExercises(draft, removeFromSuperset(draft.exercises, index));
}

/** Gives an exercise new placeholders. Touched sets keep their values; the others are replaced. */
export function applySetSuggestions(
  draft: WorkoutDraft,
  exerciseKey: number,
  suggestions: readonly SetSuggestion[],
): WorkoutDraft {
  const exercise = findExercise(draft, exerciseKey);
  if (!exercise) return draft;
  const unusedSuggestions = [...suggestions];
  const keptSets = exercise.sets.flatMap((set): DraftSet[] => {
    const index = unusedSuggestions.findIndex(({ isWarmup }) => isWarmup === set.isWarmup);
    if (index === -1) return isSetTouched(set) ? [set] : [];
    const [suggestion] = unusedSuggestions.splice(index, 1);
    return [{ ...set, ...suggestion }];
  });
  let { nextKey } = draft;
  const newSets = unusedSuggestions.map((suggestion) => createDraftSet(suggestion, nextKey++));
  const sets = [
    ...newSets.filter((set) => set.isWarmup),
    ...keptSets,
    ...newSets.filter((set) => !set.isWarmup),
  ];
  return { ...changeExercise(draft, exerciseKey, { sets }), nextKey };
}

/**
 * Swaps an exercise for `replacement`. In the middle of an exercise, the completed sets stay with
 * the original and the replacement follows it. Once all sets are completed, they are relabeled.
 */
export function replaceExercise(
  draft: WorkoutDraft,
  exerciseKey: number,
  replacement: ExerciseSuggestion,
): WorkoutDraft {
  const index = findExerciseIndex(draft, exerciseKey);
  const exercise = draft.exercises[index];
  if (!exercise) return draft;
  const completedSets = exercise.sets.filter((set) => set.isCompleted);
  const { exerciseId, isAssisted, baseSetCount } = replacement;

  if (completedSets.length === 0) {
    const swappedDraft = changeExercise(draft, exerciseKey, {
      exerciseId,
      isAssisted,
      baseSetCount,
    });
    return applySetSuggestions(swappedDraft, exerciseKey, replacement.sets);
  }
  if (completedSets.length === exercise.sets.length) {
    const sets = completedSets.map((set) => ({ ...set, previous: null }));
    return changeExercise(draft, exerciseKey, { exerciseId, isAssisted, sets });
  }
  const trimmedDraft = changeExercise(draft, exerciseKey, { sets: completedSets });
  const { supersetGroup } = exercise;
  return insertExercises(trimmedDraft, index + 1, [{ ...replacement, supersetGroup }]);
}
