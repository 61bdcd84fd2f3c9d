import { createSelector } from '@reduxjs/toolkit';

import { CATALOG_EXERCISES } from '../../domain/exercises/catalog';
import { listRecentExerciseIds } from '../../domain/exercises/recentExercises';
import type { Exercise } from '../../domain/types';
import { selectCustomExercises, selectWorkouts } from '../rows/selectors';

/** Every exercise that a row can reference, archived and merged ones included. */
export const selectExercisesById = createSelector(
  [selectCustomExercises],
  (customExercises): ReadonlyMap<string, Exercise> =>
    new Map([...CATALOG_EXERCISES, ...customExercises].map((exercise) => [exercise.id, exercise])),
);

/** The exercises that the library lists, custom ones first. */
export const selectUnmergedExercises = createSelector(
  [selectCustomExercises],
  (customExercises) => [
    ...customExercises.filter((exercise) => exercise.mergedIntoId === null),
    ...CATALOG_EXERCISES,
  ],
);

/** The exercises that the picker offers. */
export const selectActiveExercises = createSelector([selectUnmergedExercises], (exercises) =>
  exercises.filter((exercise) => !exercise.isArchived),
);

export const selectRecentExerciseIds = createSelector([selectWorkouts], listRecentExerciseIds);
