import { createSelector } from '@reduxjs/toolkit';

import {
  countRecordsByWorkoutId,
  listCurrentRecords,
  listRecordHistory,
} from '../../domain/records/workoutRecords';
import { selectWorkouts } from '../rows/selectors';

export const selectRecordHistory = createSelector([selectWorkouts], listRecordHistory);

export const selectCurrentRecords = createSelector([selectRecordHistory], listCurrentRecords);

/** A workout without a record has no entry. */
export const selectRecordCountsByWorkoutId = createSelector(
  [selectRecordHistory],
  countRecordsByWorkoutId,
);
