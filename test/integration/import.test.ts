import { countSets } from '../../src/domain/sets';
import { saveImport } from '../../src/store/import/thunks';
import { selectCustomExercises } from '../../src/store/rows/selectors';
import { buildStrongExport } from '../builders/csvFiles';
import { createImportPlan } from '../support/createImportPlan';
import type { TestPhone } from './support/TestPhone';
import { setUpTestServer } from './support/TestServer';

const LARGE_IMPORT_TIMEOUT_MS = 180_000;

const server = setUpTestServer();

function importText(
  { store }: TestPhone,
  text: string,
  onProgress: (fraction: number) => void = () => {},
): Promise<boolean> {
  return store.dispatch(saveImport(createImportPlan(store, text), onProgress));
}

function countAllSets({ workouts }: TestPhone): number {
  return workouts.reduce((setCount, workout) => setCount + countSets(workout), 0);
}

test('an import killed midway is completed by importing the file after the relaunch', async () => {
  const session = await server.signUp();
  const phone = await server.createPhone(session);
  const text = buildStrongExport(150);
  await importText(phone, text, (fraction) => {
    if (fraction > 0) phone.kill();
  });
  await phone.launch();
  expect(phone.workouts).toHaveLength(100);

  await importText(phone, text);
  await phone.sync();

  const secondPhone = await server.createPhone(session);
  expect(secondPhone.workouts).toHaveLength(150);
  expect(selectCustomExercises(secondPhone.state)).toHaveLength(2);
});

test('Repeated import: the same file on a second phone adds nothing', async () => {
  const session = await server.signUp();
  const phone = await server.createPhone(session);
  await importText(phone, buildStrongExport(3));
  await phone.sync();
  const secondPhone = await server.createPhone(session);

  await importText(secondPhone, buildStrongExport(3));
  await secondPhone.sync();

  expect(secondPhone.workouts).toEqual(phone.workouts);
});

test(
  'an offline import of 22,000 sets fits the storage limits of Android, queued and synced',
  async () => {
    const phone = await server.createPhone(await server.signUp());
    phone.isOnline = false;

    expect(await importText(phone, buildStrongExport(1100))).toBe(true);
    await phone.restart();
    expect(countAllSets(phone)).toBe(22_000);

    expect(await phone.reconnect()).toBe(true);
    phone.isOnline = false;
    await phone.restart();
    expect(countAllSets(phone)).toBe(22_000);
  },
  LARGE_IMPORT_TIMEOUT_MS,
);
