import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { MealSheet } from '@/app/foods/meal-sheet';
import {
  FOOD_TABS,
  type FoodTab,
  type Offer,
  offerDetails,
  type OfferLine,
  offerLines,
  readAtHand,
} from '@/app/foods/offers';
import type { Destination, Navigation } from '@/app/routes';
import { FoodRow } from '@/components/food-row';
import { SearchField } from '@/components/search-field';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { NotReady } from '@/components/ui/not-ready';
import { Heading } from '@/components/ui/text';
import { ViewSwitch } from '@/components/ui/view-switch';
import { GAP } from '@/constants/layout';
import type { SavedMeal } from '@/domain/entry';
import { useFoodSearch } from '@/hooks/use-food-search';
import { useStored } from '@/hooks/use-stored';
import { useIsPremium, usePlateItems, useStores } from '@/hooks/use-stores';

export function OfferList({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const isPremium = useIsPremium();
  const list = useRef<FlatList<OfferLine>>(null);
  const [typed, setTyped] = useState('');
  const [chosenTab, setChosenTab] = useState<FoodTab | null>(null);
  const [hasFocused, setHasFocused] = useState(false);
  const [meal, setMeal] = useState<SavedMeal | null>(null);
  const query = useDeferredValue(typed).trim();

  const atHand = useStored(readAtHand);
  const isNewcomer = atHand.value?.recent.length === 0 && atHand.value.meals.length === 0;
  const tab = chosenTab ?? (isNewcomer ? 'all' : 'recent');
  const found = useFoodSearch(query, hasFocused || query !== '' || tab === 'all');
  const lines = atHand.value ? offerLines(tab, query, atHand.value, found.value ?? []) : [];
  const pending = [atHand, found].find((state) => state.status !== 'ready');

  useEffect(() => list.current?.scrollToOffset({ animated: false, offset: 0 }), [query, tab]);

  function open(offer: Offer): void {
    if (offer.kind === 'meal') setMeal(offer.meal);
    else navigation.navigate('FoodCard', { ...destination, foodId: offer.id });
  }

  const empty =
    query === '' && tab !== 'all' ? (
      <EmptyState
        icon={tab === 'recent' ? 'history' : 'star-border'}
        text={t(`search.empty.${tab}`)}
      />
    ) : (
      <EmptyState icon="search-off" text={t('search.noneHint')} title={t('search.none')}>
        {isPremium ? (
          <Button
            isCompact
            label={t('search.createThis')}
            onPress={() => navigation.navigate('CustomFood', { ...destination, name: query })}
          />
        ) : null}
      </EmptyState>
    );

  return (
    <>
      <SearchField onChange={setTyped} onFocus={() => setHasFocused(true)} value={typed} />
      <FlatList
        contentContainerStyle={styles.list}
        data={lines}
        initialNumToRender={8}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={pending ? null : empty}
        ListFooterComponent={pending ? <NotReady state={pending} /> : null}
        ListHeaderComponent={
          <ViewSwitch
            label={t('search.lists')}
            labelOf={(name) => t(`search.tabs.${name}`)}
            onChange={setChosenTab}
            options={FOOD_TABS}
            value={tab}
          />
        }
        ListHeaderComponentStyle={styles.tabs}
        onScrollBeginDrag={Keyboard.dismiss}
        ref={list}
        renderItem={({ item }) =>
          item.kind === 'heading' ? (
            <Heading variant="label">{t('search.fromAll')}</Heading>
          ) : (
            <OfferRow offer={item} onOpen={() => open(item)} />
          )
        }
        windowSize={3}
      />
      {meal ? <MealSheet meal={meal} onClose={() => setMeal(null)} /> : null}
    </>
  );
}

function OfferRow({ offer, onOpen }: { offer: Offer; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const { plate } = useStores();
  const ticked = usePlateItems().find(({ id }) => id === offer.id);
  const onToggle = (): void => {
    Keyboard.dismiss();
    if (ticked) plate.remove(offer.id);
    else plate.put(offer);
  };
  const isMeal = offer.kind === 'meal';
  return (
    <FoodRow
      details={offerDetails(offer, (ticked ?? offer).servings)}
      name={offer.name}
      onPress={isMeal ? onToggle : onOpen}
      tick={{ isOn: Boolean(ticked), onToggle }}>
      {isMeal ? (
        <IconButton icon="edit" label={t('meals.edit', { name: offer.name })} onPress={onOpen} />
      ) : null}
    </FoodRow>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingBottom: GAP },
  tabs: { marginBottom: 6 },
});
