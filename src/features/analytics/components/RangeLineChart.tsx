import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLineValue } from '../../../components/charts/geometry/lineLayout';
import { LineChart } from '../../../components/charts/LineChart';
import type { ChartPoint, ReferenceLine } from '../../../components/charts/types';
import { fromDayNumber } from '../../../domain/dates';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import type { NamedSeries } from '../chartSeries';
import type { RangedSeries } from '../hooks/useRangedSeries';
import { Caption } from './Caption';
import { RangeFrame } from './RangeFrame';

interface RangeLineChartProps<Point extends ChartPoint> {
  ranged: RangedSeries<NamedSeries<Point>>;
  unitLabel: string;
  formatValue: (value: number) => string;
  /** Returns the tooltip's second line. */
  describePoint?: (point: Point) => string;
  referenceLines?: readonly ReferenceLine[];
  height?: number;
  placeholder: ReactElement;
  /** Shown between the chart and its range chips. */
  notes?: readonly string[];
  testID: string;
}

export function RangeLineChart<Point extends ChartPoint>({
  ranged,
  formatValue,
  describePoint,
  height = 190,
  placeholder,
  notes = [],
  ...chartProps
}: RangeLineChartProps<Point>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { haptics } = useServices();

  const hasDeload = ranged.series.some(({ points }) => points.some((point) => point.isMarked));
  const captions = hasDeload ? [...notes, t('analytics.power.deloadLegend')] : notes;

  function summarizeSeries({ name, points }: NamedSeries<Point>): string[] {
    const [first, last] = [points[0], points.at(-1)];
    if (!first || !last) return [];
    return [
      t('charts.summary', {
        name,
        firstValue: formatValue(getLineValue(first)),
        firstDate: formatDate(fromDayNumber(first.dayNumber)),
        lastValue: formatValue(getLineValue(last)),
        lastDate: formatDate(fromDayNumber(last.dayNumber)),
      }),
    ];
  }

  return (
    <RangeFrame ranged={ranged} height={height} placeholder={placeholder}>
      <LineChart
        {...chartProps}
        series={ranged.series}
        height={height}
        accessibilityLabel={ranged.series.flatMap(summarizeSeries).join(' ')}
        describePoint={(point) => ({
          title: formatDate(fromDayNumber(point.dayNumber)),
          value: formatValue(point.value),
          detail: describePoint?.(point),
        })}
        onSelectionChange={haptics.playSelection}
      />
      {captions.length > 0 && <Caption text={joinDetails(captions)} />}
    </RangeFrame>
  );
}
