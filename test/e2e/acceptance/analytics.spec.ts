import { buildMeetWorkout } from '../../builders/statistics';
import { addWeighIn, getDateDaysAgo, openSegment } from '../support/analyticsActions';
import { createAccount, expect, test } from '../support/fixtures';

test('acceptance check 1: a new account needs more data in every chart', async ({ openApp }) => {
  const { page } = await openApp(await createAccount());
  const chartCounts = [
    ['power', 1],
    ['body', 2],
    ['volume', 2],
    ['muscles', 1],
    ['heatmap', 1],
    ['dots', 1],
  ] as const;

  for (const [segment, chartCount] of chartCounts) {
    await openSegment(page, segment);
    await expect(page.getByText('Need more data')).toHaveCount(chartCount);
  }

  for (const lift of ['Squat', 'Bench press', 'Deadlift']) {
    await expect(page.getByRole('button', { name: `${lift} Missing` })).toBeVisible();
  }
});

test('acceptance check 3: singles of 200, 140 and 240 kg at 83 kg score 404.6, Advanced', async ({
  openApp,
}) => {
  const account = await createAccount({ workout: [buildMeetWorkout(getDateDaysAgo(1))] });
  const { page } = await openApp(account);

  await openSegment(page, 'body');
  await addWeighIn(page, '83');
  await openSegment(page, 'dots');

  const scoreCard = page.getByTestId('dots-score');
  await expect(scoreCard).toContainText('404.6Advanced');
  await expect(scoreCard).toContainText('From your heaviest lifts: 391.6 (580 kg)');
});

test('acceptance check 4: four weekly entries give −0.5 kg/week and a dashed forecast', async ({
  openApp,
}) => {
  const { page } = await openApp(await createAccount());
  await openSegment(page, 'body');

  await addWeighIn(page, '80.0', getDateDaysAgo(21));
  await addWeighIn(page, '79.5', getDateDaysAgo(14));
  await addWeighIn(page, '79.0', getDateDaysAgo(7));
  await addWeighIn(page, '78.5');

  const weightCard = page.getByTestId('weight-chart-card');
  await expect(weightCard).toContainText('−0.5 kg/week');
  await expect(weightCard).toContainText('At this rate: 76.5 kg');
  await expect(page.getByTestId('chart-forecast').locator('path[stroke-dasharray]')).toBeVisible();
});
