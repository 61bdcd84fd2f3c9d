import type { SyncRequest, SyncResponse } from '../../api/api.generated';
import { calculateE1rmKg } from '../../domain/sets';
import type { SetEntry, WorkoutSession } from '../../domain/types';
import type { CachedRow } from '../cache/partitions';
import type { Operation } from '../queue/types';

// Rows travel as they are, except that each set also carries its e1RM, which the phone derives.

type WireOperation = SyncRequest['operations'][number];
type WireChange = SyncResponse['changes'][number];

function mapSets(workout: WorkoutSession, mapSet: (set: SetEntry) => SetEntry): WorkoutSession {
  const exercises = workout.exercises.map((exercise) => ({
    ...exercise,
    sets: exercise.sets.map(mapSet),
  }));
  return { ...workout, exercises };
}

export function toWireOperation(operation: Operation): WireOperation {
  if (operation.entity !== 'workout' || operation.row === null) return operation as WireOperation;
  const row = mapSets(operation.row as WorkoutSession, (set) => ({
    ...set,
    e1rmKg: calculateE1rmKg(set),
  }));
  return { ...operation, row } as WireOperation;
}

/** Its return type is what makes tsc compare the domain's rows with the API's. */
export function toCachedRow(change: WireChange): CachedRow {
  if (change.entity !== 'workout' || change.row === null) return change;
  const row = mapSets(
    change.row,
    ({ reps, weightKg, assistanceKg, enteredUnit, isWarmup, rpe }) => ({
      reps,
      weightKg,
      assistanceKg,
      enteredUnit,
      isWarmup,
      rpe,
    }),
  );
  return { ...change, row };
}
