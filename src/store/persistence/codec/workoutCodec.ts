import type {
  SetEntry,
  TrainingPlan,
  WorkoutExercise,
  WorkoutSession,
} from '../../../domain/types';
import { createInvalidDataError } from './guards';
import type { Codec } from './tupleCodec';

// Workouts are nearly all of the stored data and are decoded at every start. Their decoders index
// tuples and check types inline, because destructuring and guard calls cost twice the time.

type SetTuple = [
  reps: number,
  weightKg: number,
  flags?: number,
  rpe?: number | null,
  assistanceKg?: number,
];
type ExerciseTuple = [
  exerciseId: string,
  notes: string,
  supersetGroup: number | null,
  sets: SetTuple[],
];
type WorkoutTuple = [
  id: string,
  name: string,
  date: string,
  startedAtMs: number,
  durationMs: number,
  notes: string,
  routineId: string | null,
  plan: TrainingPlan | null,
  importId: string | null,
  importKey: string | null,
  exercises: ExerciseTuple[],
];

const WARMUP_FLAG = 1;
const POUNDS_FLAG = 2;

function encodeSet(set: SetEntry): SetTuple {
  const flags = (set.isWarmup ? WARMUP_FLAG : 0) | (set.enteredUnit === 'lb' ? POUNDS_FLAG : 0);
  if (set.rpe !== null || set.assistanceKg !== 0) {
    return [set.reps, set.weightKg, flags, set.rpe, set.assistanceKg];
  }
  return flags === 0 ? [set.reps, set.weightKg] : [set.reps, set.weightKg, flags];
}

function decodeSet(tuple: SetTuple): SetEntry {
  const reps = tuple[0];
  const weightKg = tuple[1];
  const flags = tuple.length > 2 ? tuple[2] : 0;
  const rpe = tuple.length > 3 ? tuple[3] : null;
  const assistanceKg = tuple.length > 3 ? tuple[4] : 0;
  if (
    typeof reps !== 'number' ||
    typeof weightKg !== 'number' ||
    typeof flags !== 'number' ||
    typeof assistanceKg !== 'number' ||
    (rpe !== null && typeof rpe !== 'number')
  ) {
    throw createInvalidDataError('set', tuple);
  }
  return {
    reps,
    weightKg,
    assistanceKg,
    enteredUnit: flags & POUNDS_FLAG ? 'lb' : 'kg',
    isWarmup: (flags & WARMUP_FLAG) !== 0,
    rpe,
  };
}

function encodeExercise(exercise: WorkoutExercise): ExerciseTuple {
  return [
    exercise.exerciseId,
    exercise.notes,
    exercise.supersetGroup,
    exercise.sets.map(encodeSet),
  ];
}

function decodeExercise(tuple: ExerciseTuple): WorkoutExercise {
  if (
    typeof tuple[0] !== 'string' ||
    typeof tuple[1] !== 'string' ||
    (tuple[2] !== null && typeof tuple[2] !== 'number')
  ) {
    throw createInvalidDataError('workout exercise', tuple);
  }
  return {
    exerciseId: tuple[0],
    notes: tuple[1],
    supersetGroup: tuple[2],
    sets: tuple[3].map(decodeSet),
  };
}

function encodeWorkout(workout: WorkoutSession): WorkoutTuple {
  return [
    workout.id,
    workout.name,
    workout.date,
    workout.startedAtMs,
    workout.endedAtMs - workout.startedAtMs,
    workout.notes,
    workout.routineId,
    workout.plan,
    workout.importId,
    workout.importKey,
    workout.exercises.map(encodeExercise),
  ];
}

function isStringOrNull(value: unknown): boolean {
  return value === null || typeof value === 'string';
}

function decodeWorkout(stored: unknown): WorkoutSession {
  const tuple = stored as WorkoutTuple;
  if (
    typeof tuple[0] !== 'string' ||
    typeof tuple[1] !== 'string' ||
    typeof tuple[2] !== 'string' ||
    typeof tuple[3] !== 'number' ||
    typeof tuple[4] !== 'number' ||
    typeof tuple[5] !== 'string' ||
    !isStringOrNull(tuple[6]) ||
    !isStringOrNull(tuple[7]) ||
    !isStringOrNull(tuple[8]) ||
    !isStringOrNull(tuple[9])
  ) {
    throw createInvalidDataError('workout', stored);
  }
  return {
    id: tuple[0],
    name: tuple[1],
    date: tuple[2],
    startedAtMs: tuple[3],
    endedAtMs: tuple[3] + tuple[4],
    notes: tuple[5],
    routineId: tuple[6],
    plan: tuple[7],
    importId: tuple[8],
    importKey: tuple[9],
    exercises: tuple[10].map(decodeExercise),
  };
}

export const workoutCodec: Codec<WorkoutSession> = { encode: encodeWorkout, decode: decodeWorkout };
