import type { Page } from '@playwright/test';

import { pressButton } from './accountActions';
import { t } from './translate';

export async function openLog(page: Page, segment: 'routines' | 'history'): Promise<void> {
  await page.getByTestId('tab-Log').click();
  await page.getByRole('tab', { name: t(`history.segments.${segment}`) }).click();
}

/** Opens the menu of the routine or exercise `name` and chooses `actionLabel`. */
export async function chooseOption(page: Page, name: string, actionLabel: string): Promise<void> {
  await pressButton(page, t('workout.exercise.options', { name }));
  await pressButton(page, actionLabel);
}

/** Renames the newest workout from the history list, and returns to the list. */
export async function renameNewestWorkout(page: Page, name: string): Promise<void> {
  await page.getByTestId('workout-card').first().click();
  await pressButton(page, t('common.edit'));
  await page.getByPlaceholder(t('workout.namePlaceholder')).fill(name);
  await pressButton(page, t('common.save'));
  await page.getByRole('heading', { name }).waitFor();
  await pressButton(page, t('common.back'));
}
