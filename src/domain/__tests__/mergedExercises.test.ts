import { buildCustomExercise, buildSet, buildWorkout } from '../../../test/builders/rows';
import { buildMergeTargets, resolveMergedExercises } from '../mergedExercises';

test('a chain of merges resolves to its last exercise', () => {
  const mergeTargets = buildMergeTargets([
    buildCustomExercise({ id: 'a', mergedIntoId: 'b' }),
    buildCustomExercise({ id: 'b', mergedIntoId: 'squat' }),
  ]);

  expect(Object.fromEntries(mergeTargets)).toEqual({ a: 'squat', b: 'squat' });
});

test('two exercises merged into each other resolve to one of them', () => {
  const mergeTargets = buildMergeTargets([
    buildCustomExercise({ id: 'b', mergedIntoId: 'a' }),
    buildCustomExercise({ id: 'a', mergedIntoId: 'b' }),
  ]);

  expect(Object.fromEntries(mergeTargets)).toEqual({ b: 'a' });
});

test('the sets of a merged exercise move to its target', () => {
  const workout = buildWorkout('2027-01-04', { a: [buildSet(100, 5)] });

  const [resolved] = resolveMergedExercises([workout], new Map([['a', 'squat']]));

  expect(resolved.exercises).toMatchObject([{ exerciseId: 'squat', sets: [{ weightKg: 100 }] }]);
});
