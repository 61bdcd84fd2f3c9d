import { lightFormat } from 'date-fns/lightFormat';

import type { LocalDate } from './types';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const MS_PER_DAY = 24 * MS_PER_HOUR;
export const DAYS_PER_WEEK = 7;
/** Day 0, 1970-01-01, was a Thursday: three days after the start of its ISO week. */
const EPOCH_WEEKDAY_INDEX = 3;

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | number): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns noon of `date` in the device's time zone, which no daylight saving change skips. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return fromWeekIndex(toWeekIndex(date));
}

/** Returns the first date of the `dayCount`-day window that ends on `lastDate`. */
export function getWindowStart(lastDate: LocalDate, dayCount: number): LocalDate {
  return addDaysToDate(lastDate, 1 - dayCount);
}

export function isFutureDate(date: LocalDate, today: LocalDate): boolean {
  return date > today;
}

/** Returns the days since 1970-01-01, whatever the device's time zone. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns a number that is constant within an ISO week and grows by 1 each Monday. */
export function toWeekIndex(date: LocalDate): number {
  return Math.floor((toDayNumber(date) + EPOCH_WEEKDAY_INDEX) / DAYS_PER_WEEK);
}

/** Returns the Monday of the week with `weekIndex`. */
export function fromWeekIndex(weekIndex: number): LocalDate {
  return fromDayNumber(weekIndex * DAYS_PER_WEEK - EPOCH_WEEKDAY_INDEX);
}
