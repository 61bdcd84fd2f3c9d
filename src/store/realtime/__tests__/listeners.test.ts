import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { FakeSocket } from '../../../../test/fakes/FakeSocket';
import { createTestStore } from '../../../../test/support/createTestStore';
import { api } from '../../../api/api.generated';
import { sessionClosed } from '../../session/actions';
import { appActivityChanged } from '../../sync/connectionSlice';
import { selectUnseenHeartCount } from '../realtimeSlice';

/** Returns a signed-in store that has just come to the foreground and opened its first socket. */
function connectStore() {
  const sockets: FakeSocket[] = [];
  const requestedPaths: string[] = [];
  const services = createFakeServices({
    createSocket: (url, handlers) => {
      const socket = new FakeSocket(url, handlers);
      sockets.push(socket);
      return socket;
    },
    fetch: async (request) => {
      requestedPaths.push(new URL((request as Request).url).pathname);
      return Response.json([]);
    },
  });
  const store = createTestStore({ services });
  store.dispatch(appActivityChanged(false));
  store.dispatch(appActivityChanged(true));
  return { store, sockets, socket: sockets[0]!, requestedPaths };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token is the first message and stays out of the URL', () => {
  const { socket } = connectStore();

  socket.emitOpen();

  expect(socket.url).toBe('ws://api.test/ws');
  expect(socket.sentMessages).toEqual(['{"token":"token"}']);
});

test.each([
  ['ready', ['/crews', '/partner-links']],
  ['heart.created', ['/crews']],
  ['crew.streak', ['/crews']],
  ['partner.request', ['/partner-links']],
  ['event.from.a.newer.server', []],
])('%s refetches %j', async (type, expectedPaths) => {
  const { store, socket, requestedPaths } = connectStore();
  void store.dispatch(api.endpoints.listCrews.initiate());
  void store.dispatch(api.endpoints.listPartnerLinks.initiate());
  await jest.advanceTimersByTimeAsync(100);
  requestedPaths.length = 0;

  socket.emitMessage({ type });
  await jest.advanceTimersByTimeAsync(100);

  expect(requestedPaths.sort()).toEqual(expectedPaths);
});

test('only a heart on the user’s own workout counts as unseen', () => {
  const { store, socket } = connectStore();

  socket.emitMessage({ type: 'heart.created', isOwnWorkout: true });
  socket.emitMessage({ type: 'heart.created', isOwnWorkout: false });

  expect(selectUnseenHeartCount(store.getState())).toBe(1);
});

test('a second failed connection waits between 1 and 2 seconds', async () => {
  const { sockets } = connectStore();
  sockets[0]!.emitClose();
  await jest.advanceTimersByTimeAsync(1000);
  sockets[1]!.emitClose();

  await jest.advanceTimersByTimeAsync(999);
  expect(sockets).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1001);
  expect(sockets).toHaveLength(3);
});

test('an accepted connection resets the delay to at most 1 second', async () => {
  const { sockets } = connectStore();
  sockets[0]!.emitClose();
  await jest.advanceTimersByTimeAsync(1000);

  sockets[1]!.emitMessage({ type: 'ready' });
  sockets[1]!.emitClose();
  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(3);
});

test.each([
  ['signing out', sessionClosed()],
  ['going to the background', appActivityChanged(false)],
])('%s closes the socket and opens no other', async (_title, action) => {
  const { store, sockets } = connectStore();

  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true]);
});
