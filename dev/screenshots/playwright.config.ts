import { defineConfig } from '@playwright/test';

import { baseConfig, PHONE_VIEWPORT } from '../../test/e2e/support/baseConfig';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 680 };

const width = Number(process.env.SCREENSHOT_WIDTH ?? PHONE_VIEWPORT.width);
const { height } = width > SMALL_PHONE_VIEWPORT.width ? PHONE_VIEWPORT : SMALL_PHONE_VIEWPORT;

export default defineConfig(baseConfig, {
  testMatch: '*.screens.ts',
  timeout: 180_000,
  use: {
    viewport: { width, height },
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2),
  },
});
