import { toLocalDate } from '../../src/domain/dates';
import type { WorkoutSession } from '../../src/domain/types';
import { buildId, buildSet, buildWorkout, buildWorkoutExercise } from '../../test/builders/rows';
import type { Account } from '../../test/e2e/support/Account';
import { createAccount } from '../../test/e2e/support/fixtures';
import {
  createCrew,
  createGym,
  createLifter,
  enableDiscovery,
  logWorkoutToday,
  moveNorth,
  requestPartner,
  uploadScores,
} from '../../test/e2e/support/social';

const NEARBY_LIFTERS = [
  { name: 'Maya Kim', km: 2, tier: 'intermediate', weightsKg: [112, 96, 74, 47, 31, 38] },
  { name: 'Jonas Thiel', km: 4, tier: 'advanced', weightsKg: [140, 104, 96, 55, 36, 40] },
  { name: 'Diego Luna', km: 9, tier: 'novice', weightsKg: [80, 62, 55, 30, 22, 25] },
  { name: 'Lena Berg', km: 3, tier: 'intermediate', weightsKg: [110, 82, 70, 42, 28, 33] },
  { name: 'Tomas Reis', km: 7, tier: 'elite', weightsKg: [170, 130, 120, 70, 45, 50] },
  { name: 'Noor Haddad', km: 5, tier: 'intermediate', weightsKg: [115, 85, 75, 44, 30] },
  { name: 'Priya Rao', km: 1, tier: 'intermediate', weightsKg: [100, 72, 64, 38, 26, 30] },
  { name: 'Sofia Nunes', km: 12, tier: null, weightsKg: [50, 35] },
] as const;

type NearbyName = (typeof NEARBY_LIFTERS)[number]['name'];

function buildSessionFields(
  name: string,
  exerciseIds: string[],
  weightKg: number,
): Partial<WorkoutSession> {
  const sets = [
    buildSet(weightKg / 2, 8, { isWarmup: true }),
    ...Array(3).fill(buildSet(weightKg, 8)),
  ];
  return { name, exercises: exerciseIds.map((id) => buildWorkoutExercise(id, sets)) };
}

async function createViewer(): Promise<Account> {
  return createAccount({
    profile: { displayName: 'Alex Morgan', mode: 'train_together' },
    workout: [
      buildWorkout(
        toLocalDate(Date.now()),
        {
          squat: Array(4).fill(buildSet(120, 5)),
          barbell_row: Array(3).fill(buildSet(90, 8)),
          bench_press: Array(3).fill(buildSet(82.5, 8)),
          overhead_press: Array(3).fill(buildSet(47.5, 8)),
          ez_bar_bicep_curl: Array(3).fill(buildSet(32.5, 10)),
          cable_crunch: Array(3).fill(buildSet(35, 12)),
        },
        { name: 'Full body' },
      ),
    ],
  });
}

/** Returns a lifter with candidates nearby, a link of each kind, and two crews. */
export async function createSocialScene(): Promise<Account> {
  const gym = createGym();
  const viewer = await createViewer();
  await enableDiscovery(viewer, gym);
  await uploadScores(viewer, [120, 90, 82.5, 47.5, 32.5, 35], null);
  const lifters = {} as Record<NearbyName, Account>;
  for (const { name, km } of NEARBY_LIFTERS) {
    lifters[name] = await createLifter(name, moveNorth(gym, km));
  }
  const {
    'Maya Kim': maya,
    'Jonas Thiel': jonas,
    'Diego Luna': diego,
    'Noor Haddad': noor,
  } = lifters;

  await requestPartner(lifters['Lena Berg'], viewer);
  await requestPartner(viewer, lifters['Tomas Reis']);
  await requestPartner(viewer, noor);
  await requestPartner(noor, viewer);
  await noor.request('PATCH', '/partner-settings', { contactLine: '@noor.lifts' });
  await logWorkoutToday(noor, buildSessionFields('Upper body', ['bench_press'], 75));

  await createCrew('Dawn Patrol', viewer, [maya, jonas, diego]);
  await createCrew('Lunch Lifters', lifters['Priya Rao'], [viewer]);
  const pullId = await logWorkoutToday(
    maya,
    buildSessionFields('Pull day', ['deadlift', 'barbell_row'], 95),
  );
  const legsId = await logWorkoutToday(
    jonas,
    buildSessionFields('Legs', ['squat', 'leg_press'], 140),
  );
  for (const giver of [viewer, jonas, diego])
    await giver.request('POST', '/hearts', { sessionId: pullId });
  for (const giver of [maya, diego]) await giver.request('POST', '/hearts', { sessionId: legsId });
  await diego.saveRows('activeWorkout', [
    { id: buildId(), date: toLocalDate(Date.now()), startedAtMs: Date.now() },
  ]);

  for (const { name, tier, weightsKg } of NEARBY_LIFTERS)
    await uploadScores(lifters[name], [...weightsKg], tier);
  return viewer;
}
