import { createSlice } from '@reduxjs/toolkit';

export const realtimeSlice = createSlice({
  name: 'realtime',
  initialState: { unseenHeartCount: 0 },
  reducers: {
    heartReceived(state) {
      state.unseenHeartCount += 1;
    },
    heartsSeen(state) {
      state.unseenHeartCount = 0;
    },
  },
  selectors: { selectUnseenHeartCount: (state) => state.unseenHeartCount },
});

export const { heartReceived, heartsSeen } = realtimeSlice.actions;
export const { selectUnseenHeartCount } = realtimeSlice.selectors;
