import { combineSlices } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { activeWorkoutSlice } from './activeWorkout/activeWorkoutSlice';
import { editedWorkoutSlice } from './activeWorkout/editedWorkoutSlice';
import { cacheSlice } from './cache/cacheSlice';
import { clockSlice } from './clock/clockSlice';
import { heartsSlice } from './hearts/heartsSlice';
import { noticesSlice } from './notices/noticesSlice';
import { queueSlice } from './queue/queueSlice';
import { realtimeSlice } from './realtime/realtimeSlice';
import { sessionClosed } from './session/actions';
import { sessionSlice } from './session/sessionSlice';
import { storageStatusSlice } from './storageStatus/storageStatusSlice';
import { connectionSlice } from './sync/connectionSlice';
import { syncSlice } from './sync/syncSlice';

const reduceSlices = combineSlices(
  activeWorkoutSlice,
  baseApi,
  cacheSlice,
  clockSlice,
  connectionSlice,
  editedWorkoutSlice,
  heartsSlice,
  noticesSlice,
  queueSlice,
  realtimeSlice,
  sessionSlice,
  storageStatusSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

/** Resets every slice that belongs to an account when its session closes. */
export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  if (state && sessionClosed.match(action)) {
    const { api, clock, connection } = state;
    return reduceSlices({ api, clock, connection }, action);
  }
  return reduceSlices(state, action);
}
