import { createSelector } from '@reduxjs/toolkit';

import { findAchievements, type Achievement } from '../../domain/achievements';
import { findRecordSetKeys, type RecordSetKeys } from '../../domain/draft/draftRecords';
import type { SuggestionSources } from '../../domain/draft/suggestedEdits';
import type { WorkoutDraft } from '../../domain/draft/types';
import { collectBestsBefore } from '../../domain/records/bests';
import type { RestTimer } from '../../domain/restTimer';
import type { LocalDate, WorkoutSession } from '../../domain/types';
import { selectExercisesById } from '../exercises/selectors';
import { selectUnits, selectWorkouts } from '../rows/selectors';
import { selectDotsSource } from '../stats/dotsSelectors';
import { selectWeeklyTargets } from '../stats/trainingSelectors';
import { selectHasCompletedPull } from '../sync/selectors';
import { selectPlateInventory } from '../trainingSettings/selectors';
import type { RootState } from '../types';

/** The name of the slice that holds a draft. */
export type DraftKind = 'activeWorkout' | 'editedWorkout';

export function selectDraft(state: RootState, kind: DraftKind): WorkoutDraft | null {
  return state[kind].draft;
}

export function selectHasActiveWorkout(state: RootState): boolean {
  return state.activeWorkout.draft !== null;
}

/** The store holds one edited workout, so a second editor would replace the first one's draft. */
export function selectIsEditorOpen(state: RootState): boolean {
  return state.editedWorkout.draft !== null;
}

export function selectRestTimer(state: RootState): RestTimer | null {
  return state.activeWorkout.draft?.restTimer ?? null;
}

export const selectSuggestionSources = createSelector(
  [selectWorkouts, selectExercisesById, selectUnits, selectPlateInventory],
  (workouts, exercisesById, unit, inventory): SuggestionSources => ({
    workouts,
    exercisesById,
    unit,
    inventory,
  }),
);

/** Depends only on the draft's position in the history, so that editing a set reuses the result. */
const selectBestsBefore = createSelector(
  [
    selectWorkouts,
    (_state: RootState, draft: WorkoutDraft) => draft.id,
    (_state: RootState, draft: WorkoutDraft) => draft.date,
    (_state: RootState, draft: WorkoutDraft) => draft.startedAtMs,
    (_state: RootState, _draft: WorkoutDraft, exerciseId: string) => exerciseId,
  ],
  (workouts: readonly WorkoutSession[], id: string, date: LocalDate, startedAtMs, exerciseId) =>
    collectBestsBefore(workouts, { id, date, startedAtMs }, [exerciseId]).get(exerciseId),
);

/** Finds no record until the whole history is on the phone. Compare results with shallowEqual. */
export function selectRecordSetKeys(
  state: RootState,
  kind: DraftKind,
  exerciseId: string,
): RecordSetKeys {
  const draft = selectDraft(state, kind);
  if (!draft || !selectHasCompletedPull(state)) return {};
  const bests = selectBestsBefore(state, draft, exerciseId);
  return bests ? findRecordSetKeys(draft, exerciseId, bests) : {};
}

/** Finds no achievement until the whole history is on the phone. */
export const selectAchievements = createSelector(
  [
    selectHasCompletedPull,
    selectDotsSource,
    selectWeeklyTargets,
    (_state: RootState, workoutId: string) => workoutId,
  ],
  (hasCompletedPull, source, weeklyTargets, workoutId): Achievement[] =>
    hasCompletedPull ? findAchievements(source, weeklyTargets, workoutId) : [],
);
