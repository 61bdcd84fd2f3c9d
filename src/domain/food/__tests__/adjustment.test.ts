import { buildMeal } from '../../../../test/builders/food';
import { isAdjustmentDue } from '../adjustment';

const TODAY = '2026-06-15';

describe('isAdjustmentDue', () => {
  it.each([
    ['is false without meals', [], null, false],
    ['is false 6 days after the first meal', ['2026-06-09', TODAY], null, false],
    ['is true 7 days after the first meal', ['2026-06-08', TODAY], null, true],
    ['is false 6 days after the last adjustment', ['2026-05-01', TODAY], '2026-06-09', false],
    ['is true 7 days after the last adjustment', ['2026-05-01', TODAY], '2026-06-08', true],
    ['is false without a meal in the last week', ['2026-05-01', '2026-06-08'], null, false],
  ])('%s', (_title, mealDates, lastAdjustmentDate, expected) => {
    const meals = mealDates.map((date) => buildMeal(date));

    expect(isAdjustmentDue(meals, lastAdjustmentDate, TODAY)).toBe(expected);
  });
});
