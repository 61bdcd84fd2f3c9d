import { type ReactElement, useEffect, useRef, useState } from 'react';
import {
  I18nManager,
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { spacing } from '../../constants/theme';
import { useLanguage } from '../../i18n/useLanguage';
import { Chip } from './Chip';
import type { Option } from './option';

interface SegmentChipsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A scrolling row of tabs with its own gutter, which keeps the selected tab in view. */
export function SegmentChips<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentChipsProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const { isRightToLeft } = useLanguage();
  const [centersByValue, setCentersByValue] = useState<Record<string | number, number>>({});
  const selectedCenter = centersByValue[value];

  useEffect(() => {
    // Offsets start at the left edge in a mirrored layout only when React Native mirrors it.
    if (selectedCenter === undefined || (isRightToLeft && !I18nManager.isRTL)) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth, isRightToLeft]);

  function recordCenter(optionValue: Value, event: LayoutChangeEvent): void {
    const { x, width } = event.nativeEvent.layout;
    setCentersByValue((centers) => ({ ...centers, [optionValue]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={(event) => recordCenter(option.value, event)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
