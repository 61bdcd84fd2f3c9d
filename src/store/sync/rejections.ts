import { findCachedRow } from '../cache/partitions';
import { createPendingEntry } from '../queue/entries';
import { saveQueueUpdate } from '../queue/thunks';
import type { RejectedEntry } from '../queue/types';
import type { AppThunk } from '../types';

/** Drops a rejected operation, which brings back the server's version of its row. */
export function discardRejectedEntry(entry: RejectedEntry): AppThunk<Promise<boolean>> {
  return saveQueueUpdate({ updatedEntries: [], removedEntries: [entry] });
}

/**
 * Sends a rejected row again: after a conflict based on the server's version, so that it wins,
 * and after a deletion under a new row id. The server records no rejection, so the operation keeps
 * its id and one write replaces the entry.
 */
export function resubmitRejectedEntry(entry: RejectedEntry): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { createId }) => {
    const { sequence, operation, rejection } = entry;
    const rowId = rejection.code === 'row_deleted' ? createId() : operation.rowId;
    const row = operation.row && { ...operation.row, id: rowId };
    const cached = findCachedRow(getState().cache.partitions, operation);
    const isConflict = rejection.code === 'workout_conflict';
    const baseVersion = isConflict && cached ? cached.version : operation.baseVersion;
    const pendingEntry = createPendingEntry(sequence, { ...operation, rowId, row, baseVersion });
    return dispatch(saveQueueUpdate({ updatedEntries: [pendingEntry], removedEntries: [] }));
  };
}
