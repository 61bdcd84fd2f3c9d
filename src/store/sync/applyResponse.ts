import type { SyncResponse } from '../../api/api.generated';
import { buildChangedPartitions } from '../cache/partitions';
import { getLatestEntries, isUserData } from '../queue/entries';
import type { QueueEntry, QueueUpdate } from '../queue/types';
import type { RootState } from '../types';
import type { SyncProgress } from './actions';
import { toCachedRow } from './wireFormat';

type OperationResult = SyncResponse['results'][number];

function applyResult(entry: QueueEntry, result: OperationResult): QueueEntry {
  switch (result.status) {
    case 'applied':
      return { ...entry, acknowledgedVersion: result.version };
    case 'duplicate':
      // Another phone imported this workout first. Version 0 makes the entry complete at once.
      return { ...entry, acknowledgedVersion: 0 };
    case 'rejected':
      return { ...entry, rejection: { code: result.error.code, params: result.error.params } };
  }
}

function buildQueueUpdate(previousEntries: QueueEntry[], response: SyncResponse): QueueUpdate {
  const resultsById = new Map(response.results.map((result) => [result.operationId, result]));
  const entries = previousEntries.map((entry) => {
    const result = resultsById.get(entry.operation.id);
    return result ? applyResult(entry, result) : entry;
  });
  const latestEntries = new Set(getLatestEntries(entries));

  function isComplete(entry: QueueEntry): boolean {
    if (entry.rejection) return !latestEntries.has(entry) || !isUserData(entry);
    // An acknowledged operation stays applied until the pull has brought its row.
    return (
      entry.acknowledgedVersion !== null && entry.acknowledgedVersion <= response.cursor.version
    );
  }

  return {
    updatedEntries: entries.filter(
      (entry) => resultsById.has(entry.operation.id) && !isComplete(entry),
    ),
    removedEntries: entries.filter(isComplete),
  };
}

/** Returns what `response` changes in the cache and the queue of `state`. */
export function buildSyncProgress(
  { cache, queue }: RootState,
  response: SyncResponse,
): SyncProgress {
  return {
    changedPartitions: buildChangedPartitions(cache.partitions, response.changes.map(toCachedRow)),
    checkpoint: {
      ...cache.checkpoint,
      cursor: response.cursor,
      hasCompletedPull: cache.checkpoint.hasCompletedPull || !response.hasMore,
    },
    queueUpdate: buildQueueUpdate(queue.entries, response),
  };
}
