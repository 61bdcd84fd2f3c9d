import { buildSet, buildWorkout } from '../../../../test/builders/rows';
import { listRecentExerciseIds } from '../recentExercises';

it('lists each exercise once, from the latest workout back', () => {
  const sets = [buildSet(60, 5)];
  const workouts = [
    buildWorkout('2026-06-01', { squat: sets, deadlift: sets }),
    buildWorkout('2026-06-03', { bench_press: sets, squat: sets }),
  ];

  expect(listRecentExerciseIds(workouts)).toEqual(['bench_press', 'squat', 'deadlift']);
});
