import { addDaysToDate, MS_PER_HOUR, parseLocalDate, toLocalDate } from '../dates';
import type { Exercise, WorkoutSession } from '../types';
import { createDraftSet } from './setValues';
import type { WorkoutDraft } from './types';
import { getSetValues } from './weights';

const PAST_WORKOUT_START_HOUR = 18;
const PAST_WORKOUT_DURATION_MS = MS_PER_HOUR;

export function createDraft(id: string, startedAtMs: number): WorkoutDraft {
  return {
    id,
    name: '',
    notes: '',
    date: toLocalDate(startedAtMs),
    startedAtMs,
    endedAtMs: null,
    lastSetCompletedAtMs: null,
    routineId: null,
    plan: null,
    isPlanApplied: false,
    restTimer: null,
    nextKey: 0,
    exercises: [],
  };
}

/** Returns an empty draft of one hour yesterday evening. */
export function createPastDraft(id: string, nowMs: number): WorkoutDraft {
  const yesterday = addDaysToDate(toLocalDate(nowMs), -1);
  const startedAtMs = parseLocalDate(yesterday).setHours(PAST_WORKOUT_START_HOUR);
  return { ...createDraft(id, startedAtMs), endedAtMs: startedAtMs + PAST_WORKOUT_DURATION_MS };
}

/** Returns a draft in which every set of `workout` is completed. */
export function createDraftFromWorkout(
  workout: WorkoutSession,
  exercisesById: ReadonlyMap<string, Exercise>,
): WorkoutDraft {
  let nextKey = 0;
  const exercises = workout.exercises.map((exercise) => ({
    ...exercise,
    key: nextKey++,
    isAssisted: exercisesById.get(exercise.exerciseId)?.isAssisted ?? false,
    baseSetCount: exercise.sets.filter((set) => !set.isWarmup).length,
    sets: exercise.sets.map((set) => {
      const values = getSetValues(set);
      const suggestion = { isWarmup: set.isWarmup, suggested: values, previous: null };
      return {
        ...createDraftSet(suggestion, nextKey++),
        ...values,
        rpe: set.rpe,
        isCompleted: true,
      };
    }),
  }));
  return {
    ...createDraft(workout.id, workout.startedAtMs),
    name: workout.name,
    notes: workout.notes,
    date: workout.date,
    endedAtMs: workout.endedAtMs,
    routineId: workout.routineId,
    plan: workout.plan,
    isPlanApplied: workout.plan !== null,
    nextKey,
    exercises,
  };
}
