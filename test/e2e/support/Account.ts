import { randomUUID } from 'node:crypto';

import { calculateE1rmKg } from '../../../src/domain/sets';
import type * as domain from '../../../src/domain/types';
import { API_URL } from './addresses';

const PASSWORD = 'browser-test-password';
const OPERATIONS_PER_REQUEST = 200;

export interface RowsByEntity {
  profile: domain.Profile;
  trainingSettings: domain.TrainingSettings;
  foodSettings: domain.FoodSettings;
  exercise: domain.Exercise;
  routine: domain.Routine;
  workout: domain.WorkoutSession;
  activeWorkout: domain.ActiveWorkoutMarker;
  bodyEntry: domain.BodyEntry;
  recoveryCheckin: domain.RecoveryCheckin;
  meal: domain.Meal;
  plannedTrainingDay: domain.PlannedTrainingDay;
}
export type Entity = keyof RowsByEntity;

interface AuthSession {
  token: string;
  userId: string;
  email: string;
}

interface SyncResponse {
  results: { status: string }[];
  changes: { entity: Entity; row: unknown }[];
  cursor: unknown;
  hasMore: boolean;
}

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

function addE1rms(workout: domain.WorkoutSession): domain.WorkoutSession {
  const exercises = workout.exercises.map((exercise) => ({
    ...exercise,
    sets: exercise.sets.map((set) => ({ ...set, e1rmKg: calculateE1rmKg(set) })),
  }));
  return { ...workout, exercises };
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
    const operations = rows.map((row) => ({
      id: randomUUID(),
      entity,
      rowId: row.id,
      row: entity === 'workout' ? addE1rms(row as domain.WorkoutSession) : row,
      baseVersion: 0,
      baseOperationId: null,
    }));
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
