import type { Page } from '@playwright/test';

import {
  buildBodyEntry,
  buildCustomExercise,
  buildSet,
  buildWorkout,
} from '../../test/builders/rows';
import { buildMeetWorkout } from '../../test/builders/statistics';
import { pressButton } from '../../test/e2e/support/accountActions';
import {
  dragAcrossChart,
  getDateDaysAgo,
  openBodyLog,
  openSegment,
} from '../../test/e2e/support/analyticsActions';
import { createAccount, t, test } from '../../test/e2e/support/fixtures';
import { buildTrainingHistory } from './analyticsHistory';
import { capture } from './capture';

const SEGMENTS = ['power', 'body', 'volume', 'dots', 'muscles', 'heatmap'] as const;
const FULL_LENGTH = { isFullLength: true };

async function captureSegments(
  page: Page,
  state: string,
  { isAllTime = false } = {},
): Promise<void> {
  for (const segment of SEGMENTS) {
    await openSegment(page, segment);
    const allTimeChips = page.getByRole('radio', { name: t('charts.rangeName.all') });
    for (const chip of isAllTime ? await allTimeChips.all() : []) await chip.click();
    await capture(page, `analytics-${state}-${segment}`, FULL_LENGTH);
  }
}

async function captureProfile(page: Page, state: string): Promise<void> {
  await page.getByTestId('tab-Profile').click();
  await capture(page, `profile-${state}`, FULL_LENGTH);
}

test('without data', async ({ openApp }) => {
  const { page } = await openApp(await createAccount());
  await captureSegments(page, 'empty');
  await captureProfile(page, 'empty');
  await openBodyLog(page);
  await capture(page, 'body-log-empty');
  await pressButton(page, t('body.addEntry'));
  await page.getByRole('textbox', { name: t('body.bodyFatOptional') }).fill('75');
  await pressButton(page, t('common.save'));
  await capture(page, 'body-form-invalid');
});

test('two identical points', async ({ openApp }) => {
  const dates = [getDateDaysAgo(9), getDateDaysAgo(2)];
  const account = await createAccount({
    workout: dates.map((date) => buildMeetWorkout(date)),
    bodyEntry: dates.map((date) => buildBodyEntry(date, 83, 15)),
  });
  await captureSegments((await openApp(account)).page, 'two-points');
});

test('two years', async ({ openApp }) => {
  const { page } = await openApp(await createAccount(buildTrainingHistory(730)));
  await captureSegments(page, 'full');
  await captureProfile(page, 'full');
});

test('selections and details', async ({ openApp }) => {
  const { page } = await openApp(await createAccount(buildTrainingHistory(200)));
  await openSegment(page, 'volume');
  await dragAcrossChart(page.getByTestId('frequency-chart'), 0.5);
  await capture(page, 'analytics-selected-week');
  await openSegment(page, 'power');
  await dragAcrossChart(page.getByTestId('power-chart'), 0.6);
  await capture(page, 'analytics-selected-point');
  await page.getByTestId('lift-squat').click();
  await capture(page, 'analytics-selected-lift');

  await pressButton(page, t('analytics.power.details'));
  for (const listName of ['sessions', 'records', 'repBests'] as const) {
    await page.getByRole('tab', { name: t(`analytics.exercise.list.${listName}`) }).click();
    await capture(page, `exercise-detail-${listName}`);
  }
  await pressButton(page, t('common.back'));

  await page.getByTestId('tab-Profile').click();
  await pressButton(page, t('common.seeAll'));
  await capture(page, 'profile-records');
  await pressButton(page, t('common.back'));

  await openBodyLog(page);
  await capture(page, 'body-log');
  await pressButton(page, t('body.addEntry'));
  await capture(page, 'body-form-new');
  await pressButton(page, t('common.close'));
  await page.getByTestId('body-entry').first().click();
  await capture(page, 'body-form-edit');
  await pressButton(page, t('common.delete'));
  await capture(page, 'body-form-delete');
});

test('exercises without an e1RM', async ({ openApp }) => {
  const assisted = buildCustomExercise({ name: 'Band Pull-up', isAssisted: true });
  const unused = buildCustomExercise({ name: 'Zercher Carry' });
  const workouts = [5, 6, 6, 8, 9].map((reps, index) =>
    buildWorkout(getDateDaysAgo(30 - 7 * index), {
      [assisted.id]: [buildSet(0, reps, { assistanceKg: 20, rpe: 8.5 })],
    }),
  );
  const { page } = await openApp(
    await createAccount({ exercise: [assisted, unused], workout: workouts }),
  );
  await page.getByTestId('tab-Profile').click();
  await page.getByTestId('open-ExerciseLibrary').click();
  for (const [state, { name }] of Object.entries({ assisted, unused })) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('button', { name }).first().click();
    await capture(page, `exercise-detail-${state}`);
    await pressButton(page, t('common.back'));
  }
});

test('a year’s gap and stale lifts', async ({ openApp }) => {
  const history = buildTrainingHistory(700, (age) => age < 40 || (age > 150 && age < 515));
  const { page } = await openApp(await createAccount(history));
  await captureSegments(page, 'gap', { isAllTime: true });
});

test('ten years in pounds', async ({ openApp }) => {
  const account = await createAccount({ profile: { units: 'lb' }, ...buildTrainingHistory(3650) });
  await captureSegments((await openApp(account)).page, 'ten-years', { isAllTime: true });
});
