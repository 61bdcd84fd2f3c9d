import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { accountLoaded } from '../session/actions';

interface StorageStatusState {
  hasWriteFailed: boolean;
  unreadableKeys: string[];
}

const initialState: StorageStatusState = { hasWriteFailed: false, unreadableKeys: [] };

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    writeFailureChanged(state, action: PayloadAction<boolean>) {
      state.hasWriteFailed = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(accountLoaded, (state, { payload }) => {
      state.unreadableKeys = payload.unreadableKeys;
    });
  },
  selectors: {
    selectHasWriteFailed: (state) => state.hasWriteFailed,
    selectHasUnreadableData: (state) => state.unreadableKeys.length > 0,
  },
});

export const { writeFailureChanged } = storageStatusSlice.actions;
export const { selectHasWriteFailed, selectHasUnreadableData } = storageStatusSlice.selectors;
