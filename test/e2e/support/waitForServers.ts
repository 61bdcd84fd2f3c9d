import { waitForUrl } from '../../../dev/scripts/commands';
import { PREVIEW_URL } from './addresses';

/** Builds the bundle before the first test, so that no test's timeout includes the build. */
export default async function waitForServers(): Promise<void> {
  await waitForUrl(PREVIEW_URL);
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`${PREVIEW_URL} references no bundle`);

  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview failed to bundle: ${body.slice(0, 2000)}`);
}
