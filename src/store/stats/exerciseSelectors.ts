import { createSelector } from '@reduxjs/toolkit';

import {
  listExerciseSessions,
  listRepBests,
  listRepsPoints,
} from '../../domain/stats/exerciseHistory';
import { collectE1rmSeries } from '../../domain/stats/lifts';
import { calculateTrend, smoothE1rmPoints } from '../../domain/stats/power';
import { listRecordHistory } from '../../domain/records/workoutRecords';
import { selectWorkouts } from '../rows/selectors';
import type { RootState } from '../types';

/** Selects everything that one exercise's history shows. Lists are oldest first. */
export const selectExerciseStats = createSelector(
  [selectWorkouts, (_state: RootState, exerciseId: string) => exerciseId],
  (allWorkouts, exerciseId) => {
    const sessions = listExerciseSessions(allWorkouts, exerciseId);
    const workouts = sessions.map(({ workout }) => workout);
    const series = collectE1rmSeries(workouts, (id) => (id === exerciseId ? id : null));
    const e1rmPoints = smoothE1rmPoints(series.get(exerciseId) ?? []);
    return {
      sessions,
      e1rmPoints,
      trend: calculateTrend(e1rmPoints),
      repsPoints: listRepsPoints(sessions),
      repBests: listRepBests(sessions),
      records: listRecordHistory(workouts).filter((record) => record.exerciseId === exerciseId),
    };
  },
);

export type ExerciseStats = ReturnType<typeof selectExerciseStats>;
