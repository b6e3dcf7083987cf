import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { type Day, dayOf, MINUTE_MS } from '@/domain/dates';
import { isPremiumAt } from '@/domain/entitlement';
import type { Entry } from '@/domain/entry';
import type { Settings } from '@/services/storage/settings';
import type { Stores } from '@/services/stores';
import type { DataState } from '@/services/stores/data';
import type { PlateItem } from '@/services/stores/plate';
import type { ViewState } from '@/services/stores/view';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('The stores are not open yet');
  return stores;
}

export function useData<T>(select: (state: DataState) => T): T {
  return useStore(useStores().data.store, select);
}

export function useView<T>(select: (state: ViewState) => T): T {
  return useStore(useStores().view.store, select);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useData((state) => state.settings[key]);
}

/** For screens that the navigator shows only after setup. */
export function useSetUp<Key extends 'profile' | 'ratios'>(key: Key): NonNullable<Settings[Key]> {
  const value = useSetting(key);
  if (!value) throw new Error('Setup is not finished');
  return value;
}

export function useToday(): Day {
  return useView((state) => dayOf(new Date(state.now)));
}

/** The time, renewed every `stepMs`. */
export function useNow(stepMs = MINUTE_MS): Date {
  const now = useView((state) => Math.floor(state.now / stepMs) * stepMs);
  return useMemo(() => new Date(now), [now]);
}

export function useIsPremium(): boolean {
  const entitlement = useSetting('entitlement');
  // The last tick can be older than a check made on resume, which would then look future-dated.
  return useView(() => isPremiumAt(entitlement, new Date()));
}

export function useIsSetUp(): boolean {
  return useData(
    ({ history, settings }) => Boolean(settings.profile && settings.ratios) && history.length > 0,
  );
}

export function usePlateItems(): PlateItem[] {
  return useStore(useStores().plate.store, (state) => state.items);
}

/** The latest save, if it is one of `entries`. */
export function useSavedAmong(entries: readonly Entry[]): Entry | null {
  return useView(({ saved }) => (entries.some(({ id }) => id === saved?.id) ? saved : null));
}
