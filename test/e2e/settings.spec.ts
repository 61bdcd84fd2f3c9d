import { fillField, openSettings, pressButton } from './support/accountActions';
import { createAccount, expect, t, test } from './support/fixtures';

test('every onboarding answer can be changed and reaches the server', async ({ openApp }) => {
  const account = await createAccount();
  const { page } = await openApp(account);

  await openSettings(page, 'PersonalDetails');
  await fillField(page, t('settings.name'), 'Robin');
  await page.getByRole('radio', { name: t('settings.sexName.f') }).click();
  await fillField(page, t('settings.birthYear'), '1988');
  await page.getByRole('radio', { name: t('terms.experience.advanced') }).click();
  await pressButton(page, t('common.save'));
  await page.getByRole('button', { name: t('terms.mode.consistency') }).click();
  await page.getByRole('radio', { name: t('terms.mode.sharp') }).click();
  await pressButton(page, t('common.increase', { label: t('settings.weeklyTarget') }));
  await page.getByRole('combobox', { name: t('settings.units') }).selectOption('lb');
  await page.getByRole('combobox', { name: t('settings.language') }).selectOption('de');

  await expect
    .poll(() => account.fetchRows('profile'))
    .toMatchObject([
      {
        displayName: 'Robin',
        sex: 'f',
        birthYear: 1988,
        experience: 'advanced',
        mode: 'sharp',
        preferredWeeklyDayCount: 3,
        units: 'lb',
        language: 'de',
      },
    ]);
});

test('leaving an edited form asks first and keeps the text', async ({ openApp }) => {
  const { page } = await openApp(await createAccount());
  await openSettings(page, 'PersonalDetails');
  await fillField(page, t('settings.name'), 'Robin');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.unsaved.keepEditing'));

  await expect(page.getByRole('textbox', { name: t('settings.name') })).toHaveValue('Robin');
});

test('Arabic mirrors the layout', async ({ openApp }) => {
  const { page } = await openApp(await createAccount());
  await openSettings(page);

  await page.getByRole('combobox', { name: t('settings.language') }).selectOption('ar');

  await expect(page.getByTestId('tab-Home')).toBeVisible();
  const homeTab = await page.getByTestId('tab-Home').boundingBox();
  expect(homeTab?.x).toBe(312);
});
