import { buildWorkout } from '../../builders/rows';
import { pressButton } from '../support/accountActions';
import { createAccount, expect, test } from '../support/fixtures';
import { answerCheckin } from '../support/recoveryActions';

test('acceptance check 10: 5 h of sleep, quality 2 and soreness 4 give readiness 0 and a deload', async ({
  openApp,
}) => {
  const { page } = await openApp(await createAccount({ profile: { mode: 'sharp' } }));

  await pressButton(page, 'Check in');
  await answerCheckin(page, { sleepHours: 5, sleepQuality: 2, soreness: 4 });
  await pressButton(page, 'Done');

  const modeCard = page.getByTestId('mode-card');
  await expect(modeCard.getByLabel('Readiness 0 of 100')).toHaveText('0');
  await expect(modeCard).toContainText('Deload today');
});

test('acceptance check 11: 3 training days in each of 3 weeks give a streak of 3 weeks', async ({
  openApp,
}) => {
  const days = ['01', '03', '05', '08', '10', '12', '15', '17', '19'];
  const account = await createAccount({
    profile: { mode: 'consistency' },
    workout: days.map((day) => buildWorkout(`2026-06-${day}`)),
  });

  const { page } = await openApp(account, { now: new Date('2026-06-20T12:00:00') });

  await expect(page.getByTestId('streak')).toHaveAccessibleName('Streak: 3 weeks');
});
