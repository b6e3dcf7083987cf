import type { Screens } from '@/app/routes';

export const CUSTOM_FOOD_SCREENS: Screens = {};
