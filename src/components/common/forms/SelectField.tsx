import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';

type SelectFieldProps<Value> = FieldFrameProps & Omit<OptionPickerProps<Value>, 'children'>;

export function SelectField<Value extends string>({
  hint,
  error,
  style,
  ...pickerProps
}: SelectFieldProps<Value>): ReactElement {
  const { label, options, value } = pickerProps;
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <OptionPicker {...pickerProps}>
        <View style={fieldStyles.box}>
          <AppText style={fieldStyles.value}>
            {options.find((option) => option.value === value)?.label}
          </AppText>
          <Icon name="chevron-down" color={colors.textSecondary} />
        </View>
      </OptionPicker>
    </FieldFrame>
  );
}
