import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Figure } from '../../../../components/common/Figure';
import { useIsNarrow } from '../../../../components/common/useIsNarrow';
import { colors, radii, spacing } from '../../../../constants/theme';
import type { GroupPower } from '../../../../domain/stats/power';
import { POWER_COLORS } from '../../chartSeries';
import { useStatFormatters } from '../../hooks/useStatFormatters';

export function PowerLegend({ groupPowers }: { groupPowers: readonly GroupPower[] }): ReactElement {
  const { t } = useTranslation();
  const { unitLabel, formatFigure } = useStatFormatters();
  const variant = useIsNarrow() ? 'subheading' : 'heading';
  return (
    <View style={styles.legend}>
      {groupPowers.map(({ group, points }) => {
        const lastPoint = points.at(-1);
        return (
          <View key={group} accessible style={styles.entry}>
            <View style={styles.name}>
              <View style={[styles.dot, { backgroundColor: POWER_COLORS[group] }]} />
              <AppText variant="captionStrong" style={styles.nameText}>
                {t(`analytics.power.group.${group}`)}
              </AppText>
            </View>
            {lastPoint ? (
              <Figure
                variant={variant}
                value={formatFigure(lastPoint.smoothedValue)}
                unit={unitLabel}
              />
            ) : (
              <Figure variant={variant} value="—" color={colors.textSecondary} />
            )}
            <AppText variant="micro" color={colors.textSecondary}>
              {t(`analytics.power.blend.${group}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: spacing.sm },
  entry: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nameText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
