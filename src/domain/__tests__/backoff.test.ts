import { calculateBackoffMs } from '../backoff';

test('the delay doubles with each failure', () => {
  expect([1, 2, 3].map((failureCount) => calculateBackoffMs(failureCount, 1))).toEqual([
    1000, 2000, 4000,
  ]);
});

test('jitter takes off at most half of the delay', () => {
  expect(calculateBackoffMs(3, 0)).toBe(2000);
});

test('the delay stops growing at one minute', () => {
  expect(calculateBackoffMs(40, 1)).toBe(60_000);
});
