import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../api/api.generated';
import { calculateBackoffMs } from '../../domain/backoff';
import { selectSessionStatus, selectToken } from '../session/selectors';
import { syncRequested } from '../sync/syncSlice';
import type { AppListenerApi, AppStartListening, RootState } from '../types';
import { applyServerMessage, parseServerMessage, SOCIAL_TAGS } from './messages';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The system suspends sockets in the background without closing them, so the app does. */
function selectShouldConnect(state: RootState): boolean {
  const { isAppActive, isDeviceConnected } = state.connection;
  return selectSessionStatus(state) === 'ready' && isAppActive && isDeviceConnected;
}

/** Opens one socket. Resolves when it closes, to whether the server had accepted the token. */
async function runSocket({ dispatch, extra, getState, pause }: AppListenerApi): Promise<boolean> {
  const url = `${extra.apiUrl.replace(/^http/, 'ws')}/ws`;
  let wasAuthenticated = false;
  let resolveCloseCode: (code: number) => void;
  const closeCode = new Promise<number>((resolve) => (resolveCloseCode = resolve));

  const socket = extra.createSocket(url, {
    onOpen: () => socket.send(JSON.stringify({ token: selectToken(getState()) })),
    onMessage: (text) => {
      const message = parseServerMessage(text);
      if (message?.type === 'ready') wasAuthenticated = true;
      if (message) dispatch(applyServerMessage(message));
    },
    onClose: (code) => resolveCloseCode(code),
  });

  try {
    // Only an HTTP 401 says why a token was refused, and the session logic acts on that.
    if ((await pause(closeCode)) === UNAUTHORIZED_CLOSE_CODE) dispatch(syncRequested());
    return wasAuthenticated;
  } finally {
    socket.close();
  }
}

/** Reconnects with backoff until the listener is cancelled. */
async function runSocketLoop(listenerApi: AppListenerApi): Promise<void> {
  let failureCount = 0;
  for (;;) {
    const wasAuthenticated = await runSocket(listenerApi);
    failureCount = wasAuthenticated ? 1 : failureCount + 1;
    await listenerApi.delay(calculateBackoffMs(failureCount));
  }
}

export function registerRealtimeListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previous) =>
      selectShouldConnect(state) !== selectShouldConnect(previous),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      if (selectShouldConnect(listenerApi.getState())) await runSocketLoop(listenerApi);
    },
  });

  // These change data under other tags than their own, which must not depend on the socket.
  const { blockUser, unblockUser, giveHeart, removeCrewMember, replaceStats } = api.endpoints;
  startListening({
    matcher: isAnyOf(
      blockUser.matchFulfilled,
      unblockUser.matchFulfilled,
      giveHeart.matchFulfilled,
      removeCrewMember.matchFulfilled,
      replaceStats.matchFulfilled,
    ),
    effect: (_action, { dispatch }) => {
      dispatch(api.util.invalidateTags([...SOCIAL_TAGS]));
    },
  });
}
