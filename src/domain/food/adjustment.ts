import { DAYS_PER_WEEK, toDayNumber } from '../dates';
import type { LocalDate, Meal } from '../types';

/**
 * Returns whether to offer the weekly adjustment: the user logged a meal in the last week, and a
 * week has passed since the last adjustment or, without one, since the first of `meals`.
 */
export function isAdjustmentDue(
  meals: readonly Meal[],
  lastAdjustmentDate: LocalDate | null,
  today: LocalDate,
): boolean {
  const firstMeal = meals[0];
  const lastMeal = meals.at(-1);
  if (!firstMeal || !lastMeal) return false;
  const isWeekOld = (date: LocalDate): boolean =>
    toDayNumber(today) - toDayNumber(date) >= DAYS_PER_WEEK;
  return !isWeekOld(lastMeal.date) && isWeekOld(lastAdjustmentDate ?? firstMeal.date);
}
