import { fireEvent, screen } from '@testing-library/react-native';

import { buildSet, buildWorkout } from '../../../../test/builders/rows';
import { advanceUntilSettled, pressButton, renderApp } from '../../../../test/support/renderApp';
import { selectRoutines, selectWorkouts } from '../../../store/rows/selectors';

const WORKOUT = buildWorkout('2026-01-05', { squat: [buildSet(100, 5)] }, { name: 'Legs' });

function openWorkout(route: 'EditWorkout' | 'WorkoutSummary') {
  return renderApp(route, { workoutId: WORKOUT.id }, { rows: { workout: [WORKOUT] } });
}

async function openSquat(): Promise<void> {
  fireEvent.press(screen.getByTestId('exercise-row'));
  await advanceUntilSettled();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the editor', () => {
  it('keeps an unsaved change when the user declines to discard it', async () => {
    await openWorkout('EditWorkout');
    fireEvent.changeText(screen.getByDisplayValue('Legs'), 'Heavy legs');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Heavy legs')).toBeOnTheScreen();
  });

  it('leaves the workout unchanged when the user discards a change', async () => {
    const store = await openWorkout('EditWorkout');
    fireEvent.changeText(screen.getByDisplayValue('Legs'), 'Heavy legs');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByText('Edit workout')).toBeNull();
    expect(selectWorkouts(store.getState())).toEqual([WORKOUT]);
  });

  it('deletes a workout whose last set is removed, after confirmation', async () => {
    const store = await openWorkout('EditWorkout');
    await openSquat();
    await pressButton('Set 1, options');
    await pressButton('Remove set');
    await pressButton('Done');

    await pressButton('Save');
    await pressButton('Discard workout');
    expect(screen.getByText('Delete this workout?')).toBeOnTheScreen();
    await pressButton('Delete');

    expect(selectWorkouts(store.getState())).toEqual([]);
    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
  });

  it('opens the history of an exercise and returns to its sets', async () => {
    await openWorkout('EditWorkout');
    await openSquat();

    await pressButton('History');
    expect(screen.getByText('Heaviest')).toBeOnTheScreen();
    await pressButton('Back');

    expect(screen.getByLabelText('Set 1, weight')).toHaveDisplayValue('100');
  });
});

describe('the summary', () => {
  it('saves the workout as a routine', async () => {
    const store = await openWorkout('WorkoutSummary');
    await pressButton(/Tap to skip/);

    await pressButton('Save as routine');
    await pressButton('Save');

    expect(selectRoutines(store.getState())).toMatchObject([
      { name: 'Legs', exercises: [{ exerciseId: 'squat', setCount: 1, targetReps: 5 }] },
    ]);
  });
});
