import { createSelector } from '@reduxjs/toolkit';

import { listMonthlySnapshots } from '../../domain/stats/dotsHistory';
import { selectToday } from '../clock/clockSlice';
import { selectCurrentDots, selectDotsHistory } from './dotsSelectors';
import { selectCurrentRecords } from './recordSelectors';
import { selectMuscleScores, selectWeeklyFrequency } from './trainingSelectors';

/** Selects the body of `PUT /stats`, without the cursor. */
export const selectStatsUpload = createSelector(
  [
    selectToday,
    selectCurrentRecords,
    selectDotsHistory,
    selectCurrentDots,
    selectMuscleScores,
    selectWeeklyFrequency,
  ],
  (date, records, dotsHistory, currentDots, muscleScores, weeklyFrequency) => ({
    date,
    personalRecords: records.map(({ exerciseId, e1rmKg, workoutId, setOrder, achievedAtMs }) => ({
      exerciseId,
      e1rmKg,
      setId: `${workoutId}:${setOrder}`,
      achievedAtMs,
    })),
    dotsSnapshots: listMonthlySnapshots(dotsHistory).map((snapshot) => ({
      date: snapshot.date,
      squatKg: snapshot.squatKg,
      benchKg: snapshot.benchKg,
      deadliftKg: snapshot.deadliftKg,
      bodyweightKg: snapshot.bodyweightKg,
      score: snapshot.score,
      tier: snapshot.tier,
    })),
    muscleScores,
    currentTier: currentDots?.tier ?? null,
    weeklyFrequency,
  }),
);
