import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/common/Badge';
import { Card } from '../../../../components/common/Card';
import type { BodyTrend } from '../../../../domain/stats/body';
import { calculateCenteredMeans, type SeriesPoint } from '../../../../domain/stats/series';
import { joinDetails } from '../../../../i18n/bidi';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { NamedSeries } from '../../chartSeries';
import { useRangedSeries } from '../../hooks/useRangedSeries';
import { useStatFormatters } from '../../hooks/useStatFormatters';
import { Headline } from '../Headline';
import { RangeLineChart } from '../RangeLineChart';

const SMOOTHING_RADIUS_DAY_COUNT = 7;

interface BodyMeasureCardProps {
  name: string;
  color: string;
  points: readonly SeriesPoint[];
  trend: BodyTrend | null;
  /** Converts a stored value to the displayed unit, in which the formatters receive it. */
  displayFactor: number;
  unitLabel: string;
  formatValue: (value: number) => string;
  formatRate: (weeklyRate: number) => string;
  placeholder: ReactElement;
  testID: string;
}

export function BodyMeasureCard({
  name,
  color,
  points,
  trend,
  displayFactor,
  formatRate,
  ...chartProps
}: BodyMeasureCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatFixed } = useFormatters();
  const { formatDay } = useStatFormatters();

  const allSeries = useMemo((): NamedSeries[] => {
    const means = calculateCenteredMeans(points, SMOOTHING_RADIUS_DAY_COUNT);
    const chartPoints = points.map(({ dayNumber, value }, index) => ({
      dayNumber,
      value: value * displayFactor,
      lineValue: means[index]! * displayFactor,
    }));
    const forecast = trend
      ? { ...trend.forecast, value: trend.forecast.value * displayFactor }
      : undefined;
    return [{ key: name, name, color, points: chartPoints, forecast, hasArea: true }];
  }, [color, displayFactor, name, points, trend]);
  const ranged = useRangedSeries(allSeries, '3m');

  const lastPoint = points.at(-1);
  const forecastText = trend
    ? t('analytics.body.forecast', {
        value: chartProps.formatValue(trend.forecast.value * displayFactor),
        date: formatDate(trend.forecast.date, 'dayMonthLong'),
      })
    : t('analytics.body.missingRate');
  return (
    <Card testID={`${chartProps.testID}-card`}>
      <Headline
        label={lastPoint ? joinDetails([name, formatDay(lastPoint.date)]) : name}
        value={lastPoint ? formatFixed(lastPoint.value * displayFactor) : null}
        unit={chartProps.unitLabel}
      >
        {trend && <Badge label={formatRate(trend.weeklyRate * displayFactor)} color={color} />}
      </Headline>
      <RangeLineChart {...chartProps} ranged={ranged} notes={[forecastText]} />
    </Card>
  );
}
