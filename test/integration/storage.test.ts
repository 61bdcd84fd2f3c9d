import { buildHistory } from '../../dev/benchmarks/history';
import { countSets } from '../../src/domain/sets';
import { draftRestored } from '../../src/store/activeWorkout/activeWorkoutSlice';
import { selectRoutines } from '../../src/store/rows/selectors';
import { noticeDismissed } from '../../src/store/notices/noticesSlice';
import { saveRows } from '../../src/store/rows/thunks';
import { selectSessionStatus } from '../../src/store/session/selectors';
import { discardUnreadableData, retryLoad } from '../../src/store/session/thunks';
import { selectHasUnreadableData } from '../../src/store/storageStatus/storageStatusSlice';
import { buildDraft } from '../builders/drafts';
import { buildProfile, buildRoutine, buildWorkout } from '../builders/rows';
import { setUpTestServer } from './support/TestServer';

const LONG_HISTORY_TIMEOUT_MS = 180_000;

const server = setUpTestServer();
let session;
let phone;

beforeEach(async () => {
  session = await server.signUp();
  phone = await server.createPhone(session);
});

function getDates() {
  return phone.workouts.map((workout) => workout.date);
}

async function restartWithUnreadableKey(keySuffix) {
  phone.kill();
  phone.storage.shouldFailRead = (key) => key.endsWith(keySuffix);
  await phone.launch();
}

describe('when one month fails to read', () => {
  let juneKey;
  let juneText;

  beforeEach(async () => {
    await phone.saveWorkout(buildWorkout('2026-06-10'));
    juneKey = `${session.userId}/cache/workout/2026-06`;
    juneText = phone.storage.values.get(juneKey);
    await restartWithUnreadableKey('2026-06');
  });

  test('the failure is reported', () => {
    expect(selectHasUnreadableData(phone.state)).toBe(true);
  });

  test('saving a workout in that month does not overwrite it', async () => {
    await phone.saveWorkout(buildWorkout('2026-06-11'));

    expect(phone.storage.values.get(juneKey)).toEqual(juneText);
  });

  test('a successful retry shows both the old and the new workout', async () => {
    await phone.saveWorkout(buildWorkout('2026-06-11'));
    phone.storage.shouldFailRead = () => false;

    await phone.store.dispatch(retryLoad());

    expect(getDates()).toEqual(['2026-06-10', '2026-06-11']);
  });

  test('downloading again replaces it and keeps the queue', async () => {
    await phone.saveWorkout(buildWorkout('2026-06-11'));

    await phone.store.dispatch(discardUnreadableData());
    await phone.sync();

    expect(getDates()).toEqual(['2026-06-10', '2026-06-11']);
  });
});

test('an edit made while the queue is unreadable supersedes the unreadable ones', async () => {
  const routine = buildRoutine();
  const saveName = (name) => phone.store.dispatch(saveRows('routine', [{ ...routine, name }]));
  phone.isOnline = false;
  await saveName('First');
  await saveName('Second');
  phone.kill();
  phone.storage.shouldFailRead = (key) => key.includes('/queue/');
  await phone.launch();
  await saveName('Third');
  phone.storage.shouldFailRead = () => false;

  await phone.store.dispatch(retryLoad());

  expect(selectRoutines(phone.state)).toMatchObject([{ name: 'Third' }]);
});

test('dismissing a notice does not overwrite unreadable notices', async () => {
  phone.store.dispatch(noticeDismissed('first'));
  await restartWithUnreadableKey('notices');

  phone.store.dispatch(noticeDismissed('second'));

  expect(phone.storage.values.get(`${session.userId}/notices`)).toBe('1|[["first"]]');
});

test('an unreadable profile is an error, not a new account', async () => {
  await phone.store.dispatch(saveRows('profile', [buildProfile(session.userId)]));
  await phone.sync();

  await restartWithUnreadableKey('profile/all');

  expect(selectSessionStatus(phone.state)).toBe('loadFailed');
});

test('a workout whose cache write failed is still there after an offline restart', async () => {
  phone.storage.shouldFailWrite = (key) => key.includes('/cache/');
  await phone.saveWorkout(buildWorkout('2026-06-10'));
  phone.isOnline = false;

  await phone.restart();

  expect(getDates()).toEqual(['2026-06-10']);
});

test('a workout left in two months by an interrupted move appears once', async () => {
  const workout = buildWorkout('2026-06-10');
  const juneKey = `${session.userId}/cache/workout/2026-06`;
  await phone.saveWorkout(workout);
  const juneText = phone.storage.values.get(juneKey);
  await phone.saveWorkout({ ...workout, date: '2026-05-10' });
  await phone.storage.setItem(juneKey, juneText);

  await phone.restart();

  expect(getDates()).toEqual(['2026-05-10']);
});

test('startup drops an active workout that is already finished', async () => {
  const draft = buildDraft();
  phone.store.dispatch(draftRestored(draft));
  await phone.saveWorkout(buildWorkout('2026-06-10', undefined, { id: draft.id }));

  await phone.restart();

  expect(phone.state.activeWorkout.draft).toBeNull();
});

test(
  '50,000 sets upload and survive a restart within the storage limits of Android',
  async () => {
    await phone.store.dispatch(saveRows('workout', buildHistory().workout));
    const isUploaded = await phone.sync();
    phone.isOnline = false;

    await phone.restart();

    expect(isUploaded).toBe(true);
    expect(phone.workouts.reduce((setCount, workout) => setCount + countSets(workout), 0)).toBe(
      50_000,
    );
  },
  LONG_HISTORY_TIMEOUT_MS,
);
