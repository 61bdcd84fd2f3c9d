import { randomUUID } from 'node:crypto';

import type { AuthSession, SyncResponse } from '../../../src/api/api.generated';
import { LIMITS } from '../../../src/domain/limits.generated';
import type { Entity, RowsByEntity } from '../../../src/store/rows/entities';
import { toWireOperation } from '../../../src/store/sync/wireFormat';
import { API_URL } from './addresses';

const PASSWORD = 'browser-test-password';
const OPERATIONS_PER_REQUEST = LIMITS.syncOperationCount.max;

async function requestJson<Body>(method: string, path: string, body?: unknown, token?: string) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return (text === '' ? undefined : JSON.parse(text)) as Body;
}

/** A user of the test server, driven through the API. */
export class Account {
  readonly password = PASSWORD;
  readonly userId: string;
  readonly email: string;

  private constructor(readonly session: AuthSession) {
    this.userId = session.userId;
    this.email = session.email;
  }

  static async signUp(): Promise<Account> {
    const credentials = {
      email: `lifter-${randomUUID().slice(0, 8)}@example.com`,
      password: PASSWORD,
    };
    return new Account(await requestJson<AuthSession>('POST', '/auth/signup', credentials));
  }

  /** Sends an authenticated JSON request. Throws on a status other than 2xx. */
  request<Body = unknown>(method: string, path: string, body?: unknown): Promise<Body> {
    return requestJson<Body>(method, path, body, this.session.token);
  }

  /** Saves new `rows`. Throws if the server does not apply one. */
  async saveRows<Name extends Entity>(entity: Name, rows: RowsByEntity[Name][]): Promise<void> {
    const operations = rows.map((row) =>
      toWireOperation({
        id: randomUUID(),
        entity,
        rowId: row.id,
        row,
        baseVersion: 0,
        baseOperationId: null,
      }),
    );
    for (let index = 0; index < operations.length; index += OPERATIONS_PER_REQUEST) {
      const { results } = await this.request<SyncResponse>('POST', '/sync', {
        cursor: null,
        operations: operations.slice(index, index + OPERATIONS_PER_REQUEST),
      });
      const failure = results.find(({ status }) => status !== 'applied');
      if (failure) throw new Error(`Saving a ${entity} row failed: ${JSON.stringify(failure)}`);
    }
  }

  /** Returns the rows of `entity` that the server holds. */
  async fetchRows<Name extends Entity>(entity: Name): Promise<RowsByEntity[Name][]> {
    const changes: SyncResponse['changes'] = [];
    let page: SyncResponse | undefined;
    do {
      const body: unknown = { cursor: page?.cursor ?? null, operations: [] };
      page = await this.request<SyncResponse>('POST', '/sync', body);
      changes.push(...page.changes);
    } while (page.hasMore);
    return changes
      .filter((change) => change.entity === entity && change.row !== null)
      .map((change) => change.row as RowsByEntity[Name]);
  }
}
