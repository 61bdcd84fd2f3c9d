import { createSlice } from '@reduxjs/toolkit';

import { draftReducers, INITIAL_DRAFT_STATE } from './draftReducers';

/** A finished or past workout in the editor, which can be open while another one is in progress. */
export const editedWorkoutSlice = createSlice({
  name: 'editedWorkout',
  initialState: INITIAL_DRAFT_STATE,
  reducers: draftReducers,
});
