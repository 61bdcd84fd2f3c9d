import { getStarterExercises } from '../../src/domain/starterPrograms';
import { buildRoutine, buildSet, buildWorkout } from '../../test/builders/rows';
import { pressButton } from '../../test/e2e/support/accountActions';
import { createAccount, expect, t, test } from '../../test/e2e/support/fixtures';
import { chooseOption, openLog, renameNewestWorkout } from '../../test/e2e/support/logActions';
import { buildHistory } from '../benchmarks/history';
import { capture } from './capture';

function buildSplit(): Parameters<typeof createAccount>[0] {
  const routines = (['push', 'pull', 'legs'] as const).map((id, position) =>
    buildRoutine({
      name: t(`routines.starter.routines.${id}`),
      position,
      exercises: getStarterExercises(id),
    }),
  );
  const workouts = buildHistory(22).workout.map((workout, index) => {
    const routine = routines[index % routines.length];
    return { ...workout, name: routine?.name ?? '', routineId: routine?.id ?? null };
  });
  return { routine: routines, workout: workouts };
}

test('empty log', async ({ openApp }) => {
  const { page } = await openApp(await createAccount());
  await openLog(page, 'history');
  await capture(page, 'log-history-empty');
  await openLog(page, 'routines');
  await capture(page, 'log-routines-empty');

  await pressButton(page, t('routines.create'));
  await pressButton(page, t('common.save'));
  await capture(page, 'log-routine-editor-invalid');
  await pressButton(page, t('common.back'));

  await page.getByText(t('routines.starter.title')).click();
  await capture(page, 'log-starter-programs', { isFullLength: true });
});

test('routines', async ({ openApp }) => {
  const { page } = await openApp(await createAccount(buildSplit()));
  const name = t('routines.starter.routines.push');
  await openLog(page, 'routines');
  await capture(page, 'log-routines', { isFullLength: true });
  await pressButton(page, t('workout.exercise.options', { name }));
  await capture(page, 'log-routine-menu');

  await pressButton(page, t('common.edit'));
  await page.getByTestId('routine-exercise-menu').nth(1).click();
  await capture(page, 'log-routine-exercise-menu');
  await pressButton(page, t('workout.exercise.link'));
  await capture(page, 'log-routine-editor');
  await pressButton(page, t('common.save'));

  await chooseOption(page, name, t('common.delete'));
  await capture(page, 'log-routine-delete');
});

test('history', async ({ openApp }) => {
  const { page } = await openApp(await createAccount(buildSplit()));
  await openLog(page, 'history');
  await capture(page, 'log-history');
  await page.getByTestId('workout-card').nth(1).click();
  await capture(page, 'log-workout-detail');
  await pressButton(page, t('common.moreActions'));
  await capture(page, 'log-workout-menu');
});

test('sync', async ({ openApp }) => {
  const workout = buildWorkout('2026-06-10', { bench_press: [buildSet(100, 5), buildSet(100, 4)] });
  const account = await createAccount({ workout: [workout] });
  const device = await openApp(account);
  const { page } = device;
  await openLog(page, 'history');
  await expect(page.getByTestId('workout-card')).toBeVisible();
  await device.setOffline(true);
  await renameNewestWorkout(page, t('routines.starter.routines.push'));
  await page.getByRole('button', { name: t('sync.status.offline.title') }).click();
  await capture(page, 'sync-offline');

  const otherDevice = await openApp(account);
  await openLog(otherDevice.page, 'history');
  await renameNewestWorkout(otherDevice.page, t('routines.starter.routines.upper'));
  await expect(otherDevice.page.getByTestId('sync-indicator')).toHaveCount(0);
  await device.setOffline(false);
  await expect(page.getByTestId('rejected-entry')).toBeVisible();
  await capture(page, 'sync-conflict', { isFullLength: true });
  await pressButton(page, t('sync.keepThis'));
  await expect(page.getByText(t('sync.status.synced.title'))).toBeVisible();
  await capture(page, 'sync-synced');

  await page.evaluate(
    (key) => localStorage.setItem(key, ''),
    `${account.userId}/cache/workout/2026-06`,
  );
  await device.relaunch();
  await expect(page.getByText(t('sync.readFailedHint'))).toBeVisible();
  await capture(page, 'sync-read-failure-banner');
  await page.getByText(t('sync.readFailedHint')).click();
  await capture(page, 'sync-paused');
});
