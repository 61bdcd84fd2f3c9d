import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import fc from 'fast-check';

import {
  addDaysToDate,
  fromDayNumber,
  getWeekStart,
  getWindowStart,
  isFutureDate,
  parseLocalDate,
  toLocalDate,
} from '../dates';

test('a Sunday belongs to the week that began six days before', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test('ISO week 53 continues into January', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});

test('a window of 28 days is its last date and the 27 before it', () => {
  expect(getWindowStart('2027-01-28', 28)).toBe('2027-01-01');
});

test('adding days crosses a leap day', () => {
  expect(addDaysToDate('2024-02-28', 2)).toBe('2024-03-01');
});

test.each([
  ['2027-01-10', false],
  ['2027-01-11', true],
])('on 10 January, whether %s is a future date is %s', (date, expected) => {
  expect(isFutureDate(date, '2027-01-10')).toBe(expected);
});

test('week starts agree with the ISO weeks of date-fns', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 30_000 }).map(fromDayNumber), (date) => {
      expect(getWeekStart(date)).toBe(toLocalDate(startOfISOWeek(parseLocalDate(date))));
    }),
    { seed: 1 },
  );
});
