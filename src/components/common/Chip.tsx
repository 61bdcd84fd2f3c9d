import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { colors, controlSizes, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that only runs an action. */
  isSelected?: boolean;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  icon?: IconName;
  accessibilityLabel?: string;
  onLayout?: (event: LayoutChangeEvent) => void;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  icon,
  accessibilityLabel,
  onLayout,
  testID,
}: ChipProps): ReactElement {
  const color = isSelected ? colors.onPrimary : colors.text;
  const selectionProps =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      {...selectionProps}
      onPress={() => onPress()}
      onLayout={onLayout}
      testID={testID}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="detailStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: controlSizes.small, justifyContent: 'center' },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
