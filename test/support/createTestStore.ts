import { toLocalDate } from '../../src/domain/dates';
import type { LocalDate } from '../../src/domain/types';
import type { Services } from '../../src/services/types';
import { buildChangedPartitions } from '../../src/store/cache/partitions';
import type { CachedRow } from '../../src/store/cache/partitions';
import { createStore } from '../../src/store/createStore';
import type { AppStore } from '../../src/store/createStore';
import type { Entity, Row, RowsByEntity } from '../../src/store/rows/entities';
import { buildProfile } from '../builders/rows';
import { createFakeServices } from '../fakes/createFakeServices';

export const TEST_USER_ID = '11111111-1111-4111-8111-111111111111';

export type TestRows = { [E in Entity]?: readonly RowsByEntity[E][] };

export interface TestStoreOptions {
  /** Rows that the server has already returned. A default profile is included. */
  rows?: TestRows;
  today?: LocalDate;
  services?: Services;
}

export function toCachedRows(rows: TestRows): CachedRow[] {
  return (Object.entries(rows) as [Entity, Row[]][])
    .flatMap(([entity, entityRows]) => entityRows.map((row) => ({ entity, rowId: row.id, row })))
    .map((rowState, index) => ({ ...rowState, version: index + 1 }));
}

/** Returns a signed-in, fully pulled store. It saves to `services.storage` and never syncs. */
export function createTestStore({
  rows = {},
  today = toLocalDate(Date.now()),
  services = createFakeServices(),
}: TestStoreOptions = {}): AppStore {
  const cachedRows = toCachedRows({ profile: [buildProfile(TEST_USER_ID)], ...rows });
  const cursor = { epoch: 'test', version: cachedRows.length };
  return createStore(services, {
    clock: { today },
    session: {
      status: 'ready',
      account: {
        userId: TEST_USER_ID,
        email: 'alex@example.com',
        token: 'token',
        tokenDate: today,
      },
    },
    cache: {
      partitions: buildChangedPartitions({}, cachedRows),
      checkpoint: { cursor, hasCompletedPull: true, statsUploadKey: null },
    },
  });
}
