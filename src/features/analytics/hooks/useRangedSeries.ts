import { useMemo, useState } from 'react';

import {
  findDrawableRange,
  hasEnoughPoints,
  sliceRange,
  type ChartRange,
} from '../../../components/charts/ranges';
import { toDayNumber } from '../../../domain/dates';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';

export interface RangedSeries<Series> {
  range: ChartRange;
  setRange(range: ChartRange): void;
  /** Every series, with only the points in `range`. */
  series: Series[];
  /** Whether a chart can be drawn in any range. */
  hasEnoughData: boolean;
  /** Whether a chart can be drawn in `range`. */
  isDrawable: boolean;
}

/** Until the user chooses a range, `preferredRange` widens as far as a chart needs. */
export function useRangedSeries<Series extends { points: readonly { dayNumber: number }[] }>(
  allSeries: readonly Series[],
  preferredRange: ChartRange,
): RangedSeries<Series> {
  const todayDayNumber = toDayNumber(useAppSelector(selectToday));
  const [chosenRange, setRange] = useState<ChartRange | null>(null);
  return useMemo(() => {
    const pointLists = allSeries.map(({ points }) => points);
    const range = chosenRange ?? findDrawableRange(pointLists, preferredRange, todayDayNumber);
    const series = allSeries.map((oneSeries) => ({
      ...oneSeries,
      points: sliceRange(oneSeries.points, range, todayDayNumber),
    }));
    return {
      range,
      setRange,
      series,
      hasEnoughData: hasEnoughPoints(pointLists),
      isDrawable: hasEnoughPoints(series.map(({ points }) => points)),
    };
  }, [allSeries, chosenRange, preferredRange, todayDayNumber]);
}
