import { buildSet, buildWorkout } from '../../../../test/builders/rows';
import type { WorkoutSession } from '../../types';
import { buildHeatmap } from '../heatmap';

const SUNDAY = '2026-01-11';

function buildSingle(date: string, weightKg: number): WorkoutSession {
  return buildWorkout(date, { squat: [buildSet(weightKg, 1)] });
}

function getLastWeekLevels(workouts: WorkoutSession[]): number[] {
  return buildHeatmap(workouts, SUNDAY)
    .days.slice(-7)
    .map((day) => day.level);
}

test('covers 26 weeks from a Monday through today', () => {
  const { days } = buildHeatmap([], '2026-01-07');

  expect([days[0]?.date, days.length]).toEqual(['2025-07-14', 178]);
});

test('ignores a workout before the first Monday', () => {
  const workouts = [buildSingle('2025-07-13', 100), buildSingle('2025-07-14', 100)];

  expect(buildHeatmap(workouts, SUNDAY).trainingDayCount).toBe(1);
});

test('the levels are the quartiles of the daily volumes', () => {
  const workouts = [
    buildSingle('2026-01-05', 400),
    buildSingle('2026-01-06', 10),
    buildSingle('2026-01-08', 30),
    buildSingle('2026-01-09', 20),
  ];

  expect(getLastWeekLevels(workouts)).toEqual([4, 1, 0, 3, 2, 0, 0]);
});

test('the workouts of one date add up', () => {
  const workouts = [
    buildSingle('2026-01-05', 60),
    buildSingle('2026-01-05', 60),
    buildSingle('2026-01-06', 100),
  ];

  expect(getLastWeekLevels(workouts)).toEqual([4, 2, 0, 0, 0, 0, 0]);
});

test('bodyweight work: both days of pull-ups at 0 kg have level 1', () => {
  const workouts = [
    buildWorkout('2026-01-05', { pull_up: [buildSet(0, 8)] }),
    buildWorkout('2026-01-07', { pull_up: [buildSet(0, 10)] }),
  ];

  expect(getLastWeekLevels(workouts)).toEqual([1, 0, 1, 0, 0, 0, 0]);
});

test('the longest gap excludes the days before the first workout', () => {
  const workouts = [buildSingle('2026-01-01', 100), buildSingle('2026-01-08', 100)];

  expect(buildHeatmap(workouts, SUNDAY).longestGapDayCount).toBe(6);
});
