import { type ReactNode, useEffect } from 'react';

import { Navigator } from '@/app/navigator';
import { RatioGate } from '@/app/settings/ratio-gate';
import { useLaunchAndResume } from '@/hooks/use-resume';
import { useStores } from '@/hooks/use-stores';
import { TICK_MS } from '@/services/stores/view';

/** The open app, and the upkeep that runs for as long as it does. */
export function Session(): ReactNode {
  const { view } = useStores();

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
