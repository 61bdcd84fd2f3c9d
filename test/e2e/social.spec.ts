import { fillField, pressButton } from './support/accountActions';
import { expect, t, test } from './support/fixtures';
import {
  createCrew,
  createGym,
  createLifter,
  logWorkoutToday,
  openFirstCrew,
  openSocial,
} from './support/social';

test('a heart appears on a second phone without a refresh', async ({ openApp }) => {
  const [alex, maya] = await Promise.all([createLifter('Alex'), createLifter('Maya')]);
  await createCrew('Dawn Patrol', alex, [maya]);
  const heartId = `heart-${await logWorkoutToday(maya)}`;
  const [giver, receiver] = await Promise.all([openApp(alex), openApp(maya)]);
  await Promise.all([openFirstCrew(giver.page), openFirstCrew(receiver.page)]);
  await expect(receiver.page.getByTestId(heartId)).toHaveAccessibleName('0 hearts');

  await giver.page.getByTestId(heartId).click();

  await expect(receiver.page.getByTestId(heartId)).toHaveAccessibleName('1 heart');
});

test('a request badges the recipient’s tab, and accepting it shares the contact line', async ({
  openApp,
}) => {
  const gym = createGym();
  const [alex, maya] = await Promise.all([createLifter('Alex', gym), createLifter('Maya', gym)]);
  await maya.request('PATCH', '/partner-settings', { contactLine: '@maya.lifts' });
  const [sender, recipient] = await Promise.all([openApp(alex), openApp(maya)]);
  await openSocial(sender.page, 'partners');
  await sender.page.getByTestId('partner-card').click();

  await pressButton(sender.page, t('partners.link.request'));
  await expect(recipient.page.getByTestId('tab-Social')).toContainText('1');
  await openSocial(recipient.page, 'partners');
  await pressButton(recipient.page, t('partners.link.accept'));

  await expect(sender.page.getByText('@maya.lifts')).toBeVisible();
});

test('a lifter joins a crew with its code in lower case, then leaves', async ({ openApp }) => {
  const [alex, maya] = await Promise.all([createLifter('Alex'), createLifter('Maya')]);
  const { inviteCode } = await createCrew('Dawn Patrol', maya);
  const { page } = await openApp(alex);
  await openSocial(page, 'crews');

  await pressButton(page, t('crews.join.title'));
  await fillField(page, t('crews.invite.code'), inviteCode.toLowerCase());
  await pressButton(page, t('crews.join.submit'));
  await expect(page.getByTestId('leaderboard-row')).toHaveCount(2);
  await pressButton(page, t('crews.members.open'));
  await pressButton(page, t('crews.leave.action'));
  await page.getByTestId('confirm-button').click();

  await expect(page.getByText(t('crews.empty.message'))).toBeVisible();
});

test('a blocked lifter leaves the list', async ({ openApp }) => {
  const gym = createGym();
  const [alex] = await Promise.all([createLifter('Alex', gym), createLifter('Maya', gym)]);
  const { page } = await openApp(alex);
  await openSocial(page, 'partners');
  await page.getByTestId('partner-card').click();

  await pressButton(page, t('social.lifterActions', { name: 'Maya' }));
  await pressButton(page, t('social.block.action'));
  await page.getByTestId('confirm-button').click();

  await expect(page.getByText(t('partners.empty.title'))).toBeVisible();
});

test('both sections need a connection and recover by themselves', async ({ openApp }) => {
  const alex = await createLifter('Alex', createGym());
  const device = await openApp(alex);
  const { page } = device;
  await openSocial(page, 'partners');
  await expect(page.getByText(t('partners.nearby'))).toBeVisible();
  const offlineTitle = page.getByRole('heading', { name: t('common.offline.title') });

  await device.setOffline(true);
  await expect(offlineTitle).toBeVisible();
  await openSocial(page, 'crews');
  await expect(offlineTitle).toBeVisible();
  await createCrew('Dawn Patrol', alex);
  await device.setOffline(false);

  await expect(page.getByTestId('crew-card')).toContainText('Dawn Patrol');
});
