import type { FoodSettings, LocalDate, Meal } from '../../domain/types';
import { selectToday } from '../clock/clockSlice';
import { saveRow } from '../rows/thunks';
import { selectUserId } from '../session/selectors';
import type { AppThunk } from '../types';
import { selectFoodSettings } from './selectors';

export function updateFoodSettings(
  changes: Partial<Omit<FoodSettings, 'id'>>,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(saveRow('foodSettings', { ...selectFoodSettings(getState()), ...changes }));
}

/** Accepts `acceptedBaseKcal`, or dismisses the offer if it is null. The next is due in a week. */
export function resolveAdjustment(acceptedBaseKcal: number | null): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(
      updateFoodSettings({
        baseKcal: acceptedBaseKcal ?? selectFoodSettings(getState()).baseKcal,
        lastAdjustmentDate: selectToday(getState()),
      }),
    );
}

export function setTrainingPlanned(
  date: LocalDate,
  isPlanned: boolean,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const id = `${selectUserId(getState())}:${date}`;
    return dispatch(saveRow('plannedTrainingDay', { id, date, isPlanned }));
  };
}

/** Resolves to the new meal's id, or to null when storage failed. */
export function createMeal(
  fields: Omit<Meal, 'id' | 'loggedAtMs'>,
): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { createId }) => {
    const meal = { ...fields, id: createId(), loggedAtMs: Date.now() };
    return (await dispatch(saveRow('meal', meal))) ? meal.id : null;
  };
}
