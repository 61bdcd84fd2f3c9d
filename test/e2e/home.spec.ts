import { buildRoutine, buildWorkout } from '../builders/rows';
import { pressButton } from './support/accountActions';
import { getDateDaysAgo } from './support/analyticsActions';
import { createAccount, expect, test } from './support/fixtures';
import { answerCheckin } from './support/recoveryActions';

test('a new account is invited to log or import a workout', async ({ openApp }) => {
  const { page } = await openApp(await createAccount());

  await expect(page.getByRole('heading', { name: 'Log your first workout.' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import from another app' })).toBeVisible();
});

test('the suggested routine starts in one tap', async ({ openApp }) => {
  const account = await createAccount({
    routine: [buildRoutine({ name: 'Push day' })],
    workout: [buildWorkout(getDateDaysAgo(3))],
  });
  const { page } = await openApp(account);

  await pressButton(page, 'Start Push day');

  await expect(page.getByTestId('exercise-row')).toContainText('Bench Press (Barbell)');
});

test('changing the mode changes the card and the weekly target', async ({ openApp }) => {
  const { page } = await openApp(await createAccount({ profile: { mode: 'consistency' } }));

  await page.getByTestId('change-mode').click();
  await page.getByRole('radio', { name: 'S.H.A.R.P' }).click();

  await expect(page.getByTestId('mode-card')).toContainText('How do you feel today?');
  await expect(page.getByTestId('week-card')).toContainText('0 of 2 days');
});

test('a check-in made and edited offline reaches the server as one row', async ({ openApp }) => {
  const account = await createAccount();
  const device = await openApp(account);
  const { page } = device;
  await page.getByTestId('shortcut-Recovery').click();
  await device.setOffline(true);

  await answerCheckin(page, { sleepHours: 8, sleepQuality: 5, soreness: 1 });
  await pressButton(page, 'Edit check-in');
  await answerCheckin(page, { sleepHours: 8, sleepQuality: 4, soreness: 3 });
  await device.setOffline(false);

  await expect.poll(() => account.fetchRows('recoveryCheckin')).toMatchObject([{ readiness: 60 }]);
});
