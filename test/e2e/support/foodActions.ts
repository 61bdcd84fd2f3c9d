import type { Page } from '@playwright/test';

import type { BodyEntry, Meal } from '../../../src/domain/types';
import { buildMeal } from '../../builders/food';
import { buildBodyEntry } from '../../builders/rows';
import { fillField, pressButton } from './accountActions';
import { getDateDaysAgo } from './analyticsActions';
import { t } from './fixtures';

export function buildRecentMeal(ageDays: number, fields: Partial<Meal> = {}): Meal {
  return buildMeal(getDateDaysAgo(ageDays), fields);
}

export function buildRecentWeighIn(ageDays: number, weightKg: number): BodyEntry {
  return buildBodyEntry(getDateDaysAgo(ageDays), weightKg);
}

/** Opens the food tracker from Home. */
export function openFood(page: Page): Promise<void> {
  return page.getByTestId('food-card').click();
}

/** Starts a food adjustment from the food tracker. */
export function requestAdjustment(page: Page): Promise<void> {
  return page.getByRole('button', { name: t('food.adjustment.title') }).click();
}

export async function addMeal(
  page: Page,
  name: string,
  kcal: string,
  proteinG: string,
): Promise<void> {
  await pressButton(page, t('food.addMeal'));
  await fillField(page, t('common.name'), name);
  await fillField(page, t('food.calories'), kcal);
  await fillField(page, t('food.protein'), proteinG);
  await pressButton(page, t('common.save'));
}
