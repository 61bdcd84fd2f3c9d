import { createDraft } from '../../domain/draft/createDraft';
import { toWorkoutSession, type FinishOptions } from '../../domain/draft/finish';
import { addExercises } from '../../domain/draft/suggestedEdits';
import type { RoutineExercise } from '../../domain/types';
import type { OperationBase } from '../queue/types';
import { selectTodayPlan } from '../recovery/selectors';
import { selectWorkoutById } from '../rows/selectors';
import { deleteRow, saveRow } from '../rows/thunks';
import type { AppThunk } from '../types';
import { activeWorkoutSlice } from './activeWorkoutSlice';
import { selectDraft, selectHasActiveWorkout, selectSuggestionSources } from './selectors';

const { draftOpened, draftClosed } = activeWorkoutSlice.actions;

export interface WorkoutTemplate {
  name: string;
  routineId: string | null;
  exercises: readonly RoutineExercise[];
}

/** Opens a draft with today's plan applied, and queues the marker that tells crews about it. */
export function startWorkout({
  name,
  routineId,
  exercises,
}: WorkoutTemplate): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createId }) => {
    if (selectHasActiveWorkout(getState())) return;
    const plan = selectTodayPlan(getState());
    const emptyDraft = {
      ...createDraft(createId(), Date.now()),
      name,
      routineId,
      plan,
      isPlanApplied: plan !== null,
    };
    dispatch(draftOpened(addExercises(emptyDraft, exercises, selectSuggestionSources(getState()))));
    const { id, date, startedAtMs } = emptyDraft;
    await dispatch(saveRow('activeWorkout', { id, date, startedAtMs }));
  };
}

/** Closes the draft only once the workout is on disk. Resolves to whether it was saved. */
export function finishWorkout(options: FinishOptions): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState(), 'activeWorkout');
    if (!draft) return false;
    const isSaved = await dispatch(saveRow('workout', toWorkoutSession(draft, options)));
    if (isSaved) dispatch(draftClosed());
    return isSaved;
  };
}

export function discardWorkout(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState(), 'activeWorkout');
    if (!draft) return;
    dispatch(draftClosed());
    await dispatch(deleteRow('activeWorkout', draft.id));
  };
}

/** Saves the editor's draft. `base` is from when the editor opened. */
export function saveEditedWorkout(
  options: FinishOptions,
  base: OperationBase,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState(), 'editedWorkout');
    if (!draft) return false;
    // An edited import must still be recognized by a repeated import and by its undo.
    const { importId = null, importKey = null } = selectWorkoutById(getState(), draft.id) ?? {};
    const workout = { ...toWorkoutSession(draft, options), importId, importKey };
    return dispatch(saveRow('workout', workout, base));
  };
}
