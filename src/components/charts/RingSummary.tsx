import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { useIsNarrow } from '../common/useIsNarrow';
import { ProgressRing } from './ProgressRing';

const RING_SIZE = 84;

interface RingSummaryProps {
  title: string;
  message: string;
  fraction: number;
  color: string;
  /** A short figure or an icon. */
  ringContent: string | ReactElement;
  /** Read by screen readers in place of `ringContent`. */
  ringLabel?: string;
}

/** A headline and its explanation beside a progress ring. */
export function RingSummary({
  title,
  message,
  fraction,
  color,
  ringContent,
  ringLabel,
}: RingSummaryProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant={isNarrow ? 'subheading' : 'heading'}>{title}</AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {message}
        </AppText>
      </View>
      <ProgressRing
        fraction={fraction}
        color={color}
        size={RING_SIZE}
        accessibilityLabel={ringLabel}
      >
        {typeof ringContent === 'string' ? (
          <AppText variant="heading" allowFontScaling={false}>
            {ringContent}
          </AppText>
        ) : (
          ringContent
        )}
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
