import { createSlice, isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { isConnectionError } from '../../api/errors';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isDeviceConnected: true, isServerReachable: true, isAppActive: true },
  reducers: {
    deviceConnectionChanged(state, action: PayloadAction<boolean>) {
      state.isDeviceConnected = action.payload;
    },
    appActivityChanged(state, action: PayloadAction<boolean>) {
      state.isAppActive = action.payload;
    },
  },
  // API requests are the only async thunks, so each result tells whether the server answers.
  extraReducers: (builder) => {
    builder
      .addMatcher(isFulfilled, (state) => {
        state.isServerReachable = true;
      })
      .addMatcher(isRejectedWithValue, (state, action) => {
        state.isServerReachable = !isConnectionError(action.payload);
      });
  },
});

export const { deviceConnectionChanged, appActivityChanged } = connectionSlice.actions;
