import { createStore, type StoreApi } from 'zustand/vanilla';

import { replacing } from '@/domain/drafts';
import type { Serving } from '@/domain/entry';

/** A ticked food or saved meal, under that food's or meal's id. */
export type PlateItem = { id: string; name: string; servings: Serving[] };

/** What is ticked during one visit to Add food. Nothing here is stored. */
export type Plate = {
  store: StoreApi<{ items: PlateItem[] }>;
  put: (item: PlateItem) => void;
  remove: (id: string) => void;
  clear: () => void;
};

export function createPlate(): Plate {
  const store: Plate['store'] = createStore<{ items: PlateItem[] }>(() => ({ items: [] }));
  return {
    store,
    put: (item) => store.setState(({ items }) => ({ items: replacing(items, [item]) })),
    remove: (id) =>
      store.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) })),
    clear: () => store.setState({ items: [] }),
  };
}
