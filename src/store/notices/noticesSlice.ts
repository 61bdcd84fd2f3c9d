import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { accountLoaded } from '../session/actions';

const initialState: { dismissedIds: string[] } = { dismissedIds: [] };

/** Prompts that this account has already answered on this phone. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeDismissed(state, action: PayloadAction<string>) {
      if (!state.dismissedIds.includes(action.payload)) state.dismissedIds.push(action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(accountLoaded, (state, { payload }) => {
      state.dismissedIds = payload.dismissedNoticeIds;
    });
  },
  selectors: {
    selectIsNoticeDismissed: (state, noticeId: string) => state.dismissedIds.includes(noticeId),
  },
});

export const { noticeDismissed } = noticesSlice.actions;
export const { selectIsNoticeDismissed } = noticesSlice.selectors;
