import { pressButton } from '../../test/e2e/support/accountActions';
import { createAccount, t, test } from '../../test/e2e/support/fixtures';
import {
  buildRecentMeal,
  buildRecentWeighIn,
  openFood,
  requestAdjustment,
} from '../../test/e2e/support/foodActions';
import { capture } from './capture';

const FULL_LENGTH = { isFullLength: true };
const MEALS = [
  { name: 'Oats and whey', kcal: 620, proteinG: 42 },
  { name: 'Chicken rice bowl', kcal: 860, proteinG: 54 },
  { name: 'Greek yogurt', kcal: 360, proteinG: 16 },
];

test('without data', async ({ openApp }) => {
  const { page } = await openApp(await createAccount());
  await openFood(page);
  await capture(page, 'food-empty', FULL_LENGTH);
  await pressButton(page, t('food.addMeal'));
  await pressButton(page, t('common.save'));
  await capture(page, 'food-meal-invalid');
});

test('with four weeks of meals', async ({ openApp }) => {
  const ages = Array.from({ length: 24 }, (_, ageDays) => ageDays);
  const account = await createAccount({
    bodyEntry: [21, 14, 7, 0].map((ageDays) => buildRecentWeighIn(ageDays, 82.1 + ageDays / 50)),
    meal: ages.flatMap((ageDays) => {
      const dinner = { name: 'Salmon and potatoes', kcal: 500 + ((ageDays * 170) % 500) };
      return [...MEALS, ...(ageDays > 0 ? [dinner] : [])].map((fields, loggedAtMs) =>
        buildRecentMeal(ageDays, { ...fields, loggedAtMs }),
      );
    }),
  });
  const { page } = await openApp(account);
  await openFood(page);
  await page.getByRole('switch', { name: t('food.trainingToday') }).click();
  await capture(page, 'food-today', FULL_LENGTH);
  await pressButton(page, t('food.previousDay'));
  await capture(page, 'food-past-day');

  await pressButton(page, t('food.addMeal'));
  await capture(page, 'food-meal-new');
  await pressButton(page, t('common.close'));
  await page.getByTestId('meal-list').getByRole('button').first().click();
  await capture(page, 'food-meal-edit');
  await pressButton(page, t('common.close'));

  await page.getByRole('button', { name: t('food.targets.title') }).click();
  await capture(page, 'food-targets', FULL_LENGTH);
  await pressButton(page, t('common.back'));

  await requestAdjustment(page);
  await page.getByTestId('proposed-base').waitFor();
  await capture(page, 'food-adjustment-proposal', FULL_LENGTH);
});

test('job states', async ({ openApp }) => {
  const device = await openApp(await createAccount({ bodyEntry: [buildRecentWeighIn(0, 82)] }));
  const { page } = device;
  const job = {
    id: 'job',
    status: 'pending',
    errorCode: null as string | null,
    remainingSeconds: 1,
  };
  await page.route('**/jobs/*', (route) => route.fulfill({ json: job }));
  await openFood(page);

  await device.setOffline(true);
  await requestAdjustment(page);
  await capture(page, 'food-adjustment-offline');
  await device.setOffline(false);
  await page.getByText(t('food.adjustment.pending')).waitFor();
  await capture(page, 'food-adjustment-pending');

  Object.assign(job, { status: 'failed', errorCode: 'job_timeout' });
  await page.getByTestId('job-failed').waitFor();
  await capture(page, 'food-adjustment-failed');

  await page.unroute('**/jobs/*');
  await pressButton(page, t('jobs.retry'));
  await page.getByText(t('food.adjustment.needsDataTitle')).waitFor();
  await capture(page, 'food-adjustment-needs-data');
});
