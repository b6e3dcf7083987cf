import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { FoodRow } from '@/components/food-row';
import { SearchField } from '@/components/search-field';
import { EmptyState } from '@/components/ui/empty-state';
import { NotReady } from '@/components/ui/not-ready';
import { GAP } from '@/constants/layout';
import { fullName } from '@/domain/amount-input';
import type { Food } from '@/domain/food';
import type { Loading } from '@/hooks/loading';
import { carbsLine } from '@/services/carbs-line';

/** A search field over the foods that it found. */
export function FoodFinder({
  foods,
  onOpen,
  onQuery,
  query,
  state,
}: {
  foods: Food[];
  onOpen: (food: Food) => void;
  onQuery: (query: string) => void;
  query: string;
  state: Loading<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlatList<Food>>(null);
  useEffect(() => list.current?.scrollToOffset({ animated: false, offset: 0 }), [query]);
  return (
    <>
      <SearchField onChange={onQuery} value={query} />
      <FlatList
        contentContainerStyle={styles.list}
        data={foods}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          state.status === 'ready' ? (
            <EmptyState icon="search-off" text={t('myFoods.noneHint')} title={t('search.none')} />
          ) : (
            <NotReady state={state} />
          )
        }
        ref={list}
        renderItem={({ item }) => (
          <FoodRow details={[carbsLine(item)]} name={fullName(item)} onPress={() => onOpen(item)} />
        )}
        windowSize={5}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingBottom: GAP },
});
