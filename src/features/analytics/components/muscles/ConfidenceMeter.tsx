import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { colors, spacing } from '../../../../constants/theme';
import type { Confidence } from '../../../../domain/stats/muscles';

const BAR_HEIGHTS = [6, 10, 14];
const FILLED_BAR_COUNTS: Record<Confidence, number> = { low: 1, medium: 2, high: 3 };

export function ConfidenceMeter({ confidence }: { confidence: Confidence }): ReactElement {
  const { t } = useTranslation();
  const level = t(`terms.confidence.${confidence}`);
  return (
    <View role="img" aria-label={t('analytics.muscles.confidence', { level })} style={styles.meter}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[styles.bar, { height }, index < FILLED_BAR_COUNTS[confidence] && styles.filled]}
          />
        ))}
      </View>
      <AppText variant="caption" color={colors.textSecondary}>
        {level}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { minWidth: 80, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.borderStrong },
  filled: { backgroundColor: colors.text },
});
