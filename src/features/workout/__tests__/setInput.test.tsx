import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  buildDraft,
  buildDraftExercise,
  buildSuggestedSet,
} from '../../../../test/builders/drafts';
import { buildProfile } from '../../../../test/builders/rows';
import { createTestStore, TEST_USER_ID } from '../../../../test/support/createTestStore';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import type { WeightUnit } from '../../../domain/types';
import { draftRestored } from '../../../store/activeWorkout/activeWorkoutSlice';
import { ExerciseLogger } from '../components/exercise/ExerciseLogger';

/** Renders one set of 100 kg × 5, and returns a function that reads it from the store. */
function renderSet(units: WeightUnit = 'kg') {
  const exercise = buildDraftExercise('squat', [buildSuggestedSet(100, 5)]);
  const store = createTestStore({ rows: { profile: [buildProfile(TEST_USER_ID, { units })] } });
  store.dispatch(draftRestored(buildDraft([exercise])));
  renderWithProviders(<ExerciseLogger exerciseKey={exercise.key} />, { store });
  return () => store.getState().activeWorkout.draft?.exercises[0]?.sets[0];
}

function typeText(label: string, text: string): void {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Decimal comma', () => {
  it.each(['72,5', '72.5', '٧٢٫٥'])('reads %s as 72.5', (text) => {
    const getSet = renderSet();

    typeText('Set 1, weight', text);

    expect(getSet()?.weight?.kg).toBe(72.5);
  });

  it('shows a field error for 7,2,5', () => {
    renderSet();

    typeText('Set 1, weight', '7,2,5');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number.');
  });

  it('keeps the separator while the decimals are still to be typed', () => {
    renderSet();

    typeText('Set 1, weight', '72,');

    expect(screen.getByLabelText('Set 1, weight')).toHaveDisplayValue('72,');
  });
});

describe('a set row', () => {
  it('names the limit of a value out of range', () => {
    renderSet();

    typeText('Set 1, reps', '140');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 1 to 100.');
  });

  it('cannot be ticked while a field is invalid', () => {
    const getSet = renderSet();
    typeText('Set 1, reps', '0');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Set 1' }));

    expect(getSet()?.isCompleted).toBe(false);
  });

  it('stores pounds as kilograms', () => {
    const getSet = renderSet('lb');

    typeText('Set 1, weight', '135');

    expect(getSet()?.weight).toEqual({ kg: 61.23497, enteredUnit: 'lb' });
  });

  it('steps the suggested weight from the keyboard bar', () => {
    renderSet();
    fireEvent(screen.getByLabelText('Set 1, weight'), 'focus');

    fireEvent.press(screen.getByRole('button', { name: 'Increase Weight' }));

    expect(screen.getByLabelText('Set 1, weight')).toHaveDisplayValue('102.5');
  });

  it('shows the keyboard bar again when a tap reopens the keyboard without a focus event', () => {
    renderSet();
    const input = screen.getByLabelText('Set 1, weight');
    fireEvent(input, 'focus');
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));

    fireEvent.press(input);

    expect(screen.getByRole('button', { name: 'Increase Weight' })).toBeOnTheScreen();
  });

  it('keeps the previous values visible after typing', () => {
    renderSet();

    typeText('Set 1, weight', '105');

    expect(screen.getByText('Last time: 100 kg × 5')).toBeOnTheScreen();
  });
});
