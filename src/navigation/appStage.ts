import { selectProfile } from '../store/rows/selectors';
import { selectSessionStatus } from '../store/session/selectors';
import { selectHasCompletedPull } from '../store/sync/selectors';
import type { RootState } from '../store/types';

type AppStage =
  'starting' | 'signedOut' | 'loadFailed' | 'awaitingPull' | 'onboarding' | 'signedIn';

/** Onboarding waits for a complete pull, because it would replace a profile on the server. */
export function selectAppStage(state: RootState): AppStage {
  const status = selectSessionStatus(state);
  if (status === 'loading') return 'starting';
  if (status !== 'ready') return status;
  if (selectProfile(state) !== null) return 'signedIn';
  return selectHasCompletedPull(state) ? 'onboarding' : 'awaitingPull';
}
