import { buildCustomExercise } from '../../../../test/builders/rows';
import { createTestStore } from '../../../../test/support/createTestStore';
import type { Exercise } from '../../../domain/types';
import { selectActiveExercises, selectExercisesById, selectUnmergedExercises } from '../selectors';

const exercise = [
  buildCustomExercise({ id: 'active' }),
  buildCustomExercise({ id: 'archived', isArchived: true }),
  buildCustomExercise({ id: 'merged', mergedIntoId: 'squat' }),
];
const state = createTestStore({ rows: { exercise } }).getState();

function listCustomIds(exercises: Iterable<Exercise>): string[] {
  return [...exercises].filter(({ isCustom }) => isCustom).map(({ id }) => id);
}

it('resolves archived and merged exercises by id', () => {
  expect(listCustomIds(selectExercisesById(state).values())).toEqual([
    'active',
    'archived',
    'merged',
  ]);
});

it('hides merged exercises from the library', () => {
  expect(listCustomIds(selectUnmergedExercises(state))).toEqual(['active', 'archived']);
});

it('hides archived and merged exercises from the picker', () => {
  expect(listCustomIds(selectActiveExercises(state))).toEqual(['active']);
});
