import { execFileSync, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../../../dev/scripts/commands';
import { waitForUrl } from '../../../dev/scripts/waitForUrl';
import type { AuthSession } from '../../../src/api/api.generated';
import { TestPhone } from './TestPhone';
import type { SendRequest } from './TestPhone';

const START_TIMEOUT_MS = 120_000;
const PASSWORD = 'integration-test-password';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The real API on a temporary database, and the phones that talk to it. */
export class TestServer {
  apiUrl = '';
  readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'ironline-integration-'));
  private process: ChildProcess | null = null;
  private phones: TestPhone[] = [];
  private readonly processOptions = {
    cwd: path.join(REPOSITORY_ROOT, 'server'),
    env: {
      ...process.env,
      DATABASE_URL: `sqlite:///${path.join(this.dataDirectory, 'ironline.db')}`,
      MEDIA_DIRECTORY: path.join(this.dataDirectory, 'media'),
      SECRET_KEY: 'integration-test-secret-key-of-sufficient-length',
    },
  };

  async start(): Promise<void> {
    this.apiUrl ||= `http://127.0.0.1:${await findFreePort()}`;
    const args = ['run', 'python', '-m', 'dev.serve', '--port', new URL(this.apiUrl).port];
    this.process = spawn('poetry', args, { ...this.processOptions, stdio: 'inherit' });
    await waitForUrl(`${this.apiUrl}/health`);
  }

  async stop(): Promise<void> {
    if (!this.process) return;
    this.process.kill();
    await once(this.process, 'exit');
    this.process = null;
  }

  /** Runs the production backup command, which needs every required setting. */
  runBackupCommand(command: 'create' | 'restore', backupName: string): void {
    const backupDirectory = path.join(this.dataDirectory, backupName);
    const env = {
      ...this.processOptions.env,
      REDIS_URL: 'redis://127.0.0.1:1',
      POSE_MODEL_DIRECTORY: this.dataDirectory,
      OPERATOR_EMAIL: 'operator@example.com',
      SMTP_HOST: '127.0.0.1',
      SMTP_SENDER: 'ironline@example.com',
    };
    const args = ['run', 'python', '-m', 'ironline.backups', command, backupDirectory];
    execFileSync('poetry', args, { ...this.processOptions, env });
  }

  async request(method: string, route: string, token: string, body?: unknown) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const response = await fetch(this.apiUrl + route, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}`);
    return response.status === 204 ? null : response.json();
  }

  signUp(): Promise<AuthSession> {
    return this.request('POST', '/auth/signup', '', {
      email: `${randomUUID()}@example.com`,
      password: PASSWORD,
    });
  }

  logIn({ email }: AuthSession): Promise<AuthSession> {
    return this.request('POST', '/auth/login', '', { email, password: PASSWORD });
  }

  deleteAccount({ token }: AuthSession): Promise<null> {
    return this.request('DELETE', '/account', token, { password: PASSWORD });
  }

  /** Returns a new phone that is signed in to `session` and has pulled everything. */
  async createPhone(session: AuthSession, send?: SendRequest): Promise<TestPhone> {
    const phone = new TestPhone(this.apiUrl, send);
    this.phones.push(phone);
    await phone.launch();
    await phone.signIn(session);
    return phone;
  }

  killPhones(): void {
    for (const phone of this.phones.splice(0)) phone.kill();
  }
}

/** Runs a server for the tests of the calling file. */
export function setUpTestServer(): TestServer {
  const server = new TestServer();
  beforeAll(() => server.start(), START_TIMEOUT_MS);
  afterEach(() => server.killPhones());
  afterAll(async () => {
    await server.stop();
    rmSync(server.dataDirectory, { recursive: true });
  });
  return server;
}
