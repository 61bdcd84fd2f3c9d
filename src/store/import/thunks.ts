import { findOrphanedExercises } from '../../domain/import/pastImports';
import type { ImportPlan } from '../../domain/import/planImport';
import { selectCustomExercises, selectRoutines, selectWorkouts } from '../rows/selectors';
import { deleteRows, saveRows } from '../rows/thunks';
import { selectUserId } from '../session/selectors';
import type { AppThunk } from '../types';
import { yieldToScreen } from './runInSteps';

const WORKOUTS_PER_WRITE = 100;

/**
 * Saves `plan` in chunks. Resolves to false when storage failed or the account changed. The chunks
 * saved until then stay, and importing the file again adds the rest.
 */
export function saveImport(
  plan: ImportPlan,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!(await dispatch(saveRows('exercise', plan.exercises)))) return false;

    for (let index = 0; index < plan.workouts.length; index += WORKOUTS_PER_WRITE) {
      onProgress(index / plan.workouts.length);
      await yieldToScreen();
      if (selectUserId(getState()) !== userId) return false;
      const chunk = plan.workouts.slice(index, index + WORKOUTS_PER_WRITE);
      if (!(await dispatch(saveRows('workout', chunk)))) return false;
    }
    return true;
  };
}

/** Deletes the workouts of an import, and archives the custom exercises that only they used. */
export function undoImport(importId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const state = getState();
    const workouts = selectWorkouts(state);
    const importedWorkouts = workouts.filter((workout) => workout.importId === importId);
    const keptWorkouts = workouts.filter((workout) => workout.importId !== importId);
    const archivedExercises = findOrphanedExercises(
      selectCustomExercises(state),
      importedWorkouts,
      [...keptWorkouts, ...selectRoutines(state)],
    ).map((exercise) => ({ ...exercise, isArchived: true }));

    const workoutIds = importedWorkouts.map(({ id }) => id);
    return (
      (await dispatch(deleteRows('workout', workoutIds))) &&
      dispatch(saveRows('exercise', archivedExercises))
    );
  };
}
