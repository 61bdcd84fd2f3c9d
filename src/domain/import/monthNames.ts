import type { Month } from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { hi } from 'date-fns/locale/hi';
import { id } from 'date-fns/locale/id';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { ptBR } from 'date-fns/locale/pt-BR';
import { ru } from 'date-fns/locale/ru';
import { sv } from 'date-fns/locale/sv';
import { th } from 'date-fns/locale/th';
import { tr } from 'date-fns/locale/tr';
import { uk } from 'date-fns/locale/uk';
import { zhCN } from 'date-fns/locale/zh-CN';

import { toLookupKey } from './words';

/** Japanese, Korean and Vietnamese number their months. */
const LOCALES = [ar, de, enUS, es, fr, hi, id, it, nl, pl, ptBR, ru, sv, th, tr, uk, zhCN];
const MONTH_INDEXES: Month[] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
/** Spellings that phones use and date-fns lacks, by month number. */
const EXTRA_NAMES: [string, number][] = [
  ['mrz', 3],
  ['фев', 2],
  ['फ़र', 2],
  ['अक्तू', 10],
  ['अक्तूबर', 10],
];
const MIN_ABBREVIATION_LENGTH = 3;

let monthsByName: Map<string, number> | undefined;

function buildMonthsByName(): Map<string, number> {
  const entries = [...EXTRA_NAMES];
  for (const { localize } of LOCALES) {
    for (const index of MONTH_INDEXES) {
      const names = [
        localize.month(index, { width: 'abbreviated', context: 'formatting' }),
        localize.month(index, { width: 'wide', context: 'formatting' }),
        localize.month(index, { width: 'wide', context: 'standalone' }),
      ].map(toLookupKey);
      for (const name of names) {
        entries.push([name, index + 1]);
        for (let length = MIN_ABBREVIATION_LENGTH; length < name.length; length++) {
          entries.push([name.slice(0, length), index + 1]);
        }
      }
    }
  }
  // `jui` starts both June and July in French.
  const months = new Map(entries);
  entries
    .filter(([name, month]) => months.get(name) !== month)
    .forEach(([name]) => months.delete(name));
  return months;
}

/** Returns the number, from 1, of the month that `word` names or abbreviates in any language. */
export function findMonthNumber(word: string): number | undefined {
  monthsByName ??= buildMonthsByName();
  return monthsByName.get(toLookupKey(word));
}
