import CarbsOnlyScreen from '@/app/custom-foods/carbs-only';
import type { Screens } from '@/app/routes';

export const CUSTOM_FOOD_SCREENS: Screens = { CarbsOnly: CarbsOnlyScreen };
