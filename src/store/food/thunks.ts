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

/** Copies `meal` to `date`. Resolves to the copy's id, or to null when storage failed. */
export function repeatMeal(meal: Meal, date: LocalDate): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { createId }) => {
    const copy = { ...meal, id: createId(), date, loggedAtMs: Date.now() };
    return (await dispatch(saveRow('meal', copy))) ? copy.id : null;
  };
}
