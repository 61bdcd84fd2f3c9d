import type { Page } from '@playwright/test';

import { buildCustomExercise, buildSet, buildWorkout } from '../builders/rows';
import { fillField, openSettings, pressButton } from './support/accountActions';
import { createAccount, expect, test } from './support/fixtures';

async function chooseAction(page: Page, exerciseName: string, action: string): Promise<void> {
  await openSettings(page, 'ExerciseLibrary');
  await page
    .getByRole('button', { name: `Actions for ${exerciseName}` })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

test('an exercise created from a search joins the workout', async ({ openApp }) => {
  const { page } = await openApp(await createAccount());
  await page.getByTestId('start-workout').click();
  await page.getByRole('button', { name: /^Add exercise/ }).click();

  await page.getByRole('searchbox').fill('Sled Push');
  await page.getByRole('button', { name: 'New exercise' }).first().click();
  await page.getByRole('radio', { name: 'Legs' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Add 1 exercise');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Sled Push').filter({ visible: true }).first()).toBeVisible();
});

test('a custom exercise can be renamed', async ({ openApp }) => {
  const account = await createAccount({ exercise: [buildCustomExercise()] });
  const { page } = await openApp(account);

  await chooseAction(page, 'Zercher Carry', 'Edit');
  await fillField(page, 'Name', 'Yoke Carry');
  await pressButton(page, 'Save');

  await expect.poll(() => account.fetchRows('exercise')).toMatchObject([{ name: 'Yoke Carry' }]);
});

test('a custom exercise can be archived', async ({ openApp }) => {
  const account = await createAccount({ exercise: [buildCustomExercise()] });
  const { page } = await openApp(account);

  await chooseAction(page, 'Zercher Carry', 'Archive');

  await expect.poll(() => account.fetchRows('exercise')).toMatchObject([{ isArchived: true }]);
});

test('merging moves the history to the target exercise', async ({ openApp }) => {
  const exercise = buildCustomExercise({ name: 'Flat Bench' });
  const workout = buildWorkout('2026-06-01', { [exercise.id]: [buildSet(100, 5)] });
  const { page } = await openApp(await createAccount({ exercise: [exercise], workout: [workout] }));

  await chooseAction(page, 'Flat Bench', 'Merge');
  const picker = page.getByRole('dialog', { name: 'Merge into' });
  await picker.getByRole('searchbox').fill('bench barbell');
  await picker.getByTestId('exercise-bench_press').click();
  await page.getByTestId('confirm-button').click();
  await expect(page.getByText('Merged into Bench Press (Barbell)')).toBeVisible();
  await page
    .getByRole('button', { name: /^Bench Press \(Barbell\)/ })
    .first()
    .click();

  await expect(page.getByText('116.7').filter({ visible: true }).first()).toBeVisible();
});
