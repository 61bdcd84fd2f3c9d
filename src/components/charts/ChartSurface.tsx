import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Position } from './types';

const DRAG_ACTIVATION_DISTANCE = 6;
/** A drag that moves this far vertically first scrolls the screen instead. */
const SCROLL_ACTIVATION_DISTANCE = 12;

interface ChartSurfaceProps {
  height: number;
  /** The text summary that screen readers read in place of the drawing. */
  accessibilityLabel: string;
  onLayout: (event: LayoutChangeEvent) => void;
  onTap: (position: Position) => void;
  onDrag: (position: Position) => void;
  children: ReactNode;
  testID?: string;
}

/** The touchable area of a chart. */
export function ChartSurface({
  height,
  accessibilityLabel,
  onTap,
  onDrag,
  ...viewProps
}: ChartSurfaceProps): ReactElement {
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
    .onUpdate(onDrag);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_ACTIVATION_DISTANCE)
    .onStart(onTap);
  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        {...viewProps}
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={[styles.surface, { height }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { alignItems: 'center' },
});
