import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  colors,
  controlSizes,
  opacities,
  radii,
  spacing,
  withOpacity,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: colors.primary, foreground: colors.onPrimary },
  secondary: { background: colors.control, foreground: colors.text },
  outline: { background: colors.transparent, foreground: colors.text },
  ghost: { background: colors.transparent, foreground: colors.textSecondary },
  danger: { background: withOpacity(colors.red, opacities.tint), foreground: colors.redLight },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof controlSizes;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        { minHeight: controlSizes[size], backgroundColor: background },
        variant === 'outline' && styles.outline,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={size === 'small' ? 'detailStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  outline: { borderWidth: 1, borderColor: colors.primary },
  label: { flexShrink: 1 },
});
