import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UndoBar } from '@/app/entries/undo-bar';
import type { ScreenProps } from '@/app/routes';
import { FoodFinder } from '@/components/food-finder';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import type { CustomFood } from '@/domain/custom-food';
import { useStored } from '@/hooks/use-stored';
import { useIsPremium } from '@/hooks/use-stores';
import { filterFoods } from '@/services/archive';
import type { Sql } from '@/services/ports/storage';
import type { Rows } from '@/services/storage/table';
import { customFoodTable } from '@/services/storage/tables';

const WAYS_TO_CREATE = [
  { icon: 'add', kind: 'primary', route: 'CustomFood', text: 'myFoods.newFood' },
  { icon: 'soup-kitchen', kind: 'tinted', route: 'Recipe', text: 'myFoods.newRecipe' },
] as const;

function readOwnFoods(sql: Sql): Promise<Rows<CustomFood>> {
  return customFoodTable.select(sql, 'ORDER BY name COLLATE NOCASE');
}

export default function MyFoodsScreen({ navigation }: ScreenProps<'MyFoods'>): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const own = useStored(readOwnFoods);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const foods = useMemo(() => filterFoods(own.value?.items ?? [], query), [own.value, query]);
  const count = own.value?.items.length;
  const unreadable = own.value?.unreadable.length;

  return (
    <Page
      action={
        <Row gap={8} isWrapping>
          {WAYS_TO_CREATE.map(({ icon, kind, route, text }) => (
            <View key={route} style={styles.way}>
              <Button
                icon={isPremium ? icon : 'lock-outline'}
                isCompact
                kind={kind}
                label={t(text)}
                onPress={() => navigation.navigate(route)}
                spokenLabel={isPremium ? undefined : t('common.locked', { label: t(text) })}
              />
            </View>
          ))}
        </Row>
      }
      banner={<UndoBar />}
      isList={count !== 0}
      subtitle={count ? t('myFoods.count', { count }) : undefined}
      title={t('myFoods.title')}>
      {unreadable ? (
        <Notice text={t('myFoods.unreadable', { count: unreadable })} tone="danger" />
      ) : null}
      {count === 0 ? (
        <EmptyState
          icon="restaurant-menu"
          text={t('myFoods.empty')}
          title={t('myFoods.emptyTitle')}
        />
      ) : (
        <FoodFinder
          foods={foods}
          onOpen={({ id }) => navigation.navigate('CustomFood', { id })}
          onQuery={setTyped}
          query={typed}
          state={own}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  way: { flexGrow: 1, maxWidth: '100%' },
});
