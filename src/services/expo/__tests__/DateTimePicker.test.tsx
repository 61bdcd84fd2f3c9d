import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const TODAY = new Date(2026, 5, 12);
const onChange = jest.fn();

/** Presses the field and returns the options of the picker that this platform opens. */
function openPicker() {
  render(
    <DateTimePicker
      mode="date"
      value={TODAY}
      maximumDate={TODAY}
      language="de"
      accessibilityLabel="Date"
      onChange={onChange}
    >
      <Text>12 June</Text>
    </DateTimePicker>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : jest.mocked(SystemDateTimePicker).mock.lastCall?.[0];
}

test("pressing the field opens the platform's picker with its limit", () => {
  expect(openPicker()).toMatchObject({ mode: 'date', value: TODAY, maximumDate: TODAY });
});

test('a picked date is passed to onChange', () => {
  const pickedDate = new Date(2026, 5, 1);

  openPicker()?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

test('a screen reader announces the selected date', () => {
  openPicker();

  expect(screen.getByRole('button')).toHaveAccessibilityValue({ text: '12. Juni 2026' });
});
