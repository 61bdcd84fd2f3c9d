import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ScrollViewContainer } from 'react-native-reorderable-list';

import { spacing } from '../../../../constants/theme';
import type { FieldAddress } from '../../../../domain/draft/progress';
import { useFocusControls } from '../../hooks/useFieldFocus';

/** Leaves the set before the focused one in view. */
const FOCUSED_FIELD_OFFSET = 96;

interface SetScrollViewProps {
  focusedAddress: FieldAddress | null;
  children: ReactNode;
}

/**
 * Keeps the focused field above the keyboard. Screen's keyboard-aware scroll view cannot be used,
 * because nested reorderable lists need their own container.
 */
export function SetScrollView({ focusedAddress, children }: SetScrollViewProps): ReactElement {
  const { getInput } = useFocusControls();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (!focusedAddress || keyboardHeight === 0 || !contentRef.current) return;
    getInput(focusedAddress)?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_FIELD_OFFSET) }),
    );
  }, [focusedAddress, getInput, keyboardHeight]);

  return (
    <ScrollViewContainer ref={scrollViewRef} keyboardShouldPersistTaps="handled">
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
