// Starts the servers of the browser tests on an empty database, until interrupted.
import concurrently from 'concurrently';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createMetroCommand,
  createPythonCommand,
  PREVIEW_DIRECTORY,
} from '../../../dev/scripts/commands';
import { API_PORT, API_URL, PREVIEW_PORT, REDIS_PORT } from './addresses';

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'ironline-e2e-'));
process.on('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));

const serverEnvironment = {
  DATABASE_URL: `sqlite:///${path.join(dataDirectory, 'ironline.db')}`,
  MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
  REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}/0`,
  PUBLIC_URL: API_URL,
};

const jobCommands = [
  {
    name: 'redis',
    command: `redis-server --bind 127.0.0.1 --port ${REDIS_PORT} --save "" --loglevel warning`,
    cwd: dataDirectory,
  },
  createPythonCommand('worker', 'dev.worker', serverEnvironment),
];

const { result } = concurrently(
  [
    createPythonCommand('api', `dev.serve --host 127.0.0.1 --port ${API_PORT}`, serverEnvironment),
    // A production bundle starts several times faster than a development one.
    createMetroCommand('preview', PREVIEW_DIRECTORY, `--localhost --no-dev --port ${PREVIEW_PORT}`),
    ...(process.env.E2E_SKIP_WORKER ? [] : jobCommands),
  ],
  { killOthersOn: ['failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
