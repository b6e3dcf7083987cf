import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Amount, fullName, renewed, snapshotOf } from '@/domain/amount-input';
import { replacing } from '@/domain/drafts';
import type { Serving } from '@/domain/entry';
import type { Food } from '@/domain/food';

/** A ticked food or saved meal, under that food's or meal's id. */
export type PlateItem = { id: string; name: string; servings: Serving[] };

/** What is ticked during one visit to Add food. Nothing here is stored. */
export type Plate = {
  store: StoreApi<{ items: PlateItem[] }>;
  put: (item: PlateItem) => void;
  /** Gives a ticked food its new figures after an edit. */
  renew: (food: Food) => void;
  remove: (id: string) => void;
  clear: () => void;
};

export function plateItemOf(food: Food, amount: Amount): PlateItem {
  return { id: food.id, name: fullName(food), servings: [{ ...snapshotOf(food), ...amount }] };
}

export function createPlate(): Plate {
  const store: Plate['store'] = createStore<{ items: PlateItem[] }>(() => ({ items: [] }));
  return {
    store,
    put: (item) => store.setState(({ items }) => ({ items: replacing(items, [item]) })),
    renew: (food) =>
      store.setState(({ items }) => ({
        items: items.map((item) => ({
          ...item,
          servings: item.servings.map((serving) =>
            serving.foodId === food.id ? renewed(serving, food) : serving,
          ),
        })),
      })),
    remove: (id) =>
      store.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) })),
    clear: () => store.setState({ items: [] }),
  };
}
