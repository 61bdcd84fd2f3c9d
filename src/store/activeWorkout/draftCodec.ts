import type { DraftExercise, DraftSet, SetValues, WorkoutDraft } from '../../domain/draft/types';
import { TRAINING_PLANS, WEIGHT_UNITS, type WeightUnit } from '../../domain/types';
import {
  allowNull,
  createEnumGuard,
  createObjectGuard,
  createRecordGuard,
  isBoolean,
  isNumber,
  isString,
} from '../persistence/codec/guards';
import { createTupleCodec, type Codec } from '../persistence/codec/tupleCodec';

interface StoredValues {
  reps: number | null;
  kg: number | null;
  enteredUnit: WeightUnit | null;
}

interface StoredSet extends Pick<DraftSet, 'key' | 'rpe' | 'invalidText'> {
  warmupBit: number;
  completedBit: number;
  values: unknown;
  suggested: unknown;
  previous: unknown;
}

const isBit = createEnumGuard([0, 1]);

const valuesTuple = createTupleCodec<StoredValues>({
  reps: allowNull(isNumber),
  kg: allowNull(isNumber),
  enteredUnit: allowNull(createEnumGuard(WEIGHT_UNITS)),
});

const setTuple = createTupleCodec<StoredSet>({
  key: isNumber,
  warmupBit: isBit,
  completedBit: isBit,
  rpe: allowNull(isNumber),
  values: Array.isArray,
  suggested: Array.isArray,
  previous: allowNull(Array.isArray),
  invalidText: createRecordGuard(isString),
});

const exerciseTuple = createTupleCodec<Omit<DraftExercise, 'sets'> & { sets: unknown[] }>({
  key: isNumber,
  exerciseId: isString,
  isAssisted: isBoolean,
  notes: isString,
  supersetGroup: allowNull(isNumber),
  baseSetCount: isNumber,
  sets: Array.isArray,
});

const draftTuple = createTupleCodec<Omit<WorkoutDraft, 'exercises'> & { exercises: unknown[] }>({
  id: isString,
  name: isString,
  notes: isString,
  date: isString,
  startedAtMs: isNumber,
  endedAtMs: allowNull(isNumber),
  lastSetCompletedAtMs: allowNull(isNumber),
  routineId: allowNull(isString),
  plan: allowNull(createEnumGuard(TRAINING_PLANS)),
  isPlanApplied: isBoolean,
  restTimer: allowNull(
    createObjectGuard({
      durationMs: isNumber,
      endsAtMs: isNumber,
      pausedAtMs: allowNull(isNumber),
    }),
  ),
  nextKey: isNumber,
  exercises: Array.isArray,
});

function encodeValues({ reps, weight }: SetValues): unknown {
  return valuesTuple.encode({ reps, kg: null, enteredUnit: null, ...weight });
}

function decodeValues(stored: unknown): SetValues {
  const { reps, kg, enteredUnit } = valuesTuple.decode(stored);
  return { reps, weight: kg === null || enteredUnit === null ? null : { kg, enteredUnit } };
}

function encodeSet(set: DraftSet): unknown {
  return setTuple.encode({
    ...set,
    warmupBit: Number(set.isWarmup),
    completedBit: Number(set.isCompleted),
    values: encodeValues(set),
    suggested: encodeValues(set.suggested),
    previous: set.previous && encodeValues(set.previous),
  });
}

function decodeSet(stored: unknown): DraftSet {
  const { warmupBit, completedBit, values, suggested, previous, ...fields } =
    setTuple.decode(stored);
  return {
    ...fields,
    ...decodeValues(values),
    isWarmup: warmupBit === 1,
    isCompleted: completedBit === 1,
    suggested: decodeValues(suggested),
    previous: previous === null ? null : decodeValues(previous),
  };
}

function encodeExercise(exercise: DraftExercise): unknown {
  return exerciseTuple.encode({ ...exercise, sets: exercise.sets.map(encodeSet) });
}

function decodeExercise(stored: unknown): DraftExercise {
  const exercise = exerciseTuple.decode(stored);
  return { ...exercise, sets: exercise.sets.map(decodeSet) };
}

/** Nested tuples keep the draft small, because all of it is written on every keystroke. */
export const draftCodec: Codec<WorkoutDraft> = {
  encode: (draft) =>
    draftTuple.encode({ ...draft, exercises: draft.exercises.map(encodeExercise) }),
  decode(stored) {
    const draft = draftTuple.decode(stored);
    return { ...draft, exercises: draft.exercises.map(decodeExercise) };
  },
};
