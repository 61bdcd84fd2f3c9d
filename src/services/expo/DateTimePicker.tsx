import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

const SPOKEN_FORMATS = { date: { dateStyle: 'long' }, time: { timeStyle: 'short' } } as const;

/** Opens a dialog on Android, and expands a wheel below the field on iOS. */
export function DateTimePicker({
  mode,
  value,
  maximumDate,
  language,
  accessibilityLabel,
  onChange,
  children,
}: DateTimePickerProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerProps = {
    mode,
    value,
    maximumDate,
    onValueChange: (_event: unknown, pickedValue: Date) => onChange(pickedValue),
  };

  function handlePress(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        // The label replaces the text of `children` for screen readers.
        accessibilityValue={{ text: value.toLocaleString(language, SPOKEN_FORMATS[mode]) }}
        onPress={handlePress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {isExpanded && (
        <SystemDateTimePicker
          {...pickerProps}
          display="spinner"
          themeVariant="dark"
          locale={language}
          style={styles.wheel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  wheel: { alignSelf: 'center' },
});
