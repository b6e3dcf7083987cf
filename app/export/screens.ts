import ExportScreen from '@/app/export/export';
import { premiumOnly } from '@/app/premium/premium-only';
import type { Screens } from '@/app/routes';

export const EXPORT_SCREENS: Screens = {
  Export: premiumOnly(ExportScreen, { isClosedByLapse: true }),
};
