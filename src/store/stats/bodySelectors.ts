import { createSelector } from '@reduxjs/toolkit';

import { calculateBodyTrend, listBodyPoints } from '../../domain/stats/body';
import { sliceWindow } from '../../domain/stats/windows';
import type { BodyEntry } from '../../domain/types';
import { selectToday } from '../clock/clockSlice';
import { selectBodyEntries } from '../rows/selectors';
import type { RootState } from '../types';

const RECENT_DAY_COUNT = 90;

export function selectLatestBodyEntry(state: RootState): BodyEntry | null {
  const entries = selectBodyEntries(state);
  return entries[entries.length - 1] ?? null;
}

export const selectWeightPoints = createSelector([selectBodyEntries], (entries) =>
  listBodyPoints(entries, 'weightKg'),
);

export const selectBodyFatPoints = createSelector([selectBodyEntries], (entries) =>
  listBodyPoints(entries, 'bodyFatPct'),
);

export const selectRecentWeightPoints = createSelector(
  [selectBodyEntries, selectToday],
  (entries, today) => listBodyPoints(sliceWindow(entries, today, RECENT_DAY_COUNT), 'weightKg'),
);

export const selectWeightTrend = createSelector(
  [selectBodyEntries, selectToday],
  (entries, today) => calculateBodyTrend(entries, 'weightKg', today),
);

export const selectBodyFatTrend = createSelector(
  [selectBodyEntries, selectToday],
  (entries, today) => calculateBodyTrend(entries, 'bodyFatPct', today),
);
