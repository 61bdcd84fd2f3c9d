const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Returns an exponential delay, of which a random half is jitter. `failureCount` starts at 1. */
export function calculateBackoffMs(failureCount: number, random: number = Math.random()): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (delayMs * (1 + random)) / 2;
}
