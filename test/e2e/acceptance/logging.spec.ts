import { buildSet, buildWorkout } from '../../builders/rows';
import type { Account } from '../support/Account';
import { createAccount, expect, t, test } from '../support/fixtures';
import { WorkoutPage } from '../support/WorkoutPage';

async function fetchRecordE1rms(account: Account): Promise<string[]> {
  const stats = await account.request<{ personalRecords: { e1rmKg: number }[] }>('GET', '/stats');
  return stats.personalRecords.map(({ e1rmKg }) => e1rmKg.toFixed(1));
}

test('acceptance check 2: 100 kg × 5 is announced as a record with an e1RM of 116.7 kg', async ({
  openApp,
}) => {
  const { page } = await openApp(await createAccount());
  const workout = new WorkoutPage(page);
  await workout.startEmpty();
  await workout.addExercise('bench_press');
  await workout.logSet(0, '100', '5');

  await workout.finish();

  await expect(page.getByTestId('achievements')).toContainText('Personal record');
  await expect(page.getByTestId('achievements')).toContainText('e1RM 116.7 kg');
});

test('acceptance check 5: 3 × 10 × 60 kg and 2 × 5 × 100 kg are a volume of 2,800 kg', async ({
  openApp,
}) => {
  const { page } = await openApp(await createAccount());
  const workout = new WorkoutPage(page);
  await workout.startEmpty();
  await workout.addExercise('bench_press');
  await workout.logSet(0, '60', '10');
  await workout.tickSet(1);
  await workout.tickSet(2);
  await workout.addExercise('squat');
  await workout.logSet(0, '100', '5');
  await workout.tickSet(1);

  await workout.finish();

  await expect(workout.getText('2,800 kg')).toBeVisible();
});

test('acceptance check 12: deleting the record set restores the previous best', async ({
  openApp,
}) => {
  const account = await createAccount({
    workout: [
      buildWorkout('2026-01-05', { bench_press: [buildSet(100, 5)] }),
      buildWorkout('2026-01-12', { bench_press: [buildSet(105, 5), buildSet(80, 5)] }),
    ],
  });
  const { page } = await openApp(account);
  const workout = new WorkoutPage(page);
  await workout.openLatestWorkout();
  await expect(page.getByTestId('achievements')).toContainText('e1RM 122.5 kg');

  await workout.getButton(t('common.edit')).click();
  await workout.openExercise(0);
  await workout.removeSet(0);
  await workout.getButton(t('common.done')).click();
  await workout.getButton(t('common.save')).click();

  await expect(workout.getText('e1RM 93.3 kg')).toBeVisible();
  await expect(page.getByTestId('achievements')).toHaveCount(0);
  await expect.poll(() => fetchRecordE1rms(account)).toEqual(['116.7']);
  await workout.getButton(t('common.back')).click();
  await page.getByTestId('tab-Profile').click();
  await expect(workout.getText(/116\.7/)).toBeVisible();
});
