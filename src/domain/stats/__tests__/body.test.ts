import { buildBodyEntry } from '../../../../test/builders/rows';
import { calculateBodyTrend, listBodyPoints } from '../body';
import { calculateCenteredMeans } from '../series';

const WEEKLY_ENTRIES = [
  buildBodyEntry('2026-01-01', 80, 20),
  buildBodyEntry('2026-01-08', 79.5),
  buildBodyEntry('2026-01-15', 79),
  buildBodyEntry('2026-01-22', 78.5, 19),
];

describe('calculateBodyTrend', () => {
  test('the weekly rate is the least-squares slope times 7', () => {
    const trend = calculateBodyTrend(WEEKLY_ENTRIES, 'weightKg', '2026-01-22');

    expect(trend?.weeklyRate).toBeCloseTo(-0.5);
  });

  test('the forecast ends 28 days after the last entry, on the fitted line', () => {
    const trend = calculateBodyTrend(WEEKLY_ENTRIES, 'weightKg', '2026-01-25');

    expect(trend?.forecast).toMatchObject({ date: '2026-02-19', value: expect.closeTo(76.5) });
  });

  test.each([
    ['2026-02-04', true],
    ['2026-02-05', false],
  ])('on %s, the 28-day window still has 3 entries: %s', (today, expected) => {
    expect(calculateBodyTrend(WEEKLY_ENTRIES, 'weightKg', today) !== null).toBe(expected);
  });

  test('three entries on one date give no rate', () => {
    const entries = [80, 80.5, 81].map((weightKg) => buildBodyEntry('2026-01-01', weightKg));

    expect(calculateBodyTrend(entries, 'weightKg', '2026-01-01')).toBeNull();
  });

  test('body fat counts only the entries that have it', () => {
    expect(calculateBodyTrend(WEEKLY_ENTRIES, 'bodyFatPct', '2026-01-22')).toBeNull();
  });
});

describe('calculateCenteredMeans over 7 days', () => {
  test('passes through weekly entries', () => {
    expect(calculateCenteredMeans(listBodyPoints(WEEKLY_ENTRIES, 'weightKg'), 7)).toEqual([
      80, 79.5, 79, 78.5,
    ]);
  });

  test('evens out entries on adjacent days', () => {
    const entries = [buildBodyEntry('2026-01-01', 80), buildBodyEntry('2026-01-02', 81.3)];

    expect(calculateCenteredMeans(listBodyPoints(entries, 'weightKg'), 7)).toEqual([
      expect.closeTo(80.6),
      expect.closeTo(80.7),
    ]);
  });
});
