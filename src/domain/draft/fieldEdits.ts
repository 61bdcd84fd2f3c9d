import { LIMITS } from '../limits.generated';
import type { WeightUnit } from '../types';
import { convertFromKg, roundToDecimals } from '../units';
import { changeSet, locateSet } from './lookup';
import type { FieldAddress } from './progress';
import { resolveValues } from './setValues';
import type { SetField, SetValues, WorkoutDraft } from './types';
import { createWeight, getWeightInUnit, WEIGHT_INCREMENTS } from './weights';

const TYPED_DECIMAL_COUNT = 2;

/** Returns the number that `field` displays. */
export function getFieldValue(values: SetValues, field: SetField, unit: WeightUnit): number | null {
  if (field === 'reps') return values.reps;
  return values.weight && getWeightInUnit(values.weight, unit);
}

export function getFieldStep(field: SetField, unit: WeightUnit): number {
  return field === 'weight' ? WEIGHT_INCREMENTS[unit] : 1;
}

/** A null `value` empties the field, which shows its placeholder again. */
export function setFieldValue(
  draft: WorkoutDraft,
  { setKey, field }: FieldAddress,
  value: number | null,
  unit: WeightUnit,
): WorkoutDraft {
  const invalidText = { ...locateSet(draft, setKey)?.set.invalidText };
  delete invalidText[field];
  if (field === 'reps') return changeSet(draft, setKey, { reps: value, invalidText });
  const weight =
    value === null ? null : createWeight(roundToDecimals(value, TYPED_DECIMAL_COUNT), unit);
  return changeSet(draft, setKey, { weight, invalidText });
}

export function setInvalidFieldText(
  draft: WorkoutDraft,
  { setKey, field }: FieldAddress,
  text: string,
): WorkoutDraft {
  const invalidText = { ...locateSet(draft, setKey)?.set.invalidText, [field]: text };
  return changeSet(draft, setKey, { [field]: null, invalidText });
}

/** Adds `difference` to the field's value or placeholder, within the field's limits. */
export function stepFieldValue(
  draft: WorkoutDraft,
  address: FieldAddress,
  difference: number,
  unit: WeightUnit,
): WorkoutDraft {
  const set = locateSet(draft, address.setKey)?.set;
  if (!set) return draft;
  const { min, max } =
    address.field === 'reps'
      ? LIMITS.reps
      : { min: 0, max: Math.floor(convertFromKg(LIMITS.weightKg.max, unit)) };
  const value = (getFieldValue(resolveValues(set), address.field, unit) ?? 0) + difference;
  return setFieldValue(draft, address, Math.min(max, Math.max(min, value)), unit);
}
