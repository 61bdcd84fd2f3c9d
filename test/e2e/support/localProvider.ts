import type { Page } from '@playwright/test';

import { pressButton } from './accountActions';
import { t } from './translate';

export const PROVIDER_NAME = 'Local ID';
export const PROVIDER_BUTTON_NAME = t('auth.continueWith', { provider: PROVIDER_NAME });

/** Presses `buttonName` and returns the development provider's sign-in page. */
export async function openProviderPage(page: Page, buttonName: string): Promise<Page> {
  const [providerPage] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, buttonName),
  ]);
  return providerPage;
}

export async function signInWithProvider(
  page: Page,
  email: string,
  buttonName = PROVIDER_BUTTON_NAME,
): Promise<void> {
  const providerPage = await openProviderPage(page, buttonName);
  await providerPage.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(providerPage, 'Continue');
}
