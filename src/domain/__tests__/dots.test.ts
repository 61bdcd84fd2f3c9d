import { calculateDots, calculateTierProgress, getDotsTier, listNearbyTiers } from '../dots';

describe('calculateDots', () => {
  test('a 580 kg total of an 83 kg man scores 391.6', () => {
    expect(calculateDots({ sex: 'm', bodyweightKg: 83, totalKg: 580 })).toBeCloseTo(391.6, 1);
  });

  test('a 300 kg total of a 60 kg woman scores 332.6', () => {
    expect(calculateDots({ sex: 'f', bodyweightKg: 60, totalKg: 300 })).toBeCloseTo(332.6, 1);
  });

  test.each([
    ['m', 30, 40],
    ['m', 300, 210],
    ['f', 30, 40],
    ['f', 300, 150],
  ] as const)('sex %s: a bodyweight of %d kg counts as %d kg', (sex, bodyweightKg, clampedKg) => {
    expect(calculateDots({ sex, bodyweightKg, totalKg: 400 })).toBe(
      calculateDots({ sex, bodyweightKg: clampedKg, totalKg: 400 }),
    );
  });
});

describe('getDotsTier', () => {
  test.each([
    [199.9, 'beginner'],
    [200, 'novice'],
    [299.9, 'novice'],
    [300, 'intermediate'],
    [379.94, 'intermediate'],
    [379.96, 'advanced'],
    [449.9, 'advanced'],
    [450, 'elite'],
    [529.9, 'elite'],
    [530, 'world_class'],
  ])('%d is %s', (score, expectedTier) => {
    expect(getDotsTier(score)).toBe(expectedTier);
  });
});

describe('calculateTierProgress', () => {
  test('gives the distance to the next tier in points and kilograms', () => {
    expect(calculateTierProgress(360, 540)).toEqual({
      nextTier: 'advanced',
      missingPoints: 20,
      missingTotalKg: expect.closeTo(30),
      fraction: 0.75,
    });
  });

  test('World Class has no next tier', () => {
    expect(calculateTierProgress(530, 800)).toBeNull();
  });
});

test('listNearbyTiers gives the tiers that the scores cross or approach', () => {
  expect(listNearbyTiers([290, 370], 15)).toEqual(['intermediate', 'advanced']);
});
