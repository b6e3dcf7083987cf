import { openPanel, useOutside } from '@/dev/controls/state';
import type { Plan } from '@/domain/entitlement';
import type { Billing, Offer } from '@/services/ports/billing';

const SLOW_MS = 60_000;
const OFFERS: Offer[] = [
  { plan: 'weekly', price: '£0.99' },
  { plan: 'monthly', price: '£2.99' },
  { plan: 'yearly', price: '£19.99' },
];

const listeners = new Set<() => void>();

async function reachStore(): Promise<void> {
  const { store } = useOutside.getState();
  if (store === 'Offline' || navigator.onLine === false)
    throw new Error('The store is out of reach');
  if (store === 'Slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
}

const readPlan = (): Promise<Plan | null> => reachStore().then(() => useOutside.getState().plan);

export const localBilling: Billing = {
  getOffers: () => reachStore().then(() => OFFERS),
  getEntitlement: readPlan,
  restore: readPlan,
  purchase: (plan) =>
    reachStore().then(
      () => {
        const { store } = useOutside.getState();
        if (store === 'Cancelling') return 'cancelled';
        if (store === 'Pending') return 'pending';
        useOutside.setState({ plan });
        return 'purchased';
      },
      () => 'unavailable',
    ),
  onChange: (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  manage: openPanel,
};

/** A renewal, an approval or an expiry: the changes that a store announces by itself. */
export function announcePlan(plan: Plan | null): void {
  useOutside.setState({ plan });
  listeners.forEach((listener) => listener());
}
