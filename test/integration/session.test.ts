import { tokenRefused } from '../../src/api/baseApi';
import { draftRestored } from '../../src/store/activeWorkout/activeWorkoutSlice';
import { todayChanged } from '../../src/store/clock/clockSlice';
import { selectSessionStatus } from '../../src/store/session/selectors';
import { signOut } from '../../src/store/session/thunks';
import { buildDraft } from '../builders/drafts';
import { buildWorkout } from '../builders/rows';
import { setUpTestServer } from './support/TestServer';

const server = setUpTestServer();
let session;
let phone;

beforeEach(async () => {
  session = await server.signUp();
  phone = await server.createPhone(session);
});

async function queueTwoWorkoutsOffline() {
  phone.isOnline = false;
  await phone.saveWorkout(buildWorkout('2026-06-10'));
  await phone.saveWorkout(buildWorkout('2026-06-11'));
}

async function revokeTokenAndReconnect() {
  await server.request('POST', '/auth/logout', session.token);
  await phone.reconnect();
}

async function countServerWorkouts(accountSession) {
  const freshPhone = await server.createPhone(await server.logIn(accountSession));
  return freshPhone.workouts.length;
}

test('the account is still signed in after a restart', async () => {
  await phone.restart();

  expect(selectSessionStatus(phone.state)).toBe('ready');
});

test('the token is renewed on a later day', async () => {
  phone.store.dispatch(todayChanged('2099-01-01'));
  await phone.sync();

  expect(phone.state.session.account.tokenDate).toBe('2099-01-01');
});

test('a 401 signs out, also for the next launch', async () => {
  await revokeTokenAndReconnect();
  await phone.restart();

  expect(selectSessionStatus(phone.state)).toBe('signedOut');
});

test('workouts queued behind an expired token upload after signing in again', async () => {
  await queueTwoWorkoutsOffline();
  await revokeTokenAndReconnect();

  await phone.signIn(await server.logIn(session));

  expect(await countServerWorkouts(session)).toBe(2);
});

test('another account on the same phone neither sees nor uploads queued workouts', async () => {
  const otherSession = await server.signUp();
  await queueTwoWorkoutsOffline();
  await revokeTokenAndReconnect();

  await phone.signIn(otherSession);

  expect(phone.workouts).toEqual([]);
  expect(await countServerWorkouts(otherSession)).toBe(0);
});

test('a response that arrives after the account changed is ignored', async () => {
  const otherSession = await server.signUp();
  await (await server.createPhone(session)).saveWorkout(buildWorkout('2026-06-10'));

  await new Promise((resolve) => {
    phone.nextSyncHandler = async (request, send) => {
      const body = await (await send(request)).json();
      phone.store.dispatch(tokenRefused({ code: 'invalid_token' }));
      await phone.signIn(otherSession);
      setImmediate(resolve);
      return Response.json(body);
    };
    void phone.sync();
  });

  expect(phone.workouts).toEqual([]);
});

test('workouts finished before signing out offline upload after signing in later', async () => {
  await queueTwoWorkoutsOffline();
  await phone.store.dispatch(signOut());

  phone.isOnline = true;
  await phone.signIn(await server.logIn(session));

  expect(await countServerWorkouts(session)).toBe(2);
});

test('signing out uploads first and leaves no synced row on the phone', async () => {
  await queueTwoWorkoutsOffline();
  phone.isOnline = true;

  await phone.store.dispatch(signOut());

  expect(await phone.storage.getAllKeys()).toEqual([]);
  expect(await countServerWorkouts(session)).toBe(2);
});

test('signing out with a revoked token leaves no synced row on the phone', async () => {
  await phone.saveWorkout(buildWorkout('2026-06-10'));
  await server.request('POST', '/auth/logout', session.token);

  await phone.store.dispatch(signOut());

  expect(await phone.storage.getAllKeys()).toEqual([]);
});

test('signing out clears the cache even when the keychain fails', async () => {
  await phone.saveWorkout(buildWorkout('2026-06-10'));
  jest.spyOn(phone.secureStorage, 'removeItem').mockRejectedValue(new Error('keychain failed'));

  await phone.store.dispatch(signOut());

  expect(await phone.storage.getAllKeys()).toEqual([]);
});

test('signing out revokes the token', async () => {
  await phone.store.dispatch(signOut());

  await expect(server.request('GET', '/stats', session.token)).rejects.toThrow('returned 401');
});

test('the active workout waits for its account', async () => {
  const draft = buildDraft();
  phone.store.dispatch(draftRestored(draft));
  await phone.store.dispatch(signOut());

  await phone.signIn(await server.logIn(session));

  expect(phone.state.activeWorkout.draft).toEqual(draft);
});

test('an account deleted on another device is erased from the phone', async () => {
  await queueTwoWorkoutsOffline();
  await server.deleteAccount(session);

  await phone.reconnect();
  await new Promise(setImmediate);

  expect(await phone.storage.getAllKeys()).toEqual([]);
});
