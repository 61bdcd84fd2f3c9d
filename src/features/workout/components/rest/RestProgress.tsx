import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, withOpacity } from '../../../../constants/theme';
import { getRemainingRestMs, type RestTimer } from '../../../../domain/restTimer';
import { useIsAppActive } from '../../hooks/useIsAppActive';

/** Shades the share of the rest that has passed. It animates without rendering again. */
export function RestProgress({ timer }: { timer: RestTimer }): ReactElement {
  const isAppActive = useIsAppActive();
  const elapsedFraction = useSharedValue(0);

  useEffect(() => {
    const remainingMs = getRemainingRestMs(timer, Date.now());
    elapsedFraction.set(1 - remainingMs / timer.durationMs);
    if (timer.pausedAtMs !== null || !isAppActive) return;
    // Reduced motion would jump to the end, which misreports the remaining time.
    const config = {
      duration: remainingMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    elapsedFraction.set(withTiming(1, config));
  }, [elapsedFraction, isAppActive, timer]);

  const widthStyle = useAnimatedStyle(() => ({ width: `${elapsedFraction.get() * 100}%` }));
  return <Animated.View style={[styles.shade, widthStyle]} />;
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    backgroundColor: withOpacity(colors.onPrimary, 0.14),
  },
});
