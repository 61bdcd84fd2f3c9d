import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from '../forms/TextField';

test('typed text is shown before the parent passes it back', () => {
  render(<TextField label="Name" value="Pus" />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Push');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Push');
});

test("the parent's new value replaces the typed text", () => {
  render(<TextField label="Name" value="Pus" />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Push');

  screen.rerender(<TextField label="Name" value="Legs" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Legs');
});
