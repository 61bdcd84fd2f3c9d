import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { buildBodyEntry, buildRoutine, buildSet, buildWorkout } from '../builders/rows';
import type { Account } from './support/Account';
import { openSettings, pressButton } from './support/accountActions';
import { getDateDaysAgo, openSegment } from './support/analyticsActions';
import { createAccount, expect, t, test } from './support/fixtures';
import { WorkoutPage } from './support/WorkoutPage';

const ROUTINE_NAME = 'Push day';

function createLifter(): Promise<Account> {
  const dates = [15, 8, 1].map(getDateDaysAgo);
  const setsByExerciseId = {
    squat: [buildSet(140, 5)],
    bench_press: [buildSet(100, 5)],
    deadlift: [buildSet(180, 5)],
  };
  return createAccount({
    routine: [buildRoutine({ name: ROUTINE_NAME })],
    workout: dates.map((date) => buildWorkout(date, setsByExerciseId)),
    bodyEntry: dates.map((date, index) => buildBodyEntry(date, 83 - index, 16)),
  });
}

/** Scans the loaded screen. A soft assertion lets one run report every screen's findings. */
async function expectNoSeriousFinding(page: Page, screenName: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, screenName).toEqual([]);
}

test('sign-in and sign-up have no serious finding', async ({ openApp }) => {
  const { page } = await openApp(null);
  await pressButton(page, t('auth.signIn'));
  await expectNoSeriousFinding(page, 'Sign-in with errors');

  await pressButton(page, t('auth.createAccount'));
  await expectNoSeriousFinding(page, 'Sign-up');
});

test('the tabs have no serious finding', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  for (const tab of ['Home', 'Log', 'Social', 'Profile']) {
    await page.getByTestId(`tab-${tab}`).click();
    await expectNoSeriousFinding(page, tab);
  }
});

test('the analytics segments have no serious finding', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  for (const segment of ['power', 'body', 'volume', 'dots', 'muscles', 'heatmap'] as const) {
    await openSegment(page, segment);
    await expectNoSeriousFinding(page, segment);
  }
});

test('logging a workout has no serious finding', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  const workout = new WorkoutPage(page);
  await workout.startRoutine(ROUTINE_NAME);
  await expectNoSeriousFinding(page, 'Workout');

  await workout.openExercise(0);
  await workout.logSet(0, '105', '5');
  await expectNoSeriousFinding(page, 'Sets');

  await workout.getButton(t('common.back')).click();
  await workout.finish();
  await expectNoSeriousFinding(page, 'Summary');
});

test('settings have no serious finding', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  await openSettings(page);
  await expectNoSeriousFinding(page, 'Settings');

  for (const route of ['PersonalDetails', 'Account', 'TrainingSettings', 'Import', 'Privacy']) {
    await page.getByTestId(`settings-${route}`).click();
    await expectNoSeriousFinding(page, route);
    await pressButton(page, t('common.back'));
  }

  await pressButton(page, t('account.signOut'));
  await expectNoSeriousFinding(page, 'Confirmation sheet');
});
