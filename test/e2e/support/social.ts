import type { Page } from '@playwright/test';

import { buildSet, buildWorkout } from '../../builders/rows';
import type { CrewDetail, CrewReference, Tier } from '../../../src/api/api.generated';
import { toLocalDate } from '../../../src/domain/dates';
import { MUSCLE_GROUPS } from '../../../src/domain/types';
import type { WorkoutSession } from '../../../src/domain/types';
import type { Coordinates } from '../../../src/services/location';
import type { Account } from './Account';
import { createAccount, t } from './fixtures';

const KM_PER_LATITUDE_DEGREE = 111.2;

/** Returns a gym far from those of other tests, which share the database. */
export function createGym(): Coordinates {
  return { latitude: -50 - Math.random() * 30, longitude: Math.random() * 360 - 180 };
}

export function moveNorth(gym: Coordinates, distanceKm: number): Coordinates {
  return { ...gym, latitude: gym.latitude + distanceKm / KM_PER_LATITUDE_DEGREE };
}

export async function enableDiscovery(account: Account, gym: Coordinates): Promise<void> {
  await account.request('PUT', '/gym-location', gym);
  await account.request('PATCH', '/partner-settings', { isDiscoverable: true });
}

export async function createLifter(displayName: string, gym?: Coordinates): Promise<Account> {
  const account = await createAccount({ profile: { displayName } });
  if (gym) await enableDiscovery(account, gym);
  return account;
}

/** Stores scores for a lifter who never opens the app. `weightsKg` follows MUSCLE_GROUPS. */
export async function uploadScores(
  account: Account,
  weightsKg: number[],
  currentTier: Tier | null,
): Promise<void> {
  const { cursor } = await account.request<{ cursor: unknown }>('POST', '/sync', {
    cursor: null,
    operations: [],
  });
  await account.request('PUT', '/stats', {
    cursor,
    date: toLocalDate(Date.now()),
    personalRecords: [],
    dotsSnapshots: [],
    muscleScores: MUSCLE_GROUPS.map((muscleGroup, index) => ({
      muscleGroup,
      avgWorkingKg: weightsKg[index] ?? 0,
      exerciseCount: weightsKg[index] ? 3 : 0,
      setCount: weightsKg[index] ? 30 : 0,
      confidence: 'high',
    })),
    currentTier,
    weeklyFrequency: 3.5,
  });
}

export async function requestPartner(sender: Account, recipient: Account): Promise<void> {
  await sender.request('POST', '/partner-links', { userId: recipient.userId, action: 'request' });
}

export async function createCrew(
  name: string,
  owner: Account,
  members: Account[] = [],
): Promise<CrewDetail> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { id } = await owner.request<CrewReference>('POST', '/crews', { name, timeZone });
  const crew = await owner.request<CrewDetail>('GET', `/crews/${id}`);
  for (const member of members)
    await member.request('POST', '/crews/join', { inviteCode: crew.inviteCode });
  return crew;
}

/** Saves a workout dated today and returns its id. Call it after joining, or the feed omits it. */
export async function logWorkoutToday(
  account: Account,
  fields: Partial<WorkoutSession> = {},
): Promise<string> {
  const workout = buildWorkout(toLocalDate(Date.now()), { squat: [buildSet(100, 5)] }, fields);
  await account.saveRows('workout', [workout]);
  return workout.id;
}

export async function openSocial(page: Page, segment: 'partners' | 'crews'): Promise<void> {
  await page.getByTestId('tab-Social').click();
  await page.getByRole('tab', { name: t(`${segment}.title`), exact: true }).click();
}

export async function openFirstCrew(page: Page): Promise<void> {
  await openSocial(page, 'crews');
  await page.getByTestId('crew-card').first().click();
}
