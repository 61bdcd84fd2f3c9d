import type { LocalDate } from '../types';

const EWMA_ALPHA = 0.3;

export interface SeriesPoint {
  date: LocalDate;
  /** `date` as toDayNumber returns it. */
  dayNumber: number;
  value: number;
}

interface FittedLine {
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

/**
 * Returns a mean around each of `points`, weighted linearly down to 0 at `radiusDayCount`. Unlike
 * an EWMA it does not lag, and it passes through points that are that far apart.
 */
export function calculateCenteredMeans(
  points: readonly SeriesPoint[],
  radiusDayCount: number,
): number[] {
  let firstIndex = 0;
  return points.map(({ dayNumber }) => {
    while (dayNumber - points[firstIndex]!.dayNumber >= radiusDayCount) firstIndex++;
    let weightedSum = 0;
    let weightSum = 0;
    for (let index = firstIndex; index < points.length; index++) {
      const neighbor = points[index]!;
      const weight = radiusDayCount - Math.abs(neighbor.dayNumber - dayNumber);
      if (weight <= 0) break;
      weightedSum += weight * neighbor.value;
      weightSum += weight;
    }
    return weightedSum / weightSum;
  });
}
