import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, opacities, radii, spacing, withOpacity } from '../../constants/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which must not contain another control. */
  onPress?: () => void;
  /** An accent color that tints the card and its border. */
  color?: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  onPress,
  color,
  accessibilityLabel,
  style,
  testID,
}: CardProps): ReactElement {
  const tintStyle = color !== undefined && {
    backgroundColor: withOpacity(color, opacities.tint / 2),
    borderColor: withOpacity(color, opacities.tintBorder),
  };
  const viewProps = { children, testID, style: [styles.card, tintStyle, style] };
  if (!onPress) return <View {...viewProps} />;
  return <Touchable {...viewProps} aria-label={accessibilityLabel} onPress={() => onPress()} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
