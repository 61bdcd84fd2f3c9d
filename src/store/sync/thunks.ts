import { addListener } from '@reduxjs/toolkit';

import type { AppDispatch, AppThunk, RootState } from '../types';
import { selectCanSync, selectPendingCount, selectRejectedEntries } from './selectors';
import { syncRequested } from './syncSlice';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

function isSyncIdle(state: RootState): boolean {
  return !selectCanSync(state) || (!state.sync.isRequested && !state.sync.isRunning);
}

/** Runs a sync pass without waiting for backoff. Resolves to whether everything is uploaded. */
export function syncNow(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await new Promise<void>((resolve) => {
      dispatch(
        addAppListener({
          predicate: (_action, state) => isSyncIdle(state),
          effect: (_action, { unsubscribe }) => {
            unsubscribe();
            resolve();
          },
        }),
      );
      dispatch(syncRequested());
    });
    const state = getState();
    return (
      selectCanSync(state) &&
      selectPendingCount(state) === 0 &&
      selectRejectedEntries(state).length === 0
    );
  };
}
