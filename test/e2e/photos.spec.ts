import { buildBodyEntry } from '../builders/rows';
import { getDateDaysAgo } from './support/analyticsActions';
import { createAccount, expect, t, test } from './support/fixtures';
import { generateMedia, JOB_TIMEOUT_MS, openFromProfile, seedMedia } from './support/media';

test('with the camera denied, a library photo gets notes and a Future You', async ({ openApp }) => {
  test.slow();
  const account = await createAccount({
    bodyEntry: [80, 79.5, 79, 78.5].map((weightKg, index) =>
      buildBodyEntry(getDateDaysAgo(21 - 7 * index), weightKg),
    ),
  });
  const photo = await generateMedia('photo_before.jpg');
  const device = await openApp(account, { permissions: { camera: 'denied' } });
  const { page } = device;
  await openFromProfile(page, 'photos');
  await page.getByRole('button', { name: t('photos.add') }).click();
  await page.getByRole('button', { name: t('photos.take') }).click();

  const sheet = page.getByRole('dialog', { name: t('media.cameraDeniedTitle') });
  await device.pickFile(photo, () =>
    sheet.getByRole('button', { name: t('media.chooseFromLibrary') }).click(),
  );

  await expect(page.getByTestId('photo-notes')).toContainText(t('photos.note.front_baseline'), {
    timeout: JOB_TIMEOUT_MS,
  });
  await expect(page.getByTestId('future-you')).toContainText('76.5');
});

test('the comparison shows the photo chosen as before', async ({ openApp }) => {
  const account = await createAccount();
  for (const date of ['2026-01-01', '2026-02-01', '2026-02-15']) {
    await seedMedia(account, 'photo_before.jpg', { date });
  }
  const { page } = await openApp(account);
  await openFromProfile(page, 'photos');
  await page.getByRole('button', { name: t('photos.compare.title') }).click();

  await page.getByRole('radio', { name: t('photos.photoLabel', { date: 'Feb 1, 2026' }) }).click();

  await expect(page.getByText(t('common.dayCount', { count: 14 }))).toBeVisible();
});

test('offline, photo check-ins need a connection', async ({ openApp }) => {
  const device = await openApp(await createAccount());
  await openFromProfile(device.page, 'photos');

  await device.setOffline(true);

  await expect(device.page.getByRole('heading', { name: t('common.offline.title') })).toBeVisible();
});
