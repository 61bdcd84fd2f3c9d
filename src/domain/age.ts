import { LIMITS } from './limits.generated';
import type { LocalDate } from './types';

/** Returns the birth years of everyone who reaches an allowed age in the year of `today`. */
export function getBirthYearRange(today: LocalDate): { min: number; max: number } {
  const year = Number(today.slice(0, 4));
  return { min: year - LIMITS.age.max, max: year - LIMITS.age.min };
}
