// Starts the API, a job worker, Metro for the phone and the browser preview, until Ctrl-C.
import concurrently, { type CloseEvent } from 'concurrently';
import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  createMetroCommand,
  createPythonCommand,
  PREVIEW_DIRECTORY,
  REPOSITORY_ROOT,
} from './commands';
import { waitForUrl } from './waitForUrl';

const { values: options } = parseArgs({
  options: {
    'api-port': { type: 'string', default: '8000' },
    'metro-port': { type: 'string', default: '8081' },
    'preview-port': { type: 'string', default: '8082' },
    localhost: { type: 'boolean', default: false },
    'job-stand-in': { type: 'string' },
  },
});

function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return external?.address ?? 'localhost';
}

const host = options.localhost ? 'localhost' : getNetworkAddress();
const apiUrl = `http://${host}:${options['api-port']}`;
const previewUrl = `http://localhost:${options['preview-port']}`;

async function printAddresses(): Promise<void> {
  await Promise.all([
    waitForUrl(`http://127.0.0.1:${options['api-port']}/health`),
    waitForUrl(previewUrl),
  ]);
  const loginPath = path.join(REPOSITORY_ROOT, 'server/dev/seed/demo_login.json');
  const login = JSON.parse(readFileSync(loginPath, 'utf8'));
  console.log(`
  Browser preview  ${previewUrl}
  Phone (Metro)    exp://${host}:${options['metro-port']}
  API              ${apiUrl}
  Demo login       ${login.email} / ${login.password}
`);
}

const bindAddress = options.localhost ? '127.0.0.1' : '0.0.0.0';
const standInOption = options['job-stand-in'] ? ` --stand-in ${options['job-stand-in']}` : '';
const appEnvironment = { EXPO_PUBLIC_API_HOST: host, EXPO_PUBLIC_API_PORT: options['api-port'] };

const { commands, result } = concurrently(
  [
    createPythonCommand(
      'api',
      `dev.serve --host ${bindAddress} --port ${options['api-port']} --seed`,
      { PUBLIC_URL: apiUrl },
    ),
    // Without Redis, the worker prints one line and exits with status 0.
    createPythonCommand('worker', `dev.worker${standInOption}`),
    createMetroCommand(
      'preview',
      PREVIEW_DIRECTORY,
      `--localhost --port ${options['preview-port']}`,
      appEnvironment,
    ),
    {
      ...createMetroCommand(
        'phone',
        REPOSITORY_ROOT,
        `--port ${options['metro-port']} ${options.localhost ? '--localhost' : ''}`,
        appEnvironment,
      ),
      // Expo prints its QR code and reads its shortcuts only when it has the terminal.
      raw: true,
    },
  ],
  { killOthersOn: ['failure'], prefixColors: 'auto' },
);

// With the terminal, Expo receives Ctrl-C as a key press and exits alone, with status 0.
commands.at(-1)?.close.subscribe(() => commands.forEach((command) => command.kill('SIGINT')));

void printAddresses();
result.catch((events: CloseEvent[]) => {
  process.exitCode = events.some(({ exitCode, killed }) => exitCode !== 0 && !killed) ? 1 : 0;
});
