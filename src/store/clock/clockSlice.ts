import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { toLocalDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';

/** Holds the local date, so that every window and streak moves on when it changes. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => ({ today: toLocalDate(Date.now()) }),
  reducers: {
    todayChanged(state, action: PayloadAction<LocalDate>) {
      state.today = action.payload;
    },
  },
  selectors: { selectToday: (state) => state.today },
});

export const { todayChanged } = clockSlice.actions;
export const { selectToday } = clockSlice.selectors;
