import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii } from '../../constants/theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** Read by screen readers. Omit it when adjacent text gives the same value. */
  label?: string;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  label,
  color = colors.primary,
  style,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
