import { createSelector } from '@reduxjs/toolkit';

import {
  countRecordsByWorkoutId,
  listCurrentRecords,
  listRecordHistory,
} from '../../domain/records/workoutRecords';
import { selectExercisesById } from '../exercises/selectors';
import { selectWorkouts } from '../rows/selectors';

export const selectRecordHistory = createSelector([selectWorkouts], listRecordHistory);

export const selectCurrentRecords = createSelector([selectRecordHistory], listCurrentRecords);

/** A workout without a record has no entry. */
export const selectRecordCountsByWorkoutId = createSelector(
  [selectRecordHistory],
  countRecordsByWorkoutId,
);

/** The tracked lifts come first, because machine weights would otherwise outrank them. */
export const selectRankedRecords = createSelector(
  [selectCurrentRecords, selectExercisesById],
  (records, exercisesById) => [
    ...records.filter(({ exerciseId }) => exercisesById.get(exerciseId)?.trackedLift),
    ...records.filter(({ exerciseId }) => !exercisesById.get(exerciseId)?.trackedLift),
  ],
);
