import type { BodyEntry, WorkoutSession } from '../../src/domain/types';
import { roundToDecimals } from '../../src/domain/units';
import { buildBodyEntry, buildSet, buildWorkout } from '../../test/builders/rows';
import { getDateDaysAgo } from '../../test/e2e/support/analyticsActions';

/** Each exercise's first and last working weight in kilograms. */
const SPLIT: [string, Record<string, [number, number]>][] = [
  ['Push day', { bench_press: [75, 110], overhead_press: [45, 62], triceps_pushdown: [25, 40] }],
  [
    'Pull day',
    { deadlift: [130, 195], barbell_row: [65, 88], pull_up: [0, 0], hammer_curl: [12, 20] },
  ],
  [
    'Leg day',
    {
      squat: [100, 155],
      romanian_deadlift: [80, 120],
      leg_press: [140, 220],
      cable_crunch: [30, 48],
    },
  ],
];

/** Returns a repeatable number from −0.5 to 0.5. */
function getNoise(seed: number): number {
  return Math.abs((Math.sin(seed * 12.9898) * 43758.5453) % 1) - 0.5;
}

function buildSplitWorkout(index: number, ageDays: number, progress: number): WorkoutSession {
  const [name, weightsByExerciseId] = SPLIT[index % SPLIT.length]!;
  const isDeload = index % 31 === 30;
  const entries = Object.entries(weightsByExerciseId).map(([exerciseId, [firstKg, lastKg]]) => {
    const targetKg = (firstKg + (lastKg - firstKg) * progress) * (isDeload ? 0.8 : 1);
    const weightKg = Math.round(targetKg / 2.5) * 2.5;
    const reps = Math.round(
      6 + 3 * getNoise(index + firstKg) + (weightKg === 0 ? 8 * progress : 0),
    );
    const workingSets = [reps, reps, reps - 1].map((setReps) => buildSet(weightKg, setReps));
    return [exerciseId, [buildSet(weightKg > 0 ? 20 : 0, 5, { isWarmup: true }), ...workingSets]];
  });
  return buildWorkout(getDateDaysAgo(ageDays), Object.fromEntries(entries), {
    name,
    plan: isDeload ? 'deload' : null,
  });
}

/** Returns `dayCount` days of a three-day split and weigh-ins, without the days that `isPaused`. */
export function buildTrainingHistory(
  dayCount: number,
  isPaused: (ageDays: number) => boolean = () => false,
): { workout: WorkoutSession[]; bodyEntry: BodyEntry[] } {
  const ages = Array.from({ length: dayCount }, (_, index) => dayCount - 1 - index).filter(
    (age) => !isPaused(age),
  );
  return {
    workout: ages
      .filter((age) => [1, 2, 4, 6].includes(age % 7) && getNoise(age) > -0.38)
      .map((age, index) => buildSplitWorkout(index, age, 1 - age / dayCount)),
    bodyEntry: ages
      .filter((age) => age % 3 === 0)
      .map((age) => {
        const changeKg = 4 * Math.sin(age / 90);
        const weightKg = roundToDecimals(82 + changeKg + 0.7 * getNoise(age), 1);
        const bodyFatPct = age % 6 === 0 ? roundToDecimals(16.4 + changeKg * 0.7, 1) : null;
        return buildBodyEntry(getDateDaysAgo(age), weightKg, bodyFatPct);
      }),
  };
}
