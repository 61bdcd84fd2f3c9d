import { createSelector } from '@reduxjs/toolkit';

import { calculateEwma } from '../../domain/stats/series';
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
import { selectHasCompletedPull } from '../sync/selectors';
import type { RootState } from '../types';

/** During the first pull, an empty list does not yet mean that the account has no workout. */
function selectIsFirstUse(state: RootState): boolean {
  return selectWorkouts(state).length === 0 && selectHasCompletedPull(state);
}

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
    recentWeightsKg: calculateEwma(points.map((point) => point.value)),
  }),
);

/** Everything that Home derives from the history. The startup benchmark times this selector. */
export const selectHomeData = createSelector(
  [
    selectIsFirstUse,
    selectStreakWeekCount,
    selectWeekProgress,
    selectSuggestedRoutine,
    selectTodayCheckin,
    selectDotsSummary,
    selectWeightSummary,
    selectFoodToday,
  ],
  (isFirstUse, streakWeekCount, week, suggestedRoutine, checkin, dots, weight, food) => ({
    isFirstUse,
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
