import { createSelector } from '@reduxjs/toolkit';

import { buildMergeTargets, resolveMergedExercises } from '../../domain/mergedExercises';
import type {
  FoodSettings,
  LocalDate,
  Profile,
  TrainingSettings,
  WeightUnit,
  WorkoutSession,
} from '../../domain/types';
import { findCachedRow } from '../cache/partitions';
import type { OperationBase } from '../queue/types';
import type { RootState } from '../types';
import { compareStrings, createRowsSelector } from './createRowsSelector';

function compareDates(left: { date: LocalDate }, right: { date: LocalDate }): number {
  return compareStrings(left.date, right.date);
}

export const selectCustomExercises = createRowsSelector('exercise');
export const selectBodyEntries = createRowsSelector('bodyEntry', compareDates);
export const selectRecoveryCheckins = createRowsSelector('recoveryCheckin', compareDates);
export const selectPlannedTrainingDays = createRowsSelector('plannedTrainingDay', compareDates);
export const selectMeals = createRowsSelector(
  'meal',
  (left, right) => compareDates(left, right) || left.loggedAtMs - right.loggedAtMs,
);

const selectMergeTargets = createSelector([selectCustomExercises], buildMergeTargets);
const selectWorkoutRows = createRowsSelector(
  'workout',
  (left, right) => compareDates(left, right) || left.startedAtMs - right.startedAtMs,
);
const selectRoutineRows = createRowsSelector(
  'routine',
  (left, right) => left.position - right.position,
);

/** Finished workouts, oldest first, with merged exercises resolved. */
export const selectWorkouts = createSelector(
  [selectWorkoutRows, selectMergeTargets],
  (workouts, mergeTargets) => resolveMergedExercises(workouts, mergeTargets),
);

/** Routines in the user's order, with merged exercises resolved. */
export const selectRoutines = createSelector(
  [selectRoutineRows, selectMergeTargets],
  (routines, mergeTargets) => resolveMergedExercises(routines, mergeTargets),
);

const selectWorkoutsById = createSelector(
  [selectWorkouts],
  (workouts) => new Map(workouts.map((workout) => [workout.id, workout])),
);

export function selectWorkoutById(state: RootState, workoutId: string): WorkoutSession | undefined {
  return selectWorkoutsById(state).get(workoutId);
}

/** Returns what an edit that starts now is based on. The result is not memoized. */
export function selectWorkoutBase(state: RootState, workoutId: string): OperationBase {
  const latestEntry = state.queue.entries
    .filter(({ operation }) => operation.entity === 'workout' && operation.rowId === workoutId)
    .at(-1);
  if (!latestEntry) {
    const cached = findCachedRow(state.cache.partitions, { entity: 'workout', rowId: workoutId });
    return { baseVersion: cached?.version ?? 0, baseOperationId: null };
  }
  const { id, baseVersion, baseOperationId } = latestEntry.operation;
  return { baseVersion, baseOperationId: latestEntry.rejection ? baseOperationId : id };
}

const selectProfiles = createRowsSelector('profile');
const selectTrainingSettingsRows = createRowsSelector('trainingSettings');
const selectFoodSettingsRows = createRowsSelector('foodSettings');

/** Returns null until onboarding has saved the profile. */
export function selectProfile(state: RootState): Profile | null {
  return selectProfiles(state)[0] ?? null;
}

export function selectUnits(state: RootState): WeightUnit {
  return selectProfile(state)?.units ?? 'kg';
}

export function selectSavedTrainingSettings(state: RootState): TrainingSettings | null {
  return selectTrainingSettingsRows(state)[0] ?? null;
}

export function selectSavedFoodSettings(state: RootState): FoodSettings | null {
  return selectFoodSettingsRows(state)[0] ?? null;
}
