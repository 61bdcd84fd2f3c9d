import { fromDayNumber, toDayNumber } from '../dates';
import type { LocalDate } from '../types';

/** Returns how many of `rows` (oldest first) are dated on or before `date`, by binary search. */
export function countRowsThrough(rows: readonly { date: LocalDate }[], date: LocalDate): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (rows[middle]!.date <= date) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the `rows` (oldest first) in the `dayCount`-day window that ends on `lastDate`. */
export function sliceWindow<Row extends { date: LocalDate }>(
  rows: readonly Row[],
  lastDate: LocalDate,
  dayCount: number,
): Row[] {
  const dateBeforeWindow = fromDayNumber(toDayNumber(lastDate) - dayCount);
  return rows.slice(countRowsThrough(rows, dateBeforeWindow), countRowsThrough(rows, lastDate));
}
