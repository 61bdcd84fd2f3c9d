import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  advanceToGymStep,
  completeOnboarding,
  fillField,
  openSettings,
  pressButton,
  signIn,
} from './support/accountActions';
import { API_URL } from './support/addresses';
import { createAccount, expect, t, test } from './support/fixtures';
import {
  openProviderPage,
  PROVIDER_BUTTON_NAME,
  PROVIDER_NAME,
  signInWithProvider,
} from './support/localProvider';

function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

async function readResetCode(page: Page, recipient: string): Promise<string> {
  let code = '';
  await expect(async () => {
    const response = await page.request.get(`${API_URL}/dev/mail`, { params: { recipient } });
    const [message] = (await response.json()) as { body: string }[];
    code = message?.body.match(/\b\d{6}\b/)?.[0] ?? '';
    expect(code).not.toBe('');
  }).toPass();
  return code;
}

test('a new user signs up, completes onboarding and stays signed in', async ({ openApp }) => {
  const device = await openApp(null);
  const { page } = device;

  await pressButton(page, t('auth.createAccount'));
  await fillField(page, t('auth.email'), createEmail());
  await fillField(page, t('auth.password'), 'a long password');
  await pressButton(page, t('auth.signUp'));
  await completeOnboarding(page);
  await expect(page.getByTestId('tab-Home')).toBeVisible();
  await device.relaunch();

  await expect(page.getByRole('heading', { name: /Robin/ })).toBeVisible();
});

test('a city chosen during onboarding becomes the gym location', async ({ openApp }) => {
  const account = await createAccount({ profile: null });
  const { page } = await openApp(account);
  await advanceToGymStep(page);

  await page.getByRole('searchbox', { name: t('gymLocation.searchCity') }).fill('munchen');
  await pressButton(page, 'Munich Bavaria, Germany');
  await pressButton(page, t('onboarding.finish'));

  await expect(page.getByTestId('tab-Home')).toBeVisible();
  await expect
    .poll(() => account.request('GET', '/partner-settings'))
    .toMatchObject({ gymLocation: { cityName: 'Munich' } });
});

test('an email matches regardless of case and surrounding spaces', async ({ openApp }) => {
  const account = await createAccount();
  const { page } = await openApp(null);

  await signIn(page, ` ${account.email.toUpperCase()} `, account.password);

  await expect(page.getByTestId('tab-Home')).toBeVisible();
});

test('a wrong password is refused with its reason', async ({ openApp }) => {
  const account = await createAccount();
  const { page } = await openApp(null);

  await signIn(page, account.email, 'wrong password');

  await expect(page.getByRole('alert')).toContainText(t('auth.errors.invalid_credentials'));
});

test('a language chosen before sign-in survives a restart', async ({ openApp }) => {
  const device = await openApp(null);
  const picker = device.page.getByRole('combobox');

  await picker.selectOption('de');
  await device.relaunch();

  await expect(picker).toHaveValue('de');
});

test('social sign-in creates an account and opens onboarding', async ({ openApp }) => {
  const { page } = await openApp(null);

  await signInWithProvider(page, createEmail());

  await expect(page.getByText(t('onboarding.locale.title'))).toBeVisible();
});

test('cancelling social sign-in returns to Sign-in without an error', async ({ openApp }) => {
  const { page } = await openApp(null);

  await pressButton(await openProviderPage(page, PROVIDER_BUTTON_NAME), 'Cancel');

  await expect(page.getByRole('button', { name: PROVIDER_BUTTON_NAME })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('social sign-in does not open an account that only shares its email', async ({ openApp }) => {
  const account = await createAccount();
  const { page } = await openApp(null);

  await signInWithProvider(page, account.email);

  await expect(page.getByRole('alert')).toContainText(t('auth.errors.email_taken'));
});

test('a provider linked in Settings signs in to that account', async ({ openApp }) => {
  const providerEmail = createEmail();
  const { page } = await openApp(await createAccount({ profile: { displayName: 'Noor' } }));
  await openSettings(page, 'Account');
  await signInWithProvider(page, providerEmail, `${t('account.link')}, ${PROVIDER_NAME}`);
  await expect(page.getByText(t('account.linked'), { exact: true })).toBeVisible();

  const secondDevice = await openApp(null);
  await signInWithProvider(secondDevice.page, providerEmail);

  await expect(secondDevice.page.getByRole('heading', { name: /Noor/ })).toBeVisible();
});

test('an emailed code resets the password and signs in', async ({ openApp }) => {
  const account = await createAccount();
  const { page } = await openApp(null);
  await fillField(page, t('auth.email'), account.email);
  await pressButton(page, t('auth.forgotPassword'));
  await pressButton(page, t('auth.reset.sendCode'));

  await fillField(page, t('auth.reset.code'), await readResetCode(page, account.email));
  await fillField(page, t('auth.newPassword'), 'a new password');
  await pressButton(page, t('auth.savePassword'));

  await expect(page.getByTestId('tab-Home')).toBeVisible();
});
