import { type ComponentType, type ReactNode, useState } from 'react';

import { PlansPage } from '@/app/premium/plans-page';
import { useIsPremium } from '@/hooks/use-stores';

/**
 * Shows the plans in place of a screen, so that no link skips the lock and a purchase lands on it.
 * Once open it stays open for that visit, because a lapse must not take away what is being typed.
 */
export function premiumOnly<Props extends object>(
  Screen: ComponentType<Props>,
  { isClosedByLapse = false } = {},
): ComponentType<Props> {
  return function PremiumOnly(props: Props): ReactNode {
    const isPremium = useIsPremium();
    const [isKeptOpen, setIsKeptOpen] = useState(false);
    if (isPremium && !isClosedByLapse && !isKeptOpen) setIsKeptOpen(true);

    return isPremium || isKeptOpen ? <Screen {...props} /> : <PlansPage />;
  };
}
