import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCustomExercise } from '../../../../test/builders/rows';
import { createTestStore } from '../../../../test/support/createTestStore';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import type { Exercise } from '../../../domain/types';
import { ExerciseEditor } from '../components/ExerciseEditor';

function renderEditor(initial: Partial<Exercise>): jest.Mock {
  const onSaved = jest.fn();
  renderWithProviders(<ExerciseEditor initial={initial} onSaved={onSaved} onClose={jest.fn()} />, {
    store: createTestStore(),
  });
  return onSaved;
}

function pressSave(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('ExerciseEditor', () => {
  it('refuses the name of an existing exercise', async () => {
    renderEditor({ name: 'pull-up', muscleGroup: 'back' });

    pressSave();

    expect(await screen.findByText('An exercise with this name already exists.')).toBeOnTheScreen();
  });

  it('requires a muscle group', async () => {
    renderEditor({ name: 'Yoke Walk' });

    pressSave();

    expect(await screen.findByText('Choose a muscle group.')).toBeOnTheScreen();
  });

  it('saves the chosen tracked lift', async () => {
    const onSaved = renderEditor({ name: 'Low Bar Squat', muscleGroup: 'legs' });

    fireEvent.press(screen.getByRole('radio', { name: 'Squat' }));
    pressSave();

    await waitFor(() =>
      expect(onSaved).toHaveBeenCalledWith(expect.objectContaining({ trackedLift: 'squat' })),
    );
  });

  it('locks the assisted switch of an existing exercise', () => {
    renderEditor(buildCustomExercise());

    expect(screen.getByRole('switch', { name: 'Assisted' })).toBeDisabled();
  });
});
