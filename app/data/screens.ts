import type { Screens } from '@/app/routes';

export const DATA_SCREENS: Screens = {};
export const SETUP_DATA_SCREENS: Screens = {};
