import type { Meal } from '../../src/domain/types';
import { buildId } from './rows';

export function buildMeal(date: string, fields: Partial<Meal> = {}): Meal {
  return {
    id: buildId(),
    date,
    name: 'Oats and whey',
    kcal: 620,
    proteinG: 42,
    loggedAtMs: Date.parse(`${date}T08:00:00Z`),
    ...fields,
  };
}
