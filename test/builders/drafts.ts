import type {
  DraftExercise,
  DraftSet,
  SetValues,
  WorkoutDraft,
} from '../../src/domain/draft/types';
import { buildId } from './rows';

let nextKey = 1;

export function buildValues(weightKg: number | null, reps: number | null): SetValues {
  return { weight: weightKg === null ? null : { kg: weightKg, enteredUnit: 'kg' }, reps };
}

/** Builds an untouched row without placeholders. */
export function buildDraftSet(fields: Partial<DraftSet> = {}): DraftSet {
  return {
    ...buildValues(null, null),
    key: nextKey++,
    isWarmup: false,
    isCompleted: false,
    rpe: null,
    suggested: buildValues(null, null),
    previous: null,
    invalidText: {},
    ...fields,
  };
}

/** Builds an untouched row whose placeholders come from an earlier workout. */
export function buildSuggestedSet(weightKg: number, reps: number): DraftSet {
  const values = buildValues(weightKg, reps);
  return buildDraftSet({ suggested: values, previous: values });
}

export function buildCompletedSet(weightKg: number, reps: number): DraftSet {
  return buildDraftSet({ ...buildValues(weightKg, reps), isCompleted: true });
}

export function buildDraftExercise(
  exerciseId: string,
  sets: DraftSet[] = [buildDraftSet()],
  fields: Partial<DraftExercise> = {},
): DraftExercise {
  return {
    key: nextKey++,
    exerciseId,
    isAssisted: false,
    notes: '',
    supersetGroup: null,
    baseSetCount: sets.length,
    sets,
    ...fields,
  };
}

export function buildDraft(
  exercises: DraftExercise[] = [buildDraftExercise('bench_press', [buildCompletedSet(100, 5)])],
  fields: Partial<WorkoutDraft> = {},
): WorkoutDraft {
  return {
    id: buildId(),
    name: '',
    notes: '',
    date: '2026-06-10',
    startedAtMs: Date.parse('2026-06-10T10:00:00Z'),
    endedAtMs: null,
    lastSetCompletedAtMs: null,
    routineId: null,
    plan: null,
    isPlanApplied: false,
    restTimer: null,
    nextKey,
    exercises,
    ...fields,
  };
}
