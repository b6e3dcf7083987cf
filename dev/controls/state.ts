import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Plan } from '@/domain/entitlement';
import type { DailyNotice } from '@/services/ports/reminders';

export const STORE_MODES = ['Working', 'Slow', 'Offline', 'Cancelling', 'Pending'] as const;
export const PERMISSION_MODES = ['Will allow', 'Will refuse', 'Allowed', 'Denied'] as const;

type Outside = {
  plan: Plan | null;
  store: (typeof STORE_MODES)[number];
  permission: (typeof PERMISSION_MODES)[number];
  isExact: boolean;
  isAdBroken: boolean;
  scheduled: DailyNotice[];
};

/** What the store and the phone would know. Like them, it outlives a reload. */
export const useOutside = create<Outside>()(
  persist(
    (): Outside => ({
      plan: null,
      store: 'Working',
      permission: 'Will allow',
      isExact: true,
      isAdBroken: false,
      scheduled: [],
    }),
    { name: 'dev.outside', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export const usePanel = create(() => ({ isOpen: false }));

/** The panel also stands in for the phone's settings and the store's own pages. */
export async function openPanel(): Promise<void> {
  usePanel.setState({ isOpen: true });
}
