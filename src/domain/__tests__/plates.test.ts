import fc from 'fast-check';

import { findNearestLoad, planWarmupSets } from '../plates';
import { createDefaultTrainingSettings } from '../trainingSettings';

const { kg, lb } = createDefaultTrainingSettings('user').plateInventories;

describe('findNearestLoad', () => {
  it('loads the heaviest plates first', () => {
    expect(findNearestLoad(142.5, kg)).toEqual({
      totalWeight: 142.5,
      sidePlates: [25, 25, 10, 1.25],
    });
  });

  it('loads a bar in pounds', () => {
    expect(findNearestLoad(225, lb).sidePlates).toEqual([45, 45]);
  });

  it('returns the nearest total when the exact one is impossible', () => {
    expect(findNearestLoad(102, kg).totalWeight).toBe(102.5);
  });

  it('returns the lighter of two equally near totals', () => {
    expect(findNearestLoad(101.25, kg).totalWeight).toBe(100);
  });

  it('returns the empty bar for a weight under it', () => {
    expect(findNearestLoad(10, kg)).toEqual({ totalWeight: 20, sidePlates: [] });
  });

  it('leaves out the heaviest plate when only lighter ones reach the total', () => {
    const plates = [
      { weight: 20, pairCount: 1 },
      { weight: 15, pairCount: 2 },
    ];

    expect(findNearestLoad(80, { barWeight: 20, plates }).sidePlates).toEqual([15, 15]);
  });

  it('returns plates that add up to the total', () => {
    const property = fc.property(fc.integer({ min: 0, max: 500 }), (weight) => {
      const { totalWeight, sidePlates } = findNearestLoad(weight, kg);
      return totalWeight === sidePlates.reduce((total, plate) => total + 2 * plate, 20);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('planWarmupSets', () => {
  it('rises from the empty bar to 80% of the working weight', () => {
    expect(planWarmupSets(100, kg)).toEqual([
      { weight: 20, reps: 10 },
      { weight: 40, reps: 5 },
      { weight: 60, reps: 3 },
      { weight: 80, reps: 2 },
    ]);
  });

  it('does not repeat a weight', () => {
    expect(planWarmupSets(30, kg).map(({ weight }) => weight)).toEqual([20, 25]);
  });

  it('plans nothing for the empty bar', () => {
    expect(planWarmupSets(20, kg)).toEqual([]);
  });
});
