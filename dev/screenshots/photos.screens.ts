import { buildBodyEntry } from '../../test/builders/rows';
import { getDateDaysAgo } from '../../test/e2e/support/analyticsActions';
import { createAccount, expect, t, test } from '../../test/e2e/support/fixtures';
import {
  generateMedia,
  JOB_TIMEOUT_MS,
  openFromProfile,
  seedMedia,
} from '../../test/e2e/support/media';
import { capture } from './capture';

test('first photo with the camera denied', async ({ openApp }) => {
  test.slow();
  const photo = await generateMedia('photo_before.jpg');
  const device = await openApp(await createAccount(), { permissions: { camera: 'denied' } });
  const { page } = device;
  await openFromProfile(page, 'photos');
  await page.getByText(t('photos.emptyTitle')).waitFor();
  await capture(page, 'photos-empty');

  await page.getByRole('button', { name: t('photos.add') }).click();
  await capture(page, 'photos-add');
  await page.getByRole('button', { name: t('photos.take') }).click();
  await capture(page, 'photos-camera-denied');
  await device.pickFile(photo, () =>
    page.getByRole('button', { name: t('media.chooseFromLibrary') }).click(),
  );
  await expect(page.getByTestId('photo-notes')).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await capture(page, 'photos-first-notes', { isFullLength: true });
  await page.getByRole('button', { name: t('common.delete') }).click();
  await capture(page, 'photos-delete');
});

test('photo timeline and comparison', async ({ openApp }) => {
  test.slow();
  const account = await createAccount({
    bodyEntry: [84, 21, 14, 7, 0].map((ageDays) =>
      buildBodyEntry(getDateDaysAgo(ageDays), 81.2 + ageDays * 0.055, 16.4 + ageDays * 0.03),
    ),
  });
  for (const ageDays of [84, 63, 42, 21]) {
    const name = ageDays > 50 ? 'photo_before.jpg' : 'photo_middle.jpg';
    await seedMedia(account, name, { date: getDateDaysAgo(ageDays) });
  }
  const photo = await generateMedia('photo_after.jpg');
  const device = await openApp(account);
  const { page } = device;
  await openFromProfile(page, 'photos');
  await page.getByRole('button', { name: t('photos.add') }).click();
  await device.pickFile(photo, () =>
    page.getByRole('button', { name: t('media.chooseFromLibrary') }).click(),
  );
  await expect(page.getByTestId('photo-notes')).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await capture(page, 'photos-notes', { isFullLength: true });

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await capture(page, 'photos-timeline');
  await page.getByRole('button', { name: t('photos.compare.title') }).click();
  await capture(page, 'photos-comparison');
  await device.setOffline(true);
  await page.getByRole('heading', { name: t('common.offline.title') }).waitFor();
  await capture(page, 'photos-offline');
});
