import { addDaysToDate, toLocalDate } from '../../src/domain/dates';
import { createRoutineExercise } from '../../src/domain/routines';
import type { SetEntry } from '../../src/domain/types';
import { buildRecoveryCheckin } from '../../test/builders/recovery';
import { buildBodyEntry, buildRoutine, buildSet, buildWorkout } from '../../test/builders/rows';
import type { Account } from '../../test/e2e/support/Account';
import { createAccount, expect, t, test } from '../../test/e2e/support/fixtures';
import { WorkoutPage } from '../../test/e2e/support/WorkoutPage';
import { capture } from './capture';

const ROUTINE_NAME = 'Push day';
const today = toLocalDate(Date.now());
const getPastDate = (dayCount: number): string => addDaysToDate(today, -dayCount);

function buildSets(weightKg: number, ...repCounts: number[]): SetEntry[] {
  return repCounts.map((reps) => buildSet(weightKg, reps));
}

function createLifter(): Promise<Account> {
  const routine = buildRoutine({
    name: ROUTINE_NAME,
    exercises: [
      { ...createRoutineExercise('bench_press'), notes: 'Pause on the chest. Bench pins at 4.' },
      createRoutineExercise('overhead_press'),
      { ...createRoutineExercise('lateral_raise'), setCount: 2, supersetGroup: 0 },
      { ...createRoutineExercise('assisted_triceps_dip'), setCount: 2, supersetGroup: 0 },
    ],
  });
  const lastWorkout = buildWorkout(
    getPastDate(3),
    {
      bench_press: [buildSet(60, 8, { isWarmup: true }), ...buildSets(100, 5, 5), buildSet(90, 8)],
      overhead_press: buildSets(57.5, 6, 6, 5),
      lateral_raise: buildSets(12, 15, 12),
      assisted_triceps_dip: [10, 8].map((reps) => buildSet(0, reps, { assistanceKg: 20 })),
    },
    { name: ROUTINE_NAME, routineId: routine.id, notes: 'Shoulder felt fine.' },
  );
  return createAccount({ routine: [routine], workout: [lastWorkout] });
}

test('logging a routine', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  const workout = new WorkoutPage(page);
  await workout.startRoutine(ROUTINE_NAME);
  await capture(page, 'workout-overview');
  await workout.openExercise(0);
  await capture(page, 'workout-sets-suggested');

  await workout.tickSet(0);
  await workout.getInput(1, 'weight').fill('102.5');
  await capture(page, 'workout-sets-typing');
  await workout.tickSet(1);
  await workout.tickSet(2);
  await workout.getInput(3, 'reps').fill('9');
  await workout.tickSet(3);
  await capture(page, 'workout-sets-records');
  await workout.getButton(t('workout.rest.alertTitle')).click();
  await capture(page, 'workout-rest-permission');
  await workout.getButton(t('workout.rest.alertAllow')).click();

  await workout.getButton(t('common.back')).click();
  await workout.openExercise(2);
  await workout.tickSet(0);
  await workout.tickSet(2);
  await workout.getInput(1, 'weight').fill('7,2,5');
  await workout.getButton(t('workout.set.hideKeyboard')).click();
  await capture(page, 'workout-superset', { isFullLength: true });
  await workout.typeSet(1, '12', '13');
  await workout.getButton(t('common.back')).click();
  await capture(page, 'workout-overview-progress');
  await workout.getButton(t('workout.minimize')).click();
  await capture(page, 'workout-minimized');
  await workout.getButton(t('history.startEmpty')).click();
  await capture(page, 'workout-already-active');
  await page.getByTestId('confirm-button').click();

  await workout.getButton(t('workout.finish.action')).click();
  await capture(page, 'workout-finish');
  await workout.getButton(t('workout.finish.save')).click();
  await expect(workout.getText(t('workout.summary.title'))).toBeVisible();
  await capture(page, 'workout-summary', { isFullLength: true });
});

