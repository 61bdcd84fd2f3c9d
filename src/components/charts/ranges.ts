export const CHART_RANGES = ['1m', '3m', '6m', '1y', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export const MIN_CHART_POINT_COUNT = 2;

const DAY_COUNT_BY_RANGE: Record<ChartRange, number> = {
  '1m': 30,
  '3m': 91,
  '6m': 182,
  '1y': 365,
  all: Infinity,
};

type DatedPoints = readonly { dayNumber: number }[];

export function sliceRange<Point extends { dayNumber: number }>(
  points: readonly Point[],
  range: ChartRange,
  todayDayNumber: number,
): Point[] {
  return points.filter((point) => point.dayNumber > todayDayNumber - DAY_COUNT_BY_RANGE[range]);
}

export function hasEnoughPoints(pointLists: readonly DatedPoints[]): boolean {
  return pointLists.some((points) => points.length >= MIN_CHART_POINT_COUNT);
}

/** Returns `preferredRange`, or the shortest longer range in which a series can be drawn. */
export function findDrawableRange(
  pointLists: readonly DatedPoints[],
  preferredRange: ChartRange,
  todayDayNumber: number,
): ChartRange {
  const drawableRange = CHART_RANGES.slice(CHART_RANGES.indexOf(preferredRange)).find((range) =>
    hasEnoughPoints(pointLists.map((points) => sliceRange(points, range, todayDayNumber))),
  );
  return drawableRange ?? preferredRange;
}
