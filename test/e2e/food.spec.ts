import { fillField, pressButton } from './support/accountActions';
import { getDateDaysAgo } from './support/analyticsActions';
import { createAccount, expect, test } from './support/fixtures';
import {
  addMeal,
  buildRecentMeal,
  buildRecentWeighIn,
  openFood,
  requestAdjustment,
} from './support/foodActions';

const JOB_TIMEOUT = { timeout: 45_000 };

test('a meal logged offline counts at once and syncs later', async ({ openApp }) => {
  const account = await createAccount();
  const device = await openApp(account);
  await openFood(device.page);
  await device.setOffline(true);

  await addMeal(device.page, 'Pizza', '1,250', '48');
  await expect(device.page.getByTestId('kcal-ring')).toContainText('1,250');
  await device.setOffline(false);

  await expect
    .poll(() => account.fetchRows('meal'))
    .toMatchObject([{ name: 'Pizza', kcal: 1250, proteinG: 48 }]);
});

test('a meal can be edited and then deleted', async ({ openApp }) => {
  const { page } = await openApp(await createAccount({ meal: [buildRecentMeal(0)] }));
  await openFood(page);
  const mealRow = page.getByTestId('meal-list').getByRole('button');

  await mealRow.click();
  await fillField(page, 'Calories', '700');
  await pressButton(page, 'Save');
  await expect(mealRow).toContainText('700');
  await mealRow.click();
  await pressButton(page, 'Delete');
  await page.getByTestId('confirm-button').click();

  await expect(page.getByText('No meals logged')).toBeVisible();
});

test('one tap adds a recent meal to a past day', async ({ openApp }) => {
  const account = await createAccount({ meal: [buildRecentMeal(0, { name: 'Chili' })] });
  const { page } = await openApp(account);
  await openFood(page);
  await page.getByLabel('Choose a day').fill(getDateDaysAgo(40));

  await page.getByTestId('recent-meals').getByRole('button', { name: 'Chili' }).click();

  await expect
    .poll(() => account.fetchRows('meal'))
    .toContainEqual(expect.objectContaining({ name: 'Chili', date: getDateDaysAgo(40) }));
});

test('"Training today" raises the calorie target by 15%', async ({ openApp }) => {
  const { page } = await openApp(await createAccount({ bodyEntry: [buildRecentWeighIn(0, 80)] }));
  await openFood(page);
  await expect(page.getByTestId('kcal-ring')).toContainText('of 2,480 kcal');

  await page.getByRole('switch', { name: 'Training today' }).click();

  await expect(page.getByTestId('kcal-ring')).toContainText('of 2,852 kcal');
});

test('the goal to lose weight lowers the target by 550 kcal', async ({ openApp }) => {
  const { page } = await openApp(await createAccount({ bodyEntry: [buildRecentWeighIn(0, 80)] }));
  await openFood(page);

  await page.getByRole('button', { name: 'Goal and targets' }).click();
  await page.getByRole('radio', { name: 'Lose weight' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByTestId('kcal-ring')).toContainText('of 1,930 kcal');
});

test('accepting the weekly proposal changes the target and ends the offer', async ({ openApp }) => {
  const account = await createAccount({
    bodyEntry: [14, 7, 0].map((ageDays) => buildRecentWeighIn(ageDays, 80)),
    meal: Array.from({ length: 14 }, (_, ageDays) => buildRecentMeal(ageDays, { kcal: 2600 })),
  });
  const { page } = await openApp(account);
  await openFood(page);

  await page.getByText('Your weekly review is due').click();
  await page.getByRole('button', { name: 'Use this target' }).click(JOB_TIMEOUT);

  await expect(page.getByTestId('kcal-ring')).toContainText('of 2,600 kcal');
  await expect(page.getByText('Your weekly review is due')).toBeHidden();
});

test('an adjustment with too little data says how many days are missing', async ({ openApp }) => {
  const account = await createAccount({
    bodyEntry: [buildRecentWeighIn(0, 80)],
    meal: [0, 1, 2].map((ageDays) => buildRecentMeal(ageDays, { kcal: 2600 })),
  });
  const { page } = await openApp(account);
  await openFood(page);

  await requestAdjustment(page);

  await expect(page.getByText('Log your meals on 11 more days')).toBeVisible(JOB_TIMEOUT);
});

test('an adjustment requested offline waits for the connection', async ({ openApp }) => {
  const device = await openApp(await createAccount({ bodyEntry: [buildRecentWeighIn(0, 80)] }));
  await openFood(device.page);
  await device.setOffline(true);

  await requestAdjustment(device.page);
  await expect(device.page.getByText('Needs connection')).toBeVisible();
  await device.setOffline(false);

  await expect(device.page.getByText('Not enough data yet')).toBeVisible(JOB_TIMEOUT);
});