test('the tools of an exercise', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  const workout = new WorkoutPage(page);
  await workout.startRoutine(ROUTINE_NAME);
  await workout.getButton(t('workout.settings.title')).click();
  await page.getByRole('switch', { name: t('workout.settings.rpe') }).click();
  await capture(page, 'workout-settings', { isFullLength: true });
  await workout.getButton(t('common.back')).click();
  await workout.openExercise(1);

  await workout.getButton(t('workout.plates.shortTitle')).click();
  await page.getByRole('dialog').getByRole('textbox').fill('138');
  await capture(page, 'workout-plates');
  await workout.getButton(t('workout.plates.addWarmups')).click();
  await workout.getOptionsButton(4).click();
  await capture(page, 'workout-set-options');
  await page.getByRole('radio').nth(5).click();

  await page.getByTestId('rest-duration').click();
  await capture(page, 'workout-rest-duration');
  await workout.getButton(t('common.close')).click();
  await page.getByTestId('exercise-options').click();
  await capture(page, 'workout-exercise-options');
  await workout.getButton(t('workout.addNote')).click();
  await capture(page, 'workout-note');
  await workout.getButton(t('common.done')).click();
  await workout.removeSet(5);
  await capture(page, 'workout-set-removed');
});

test('the settings where exact alarms are opt-in', async ({ openApp }) => {
  const { page } = await openApp(await createAccount(), {
    permissions: { notifications: 'granted' },
    isExactTimingOptIn: true,
  });
  const workout = new WorkoutPage(page);
  await workout.startEmpty();
  await workout.getButton(t('workout.settings.title')).click();
  await capture(page, 'workout-settings-exact-alarms');
});

test('an empty workout', async ({ openApp }) => {
  const { page } = await openApp(await createAccount());
  const workout = new WorkoutPage(page);
  await workout.startEmpty();
  await capture(page, 'workout-empty');
  await workout.addExercise('squat');
  await capture(page, 'workout-sets-first-time');
  await workout.getButton(t('workout.finish.action')).click();
  await capture(page, 'workout-finish-empty');
  await workout.getButton(t('workout.finish.keepGoing')).click();
  await workout.logSet(0, '100', '5');
  await workout.getInput(0, 'reps').fill('500');
  await workout.getButton(t('workout.finish.action')).click();
  await capture(page, 'workout-finish-invalid');
});

test('a deload that is left running', async ({ openApp }) => {
  const account = await createLifter();
  const input = { sleepHours: 5, sleepQuality: 2, soreness: 4 };
  await account.saveRows('recoveryCheckin', [buildRecoveryCheckin(account.userId, today, input)]);
  const { page } = await openApp(account, { now: new Date() });
  const workout = new WorkoutPage(page);
  await workout.startRoutine(ROUTINE_NAME);
  await capture(page, 'workout-plan');
  await workout.openExercise(0);
  await workout.tickSet(1);
  await page.clock.fastForward('14:00:00');
  await workout.getButton(t('workout.finish.action')).click();
  await capture(page, 'workout-finish-forgotten');
  await workout.getButton(t('workout.finish.discard')).click();
  await capture(page, 'workout-discard');
});

test('every achievement', async ({ openApp }) => {
  const earlierWorkout = buildWorkout(getPastDate(7), {
    squat: buildSets(150, 1),
    bench_press: buildSets(120, 1),
    deadlift: buildSets(200, 1),
  });
  const account = await createAccount({
    profile: { mode: 'sharp', weeklyTargets: [{ weekStart: '2024-01-01', dayCount: 1 }] },
    workout: [earlierWorkout],
    bodyEntry: [buildBodyEntry(getPastDate(7), 75)],
  });
  const { page } = await openApp(account, { now: new Date() });
  const workout = new WorkoutPage(page);
  await workout.startEmpty();
  await workout.addExercise('squat');
  await workout.logSet(0, '150', '12');
  await workout.getButton(t('workout.finish.action')).click();
  await workout.getButton(t('workout.finish.save')).click();
  await expect(page.getByTestId('achievement-reveal')).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 500));
  await capture(page, 'workout-achievement');
  await page.clock.resume();
  await page.getByTestId('achievement-reveal').click();
  await capture(page, 'workout-summary-badges', { isFullLength: true });
});

test('the editor', async ({ openApp }) => {
  const { page } = await openApp(await createLifter());
  const workout = new WorkoutPage(page);
  await workout.openHistory();
  await workout.getButton(t('history.logPast')).click();
  await capture(page, 'workout-past');
  await workout.getButton(t('common.close')).click();
  await workout.openLatestWorkout();
  await workout.getButton(t('common.edit')).click();
  await capture(page, 'workout-edit', { isFullLength: true });
  await workout.openExercise(0);
  await capture(page, 'workout-edit-sets');
});
