import type { WeightUnit } from './types';

const KG_PER_LB = 0.45359237;
/** Enough for any weight typed in pounds to display as typed. */
const STORED_DECIMAL_COUNT = 6;

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Converts a `weight` entered in `unit` to the kilograms that are stored. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return roundToDecimals(unit === 'lb' ? weight * KG_PER_LB : weight, STORED_DECIMAL_COUNT);
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return unit === 'lb' ? weightKg / KG_PER_LB : weightKg;
}

/** Returns a set's weight in `displayUnit`: two decimals if it was entered in that unit, else one. */
export function toDisplayWeight(
  weightKg: number,
  enteredUnit: WeightUnit,
  displayUnit: WeightUnit,
): number {
  return roundToDecimals(convertFromKg(weightKg, displayUnit), enteredUnit === displayUnit ? 2 : 1);
}
