import { entitlementOf, type Plan } from '@/domain/entitlement';
import type { Billing, Offer, PurchaseResult } from '@/services/ports/billing';
import type { Data } from '@/services/stores/data';
import { withTimeout } from '@/services/timeout';

const STORE_LIMIT_MS = 8000;
// Restoring can wait for a password to be typed.
const RESTORE_LIMIT_MS = 45_000;

export type StoreOutcome = PurchaseResult | 'restored' | 'nothingToRestore';

/** Keeps the cached entitlement in step with the store. A store that fails changes nothing. */
export type EntitlementStore = {
  /** Never rejects. */
  check: () => Promise<void>;
  getOffers: () => Promise<Offer[]>;
  /** Rejects only if a plan was bought and could not be saved. */
  purchase: (plan: Plan) => Promise<StoreOutcome>;
  /** Rejects only if the store's answer could not be saved. */
  restore: () => Promise<StoreOutcome>;
};

/** Undefined when the store is slow, out of reach or refusing. */
function answerOf(
  question: Promise<Plan | null>,
  limitMs = STORE_LIMIT_MS,
): Promise<Plan | null | undefined> {
  return withTimeout(question, limitMs).catch(() => undefined);
}

export function createEntitlement(data: Data, billing: Billing): EntitlementStore {
  let latestTurn = 0;
  let savedTurn = 0;

  // A check that set out before a purchase can come back after it, saying "free".
  async function save(plan: Plan | null, turn = ++latestTurn): Promise<void> {
    if (turn < savedTurn) return;
    savedTurn = turn;
    await data.saveSettings({ entitlement: entitlementOf(plan, new Date()) });
  }

  return {
    async check() {
      const turn = ++latestTurn;
      await billing
        .getEntitlement()
        .then((plan) => save(plan, turn))
        .catch(() => undefined);
    },

    getOffers: () => withTimeout(billing.getOffers(), STORE_LIMIT_MS),

    async purchase(plan) {
      // Google Play would bill a second plan alongside the first.
      const owned = await answerOf(billing.getEntitlement());
      if (owned === undefined) return 'unavailable';
      if (owned) return save(owned).then(() => 'restored');

      const result = await billing.purchase(plan);
      // The store's own list can lag behind a purchase that it has just confirmed.
      if (result === 'purchased') await save((await answerOf(billing.getEntitlement())) ?? plan);
      return result;
    },

    async restore() {
      const plan = await answerOf(billing.restore(), RESTORE_LIMIT_MS);
      if (plan === undefined) return 'unavailable';
      await save(plan);
      return plan ? 'restored' : 'nothingToRestore';
    },
  };
}
