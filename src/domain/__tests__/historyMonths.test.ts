import { buildWorkout } from '../../../test/builders/rows';
import { listHistoryItems } from '../historyMonths';

test('each month precedes its workouts, newest first', () => {
  const workouts = ['2026-12-31', '2027-01-01', '2027-01-09'].map((date) => buildWorkout(date));

  expect(listHistoryItems(workouts)).toMatchObject([
    { firstDate: '2027-01-01', workoutCount: 2 },
    { date: '2027-01-09' },
    { date: '2027-01-01' },
    { firstDate: '2026-12-01', workoutCount: 1 },
    { date: '2026-12-31' },
  ]);
});
