import type { Exercise, LocalDate, Routine, WorkoutSession } from '../types';

export interface PastImport {
  importId: string;
  workoutCount: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Lists the imports that still have workouts, latest first. `workouts` is sorted oldest first. */
export function listPastImports(workouts: readonly WorkoutSession[]): PastImport[] {
  const importsById = new Map<string, PastImport>();
  for (const { importId, date } of workouts) {
    if (importId === null) continue;
    const earlier = importsById.get(importId);
    importsById.set(importId, {
      importId,
      workoutCount: (earlier?.workoutCount ?? 0) + 1,
      firstDate: earlier?.firstDate ?? date,
      lastDate: date,
    });
  }
  return [...importsById.values()].sort((left, right) =>
    right.lastDate.localeCompare(left.lastDate),
  );
}

function collectExerciseIds(rows: readonly (WorkoutSession | Routine)[]): Set<string> {
  return new Set(rows.flatMap(({ exercises }) => exercises.map(({ exerciseId }) => exerciseId)));
}

/** Returns the active custom exercises that `removedWorkouts` use and no row of `keptRows` does. */
export function findOrphanedExercises(
  customExercises: readonly Exercise[],
  removedWorkouts: readonly WorkoutSession[],
  keptRows: readonly (WorkoutSession | Routine)[],
): Exercise[] {
  const removedIds = collectExerciseIds(removedWorkouts);
  const keptIds = collectExerciseIds(keptRows);
  return customExercises.filter(
    ({ id, isArchived }) => !isArchived && removedIds.has(id) && !keptIds.has(id),
  );
}
