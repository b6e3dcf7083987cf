import { useEffect, useMemo } from 'react';

import { usualAmount } from '@/domain/amount-input';
import type { Loading } from '@/hooks/loading';
import { useStored } from '@/hooks/use-stored';
import { createFoodSearch, warmArchive } from '@/services/archive';
import type { Sql } from '@/services/ports/storage';
import { readFamiliar, type UsualFood } from '@/services/storage/food-reads';
import { customFoodTable, favouriteTable } from '@/services/storage/tables';

async function readSearch(sql: Sql): Promise<(query: string) => UsualFood[]> {
  const familiar = await readFamiliar(sql);
  const search = createFoodSearch({
    customFoods: (await customFoodTable.select(sql)).items,
    favouriteIds: (await favouriteTable.select(sql)).items.map(({ id }) => id),
    useCounts: Object.fromEntries([...familiar].map(([id, { uses }]) => [id, uses])),
  });
  return (query) =>
    search(query).map((food) => ({
      food,
      amount: usualAmount(food, familiar.get(food.id) ?? null),
    }));
}

const readNothing: typeof readSearch = async () => () => [];

/** The archive and the person's own foods, best match first. Nothing is read until `isWanted`. */
export function useFoodSearch(query: string, isWanted = true): Loading<UsualFood[]> {
  const search = useStored(isWanted ? readSearch : readNothing);
  const find = search.value;
  useEffect(() => {
    // The first search indexes the person's own foods, so one is run while the keyboard opens.
    if (isWanted) void warmArchive().then(() => find?.('a'));
  }, [find, isWanted]);
  const value = useMemo(() => find?.(query) ?? [], [find, query]);
  return search.status === 'ready' ? { status: 'ready', value } : search;
}
