import { buildMeal } from '../../../../test/builders/food';
import { listRecentMeals } from '../recentMeals';

it('lists the latest meal of each name, latest first', () => {
  const meals = [
    buildMeal('2026-06-01', { name: 'Oats', kcal: 400 }),
    buildMeal('2026-06-02', { name: 'Salmon', kcal: 700 }),
    buildMeal('2026-06-03', { name: 'oats', kcal: 450 }),
  ];

  expect(listRecentMeals(meals).map((meal) => meal.kcal)).toEqual([450, 700]);
});
