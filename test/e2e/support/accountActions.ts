import type { Page } from '@playwright/test';

import { t } from './translate';

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function goBack(page: Page): Promise<void> {
  return pressButton(page, t('common.back'));
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Opens Settings from any tab, and then the row that leads to `route`. */
export async function openSettings(page: Page, route?: string): Promise<void> {
  await page.getByTestId('tab-Profile').click();
  await pressButton(page, t('settings.title'));
  if (route) await page.getByTestId(`settings-${route}`).click();
}

export async function signIn(page: Page, email: string, password: string): Promise<void> {
  await fillField(page, t('auth.email'), email);
  await fillField(page, t('auth.password'), password);
  await pressButton(page, t('auth.signIn'));
}

/** Answers onboarding up to its last step as Robin, a woman born in 1994, with every default. */
export async function advanceToGymStep(page: Page): Promise<void> {
  await pressButton(page, t('common.continue'));
  await fillField(page, t('settings.name'), 'Robin');
  await page.getByRole('radio', { name: t('settings.sexName.f') }).click();
  await fillField(page, t('settings.birthYear'), '1994');
  for (const nextStep of ['experience', 'mode', 'gym'] as const) {
    await pressButton(page, t('common.continue'));
    await page.getByText(t(`onboarding.${nextStep}.title`)).waitFor();
  }
}

export async function completeOnboarding(page: Page): Promise<void> {
  await advanceToGymStep(page);
  await pressButton(page, t('onboarding.finish'));
}
