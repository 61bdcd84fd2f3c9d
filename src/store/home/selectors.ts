import { createSelector } from '@reduxjs/toolkit';

import { smoothBodyPoints } from '../../domain/stats/body';
import { selectFoodToday } from '../food/selectors';
import { selectTodayCheckin } from '../recovery/selectors';
import { selectSuggestedRoutine } from '../routines/selectors';
import { selectWorkouts } from '../rows/selectors';
import {
  selectLatestBodyEntry,
  selectRecentWeightPoints,
  selectWeightTrend,
} from '../stats/bodySelectors';
import { selectCurrentDots, selectRecentDots } from '../stats/dotsSelectors';
import { selectStreakWeekCount, selectWeekProgress } from '../stats/trainingSelectors';

const selectDotsSummary = createSelector(
  [selectCurrentDots, selectRecentDots],
  (current, recent) => ({
    current,
    recentScores: recent.map((snapshot) => snapshot.score),
  }),
);

const selectWeightSummary = createSelector(
  [selectLatestBodyEntry, selectWeightTrend, selectRecentWeightPoints],
  (latestEntry, trend, points) => ({
    latestEntry,
    weeklyRateKg: trend?.weeklyRate ?? null,
    recentWeightsKg: smoothBodyPoints(points),
  }),
);

/** Everything that Home derives from the history. The startup benchmark times this selector. */
export const selectHomeData = createSelector(
  [
    selectWorkouts,
    selectStreakWeekCount,
    selectWeekProgress,
    selectSuggestedRoutine,
    selectTodayCheckin,
    selectDotsSummary,
    selectWeightSummary,
    selectFoodToday,
  ],
  (workouts, streakWeekCount, week, suggestedRoutine, checkin, dots, weight, food) => ({
    hasWorkouts: workouts.length > 0,
    streakWeekCount,
    week,
    suggestedRoutine,
    checkin,
    dots,
    weight,
    food,
  }),
);

export type HomeData = ReturnType<typeof selectHomeData>;
