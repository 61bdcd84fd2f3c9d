import { createSelector } from '@reduxjs/toolkit';

import { calculateWeeklyFrequency, listTrainingWeeks } from '../../domain/stats/frequency';
import { buildHeatmap } from '../../domain/stats/heatmap';
import { calculateMuscleScores } from '../../domain/stats/muscles';
import { listVolumePoints } from '../../domain/stats/volume';
import { calculateStreakWeekCount, calculateWeekProgress } from '../../domain/streak';
import type { WeeklyTarget } from '../../domain/types';
import { selectToday } from '../clock/clockSlice';
import { selectExercisesById } from '../exercises/selectors';
import { selectProfile, selectWorkouts } from '../rows/selectors';
import type { RootState } from '../types';

const NO_TARGETS: WeeklyTarget[] = [];

export function selectWeeklyTargets(state: RootState): WeeklyTarget[] {
  return selectProfile(state)?.weeklyTargets ?? NO_TARGETS;
}

export const selectStreakWeekCount = createSelector(
  [selectWorkouts, selectWeeklyTargets, selectToday],
  calculateStreakWeekCount,
);

export const selectWeekProgress = createSelector(
  [selectWorkouts, selectWeeklyTargets, selectToday],
  calculateWeekProgress,
);

export const selectTrainingWeeks = createSelector([selectWorkouts, selectToday], listTrainingWeeks);

export const selectWeeklyFrequency = createSelector(
  [selectTrainingWeeks],
  calculateWeeklyFrequency,
);

export const selectVolumePoints = createSelector([selectWorkouts], listVolumePoints);

export const selectHeatmap = createSelector([selectWorkouts, selectToday], buildHeatmap);

export const selectMuscleScores = createSelector(
  [selectWorkouts, selectExercisesById, selectToday],
  calculateMuscleScores,
);
