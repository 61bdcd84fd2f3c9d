import { buildRoutine, buildSet, buildWorkout } from '../../../test/builders/rows';
import {
  findNextRoutine,
  getNextPosition,
  renumberRoutines,
  toRoutineExercises,
} from '../routines';

const routines = ['push', 'pull', 'legs'].map((id, position) => buildRoutine({ id, position }));

function buildWorkouts(routineIds) {
  return routineIds.map((routineId) => buildWorkout('2027-01-04', undefined, { routineId }));
}

test('without history the first routine is next', () => {
  expect(findNextRoutine(routines, [])?.id).toBe('push');
});

test('the routine after the last trained one is next', () => {
  expect(findNextRoutine(routines, buildWorkouts(['legs', 'push']))?.id).toBe('pull');
});

test('the rotation wraps around', () => {
  expect(findNextRoutine(routines, buildWorkouts(['legs']))?.id).toBe('push');
});

test('workouts outside the routines do not move the rotation', () => {
  expect(findNextRoutine(routines, buildWorkouts(['pull', null, 'deleted']))?.id).toBe('legs');
});

test('without routines none is next', () => {
  expect(findNextRoutine([], buildWorkouts(['push']))).toBeNull();
});

test('a routine from a workout counts its working sets', () => {
  const sets = [buildSet(60, 10, { isWarmup: true }), buildSet(100, 5), buildSet(100, 4)];

  const exercises = toRoutineExercises(buildWorkout('2027-01-04', { squat: sets }));

  expect(exercises).toMatchObject([{ exerciseId: 'squat', setCount: 2, targetReps: 5 }]);
});

test('a new routine goes after the highest position', () => {
  expect(getNextPosition([buildRoutine({ position: 7 })])).toBe(8);
});

test('renumbering returns only the routines that moved', () => {
  const [push, pull, legs] = routines;

  expect(renumberRoutines([push, legs, pull])).toMatchObject([
    { id: 'legs', position: 1 },
    { id: 'pull', position: 2 },
  ]);
});
