import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, type TextVariant } from '../../../constants/theme';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTextStyle } from '../useTextStyle';

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A bare input in the app's font and colors. Its parent draws the box and the focus state. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  // A line height shifts the text of a single-line input on iOS.
  const textStyle = { ...useTextStyle(variant), lineHeight: undefined };
  const { isRightToLeft } = useLanguage();
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textPlaceholder}
      selectionColor={colors.violet}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[textStyle, styles.input, isRightToLeft && styles.rightToLeft, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  // Unlike Text, TextInput does not mirror its alignment.
  rightToLeft: { textAlign: 'right' },
});
