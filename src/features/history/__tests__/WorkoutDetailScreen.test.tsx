import { act, screen } from '@testing-library/react-native';

import { buildDraft } from '../../../../test/builders/drafts';
import { buildFeedWorkout } from '../../../../test/builders/feed';
import { buildWorkout } from '../../../../test/builders/rows';
import { FakeApi } from '../../../../test/fakes/FakeApi';
import { renderApp } from '../../../../test/support/renderApp';
import { editedWorkoutSlice } from '../../../store/activeWorkout/editedWorkoutSlice';

const WORKOUT = buildWorkout('2026-01-05');

function openWorkout(api: FakeApi) {
  return renderApp(
    'WorkoutDetail',
    { workoutId: WORKOUT.id },
    { rows: { workout: [WORKOUT] }, api },
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a workout shows the hearts that it received', async () => {
  const sharedWorkout = buildFeedWorkout({ heartCount: 2 });

  await openWorkout(new FakeApi({ [`GET /shared-workouts/${WORKOUT.id}`]: () => sharedWorkout }));

  expect(screen.getByText('2 hearts')).toBeOnTheScreen();
});

test('a workout cannot be edited while the editor holds another one', async () => {
  const store = await openWorkout(new FakeApi());

  act(() => void store.dispatch(editedWorkoutSlice.actions.draftOpened(buildDraft())));

  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
});

test('a workout that the server lacks shows without hearts', async () => {
  await openWorkout(new FakeApi());

  expect(screen.getByText('Repeat workout')).toBeOnTheScreen();
  expect(screen.queryByText(/heart/)).toBeNull();
});
