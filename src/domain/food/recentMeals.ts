import type { Meal } from '../types';

const SEARCHED_MEAL_COUNT = 200;
const MAX_RECENT_MEAL_COUNT = 12;

/** Returns the latest meal of each name in `meals` (oldest first), latest first. */
export function listRecentMeals(meals: readonly Meal[]): Meal[] {
  const mealsByName = new Map<string, Meal>();
  for (const meal of meals.slice(-SEARCHED_MEAL_COUNT).reverse()) {
    const name = meal.name.toLowerCase();
    if (!mealsByName.has(name)) mealsByName.set(name, meal);
  }
  return [...mealsByName.values()].slice(0, MAX_RECENT_MEAL_COUNT);
}
