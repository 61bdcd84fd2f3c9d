import { createSelector } from '@reduxjs/toolkit';

import { getTrainingPlan } from '../../domain/readiness';
import { sliceWindow } from '../../domain/stats/windows';
import type { RecoveryCheckin, TrainingPlan } from '../../domain/types';
import { selectToday } from '../clock/clockSlice';
import { selectRecoveryCheckins } from '../rows/selectors';
import type { RootState } from '../types';

export const READINESS_HISTORY_DAY_COUNT = 28;

export const selectTodayCheckin = createSelector(
  [selectRecoveryCheckins, selectToday],
  (checkins, today): RecoveryCheckin | null => sliceWindow(checkins, today, 1)[0] ?? null,
);

/** Returns null without a check-in today. A check-in counts in every mode. */
export function selectTodayPlan(state: RootState): TrainingPlan | null {
  const checkin = selectTodayCheckin(state);
  return checkin === null ? null : getTrainingPlan(checkin.readiness);
}

export const selectRecentCheckins = createSelector(
  [selectRecoveryCheckins, selectToday],
  (checkins, today) => sliceWindow(checkins, today, READINESS_HISTORY_DAY_COUNT),
);

export function selectLatestCheckin(state: RootState): RecoveryCheckin | null {
  return selectRecoveryCheckins(state).at(-1) ?? null;
}
