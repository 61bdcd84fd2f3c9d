import { expect } from '@playwright/test';

import { PREVIEW_URL } from './addresses';

const START_TIMEOUT_MS = 120_000;

/** Builds the bundle before the first test, so that no test's timeout includes the build. */
export default async function waitForServers(): Promise<void> {
  await expect(() => fetch(PREVIEW_URL)).toPass({ timeout: START_TIMEOUT_MS });
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`${PREVIEW_URL} references no bundle`);

  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview failed to bundle: ${body.slice(0, 2000)}`);
}
