import { buildCustomExercise } from '../../test/builders/rows';
import { openSettings, pressButton } from '../../test/e2e/support/accountActions';
import { createAccount, t, test } from '../../test/e2e/support/fixtures';
import { buildTrainingHistory } from './analyticsHistory';
import { capture } from './capture';

test('library', async ({ openApp }) => {
  const exercise = [
    buildCustomExercise(),
    buildCustomExercise({ name: 'Sled Push', isArchived: true }),
  ];
  const { page } = await openApp(await createAccount({ exercise }));
  await openSettings(page, 'ExerciseLibrary');
  await capture(page, 'exercises-library');

  await pressButton(page, t('exercises.actionsFor', { name: 'Zercher Carry' }));
  await capture(page, 'exercises-menu');
  await page.getByRole('button', { name: t('exercises.merge.action') }).click();
  const picker = page.getByRole('dialog', { name: t('exercises.merge.pickTarget') });
  await picker.getByRole('searchbox').fill('front squat');
  await picker.getByTestId('exercise-front_squat').click();
  await capture(page, 'exercises-merge');
});

test('picker', async ({ openApp }) => {
  const { page } = await openApp(await createAccount(buildTrainingHistory(7)));
  await page.getByTestId('start-workout').click();
  await page.getByRole('button', { name: t('workout.addExercise') }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').nth(2).click();
  await capture(page, 'exercises-picker');

  await page.getByRole('searchbox').fill('Yoke Walk');
  await capture(page, 'exercises-no-match');
  await page
    .getByRole('button', { name: t('exercises.form.newTitle') })
    .first()
    .click();
  await capture(page, 'exercises-form', { isFullLength: true });
});
