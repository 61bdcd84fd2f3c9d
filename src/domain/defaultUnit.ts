import type { WeightUnit } from './types';

/** The regions whose gyms mark most plates in pounds. */
const POUND_REGIONS = ['US', 'CA'];

/** Returns the unit to preselect for a device with the BCP 47 `languageTag`. */
export function getDefaultUnit(languageTag: string): WeightUnit {
  return languageTag.split('-').some((subtag) => POUND_REGIONS.includes(subtag)) ? 'lb' : 'kg';
}
