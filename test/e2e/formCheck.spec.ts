import type { Page } from '@playwright/test';

import { createAccount, expect, t, test } from './support/fixtures';
import { generateMedia, JOB_TIMEOUT_MS, openFromProfile, seedMedia } from './support/media';

const CORRUPT_VIDEO = { name: 'set.mp4', mimeType: 'video/mp4', buffer: Buffer.from('no video') };

async function openNewFormCheck(page: Page): Promise<void> {
  await openFromProfile(page, 'formChecks');
  await page.getByRole('button', { name: t('formCheck.new') }).click();
}

function openLibrary(page: Page): Promise<void> {
  return page.getByRole('button', { name: t('media.chooseFromLibrary') }).click();
}

test('a generated video goes through the real worker, and its fix plays from its frame', async ({
  openApp,
}) => {
  test.slow();
  const video = await generateMedia('shallow_squats.webm');
  const device = await openApp(await createAccount());
  const { page } = device;
  await openNewFormCheck(page);

  await device.pickFile(video, () => openLibrary(page));

  await expect(page.getByTestId('rep-count')).toContainText('3', { timeout: JOB_TIMEOUT_MS });
  const fix = page.getByRole('button', { name: t('formCheck.fix.shallow_depth.title') });
  await expect(fix).toContainText('2, 3');
  await fix.click();
  const player = page.locator('video');
  await expect
    .poll(() => player.evaluate(({ played }: HTMLVideoElement) => played.length && played.start(0)))
    .toBeGreaterThan(4);
});

test('a deleted form check leaves the list', async ({ openApp }) => {
  const account = await createAccount();
  await seedMedia(account, 'empty_room.webm', { exerciseId: 'squat' });
  const { page } = await openApp(account);
  await openFromProfile(page, 'formChecks');
  await page.getByTestId('form-check-row').click();

  await page.getByRole('button', { name: t('common.delete') }).click();
  await page.getByTestId('confirm-button').click();

  await expect(page.getByText(t('formCheck.emptyTitle'))).toBeVisible();
});

test('a corrupt video gets a clear error', async ({ openApp }) => {
  const device = await openApp(await createAccount());
  await openNewFormCheck(device.page);

  await device.pickFile(CORRUPT_VIDEO, () => openLibrary(device.page));

  await expect(device.page.getByText(t('formCheck.errors.invalid_video'))).toBeVisible();
});

test('cancelling aborts the upload and returns to the setup', async ({ openApp }) => {
  const device = await openApp(await createAccount());
  const { page } = device;
  await openNewFormCheck(page);
  await page.route('**/formchecks', () => {}, { times: 1 });
  await device.pickFile(CORRUPT_VIDEO, () => openLibrary(page));

  const abortedRequest = page.waitForEvent('requestfailed');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  expect((await abortedRequest).method()).toBe('POST');
  await expect(page.getByRole('button', { name: t('formCheck.setup.record') })).toBeVisible();
});

test('with the camera denied, the screen links to the settings', async ({ openApp }) => {
  const device = await openApp(await createAccount(), { permissions: { camera: 'denied' } });
  await openNewFormCheck(device.page);

  await device.page.getByRole('button', { name: t('common.openSettings') }).click();

  await expect.poll(() => device.events).toContain('openSystemSettings');
});

test('offline, form check needs a connection', async ({ openApp }) => {
  const device = await openApp(await createAccount());
  await openFromProfile(device.page, 'formChecks');

  await device.setOffline(true);

  await expect(device.page.getByRole('heading', { name: t('common.offline.title') })).toBeVisible();
});
