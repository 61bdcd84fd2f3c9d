import { scaleLinear } from 'd3-scale';

import type { ChartPoint, ChartSeries, Position, ReferenceLine } from '../types';
import { calculateValueTicks } from './axes';

/** Keeps the end markers inside the drawing. */
export const PLOT_INSET = 7;
/** Dragging follows the date; the height only chooses between series. */
const VERTICAL_DISTANCE_WEIGHT = 0.2;

export interface LineLayout {
  firstDayNumber: number;
  lastDayNumber: number;
  valueTicks: number[];
  baselineY: number;
  getX(dayNumber: number): number;
  getY(value: number): number;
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
  size: { width: number; height: number },
): LineLayout {
  const points = seriesList.flatMap(({ points, forecast }) => points.concat(forecast ?? []));
  const valueTicks = calculateValueTicks([
    ...points.flatMap((point) => [point.value, getLineValue(point)]),
    ...referenceLines.map(({ value }) => value),
  ]);
  const firstDayNumber = points.reduce((min, point) => Math.min(min, point.dayNumber), Infinity);
  const lastDayNumber = points.reduce((max, point) => Math.max(max, point.dayNumber), -Infinity);
  const baselineY = size.height - PLOT_INSET;
  return {
    firstDayNumber,
    lastDayNumber,
    valueTicks,
    baselineY,
    getX: scaleLinear([firstDayNumber, lastDayNumber], [PLOT_INSET, size.width - PLOT_INSET]),
    getY: scaleLinear([valueTicks[0]!, valueTicks[valueTicks.length - 1]!], [baselineY, PLOT_INSET]),
  };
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
