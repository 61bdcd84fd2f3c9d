import type { LocalDate } from '../types';

const EWMA_ALPHA = 0.3;

export interface SeriesPoint {
  date: LocalDate;
  /** `date` as toDayNumber returns it. */
  dayNumber: number;
  value: number;
}

export interface FittedLine {
  slopePerDay: number;
  meanDayNumber: number;
  meanValue: number;
}

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the exponentially weighted moving average of `values`, starting at the first. */
export function calculateEwma(values: readonly number[]): number[] {
  let average = values[0] ?? 0;
  return values.map((value) => {
    average += EWMA_ALPHA * (value - average);
    return average;
  });
}

/** Returns the least-squares line through `points`, or null unless they span two dates. */
export function fitLine(points: readonly Omit<SeriesPoint, 'date'>[]): FittedLine | null {
  const meanDayNumber = calculateMean(points.map((point) => point.dayNumber));
  const meanValue = calculateMean(points.map((point) => point.value));
  let covariance = 0;
  let variance = 0;
  for (const { dayNumber, value } of points) {
    covariance += (dayNumber - meanDayNumber) * (value - meanValue);
    variance += (dayNumber - meanDayNumber) ** 2;
  }
  return variance === 0 ? null : { slopePerDay: covariance / variance, meanDayNumber, meanValue };
}
