import { DAYS_PER_WEEK, toDayNumber } from '../dates';
import { TRACKED_LIFTS, type LocalDate, type TrackedLift } from '../types';
import { roundToDecimals } from '../units';
import { appendDailyBest, type E1rmPoint, type LiftSeries } from './lifts';
import { calculateEwma, fitLine } from './series';

export const TREND_POINT_COUNT = 6;
const PLATEAU_LIMIT_PCT_PER_WEEK = 0.5;
const STALE_AFTER_DAY_COUNT = 28;

const POWER_GROUPS = ['pull', 'push', 'legs'] as const;
export type PowerGroup = (typeof POWER_GROUPS)[number];

export const POWER_GROUP_BY_LIFT: Record<TrackedLift, PowerGroup> = {
  bench: 'push',
  deadlift: 'pull',
  squat: 'legs',
  row: 'pull',
  overhead_press: 'push',
};

export type TrendDirection = 'up' | 'plateau' | 'down';

export interface PowerPoint extends E1rmPoint {
  smoothedValue: number;
}

export interface Trend {
  direction: TrendDirection;
  pctPerWeek: number;
  /** How many points the trend rests on: 2 to TREND_POINT_COUNT. */
  pointCount: number;
  includesDeload: boolean;
}

export interface LiftPower {
  lift: TrackedLift;
  points: PowerPoint[];
  trend: Trend | null;
}

export interface GroupPower {
  group: PowerGroup;
  points: PowerPoint[];
}

export function smoothE1rmPoints(points: readonly E1rmPoint[]): PowerPoint[] {
  const smoothedValues = calculateEwma(points.map((point) => point.value));
  // Listing the fields is several times as fast as spreading them on an interpreter.
  return points.map((point, index) => ({
    date: point.date,
    dayNumber: point.dayNumber,
    value: point.value,
    exerciseId: point.exerciseId,
    set: point.set,
    isDeload: point.isDeload,
    smoothedValue: smoothedValues[index]!,
  }));
}

export function classifyTrend(pctPerWeek: number): TrendDirection {
  if (pctPerWeek > PLATEAU_LIMIT_PCT_PER_WEEK) return 'up';
  return pctPerWeek < -PLATEAU_LIMIT_PCT_PER_WEEK ? 'down' : 'plateau';
}

/** Returns the trend of the last TREND_POINT_COUNT smoothed `points`, or null for fewer than 2. */
export function calculateTrend(points: readonly PowerPoint[]): Trend | null {
  const recentPoints = points.slice(-TREND_POINT_COUNT);
  const line = fitLine(
    recentPoints.map(({ dayNumber, smoothedValue }) => ({ dayNumber, value: smoothedValue })),
  );
  if (line === null) return null;
  const pctPerWeek = roundToDecimals((100 * DAYS_PER_WEEK * line.slopePerDay) / line.meanValue, 6);
  return {
    direction: classifyTrend(pctPerWeek),
    pctPerWeek,
    pointCount: recentPoints.length,
    includesDeload: recentPoints.some((point) => point.isDeload),
  };
}

export function isLiftStale(lastDate: LocalDate, today: LocalDate): boolean {
  return toDayNumber(today) - toDayNumber(lastDate) > STALE_AFTER_DAY_COUNT;
}

export function listLiftPower(series: LiftSeries): LiftPower[] {
  return TRACKED_LIFTS.map((lift) => {
    const points = smoothE1rmPoints(series[lift]);
    return { lift, points, trend: calculateTrend(points) };
  });
}

export function listGroupPower(series: LiftSeries): GroupPower[] {
  return POWER_GROUPS.map((group) => {
    const lifts = TRACKED_LIFTS.filter((lift) => POWER_GROUP_BY_LIFT[lift] === group);
    const dailyBests: E1rmPoint[] = [];
    lifts
      .flatMap((lift) => series[lift])
      .sort((left, right) => left.dayNumber - right.dayNumber)
      .forEach((point) => appendDailyBest(dailyBests, point));
    return { group, points: smoothE1rmPoints(dailyBests) };
  });
}
