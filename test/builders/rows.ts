import { randomUUID } from 'node:crypto';

import { MS_PER_HOUR } from '../../src/domain/dates';
import type {
  BodyEntry,
  Exercise,
  Profile,
  Routine,
  SetEntry,
  WorkoutExercise,
  WorkoutSession,
} from '../../src/domain/types';

/** Keeps the ids of test processes that share a database apart. */
const ID_PREFIX = randomUUID().slice(0, -12);
let nextIdNumber = 1;

/** Returns a UUID that sorts after the previous one. */
export function buildId(): string {
  return ID_PREFIX + String(nextIdNumber++).padStart(12, '0');
}

export function buildSet(weightKg: number, reps: number, fields: Partial<SetEntry> = {}): SetEntry {
  return {
    reps,
    weightKg,
    assistanceKg: 0,
    enteredUnit: 'kg',
    isWarmup: false,
    rpe: null,
    ...fields,
  };
}

export function buildWorkoutExercise(exerciseId: string, sets: SetEntry[]): WorkoutExercise {
  return { exerciseId, notes: '', supersetGroup: null, sets };
}

/** Builds a one-hour workout on `date` from sets keyed by exercise id. */
export function buildWorkout(
  date: string,
  setsByExerciseId: Record<string, SetEntry[]> = { bench_press: [buildSet(100, 5)] },
  fields: Partial<WorkoutSession> = {},
): WorkoutSession {
  const startedAtMs = Date.parse(`${date}T10:00:00Z`);
  return {
    id: buildId(),
    name: '',
    date,
    startedAtMs,
    endedAtMs: startedAtMs + MS_PER_HOUR,
    notes: '',
    routineId: null,
    plan: null,
    importId: null,
    importKey: null,
    exercises: Object.entries(setsByExerciseId).map(([id, sets]) => buildWorkoutExercise(id, sets)),
    ...fields,
  };
}

export function buildBodyEntry(
  date: string,
  weightKg: number,
  bodyFatPct: number | null = null,
): BodyEntry {
  return { id: buildId(), date, weightKg, bodyFatPct };
}

export function buildCustomExercise(fields: Partial<Exercise> = {}): Exercise {
  return {
    id: buildId(),
    name: 'Zercher Carry',
    muscleGroup: 'core',
    equipment: 'barbell',
    trackedLift: null,
    isAssisted: false,
    isCustom: true,
    isArchived: false,
    mergedIntoId: null,
    ...fields,
  };
}

export function buildRoutine(fields: Partial<Routine> = {}): Routine {
  return {
    id: buildId(),
    name: 'Push day',
    position: 0,
    exercises: [
      { exerciseId: 'bench_press', notes: '', supersetGroup: null, setCount: 3, targetReps: 5 },
    ],
    ...fields,
  };
}

export function buildProfile(userId: string, fields: Partial<Profile> = {}): Profile {
  return {
    id: userId,
    displayName: 'Alex',
    sex: 'm',
    birthYear: 1994,
    experience: 'intermediate',
    units: 'kg',
    language: 'en',
    mode: 'consistency',
    preferredWeeklyDayCount: 2,
    weeklyTargets: [{ weekStart: '2024-01-01', dayCount: 3 }],
    ...fields,
  };
}
