import { useEffect } from 'react';

import { usePorts } from '@/hooks/use-ports';
import { useLaunchAndResume } from '@/hooks/use-resume';
import { useIsPremium, useSetting, useStores } from '@/hooks/use-stores';

/** Keeps the entitlement and the phone's reminders current. No screen waits for either. */
export function usePremiumUpkeep(): void {
  const { billing } = usePorts();
  const { entitlement, reminders } = useStores();
  const isPremium = useIsPremium();
  const saved = useSetting('reminders');

  useLaunchAndResume(entitlement.check);
  useEffect(() => billing.onChange(entitlement.check), [billing, entitlement]);

  // Android repeats every 24 hours, so only scheduling afresh follows a clock change.
  useLaunchAndResume(reminders.sync);
  useEffect(() => void reminders.sync(), [isPremium, reminders, saved]);
}
