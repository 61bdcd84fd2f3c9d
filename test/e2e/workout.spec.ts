import type { Locator, Page } from '@playwright/test';

import { toLocalDate } from '../../src/domain/dates';
import { createRoutineExercise } from '../../src/domain/routines';
import type { WorkoutSession } from '../../src/domain/types';
import { buildRecoveryCheckin } from '../builders/recovery';
import { buildRoutine, buildSet, buildWorkout } from '../builders/rows';
import type { Account } from './support/Account';
import { openSettings } from './support/accountActions';
import { downloadExportFile } from './support/exportActions';
import { createAccount, expect, t, test } from './support/fixtures';
import { WorkoutPage } from './support/WorkoutPage';

const ROUTINE_NAME = 'Full body';
const EXERCISE_IDS = ['squat', 'bench_press', 'barbell_row'];
const LONG_PRESS_MS = 800;

/** Creates a lifter who has done a routine of three exercises with three sets each. */
function createLifter(): Promise<Account> {
  const routine = buildRoutine({
    name: ROUTINE_NAME,
    exercises: EXERCISE_IDS.map(createRoutineExercise),
  });
  const sets = [buildSet(100, 5), buildSet(90, 6), buildSet(80, 8)];
  const setsByExerciseId = Object.fromEntries(EXERCISE_IDS.map((id) => [id, sets]));
  const workout = buildWorkout('2026-01-05', setsByExerciseId, { routineId: routine.id });
  return createAccount({ routine: [routine], workout: [workout] });
}

async function fetchNewWorkout(account: Account): Promise<WorkoutSession> {
  await expect.poll(() => account.fetchRows('workout')).toHaveLength(2);
  return (await account.fetchRows('workout'))[1]!;
}

async function openFirstExercise(page: Page): Promise<WorkoutPage> {
  const workout = new WorkoutPage(page);
  await workout.startRoutine(ROUTINE_NAME);
  await workout.openExercise(0);
  return workout;
}

