import { calculateBaseKcal, calculateFoodTargets, convertBaseKcalToGoal } from '../targets';

describe('calculateBaseKcal', () => {
  it.each([
    [80, 'm', 'maintain', 2480],
    [60, 'f', 'maintain', 1680],
    [80, 'm', 'lose', 1930],
    [80, 'm', 'gain', 2755],
  ] as const)('for %i kg, sex %s and goal %s is %i', (bodyweightKg, sex, goal, expectedKcal) => {
    expect(calculateBaseKcal(bodyweightKg, sex, goal)).toBe(expectedKcal);
  });

  it.each([
    ['m', 1500],
    ['f', 1200],
  ] as const)('for sex %s is never under %i', (sex, expectedKcal) => {
    expect(calculateBaseKcal(45, sex, 'lose')).toBe(expectedKcal);
  });
});

describe('calculateFoodTargets', () => {
  const targets = calculateFoodTargets(80, 'm', { goal: 'maintain', baseKcal: null });

  it('raises calories by 15% on a training day', () => {
    expect(targets).toMatchObject({ restDayKcal: 2480, trainingDayKcal: 2852 });
  });

  it('sets protein to 1.8 g per kg', () => {
    expect(targets.proteinG).toBe(144);
  });

  it('uses a typed base unchanged', () => {
    expect(calculateFoodTargets(80, 'm', { goal: 'lose', baseKcal: 2000 }).restDayKcal).toBe(2000);
  });
});

describe('convertBaseKcalToGoal', () => {
  it('moves the base by the difference between the goals', () => {
    expect(convertBaseKcalToGoal(2000, 'm', 'lose', 'gain')).toBe(2825);
  });

  it('keeps the minimum', () => {
    expect(convertBaseKcalToGoal(1400, 'f', 'maintain', 'lose')).toBe(1200);
  });
});
