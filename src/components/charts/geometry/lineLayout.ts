import { scaleLinear } from 'd3-scale';

import type { ChartPoint, ChartSeries, Position, ReferenceLine } from '../types';
import { calculateValueTicks } from './axes';
import { createChartFrame, type ChartFrame, type Size } from './frame';

/** Keeps the end markers inside the drawing. */
const PLOT_INSET = 7;
/** Dragging follows the date; the height only chooses between series. */
const VERTICAL_DISTANCE_WEIGHT = 0.2;

export interface LineLayout extends ChartFrame {
  firstDayNumber: number;
  lastDayNumber: number;
  getX(dayNumber: number): number;
}

export interface LineSelection<Point extends ChartPoint> {
  series: ChartSeries<Point>;
  point: Point;
}

export function getLineValue(point: ChartPoint): number {
  return point.lineValue ?? point.value;
}

/** At least one of `seriesList` must have a point. */
export function createLineLayout(
  seriesList: readonly ChartSeries[],
  referenceLines: readonly ReferenceLine[],
  size: Size,
): LineLayout {
  const points = seriesList.flatMap(({ points, forecast }) => points.concat(forecast ?? []));
  const valueTicks = calculateValueTicks([
    ...points.flatMap((point) => [point.value, getLineValue(point)]),
    ...referenceLines.map(({ value }) => value),
    ...(seriesList.some((series) => series.hasStems) ? [0] : []),
  ]);
  const firstDayNumber = points.reduce((min, point) => Math.min(min, point.dayNumber), Infinity);
  const lastDayNumber = points.reduce((max, point) => Math.max(max, point.dayNumber), -Infinity);
  const frame = createChartFrame(size, valueTicks);
  const getX = scaleLinear(
    [firstDayNumber, lastDayNumber],
    [PLOT_INSET, frame.plotWidth - PLOT_INSET],
  );
  return { ...frame, firstDayNumber, lastDayNumber, getX };
}

export function findNearestPoint<Point extends ChartPoint>(
  seriesList: readonly ChartSeries<Point>[],
  layout: LineLayout,
  touch: Position,
): LineSelection<Point> | null {
  let nearest: LineSelection<Point> | null = null;
  let nearestDistance = Infinity;
  for (const series of seriesList) {
    for (const point of series.points) {
      const distance =
        Math.abs(layout.getX(point.dayNumber) - touch.x) +
        Math.abs(layout.getY(point.value) - touch.y) * VERTICAL_DISTANCE_WEIGHT;
      if (distance >= nearestDistance) continue;
      nearest = { series, point };
      nearestDistance = distance;
    }
  }
  return nearest;
}
