import type { Locale } from 'date-fns';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { TFunction } from 'i18next';

import { DAYS_PER_WEEK, MS_PER_MINUTE, MS_PER_SECOND, toDayNumber } from '../domain/dates';
import type { LocalDate } from '../domain/types';

const DATE_STYLES = {
  /** 2 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 2 January */
  dayMonthLong: { day: 'numeric', month: 'long' },
  /** 2 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Saturday, 2 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Saturday, 2 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  monthYearShort: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatters {
  /** `2 Jan 2027` by default. */
  formatDate(date: LocalDate, style?: DateStyle): string;
  /** `Today`, `Yesterday`, a weekday within a week, `2 Jan` within the year, else `2 Jan 2026`. */
  formatRelativeDay(date: LocalDate, today: LocalDate): string;
  /** `18:30`, in the device's time zone. */
  formatTime(instantMs: number): string;
  /** `2 hours ago`. */
  formatTimeAgo(instantMs: number, nowMs?: number): string;
  /** `1 h 12 min`, `45 min` or `30 s`. */
  formatDuration(durationMs: number): string;
  /** `2:57` or `1:02:57`, for timers. */
  formatClock(totalSeconds: number): string;
}

function formatClock(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function createDateFormatters(
  locale: string,
  dateLocale: Locale,
  t: TFunction,
): DateFormatters {
  const formatsByStyle = new Map<DateStyle, Intl.DateTimeFormat>();

  // A LocalDate is parsed and formatted in UTC, so the device's time zone cannot move it.
  function formatDate(date: LocalDate, style: DateStyle = 'dayMonthYear'): string {
    const format =
      formatsByStyle.get(style) ??
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    formatsByStyle.set(style, format);
    return format.format(Date.parse(date));
  }

  function formatRelativeDay(date: LocalDate, today: LocalDate): string {
    const ageDays = toDayNumber(today) - toDayNumber(date);
    if (ageDays === 0) return t('common.today');
    if (ageDays === 1) return t('common.yesterday');
    if (ageDays > 0 && ageDays < DAYS_PER_WEEK) return formatDate(date, 'weekday');
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isSameYear ? 'dayMonth' : 'dayMonthYear');
  }

  function formatTimeAgo(instantMs: number, nowMs = Date.now()): string {
    if (nowMs - instantMs < MS_PER_MINUTE) return t('common.justNow');
    return formatDistanceStrict(instantMs, nowMs, { addSuffix: true, locale: dateLocale });
  }

  function formatDuration(durationMs: number): string {
    const seconds = Math.round(durationMs / MS_PER_SECOND);
    if (seconds < 60) return t('common.duration.seconds', { seconds });
    const totalMinutes = Math.round(seconds / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('common.duration.minutes', { minutes });
    if (minutes === 0) return t('common.duration.hours', { hours });
    return t('common.duration.hoursMinutes', { hours, minutes });
  }

  return {
    formatDate,
    formatRelativeDay,
    formatTime: (instantMs) =>
      new Date(instantMs).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' }),
    formatTimeAgo,
    formatDuration,
    formatClock,
  };
}
