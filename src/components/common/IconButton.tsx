import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, controlSizes, radii } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: colors.primary, foreground: colors.onPrimary },
  secondary: { background: colors.control, foreground: colors.text },
  ghost: { background: colors.transparent, foreground: colors.textSecondary },
};

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  color?: string;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  color,
  isDisabled,
  testID,
}: IconButtonProps): ReactElement {
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, { backgroundColor: background }]}
    >
      <Icon name={icon} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: controlSizes.small,
    height: controlSizes.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
