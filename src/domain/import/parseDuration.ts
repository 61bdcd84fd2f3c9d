import { MS_PER_SECOND } from '../dates';
import { toAsciiDigits } from '../numberInput';
import { indexByName, toLookupKey } from './words';

const SECONDS_PER_UNIT = { hour: 3600, minute: 60, second: 1 };
/** Any other unit is minutes. */
const UNITS_BY_NAME = indexByName({
  hour: 'h, hr, hrs, hour, hours, Std, u, godz, t, tim, sa, j, jam, giờ, ч, год, س, घं, ชม, 時間, 시간, 小时',
  second: 's, sec, secs, seconds, Sek, seg, sn, dtk, giây, с, сек, ث, से, วิ, 秒, 초',
});
/** A longer duration belongs to a workout that the user forgot to finish. */
const MAX_DURATION_SECONDS = 24 * SECONDS_PER_UNIT.hour;

function parseSeconds(text: string): number {
  if (/^\d+([.,]\d+)?$/.test(text)) return parseInt(text, 10);
  const clock = /^(\d+):(\d\d)(?::(\d\d))?$/.exec(text);
  if (clock) return Number(clock[1]) * 3600 + Number(clock[2]) * 60 + Number(clock[3] ?? 0);

  let seconds = 0;
  for (const [, amount, unitName = ''] of text.matchAll(/(\d+)\s*([^\d\s]*)/g)) {
    seconds +=
      Number(amount) * SECONDS_PER_UNIT[UNITS_BY_NAME.get(toLookupKey(unitName)) ?? 'minute'];
  }
  return seconds;
}

/** Parses `1h 17m`, `31min`, `55s`, `1:17:00` or seconds. Returns 0 when the duration is unknown. */
export function parseDurationMs(text: string): number {
  const seconds = parseSeconds(toAsciiDigits(text.trim()));
  return seconds > MAX_DURATION_SECONDS ? 0 : seconds * MS_PER_SECOND;
}
