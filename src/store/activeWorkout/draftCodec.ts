import type { DraftExercise, DraftSet, SetValues, WorkoutDraft } from '../../domain/draft/types';
import { TRAINING_PLANS, WEIGHT_UNITS } from '../../domain/types';

// Sets are stored as tuples because the whole draft is written on every keystroke.
const FORMAT_VERSION = 1;

type Reader<Value> = (value: unknown) => Value;

function throwInvalidValue(expectedType: string, value: unknown): never {
  throw new Error(
    `Stored draft is invalid: expected ${expectedType}, got ${JSON.stringify(value)}`,
  );
}

const readNumber: Reader<number> = (value) =>
  typeof value === 'number' ? value : throwInvalidValue('a number', value);

const readString: Reader<string> = (value) =>
  typeof value === 'string' ? value : throwInvalidValue('a string', value);

const readArray: Reader<unknown[]> = (value) =>
  Array.isArray(value) ? value : throwInvalidValue('an array', value);

const readObject: Reader<Record<string, unknown>> = (value) =>
  typeof value === 'object' && value ? { ...value } : throwInvalidValue('an object', value);

function readMember<Member>(value: unknown, members: readonly Member[]): Member {
  return (
    members.find((member) => member === value) ?? throwInvalidValue(members.join(' or '), value)
  );
}

function readNullable<Value>(value: unknown, read: Reader<Value>): Value | null {
  return value === null ? null : read(value);
}

const readBoolean: Reader<boolean> = (value) => readMember(value, [true, false]);
const readBit: Reader<boolean> = (value) => readMember(value, [0, 1]) === 1;

function encodeValues({ reps, weight }: SetValues): unknown[] {
  return weight ? [reps, weight.kg, weight.enteredUnit] : [reps];
}

function decodeValues(value: unknown): SetValues {
  const [reps, kg, unit] = readArray(value);
  return {
    reps: readNullable(reps, readNumber),
    weight:
      kg === undefined ? null : { kg: readNumber(kg), enteredUnit: readMember(unit, WEIGHT_UNITS) },
  };
}

function encodeSet(set: DraftSet): unknown[] {
  return [
    set.key,
    Number(set.isWarmup),
    Number(set.isCompleted),
    set.rpe,
    encodeValues(set),
    encodeValues(set.suggested),
    set.previous && encodeValues(set.previous),
    set.invalidText,
  ];
}

function decodeSet(value: unknown): DraftSet {
  const [key, isWarmup, isCompleted, rpe, values, suggested, previous, texts] = readArray(value);
  const { weight: weightText, reps: repsText } = readObject(texts);
  const invalidText: DraftSet['invalidText'] = {};
  if (weightText !== undefined) invalidText.weight = readString(weightText);
  if (repsText !== undefined) invalidText.reps = readString(repsText);
  return {
    ...decodeValues(values),
    key: readNumber(key),
    isWarmup: readBit(isWarmup),
    isCompleted: readBit(isCompleted),
    rpe: readNullable(rpe, readNumber),
    suggested: decodeValues(suggested),
    previous: readNullable(previous, decodeValues),
    invalidText,
  };
}

function encodeExercise(exercise: DraftExercise): unknown[] {
  return [
    exercise.key,
    exercise.exerciseId,
    Number(exercise.isAssisted),
    exercise.notes,
    exercise.supersetGroup,
    exercise.baseSetCount,
    exercise.sets.map(encodeSet),
  ];
}

function decodeExercise(value: unknown): DraftExercise {
  const [key, exerciseId, isAssisted, notes, supersetGroup, baseSetCount, sets] = readArray(value);
  return {
    key: readNumber(key),
    exerciseId: readString(exerciseId),
    isAssisted: readBit(isAssisted),
    notes: readString(notes),
    supersetGroup: readNullable(supersetGroup, readNumber),
    baseSetCount: readNumber(baseSetCount),
    sets: readArray(sets).map(decodeSet),
  };
}

function decodeRestTimer(value: unknown): WorkoutDraft['restTimer'] {
  const timer = readObject(value);
  return {
    durationMs: readNumber(timer.durationMs),
    endsAtMs: readNumber(timer.endsAtMs),
    pausedAtMs: readNullable(timer.pausedAtMs, readNumber),
  };
}

export function encodeDraft(draft: WorkoutDraft): string {
  return JSON.stringify({
    ...draft,
    formatVersion: FORMAT_VERSION,
    exercises: draft.exercises.map(encodeExercise),
  });
}

/** Throws when `text` is not a draft in the current format. */
export function decodeDraft(text: string): WorkoutDraft {
  const stored = readObject(JSON.parse(text));
  readMember(stored.formatVersion, [FORMAT_VERSION]);
  return {
    id: readString(stored.id),
    name: readString(stored.name),
    notes: readString(stored.notes),
    date: readString(stored.date),
    startedAtMs: readNumber(stored.startedAtMs),
    endedAtMs: readNullable(stored.endedAtMs, readNumber),
    lastSetCompletedAtMs: readNullable(stored.lastSetCompletedAtMs, readNumber),
    routineId: readNullable(stored.routineId, readString),
    plan: readNullable(stored.plan, (plan) => readMember(plan, TRAINING_PLANS)),
    isPlanApplied: readBoolean(stored.isPlanApplied),
    restTimer: readNullable(stored.restTimer, decodeRestTimer),
    nextKey: readNumber(stored.nextKey),
    exercises: readArray(stored.exercises).map(decodeExercise),
  };
}
