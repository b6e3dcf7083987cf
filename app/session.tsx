import { type ReactNode, useEffect } from 'react';

import { Navigator } from '@/app/navigator';
import { usePremiumUpkeep } from '@/app/premium/use-premium-upkeep';
import { useReminderTaps } from '@/app/premium/use-reminder-taps';
import { RatioGate } from '@/app/settings/ratio-gate';
import { useLaunchAndResume } from '@/hooks/use-resume';
import { useStores } from '@/hooks/use-stores';
import { TICK_MS } from '@/services/stores/view';

/** The open app, and the upkeep that runs for as long as it does. */
export function Session(): ReactNode {
  const { view } = useStores();

  usePremiumUpkeep();
  useReminderTaps();
  useLaunchAndResume(view.tick);
  useEffect(() => {
    const timer = setInterval(view.tick, TICK_MS);
    return () => clearInterval(timer);
  }, [view]);

  return (
    <RatioGate>
      <Navigator />
    </RatioGate>
  );
}
