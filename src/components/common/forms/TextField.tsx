import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../constants/theme';
import { AppText } from '../AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';
import { useImmediateText } from './useImmediateText';

export interface TextFieldProps extends FieldFrameProps, Omit<AppTextInputProps, 'style'> {
  /** Shown after the value: `kg`, say. */
  unit?: string;
  /** An IconButton at the end of the field. */
  action?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  style,
  unit,
  action,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [text, setTypedText] = useImmediateText(value);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          Boolean(action) && styles.withAction,
        ]}
      >
        <AppTextInput
          aria-label={label}
          {...inputProps}
          value={text}
          onChangeText={(typedText) => {
            setTypedText(typedText);
            onChangeText?.(typedText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {unit ? <AppText color={colors.textSecondary}>{unit}</AppText> : null}
        {action}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  withAction: { paddingEnd: spacing.xs },
  input: { flex: 1, alignSelf: 'stretch', paddingVertical: spacing.md },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
