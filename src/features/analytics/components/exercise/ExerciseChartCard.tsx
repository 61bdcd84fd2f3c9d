import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartPlaceholder } from '../../../../components/charts/ChartPlaceholder';
import { MIN_CHART_POINT_COUNT } from '../../../../components/charts/ranges';
import type { ChartPoint } from '../../../../components/charts/types';
import { Card } from '../../../../components/common/Card';
import { colors } from '../../../../constants/theme';
import type { SetEntry } from '../../../../domain/types';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { ExerciseStats } from '../../../../store/stats/exerciseSelectors';
import { toPowerChartPoints, type NamedSeries } from '../../chartSeries';
import { useRangedSeries } from '../../hooks/useRangedSeries';
import { useStatFormatters } from '../../hooks/useStatFormatters';
import { useTrendNotes } from '../../hooks/useTrendNotes';
import { Headline } from '../Headline';
import { RangeLineChart } from '../RangeLineChart';
import { TrendBadge } from '../TrendBadge';

type SetChartPoint = ChartPoint & { source: { set: SetEntry } };

/** Charts the e1RM, or the most reps when only those have enough points. */
export function ExerciseChartCard({ stats }: { stats: ExerciseStats }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { unit, unitLabel, formatFigure, formatChartWeight, formatSet } = useStatFormatters();
  const { e1rmPoints, repsPoints, trend } = stats;
  const { notes, isStale } = useTrendNotes(e1rmPoints, trend);
  const isE1rmChart = e1rmPoints.length >= Math.min(MIN_CHART_POINT_COUNT, repsPoints.length);
  const name = t(isE1rmChart ? 'analytics.exercise.e1rm' : 'analytics.exercise.mostReps');

  const allSeries = useMemo((): NamedSeries<SetChartPoint>[] => {
    const points = isE1rmChart
      ? toPowerChartPoints(e1rmPoints, unit)
      : repsPoints.map((source) => ({ dayNumber: source.dayNumber, value: source.value, source }));
    const color = isE1rmChart ? colors.violet : colors.green;
    return [{ key: 'exercise', name, color, points, hasArea: true }];
  }, [e1rmPoints, isE1rmChart, name, repsPoints, unit]);
  const ranged = useRangedSeries(allSeries, '6m');

  const lastValue =
    (isE1rmChart ? e1rmPoints.at(-1)?.smoothedValue : repsPoints.at(-1)?.value) ?? null;
  const measure = isE1rmChart
    ? { unitLabel, formatValue: formatChartWeight, formatHeadline: formatFigure }
    : {
        unitLabel: t('analytics.exercise.repsUnit'),
        formatValue: (count: number) => t('common.repCount', { count }),
        formatHeadline: formatNumber,
      };
  return (
    <Card>
      <Headline
        label={name}
        value={lastValue === null ? null : measure.formatHeadline(lastValue)}
        unit={measure.unitLabel}
      >
        {trend && <TrendBadge direction={trend.direction} isStale={isStale} />}
      </Headline>
      <RangeLineChart
        ranged={ranged}
        unitLabel={measure.unitLabel}
        formatValue={measure.formatValue}
        describePoint={({ source }) => formatSet(source.set)}
        notes={isE1rmChart ? notes : undefined}
        placeholder={<ChartPlaceholder message={t('analytics.exercise.missing')} />}
        testID="exercise-chart"
      />
    </Card>
  );
}
