import { getEnteredWeightKg } from '../sets';
import type { SetEntry, WeightUnit } from '../types';
import { convertToKg, toDisplayWeight } from '../units';
import type { EnteredWeight, SetValues } from './types';

/** The smallest usual jump: a pair of the lightest common plates. */
export const WEIGHT_INCREMENTS: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

export function createWeight(weight: number, unit: WeightUnit): EnteredWeight {
  return { kg: convertToKg(weight, unit), enteredUnit: unit };
}

export function getWeightInUnit(weight: EnteredWeight, unit: WeightUnit): number {
  return toDisplayWeight(weight.kg, weight.enteredUnit, unit);
}

export function getSetValues(set: SetEntry): SetValues {
  return { weight: { kg: getEnteredWeightKg(set), enteredUnit: set.enteredUnit }, reps: set.reps };
}
