import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '../../../constants/theme';

const TRANSITION = { duration: durationsMs.medium, easing: Easing.out(Easing.cubic) };

const ProgressContext = createContext<SharedValue<number> | null>(null);

/** Returns the enclosing layer's transition progress: 0 when closed and 1 when open. */
export function useOverlayProgress(): SharedValue<number> {
  const progress = useContext(ProgressContext);
  if (!progress) throw new Error('useOverlayProgress must be called inside an Overlay');
  return progress;
}

interface OverlayLayerProps {
  id: number;
  isTop: boolean;
  isClosing: boolean;
  onClosed: (id: number) => void;
  children: ReactNode;
}

export function OverlayLayer({
  id,
  isTop,
  isClosing,
  onClosed,
  children,
}: OverlayLayerProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, TRANSITION));
    if (!isClosing) return;
    const timer = setTimeout(() => onClosed(id), TRANSITION.duration);
    return () => clearTimeout(timer);
  }, [id, isClosing, onClosed, progress]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, styles.layer, isClosing && styles.closing]}
    >
      <ProgressContext value={progress}>{children}</ProgressContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
});
