import { MODES } from '../../src/domain/types';
import { buildRecoveryCheckin } from '../../test/builders/recovery';
import { buildRoutine, buildWorkout } from '../../test/builders/rows';
import { pressButton } from '../../test/e2e/support/accountActions';
import { getDateDaysAgo } from '../../test/e2e/support/analyticsActions';
import { createAccount, t, test } from '../../test/e2e/support/fixtures';
import { buildRecentMeal } from '../../test/e2e/support/foodActions';
import { answerCheckin } from '../../test/e2e/support/recoveryActions';
import { buildTrainingHistory } from './analyticsHistory';
import { capture } from './capture';

const FULL_LENGTH = { isFullLength: true };
/** The days of June 2026 on which a week with two workouts, or one, has each status. */
const CONSISTENCY_STATES = [
  { state: 'on-track', today: '18', trainedDays: ['15', '17'] },
  { state: 'at-risk', today: '20', trainedDays: ['16'] },
  { state: 'out-of-reach', today: '21', trainedDays: ['16'] },
];

test('new account', async ({ openApp }) => {
  const { page } = await openApp(await createAccount({ profile: { mode: 'sharp' } }));
  await page.getByTestId('home-screen').waitFor();
  await capture(page, 'home-empty', FULL_LENGTH);

  await pressButton(page, t('recovery.checkIn'));
  await capture(page, 'recovery-form');
  await pressButton(page, t('recovery.seePlan'));
  await capture(page, 'recovery-form-invalid', FULL_LENGTH);
  await answerCheckin(page, { sleepHours: 5, sleepQuality: 2, soreness: 4 });
  await capture(page, 'recovery-deload', FULL_LENGTH);
});

test('every mode', async ({ openApp }) => {
  const account = await createAccount({
    profile: { weeklyTargets: [{ weekStart: '2024-01-01', dayCount: 2 }] },
    ...buildTrainingHistory(180),
    routine: [buildRoutine()],
    meal: [buildRecentMeal(0, { kcal: 1840 })],
  });
  const checkins = Array.from({ length: 27 }, (_, index) =>
    buildRecoveryCheckin(account.userId, getDateDaysAgo(index + 1), {
      sleepHours: 8,
      sleepQuality: 5 - (((index * index) % 7) % 3),
      soreness: 1 + ((index * 3) % 4),
    }),
  );
  await account.saveRows(
    'recoveryCheckin',
    checkins.filter((_, index) => index % 9 !== 5),
  );
  const device = await openApp(account);
  const { page } = device;

  for (const mode of [...MODES].reverse()) {
    await page.getByTestId('change-mode').click();
    await page.getByRole('radio', { name: t(`terms.mode.${mode}`) }).click();
    await capture(page, `home-${mode}`, FULL_LENGTH);
  }
  await device.setOffline(true);
  await capture(page, 'home-offline', FULL_LENGTH);
  await device.setOffline(false);

  await page.getByTestId('change-mode').click();
  await capture(page, 'home-mode-sheet');
  await page.getByRole('radio', { name: t('terms.mode.sharp') }).click();
  await pressButton(page, t('recovery.checkIn'));
  await answerCheckin(page, { sleepHours: 7.5, sleepQuality: 4, soreness: 1 });
  await capture(page, 'recovery-hard', FULL_LENGTH);
  await pressButton(page, t('common.done'));
  await capture(page, 'home-sharp-plan', FULL_LENGTH);
  await pressButton(page, t('home.otherWorkouts'));
  await capture(page, 'home-start-menu');
});

for (const { state, today, trainedDays } of CONSISTENCY_STATES) {
  test(`consistency ${state}`, async ({ openApp }) => {
    const workout = ['08', '10', '12', ...trainedDays].map((day) => buildWorkout(`2026-06-${day}`));
    const account = await createAccount({ workout });
    const { page } = await openApp(account, { now: new Date(`2026-06-${today}T12:00:00`) });
    await page.getByTestId('home-screen').waitFor();
    await capture(page, `home-consistency-${state}`);
  });
}
