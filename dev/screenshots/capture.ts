import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LANGUAGE } from '../../test/e2e/support/translate';
import { REPOSITORY_ROOT } from '../scripts/commands';

const MAX_HEIGHT = 4000;
const SETTLE_INTERVAL_MS = 200;
const MAX_SETTLE_ATTEMPT_COUNT = 5;

/** Returns how far the topmost screen or sheet can scroll. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
    while (element && !/auto|scroll/.test(getComputedStyle(element).overflowY)) {
      element = element.parentElement;
    }
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
}

/** Returns the first screenshot that equals the one before it, or the last if the page never rests. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let previous = await page.screenshot();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const current = await page.screenshot();
    if (current.equals(previous)) break;
    previous = current;
  }
  return previous;
}

/**
 * Writes `screenshots/<language>-<width>/<name>.png`. With `isFullLength`, the viewport grows until
 * the screen's scrolling content fits.
 */
export async function capture(
  page: Page,
  name: string,
  { isFullLength = false } = {},
): Promise<void> {
  const viewport = page.viewportSize();
  if (viewport === null) throw new Error('page must have a fixed viewport');
  // The pointer would leave a hover state on the last pressed control.
  await page.mouse.move(0, 0);

  let image = await takeSettledScreenshot(page);
  const overflow = isFullLength ? await measureOverflow(page) : 0;
  if (overflow > 0) {
    await page.setViewportSize({
      ...viewport,
      height: Math.min(viewport.height + overflow, MAX_HEIGHT),
    });
    image = await takeSettledScreenshot(page);
    await page.setViewportSize(viewport);
  }

  const directoryName = `${LANGUAGE}-${viewport.width}`;
  const outputPath = path.join(REPOSITORY_ROOT, 'screenshots', directoryName, `${name}.png`);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, image);
}
