import { screen } from '@testing-library/react-native';

import { buildFeedWorkout } from '../../../../test/builders/feed';
import { buildWorkout } from '../../../../test/builders/rows';
import { FakeApi } from '../../../../test/fakes/FakeApi';
import { renderApp } from '../../../../test/support/renderApp';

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

test('a workout that the server lacks shows without hearts', async () => {
  await openWorkout(new FakeApi());

  expect(screen.getByText('Repeat workout')).toBeOnTheScreen();
  expect(screen.queryByText(/heart/)).toBeNull();
});
