import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { EditorPage, type EditorProps, useSaveFood } from '@/app/custom-foods/editor-page';
import { IngredientSearch, IngredientSheet } from '@/app/custom-foods/ingredients';
import { EntryRow } from '@/components/entry-row';
import { Button } from '@/components/ui/button';
import { Card, Well } from '@/components/ui/card';
import { NumberField, Problem, TextField } from '@/components/ui/field';
import { Row, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Reveal } from '@/components/ui/page-scroll';
import { Text } from '@/components/ui/text';
import { TitledCard } from '@/components/ui/titled-card';
import { portionsFor } from '@/domain/amount-input';
import { type FoodDraft, recipeFoodForm } from '@/domain/custom-food';
import { carbsOf, type Serving } from '@/domain/entry';
import { NUTRIENT_KEYS } from '@/domain/nutrients';
import {
  isLacking,
  rawGrams,
  type Recipe,
  recipeForm,
  recipeNutrients,
  recipePortions,
} from '@/domain/recipe';
import { type Form, useForm } from '@/hooks/use-form';
import { carbsLine, servingCarbsLine } from '@/services/carbs-line';
import { fieldText, formatGrams } from '@/services/format';

type Input = z.input<typeof recipeFoodForm>;

function inputOf({ food, params }: EditorProps): Input {
  const saved = food?.definition.kind === 'recipe' ? food.definition : null;
  return {
    name: food?.name ?? params.name ?? '',
    isAlcohol: food?.isAlcohol ?? false,
    recipe: {
      ingredients: saved?.ingredients ?? [],
      cookedGrams: fieldText(saved?.cookedGrams ?? null),
      servings: fieldText(saved?.servings ?? null),
    },
  };
}

export function RecipeEditor(props: EditorProps): ReactNode {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const [added, setAdded] = useState<Serving | null>(null);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const form = useForm({
    initialValues: inputOf(props),
    schema: recipeFoodForm,
    onSubmit: useSaveFood(props),
  });
  const { ingredients } = form.values.recipe;
  const problem = form.errorAt('recipe.ingredients');

  function change(next: Serving[]): void {
    form.set('recipe.ingredients', next);
    setIsSearching(false);
    setOpenIndex(null);
  }

  if (isSearching)
    return (
      <IngredientSearch
        onClose={() => setIsSearching(false)}
        onPut={(serving) => {
          change([...ingredients, serving]);
          setAdded(serving);
        }}
        recipeId={props.food?.id}
      />
    );

  return (
    <EditorPage food={props.food} form={form} kind="recipe">
      <Card>
        <TextField {...form.text('name')} label={t('ownFood.name')} />
      </Card>
      <TitledCard hint={t('recipe.ingredientsHint')} title={t('recipe.ingredients')}>
        {ingredients.length > 0 ? (
          <IngredientList ingredients={ingredients} onOpen={setOpenIndex} />
        ) : null}
        {problem ? <Problem text={problem} /> : null}
        <Reveal cue={added}>
          <Button
            icon="add"
            isCompact
            kind="tinted"
            label={t('recipe.add')}
            onPress={() => setIsSearching(true)}
          />
        </Reveal>
      </TitledCard>
      <YieldFields form={form} />
      {openIndex === null ? null : (
        <IngredientSheet
          onClose={() => setOpenIndex(null)}
          onPut={(serving) =>
            change(ingredients.map((part, at) => (at === openIndex ? serving : part)))
          }
          onRemove={() => change(ingredients.filter((_, at) => at !== openIndex))}
          portions={portionsFor(ingredients[openIndex], null)}
          serving={ingredients[openIndex]}
        />
      )}
    </EditorPage>
  );
}

function IngredientList({
  ingredients,
  onOpen,
}: {
  ingredients: Serving[];
  onOpen: (index: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const unknown = NUTRIENT_KEYS.filter((key) => isLacking(ingredients, key));
  return (
    <Stack gap={6}>
      {ingredients.map((serving, index) => (
        <EntryRow key={index} onPress={() => onOpen(index)} serving={serving} />
      ))}
      <Row isSpread testID="recipe-total">
        <Text variant="label">
          {t('recipe.rawGrams', { grams: formatGrams(rawGrams(ingredients).valueOf()) })}
        </Text>
        <Text isFigure variant="strong">
          {t('amounts.carbs', { value: formatGrams(carbsOf(ingredients)) })}
        </Text>
      </Row>
      {unknown.length > 0 ? (
        <Text variant="caption">
          {t('recipe.lacking', {
            nutrients: unknown.map((key) => t(`nutrients.${key}`)).join(', '),
          })}
        </Text>
      ) : null}
    </Stack>
  );
}

function YieldFields({ form }: { form: Form<Input, FoodDraft> }): ReactNode {
  const { t } = useTranslation();
  const recipe = recipeForm.safeParse(form.values.recipe).data;
  return (
    <TitledCard hint={t('recipe.yieldHint')} title={t('recipe.yield')}>
      <NumberField
        {...form.text('recipe.cookedGrams')}
        hint={t('recipe.cookedHint')}
        label={t('recipe.cookedGrams')}
        unit={t('units.g')}
      />
      <NumberField {...form.text('recipe.servings')} label={t('recipe.servings')} />
      {recipe ? <Outcome recipe={recipe} /> : null}
    </TitledCard>
  );
}

function Outcome({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const dish = {
    nutrients: recipeNutrients(recipe),
    portions: recipePortions(recipe, t('label.servingWord')),
  };
  const isWeighed = recipe.cookedGrams !== null;
  return (
    <>
      <Well aria-live="polite" testID="counted">
        {isWeighed ? <Text variant="strong">{carbsLine(dish)}</Text> : null}
        {recipe.servings === null ? null : <Text variant="strong">{servingCarbsLine(dish)}</Text>}
      </Well>
      {isWeighed ? null : <Notice text={t('recipe.unweighed')} tone="accent" />}
    </>
  );
}
