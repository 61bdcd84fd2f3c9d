import { useLayoutEffect, useState } from 'react';

import { MS_PER_SECOND } from '../../../domain/dates';
import { useIsAppActive } from './useIsAppActive';

/** Returns the current time, and renders again on each whole second counted from `referenceMs`. */
export function useNowMs(referenceMs: number): number {
  const isAppActive = useIsAppActive();
  const [nowMs, setNowMs] = useState(Date.now);

  useLayoutEffect(() => {
    if (!isAppActive) return;
    let timeout: ReturnType<typeof setTimeout>;
    function updateTime(): void {
      const currentMs = Date.now();
      setNowMs(currentMs);
      const delayMs = (((referenceMs - currentMs) % MS_PER_SECOND) + MS_PER_SECOND) % MS_PER_SECOND;
      timeout = setTimeout(updateTime, delayMs || MS_PER_SECOND);
    }
    updateTime();
    return () => clearTimeout(timeout);
  }, [isAppActive, referenceMs]);

  return nowMs;
}
