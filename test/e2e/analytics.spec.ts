import { buildBodyEntry, buildSet, buildWorkout } from '../builders/rows';
import { buildMeetWorkout } from '../builders/statistics';
import type { Account } from './support/Account';
import {
  addWeighIn,
  dragAcrossChart,
  getDateDaysAgo,
  openBodyLog,
  openSegment,
} from './support/analyticsActions';
import { downloadExportFile } from './support/exportActions';
import { createAccount, expect, test } from './support/fixtures';

async function fetchStoredBodyweights(account: Account): Promise<number[]> {
  const stats = await account.request<{ dotsSnapshots: { bodyweightKg: number }[] }>(
    'GET',
    '/stats',
  );
  return stats.dotsSnapshots.map((snapshot) => snapshot.bodyweightKg);
}

test('dragging the power chart names the lift and set of a point, with a haptic', async ({
  openApp,
}) => {
  const account = await createAccount({
    workout: [
      buildWorkout(getDateDaysAgo(8), { deadlift: [buildSet(180, 5)] }),
      buildWorkout(getDateDaysAgo(1), { barbell_row: [buildSet(90, 10)] }),
    ],
  });
  const { page, events } = await openApp(account);
  await openSegment(page, 'power');

  await dragAcrossChart(page.getByTestId('power-chart'), 0.8);

  await expect(page.getByTestId('chart-tooltip')).toContainText(
    'Bent Over Row (Barbell) · 90 kg × 10',
  );
  expect(events).toContain('haptics selection');
});

test('selecting a day of the heatmap shows its workouts', async ({ openApp }) => {
  const account = await createAccount({
    workout: [
      buildWorkout('2025-12-15', undefined, { name: 'First Monday' }),
      buildWorkout('2026-06-10', undefined, { name: 'Latest day' }),
    ],
  });
  const { page } = await openApp(account, { now: new Date('2026-06-12T12:00:00Z') });
  await openSegment(page, 'heatmap');

  await page.getByTestId('heatmap').locator('rect').first().click();

  await expect(page.getByText('First Monday')).toBeVisible();
});

test('editing, then deleting a body entry corrects DOTS on the server', async ({ openApp }) => {
  const date = getDateDaysAgo(0);
  const account = await createAccount({
    workout: [buildMeetWorkout(date)],
    bodyEntry: [buildBodyEntry(date, 83)],
  });
  const { page } = await openApp(account);
  await openBodyLog(page);

  await page.getByTestId('body-entry').click();
  await page.getByRole('textbox', { name: 'Bodyweight' }).fill('72,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => fetchStoredBodyweights(account)).toEqual([72.5]);

  await page.getByTestId('body-entry').click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByTestId('confirm-button').click();
  await expect.poll(() => fetchStoredBodyweights(account)).toEqual([]);
});

test('a weigh-in entered offline uploads on reconnect', async ({ openApp }) => {
  const account = await createAccount();
  const device = await openApp(account);
  await openSegment(device.page, 'body');

  await device.setOffline(true);
  await addWeighIn(device.page, '82.4');
  await device.setOffline(false);

  await expect.poll(() => account.fetchRows('bodyEntry')).toMatchObject([{ weightKg: 82.4 }]);
});

test('Date shift: a weigh-in on 12 June in Los Angeles stays on 12 June in Tokyo', async ({
  openApp,
}) => {
  const account = await createAccount({ bodyEntry: [buildBodyEntry('2026-06-05', 81)] });
  const now = new Date('2026-06-12T22:00:00-07:00');
  const losAngeles = await openApp(account, { timezoneId: 'America/Los_Angeles', now });
  await openSegment(losAngeles.page, 'body');
  await addWeighIn(losAngeles.page, '80');
  await expect
    .poll(() => account.fetchRows('bodyEntry'))
    .toContainEqual(expect.objectContaining({ date: '2026-06-12' }));

  const tokyo = await openApp(account, { timezoneId: 'Asia/Tokyo', now });

  for (const { page } of [losAngeles, tokyo]) {
    await openSegment(page, 'body');
    await dragAcrossChart(page.getByTestId('weight-chart'), 0.8);
    await expect(page.getByTestId('chart-tooltip')).toContainText(/Jun 12|12 Jun/);
    await openBodyLog(page);
    await expect(page.getByTestId('body-entry').first()).toContainText(/Jun 12|12 Jun/);
  }
  await tokyo.relaunch();
  expect(await downloadExportFile(tokyo.page, 'body.csv')).toContain('2026-06-12,80,');
});
