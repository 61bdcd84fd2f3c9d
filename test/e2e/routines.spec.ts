import { buildRoutine, buildSet, buildWorkout } from '../builders/rows';
import { fillField, pressButton } from './support/accountActions';
import { createAccount, expect, t, test } from './support/fixtures';
import { chooseOption, openLog } from './support/logActions';
import { WorkoutPage } from './support/WorkoutPage';

async function openTwoRoutines(openApp) {
  const routines = ['Upper', 'Lower'].map((name, position) => buildRoutine({ name, position }));
  const { page } = await openApp(await createAccount({ routine: routines }));
  await openLog(page, 'routines');
  return { page, cards: page.getByTestId('routine-card') };
}

test('a new routine reaches the server', async ({ openApp }) => {
  const account = await createAccount();
  const { page } = await openApp(account);
  await openLog(page, 'routines');

  await pressButton(page, t('routines.create'));
  await fillField(page, t('common.name'), 'Heavy day');
  await new WorkoutPage(page).addExercise('squat');
  await pressButton(page, t('common.increase', { label: t('workout.summary.sets') }));
  await pressButton(page, t('common.save'));

  await expect
    .poll(() => account.fetchRows('routine'))
    .toMatchObject([{ name: 'Heavy day', exercises: [{ exerciseId: 'squat', setCount: 4 }] }]);
});

test('a starter program adds its routines in order', async ({ openApp }) => {
  const { page } = await openApp(await createAccount());
  await openLog(page, 'routines');

  await page.getByText(t('routines.starter.title')).click();
  await page.getByTestId('program-pushPullLegs').getByRole('button').click();

  await expect(page.getByTestId('routine-card')).toContainText(['Push day', 'Pull day', 'Leg day']);
});

test('a duplicate goes to the end of the list', async ({ openApp }) => {
  const { page, cards } = await openTwoRoutines(openApp);

  await chooseOption(page, 'Upper', t('routines.duplicate'));

  await expect(cards).toContainText(['Upper', 'Lower', 'Upper (copy)']);
});

test('dragging a routine reorders the list', async ({ openApp }) => {
  const { page, cards } = await openTwoRoutines(openApp);
  const { x, y, height } = await cards.first().boundingBox();

  await page.mouse.move(x + 60, y + 30);
  await page.mouse.down();
  await page.waitForTimeout(800);
  await page.mouse.move(x + 60, y + 30 + height * 1.2, { steps: 20 });
  await page.mouse.up();

  await expect(cards).toContainText(['Lower', 'Upper']);
});

test('a routine is deleted after confirmation', async ({ openApp }) => {
  const { page, cards } = await openTwoRoutines(openApp);

  await chooseOption(page, 'Upper', t('common.delete'));
  await page.getByTestId('confirm-button').click();

  await expect(cards).toHaveText([/Lower/]);
});

test('a past workout is saved as a routine', async ({ openApp }) => {
  const sets = { deadlift: [buildSet(180, 3), buildSet(180, 3)] };
  const account = await createAccount({
    workout: [buildWorkout('2026-06-10', sets, { name: 'Pulls' })],
  });
  const { page } = await openApp(account);
  await new WorkoutPage(page).openLatestWorkout();

  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('workout.summary.saveAsRoutine'));
  await pressButton(page, t('common.save'));

  await expect
    .poll(() => account.fetchRows('routine'))
    .toMatchObject([
      { name: 'Pulls', exercises: [{ exerciseId: 'deadlift', setCount: 2, targetReps: 3 }] },
    ]);
});
