import {
  suggestExercise,
  type ExerciseRequest,
  type SuggestionContext,
} from '../suggestions/suggestExercise';
import { appendExercises, applySetSuggestions, replaceExercise } from './exerciseEdits';
import { findExerciseIndex } from './lookup';
import { isExerciseFinished } from './progress';
import type { ExerciseSuggestion, WorkoutDraft } from './types';

/** The part of a SuggestionContext that does not come from the draft. */
export type SuggestionSources = Omit<SuggestionContext, 'date' | 'routineId' | 'plan'>;

/** Suggests `request` for the position after `earlierExercises`. */
function suggestForDraft(
  draft: WorkoutDraft,
  request: ExerciseRequest,
  earlierExercises: readonly ExerciseRequest[],
  sources: SuggestionSources,
): ExerciseSuggestion {
  const occurrences = earlierExercises.filter(
    ({ exerciseId }) => exerciseId === request.exerciseId,
  );
  return suggestExercise(request, occurrences.length, {
    ...sources,
    workouts: sources.workouts.filter(({ id, date }) => date <= draft.date && id !== draft.id),
    date: draft.date,
    routineId: draft.routineId,
    plan: draft.isPlanApplied ? draft.plan : null,
  });
}

export function addExercises(
  draft: WorkoutDraft,
  requests: readonly ExerciseRequest[],
  sources: SuggestionSources,
): WorkoutDraft {
  const suggestions = requests.map((request, index) =>
    suggestForDraft(draft, request, [...draft.exercises, ...requests.slice(0, index)], sources),
  );
  return appendExercises(draft, suggestions);
}

/** The replacement takes over the working sets that are still open. */
export function swapExercise(
  draft: WorkoutDraft,
  exerciseKey: number,
  exerciseId: string,
  sources: SuggestionSources,
): WorkoutDraft {
  const index = findExerciseIndex(draft, exerciseKey);
  const exercise = draft.exercises[index];
  if (!exercise) return draft;
  const completedCount = exercise.sets.filter((set) => set.isCompleted && !set.isWarmup).length;
  const request = { exerciseId, setCount: Math.max(1, exercise.baseSetCount - completedCount) };
  const replacement = suggestForDraft(draft, request, draft.exercises.slice(0, index), sources);
  return replaceExercise(draft, exerciseKey, replacement);
}

/** Switches the day's plan on or off, and suggests the unfinished exercises again. */
export function setPlanApplied(
  draft: WorkoutDraft,
  isPlanApplied: boolean,
  sources: SuggestionSources,
): WorkoutDraft {
  let changedDraft = { ...draft, isPlanApplied };
  for (const [index, exercise] of draft.exercises.entries()) {
    if (isExerciseFinished(exercise)) continue;
    const request = { exerciseId: exercise.exerciseId, setCount: exercise.baseSetCount };
    const { sets } = suggestForDraft(
      changedDraft,
      request,
      draft.exercises.slice(0, index),
      sources,
    );
    changedDraft = applySetSuggestions(changedDraft, exercise.key, sets);
  }
  return changedDraft;
}
