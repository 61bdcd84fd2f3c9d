import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { accountLoaded, sessionClosed } from './actions';
import type { Account } from './storedAccount';

export type SessionStatus = 'starting' | 'signedOut' | 'loading' | 'loadFailed' | 'ready';

interface SessionState {
  status: SessionStatus;
  account: Account | null;
}

const initialState: SessionState = { status: 'starting', account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    loadStarted: (_state, action: PayloadAction<Account>) => ({
      status: 'loading' as const,
      account: action.payload,
    }),
    loadFailed(state) {
      state.status = 'loadFailed';
    },
    tokenRenewed(state, action: PayloadAction<Account>) {
      state.account = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(accountLoaded, (state) => {
        state.status = 'ready';
      })
      .addCase(sessionClosed, (state) => {
        state.status = 'signedOut';
      });
  },
});

export const { loadStarted, loadFailed, tokenRenewed } = sessionSlice.actions;
