import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../../../dev/scripts/commands';
import { API_URL, PREVIEW_URL } from './addresses';

const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH or the browser on PATH. Undefined selects Playwright's own download. */
function findChromium(): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The settings that the browser tests and the screenshots share. */
export const baseConfig = {
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: path.join(REPOSITORY_ROOT, 'test-results'),
  globalSetup: path.join(__dirname, 'waitForServers.ts'),
  webServer: {
    command: 'npx tsx test/e2e/support/startServers.ts',
    cwd: REPOSITORY_ROOT,
    url: `${API_URL}/health`,
    timeout: 120_000,
    reuseExistingServer: true,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
} satisfies PlaywrightTestConfig;
