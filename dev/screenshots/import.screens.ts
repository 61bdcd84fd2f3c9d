import { buildStrongExport, STRONG_HEADER } from '../../test/builders/csvFiles';
import { openSettings, pressButton } from '../../test/e2e/support/accountActions';
import { createAccount, t, test } from '../../test/e2e/support/fixtures';
import { answerUnit, pickCsv } from '../../test/e2e/support/importActions';
import { capture } from './capture';

const WORKOUT_COUNT = 400;
const SKIPPED_LINES = [
  '2025-12-31 18:00:00,"Full body",1h 5m,"Plank",1,0,0,0,60,,,',
  '2025-12-31 18:00:00,"Full body",1h 5m,"Leg Press",1,1800,10,0,0,,,',
  '2025-12-31 18:00:00,"Full body",1h 5m,Curl, Seated,1,20,10,0,0,,,',
];
const EXPORT_TEXT = buildStrongExport(WORKOUT_COUNT, SKIPPED_LINES);

test('import', async ({ openApp }) => {
  const device = await openApp(await createAccount());
  const { page } = device;
  await openSettings(page, 'Import');
  await capture(page, 'import-start');

  await pickCsv(device, EXPORT_TEXT);
  await page.getByRole('radio', { name: t('import.unit.kg') }).click();
  await capture(page, 'import-unit');
  await answerUnit(page, 'kg');
  await page.getByText(t('import.skipped.title')).waitFor();
  await capture(page, 'import-preview');
  await page.getByText(t('import.skipped.title')).click();
  await capture(page, 'import-skipped-rows');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('import.preview.review'));
  await capture(page, 'import-review');
  await page.getByText('Landmine Row').click();
  await capture(page, 'import-review-exercise');
  await page.getByRole('radio', { name: t('terms.muscleGroup.back') }).click();
  await pressButton(page, t('import.preview.import', { count: WORKOUT_COUNT }));
  await page.getByText(t('import.done.message')).waitFor();
  await capture(page, 'import-done');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('settings.import'));
  await capture(page, 'import-past-imports');
  await pressButton(page, t('import.undo.action'));
  await capture(page, 'import-undo');
  await pressButton(page, t('common.cancel'));
  await pickCsv(device, EXPORT_TEXT);
  await answerUnit(page, 'kg');
  await page.getByText(t('import.preview.nothingNew')).waitFor();
  await capture(page, 'import-nothing-new');
});

test('import questions and failures', async ({ openApp }) => {
  const device = await openApp(await createAccount());
  const { page } = device;
  await openSettings(page, 'Import');

  await pickCsv(device, 'Date,Movement,Kilos,Count\n03/04/2025,Squat,100,5\n');
  await page.getByLabel(t('import.columns.exercise'), { exact: true }).selectOption('1');
  await capture(page, 'import-columns');
  await page.getByLabel(t('import.columns.reps'), { exact: true }).selectOption('3');
  await pressButton(page, t('common.continue'));
  await page.getByRole('radio').first().click();
  await capture(page, 'import-date-order');
  await pressButton(page, t('common.back'));

  await pickCsv(device, STRONG_HEADER);
  await page.getByText(t('import.preview.noSets')).waitFor();
  await capture(page, 'import-no-sets');
  await pressButton(page, t('common.back'));
  await pickCsv(device, 'PK\0\0');
  await capture(page, 'import-failed');

  // With the clock paused, parsing stops at its first pause.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await pickCsv(device, EXPORT_TEXT);
  await capture(page, 'import-progress');
});

test('export', async ({ openApp }) => {
  const device = await openApp(await createAccount());
  const { page } = device;
  await openSettings(page, 'Export');
  await capture(page, 'export');

  const request = page.waitForRequest('**/export');
  await page.route('**/export', () => {});
  await pressButton(page, t('export.action'));
  await request;
  await capture(page, 'export-downloading');
  await page.unroute('**/export');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('settings.export'));
  await page.route('**/export', (route) => route.abort());
  await pressButton(page, t('export.action'));
  await page.getByText(t('export.failed')).waitFor();
  await capture(page, 'export-failed');
  await device.setOffline(true);
  await capture(page, 'export-offline');
});
