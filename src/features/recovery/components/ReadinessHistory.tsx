import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Bar, BarChart } from '../../../components/charts/BarChart';
import { ChartPlaceholder } from '../../../components/charts/ChartPlaceholder';
import { MIN_CHART_POINT_COUNT } from '../../../components/charts/ranges';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { colors, spacing } from '../../../constants/theme';
import { fromDayNumber, toDayNumber } from '../../../domain/dates';
import { getTrainingPlan } from '../../../domain/readiness';
import { calculateMean } from '../../../domain/stats/series';
import { TRAINING_PLANS } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import {
  READINESS_HISTORY_DAY_COUNT,
  selectRecentCheckins,
} from '../../../store/recovery/selectors';
import { COLORS_BY_PLAN } from '../planColors';

export function ReadinessHistory(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { haptics } = useServices();
  const checkins = useAppSelector(selectRecentCheckins);
  const lastDayNumber = toDayNumber(useAppSelector(selectToday));
  const firstDayNumber = lastDayNumber - READINESS_HISTORY_DAY_COUNT + 1;

  if (checkins.length < MIN_CHART_POINT_COUNT) {
    return (
      <Card>
        <SectionHeader title={t('recovery.history')} />
        <ChartPlaceholder message={t('recovery.historyEmpty')} />
      </Card>
    );
  }

  function createBar(dayNumber: number): Bar {
    const date = fromDayNumber(dayNumber);
    const title = formatDate(date, 'dayMonth');
    const readiness = checkins.find((checkin) => checkin.date === date)?.readiness;
    if (readiness === undefined) {
      const readout = { title, value: t('recovery.noCheckin') };
      return { key: date, value: 0, color: colors.control, readout };
    }
    const plan = getTrainingPlan(readiness);
    const readout = { title, value: formatNumber(readiness), detail: t(`terms.plan.${plan}`) };
    return { key: date, value: readiness, color: COLORS_BY_PLAN[plan], readout };
  }

  const meanReadiness = calculateMean(checkins.map((checkin) => checkin.readiness));
  return (
    <Card>
      <SectionHeader
        title={t('recovery.history')}
        detail={t('recovery.historyMean', { readiness: formatNumber(meanReadiness, 0) })}
      />
      <BarChart
        bars={Array.from({ length: READINESS_HISTORY_DAY_COUNT }, (_, index) =>
          createBar(firstDayNumber + index),
        )}
        dayRange={[firstDayNumber, lastDayNumber]}
        color={colors.text}
        accessibilityLabel={t('recovery.readiness')}
        onSelectionChange={haptics.playSelection}
      />
      <View style={styles.legend}>
        {TRAINING_PLANS.map((plan) => (
          <Badge key={plan} label={t(`terms.plan.${plan}`)} color={COLORS_BY_PLAN[plan]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
