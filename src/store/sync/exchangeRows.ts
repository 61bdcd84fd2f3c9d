import { api } from '../../api/api.generated';
import type { SyncResponse } from '../../api/api.generated';
import type { AccountStorage } from '../persistence/AccountStorage';
import { createEntries } from '../queue/thunks';
import { attemptWrite } from '../storageStatus/thunks';
import type { AppThunk } from '../types';
import { syncProgressSaved } from './actions';
import type { SyncProgress } from './actions';
import { buildSyncProgress } from './applyResponse';
import { buildBatch } from './batch';
import { buildRecoveryOperations, dropLostRows } from './restoreRecovery';
import { toWireOperation } from './wireFormat';

export interface SyncContext {
  accountStorage: AccountStorage;
  /** Awaits `promise`, and rejects instead once the session has closed. */
  pause<Result>(promise: Promise<Result>): Promise<Result>;
}

/** Pushes every operation that can be sent and pulls every change. Rejects on the first failure. */
export function exchangeRows(context: SyncContext): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let batch = buildBatch(getState().queue.entries, getState().cache.partitions);
    let hasMore = true;
    while (hasMore || batch.length > 0) {
      const { cursor } = getState().cache.checkpoint;
      const syncRequest = { cursor, operations: batch.map(toWireOperation) };
      const request = dispatch(api.endpoints.syncRows.initiate({ syncRequest }, { track: false }));
      const response = await context.pause(request.unwrap());

      const progress =
        response.restoredVersion === null
          ? buildSyncProgress(getState(), response)
          : dispatch(buildRestoreProgress(response.cursor, response.restoredVersion));
      await dispatch(saveProgress(progress, context));

      batch = buildBatch(getState().queue.entries, getState().cache.partitions);
      hasMore = response.hasMore;
    }
  };
}

function buildRestoreProgress(
  cursor: SyncResponse['cursor'],
  restoredVersion: number,
): AppThunk<SyncProgress> {
  return (dispatch, getState) => {
    const state = getState();
    return {
      changedPartitions: dropLostRows(state.cache.partitions, restoredVersion),
      checkpoint: { ...state.cache.checkpoint, cursor },
      queueUpdate: {
        updatedEntries: dispatch(createEntries(buildRecoveryOperations(state, restoredVersion))),
        removedEntries: state.queue.entries,
      },
    };
  };
}

/** Writes in an order that loses nothing when the process is killed between any two steps. */
function saveProgress(
  progress: SyncProgress,
  { accountStorage, pause }: SyncContext,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { changedPartitions, checkpoint, queueUpdate } = progress;
    const writes = [
      () => accountStorage.writeEntries(queueUpdate.updatedEntries),
      () => accountStorage.writePartitions(changedPartitions),
      () => accountStorage.writeCheckpoint(checkpoint),
      () => accountStorage.removeEntries(queueUpdate.removedEntries),
    ];
    for (const [index, write] of writes.entries()) {
      const isSaved = await pause(dispatch(attemptWrite(write)));
      if (!isSaved) throw new Error(`storage write ${index} of a sync response failed`);
    }
    dispatch(syncProgressSaved(progress));
  };
}
