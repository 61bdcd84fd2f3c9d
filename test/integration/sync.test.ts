import { selectBodyEntries, selectWorkoutBase } from '../../src/store/rows/selectors';
import { deleteRow, saveRow } from '../../src/store/rows/thunks';
import { discardRejectedEntry, resubmitRejectedEntry } from '../../src/store/sync/rejections';
import {
  selectIsOnline,
  selectPendingCount,
  selectRejectedEntries,
} from '../../src/store/sync/selectors';
import {
  buildBodyEntry,
  buildCustomExercise,
  buildProfile,
  buildSet,
  buildWorkout,
} from '../builders/rows';
import { dropResponse, respondWithError } from './support/networkFaults';
import { setUpTestServer } from './support/TestServer';

const server = setUpTestServer();
let session;
let phone;
let otherPhone;

beforeEach(async () => {
  session = await server.signUp();
  phone = await server.createPhone(session);
  otherPhone = await server.createPhone(session);
});

function getNames({ workouts }) {
  return workouts.map((workout) => workout.name);
}

function buildNamedWorkout(name, date = '2026-06-10') {
  return buildWorkout(date, undefined, { name });
}

describe('uploading', () => {
  test('a workout reaches another device unchanged', async () => {
    const sets = [
      buildSet(102.5, 5, { rpe: 8.5 }),
      buildSet(61.23497, 8, { enteredUnit: 'lb', isWarmup: true }),
    ];
    const workout = buildWorkout('2026-06-10', { squat: sets }, { notes: '重い\n=1+1' });

    await phone.saveWorkout(workout);
    await otherPhone.sync();

    expect(otherPhone.workouts).toEqual([workout]);
  });

  test('two devices that each log offline both end with two workouts', async () => {
    phone.isOnline = otherPhone.isOnline = false;
    await phone.saveWorkout(buildNamedWorkout('First', '2026-06-10'));
    await otherPhone.saveWorkout(buildNamedWorkout('Second', '2026-06-11'));

    await phone.reconnect();
    await otherPhone.reconnect();
    await phone.sync();

    expect([getNames(phone), getNames(otherPhone)]).toEqual([
      ['First', 'Second'],
      ['First', 'Second'],
    ]);
  });

  test('a lost response does not duplicate the workout', async () => {
    phone.nextSyncHandler = dropResponse;

    await phone.saveWorkout(buildNamedWorkout('Once'));
    await phone.sync();
    await otherPhone.sync();

    expect([getNames(phone), getNames(otherPhone)]).toEqual([['Once'], ['Once']]);
  });

  test.each([408, 429, 500])('a %d response keeps the workout queued', async (status) => {
    phone.isOnline = false;
    await phone.saveWorkout(buildNamedWorkout('Queued'));
    phone.nextSyncHandler = respondWithError(status, 'failure');

    await phone.reconnect();

    expect(selectPendingCount(phone.state)).toBe(1);
  });

  test('an unreachable server shows as offline', async () => {
    phone.isOnline = false;

    await phone.sync();

    expect(selectIsOnline(phone.state)).toBe(false);
  });

  test('a workout logged offline survives a restart and then uploads', async () => {
    phone.isOnline = false;
    await phone.saveWorkout(buildNamedWorkout('Offline'));

    await phone.restart();
    await phone.reconnect();
    await otherPhone.sync();

    expect(getNames(otherPhone)).toEqual(['Offline']);
  });

  test('a workout with a new custom exercise uploads in one pass', async () => {
    const exercise = buildCustomExercise();
    phone.isOnline = false;
    await phone.store.dispatch(saveRow('exercise', exercise));
    await phone.saveWorkout(buildWorkout('2026-06-10', { [exercise.id]: [buildSet(50, 5)] }));

    expect(await phone.reconnect()).toBe(true);
  });

  test('a workout logged at 07:00 in Auckland is not a future date', async () => {
    const date = new Date().toLocaleDateString('sv', { timeZone: 'Pacific/Auckland' });
    const startedAtMs = Date.parse(`${date}T07:00:00+13:00`);

    await phone.saveWorkout(buildWorkout(date, undefined, { startedAtMs, endedAtMs: startedAtMs }));

    expect(phone.state.queue.entries).toEqual([]);
  });

  test('two phones that import the same workout keep one copy', async () => {
    const fields = { importKey: 'same-key', importId: 'import' };
    await phone.saveWorkout(buildWorkout('2026-06-10', undefined, { ...fields, name: 'First' }));

    await otherPhone.saveWorkout(
      buildWorkout('2026-06-10', undefined, { ...fields, name: 'Second' }),
    );

    expect(getNames(otherPhone)).toEqual(['First']);
  });

  test('deleting the record workout corrects the record on the server', async () => {
    const recordWorkout = buildWorkout('2026-06-12', { bench_press: [buildSet(105, 5)] });
    await phone.store.dispatch(saveRow('profile', buildProfile(session.userId)));
    await phone.saveWorkout(buildWorkout('2026-06-10', { bench_press: [buildSet(100, 5)] }));
    await phone.saveWorkout(recordWorkout);

    await phone.store.dispatch(deleteRow('workout', recordWorkout.id));
    await phone.sync();

    const { personalRecords } = await server.request('GET', '/stats', session.token);
    expect(personalRecords).toMatchObject([{ e1rmKg: expect.closeTo(116.7, 1) }]);
  });
});

