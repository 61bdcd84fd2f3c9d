import { buildBodyEntry, buildWorkout } from '../../../../test/builders/rows';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { FakeStorage } from '../../../../test/fakes/FakeStorage';
import { createTestStore } from '../../../../test/support/createTestStore';
import { selectHasWriteFailed } from '../../storageStatus/storageStatusSlice';
import { selectWorkouts } from '../selectors';
import { deleteRow, saveRow } from '../thunks';

function createStoreWithFailingStorage() {
  const storage = new FakeStorage();
  storage.shouldFailWrite = () => true;
  return createTestStore({ services: createFakeServices({ storage }) });
}

test('a queued workout takes its position among the synced ones', async () => {
  const store = createTestStore({
    rows: { workout: [buildWorkout('2027-01-08'), buildWorkout('2026-12-01')] },
  });

  await store.dispatch(saveRow('workout', buildWorkout('2027-01-02')));

  const dates = selectWorkouts(store.getState()).map((workout) => workout.date);
  expect(dates).toEqual(['2026-12-01', '2027-01-02', '2027-01-08']);
});

test('a queued edit replaces the synced workout', async () => {
  const workout = buildWorkout('2027-01-08');
  const store = createTestStore({ rows: { workout: [workout] } });

  await store.dispatch(saveRow('workout', { ...workout, name: 'Edited' }));

  expect(selectWorkouts(store.getState())).toMatchObject([{ name: 'Edited' }]);
});

test('a queued deletion hides the synced workout', async () => {
  const workout = buildWorkout('2027-01-08');
  const store = createTestStore({ rows: { workout: [workout] } });

  await store.dispatch(deleteRow('workout', workout.id));

  expect(selectWorkouts(store.getState())).toEqual([]);
});

test('saving another entity keeps the identity of the workout list', async () => {
  const store = createTestStore({ rows: { workout: [buildWorkout('2027-01-08')] } });
  const workouts = selectWorkouts(store.getState());

  await store.dispatch(saveRow('bodyEntry', buildBodyEntry('2027-01-08', 82)));

  expect(selectWorkouts(store.getState())).toBe(workouts);
});

test('a workout that failed to write is not shown as saved', async () => {
  const store = createStoreWithFailingStorage();

  const isSaved = await store.dispatch(saveRow('workout', buildWorkout('2027-01-08')));

  expect(isSaved).toBe(false);
  expect(selectWorkouts(store.getState())).toEqual([]);
});

test('a failed write is reported', async () => {
  const store = createStoreWithFailingStorage();

  await store.dispatch(saveRow('workout', buildWorkout('2027-01-08')));

  expect(selectHasWriteFailed(store.getState())).toBe(true);
});
