import { deleteRow } from '../../src/store/rows/thunks';
import { buildWorkout } from '../builders/rows';
import { setUpTestServer } from './support/TestServer';

const SETUP_TIMEOUT_MS = 120_000;

const server = setUpTestServer();

function buildNamedWorkout(name) {
  return buildWorkout('2026-06-10', undefined, { name });
}

function getNames({ workouts }) {
  return workouts.map((workout) => workout.name).sort();
}

describe('after the server is restored from an older backup', () => {
  const namesByPhone = {};
  let remainingEntries;

  beforeAll(async () => {
    const session = await server.signUp();
    const phone = await server.createPhone(session);
    const otherPhone = await server.createPhone(session);
    const [kept, edited, deleted] = ['Kept', 'Before edit', 'Deleted'].map(buildNamedWorkout);
    for (const workout of [kept, edited, deleted]) await phone.saveWorkout(workout);
    server.runBackupCommand('create', 'backup');

    await phone.saveWorkout(buildNamedWorkout('Added'));
    await phone.saveWorkout({ ...edited, name: 'After edit' });
    await phone.store.dispatch(deleteRow('workout', deleted.id));
    await phone.sync();
    await otherPhone.sync();
    await server.stop();
    await otherPhone.saveWorkout(buildNamedWorkout('Queued'));
    server.runBackupCommand('restore', 'backup');
    await server.start();

    await phone.sync();
    await otherPhone.sync();
    await phone.sync();
    await phone.restart();
    namesByPhone.first = getNames(phone);
    namesByPhone.second = getNames(otherPhone);
    namesByPhone.new = getNames(await server.createPhone(session));
    remainingEntries = [...phone.state.queue.entries, ...otherPhone.state.queue.entries];
  }, SETUP_TIMEOUT_MS);

  test.each(['first', 'second', 'new'])(
    'the %s phone has every change made since the backup',
    (phoneName) => {
      expect(namesByPhone[phoneName]).toEqual(['Added', 'After edit', 'Kept', 'Queued']);
    },
  );

  test('two phones uploading the same lost rows cause no conflict', () => {
    expect(remainingEntries).toEqual([]);
  });
});