async function dragBelow(page: Page, handle: Locator, target: Locator): Promise<void> {
  await handle.hover();
  const start = (await handle.boundingBox())!;
  const end = (await target.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(start.x + start.width / 2, end.y + end.height * 0.7, { steps: 12 });
  await page.mouse.up();
}

test('repeating a routine takes a tap per set, one per change of exercise, and four more', async ({
  openApp,
}) => {
  const account = await createLifter();
  const { page } = await openApp(account);
  const workout = new WorkoutPage(page);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(`addEventListener('pointerdown', () => countTap(), true)`);

  await workout.getButton(t('workout.startExercise', { name: ROUTINE_NAME })).click();
  await page.getByTestId('continue-workout').click();
  for (const nextButtonName of [/^Next: Bench/, /^Next: .*Row/, 'Finish workout']) {
    for (const index of [0, 1, 2]) await workout.tickSet(index);
    await page.getByRole('button', { name: nextButtonName }).click();
  }
  await workout.getButton(t('workout.finish.save')).click();

  await expect(workout.getText(t('workout.summary.title'))).toBeVisible();
  expect(tapCount).toBe(9 + 2 + 4);
  expect((await fetchNewWorkout(account)).exercises.flatMap(({ sets }) => sets)).toHaveLength(9);
});

test('Truncated decimals: 102.5 kg reaches the summary, the history, the server and the export', async ({
  openApp,
}) => {
  const account = await createLifter();
  const { page } = await openApp(account);
  const workout = await openFirstExercise(page);
  await workout.logSet(0, '102.5', '5');

  await workout.finish();

  await expect(workout.getText('102.5 kg')).toBeVisible();
  await workout.getButton(t('common.done')).click();
  await workout.openLatestWorkout();
  await expect(workout.getText('102.5 kg')).toBeVisible();
  expect((await fetchNewWorkout(account)).exercises[0]?.sets[0]?.weightKg).toBe(102.5);
  await workout.getButton(t('common.back')).click();
  expect(await downloadExportFile(page, 'workouts.csv')).toContain(',102.5,');
});

test('Unit switch: 135 lb shows as 61.2 kg, then as 135 lb on both devices', async ({
  openApp,
}) => {
  const account = await createAccount({ profile: { units: 'lb' } });
  const { page } = await openApp(account);
  const workout = new WorkoutPage(page);
  await workout.startEmpty();
  await workout.addExercise('bench_press');
  await workout.logSet(0, '135', '5');
  await workout.finish();
  await workout.getButton(t('common.done')).click();

  for (const [unit, expectedText] of Object.entries({ kg: '61.2 kg', lb: '135 lb' })) {
    await openSettings(page);
    await page.getByRole('combobox', { name: t('settings.units') }).selectOption(unit);
    await workout.getButton(t('common.back')).click();
    await workout.openLatestWorkout();
    await expect(workout.getText(expectedText)).toBeVisible();
    await workout.getButton(t('common.back')).click();
    await expect.poll(() => account.fetchRows('profile')).toMatchObject([{ units: unit }]);
  }

  const secondWorkout = new WorkoutPage((await openApp(account)).page);
  await secondWorkout.openLatestWorkout();
  await expect(secondWorkout.getText('135 lb')).toBeVisible();
});

test('Late workout: a start on Sunday at 21:30 in Los Angeles stays on Sunday', async ({
  openApp,
}) => {
  const account = await createLifter();
  const now = new Date('2026-06-14T21:30:00-07:00');
  const { page } = await openApp(account, { timezoneId: 'America/Los_Angeles', now });
  const workout = await openFirstExercise(page);
  await page.clock.fastForward('03:00:00');
  await workout.tickSet(0);

  await workout.finish();

  await expect(workout.getText('Sunday, June 14')).toBeVisible();
  expect((await fetchNewWorkout(account)).date).toBe('2026-06-14');
  await workout.getButton(t('common.done')).click();
  await page.getByTestId('tab-Home').click();
  // It is now Monday, and the workout belongs to the week before.
  await expect(workout.getText('0 of 3 days')).toBeVisible();
});

test('Process killed: the workout returns with its three ticked sets', async ({ openApp }) => {
  const device = await openApp(await createLifter());
  const workout = await openFirstExercise(device.page);
  for (const index of [0, 1, 2]) await workout.tickSet(index);

  await device.relaunch();

  await workout.getButton(t('workout.resume')).click();
  await workout.openExercise(0);
  await expect(device.page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('Forgotten workout: finishing 14 hours later ends it at the last set', async ({ openApp }) => {
  const account = await createLifter();
  const { page } = await openApp(account, { now: new Date('2026-06-10T10:00:00Z') });
  const workout = await openFirstExercise(page);
  await page.clock.fastForward('40:00');
  await workout.tickSet(0);
  await page.clock.fastForward('14:00:00');

  await workout.finish();

  const { startedAtMs, endedAtMs } = await fetchNewWorkout(account);
  expect(Math.floor((endedAtMs - startedAtMs) / 60_000)).toBe(40);
});

test('the keyboard bar moves from weight to reps to the next set', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  const workout = await openFirstExercise(page);
  await workout.getInput(0, 'weight').click();

  await workout.getButton(t('workout.set.nextField')).click();
  await expect(workout.getInput(0, 'reps')).toBeFocused();
  await workout.getButton(t('workout.set.nextField')).click();
  await expect(workout.getInput(1, 'weight')).toBeFocused();
});

test('dragging reorders exercises and sets', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  const workout = new WorkoutPage(page);
  await workout.startRoutine(ROUTINE_NAME);
  const rows = page.getByTestId('exercise-row');

  await dragBelow(page, rows.nth(0), rows.nth(1));
  await expect(rows).toContainText(['Bench', 'Squat', 'Row']);

  await workout.openExercise(0);
  await dragBelow(page, workout.getOptionsButton(0), workout.getSetRow(2));
  await expect(workout.getInput(2, 'weight')).toHaveAttribute('placeholder', '100');
});

test('undo returns a removed set with its values', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  const workout = await openFirstExercise(page);
  await workout.logSet(0, '105', '3');
  await workout.removeSet(0);

  await workout.getButton(t('common.undo')).click();

  await expect(workout.getInput(0, 'weight')).toHaveValue('105');
});

test('a past workout can be entered while another is in progress', async ({ openApp }) => {
  const account = await createLifter();
  const { page } = await openApp(account, { timezoneId: 'UTC' });
  const workout = new WorkoutPage(page);
  await workout.startRoutine(ROUTINE_NAME);
  await workout.getButton(t('workout.minimize')).click();

  await workout.getButton(t('history.logPast')).click();
  await page.getByLabel(t('common.date')).fill('2026-02-03');
  await page.getByLabel(t('workout.editor.startTime')).fill('07:15');
  await page.getByLabel(t('workout.editor.durationMinutes')).fill('45');
  await workout.addExercise('squat');
  for (const index of [0, 1, 2]) await workout.tickSet(index);
  await workout.getButton(t('common.done')).click();
  await workout.getButton(t('common.save')).click();
  await workout.getButton(t('common.done')).click();

  expect(await fetchNewWorkout(account)).toMatchObject({
    date: '2026-02-03',
    startedAtMs: Date.parse('2026-02-03T07:15:00Z'),
    endedAtMs: Date.parse('2026-02-03T08:00:00Z'),
  });
  await expect(workout.getButton(t('workout.resume'))).toBeVisible();
});

test('a deload lowers the suggested sets until it is switched off', async ({ openApp }) => {
  const account = await createLifter();
  const input = { sleepHours: 5, sleepQuality: 2, soreness: 4 };
  const checkin = buildRecoveryCheckin(account.userId, toLocalDate(Date.now()), input);
  await account.saveRows('recoveryCheckin', [checkin]);
  const { page } = await openApp(account);
  const workout = await openFirstExercise(page);
  await expect(workout.getInput(0, 'weight')).toHaveAttribute('placeholder', '80');

  await workout.getButton(t('common.back')).click();
  await page.getByRole('switch', { name: 'Today’s plan: Deload' }).click();

  await workout.openExercise(0);
  await expect(workout.getInput(0, 'weight')).toHaveAttribute('placeholder', '100');
});

test('a superset with a replaced exercise shares one screen', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  const workout = await openFirstExercise(page);

  await page.getByTestId('exercise-options').click();
  await workout.getButton(t('workout.exercise.link')).click();
  await page.getByTestId('exercise-options').last().click();
  await workout.getButton(t('workout.exercise.replace')).click();
  await workout.pickExercise('deadlift');

  await expect(page.getByRole('heading')).toHaveText([/^Squat/, /^Deadlift/]);
});

test('discarding a workout returns to the tabs without it', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  const workout = await openFirstExercise(page);
  await workout.tickSet(0);

  await workout.getButton(t('workout.finish.action')).click();
  await workout.getButton(t('workout.finish.discard')).click();
  await page.getByTestId('confirm-button').click();

  await expect(page.getByTestId('tab-Log')).toBeVisible();
  await expect(workout.getButton(t('workout.resume'))).toBeHidden();
});
