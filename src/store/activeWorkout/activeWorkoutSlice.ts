import { createSlice } from '@reduxjs/toolkit';

import { draftReducers, INITIAL_DRAFT_STATE } from './draftReducers';

/** The workout in progress. Persistence writes it on every change and restores it at startup. */
export const activeWorkoutSlice = createSlice({
  name: 'activeWorkout',
  initialState: INITIAL_DRAFT_STATE,
  reducers: { ...draftReducers, draftRestored: draftReducers.draftOpened },
});

export const { draftRestored } = activeWorkoutSlice.actions;
