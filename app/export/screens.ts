import type { Screens } from '@/app/routes';

export const EXPORT_SCREENS: Screens = {};
