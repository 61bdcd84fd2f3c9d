import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Resolves once `url` answers with a 2xx status. The polling does not keep the process alive. */
export async function waitForUrl(url: string): Promise<void> {
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
