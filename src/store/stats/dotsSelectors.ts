import { createSelector } from '@reduxjs/toolkit';

import { calculateDots } from '../../domain/dots';
import {
  calculateDotsOnDate,
  calculateHeaviestTotalKg,
  findDotsComponents,
  listDotsHistory,
  listRecentDots,
  type DotsSource,
} from '../../domain/stats/dotsHistory';
import type { Sex } from '../../domain/types';
import { selectToday } from '../clock/clockSlice';
import { selectExercisesById } from '../exercises/selectors';
import { selectBodyEntries, selectProfile, selectWorkouts } from '../rows/selectors';
import type { RootState } from '../types';

/** No screen uses it before onboarding, so the fallback is never displayed. */
export function selectSex(state: RootState): Sex {
  return selectProfile(state)?.sex ?? 'm';
}

export const selectDotsSource = createSelector(
  [selectWorkouts, selectBodyEntries, selectExercisesById, selectSex],
  (workouts, bodyEntries, exercisesById, sex): DotsSource => ({
    workouts,
    bodyEntries,
    exercisesById,
    sex,
  }),
);

export const selectCurrentDots = createSelector(
  [selectDotsSource, selectToday],
  calculateDotsOnDate,
);

export const selectDotsComponents = createSelector(
  [selectDotsSource, selectToday],
  findDotsComponents,
);

export const selectRecentDots = createSelector([selectDotsSource, selectToday], listRecentDots);

export const selectDotsHistory = createSelector([selectDotsSource, selectToday], listDotsHistory);

/** Selects DOTS from the heaviest weights actually lifted, as a meet calculator gives it. */
export const selectHeaviestDots = createSelector(
  [selectDotsSource, selectCurrentDots],
  (source, snapshot) => {
    if (snapshot === null) return null;
    const totalKg = calculateHeaviestTotalKg(source, snapshot.date);
    const score = calculateDots({ sex: source.sex, bodyweightKg: snapshot.bodyweightKg, totalKg });
    return { totalKg, score };
  },
);
