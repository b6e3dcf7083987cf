import PaywallScreen from '@/app/premium/paywall';
import { premiumOnly } from '@/app/premium/premium-only';
import RemindersScreen from '@/app/premium/reminders';
import SubscriptionScreen from '@/app/premium/subscription';
import type { Screens } from '@/app/routes';

export const PREMIUM_SCREENS: Screens = {
  Paywall: PaywallScreen,
  Reminders: premiumOnly(RemindersScreen, { isClosedByLapse: true }),
  Subscription: SubscriptionScreen,
};
