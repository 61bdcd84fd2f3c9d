import { findCachedRow } from '../cache/partitions';
import { createEntries, saveQueueUpdate } from '../queue/thunks';
import type { QueueEntry } from '../queue/types';
import type { AppThunk } from '../types';

/** Drops a rejected operation, which brings back the server's version of its row. */
export function discardRejectedEntry(entry: QueueEntry): AppThunk<Promise<boolean>> {
  return saveQueueUpdate({ updatedEntries: [], removedEntries: [entry] });
}

/**
 * Sends a rejected row again, based on the server's current version so that it wins a conflict.
 * A deleted id stays deleted, so such a row is saved under a new id.
 */
export function resubmitRejectedEntry(entry: QueueEntry): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { createId }) => {
    const { operation, rejection } = entry;
    const rowId = rejection?.code === 'row_deleted' ? createId() : operation.rowId;
    const row = operation.row && { ...operation.row, id: rowId };
    const cached = findCachedRow(getState().cache.partitions, operation);
    const isConflict = rejection?.code === 'workout_conflict';
    const baseVersion = isConflict && cached ? cached.version : operation.baseVersion;
    const updatedEntries = dispatch(createEntries([{ ...operation, rowId, row, baseVersion }]));
    return dispatch(saveQueueUpdate({ updatedEntries, removedEntries: [entry] }));
  };
}
