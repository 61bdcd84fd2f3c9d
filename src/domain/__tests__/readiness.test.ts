import { calculateReadiness, findLimitingFactor, getTrainingPlan } from '../readiness';

describe('calculateReadiness', () => {
  it.each([
    ['clamps a negative score to 0', 5, 2, 4, 0],
    ['is 100 after full sleep without soreness', 8, 5, 1, 100],
    ['gives nothing extra for more than 8 hours', 11, 4, 1, 80],
    ['scales with the hours slept', 7.5, 4, 1, 75],
    ['subtracts 10 for each soreness level above 1', 8, 4, 3, 60],
    ['rounds half a point up', 7, 3, 1, 53],
  ])('%s', (_title, sleepHours, sleepQuality, soreness, expectedReadiness) => {
    expect(calculateReadiness({ sleepHours, sleepQuality, soreness })).toBe(expectedReadiness);
  });
});

describe('getTrainingPlan', () => {
  it.each([
    [39, 'deload'],
    [40, 'normal'],
    [70, 'normal'],
    [71, 'hard'],
  ])('maps readiness %i to %s', (readiness, expectedPlan) => {
    expect(getTrainingPlan(readiness)).toBe(expectedPlan);
  });
});

describe('findLimitingFactor', () => {
  it.each([
    [4, 5, 1, 'sleepHours'],
    [8, 2, 2, 'sleepQuality'],
    [8, 4, 5, 'soreness'],
    [7.5, 4, 1, null],
  ])('for %d h, quality %i and soreness %i is %s', (sleepHours, sleepQuality, soreness, factor) => {
    expect(findLimitingFactor({ sleepHours, sleepQuality, soreness })).toBe(factor);
  });
});
