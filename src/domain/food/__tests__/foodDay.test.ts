import { buildMeal } from '../../../../test/builders/food';
import { buildBodyEntry } from '../../../../test/builders/rows';
import { calculateMeanIntake, type FoodLog, summarizeFoodDay } from '../foodDay';

const DATE = '2026-06-10';

function buildLog(fields: Partial<FoodLog> = {}): FoodLog {
  return {
    sex: 'm',
    settings: { id: 'user', goal: 'maintain', baseKcal: null, lastAdjustmentDate: null },
    meals: [],
    bodyEntries: [buildBodyEntry('2026-06-01', 80)],
    workoutDates: new Set(),
    plannedTrainingDates: new Set(),
    ...fields,
  };
}

describe('summarizeFoodDay', () => {
  it('sums the meals of the date only', () => {
    const meals = [buildMeal('2026-06-09'), buildMeal(DATE), buildMeal(DATE)];

    expect(summarizeFoodDay(buildLog({ meals }), DATE)).toMatchObject({ kcal: 1240, proteinG: 84 });
  });

  it('uses the base target on a rest day', () => {
    expect(summarizeFoodDay(buildLog(), DATE).targets?.kcal).toBe(2480);
  });

  it.each(['workoutDates', 'plannedTrainingDates'])('raises the target for %s', (field) => {
    const log = buildLog({ [field]: new Set([DATE]) });

    expect(summarizeFoodDay(log, DATE).targets?.kcal).toBe(2852);
  });

  it('uses the bodyweight that was current on the date', () => {
    const bodyEntries = [70, 80, 90].map((weightKg, index) =>
      buildBodyEntry(`2026-0${index + 5}-01`, weightKg),
    );

    expect(summarizeFoodDay(buildLog({ bodyEntries }), DATE).targets?.proteinG).toBe(144);
  });

  it('uses the first body entry for an earlier date', () => {
    expect(summarizeFoodDay(buildLog(), '2026-01-01').targets?.proteinG).toBe(144);
  });

  it('has no targets without a body entry', () => {
    expect(summarizeFoodDay(buildLog({ bodyEntries: [] }), DATE).targets).toBeNull();
  });
});

describe('calculateMeanIntake', () => {
  it('ignores days without a meal', () => {
    const log = buildLog({ meals: [buildMeal(DATE)] });
    const days = ['2026-06-09', DATE].map((date) => summarizeFoodDay(log, date));

    expect(calculateMeanIntake(days)).toEqual({ kcal: 620, proteinG: 42 });
  });

  it('is null when no day has a meal', () => {
    expect(calculateMeanIntake([summarizeFoodDay(buildLog(), DATE)])).toBeNull();
  });
});
