import type { PayloadAction } from '@reduxjs/toolkit';

import type { WorkoutDraft } from '../../domain/draft/types';

export interface DraftState {
  draft: WorkoutDraft | null;
}

export const INITIAL_DRAFT_STATE: DraftState = { draft: null };

/** Shared by the workout in progress and the workout in the editor. */
export const draftReducers = {
  draftOpened(state: DraftState, action: PayloadAction<WorkoutDraft>): void {
    state.draft = action.payload;
  },
  draftChanged(state: DraftState, action: PayloadAction<WorkoutDraft>): void {
    state.draft = action.payload;
  },
  draftClosed(state: DraftState): void {
    state.draft = null;
  },
};
