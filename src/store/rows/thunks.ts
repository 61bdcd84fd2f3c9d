import { enqueueOperations } from '../queue/thunks';
import type { OperationBase } from '../queue/types';
import type { AppThunk } from '../types';
import type { DeletableEntity, Entity, RowsByEntity } from './entities';
import { selectWorkoutBase } from './selectors';

/** The base of a new row, and of every row for which the later arrival wins. */
const NO_BASE: OperationBase = { baseVersion: 0, baseOperationId: null };

/**
 * Saves `row` on the phone and queues its upload. Resolves to false when storage failed.
 * A workout editor passes the `base` from when it opened, so that a change pulled since is a conflict.
 */
export function saveRow<E extends Entity>(
  entity: E,
  row: RowsByEntity[E],
  base?: OperationBase,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const currentBase = entity === 'workout' ? selectWorkoutBase(getState(), row.id) : NO_BASE;
    return dispatch(enqueueOperations([{ entity, rowId: row.id, row, ...(base ?? currentBase) }]));
  };
}

/** Saves several rows in one write. Workouts among them must be new. */
export function saveRows<E extends Entity>(
  entity: E,
  rows: readonly RowsByEntity[E][],
): AppThunk<Promise<boolean>> {
  return enqueueOperations(rows.map((row) => ({ entity, rowId: row.id, row, ...NO_BASE })));
}

export function deleteRows(
  entity: DeletableEntity,
  rowIds: readonly string[],
): AppThunk<Promise<boolean>> {
  return enqueueOperations(rowIds.map((rowId) => ({ entity, rowId, row: null, ...NO_BASE })));
}

export function deleteRow(entity: DeletableEntity, rowId: string): AppThunk<Promise<boolean>> {
  return deleteRows(entity, [rowId]);
}
