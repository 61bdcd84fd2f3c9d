import { isAnyOf, TaskAbortError } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '../../api/baseApi';
import { calculateBackoffMs } from '../../domain/backoff';
import { todayChanged } from '../clock/clockSlice';
import { AccountStorage } from '../persistence/AccountStorage';
import { queueUpdated } from '../queue/queueSlice';
import { accountLoaded, sessionClosed } from '../session/actions';
import { selectUserId } from '../session/selectors';
import type { AppListenerApi, AppStartListening, RootState } from '../types';
import { appActivityChanged, deviceConnectionChanged } from './connectionSlice';
import { exchangeRows } from './exchangeRows';
import { renewToken } from './renewToken';
import { selectCanSync, selectIsOnline } from './selectors';
import { syncEnded, syncRequested, syncStarted } from './syncSlice';
import { uploadStats } from './uploadStats';

/** How often an idle app in the foreground looks for other devices' changes. */
const POLL_INTERVAL_MS = 60_000;

async function runSyncPass(
  { dispatch, pause, extra }: AppListenerApi,
  userId: string,
): Promise<void> {
  const context = { accountStorage: new AccountStorage(extra.storage, userId), pause };
  dispatch(syncStarted());
  try {
    await dispatch(exchangeRows(context));
    await dispatch(renewToken(context));
    await dispatch(uploadStats(context));
    dispatch(syncEnded({ hasSucceeded: true }));
  } catch (error) {
    if (error instanceof TaskAbortError) throw error;
    // Only an operation's own result rejects it. After any other failure it stays queued.
    dispatch(syncEnded({ hasSucceeded: false }));
  }
}

function getWaitMs({ sync, connection }: RootState): number | undefined {
  if (!connection.isAppActive) return undefined;
  return sync.failureCount > 0 ? calculateBackoffMs(sync.failureCount) : POLL_INTERVAL_MS;
}

/** Runs one pass at a time until the listener is cancelled. */
async function runSyncLoop(listenerApi: AppListenerApi, userId: string): Promise<void> {
  const { condition, getState } = listenerApi;
  for (;;) {
    await runSyncPass(listenerApi, userId);
    if (getState().sync.isRequested) continue;
    await condition((_action, state) => state.sync.isRequested, getWaitMs(getState()));
  }
}

function shouldRequestSync(action: UnknownAction, state: RootState, previous: RootState): boolean {
  if (isAnyOf(appActivityChanged, deviceConnectionChanged)(action)) return action.payload;
  // Another request changed reachability. Sync either catches up or starts probing with backoff.
  const hasReachabilityChanged =
    state.connection.isServerReachable !== previous.connection.isServerReachable;
  return (
    isAnyOf(queueUpdated, todayChanged)(action) || (hasReachabilityChanged && !state.sync.isRunning)
  );
}

export function registerSyncListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(accountLoaded, sessionClosed),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      const userId = selectUserId(listenerApi.getState());
      if (userId !== null && selectCanSync(listenerApi.getState()))
        await runSyncLoop(listenerApi, userId);
    },
  });

  startListening({
    predicate: shouldRequestSync,
    effect: (_action, { dispatch }) => {
      dispatch(syncRequested());
    },
  });

  startListening({
    predicate: (_action, state, previous) => selectIsOnline(state) && !selectIsOnline(previous),
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.internalActions.onOnline());
    },
  });
}
