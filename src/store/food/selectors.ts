import { createSelector } from '@reduxjs/toolkit';

import type { FoodAdjustmentRequest } from '../../api/api.generated';
import { addDaysToDate, DAYS_PER_WEEK, getWeekStart } from '../../domain/dates';
import { isAdjustmentDue } from '../../domain/food/adjustment';
import { type FoodLog, summarizeFoodDay } from '../../domain/food/foodDay';
import { listRecentMeals } from '../../domain/food/recentMeals';
import type { FoodSettings, LocalDate } from '../../domain/types';
import { selectToday } from '../clock/clockSlice';
import {
  selectBodyEntries,
  selectMeals,
  selectPlannedTrainingDays,
  selectSavedFoodSettings,
  selectWorkouts,
} from '../rows/selectors';
import { selectUserId } from '../session/selectors';
import { selectWeightTrend } from '../stats/bodySelectors';
import { selectSex } from '../stats/dotsSelectors';
import type { RootState } from '../types';

export const selectFoodSettings = createSelector(
  [selectSavedFoodSettings, selectUserId],
  (settings, userId): FoodSettings =>
    settings ?? { id: userId ?? '', goal: 'maintain', baseKcal: null, lastAdjustmentDate: null },
);

const selectWorkoutDates = createSelector(
  [selectWorkouts, (state: RootState) => state.activeWorkout.draft?.date],
  (workouts, activeDate) => {
    const dates = new Set(workouts.map((workout) => workout.date));
    return activeDate === undefined ? dates : dates.add(activeDate);
  },
);

const selectFoodLog = createSelector(
  [
    selectSex,
    selectFoodSettings,
    selectMeals,
    selectBodyEntries,
    selectWorkoutDates,
    selectPlannedTrainingDays,
  ],
  (sex, settings, meals, bodyEntries, workoutDates, plannedDays): FoodLog => ({
    sex,
    settings,
    meals,
    bodyEntries,
    workoutDates,
    plannedTrainingDates: new Set(
      plannedDays.filter((day) => day.isPlanned).map((day) => day.date),
    ),
  }),
);

function selectDateArgument(_state: RootState, date: LocalDate): LocalDate {
  return date;
}

export const selectFoodDay = createSelector([selectFoodLog, selectDateArgument], summarizeFoodDay);

export const selectFoodToday = createSelector([selectFoodLog, selectToday], summarizeFoodDay);

/** Selects Monday to Sunday of the week that contains the date. */
export const selectFoodWeek = createSelector([selectFoodLog, selectDateArgument], (log, date) =>
  Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    summarizeFoodDay(log, addDaysToDate(getWeekStart(date), index)),
  ),
);

export const selectRecentMeals = createSelector([selectMeals], listRecentMeals);

export function selectIsAdjustmentDue(state: RootState): boolean {
  const { lastAdjustmentDate } = selectFoodSettings(state);
  return (
    selectFoodToday(state).targets !== null &&
    isAdjustmentDue(selectMeals(state), lastAdjustmentDate, selectToday(state))
  );
}

/** Returns null without a body entry. The result is not memoized. */
export function selectAdjustmentRequest(state: RootState): FoodAdjustmentRequest | null {
  const { date, targets } = selectFoodToday(state);
  if (targets === null) return null;
  return {
    date,
    sex: selectSex(state),
    goal: selectFoodSettings(state).goal,
    baseKcal: targets.restDayKcal,
    weeklyRateKg: selectWeightTrend(state)?.weeklyRate ?? null,
  };
}
