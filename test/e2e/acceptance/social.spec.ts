import type { Stats } from '../../../src/api/api.generated';
import { toLocalDate } from '../../../src/domain/dates';
import { CATALOG_EXERCISES } from '../../../src/domain/exercises/catalog';
import { MUSCLE_GROUPS } from '../../../src/domain/types';
import { buildSet, buildWorkout } from '../../builders/rows';
import type { Account } from '../support/Account';
import { pressButton } from '../support/accountActions';
import { createAccount, expect, t, test } from '../support/fixtures';
import {
  createCrew,
  createGym,
  createLifter,
  enableDiscovery,
  logWorkoutToday,
  openFirstCrew,
  openSocial,
} from '../support/social';

/** Creates a lifter with 3 exercises and 30 sets in every muscle group. */
function createHighConfidenceLifter(displayName: string): Promise<Account> {
  const exercises = MUSCLE_GROUPS.flatMap((group) =>
    CATALOG_EXERCISES.filter(
      ({ muscleGroup, isAssisted }) => muscleGroup === group && !isAssisted,
    ).slice(0, 3),
  );
  const sets = Array.from({ length: 10 }, () => buildSet(60, 8));
  const setsByExerciseId = Object.fromEntries(exercises.map(({ id }) => [id, sets]));
  return createAccount({
    profile: { displayName },
    workout: [buildWorkout(toLocalDate(Date.now()), setsByExerciseId)],
  });
}

async function fetchConfidences(account: Account): Promise<string[]> {
  const stats = await account.request<Stats>('GET', '/stats').catch(() => null);
  return stats?.muscleScores.map((score) => score.confidence) ?? [];
}

test('acceptance check 6: identical muscle scores at high confidence show 100%', async ({
  openApp,
}) => {
  const gym = createGym();
  const [alex, maya] = await Promise.all([
    createHighConfidenceLifter('Alex'),
    createHighConfidenceLifter('Maya'),
  ]);
  await enableDiscovery(maya, gym);
  // Each phone computes its lifter's scores and uploads them.
  const [{ page }] = await Promise.all([openApp(alex, { coordinates: gym }), openApp(maya)]);
  for (const account of [alex, maya]) {
    await expect.poll(() => fetchConfidences(account)).toEqual(Array(6).fill('high'));
  }

  await openSocial(page, 'partners');
  await pressButton(page, t('gymLocation.useLocation'));
  await pressButton(page, t('common.continue'));
  await pressButton(page, t('partners.setup.start'));
  await pressButton(page, t('partners.consent.agree'));

  await expect(page.getByTestId('partner-card')).toContainText('Maya');
  await expect(page.getByTestId('partner-card')).toContainText('100%');
});

test('acceptance check 8: one’s own heart is disabled, and two taps on a crew mate’s add one', async ({
  openApp,
}) => {
  const [alex, maya] = await Promise.all([createLifter('Alex'), createLifter('Maya')]);
  await createCrew('Dawn Patrol', alex, [maya]);
  const ownWorkoutId = await logWorkoutToday(alex);
  const workoutId = await logWorkoutToday(maya);
  const { page } = await openApp(alex);
  await openFirstCrew(page);
  const heart = page.getByTestId(`heart-${workoutId}`);
  await expect(page.getByTestId(`heart-${ownWorkoutId}`)).toBeDisabled();

  await heart.dblclick();

  await expect(page.getByTestId('leaderboard-row').first()).toContainText('Maya');
  await expect(heart).toHaveAccessibleName('You gave a heart. 1 heart');
  expect(await alex.request('GET', `/shared-workouts/${workoutId}`)).toMatchObject({
    heartCount: 1,
  });
});

test('acceptance check 9: denying location leaves a working city field', async ({ openApp }) => {
  const alex = await createLifter('Alex');
  const { page } = await openApp(alex, { refusedPrompts: ['location'] });
  await openSocial(page, 'partners');

  await pressButton(page, t('gymLocation.useLocation'));
  await pressButton(page, t('common.continue'));
  await expect(page.getByText(t('gymLocation.denied.title'))).toBeVisible();
  await page.getByRole('searchbox', { name: t('gymLocation.searchCity') }).fill('munchen');
  await page.getByRole('button', { name: 'Munich Bavaria, Germany' }).click();

  await expect(page.getByText(t('partners.setup.hiddenTitle'))).toBeVisible();
  expect(await alex.request('GET', '/partner-settings')).toMatchObject({
    gymLocation: { cityName: 'Munich' },
  });
});
