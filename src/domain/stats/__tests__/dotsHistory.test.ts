import { buildBodyEntry, buildSet, buildWorkout } from '../../../../test/builders/rows';
import { buildMeetWorkout, CATALOG_BY_ID } from '../../../../test/builders/statistics';
import {
  calculateDotsOnDate,
  calculateHeaviestTotalKg,
  findDotsComponents,
  listDotsHistory,
  listMonthlySnapshots,
  listRecentDots,
  type DotsSource,
} from '../dotsHistory';

function buildSource(fields: Partial<DotsSource> = {}): DotsSource {
  return {
    workouts: [buildMeetWorkout('2026-01-01')],
    bodyEntries: [buildBodyEntry('2026-01-01', 83)],
    exercisesById: CATALOG_BY_ID,
    sex: 'm',
    ...fields,
  };
}

test('singles of 200, 140 and 240 kg at 83 kg score 404.6, Advanced', () => {
  expect(calculateDotsOnDate(buildSource(), '2026-01-01')).toMatchObject({
    totalKg: expect.closeTo(599.3, 1),
    score: expect.closeTo(404.6, 1),
    tier: 'advanced',
  });
});

test('the heaviest total sums the working weights actually lifted', () => {
  const warmup = buildWorkout('2026-01-02', { squat: [buildSet(250, 1, { isWarmup: true })] });
  const source = buildSource({ workouts: [buildMeetWorkout('2026-01-01'), warmup] });

  expect(calculateHeaviestTotalKg(source, '2026-01-02')).toBe(580);
});

test.each([
  ['2026-03-31', true],
  ['2026-04-01', false],
])('on %s, lifts of 1 January are in the 90-day window: %s', (date, expected) => {
  const source = buildSource({ bodyEntries: [buildBodyEntry('2026-03-31', 83)] });

  expect(calculateDotsOnDate(source, date) !== null).toBe(expected);
});

test.each([
  ['2026-01-30', true],
  ['2026-01-31', false],
])('on %s, a body entry of 1 January is in the 30-day window: %s', (date, expected) => {
  expect(calculateDotsOnDate(buildSource(), date) !== null).toBe(expected);
});

test('the components name what is missing', () => {
  const source = buildSource({ workouts: [buildWorkout('2026-01-01')], bodyEntries: [] });

  expect(findDotsComponents(source, '2026-01-01')).toMatchObject({
    squat: null,
    bench: { exerciseId: 'bench_press' },
    deadlift: null,
    bodyEntry: null,
  });
});

describe('history', () => {
  const source = buildSource({
    bodyEntries: [
      buildBodyEntry('2025-12-30', 84),
      buildBodyEntry('2026-01-20', 83),
      buildBodyEntry('2026-02-10', 82),
    ],
  });

  test('scores each date that has a workout or a body entry with the bodyweight of that time', () => {
    expect(listDotsHistory(source, '2026-03-01')).toMatchObject([
      { date: '2026-01-01', bodyweightKg: 84 },
      { date: '2026-01-20', bodyweightKg: 83 },
      { date: '2026-02-10', bodyweightKg: 82 },
    ]);
  });

  test('keeps the last snapshot of each month', () => {
    const snapshots = listMonthlySnapshots(listDotsHistory(source, '2026-03-01'));

    expect(snapshots.map(({ date }) => date)).toEqual(['2026-01-20', '2026-02-10']);
  });

  test('the recent snapshots are a week apart and end today', () => {
    const dates = listRecentDots(source, '2026-01-16').map(({ date }) => date);

    expect(dates).toEqual(['2026-01-02', '2026-01-09', '2026-01-16']);
  });
});
