import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountFields, amountInputOf } from '@/components/amount-fields';
import { FoodFinder } from '@/components/food-finder';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { CARD_PADDING, GAP } from '@/constants/layout';
import { servingForm, snapshotOf, usualAmount } from '@/domain/amount-input';
import { carbsOf, type Serving } from '@/domain/entry';
import type { Food, Portion } from '@/domain/food';
import { useFoodSearch } from '@/hooks/use-food-search';
import { useForm } from '@/hooks/use-form';
import { formatNutrient, servingName } from '@/services/format';

type Choosing = { onClose: () => void; onPut: (serving: Serving) => void };

/** Takes the recipe's place on screen, so going back returns to the recipe. */
export function IngredientSearch({
  onClose,
  onPut,
  recipeId,
}: Choosing & { recipeId?: string }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Food | null>(null);
  const found = useFoodSearch(useDeferredValue(query).trim());
  usePreventRemove(true, onClose);
  return (
    <Page isList title={t('recipe.add')}>
      <FoodFinder
        foods={(found.value ?? []).map(({ food }) => food).filter(({ id }) => id !== recipeId)}
        onOpen={setChosen}
        onQuery={setQuery}
        query={query}
        state={found}
      />
      {chosen ? (
        <IngredientSheet
          onClose={() => setChosen(null)}
          onPut={onPut}
          portions={chosen.portions}
          serving={{ ...snapshotOf(chosen), ...usualAmount(chosen, null) }}
        />
      ) : null}
    </Page>
  );
}

export function IngredientSheet({
  onClose,
  onPut,
  onRemove,
  portions,
  serving,
}: Choosing & { onRemove?: () => void; portions: Portion[]; serving: Serving }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: amountInputOf(serving),
    schema: servingForm(serving, portions),
    onSubmit: async (measured) => onPut(measured),
  });
  return (
    <Sheet onClose={onClose} title={servingName(serving)}>
      <View style={styles.flush}>
        <AmountFields form={form} portions={portions} />
      </View>
      <Row isSpread>
        <Text variant="label">{t('nutrients.carbs')}</Text>
        <Text isFigure variant="strong">
          {formatNutrient('carbs', form.parsed && carbsOf([form.parsed]))}
        </Text>
      </Row>
      <SubmitButton form={form} label={t('recipe.put')} />
      {onRemove ? <Button kind="danger" label={t('recipe.remove')} onPress={onRemove} /> : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -CARD_PADDING, marginVertical: -GAP },
});
