import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, opacities, radii, spacing, withOpacity } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  /** An accent color. Without it the badge is neutral. */
  color?: string;
  icon?: IconName;
  size?: 'medium' | 'large';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Badge({
  label,
  color,
  icon,
  size = 'medium',
  style,
  testID,
}: BadgeProps): ReactElement {
  const foreground = color ?? colors.textSecondary;
  const tintStyle = color !== undefined && {
    backgroundColor: withOpacity(color, opacities.tint),
    borderColor: withOpacity(color, opacities.tintBorder),
  };
  return (
    <View testID={testID} style={[styles.badge, tintStyle, style]}>
      {icon && <Icon name={icon} size={size === 'large' ? 17 : 14} color={foreground} />}
      <AppText
        variant={size === 'large' ? 'bodyStrong' : 'captionStrong'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  label: { flexShrink: 1 },
});
