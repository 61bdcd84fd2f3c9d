import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, type Bar } from '../../../../components/charts/BarChart';
import { ChartPlaceholder } from '../../../../components/charts/ChartPlaceholder';
import { Card } from '../../../../components/common/Card';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { colors, opacities, withOpacity } from '../../../../constants/theme';
import {
  countWeeksOnTarget,
  groupTrainingWeeks,
  type TrainingPeriod,
} from '../../../../domain/stats/frequency';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useServices } from '../../../../services/ServicesContext';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectTrainingWeeks,
  selectWeeklyTargets,
} from '../../../../store/stats/trainingSelectors';
import { useRangedSeries } from '../../hooks/useRangedSeries';
import { Caption } from '../Caption';
import { RangeFrame } from '../RangeFrame';

/** A year of single weeks. Longer ranges join weeks. */
const MAX_BAR_COUNT = 53;
const MAX_LABELED_BAR_COUNT = 5;
const CHART_HEIGHT = 170;
const MISSED_TARGET_COLOR = withOpacity(colors.orange, opacities.tintBorder);

export function FrequencyCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { haptics } = useServices();
  const allWeeks = useAppSelector(selectTrainingWeeks);
  const targets = useAppSelector(selectWeeklyTargets);
  const allSeries = useMemo(() => [{ points: allWeeks }], [allWeeks]);
  const ranged = useRangedSeries(allSeries, '3m');

  const weeks = ranged.series.flatMap(({ points }) => points);
  const periods = groupTrainingWeeks(weeks, targets, MAX_BAR_COUNT);
  const counts = countWeeksOnTarget(weeks, targets);

  function toBar({ weekStart, weekCount, dayCount, targetDayCount }: TrainingPeriod): Bar {
    const date = formatDate(weekStart);
    return {
      key: weekStart,
      label: formatDate(weekStart, 'dayMonth'),
      value: dayCount,
      target: targetDayCount,
      color: dayCount >= targetDayCount ? colors.orange : MISSED_TARGET_COLOR,
      readout: {
        value: t('analytics.volume.dayCount', { days: formatNumber(dayCount) }),
        title: t('analytics.volume.target', { target: formatNumber(targetDayCount) }),
        detail: t('analytics.volume.weeksFrom', { count: weekCount, date }),
      },
    };
  }

  return (
    <Card>
      <SectionHeader title={t('analytics.volume.frequencyTitle')} />
      <RangeFrame
        ranged={ranged}
        height={CHART_HEIGHT}
        placeholder={<ChartPlaceholder message={t('analytics.volume.missingFrequency')} />}
      >
        <BarChart
          bars={periods.map(toBar)}
          color={colors.orange}
          unitLabel={t('analytics.volume.frequencyUnit')}
          dayRange={
            periods.length > MAX_LABELED_BAR_COUNT
              ? [periods[0]!.dayNumber, periods.at(-1)!.dayNumber]
              : undefined
          }
          height={CHART_HEIGHT}
          accessibilityLabel={t('analytics.volume.frequencySummary', counts)}
          onSelectionChange={haptics.playSelection}
          testID="frequency-chart"
        />
        <Caption text={t('analytics.volume.targetMet', counts)} />
      </RangeFrame>
    </Card>
  );
}
