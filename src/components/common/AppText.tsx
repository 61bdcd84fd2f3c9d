import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, type TextVariant } from '../../constants/theme';
import { useTextStyle } from './useTextStyle';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Gives all digits one width, for timers and columns. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const variantStyle = useTextStyle(variant);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, Text does not translate `aria-live` for Android.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[
        variantStyle,
        { color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
