import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '../../../constants/theme';
import { Overlay } from './Overlay';
import { useOverlayProgress } from './OverlayLayer';

interface FullScreenOverlayProps {
  isVisible: boolean;
  onClose: () => void;
  /** Names the dialog for screen readers. */
  label: string;
  /** Usually a Screen with a dismissible StackHeader. */
  children: ReactNode;
}

export function FullScreenOverlay({
  isVisible,
  ...panelProps
}: FullScreenOverlayProps): ReactElement {
  return (
    <Overlay isVisible={isVisible} onClose={panelProps.onClose}>
      <FullScreenPanel {...panelProps} />
    </Overlay>
  );
}

function FullScreenPanel({
  onClose,
  label,
  children,
}: Omit<FullScreenOverlayProps, 'isVisible'>): ReactElement {
  const progress = useOverlayProgress();
  const { height } = useWindowDimensions();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[styles.panel, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.page },
});
