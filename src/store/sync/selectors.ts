import { createSelector } from '@reduxjs/toolkit';

import { getLatestEntries, isPending, isUserData } from '../queue/entries';
import type { RejectedEntry } from '../queue/types';
import { selectHasUnreadableData } from '../storageStatus/storageStatusSlice';
import type { RootState } from '../types';

export function selectIsOnline({ connection }: RootState): boolean {
  return connection.isDeviceConnected && connection.isServerReachable;
}

/** Returns whether the whole history is on the phone, which records and imports depend on. */
export function selectHasCompletedPull(state: RootState): boolean {
  return state.cache.checkpoint.hasCompletedPull && !selectHasUnreadableData(state);
}

/** Sync pauses while a key is unreadable, because a pull could overwrite it. */
export function selectCanSync(state: RootState): boolean {
  return state.session.status === 'ready' && !selectHasUnreadableData(state);
}

const selectLatestEntries = createSelector([(state: RootState) => state.queue.entries], (entries) =>
  getLatestEntries(entries).filter(isUserData),
);

/** The number of saved rows that have not reached the server yet. */
export const selectPendingCount = createSelector(
  [selectLatestEntries],
  (entries) => entries.filter(isPending).length,
);

/** The rejected operations that the user has not corrected yet. */
export const selectRejectedEntries = createSelector([selectLatestEntries], (entries) =>
  entries.filter((entry): entry is RejectedEntry => entry.rejection !== null),
);

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'retrying' | 'paused' | 'rejected';

export function selectSyncStatus(state: RootState): SyncStatus {
  if (!selectCanSync(state)) return 'paused';
  if (selectRejectedEntries(state).length > 0) return 'rejected';
  if (!selectIsOnline(state)) return 'offline';
  if (state.sync.failureCount > 0) return 'retrying';
  return selectPendingCount(state) > 0 || !selectHasCompletedPull(state) ? 'syncing' : 'synced';
}

export function selectIsRowRejected(state: RootState, rowId: string): boolean {
  return selectRejectedEntries(state).some(({ operation }) => operation.rowId === rowId);
}
