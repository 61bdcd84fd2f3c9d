import type { Route } from '@playwright/test';

import { createAccount, expect, t, test } from '../../test/e2e/support/fixtures';
import {
  generateMedia,
  JOB_TIMEOUT_MS,
  openFromProfile,
  seedMedia,
} from '../../test/e2e/support/media';
import { capture } from './capture';

const EXERCISE_IDS = ['bench_press', 'deadlift', 'barbell_row', 'overhead_press'];

test('form check setup', async ({ openApp }) => {
  const device = await openApp(await createAccount(), { refusedPrompts: ['camera'] });
  const { page } = device;
  await openFromProfile(page, 'formChecks');
  await page.getByText(t('formCheck.emptyTitle')).waitFor();
  await capture(page, 'form-check-empty');

  await page.getByRole('button', { name: t('formCheck.new') }).click();
  await capture(page, 'form-check-setup');
  await page.getByRole('radio', { name: t('formCheck.setup.front') }).click();
  await capture(page, 'form-check-setup-squat-front');
  for (const exerciseId of EXERCISE_IDS) {
    await page.getByRole('combobox').selectOption(exerciseId);
    await capture(page, `form-check-setup-${exerciseId}`);
  }

  await page.getByRole('button', { name: t('formCheck.setup.record') }).click();
  await capture(page, 'form-check-camera-reason');
  await page.getByRole('button', { name: t('media.allowCamera') }).click();
  await page.getByRole('button', { name: t('common.notNow') }).click();
  await capture(page, 'form-check-camera-denied');

  await device.setOffline(true);
  await page.getByRole('heading', { name: t('common.offline.title') }).waitFor();
  await capture(page, 'form-check-offline');
});

test('form check upload and results', async ({ openApp }) => {
  test.slow();
  const account = await createAccount();
  await seedMedia(account, 'empty_room.webm', { exerciseId: 'deadlift' });
  await seedMedia(account, 'clean_squats.webm', { exerciseId: 'squat' });
  const video = await generateMedia('shallow_squats.webm');
  const device = await openApp(account);
  const { page } = device;
  await openFromProfile(page, 'formChecks');
  await page.getByRole('button', { name: t('formCheck.new') }).click();

  const uploadRoute = new Promise<Route>(
    (resolve) => void page.route('**/formchecks', resolve, { times: 1 }),
  );
  await device.pickFile(video, () =>
    page.getByRole('button', { name: t('media.chooseFromLibrary') }).click(),
  );
  await page.getByTestId('upload-progress').waitFor();
  await capture(page, 'form-check-uploading');
  await (await uploadRoute).abort();
  await page.getByTestId('upload-failed').waitFor();
  await capture(page, 'form-check-upload-failed');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.getByTestId('job-pending').waitFor();
  await capture(page, 'form-check-pending');
  await expect(page.getByTestId('rep-count')).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await capture(page, 'form-check-result', { isFullLength: true });
  await page.getByRole('button', { name: t('formCheck.fix.shallow_depth.title') }).click();
  await capture(page, 'form-check-playback');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();

  const backButton = page.getByRole('button', { name: t('common.back'), exact: true });
  await backButton.click();
  await capture(page, 'form-check-list');
  await page
    .getByTestId('form-check-row')
    .filter({ hasText: t('formCheck.status.noFixes') })
    .click();
  await page.getByTestId('rep-count').waitFor();
  await capture(page, 'form-check-no-fixes');
  await backButton.click();
  await page
    .getByTestId('form-check-row')
    .filter({ hasText: t('formCheck.status.unclear') })
    .click();
  await page.getByRole('button', { name: t('formCheck.unclear.filmAgain') }).waitFor();
  await capture(page, 'form-check-unclear');
});