describe('a rejected row', () => {
  const invalidEntry = buildBodyEntry('2026-06-10', 900);

  beforeEach(async () => {
    await phone.store.dispatch(saveRow('bodyEntry', invalidEntry));
    await phone.sync();
  });

  test('keeps its reason across an offline restart', async () => {
    phone.isOnline = false;

    await phone.restart();

    expect(selectRejectedEntries(phone.state)).toMatchObject([
      { rejection: { code: 'invalid_value', params: { min: 30, max: 300 } } },
    ]);
  });

  test('stays visible', () => {
    expect(selectBodyEntries(phone.state)).toEqual([invalidEntry]);
  });

  test('does not hold up other rows', async () => {
    await phone.saveWorkout(buildNamedWorkout('Valid'));
    await otherPhone.sync();

    expect(getNames(otherPhone)).toEqual(['Valid']);
  });

  test('leaves the queue once it is corrected', async () => {
    await phone.store.dispatch(saveRow('bodyEntry', { ...invalidEntry, weightKg: 90 }));
    await phone.sync();

    expect(phone.state.queue.entries).toEqual([]);
  });
});

describe('editing one workout', () => {
  let workout;

  beforeEach(async () => {
    workout = buildNamedWorkout('Original');
    await phone.saveWorkout(workout);
    await otherPhone.sync();
  });

  async function createConflict() {
    phone.isOnline = false;
    await phone.saveWorkout({ ...workout, name: 'Mine' });
    await otherPhone.saveWorkout({ ...workout, name: 'Theirs' });
    await phone.reconnect();
    return selectRejectedEntries(phone.state)[0];
  }

  test('twice on one offline phone is no conflict', async () => {
    phone.isOnline = false;
    await phone.saveWorkout({ ...workout, name: 'First edit' });
    await phone.saveWorkout({ ...workout, name: 'Second edit' });

    await phone.reconnect();
    await otherPhone.sync();

    expect(getNames(otherPhone)).toEqual(['Second edit']);
  });

  test('on two phones is a conflict for the second to sync', async () => {
    expect(await createConflict()).toMatchObject({ rejection: { code: 'workout_conflict' } });
  });

  test('is a conflict when a change was pulled while the editor was open', async () => {
    const base = selectWorkoutBase(phone.state, workout.id);
    await otherPhone.saveWorkout({ ...workout, name: 'Theirs' });
    await phone.sync();

    await phone.store.dispatch(saveRow('workout', { ...workout, name: 'Mine' }, base));
    await phone.sync();

    expect(selectRejectedEntries(phone.state)).toMatchObject([
      { rejection: { code: 'workout_conflict' } },
    ]);
  });

  test('keeping this version sends it to the other phone', async () => {
    await phone.store.dispatch(resubmitRejectedEntry(await createConflict()));
    await phone.sync();
    await otherPhone.sync();

    expect(getNames(otherPhone)).toEqual(['Mine']);
  });

  test('discarding this version shows the other one', async () => {
    await phone.store.dispatch(discardRejectedEntry(await createConflict()));

    expect(getNames(phone)).toEqual(['Theirs']);
  });

  test('an edit of a workout deleted elsewhere can be kept', async () => {
    await otherPhone.store.dispatch(deleteRow('workout', workout.id));
    await otherPhone.sync();
    await phone.saveWorkout({ ...workout, name: 'Mine' });

    await phone.store.dispatch(resubmitRejectedEntry(selectRejectedEntries(phone.state)[0]));
    await phone.sync();
    await otherPhone.sync();

    expect(getNames(otherPhone)).toEqual(['Mine']);
  });
});
