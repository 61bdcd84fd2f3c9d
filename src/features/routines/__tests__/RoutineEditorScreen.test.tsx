import { buildRoutine } from '../../../../test/builders/rows';
import { pressButton, renderApp } from '../../../../test/support/renderApp';
import { createRoutineExercise } from '../../../domain/routines';
import { selectRoutines } from '../../../store/rows/selectors';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('undoing the removal of an exercise keeps an edit made since', async () => {
  const routine = buildRoutine({ exercises: ['squat', 'deadlift'].map(createRoutineExercise) });
  const rows = { routine: [routine] };
  const store = await renderApp('RoutineEditor', { routineId: routine.id }, { rows });
  await pressButton(/Options for Deadlift/);
  await pressButton('Remove exercise');
  await pressButton('Increase Sets');

  await pressButton('Undo');
  await pressButton('Save');

  expect(selectRoutines(store.getState())[0]?.exercises).toMatchObject([
    { exerciseId: 'squat', setCount: 4 },
    { exerciseId: 'deadlift', setCount: 3 },
  ]);
});
