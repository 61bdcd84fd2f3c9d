import { DAYS_PER_WEEK, fromDayNumber, toDayNumber } from '../dates';
import type { BodyEntry, LocalDate } from '../types';
import { fitLine, type SeriesPoint } from './series';
import { sliceWindow } from './windows';

const RATE_WINDOW_DAY_COUNT = 28;
const MIN_RATE_ENTRY_COUNT = 3;
const FORECAST_DAY_COUNT = 28;

type BodyMeasure = 'weightKg' | 'bodyFatPct';

export interface BodyTrend {
  /** Kilograms or percentage points per week. */
  weeklyRate: number;
  /** The fitted line, FORECAST_DAY_COUNT days after the last entry. */
  forecast: SeriesPoint;
}

/** Returns one point for each of `entries` that has `measure`. */
export function listBodyPoints(entries: readonly BodyEntry[], measure: BodyMeasure): SeriesPoint[] {
  return entries.flatMap((entry) => {
    const value = entry[measure];
    return value === null ? [] : { date: entry.date, dayNumber: toDayNumber(entry.date), value };
  });
}

/** Returns null unless the window has MIN_RATE_ENTRY_COUNT entries on at least two dates. */
export function calculateBodyTrend(
  entries: readonly BodyEntry[],
  measure: BodyMeasure,
  today: LocalDate,
): BodyTrend | null {
  const points = listBodyPoints(sliceWindow(entries, today, RATE_WINDOW_DAY_COUNT), measure);
  const line = points.length < MIN_RATE_ENTRY_COUNT ? null : fitLine(points);
  if (line === null) return null;
  const dayNumber = points[points.length - 1]!.dayNumber + FORECAST_DAY_COUNT;
  const value = line.meanValue + line.slopePerDay * (dayNumber - line.meanDayNumber);
  return {
    weeklyRate: line.slopePerDay * DAYS_PER_WEEK,
    forecast: { date: fromDayNumber(dayNumber), dayNumber, value },
  };
}

/** Returns the entry that a new entry on `date` replaces, so that a date has one weigh-in. */
export function findEntryOnDate(entries: readonly BodyEntry[], date: LocalDate): BodyEntry | null {
  return sliceWindow(entries, date, 1).at(-1) ?? null;
}
