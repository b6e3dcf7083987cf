import type { Screens } from '@/app/routes';

export const PREMIUM_SCREENS: Screens = {};
