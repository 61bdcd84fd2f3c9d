import { buildWorkout } from '../builders/rows';
import { pressButton } from './support/accountActions';
import { createAccount, expect, t, test } from './support/fixtures';
import { openLog, renameNewestWorkout } from './support/logActions';
import { WorkoutPage } from './support/WorkoutPage';

test('a deleted workout leaves the server', async ({ openApp }) => {
  const account = await createAccount({ workout: [buildWorkout('2026-06-10')] });
  const { page } = await openApp(account);
  await new WorkoutPage(page).openLatestWorkout();

  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('common.delete'));
  await page.getByTestId('confirm-button').click();

  await expect.poll(() => account.fetchRows('workout')).toEqual([]);
});

test('the second phone to sync an edit chooses which version stays', async ({ openApp }) => {
  const account = await createAccount({ workout: [buildWorkout('2026-06-10')] });
  const [device, otherDevice] = [await openApp(account), await openApp(account)];
  await openLog(device.page, 'history');
  await device.page.getByTestId('workout-card').waitFor();
  await device.setOffline(true);
  await renameNewestWorkout(device.page, 'Mine');
  await openLog(otherDevice.page, 'history');
  await renameNewestWorkout(otherDevice.page, 'Theirs');
  await expect.poll(() => account.fetchRows('workout')).toMatchObject([{ name: 'Theirs' }]);

  await device.setOffline(false);
  await pressButton(device.page, t('sync.status.rejected.title'));
  await pressButton(device.page, t('sync.keepThis'));

  await expect.poll(() => account.fetchRows('workout')).toMatchObject([{ name: 'Mine' }]);
});
