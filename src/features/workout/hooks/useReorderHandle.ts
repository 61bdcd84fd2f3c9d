import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useServices } from '../../../services/ServicesContext';

/** Long enough that a slow tap elsewhere in the list is not cancelled by the pan. */
const LONG_PRESS_DELAY_MS = 400;
/** The pan starts just after the long press, so that it leaves scrolling and swiping back alone. */
const PAN_DELAY_MS = LONG_PRESS_DELAY_MS + 20;

export function useReorderGesture(): PanGesture {
  return useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
}

/** Returns the props that make a Touchable in a reorderable list drag its row on a long press. */
export function useReorderHandle(): Pick<
  PressableProps,
  'onLongPress' | 'delayLongPress' | 'accessibilityHint'
> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  return {
    delayLongPress: LONG_PRESS_DELAY_MS,
    accessibilityHint: t('workout.dragHint'),
    onLongPress: () => {
      haptics.playSelection();
      startDrag();
    },
  };
}
