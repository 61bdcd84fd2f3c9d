import { buildBodyEntry, buildSet, buildWorkout } from '../../../test/builders/rows';
import { findAchievements, type Achievement } from '../achievements';
import { CATALOG_EXERCISES } from '../exercises/catalog';
import type { BodyEntry, WorkoutSession } from '../types';

const exercisesById = new Map(CATALOG_EXERCISES.map((exercise) => [exercise.id, exercise]));
const TARGETS = [{ weekStart: '2024-01-01', dayCount: 2 }];

function findKind(
  kind: Achievement['kind'],
  workouts: WorkoutSession[],
  { index = workouts.length - 1, bodyEntries = [] as BodyEntry[] } = {},
): Achievement | undefined {
  const source = { workouts, bodyEntries, exercisesById, sex: 'm' as const };
  return findAchievements(source, TARGETS, workouts[index]!.id).find((item) => item.kind === kind);
}

function buildBench(date: string, weightKg: number, reps: number): WorkoutSession {
  return buildWorkout(date, { bench_press: [buildSet(weightKg, reps)] });
}

function buildSingles(date: string, squatKg: number): WorkoutSession {
  return buildWorkout(date, {
    squat: [buildSet(squatKg, 1)],
    bench_press: [buildSet(140, 1)],
    deadlift: [buildSet(240, 1)],
  });
}

describe('findAchievements', () => {
  it('awards a personal record to the first eligible set', () => {
    const achievement = findKind('personalRecord', [buildBench('2026-06-01', 100, 5)]);

    expect(achievement).toMatchObject({ records: [{ exerciseId: 'bench_press' }] });
  });

  it('keeps the badge of a workout that a later one beat', () => {
    const workouts = [buildBench('2026-06-01', 100, 5), buildBench('2026-06-08', 105, 5)];

    expect(findKind('personalRecord', workouts, { index: 0 })).toBeDefined();
  });

  it('withdraws a record when an earlier workout is edited to beat it', () => {
    const workouts = [buildBench('2026-06-01', 110, 5), buildBench('2026-06-08', 105, 5)];

    expect(findKind('personalRecord', workouts)).toBeUndefined();
  });

  it('awards a rep record for more reps at a weight', () => {
    const workouts = [buildBench('2026-06-01', 60, 14), buildBench('2026-06-08', 60, 16)];

    expect(findKind('repRecord', workouts)).toMatchObject({ records: [{ previousReps: 14 }] });
  });

  it('awards a volume best for more volume than in every earlier workout', () => {
    const workouts = [buildBench('2026-06-01', 100, 5), buildBench('2026-06-08', 60, 10)];

    expect(findKind('volumeBest', workouts)).toEqual({ kind: 'volumeBest', volumeKg: 600 });
  });

  it('awards no volume best to a first workout', () => {
    expect(findKind('volumeBest', [buildBench('2026-06-01', 100, 5)])).toBeUndefined();
  });

  it('awards the streak only to the workout that meets the weekly target', () => {
    const workouts = ['2026-06-01', '2026-06-03', '2026-06-05'].map((date) => buildWorkout(date));

    const achievements = workouts.map((_, index) => findKind('streak', workouts, { index }));

    expect(achievements).toEqual([undefined, { kind: 'streak', weekCount: 1 }, undefined]);
  });

  it('awards a DOTS tier to the workout that reaches it', () => {
    const workouts = [buildSingles('2026-06-01', 120), buildSingles('2026-06-08', 200)];
    const bodyEntries = [buildBodyEntry('2026-06-01', 83)];

    expect(findKind('dotsTier', workouts, { bodyEntries })).toMatchObject({ tier: 'advanced' });
  });

  it('does not award a tier that is regained after a break', () => {
    const workouts = [buildSingles('2025-06-01', 200), buildSingles('2026-06-08', 200)];
    const bodyEntries = [buildBodyEntry('2025-06-01', 83), buildBodyEntry('2026-06-01', 83)];

    expect(findKind('dotsTier', workouts, { bodyEntries })).toBeUndefined();
  });
});
