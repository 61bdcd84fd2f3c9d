import type { AuthSession } from '../../../src/api/api.generated';
import type { WorkoutSession } from '../../../src/domain/types';
import { createStore } from '../../../src/store/createStore';
import type { AppStore } from '../../../src/store/createStore';
import { selectWorkouts } from '../../../src/store/rows/selectors';
import { saveRow } from '../../../src/store/rows/thunks';
import { sessionClosed } from '../../../src/store/session/actions';
import { openSession, startApp } from '../../../src/store/session/thunks';
import { syncNow } from '../../../src/store/sync/thunks';
import type { RootState } from '../../../src/store/types';
import { createFakeServices } from '../../fakes/createFakeServices';
import { FakeSecureStorage } from '../../fakes/FakeSecureStorage';
import { FakeStorage } from '../../fakes/FakeStorage';

export type SendRequest = (request: Request) => Promise<Response>;

/** The app's real store on fake device services, talking to a real server. */
export class TestPhone {
  storage = new FakeStorage();
  store!: AppStore;
  isOnline = true;
  /** Replaces the network for the next request to `/sync` only. */
  nextSyncHandler: ((request: Request, send: SendRequest) => Promise<Response>) | null = null;
  readonly secureStorage = new FakeSecureStorage();

  constructor(
    private readonly apiUrl: string,
    private readonly send: SendRequest = fetch,
  ) {}

  get state(): RootState {
    return this.store.getState();
  }

  get workouts(): WorkoutSession[] {
    return selectWorkouts(this.state);
  }

  async launch(): Promise<void> {
    const { apiUrl, storage, secureStorage } = this;
    const sendRequest = (request: unknown) => this.handleRequest(request as Request);
    this.store = createStore(
      createFakeServices({ apiUrl, storage, secureStorage, fetch: sendRequest }),
    );
    await this.store.dispatch(startApp());
  }

  /** Stops the store at once. Nothing that it writes afterwards reaches the next launch. */
  kill(): void {
    this.storage = this.storage.clone();
    this.store.dispatch(sessionClosed());
  }

  async restart(): Promise<void> {
    this.kill();
    await this.launch();
  }

  async signIn(session: AuthSession): Promise<void> {
    await this.store.dispatch(openSession(session));
    await this.sync();
  }

  sync(): Promise<boolean> {
    return this.store.dispatch(syncNow());
  }

  reconnect(): Promise<boolean> {
    this.isOnline = true;
    return this.sync();
  }

  /** Saves `workout` and waits for the sync attempt that follows. */
  async saveWorkout(workout: WorkoutSession): Promise<void> {
    await this.store.dispatch(saveRow('workout', workout));
    await this.sync();
  }

  private async handleRequest(request: Request): Promise<Response> {
    if (!this.isOnline) throw new TypeError('Network request failed');
    const handler = request.url.endsWith('/sync') ? this.nextSyncHandler : null;
    if (!handler) return this.send(request);
    this.nextSyncHandler = null;
    return handler(request, this.send);
  }
}
