import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { listCachedRows } from '../cache/partitions';
import type { RootState } from '../types';
import type { Entity, RowsByEntity } from './entities';

/** Returns the previous array when its elements are the same, so that dependents do not recompute. */
const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

/**
 * Returns a selector for the server's rows of `entity` with the queued operations applied on top.
 * Rows that `compareRows` ties are ordered by id, so that every device shows the same order.
 */
export function createRowsSelector<E extends Entity>(
  entity: E,
  compareRows: (left: RowsByEntity[E], right: RowsByEntity[E]) => number = () => 0,
): (state: RootState) => RowsByEntity[E][] {
  const selectOperations = createSelector(
    [(state: RootState) => state.queue.entries],
    (entries) =>
      entries.map((entry) => entry.operation).filter((operation) => operation.entity === entity),
    KEEP_EQUAL_RESULT,
  );
  return createSelector(
    [(state: RootState) => state.cache.partitions[entity], selectOperations],
    (partitions, operations) => {
      const rowsById = new Map<string, RowsByEntity[E]>();
      for (const { rowId, row } of [...listCachedRows(partitions), ...operations]) {
        if (row === null) rowsById.delete(rowId);
        else rowsById.set(rowId, row as RowsByEntity[E]);
      }
      return [...rowsById.values()].sort(
        (left, right) => compareRows(left, right) || compareStrings(left.id, right.id),
      );
    },
    KEEP_EQUAL_RESULT,
  );
}

export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
