import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { SelectField } from '../forms/SelectField';

const OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
];

function turnWheelToPounds(): jest.Mock {
  const onChange = jest.fn();
  renderWithProviders(
    <SelectField label="Units" options={OPTIONS} value="kg" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Units' }));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'lb');
  return onChange;
}

test('turning the iOS wheel alone changes nothing', () => {
  expect(turnWheelToPounds()).not.toHaveBeenCalled();
});

test("Done accepts the iOS wheel's value", () => {
  const onChange = turnWheelToPounds();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith('lb');
});
