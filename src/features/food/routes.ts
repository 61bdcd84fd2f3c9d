export type FoodRoutes = {
  Food: undefined;
  MealForm: { mealId?: string; date?: string } | undefined;
  FoodTargets: undefined;
  FoodAdjustment: undefined;
};
