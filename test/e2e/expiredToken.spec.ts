import { pressButton, signIn } from './support/accountActions';
import { createAccount, expect, t, test } from './support/fixtures';
import { WorkoutPage } from './support/WorkoutPage';

test('workouts queued when the token expires upload after the next sign-in', async ({
  openApp,
}) => {
  const account = await createAccount();
  const device = await openApp(account);
  const { page } = device;
  const workout = new WorkoutPage(page);
  await expect(page.getByTestId('tab-Log')).toBeVisible();
  await device.setOffline(true);
  for (const weight of ['100', '90']) {
    await workout.startEmpty();
    await workout.addExercise('bench_press');
    await workout.logSet(0, weight, '5');
    await workout.finish();
    await pressButton(page, t('common.done'));
  }
  // The server answers a revoked token and an expired one with the same 401.
  await account.request('POST', '/auth/logout');
  await device.setOffline(false);
  await expect(page.getByText(t('auth.sessionExpired'))).toBeVisible();

  await signIn(page, account.email, account.password);

  await expect(page.getByTestId('tab-Log')).toBeVisible();
  const secondDevice = await openApp(null);
  await signIn(secondDevice.page, account.email, account.password);
  await new WorkoutPage(secondDevice.page).openHistory();
  await expect(secondDevice.page.getByTestId('workout-card')).toHaveCount(2);
});
