import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { buildWorkout } from '../builders/rows';
import {
  completeOnboarding,
  fillField,
  openSettings,
  pressButton,
  signIn,
} from './support/accountActions';
import { createAccount, expect, t, test } from './support/fixtures';
import { signInWithProvider } from './support/localProvider';

async function submitDeletion(page: Page, password: string): Promise<void> {
  await openSettings(page, 'Account');
  await pressButton(page, t('account.delete.title'));
  await fillField(page, t('auth.password'), password);
  await pressButton(page, t('account.delete.title'));
  await pressButton(page, t('account.delete.confirm'));
}

function listStorageKeys(page: Page, userId: string): Promise<string[]> {
  return page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), userId);
}

test('a changed password signs in after signing out', async ({ openApp }) => {
  const account = await createAccount();
  const { page } = await openApp(account);
  await openSettings(page, 'Account');
  await pressButton(page, t('account.changePassword'));
  await fillField(page, t('account.currentPassword'), account.password);
  await fillField(page, t('auth.newPassword'), 'a new password');
  await pressButton(page, t('auth.savePassword'));
  await pressButton(page, t('account.signOut'));
  await page.getByTestId('confirm-button').click();

  await signIn(page, account.email, 'a new password');

  await expect(page.getByTestId('tab-Home')).toBeVisible();
});

test('deleting the account clears the phone and the server', async ({ openApp }) => {
  const account = await createAccount({
    workout: [buildWorkout('2026-01-05')],
  });
  const { page } = await openApp(account);
  await expect.poll(() => listStorageKeys(page, account.userId)).not.toEqual([]);

  await submitDeletion(page, account.password);

  await expect(page.getByRole('button', { name: t('auth.signIn') })).toBeVisible();
  await expect.poll(() => listStorageKeys(page, account.userId)).toEqual([]);
  await expect(account.fetchRows('workout')).rejects.toThrow('account_deleted');
});

test('a wrong password does not delete the account', async ({ openApp }) => {
  const account = await createAccount();
  const { page } = await openApp(account);

  await submitDeletion(page, 'wrong password');

  await expect(page.getByRole('alert')).toContainText(t('account.wrongPassword'));
  expect(await account.fetchRows('profile')).toHaveLength(1);
});

test('an account without a password is deleted through its provider', async ({ openApp }) => {
  const email = `${randomUUID()}@example.com`;
  const { page } = await openApp(null);
  await signInWithProvider(page, email);
  await completeOnboarding(page);
  await openSettings(page, 'Account');
  await pressButton(page, t('account.delete.title'));

  await signInWithProvider(page, email);
  await pressButton(page, t('account.delete.confirm'));

  await expect(page.getByText(t('account.delete.done'))).toBeVisible();
});
