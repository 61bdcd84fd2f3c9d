import type { SetEntry } from '../types';
import type { DraftSet, SetField, SetSuggestion, SetValues } from './types';

export const EMPTY_VALUES: SetValues = { weight: null, reps: null };
const SET_FIELDS: readonly SetField[] = ['weight', 'reps'];

export function createDraftSet(suggestion: SetSuggestion, key: number): DraftSet {
  return { ...suggestion, ...EMPTY_VALUES, key, isCompleted: false, rpe: null, invalidText: {} };
}

/** Returns what the row shows: each typed value, or else its placeholder. */
export function resolveValues(set: DraftSet): SetValues {
  return { weight: set.weight ?? set.suggested.weight, reps: set.reps ?? set.suggested.reps };
}

/** Returns the first field that is invalid or has neither a value nor a placeholder. */
export function findUnresolvedField(set: DraftSet): SetField | undefined {
  const values = resolveValues(set);
  return SET_FIELDS.find((field) => set.invalidText[field] !== undefined || values[field] === null);
}

export function hasTypedValues(set: DraftSet): boolean {
  return SET_FIELDS.some((field) => set[field] !== null || set.invalidText[field] !== undefined);
}

/** Returns whether the user has typed into `set` or completed it. */
export function isSetTouched(set: DraftSet): boolean {
  return set.isCompleted || hasTypedValues(set);
}

/** Returns the set that is saved for the row, or null when it has an unresolved field. */
export function toSetEntry(set: DraftSet, isAssisted: boolean): SetEntry | null {
  const { weight, reps } = resolveValues(set);
  if (weight === null || reps === null || findUnresolvedField(set)) return null;
  return {
    reps,
    weightKg: isAssisted ? 0 : weight.kg,
    assistanceKg: isAssisted ? weight.kg : 0,
    enteredUnit: weight.enteredUnit,
    isWarmup: set.isWarmup,
    rpe: set.rpe,
  };
}

/** Returns the number of the set at `setIndex`. Warm-ups and working sets are counted separately. */
export function getSetNumber(sets: readonly { isWarmup: boolean }[], setIndex: number): number {
  const isWarmup = sets[setIndex]?.isWarmup;
  return sets.slice(0, setIndex + 1).filter((set) => set.isWarmup === isWarmup).length;
}
