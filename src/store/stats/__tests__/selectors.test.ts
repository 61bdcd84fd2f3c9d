import { buildBodyEntry, buildSet, buildWorkout } from '../../../../test/builders/rows';
import { buildMeetWorkout } from '../../../../test/builders/statistics';
import { createTestStore } from '../../../../test/support/createTestStore';
import { todayChanged } from '../../clock/clockSlice';
import { deleteRow, saveRow } from '../../rows/thunks';
import { selectCurrentDots } from '../dotsSelectors';
import { selectLiftPower } from '../powerSelectors';
import { selectStatsUpload } from '../selectors';
import { selectStreakWeekCount } from '../trainingSelectors';

const BODY_ENTRY = buildBodyEntry('2026-01-05', 83);

function createMeetStore() {
  const rows = { workout: [buildMeetWorkout('2026-01-05')], bodyEntry: [BODY_ENTRY] };
  return createTestStore({ rows, today: '2026-01-05' });
}

test('an uploaded record names its set by the order within the workout', () => {
  const workout = buildWorkout('2026-01-05', {
    pull_up: [buildSet(0, 8), buildSet(0, 8)],
    bench_press: [buildSet(90, 5), buildSet(100, 5)],
  });
  const store = createTestStore({ rows: { workout: [workout] }, today: '2026-01-05' });

  expect(selectStatsUpload(store.getState()).personalRecords).toEqual([
    {
      exerciseId: 'bench_press',
      e1rmKg: expect.closeTo(116.67),
      setId: `${workout.id}:3`,
      achievedAtMs: workout.startedAtMs,
    },
  ]);
});

test('deleting the only body entry removes DOTS from the upload', async () => {
  const store = createMeetStore();
  selectStatsUpload(store.getState());

  await store.dispatch(deleteRow('bodyEntry', BODY_ENTRY.id));

  expect(selectStatsUpload(store.getState())).toMatchObject({
    dotsSnapshots: [],
    currentTier: null,
  });
});

test('DOTS expires at the midnight on which its body entry leaves the window', () => {
  const store = createMeetStore();
  selectCurrentDots(store.getState());

  store.dispatch(todayChanged('2026-02-04'));

  expect(selectCurrentDots(store.getState())).toBeNull();
});

test('a streak ends at the midnight that closes a missed week', () => {
  const workouts = ['2026-01-05', '2026-01-07', '2026-01-09'].map((date) => buildWorkout(date));
  const store = createTestStore({ rows: { workout: workouts }, today: '2026-01-18' });
  const sundayWeekCount = selectStreakWeekCount(store.getState());

  store.dispatch(todayChanged('2026-01-19'));

  expect([sundayWeekCount, selectStreakWeekCount(store.getState())]).toEqual([1, 0]);
});

test('a new body entry does not recompute the power series', async () => {
  const store = createMeetStore();
  const liftPowers = selectLiftPower(store.getState());

  await store.dispatch(saveRow('bodyEntry', buildBodyEntry('2026-01-04', 84)));

  expect(selectLiftPower(store.getState())).toBe(liftPowers);
});
