import type { Routine, RoutineExercise, WorkoutSession } from './types';

export const DEFAULT_SET_COUNT = 3;
const DEFAULT_TARGET_REPS = 8;
/** How many of the latest workouts are searched for a routine. */
const ROTATION_WORKOUT_COUNT = 50;

export function createRoutineExercise(exerciseId: string): RoutineExercise {
  return {
    exerciseId,
    notes: '',
    supersetGroup: null,
    setCount: DEFAULT_SET_COUNT,
    targetReps: DEFAULT_TARGET_REPS,
  };
}

/** Returns the exercises of `workout` as a routine: their working set counts and first reps. */
export function toRoutineExercises(workout: WorkoutSession): RoutineExercise[] {
  return workout.exercises.map(({ exerciseId, supersetGroup, sets }) => {
    const workingSets = sets.filter((set) => !set.isWarmup);
    return {
      ...createRoutineExercise(exerciseId),
      supersetGroup,
      setCount: Math.max(workingSets.length, 1),
      targetReps: workingSets[0]?.reps ?? DEFAULT_TARGET_REPS,
    };
  });
}

export function countRoutineSets(exercises: readonly RoutineExercise[]): number {
  return exercises.reduce((setCount, exercise) => setCount + exercise.setCount, 0);
}

/** Returns the routine after the one last trained, wrapping around, or the first one. */
export function findNextRoutine(
  routines: readonly Routine[],
  workouts: readonly WorkoutSession[],
): Routine | null {
  const routineIds = routines.map((routine) => routine.id);
  const trainedIndexes = workouts
    .slice(-ROTATION_WORKOUT_COUNT)
    .map((workout) => routineIds.indexOf(workout.routineId ?? ''))
    .filter((index) => index !== -1);
  const lastIndex = trainedIndexes.at(-1) ?? -1;
  return routines[(lastIndex + 1) % routines.length] ?? null;
}

export function getNextPosition(routines: readonly Routine[]): number {
  return Math.max(-1, ...routines.map((routine) => routine.position)) + 1;
}

/** Numbers `orderedRoutines` from 0 and returns only those whose position changed. */
export function renumberRoutines(orderedRoutines: readonly Routine[]): Routine[] {
  return orderedRoutines.flatMap((routine, position) =>
    routine.position === position ? [] : [{ ...routine, position }],
  );
}
