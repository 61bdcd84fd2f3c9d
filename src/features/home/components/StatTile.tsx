import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '../../../components/charts/Sparkline';
import { useMeasuredWidth } from '../../../components/charts/useMeasuredWidth';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { MISSING_VALUE } from '../../../constants/text';
import { colors, spacing } from '../../../constants/theme';

const MIN_SPARKLINE_WIDTH = 24;
interface StatTileProps {
  label: string;
  /** Null shows a dash, and `caption` then says what is missing. */
  value: string | null;
  caption: string;
  trendValues: readonly number[];
  color: string;
  onPress: () => void;
  testID: string;
}

export function StatTile({
  label,
  value,
  caption,
  trendValues,
  color,
  onPress,
  testID,
}: StatTileProps): ReactElement {
  const [sparklineWidth, recordWidth] = useMeasuredWidth();
  const hasValue = value !== null;
  return (
    <Card onPress={onPress} style={styles.card} testID={testID}>
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
      <View style={styles.row}>
        <AppText
          variant="heading"
          color={hasValue ? colors.text : colors.textSecondary}
          maxFontSizeMultiplier={1.5}
        >
          {value ?? MISSING_VALUE}
        </AppText>
        <View onLayout={recordWidth} style={styles.sparkline}>
          {hasValue && sparklineWidth >= MIN_SPARKLINE_WIDTH && (
            <Sparkline values={trendValues} color={color} width={sparklineWidth} />
          )}
        </View>
      </View>
      <AppText variant="caption" color={hasValue ? color : colors.textSecondary}>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  sparkline: { flex: 1, maxWidth: 64 },
});
