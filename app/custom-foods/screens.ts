import CarbsOnlyScreen from '@/app/custom-foods/carbs-only';
import FoodEditorScreen from '@/app/custom-foods/editor';
import MyFoodsScreen from '@/app/custom-foods/my-foods';
import { premiumOnly } from '@/app/premium/premium-only';
import type { ScreenProps, Screens } from '@/app/routes';

export const CUSTOM_FOOD_SCREENS: Screens = {
  CarbsOnly: CarbsOnlyScreen,
  CustomFood: premiumOnly<ScreenProps<'CustomFood'>>(FoodEditorScreen),
  Recipe: premiumOnly<ScreenProps<'Recipe'>>(FoodEditorScreen),
  MyFoods: MyFoodsScreen,
};
