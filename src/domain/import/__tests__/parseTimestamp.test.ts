import { LANGUAGES } from '../../../i18n/languages';
import { parseDurationMs } from '../parseDuration';
import { parseTimestamp } from '../parseTimestamp';

const MONTH_NUMBERS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];

describe.each(['medium', 'long'] as const)('in the %s date style', (dateStyle) => {
  test.each(LANGUAGES.map(({ code }) => code))('every month is read in %s', (language) => {
    const format = new Intl.DateTimeFormat(language, { dateStyle, timeStyle: 'short' });
    const expectedKeys = MONTH_NUMBERS.map((month) => `2024-${month}-25T18:05`);

    const keys = expectedKeys.map(
      (key) => parseTimestamp(format.format(new Date(key)), 'dayFirst')?.key,
    );

    expect(keys).toEqual(expectedKeys);
  });
});

test.each([
  ['2024-12-25 18:05:59', '2024-12-25T18:05'],
  ['2024/12/25 8:05', '2024-12-25T08:05'],
  ['25 déc. 2024 à 18h05', '2024-12-25T18:05'],
  ['25 12月 2024, 18:05', '2024-12-25T18:05'],
  ['25 Th12 2024, 18:05', '2024-12-25T18:05'],
  ['mar., 24 dic 2024', '2024-12-24'],
  ['December 25th, 2024', '2024-12-25'],
  ['25-Dec-24', '2024-12-25'],
  ['Dec 25, 2024 at 12:05 AM', '2024-12-25T00:05'],
  ['Dec 25, 2024 at 12:05 PM', '2024-12-25T12:05'],
  ['25. Dezember 2024 um 12:05', '2024-12-25T12:05'],
  ['20241225', '2024-12-25'],
  ['45651.75', '2024-12-25T18:00'],
  ['2024-12-25T18:05:00+01:00', '2024-12-25T17:05Z'],
  ['2024-12-25 18:05:00 +0100', '2024-12-25T17:05Z'],
])('%s is %s', (text, expectedKey) => {
  expect(parseTimestamp(text, 'dayFirst')?.key).toBe(expectedKey);
});

test.each([
  '',
  'yesterday',
  '2024-13-01',
  '2023-02-29',
  '25 Foo 2024',
  '2024-12-25 25:00',
  '12/2024',
])('%j is not a date', (text) => {
  expect(parseTimestamp(text, 'dayFirst')).toBeNull();
});

test.each([
  ['55s', 55],
  ['31min', 1860],
  ['1h 17m', 4620],
  ['1 Std. 17 Min.', 4620],
  ['1:17:00', 4620],
  ['4620', 4620],
  ['234h 29m', 0],
  ['', 0],
])('the duration %j is %d seconds', (text, expectedSeconds) => {
  expect(parseDurationMs(text)).toBe(expectedSeconds * 1000);
});
