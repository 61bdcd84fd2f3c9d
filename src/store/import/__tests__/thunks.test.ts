import { buildStrongExport, STRONG_HEADER } from '../../../../test/builders/csvFiles';
import { buildWorkout } from '../../../../test/builders/rows';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { FakeStorage } from '../../../../test/fakes/FakeStorage';
import { createImportPlan } from '../../../../test/support/createImportPlan';
import { createTestStore } from '../../../../test/support/createTestStore';
import type { AppStore } from '../../createStore';
import { selectCustomExercises, selectWorkouts } from '../../rows/selectors';
import { selectPastImports } from '../selectors';
import { saveImport, undoImport } from '../thunks';

async function importText(store: AppStore, text: string): Promise<string> {
  const plan = createImportPlan(store, text);
  await store.dispatch(saveImport(plan, () => {}));
  return plan.importId;
}

function listActiveNames(store: AppStore): string[] {
  return selectCustomExercises(store.getState())
    .filter(({ isArchived }) => !isArchived)
    .map(({ name }) => name)
    .sort();
}

test('unmatched names become custom exercises', async () => {
  const store = createTestStore();

  await importText(store, buildStrongExport(3));

  expect(listActiveNames(store)).toEqual(['Landmine Row', 'Safety Bar Squat']);
});

test('the weight of an assisted exercise is saved as assistance', async () => {
  const store = createTestStore();

  await importText(
    store,
    `${STRONG_HEADER}\n2025-03-14 18:00:00,,1h,Pull Up (Assisted),1,20,8,0,0,,,`,
  );

  expect(selectWorkouts(store.getState())[0]?.exercises[0]?.sets).toMatchObject([
    { weightKg: 0, assistanceKg: 20 },
  ]);
});

test('Repeated import: importing the same file twice adds nothing', async () => {
  const store = createTestStore();
  await importText(store, buildStrongExport(3));

  expect(createImportPlan(store, buildStrongExport(3))).toMatchObject({
    exercises: [],
    workouts: [],
  });
});

test('two workouts that start in the same minute are both imported', async () => {
  const store = createTestStore();
  const lines = ['A', 'B'].map((name) => `2025-03-14 18:00:00,${name},1h,Squat,1,100,5,0,0,,,`);

  await importText(store, [STRONG_HEADER, ...lines].join('\n'));

  expect(
    selectWorkouts(store.getState())
      .map(({ importKey }) => importKey)
      .sort(),
  ).toEqual(['2025-03-14T18:00', '2025-03-14T18:00#2']);
});

test('a workout that was logged in the app is not imported again', () => {
  const store = createTestStore({ rows: { workout: [buildWorkout('2025-03-14')] } });

  const plan = createImportPlan(
    store,
    'Date,Exercise,Weight,Reps\n2025-03-14T10:00:00Z,Squat,100,5',
  );

  expect(plan.workouts).toEqual([]);
});

test('an interrupted import is completed by importing the file again', async () => {
  const storage = new FakeStorage();
  const store = createTestStore({ services: createFakeServices({ storage }) });
  const text = buildStrongExport(150);
  const failSecondChunk = (fraction: number) => {
    if (fraction > 0) jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));
  };
  const isSaved = await store.dispatch(saveImport(createImportPlan(store, text), failSecondChunk));
  jest.restoreAllMocks();

  await importText(store, text);

  expect(isSaved).toBe(false);
  expect(selectPastImports(store.getState()).map(({ workoutCount }) => workoutCount)).toEqual([
    50, 100,
  ]);
});

test('undo keeps the workouts from elsewhere', async () => {
  const loggedWorkout = buildWorkout('2025-03-14');
  const store = createTestStore({ rows: { workout: [loggedWorkout] } });
  const importId = await importText(store, buildStrongExport(3));

  await store.dispatch(undoImport(importId));

  expect(selectWorkouts(store.getState())).toEqual([loggedWorkout]);
});

test('undo archives the exercises that only the import used', async () => {
  const store = createTestStore();
  await importText(store, `${STRONG_HEADER}\n2020-03-14 18:00:00,,1h,Landmine Row,1,20,8,0,0,,,`);
  const importId = await importText(store, buildStrongExport(3));

  await store.dispatch(undoImport(importId));

  expect(listActiveNames(store)).toEqual(['Landmine Row']);
});

test('importing after an undo restores the archived exercises', async () => {
  const store = createTestStore();
  await store.dispatch(undoImport(await importText(store, buildStrongExport(3))));

  await importText(store, buildStrongExport(3));

  expect(selectCustomExercises(store.getState())).toMatchObject([
    { isArchived: false },
    { isArchived: false },
  ]);
});
