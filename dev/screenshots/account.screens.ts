import type { Route } from '@playwright/test';

import { buildPartitionKey } from '../../src/store/persistence/keys';
import { createAccount, expect, t, test } from '../../test/e2e/support/fixtures';
import {
  fillField,
  goBack,
  openSettings,
  pressButton,
  signIn,
} from '../../test/e2e/support/accountActions';
import { PROVIDER_BUTTON_NAME } from '../../test/e2e/support/localProvider';
import { capture } from './capture';

test('signed out', async ({ openApp }) => {
  const { page } = await openApp(null);
  await expect(page.getByRole('button', { name: PROVIDER_BUTTON_NAME })).toBeVisible();
  await capture(page, 'auth-sign-in');

  await fillField(page, t('auth.email'), 'nobody@example.com');
  await fillField(page, t('auth.password'), 'wrong password');
  await pressButton(page, t('auth.signIn'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'auth-sign-in-refused', { isFullLength: true });

  await pressButton(page, t('auth.createAccount'));
  await capture(page, 'auth-sign-up');
  await pressButton(page, t('auth.signUp'));
  await capture(page, 'auth-sign-up-invalid');
  await goBack(page);

  await pressButton(page, t('auth.forgotPassword'));
  await capture(page, 'auth-reset-email');
  await pressButton(page, t('auth.reset.sendCode'));
  await expect(page.getByText(t('auth.reset.codeTitle'))).toBeVisible();
  await capture(page, 'auth-reset-code');
});

test('onboarding', async ({ openApp }) => {
  const { page } = await openApp(await createAccount({ profile: null }));
  await expect(page.getByText(t('onboarding.locale.title'))).toBeVisible();
  await capture(page, 'onboarding-1-locale');
  await pressButton(page, t('common.continue'));

  await fillField(page, t('settings.name'), 'Alex');
  await page.getByRole('radio', { name: t('settings.sexName.f') }).click();
  await fillField(page, t('settings.birthYear'), '1994');
  await capture(page, 'onboarding-2-personal');
  await pressButton(page, t('common.continue'));

  await page.getByRole('radio', { name: t('terms.experience.intermediate') }).click();
  await capture(page, 'onboarding-3-experience');
  await pressButton(page, t('common.continue'));

  await page.getByRole('radio', { name: t('terms.mode.sharp') }).click();
  await capture(page, 'onboarding-4-mode', { isFullLength: true });
  await pressButton(page, t('common.continue'));
  await capture(page, 'onboarding-5-gym');
});

test('settings', async ({ openApp }) => {
  const { page } = await openApp(await createAccount({ profile: { mode: 'sharp' } }));
  await openSettings(page);
  await capture(page, 'settings', { isFullLength: true });

  await page.getByRole('button', { name: t('terms.mode.sharp') }).click();
  await capture(page, 'settings-mode');
  await pressButton(page, t('common.close'));

  for (const route of ['Privacy', 'About', 'PersonalDetails']) {
    await page.getByTestId(`settings-${route}`).click();
    await capture(page, `settings-${route.toLowerCase()}`, { isFullLength: true });
    await goBack(page);
  }

  await page.getByTestId('settings-PersonalDetails').click();
  await fillField(page, t('settings.name'), 'Alexandra');
  await goBack(page);
  await capture(page, 'settings-unsaved');
});

test('account', async ({ openApp }) => {
  const account = await createAccount();
  const device = await openApp(account);
  const { page } = device;
  await openSettings(page, 'Account');
  await expect(page.getByText(t('account.signInMethods'))).toBeVisible();
  await capture(page, 'account');

  await pressButton(page, t('account.changePassword'));
  await capture(page, 'account-change-password');
  await goBack(page);

  await pressButton(page, t('account.delete.title'));
  await fillField(page, t('auth.password'), account.password);
  await capture(page, 'account-delete');
  await pressButton(page, t('account.delete.title'));
  await capture(page, 'account-delete-confirmation');
  await pressButton(page, t('common.cancel'));
  await goBack(page);
  await goBack(page);

  await device.setOffline(true);
  await page.getByTestId('settings-Account').click();
  await expect(page.getByRole('heading', { name: t('common.offline.title') })).toBeVisible();
  await capture(page, 'account-offline');
  await pressButton(page, t('account.signOut'));
  await capture(page, 'account-sign-out');
});

test('an account that cannot be opened', async ({ openApp }) => {
  const account = await createAccount();
  const device = await openApp(account);
  const { page } = device;
  const profileKey = buildPartitionKey(account.userId, 'profile', 'all');
  await page.getByTestId('tab-Home').waitFor();

  await page.evaluate((key) => localStorage.setItem(key, 'corrupt'), profileKey);
  await device.relaunch();
  await expect(page.getByText(t('account.loadFailed'))).toBeVisible();
  await capture(page, 'startup-load-failed');

  await pressButton(page, t('account.signOut'));
  await page.getByTestId('confirm-button').click();
  const syncRoute = new Promise<Route>((resolve) => void page.route('**/sync', resolve));
  await signIn(page, account.email, account.password);
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await capture(page, 'startup-downloading');

  await (await syncRoute).abort();
  await expect(page.getByText(t('account.firstDownloadFailed'))).toBeVisible();
  await capture(page, 'startup-download-failed');
});
