import { buildSet, buildWorkout } from '../../../../test/builders/rows';
import { listExerciseSessions, listRepBests, listRepsPoints } from '../exerciseHistory';

const SESSIONS = listExerciseSessions(
  [
    buildWorkout('2026-01-05', { dip: [buildSet(0, 20, { isWarmup: true }), buildSet(0, 8)] }),
    buildWorkout('2026-01-06', { squat: [buildSet(100, 5)] }),
    buildWorkout('2026-01-07', { dip: [buildSet(10, 6), buildSet(0, 8)] }),
  ],
  'dip',
);

test('lists only the workouts that contain the exercise', () => {
  expect(SESSIONS.map(({ workout }) => workout.date)).toEqual(['2026-01-05', '2026-01-07']);
});

test('lists the first best working set of each weight, heaviest first', () => {
  expect(listRepBests(SESSIONS)).toMatchObject([
    { set: { weightKg: 10, reps: 6 }, date: '2026-01-07' },
    { set: { weightKg: 0, reps: 8 }, date: '2026-01-05' },
  ]);
});

test('the reps series has the best working set of each date', () => {
  expect(listRepsPoints(SESSIONS).map(({ value }) => value)).toEqual([8, 8]);
});
