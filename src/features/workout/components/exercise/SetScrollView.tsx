import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { ScrollViewContainer } from 'react-native-reorderable-list';

import { useKeyboardHeight } from '../../../../components/common/useKeyboardHeight';
import { spacing } from '../../../../constants/theme';
import { findDueSet, type FieldAddress } from '../../../../domain/draft/progress';
import { useDraftSelector } from '../../hooks/useDraft';
import { useFocusControls } from '../../hooks/useFieldFocus';

/** Leaves room for the line under a set. */
const CAPTION_CLEARANCE = 32;
/** A tick adds the rest timer to the footer, which has to be laid out before measuring. */
const FOOTER_LAYOUT_DELAY_MS = 200;

interface SetScrollViewProps {
  exerciseKey: number;
  focusedAddress: FieldAddress | null;
  children: ReactNode;
}

/**
 * Keeps the focused set above the keyboard, and brings the next set into view after a tick.
 * Screen's keyboard-aware scroll view cannot host nested reorderable lists.
 */
export function SetScrollView({
  exerciseKey,
  focusedAddress,
  children,
}: SetScrollViewProps): ReactElement {
  const { getInput } = useFocusControls();
  const keyboardHeight = useKeyboardHeight();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const dueSetKey = useDraftSelector((draft) => findDueSet(draft, exerciseKey)?.key);
  const focusedSetKey = focusedAddress?.setKey;
  const lastTickMs = useDraftSelector((draft) => draft.lastSetCompletedAtMs);

  function revealSet(setKey: number | undefined): void {
    if (setKey === undefined || viewportHeight === 0 || !contentRef.current) return;
    const visibleHeight = viewportHeight - keyboardHeight;
    getInput({ setKey, field: 'weight' })?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = scrollOffset.get();
        if (top >= offset && top + height + CAPTION_CLEARANCE <= offset + visibleHeight) return;
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - (visibleHeight - height) / 2) });
      },
    );
  }

  const revealDueSet = useEffectEvent(() => revealSet(focusedSetKey ?? dueSetKey));
  const revealFocusedSet = useEffectEvent(() => revealSet(focusedSetKey));

  useEffect(() => revealFocusedSet(), [focusedSetKey, keyboardHeight]);

  // Only ticks move the view to the due set. Other layout changes must not undo the user's scroll.
  useEffect(() => {
    const timeout = setTimeout(() => revealDueSet(), FOOTER_LAYOUT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [lastTickMs]);

  return (
    <ScrollViewContainer
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onScroll={trackScroll}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: spacing.xl + keyboardHeight }]}
      >
        {children}
      </View>
    </ScrollViewContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
