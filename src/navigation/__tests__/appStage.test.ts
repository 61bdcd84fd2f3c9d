import { createTestStore } from '../../../test/support/createTestStore';
import type { RootState } from '../../store/types';
import { selectAppStage } from '../appStage';

function buildState({ hasProfile, hasCompletedPull }: Record<string, boolean>): RootState {
  const state = createTestStore({ rows: hasProfile ? {} : { profile: [] } }).getState();
  const checkpoint = { ...state.cache.checkpoint, hasCompletedPull: Boolean(hasCompletedPull) };
  return { ...state, cache: { ...state.cache, checkpoint } };
}

test('onboarding waits for the first complete pull', () => {
  expect(selectAppStage(buildState({ hasProfile: false, hasCompletedPull: false }))).toBe(
    'awaitingPull',
  );
});

test('a pulled account without a profile is onboarded', () => {
  expect(selectAppStage(buildState({ hasProfile: false, hasCompletedPull: true }))).toBe(
    'onboarding',
  );
});

test('the tabs open as soon as the profile has arrived', () => {
  expect(selectAppStage(buildState({ hasProfile: true, hasCompletedPull: false }))).toBe(
    'signedIn',
  );
});
