import { area, curveMonotoneX, line } from 'd3-shape';

import { calculateMean } from '../../../domain/stats/series';
import type { ChartPoint, Position } from '../types';

const BUCKET_WIDTH = 4;
const MIN_GAP_DAY_COUNT = 60;
/** A pause is a gap only when it is this many times the series' median interval. */
const MIN_GAP_RATIO = 4;

/** Groups `positions` (ascending x) into columns BUCKET_WIDTH wide. */
function groupByColumn(positions: readonly Position[]): Position[][] {
  const columns: Position[][] = [];
  for (const position of positions) {
    const column = columns[columns.length - 1];
    if (column && position.x - column[0]!.x < BUCKET_WIDTH) column.push(position);
    else columns.push([position]);
  }
  return columns;
}

/** Returns one mean position per column, and the last position unchanged. */
export function downsampleLine(positions: readonly Position[]): Position[] {
  const means = groupByColumn(positions).map((column) => ({
    x: calculateMean(column.map(({ x }) => x)),
    y: calculateMean(column.map(({ y }) => y)),
  }));
  return [...means.slice(0, -1), ...positions.slice(-1)];
}

/** Returns the first of the positions in each column, a sample without bias. */
export function downsampleDots(positions: readonly Position[]): Position[] {
  return groupByColumn(positions).map((column) => column[0]!);
}

/** Splits `points` at each long pause, so that the line claims no values for it. */
export function splitAtGaps(points: readonly ChartPoint[]): ChartPoint[][] {
  const intervals = points.slice(1).map((point, i) => point.dayNumber - points[i]!.dayNumber);
  const medianInterval = [...intervals].sort((a, b) => a - b)[(intervals.length - 1) >> 1] ?? 0;
  const maxInterval = Math.max(MIN_GAP_DAY_COUNT, MIN_GAP_RATIO * medianInterval);
  const segments: ChartPoint[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || intervals[index - 1]! > maxInterval) segments.push([]);
    segments[segments.length - 1]!.push(point);
  });
  return segments;
}

export function buildLinePath(positions: readonly Position[]): string {
  const buildPath = line<Position>()
    .x(({ x }) => x)
    .y(({ y }) => y)
    .curve(curveMonotoneX)
    .digits(1);
  return buildPath(positions) ?? '';
}

export function buildAreaPath(positions: readonly Position[], baselineY: number): string {
  const buildPath = area<Position>()
    .x(({ x }) => x)
    .y0(baselineY)
    .y1(({ y }) => y)
    .curve(curveMonotoneX)
    .digits(1);
  return buildPath(positions) ?? '';
}

/** Returns one path for all dots: with round caps, each tiny segment draws as a circle. */
export function buildDotsPath(positions: readonly Position[]): string {
  return positions.map(({ x, y }) => `M${x.toFixed(1)},${y.toFixed(1)}h0.01`).join('');
}

/** Returns a vertical segment from `baselineY` to the highest of the positions in each column. */
export function buildStemsPath(positions: readonly Position[], baselineY: number): string {
  return groupByColumn(positions)
    .map((column) => {
      const topY = Math.min(...column.map(({ y }) => y));
      return `M${column[0]!.x.toFixed(1)},${baselineY}V${topY.toFixed(1)}`;
    })
    .join('');
}
