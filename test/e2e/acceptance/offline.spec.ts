import { createAccount, expect, t, test } from '../support/fixtures';
import { openLog } from '../support/logActions';
import { WorkoutPage } from '../support/WorkoutPage';

test('acceptance check 7: a workout logged in airplane mode reaches another device', async ({
  openApp,
}) => {
  const account = await createAccount();
  const device = await openApp(account);
  const workoutPage = new WorkoutPage(device.page);
  await openLog(device.page, 'routines');
  await device.setOffline(true);

  await workoutPage.startEmpty();
  await workoutPage.addExercise('squat');
  await workoutPage.logSet(0, '120', '5');
  await workoutPage.finish();
  await workoutPage.getButton(t('common.done')).click();
  await openLog(device.page, 'history');
  await expect(device.page.getByTestId('workout-card')).toContainText('600 kg');
  expect(await account.fetchRows('workout')).toEqual([]);

  await device.setOffline(false);
  await expect.poll(() => account.fetchRows('workout')).toHaveLength(1);
  const otherDevice = await openApp(account);
  await openLog(otherDevice.page, 'history');
  await expect(otherDevice.page.getByTestId('workout-card')).toContainText('600 kg');
});
