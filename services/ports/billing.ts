import type { Plan } from '@/domain/entitlement';

/** `price` is the store's own text, in the buyer's currency. */
export type Offer = { plan: Plan; price: string };

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'unavailable';

/**
 * Stores answer from their own cache when offline, where "never bought" and "not synced yet" look
 * alike. So every question here rejects unless the store can be reached.
 */
export type Billing = {
  getOffers: () => Promise<Offer[]>;
  purchase: (plan: Plan) => Promise<PurchaseResult>;
  /** May ask for the store's password, so it is only called on a tap. */
  restore: () => Promise<Plan | null>;
  /** The plan that is paid for now, or null. */
  getEntitlement: () => Promise<Plan | null>;
  /** Fires on renewals, refunds and approvals made outside the app. Returns the way to stop. */
  onChange: (listener: () => void) => () => void;
  /** Opens the store's own page for changing or cancelling the plan. */
  manage: () => Promise<void>;
};
