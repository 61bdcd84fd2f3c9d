import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../constants/theme';

interface ProgressRingProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color: string;
  size: number;
  strokeWidth?: number;
  /** Omit it when the ring's content or adjacent text gives the same value. */
  accessibilityLabel?: string;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  color,
  size,
  strokeWidth = size / 12,
  accessibilityLabel,
  children,
}: ProgressRingProps): ReactElement {
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const isLabeled = accessibilityLabel !== undefined;
  return (
    <View
      accessible={isLabeled}
      role={isLabeled ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={colors.control} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(fraction, 1), circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
