import { z } from 'zod';

import { MINUTE_MS } from '@/domain/dates';

export const PLANS = ['weekly', 'monthly', 'yearly'] as const;
const planSchema = z.enum(PLANS);
export type Plan = z.infer<typeof planSchema>;

/** The store's last online answer. */
export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: planSchema.nullable(),
  checkedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const OFFLINE_DAYS = 7;
const WARNING_DAYS = 3;
const DAY_MS = 24 * 60 * MINUTE_MS;
// Phones nudge their clocks back by themselves, and that must not change anyone's ratios.
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

export function entitlementOf(plan: Plan | null, now: Date): Entitlement {
  return { premium: plan !== null, plan, checkedAt: now.toISOString() };
}

function trustedMsLeft(cache: Entitlement | null, now: Date): number {
  if (!cache?.premium) return 0;
  const age = now.getTime() - Date.parse(cache.checkedAt);
  return age < -CLOCK_SLACK_MS ? 0 : Math.max(0, OFFLINE_DAYS * DAY_MS - age);
}

export function isPremiumAt(cache: Entitlement | null, now: Date): boolean {
  return trustedMsLeft(cache, now) > 0;
}

/** 3, 2 or 1 on the fifth, sixth and seventh day without a check. Otherwise null. */
export function offlineDaysLeft(cache: Entitlement | null, now: Date): number | null {
  const days = Math.ceil(trustedMsLeft(cache, now) / DAY_MS);
  return days > 0 && days <= WARNING_DAYS ? days : null;
}
