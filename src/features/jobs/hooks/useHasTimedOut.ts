import { useEffect, useState } from 'react';

import { useAppSelector } from '../../../store/hooks';

const JOB_TIMEOUT_MS = 120_000;

/**
 * Returns whether `attemptKey` has stayed the same, and not null, for 2 minutes in the foreground.
 * The app cannot poll in the background, so a return to the foreground restarts the timer.
 */
export function useHasTimedOut(attemptKey: string | null): boolean {
  const isAppActive = useAppSelector((state) => state.connection.isAppActive);
  const [timedOutKey, setTimedOutKey] = useState<string | null>(null);

  useEffect(() => {
    if (attemptKey === null || !isAppActive) return;
    const timeout = setTimeout(() => setTimedOutKey(attemptKey), JOB_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [attemptKey, isAppActive]);

  return attemptKey !== null && attemptKey === timedOutKey;
}
