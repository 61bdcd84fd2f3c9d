import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { buildBodyEntry, buildRoutine, buildSet, buildWorkout } from '../builders/rows';
import type { Account } from './support/Account';
import { openSettings, pressButton } from './support/accountActions';
import { getDateDaysAgo, openSegment } from './support/analyticsActions';
import { createAccount, expect, t, test } from './support/fixtures';
import { openFromProfile, seedMedia } from './support/media';
import {
  createCrew,
  createGym,
  createLifter,
  logWorkoutToday,
  openFirstCrew,
  openSocial,
  uploadScores,
} from './support/social';
import { WorkoutPage } from './support/WorkoutPage';

const ROUTINE_NAME = 'Push day';

function createTrainedLifter(): Promise<Account> {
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
  const { page } = await openApp(await createTrainedLifter());
  for (const tab of ['Home', 'Log', 'Social', 'Profile']) {
    await page.getByTestId(`tab-${tab}`).click();
    await expectNoSeriousFinding(page, tab);
  }
});

test('the analytics segments have no serious finding', async ({ openApp }) => {
  const { page } = await openApp(await createTrainedLifter());
  for (const segment of ['power', 'body', 'volume', 'dots', 'muscles', 'heatmap'] as const) {
    await openSegment(page, segment);
    await expectNoSeriousFinding(page, segment);
  }
});

test('logging a workout has no serious finding', async ({ openApp }) => {
  const { page } = await openApp(await createTrainedLifter());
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

test('the workout sheets have no serious finding', async ({ openApp }) => {
  const { page } = await openApp(await createTrainedLifter());
  const workout = new WorkoutPage(page);
  await workout.startRoutine(ROUTINE_NAME);
  await workout.openExercise(0);
  const buttonsBySheetName = {
    Plates: workout.getButton(t('workout.plates.shortTitle')),
    'Set options': workout.getOptionsButton(0),
    'Rest duration': page.getByTestId('rest-duration'),
    'Exercise options': page.getByTestId('exercise-options'),
  };

  for (const [sheetName, button] of Object.entries(buttonsBySheetName)) {
    await button.click();
    await page.getByRole('dialog').waitFor();
    await expectNoSeriousFinding(page, sheetName);
    await workout.getButton(t('common.close')).click();
  }

  await workout.logSet(0, '105', '5');
  await workout.getButton(t('workout.finish.action')).click();
  await page.getByRole('dialog').waitFor();
  await expectNoSeriousFinding(page, 'Finish');
});

test('photo check-ins have no serious finding', async ({ openApp }) => {
  test.slow();
  const account = await createAccount();
  await seedMedia(account, 'photo_before.jpg', { date: getDateDaysAgo(30) });
  await seedMedia(account, 'photo_after.jpg', { date: getDateDaysAgo(1) });
  const { page } = await openApp(account);
  await openFromProfile(page, 'photos');
  await expectNoSeriousFinding(page, 'Photos');

  await page.getByRole('button', { name: t('photos.compare.title') }).click();
  await expectNoSeriousFinding(page, 'Comparison');
});

test('form check has no serious finding', async ({ openApp }) => {
  test.slow();
  const account = await createAccount();
  await seedMedia(account, 'shallow_squats.webm', { exerciseId: 'squat' });
  const { page } = await openApp(account);
  await openFromProfile(page, 'formChecks');
  await expectNoSeriousFinding(page, 'Form checks');

  await page.getByTestId('form-check-row').click();
  await page.getByTestId('rep-count').waitFor();
  await expectNoSeriousFinding(page, 'Result');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('formCheck.new'));
  await expectNoSeriousFinding(page, 'Setup');
});

test('a partner has no serious finding', async ({ openApp }) => {
  const gym = createGym();
  const viewer = await createLifter('Alex', gym);
  await uploadScores(await createLifter('Maya', gym), [110, 90, 70, 45, 30, 35], 'novice');
  const { page } = await openApp(viewer);
  await openSocial(page, 'partners');
  await expectNoSeriousFinding(page, 'Partners');

  await page.getByTestId('partner-card').click();
  await page.getByTestId('compatibility').waitFor();
  await expectNoSeriousFinding(page, 'Partner');
});

test('a crew has no serious finding', async ({ openApp }) => {
  const viewer = await createLifter('Alex');
  const member = await createLifter('Maya');
  await createCrew('Dawn Patrol', viewer, [member]);
  await logWorkoutToday(member);
  const { page } = await openApp(viewer);
  await openFirstCrew(page);
  await page.getByTestId('feed-row').waitFor();
  await expectNoSeriousFinding(page, 'Crew');

  await pressButton(page, t('crews.members.open'));
  await expectNoSeriousFinding(page, 'Members');
});

test('settings have no serious finding', async ({ openApp }) => {
  const { page } = await openApp(await createTrainedLifter());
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
