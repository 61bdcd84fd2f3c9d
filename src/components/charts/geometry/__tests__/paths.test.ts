import { downsampleDots, downsampleLine, splitAtGaps } from '../paths';

const DENSE_POSITIONS = Array.from({ length: 3000 }, (_, index) => ({
  x: index / 10,
  y: index % 7,
}));

function countSegmentPoints(...dayNumbers: number[]): number[] {
  return splitAtGaps(dayNumbers.map((dayNumber) => ({ dayNumber, value: 1 }))).map(
    (segment) => segment.length,
  );
}

test('3,000 points in 300 pixels draw as a line of 75', () => {
  expect(downsampleLine(DENSE_POSITIONS)).toHaveLength(75);
});

test('3,000 points in 300 pixels draw as 75 dots', () => {
  expect(downsampleDots(DENSE_POSITIONS)).toHaveLength(75);
});

test('a downsampled line ends on the last point', () => {
  expect(downsampleLine(DENSE_POSITIONS).at(-1)).toEqual({ x: 299.9, y: 3 });
});

test('a pause of a year splits a weekly series', () => {
  expect(countSegmentPoints(0, 7, 14, 379, 386)).toEqual([3, 2]);
});

test('two points a year apart stay connected', () => {
  expect(countSegmentPoints(0, 365)).toEqual([2]);
});
