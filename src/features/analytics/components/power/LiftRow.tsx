import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '../../../../components/charts/Sparkline';
import { AppText } from '../../../../components/common/AppText';
import { Touchable } from '../../../../components/common/Touchable';
import { useIsNarrow } from '../../../../components/common/useIsNarrow';
import { colors, controlSizes, radii, spacing } from '../../../../constants/theme';
import { POWER_GROUP_BY_LIFT, type LiftPower } from '../../../../domain/stats/power';
import { joinDetails } from '../../../../i18n/bidi';
import { POWER_COLORS } from '../../chartSeries';
import { useStatFormatters } from '../../hooks/useStatFormatters';
import { useTrendNotes } from '../../hooks/useTrendNotes';
import { TrendBadge } from '../TrendBadge';

const SPARKLINE_POINT_COUNT = 12;

interface LiftRowProps {
  power: LiftPower;
  isSelected: boolean;
  onPress: () => void;
}

export function LiftRow({ power, isSelected, onPress }: LiftRowProps): ReactElement {
  const { t } = useTranslation();
  const { unitLabel, formatFigure } = useStatFormatters();
  const { lift, points, trend } = power;
  const { notes, isStale } = useTrendNotes(points, trend);
  const isNarrow = useIsNarrow();
  const lastPoint = points.at(-1);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      testID={`lift-${lift}`}
      style={[styles.target, isSelected && styles.selected]}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t(`terms.trackedLift.${lift}`)}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {lastPoint
              ? `${formatFigure(lastPoint.smoothedValue)} ${unitLabel}`
              : t('analytics.power.notLogged')}
          </AppText>
        </View>
        {!isNarrow && (
          <Sparkline
            values={points.slice(-SPARKLINE_POINT_COUNT).map((point) => point.smoothedValue)}
            color={POWER_COLORS[POWER_GROUP_BY_LIFT[lift]]}
            width={52}
          />
        )}
        {trend && (
          <View style={styles.badge}>
            <TrendBadge direction={trend.direction} isStale={isStale} />
          </View>
        )}
      </View>
      {notes.length > 0 && (
        <AppText variant="micro" color={colors.textSecondary} style={trend && styles.badgeNotes}>
          {joinDetails(notes)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: controlSizes.large,
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  badge: { minWidth: 92, maxWidth: '45%', alignItems: 'flex-end' },
  badgeNotes: { alignSelf: 'flex-end', marginTop: -spacing.xxs },
});
