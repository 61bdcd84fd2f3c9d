import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { parseLocalDate, toLocalDate } from '../../../domain/dates';
import type { LocalDate } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../i18n/useLanguage';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';

interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  language: string;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  children: ReactNode;
}

interface DateFieldProps extends FieldFrameProps {
  value: LocalDate;
  maximumDate?: LocalDate;
  onChange: (date: LocalDate) => void;
  /** The device's picker, from `useServices()`. */
  DateTimePicker: ComponentType<DatePickerProps>;
}

export function DateField({
  value,
  maximumDate,
  onChange,
  DateTimePicker,
  ...frameProps
}: DateFieldProps): ReactElement {
  const { formatDate } = useFormatters();
  const language = useLanguage();
  return (
    <FieldFrame {...frameProps}>
      <DateTimePicker
        mode="date"
        value={parseLocalDate(value)}
        maximumDate={maximumDate === undefined ? undefined : parseLocalDate(maximumDate)}
        language={language.code}
        accessibilityLabel={frameProps.label}
        onChange={(instant) => onChange(toLocalDate(instant))}
      >
        <View style={[fieldStyles.box, Boolean(frameProps.error) && fieldStyles.invalid]}>
          <AppText style={fieldStyles.value}>{formatDate(value)}</AppText>
          <Icon name="calendar-blank-outline" color={colors.textSecondary} />
        </View>
      </DateTimePicker>
    </FieldFrame>
  );
}
