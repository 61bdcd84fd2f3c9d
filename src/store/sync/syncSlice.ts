import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

interface SyncState {
  /** A pass has been asked for and has not started yet. */
  isRequested: boolean;
  isRunning: boolean;
  /** Consecutive failed passes. */
  failureCount: number;
}

const initialState: SyncState = { isRequested: false, isRunning: false, failureCount: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRequested(state) {
      state.isRequested = true;
    },
    syncStarted(state) {
      state.isRequested = false;
      state.isRunning = true;
    },
    syncEnded(state, action: PayloadAction<{ hasSucceeded: boolean }>) {
      state.isRunning = false;
      state.failureCount = action.payload.hasSucceeded ? 0 : state.failureCount + 1;
    },
  },
});

export const { syncRequested, syncStarted, syncEnded } = syncSlice.actions;
