import { isExists } from 'date-fns/isExists';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { fromDayNumber, MS_PER_SECOND, toDayNumber, toLocalDate } from '../dates';
import { toAsciiDigits } from '../numberInput';
import type { LocalDate } from '../types';
import { findMonthNumber } from './monthNames';
import type { DateOrder } from './types';

const ISO_INSTANT = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]* ?(Z|[+-]\d\d(:?\d\d)?)$/i;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)(?=$|[T ])/;
const SPREADSHEET_SERIAL = /^\d{5}([.,]\d+)?$/;
const SPREADSHEET_EPOCH_DAY = toDayNumber('1899-12-30');
/** `18:30:05.123`, `18h30`, `18時30分`, and `18.30` where it ends the text. */
const TIME =
  /(\d{1,2})(?::| ?h ?|時|시 ?)(\d\d)(?::(\d\d)(?:[.,]\d+)?)?|\s(\d{1,2})\.(\d\d)(?:\.(\d\d))?$/i;
const AFTERNOON = /(^|[\s\d])(p\.?\s?m\.?|ch|ös|م|пп)(\s|$)|午後|下午|晚上|오후|अपराह्न/i;
const MORNING = /\d\s?a\.?\s?m\b|(^|\s)(sa|öö|ص|дп)(\s|$)|午前|上午|凌晨|오전|पूर्वाह्न/i;
const NUMBERED_MONTH = /(\d{1,2})\s*[月월]|(?:^|\s)th(?:g|áng)?\s*(\d{1,2})(?!\d)/i;
const WORD_SEPARATORS = /[\d\s,،/-]+/;
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const BUDDHIST_ERA_OFFSET = 543;
const SECONDS_PER_DAY = 86_400;

export interface Timestamp {
  date: LocalDate;
  instantMs: number;
  /** The start as written, to the minute. It does not depend on the device's time zone. */
  key: string;
}

type DateParts = [year: string | undefined, month: string | undefined, day: string | undefined];

/** Returns the month of `text` if it is named or marked, and the text without that mark. */
function extractMonth(text: string): { month: number | undefined; rest: string } {
  const numberedMonth = NUMBERED_MONTH.exec(text);
  if (numberedMonth) {
    const month = Number(numberedMonth[1] ?? numberedMonth[2]);
    return { month, rest: text.replace(NUMBERED_MONTH, ' ') };
  }
  // A weekday precedes the month, and can look like one: Spanish `mar` is Tuesday.
  const months = text.split(WORD_SEPARATORS).filter(Boolean).map(findMonthNumber);
  return { month: months.filter(Boolean).at(-1), rest: text };
}

function splitDate(text: string, order: DateOrder): DateParts | null {
  const { month, rest } = extractMonth(text);
  const numbers = rest.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  const startsWithYear = first.length === 4;
  if (month !== undefined) {
    if (numbers.length !== 2) return null;
    return startsWithYear ? [first, String(month), second] : [second, String(month), first];
  }
  if (numbers.length !== 3) return null;
  if (startsWithYear) return [first, second, third];
  // Of the short forms, only 24-01-15 is ever written with the year first.
  if (order === 'yearFirst') return /^\d\d-\d\d-\d\d\b/.test(text) ? [first, second, third] : null;
  return order === 'dayFirst' ? [third, second, first] : [third, first, second];
}

function toFullYear(text = ''): number {
  const year = Number(text);
  if (text.length === 2) return 2000 + year;
  return year > MAX_YEAR ? year - BUDDHIST_ERA_OFFSET : year;
}

function parseDate(text: string, order: DateOrder): LocalDate | null {
  const parts = splitDate(text, order);
  if (parts === null) return null;
  const [year, month, day] = [toFullYear(parts[0]), Number(parts[1]), Number(parts[2])];
  if (year < MIN_YEAR || year > MAX_YEAR || !isExists(year, month - 1, day)) return null;
  return `${year}-${padToTwoDigits(month)}-${padToTwoDigits(day)}`;
}

function padToTwoDigits(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** Returns the matched `time` as HH:mm:ss, using the morning or afternoon mark of `text`. */
function toClockTime(time: RegExpExecArray, text: string): string {
  const [hourText, minute = '', second = '00'] = time.slice(1).filter(Boolean);
  let hour = Number(hourText);
  if (hour < 12 && AFTERNOON.test(text)) hour += 12;
  else if (hour === 12 && MORNING.test(text)) hour = 0;
  return `${padToTwoDigits(hour)}:${minute}:${second}`;
}

function convertSpreadsheetSerial(text: string): string {
  const serial = Number(text.replace(',', '.'));
  const date = fromDayNumber(SPREADSHEET_EPOCH_DAY + Math.floor(serial));
  const timeOfDay = new Date(Math.round((serial % 1) * SECONDS_PER_DAY) * MS_PER_SECOND);
  return Number.isInteger(serial) ? date : `${date} ${timeOfDay.toISOString().slice(11, 19)}`;
}

function parseInstant(text: string): Timestamp | null {
  const instant = parseISO(text.toUpperCase().replace(/ (?=[Z+-])/, ''));
  if (!isValid(instant) || instant.getUTCFullYear() < MIN_YEAR) return null;
  const key = `${instant.toISOString().slice(0, 16)}Z`;
  return { date: toLocalDate(instant), instantMs: instant.getTime(), key };
}

/**
 * Parses a date with an optional time, in any of the app's languages. Without an offset it is in
 * the device's time zone, and without a time it is at noon. `order` applies to all-numeric dates.
 */
export function parseTimestamp(rawText: string, order: DateOrder): Timestamp | null {
  let text = toAsciiDigits(rawText.trim()).replace(/ (UTC|GMT)$/i, 'Z');
  if (ISO_INSTANT.test(text)) return parseInstant(text);
  if (SPREADSHEET_SERIAL.test(text)) text = convertSpreadsheetSerial(text);
  text = text.replace(COMPACT_DATE, '$1-$2-$3');

  const time = TIME.exec(text);
  const date = parseDate(time ? text.replace(time[0], ' ') : text, order);
  if (date === null) return null;
  const clockTime = time ? toClockTime(time, text) : '12:00:00';
  const instantMs = new Date(`${date}T${clockTime}`).getTime();
  if (Number.isNaN(instantMs)) return null;
  return { date, instantMs, key: time ? `${date}T${clockTime.slice(0, 5)}` : date };
}
