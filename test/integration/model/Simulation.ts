import { randomUUID } from 'node:crypto';

import { findCachedRow } from '../../../src/store/cache/partitions';
import { selectMeals } from '../../../src/store/rows/selectors';
import { deleteRow, saveRow } from '../../../src/store/rows/thunks';
import { selectSessionStatus } from '../../../src/store/session/selectors';
import { discardRejectedEntry, resubmitRejectedEntry } from '../../../src/store/sync/rejections';
import { selectRejectedEntries } from '../../../src/store/sync/selectors';
import { buildSet, buildWorkout } from '../../builders/rows';
import { dropResponse, respondWithError, sendTwice } from '../support/networkFaults';
import type { TestPhone } from '../support/TestPhone';
import type { TestServer } from '../support/TestServer';
import { ServerModel } from './ServerModel';

const DATES = ['2026-04-30', '2026-05-01', '2026-05-20', '2026-06-10'];
const CLOCK_SKEWS_MS = [0, -400 * 86_400_000, 400 * 86_400_000];
const STORAGE_KEY_KINDS = ['/queue/', '/cache/', '/checkpoint', '2026-05'];

export interface Step {
  action: keyof Simulation['actions'];
  phoneIndex: number;
  /** Selects the row, date or variant that the action uses. */
  choice: number;
}

function pickItem<Item>(items: readonly Item[], choice: number): Item {
  return items[choice % items.length];
}

/** Returns the rows that `phone` shows, in an order that does not depend on their random ids. */
export function listRows(phone: TestPhone) {
  const rows = [...phone.workouts, ...selectMeals(phone.state)];
  return rows.sort((left, right) => left.name.localeCompare(right.name));
}

function getEntity(row) {
  return 'kcal' in row ? 'meal' : 'workout';
}

/** Two phones of one account, whose requests reach the real server and the model in one order. */
export class Simulation {
  readonly model = new ServerModel();
  readonly mismatches: string[] = [];
  readonly deletedRowIds: string[] = [];
  readonly savedRowsByName = new Map();
  phones: TestPhone[] = [];
  session;
  private lastRequest: Promise<unknown> = Promise.resolve();

  constructor(private readonly server: TestServer) {}

  readonly actions = {
    logWorkout: (phone, choice) => {
      const startedAtMs = Date.now() + pickItem(CLOCK_SKEWS_MS, choice);
      const fields = { id: randomUUID(), startedAtMs, endedAtMs: startedAtMs };
      const sets = { squat: [buildSet(choice, 5)] };
      return this.save(phone, buildWorkout(pickItem(DATES, choice), sets, fields), []);
    },
    logMeal: (phone, choice) => {
      const date = pickItem(DATES, choice);
      return this.save(
        phone,
        { id: randomUUID(), date, kcal: choice, proteinG: 0, loggedAtMs: 1 },
        [],
      );
    },
    edit: async (phone, choice) => {
      const row = pickItem(listRows(phone), choice);
      if (row) await this.save(phone, { ...row, date: pickItem(DATES, choice) }, [row.name]);
    },
    delete: async (phone, choice) => {
      const row = pickItem(listRows(phone), choice);
      if (row && (await phone.store.dispatch(deleteRow(getEntity(row), row.id))))
        this.deletedRowIds.push(row.id);
    },
    resolveRejection: async (phone, choice) => {
      const entry = pickItem(selectRejectedEntries(phone.state), choice);
      if (!entry) return;
      if (choice % 2 === 0) return void (await phone.store.dispatch(discardRejectedEntry(entry)));
      const otherRow = findCachedRow(phone.state.cache.partitions, entry.operation)?.row;
      const { name } = entry.operation.row;
      const isSaved = await phone.store.dispatch(resubmitRejectedEntry(entry));
      if (isSaved && otherRow) this.model.recordEdit(name, [name, otherRow.name]);
    },
    toggleConnection: (phone) => void (phone.isOnline = !phone.isOnline),
    restart: (phone) => phone.restart(),
    toggleWriteFailure: (phone, choice) => {
      const kind = pickItem(STORAGE_KEY_KINDS, choice);
      phone.storage.shouldFailWrite = (key) => choice % 3 !== 0 && key.includes(kind);
    },
    loseResponse: (phone) => void (phone.nextSyncHandler = dropResponse),
    duplicateRequest: (phone) => void (phone.nextSyncHandler = sendTwice),
    failWith500: (phone) => void (phone.nextSyncHandler = respondWithError(500, 'internal_error')),
    failWith401: (phone) => void (phone.nextSyncHandler = respondWithError(401, 'invalid_token')),
    editDuringSync: (phone, choice) => {
      phone.nextSyncHandler = async (request, send) => {
        const response = await send(request);
        await this.actions.edit(phone, choice);
        return response;
      };
    },
  };

  async start(): Promise<void> {
    this.session = await this.server.signUp();
    for (let index = 0; index < 2; index++) {
      this.phones.push(
        await this.server.createPhone(this.session, (request) => this.send(request)),
      );
    }
  }

  /** Runs `step`. A change is synced at once; a fault waits for the phone's next change or sync. */
  async runStep({ action, phoneIndex, choice }: Step): Promise<void> {
    const phone = this.phones[phoneIndex];
    await this.signInIfNeeded(phone);
    await this.actions[action](phone, choice);
    const { isRunning, isRequested } = phone.state.sync;
    if (isRunning || isRequested || choice % 4 === 0) await phone.sync();
  }

  /** Ends every fault, keeps each rejected row, and syncs until both queues are empty. */
  async drainQueues(): Promise<void> {
    for (const phone of this.phones) {
      phone.isOnline = true;
      phone.nextSyncHandler = null;
      phone.storage.shouldFailWrite = () => false;
      await this.signInIfNeeded(phone);
      for (let attempt = 0; attempt < 100 && !(await phone.sync()); attempt++) {
        await this.actions.resolveRejection(phone, 1);
      }
    }
    for (const phone of this.phones) await phone.sync();
  }

  private async signInIfNeeded(phone: TestPhone): Promise<void> {
    while (selectSessionStatus(phone.state) === 'signedOut') await phone.signIn(this.session);
  }

  private async save(phone: TestPhone, content, seenNames: string[]): Promise<void> {
    const row = { ...content, name: `edit ${this.savedRowsByName.size}` };
    this.savedRowsByName.set(row.name, row);
    if (await phone.store.dispatch(saveRow(getEntity(row), row)))
      this.model.recordEdit(row.name, seenNames);
  }

  private send(request: Request): Promise<Response> {
    const response = this.lastRequest.then(() => this.sendToServerAndModel(request));
    this.lastRequest = response.catch(() => {});
    return response;
  }

  private async sendToServerAndModel(request: Request): Promise<Response> {
    const body = await request.text();
    // Without the abort signal, so that whatever the model receives also reaches the server.
    const response = await fetch(request.url, {
      method: request.method,
      headers: request.headers,
      body,
    });
    if (!request.url.endsWith('/sync')) return response;

    const { results } = await response.clone().json();
    for (const [index, operation] of JSON.parse(body).operations.entries()) {
      const expected = this.model.receiveOperation(operation);
      const actual = results[index].error?.code ?? results[index].status;
      if (actual !== expected)
        this.mismatches.push(`${operation.row?.name}: expected ${expected}, got ${actual}`);
    }
    return response;
  }
}
