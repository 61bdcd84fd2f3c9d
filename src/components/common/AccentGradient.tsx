import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { withOpacity } from '../../constants/theme';

const TOP_OPACITY = 0.24;

/** Fills its parent with an accent `color` that fades out toward the bottom. */
export function AccentGradient({ color }: { color: string }): ReactElement {
  return (
    <LinearGradient
      colors={[withOpacity(color, TOP_OPACITY), withOpacity(color, 0)]}
      style={[StyleSheet.absoluteFill, styles.gradient]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { pointerEvents: 'none' },
});
