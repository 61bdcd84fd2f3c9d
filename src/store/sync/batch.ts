import { LIMITS } from '../../domain/limits.generated';
import { listCachedRows } from '../cache/partitions';
import type { PartitionsByEntity } from '../cache/partitions';
import { isPending } from '../queue/entries';
import type { Operation, QueueEntry } from '../queue/types';
import { getRowKey } from '../rows/entities';
import type { Row } from '../rows/entities';
import { toWireOperation } from './wireFormat';

/** The server's 4 MB limit, less room for the rest of the request. */
const MAX_BYTE_COUNT = 3_900_000;

function listReferencedExerciseIds(row: Row | null): string[] {
  if (row === null) return [];
  if ('exercises' in row) return row.exercises.map((exercise) => exercise.exerciseId);
  return 'mergedIntoId' in row && row.mergedIntoId !== null ? [row.mergedIntoId] : [];
}

/** Returns the ids of queued custom exercises that the server has not accepted yet. */
function findUnsyncedExerciseIds(
  entries: QueueEntry[],
  partitions: PartitionsByEntity,
): Set<string> {
  const exerciseEntries = entries.filter(({ operation }) => operation.entity === 'exercise');
  const exerciseIds = new Set(exerciseEntries.map(({ operation }) => operation.rowId));
  for (const { rowId } of listCachedRows(partitions.exercise)) exerciseIds.delete(rowId);
  for (const { operation, acknowledgedVersion } of exerciseEntries) {
    if (acknowledgedVersion !== null) exerciseIds.delete(operation.rowId);
  }
  return exerciseIds;
}

/**
 * Returns the operations to send next, within the request limits. An operation waits for the
 * earlier ones of its row and for the custom exercises that it references; all others proceed.
 */
export function buildBatch(entries: QueueEntry[], partitions: PartitionsByEntity): Operation[] {
  const unsyncedExerciseIds = findUnsyncedExerciseIds(entries, partitions);
  const visitedRowKeys = new Set<string>();
  const batch: Operation[] = [];
  let byteCount = 0;
  for (const { operation } of entries.filter(isPending)) {
    const rowKey = getRowKey(operation);
    if (visitedRowKeys.has(rowKey)) continue;
    visitedRowKeys.add(rowKey);
    if (listReferencedExerciseIds(operation.row).some((id) => unsyncedExerciseIds.has(id)))
      continue;

    byteCount += new TextEncoder().encode(JSON.stringify(toWireOperation(operation))).length;
    if (byteCount > MAX_BYTE_COUNT && batch.length > 0) break;
    batch.push(operation);
    if (batch.length === LIMITS.syncOperationCount.max) break;
  }
  return batch;
}
