import type { SetRow, SyncChange, SyncOperation } from '../../api/api.generated';
import { calculateE1rmKg } from '../../domain/sets';
import type { SetEntry } from '../../domain/types';
import type { CachedRow } from '../cache/partitions';
import type { Operation } from '../queue/types';
import { isWorkout } from '../rows/entities';

// Rows travel as they are, except that each set also carries its e1RM, which the phone derives.
// Neither function casts, so tsc checks the domain's rows against the API's in both directions.

function addE1rm(set: SetEntry): SetRow {
  return { ...set, e1rmKg: calculateE1rmKg(set) };
}

function removeE1rm({ e1rmKg: _e1rmKg, ...set }: SetRow): SetEntry {
  return set;
}

export function toWireOperation({ row, ...operation }: Operation): SyncOperation {
  if (!isWorkout(row)) return { ...operation, row };
  const exercises = row.exercises.map((exercise) => ({
    ...exercise,
    sets: exercise.sets.map(addE1rm),
  }));
  return { ...operation, row: { ...row, exercises } };
}

export function toCachedRow({ row, ...change }: SyncChange): CachedRow {
  if (row === null || !('endedAtMs' in row)) return { ...change, row };
  const exercises = row.exercises.map((exercise) => ({
    ...exercise,
    sets: exercise.sets.map(removeE1rm),
  }));
  return { ...change, row: { ...row, exercises } };
}
