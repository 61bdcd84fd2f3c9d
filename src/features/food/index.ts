import { FoodAdjustmentScreen } from './screens/FoodAdjustmentScreen';
import { FoodScreen } from './screens/FoodScreen';
import { FoodTargetsScreen } from './screens/FoodTargetsScreen';
import { MealFormScreen } from './screens/MealFormScreen';

export const foodScreens = {
  Food: { component: FoodScreen },
  MealForm: { component: MealFormScreen, options: { animation: 'slide_from_bottom' } },
  FoodTargets: { component: FoodTargetsScreen },
  FoodAdjustment: { component: FoodAdjustmentScreen },
} as const;
