import { openPanel, useOutside } from '@/dev/controls/state';
import type { Slot } from '@/domain/slots';
import type { Notifier, NotifierAccess } from '@/services/ports/reminders';

// As on Android, "not asked" and "refused at the prompt" look alike.
const PERMISSIONS = {
  'Will allow': 'unclear',
  'Will refuse': 'unclear',
  Allowed: 'granted',
  Denied: 'denied',
} as const;

let onTap: ((slot: Slot) => void) | null = null;

async function getAccess(): Promise<NotifierAccess> {
  const { isExact, permission } = useOutside.getState();
  return { permission: PERMISSIONS[permission], isExact };
}

export function tapReminder(slot: Slot): void {
  onTap?.(slot);
}

export const localNotifier: Notifier = {
  getAccess,
  requestAccess() {
    if (useOutside.getState().permission === 'Will allow')
      useOutside.setState({ permission: 'Allowed' });
    return getAccess();
  },
  schedule: async (scheduled) => void useOutside.setState({ scheduled }),
  openSettings: openPanel,
  openAlarmSettings: openPanel,
  onOpen(listener) {
    onTap = listener;
    return () => {
      onTap = null;
    };
  },
};
