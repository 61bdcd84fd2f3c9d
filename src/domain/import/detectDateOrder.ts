import { ImportError } from './ImportError';
import { parseTimestamp } from './parseTimestamp';
import type { DateOrder } from './types';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];
const ORDER_DEPENDENT_DATE = /(^|\D)\d{1,2}[./-] ?\d{1,2}[./-] ?\d{2,4}(\D|$)/;
/** No language writes the month first with dots. */
const DOTTED_DATE = /^\d{1,2}\. ?\d{1,2}\./;

interface DateCell {
  dateText: string;
  lineNumber: number;
}

/**
 * Returns the order under which the most `cells` are valid dates. Throws an ImportError when several
 * orders fit equally and disagree about a date.
 */
export function detectDateOrder(cells: readonly DateCell[]): DateOrder {
  const dependentCells = cells.filter(({ dateText }) => ORDER_DEPENDENT_DATE.test(dateText));
  const attempts = DATE_ORDERS.map((order) => {
    const dates = dependentCells.map(({ dateText }) => parseTimestamp(dateText, order)?.date);
    return { order, dates, validCount: dates.filter(Boolean).length };
  });
  const maxValidCount = Math.max(...attempts.map(({ validCount }) => validCount));
  const bestAttempts = attempts.filter(({ validCount }) => validCount === maxValidCount);

  dependentCells.forEach(({ dateText: value, lineNumber }, index) => {
    const readings = bestAttempts.flatMap(({ order, dates }) => {
      const date = dates[index];
      return date === undefined ? [] : [{ order, date }];
    });
    if (new Set(readings.map(({ date }) => date)).size > 1 && !DOTTED_DATE.test(value)) {
      throw new ImportError({ code: 'ambiguous_dates', lineNumber, value, readings });
    }
  });
  return bestAttempts[0]?.order ?? 'dayFirst';
}
