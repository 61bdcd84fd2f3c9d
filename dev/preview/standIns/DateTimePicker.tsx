import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from '../../../src/services/dateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Covers the field with a transparent HTML input, which a browser test can fill. */
export function DateTimePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
  children,
}: DateTimePickerProps): ReactElement {
  function handleChange(text: string): void {
    const parts = {
      date: format(value, INPUT_FORMATS.date),
      time: format(value, INPUT_FORMATS.time),
      [mode]: text,
    };
    const pickedValue = parse(`${parts.date} ${parts.time}`, 'yyyy-MM-dd HH:mm', value);
    if (isValid(pickedValue)) onChange(pickedValue);
  }

  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={format(value, INPUT_FORMATS[mode])}
        max={mode === 'date' && maximumDate ? format(maximumDate, INPUT_FORMATS.date) : undefined}
        onChange={(event) => handleChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', opacity: 0 }}
      />
    </View>
  );
}
