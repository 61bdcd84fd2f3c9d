import { locateSet } from '../../domain/draft/lookup';
import { countDraftSets, isRestDue } from '../../domain/draft/progress';
import { completeSet } from '../../domain/draft/setEdits';
import type { SuggestionSources } from '../../domain/draft/suggestedEdits';
import type { WorkoutDraft } from '../../domain/draft/types';
import { LIMITS } from '../../domain/limits.generated';
import { startRestTimer, type RestTimer } from '../../domain/restTimer';
import { getRestSeconds } from '../../domain/trainingSettings';
import { selectTrainingSettings } from '../trainingSettings/selectors';
import type { AppThunk } from '../types';
import { activeWorkoutSlice } from './activeWorkoutSlice';
import { editedWorkoutSlice } from './editedWorkoutSlice';
import {
  selectDraft,
  selectRecordSetKeys,
  selectSuggestionSources,
  type DraftKind,
} from './selectors';

const ACTIONS_BY_KIND = {
  activeWorkout: activeWorkoutSlice.actions,
  editedWorkout: editedWorkoutSlice.actions,
};

export type DraftEdit = (draft: WorkoutDraft, sources: SuggestionSources) => WorkoutDraft;

/** Applies a rule from domain/draft. Returns false, and changes nothing, past the set limit. */
export function editDraft(kind: DraftKind, edit: DraftEdit): AppThunk<boolean> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), kind);
    if (!draft) return true;
    const editedDraft = edit(draft, selectSuggestionSources(getState()));
    // Suggested warm-ups can start a routine above the limit, and such a draft must stay editable.
    const maxSetCount = Math.max(LIMITS.workoutSetCount.max, countDraftSets(draft));
    if (countDraftSets(editedDraft) > maxSetCount) return false;
    dispatch(ACTIONS_BY_KIND[kind].draftChanged(editedDraft));
    return true;
  };
}

/** Ticks a set, starts the rest that follows it and plays the haptic for a set or a record. */
export function logSet(kind: DraftKind, setKey: number): AppThunk {
  return (dispatch, getState, { haptics }) => {
    const draft = selectDraft(getState(), kind);
    const exerciseId = draft && locateSet(draft, setKey)?.exercise.exerciseId;
    if (!draft || !exerciseId) return;

    const nowMs = Date.now();
    const completedDraft = completeSet(draft, setKey, nowMs);
    const restSeconds = getRestSeconds(selectTrainingSettings(getState()), exerciseId);
    const hasRest =
      kind === 'activeWorkout' && restSeconds > 0 && isRestDue(completedDraft, setKey);
    const restTimer = hasRest ? startRestTimer(restSeconds, nowMs) : null;
    dispatch(ACTIONS_BY_KIND[kind].draftChanged({ ...completedDraft, restTimer }));

    const recordSetKeys = selectRecordSetKeys(getState(), kind, exerciseId);
    if (Object.values(recordSetKeys).includes(setKey)) haptics.playSuccess();
    else haptics.playImpact();
  };
}

export function setRestTimer(restTimer: RestTimer | null): AppThunk<boolean> {
  return editDraft('activeWorkout', (draft) => ({ ...draft, restTimer }));
}
