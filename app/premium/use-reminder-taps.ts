import { useEffect, useSyncExternalStore } from 'react';

import { navigationRef } from '@/app/navigator';
import type { Slot } from '@/domain/slots';
import { usePorts } from '@/hooks/use-ports';
import { useIsSetUp } from '@/hooks/use-stores';

const onReady = (listener: () => void): (() => void) =>
  navigationRef.addListener('ready', listener);

function openAddFood(slot: Slot): void {
  navigationRef.reset({ routes: [{ name: 'Tabs' }, { name: 'AddFood', params: { slot } }] });
}

/** The notifier holds the tap that launched the app until there are screens to open. */
export function useReminderTaps(): void {
  const { notifier } = usePorts();
  const isSetUp = useIsSetUp();
  const canOpen = useSyncExternalStore(onReady, navigationRef.isReady) && isSetUp;
  useEffect(() => (canOpen ? notifier.onOpen(openAddFood) : undefined), [canOpen, notifier]);
}
