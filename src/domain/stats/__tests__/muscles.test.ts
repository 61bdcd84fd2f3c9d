import { buildSet, buildWorkout } from '../../../../test/builders/rows';
import { CATALOG_BY_ID } from '../../../../test/builders/statistics';
import type { SetEntry } from '../../types';
import { calculateConfidenceGap, calculateMuscleScores, getConfidence } from '../muscles';

function scoreLegs(squatSets: SetEntry[], today = '2026-01-01') {
  const workout = buildWorkout('2026-01-01', { squat: squatSets });
  return calculateMuscleScores([workout], CATALOG_BY_ID, today)[0];
}

test('warm-ups: 20, 60 and 80 kg before 3 sets of 100 kg score 100', () => {
  const warmups = [20, 60, 80].map((weightKg) => buildSet(weightKg, 5, { isWarmup: true }));
  const workingSets = [100, 100, 100].map((weightKg) => buildSet(weightKg, 5));

  expect(scoreLegs([...warmups, ...workingSets])).toEqual({
    muscleGroup: 'legs',
    avgWorkingKg: 100,
    exerciseCount: 1,
    setCount: 3,
    confidence: 'low',
  });
});

test('a 0 kg set counts in neither the score nor the confidence', () => {
  expect(scoreLegs([buildSet(0, 20), buildSet(90, 5)])).toMatchObject({
    avgWorkingKg: 90,
    setCount: 1,
  });
});

test.each([
  ['2026-03-31', 1],
  ['2026-04-01', 0],
])('on %s, the 90-day window has %d sets of 1 January', (today, expectedSetCount) => {
  expect(scoreLegs([buildSet(100, 5)], today)?.setCount).toBe(expectedSetCount);
});

test.each([
  [3, 30, 'high'],
  [3, 29, 'medium'],
  [2, 30, 'medium'],
  [2, 10, 'medium'],
  [2, 9, 'low'],
  [1, 50, 'low'],
])('%d exercises and %d sets give %s confidence', (exerciseCount, setCount, expected) => {
  expect(getConfidence({ exerciseCount, setCount })).toBe(expected);
});

test('the gap counts what the next confidence level lacks', () => {
  expect(calculateConfidenceGap({ exerciseCount: 4, setCount: 22 })).toEqual({
    nextConfidence: 'high',
    exerciseCount: 0,
    setCount: 8,
  });
});

test('high confidence has no gap', () => {
  expect(calculateConfidenceGap({ exerciseCount: 3, setCount: 30 })).toBeNull();
});
