import { buildSet, buildWorkout } from '../../../../test/builders/rows';
import { CATALOG_BY_ID } from '../../../../test/builders/statistics';
import { addDaysToDate } from '../../dates';
import type { WorkoutSession } from '../../types';
import { collectLiftSeries } from '../lifts';
import { classifyTrend, isLiftStale, listGroupPower, listLiftPower } from '../power';

function getBench(workouts: WorkoutSession[]) {
  return listLiftPower(collectLiftSeries(workouts, CATALOG_BY_ID))[0]!;
}

/** Builds one workout a week with 3 reps of each weight, so that the e1RM is 1.1 × the weight. */
function buildWeeklyBench(...weightsKg: number[]): WorkoutSession[] {
  return weightsKg.map((weightKg, index) =>
    buildWorkout(addDaysToDate('2026-01-05', 7 * index), { bench_press: [buildSet(weightKg, 3)] }),
  );
}

describe('power points', () => {
  test('the EWMA starts at the first point and has an alpha of 0.3', () => {
    const { points } = getBench(buildWeeklyBench(100, 110, 110));

    expect(points.map((point) => point.smoothedValue)).toEqual([
      expect.closeTo(110),
      expect.closeTo(113.3),
      expect.closeTo(115.61),
    ]);
  });

  test('two workouts on one date give the better point', () => {
    const { points } = getBench([...buildWeeklyBench(110), ...buildWeeklyBench(100)]);

    expect(points).toMatchObject([{ value: expect.closeTo(121) }]);
  });

  test('warm-ups, sets of 13 reps and variants give no point', () => {
    const workout = buildWorkout('2026-01-05', {
      bench_press: [buildSet(100, 5, { isWarmup: true }), buildSet(60, 13)],
      incline_bench_press: [buildSet(80, 5)],
    });

    expect(getBench([workout]).points).toEqual([]);
  });

  test('Pull takes the better of deadlift and row on each date', () => {
    const workouts = [
      buildWorkout('2026-01-05', { barbell_row: [buildSet(80, 3)], deadlift: [buildSet(200, 3)] }),
      buildWorkout('2026-01-08', { barbell_row: [buildSet(80, 3)] }),
    ];

    const [pull] = listGroupPower(collectLiftSeries(workouts, CATALOG_BY_ID));

    expect(pull!.points.map((point) => point.exerciseId)).toEqual(['deadlift', 'barbell_row']);
  });
});

describe('trend', () => {
  test.each([
    [0.51, 'up'],
    [0.5, 'plateau'],
    [-0.5, 'plateau'],
    [-0.51, 'down'],
  ])('%d percent a week is %s', (pctPerWeek, expectedDirection) => {
    expect(classifyTrend(pctPerWeek)).toBe(expectedDirection);
  });

  test('one point has no trend', () => {
    expect(getBench(buildWeeklyBench(100)).trend).toBeNull();
  });

  test('is the weekly slope of the smoothed points divided by their mean', () => {
    expect(getBench(buildWeeklyBench(100, 110)).trend).toEqual({
      direction: 'up',
      pctPerWeek: expect.closeTo(2.96),
      pointCount: 2,
      includesDeload: false,
    });
  });

  test.each([
    [0, false],
    [1, true],
  ])('with a deload at index %d of 7 points, includesDeload is %s', (index, expected) => {
    const workouts = buildWeeklyBench(100, 100, 100, 100, 100, 100, 100);
    workouts[index]!.plan = 'deload';

    expect(getBench(workouts).trend?.includesDeload).toBe(expected);
  });

  test.each([
    ['2026-02-02', false],
    ['2026-02-03', true],
  ])('on %s, a lift last trained on 5 January is stale: %s', (today, expected) => {
    expect(isLiftStale('2026-01-05', today)).toBe(expected);
  });
});
