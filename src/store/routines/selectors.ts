import { createSelector } from '@reduxjs/toolkit';

import { findNextRoutine } from '../../domain/routines';
import { selectRoutines, selectWorkouts } from '../rows/selectors';

/** The routine that is next in the user's rotation, or null when there is none. */
export const selectSuggestedRoutine = createSelector(
  [selectRoutines, selectWorkouts],
  findNextRoutine,
);

export const selectLastDatesByRoutineId = createSelector(
  [selectWorkouts],
  (workouts) => new Map(workouts.map((workout) => [workout.routineId, workout.date])),
);
