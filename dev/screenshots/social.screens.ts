import type { Page } from '@playwright/test';

import type { Account } from '../../test/e2e/support/Account';
import { fillField, goBack, pressButton } from '../../test/e2e/support/accountActions';
import { createAccount, t, test } from '../../test/e2e/support/fixtures';
import {
  createGym,
  createLifter,
  openFirstCrew,
  openSocial,
  requestPartner,
} from '../../test/e2e/support/social';
import { capture } from './capture';
import { createSocialScene } from './socialScene';

async function openProfile(page: Page, name: string): Promise<void> {
  await page.getByTestId('partner-card').filter({ hasText: name, visible: true }).click();
  await page.getByTestId('compatibility').waitFor();
}

test.describe('with partners and crews', () => {
  let viewer: Account;
  test.beforeAll(async () => {
    viewer = await createSocialScene();
  });

  test('partners', async ({ openApp }) => {
    const { page } = await openApp(viewer);
    await page.getByText(t('social.home.bestMatch')).waitFor();
    await capture(page, 'social-home');
    await openSocial(page, 'partners');
    await page.getByTestId('partner-card').first().waitFor();
    await capture(page, 'social-partners');

    await openProfile(page, 'Maya');
    await capture(page, 'social-profile', { isFullLength: true });
    await goBack(page);
    await openProfile(page, 'Sofia');
    await capture(page, 'social-profile-no-match');
    await pressButton(page, t('social.lifterActions', { name: 'Sofia Nunes' }));
    await capture(page, 'social-lifter-menu');
    await pressButton(page, t('social.report.action'));
    await capture(page, 'social-report');
  });

  test('partner links', async ({ openApp }) => {
    const { page } = await openApp(viewer);
    await openSocial(page, 'partners');
    await page.getByTestId('partner-links-accepted').click();
    await capture(page, 'social-links-accepted');
    await openProfile(page, 'Noor');
    await capture(page, 'social-profile-accepted', { isFullLength: true });
    await goBack(page);
    await page.getByRole('tab', { name: t('partners.lists.sent.title') }).click();
    await openProfile(page, 'Tomas');
    await capture(page, 'social-profile-sent');
  });

  test('crews', async ({ openApp }) => {
    const { page } = await openApp(viewer);
    await openSocial(page, 'crews');
    await page.getByTestId('crew-card').first().waitFor();
    await capture(page, 'social-crews');
    await openFirstCrew(page);
    await page.getByTestId('feed-row').first().waitFor();
    await capture(page, 'social-crew', { isFullLength: true });
    await page.getByRole('button', { name: /Pull day/ }).click();
    await page.getByText(t('social.sets'), { exact: true }).waitFor();
    await capture(page, 'social-shared-workout');
    await goBack(page);
    await pressButton(page, t('crews.members.open'));
    await capture(page, 'social-crew-members', { isFullLength: true });
    await pressButton(page, t('crews.delete.action'));
    await capture(page, 'social-crew-delete');
  });
});

test('partner setup', async ({ openApp }) => {
  const account = await createAccount({ profile: { mode: 'train_together' } });
  const { page } = await openApp(account, { refusedPrompts: ['location'] });
  await page.getByText(t('social.home.crewHint')).waitFor();
  await capture(page, 'social-home-empty');
  await openSocial(page, 'partners');
  const cityField = page.getByRole('searchbox');
  await cityField.waitFor();
  await capture(page, 'social-setup-location');
  await pressButton(page, t('gymLocation.useLocation'));
  await capture(page, 'social-location-permission');
  await pressButton(page, t('common.continue'));
  await cityField.fill('Xqzzyville');
  await page.getByText(t('gymLocation.unknownCity', { query: 'Xqzzyville' })).waitFor();
  await capture(page, 'social-location-denied');
  await cityField.fill('springfield');
  const area = t('gymLocation.area', { region: 'Oregon', country: 'United States' });
  await page.getByText(area).waitFor();
  await capture(page, 'social-city-results');
  await page.getByText(area).click();
  await page.getByText(t('partners.setup.hiddenTitle')).waitFor();
  await capture(page, 'social-setup-hidden');
  await pressButton(page, t('partners.setup.start'));
  await capture(page, 'social-consent');
  await pressButton(page, t('partners.consent.agree'));
  await page.getByText(t('partners.empty.title')).waitFor();
  await capture(page, 'social-partners-empty');
});

test('partner settings', async ({ openApp }) => {
  const gym = createGym();
  const [viewer, blocked] = await Promise.all([
    createLifter('Alex', gym),
    createLifter('Rex Miller', gym),
  ]);
  await viewer.request('POST', '/blocks', { userId: blocked.userId });
  const { page } = await openApp(viewer);
  await openSocial(page, 'partners');
  await pressButton(page, t('partners.settings.title'));
  await page.getByText('Rex Miller').waitFor();
  await capture(page, 'social-settings');
  await page.getByText(t('partners.contact.title')).click();
  await capture(page, 'social-contact-line');
  await pressButton(page, t('common.close'));
  await page.getByText(t('gymLocation.devicePosition')).click();
  await capture(page, 'social-gym-location');
});

test('incoming, declined and hidden lifters', async ({ openApp }) => {
  const gym = createGym();
  const [viewer, sender] = await Promise.all([
    createLifter('Alex', gym),
    createLifter('Lena Berg', gym),
  ]);
  await requestPartner(sender, viewer);
  const { page } = await openApp(viewer);
  await openSocial(page, 'partners');
  await page.getByText(t('partners.link.incoming', { name: 'Lena Berg' })).click();
  await page.getByTestId('compatibility').waitFor();
  await capture(page, 'social-profile-incoming');

  await sender.request('DELETE', `/partner-links/${viewer.userId}`);
  await requestPartner(viewer, sender);
  await sender.request('POST', '/partner-links', { userId: viewer.userId, action: 'decline' });
  await page.getByText(t('partners.errors.request_declined')).waitFor();
  await capture(page, 'social-profile-declined');

  await sender.request('POST', '/blocks', { userId: viewer.userId });
  await page.getByText(t('social.unavailable.title')).waitFor();
  await capture(page, 'social-profile-unavailable');
});

test('first crew', async ({ openApp }) => {
  const { page } = await openApp(await createLifter('Alex'));
  await openSocial(page, 'crews');
  await page.getByText(t('crews.empty.message')).waitFor();
  await capture(page, 'social-crews-empty');
  await pressButton(page, t('crews.join.title'));
  await fillField(page, t('crews.invite.code'), 'ABCD 0000');
  await pressButton(page, t('crews.join.submit'));
  await page.getByText(t('crews.errors.invalid_invite_code')).waitFor();
  await capture(page, 'social-join-error');
  await fillField(page, t('crews.invite.code'), '');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('crews.create.title'));
  await fillField(page, t('crews.name'), 'Night Shift');
  await pressButton(page, t('crews.create.submit'));
  await page.getByText(t('social.noWorkouts')).waitFor();
  await capture(page, 'social-crew-new');
});

test('loading, error and offline', async ({ openApp }) => {
  const device = await openApp(await createLifter('Alex', createGym()));
  const { page } = device;
  await page.route('**/partners?*', () => {});
  await page.route('**/crews', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await openSocial(page, 'partners');
  await capture(page, 'social-loading');
  await openSocial(page, 'crews');
  await page.getByText(t('common.errorTitle')).waitFor();
  await capture(page, 'social-error');
  await device.setOffline(true);
  await capture(page, 'social-offline');
});
