import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EditFoodButton } from '@/app/custom-foods/edit-food-button';
import { ServingPage } from '@/app/entries/serving-page';
import type { ScreenProps } from '@/app/routes';
import { AmountFields, amountInputOf } from '@/components/amount-fields';
import { FoodFacts } from '@/components/food-facts';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SaveFailure } from '@/components/ui/notice';
import { PendingPage } from '@/components/ui/pending-page';
import { Heading, Text } from '@/components/ui/text';
import { fullName, servingForm, snapshotOf, usualAmount } from '@/domain/amount-input';
import { originOf } from '@/domain/food';
import { useAction } from '@/hooks/use-action';
import { useStored } from '@/hooks/use-stored';
import { usePlateItems, useStores } from '@/hooks/use-stores';
import { carbsLine } from '@/services/carbs-line';
import { formatGrams } from '@/services/format';
import type { Sql } from '@/services/ports/storage';
import { readFamiliar, readUsualFoods, type UsualFood } from '@/services/storage/food-reads';
import { favouriteTable } from '@/services/storage/tables';

async function readCard(
  sql: Sql,
  foodId: string,
): Promise<(UsualFood & { isFavourite: boolean; hasAmount: boolean }) | null> {
  const usual = (await readUsualFoods(sql, [foodId])).at(0);
  if (!usual) return null;
  return {
    ...usual,
    hasAmount: usual.food.portions.length > 0 || (await readFamiliar(sql, [foodId])).size > 0,
    isFavourite: (await favouriteTable.find(sql, foodId)) !== null,
  };
}

export default function FoodCardScreen({ route }: ScreenProps<'FoodCard'>): ReactNode {
  const { t } = useTranslation();
  const { foodId, ...destination } = route.params;
  const { pantry } = useStores();
  const ticked = usePlateItems().find(({ id }) => id === foodId)?.servings[0];
  const card = useStored(useCallback((sql: Sql) => readCard(sql, foodId), [foodId]));
  const starring = useAction();
  if (!card.value)
    return <PendingPage missing={t('food.missing')} state={card} title={t('food.title')} />;

  const { amount, food, hasAmount, isFavourite } = card.value;
  // With no portion and no history, any prefilled weight would show a dose for a guess.
  const usual = hasAmount ? amountInputOf(amount) : { portionId: null, quantity: '' };
  const origin = originOf(food.id);
  return (
    <ServingPage
      corner={
        <IconButton
          icon={isFavourite ? 'star' : 'star-border'}
          kind="tinted"
          label={t(isFavourite ? 'food.unstar' : 'food.star')}
          onPress={() => starring.run(() => pantry.setFavourite(food.id, !isFavourite))}
        />
      }
      destination={destination}
      initialValues={ticked ? amountInputOf(usualAmount(food, ticked)) : usual}
      // The form starts again if an edit takes away the portion that it was counting.
      key={food.portions.map(({ id }) => id).join()}
      plateId={food.id}
      renderFields={(form) => (
        <>
          <SaveFailure hasFailed={starring.hasFailed} />
          <AmountFields form={form} portions={food.portions} />
        </>
      )}
      schema={servingForm(snapshotOf(food), food.portions)}
      subtitle={`${carbsLine(food)} · ${t(`origins.${origin}.name`)}`}
      title={fullName(food)}>
      <FoodFacts nutrients={food.nutrients} portions={food.portions} />
      <Card>
        <Heading variant="strong">
          {t('food.source', { name: t(`origins.${origin}.name`) })}
        </Heading>
        <Text>{t('food.basis')}</Text>
        {food.usLabelCarbs === null ? null : (
          <Text>{t('food.usLabel', { grams: formatGrams(food.usLabelCarbs) })}</Text>
        )}
        {origin === 'custom' ? <EditFoodButton foodId={food.id} /> : null}
      </Card>
    </ServingPage>
  );
}
