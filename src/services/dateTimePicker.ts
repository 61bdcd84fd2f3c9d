import type { ReactNode } from 'react';

/** Makes `children` a button that opens the system's date or time picker. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  /** The BCP 47 tag of the app's language. Android's dialog follows the system language. */
  language: string;
  accessibilityLabel: string;
  /** Receives `value` with its date or its time replaced, according to `mode`. */
  onChange: (value: Date) => void;
  /** The closed field, which shows the formatted `value`. It must not be pressable itself. */
  children: ReactNode;
}
