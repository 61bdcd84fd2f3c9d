import { findDrawableRange, sliceRange } from '../ranges';

const TODAY = 1000;

function buildPoints(...agesDays: number[]): { dayNumber: number }[] {
  return agesDays.map((ageDays) => ({ dayNumber: TODAY - ageDays }));
}

test('one month is today and the 29 days before it', () => {
  expect(sliceRange(buildPoints(30, 29, 0), '1m', TODAY)).toEqual(buildPoints(29, 0));
});

test('the preferred range stays when it has two points', () => {
  expect(findDrawableRange([buildPoints(400, 20, 10)], '3m', TODAY)).toBe('3m');
});

test('the range widens until one series has two points', () => {
  expect(findDrawableRange([buildPoints(10), buildPoints(300, 200)], '3m', TODAY)).toBe('1y');
});
