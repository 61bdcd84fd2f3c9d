import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HEATMAP_COLORS } from '../../../../components/charts/HeatmapGrid';
import { spacing } from '../../../../constants/theme';
import { Caption } from '../Caption';

export function HeatmapLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      <Caption text={t('analytics.heatmap.less')} />
      <View style={styles.cells}>
        {HEATMAP_COLORS.slice(1).map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.cell, { backgroundColor }]} />
        ))}
      </View>
      <Caption text={t('analytics.heatmap.more')} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: { width: 10, height: 10, borderRadius: 2.5 },
});
