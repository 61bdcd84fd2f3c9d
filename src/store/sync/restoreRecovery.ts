import { filterPartitions, listCachedRows, listEntityPartitions } from '../cache/partitions';
import type { PartitionsByEntity } from '../cache/partitions';
import { getLatestEntries } from '../queue/entries';
import type { NewOperation } from '../queue/thunks';
import { getRowKey } from '../rows/entities';
import type { RootState } from '../types';

// After the server is restored from a backup, versions above `restoredVersion` are gone there and
// will be given out again. The phone uploads those rows anew and forgets their old versions.

/** Returns the operations that replace the whole queue: the lost rows, then the queued ones. */
export function buildRecoveryOperations(
  { cache, queue }: RootState,
  restoredVersion: number,
): NewOperation[] {
  const queuedOperations = getLatestEntries(queue.entries).map(({ operation }) => ({
    ...operation,
    baseVersion: Math.min(operation.baseVersion, restoredVersion),
  }));
  const queuedRowKeys = new Set(queuedOperations.map(getRowKey));
  const lostRows = Object.values(cache.partitions)
    .flatMap(listCachedRows)
    .filter((cached) => cached.version > restoredVersion && !queuedRowKeys.has(getRowKey(cached)))
    .sort((left, right) => left.version - right.version);
  return [
    ...lostRows.map(({ entity, rowId, row }) => ({
      entity,
      rowId,
      row,
      baseVersion: restoredVersion,
      baseOperationId: null,
    })),
    ...queuedOperations,
  ];
}

export function dropLostRows(
  current: PartitionsByEntity,
  restoredVersion: number,
): PartitionsByEntity {
  return Object.fromEntries(
    listEntityPartitions(current).map(([entity, partitions]) => [
      entity,
      filterPartitions(partitions, (cached) => cached.version <= restoredVersion),
    ]),
  );
}
