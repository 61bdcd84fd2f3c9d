import { buildSet, buildWorkout } from '../../../test/builders/rows';
import { calculateE1rmKg, calculateVolumeKg } from '../sets';

test.each([
  [100, 5, 116.67],
  [200, 1, 206.67],
  [100, 12, 140],
])('%d kg × %d estimates %d kg', (weightKg, reps, expected) => {
  expect(calculateE1rmKg({ weightKg, reps })).toBeCloseTo(expected);
});

test('a set above 12 reps has no e1RM', () => {
  expect(calculateE1rmKg({ weightKg: 100, reps: 13 })).toBeNull();
});

test('a 0 kg set has no e1RM', () => {
  expect(calculateE1rmKg({ weightKg: 0, reps: 5 })).toBeNull();
});

test('volume includes warm-ups', () => {
  const sets = [buildSet(60, 10, { isWarmup: true }), buildSet(100, 5)];

  expect(calculateVolumeKg(buildWorkout('2027-01-04', { squat: sets }))).toBe(1100);
});

test('assistance adds no volume', () => {
  const sets = [buildSet(0, 10, { assistanceKg: 30 })];

  expect(calculateVolumeKg(buildWorkout('2027-01-04', { assisted_pull_up: sets }))).toBe(0);
});
