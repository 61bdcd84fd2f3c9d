import type { ChartPoint, ChartSeries } from '../../components/charts/types';
import { colors } from '../../constants/theme';
import type { PowerGroup, PowerPoint } from '../../domain/stats/power';
import type { WeightUnit } from '../../domain/types';
import { convertFromKg } from '../../domain/units';

export const POWER_COLORS: Record<PowerGroup, string> = {
  pull: colors.blue,
  push: colors.orange,
  legs: colors.violet,
};

/** `name` introduces the series in the summary for screen readers. */
export type NamedSeries<Point extends ChartPoint = ChartPoint> = ChartSeries<Point> & {
  name: string;
};

export type PowerChartPoint = ChartPoint & { source: PowerPoint };

export function toPowerChartPoints(
  points: readonly PowerPoint[],
  unit: WeightUnit,
): PowerChartPoint[] {
  return points.map((source) => ({
    dayNumber: source.dayNumber,
    value: convertFromKg(source.value, unit),
    lineValue: convertFromKg(source.smoothedValue, unit),
    isMarked: source.isDeload,
    source,
  }));
}
