import { z } from 'zod';

import { gramsField, nameField, optionalNameField } from '@/domain/fields';
import {
  type Food,
  foodSchema,
  type Portion,
  SERVING_ID,
  UNWEIGHED_SERVING_ID,
} from '@/domain/food';
import {
  labelForm,
  labelNutrients,
  labelPortions,
  labelSchema,
  usLabelCarbs,
} from '@/domain/label';
import { recipeForm, recipeNutrients, recipePortions, recipeSchema } from '@/domain/recipe';

export const customFoodSchema = foodSchema.extend({
  /** What the person typed, from which the figures per 100 g were worked out. */
  definition: z.discriminatedUnion('kind', [
    labelSchema.extend({ kind: z.literal('label') }),
    recipeSchema.extend({ kind: z.literal('recipe') }),
  ]),
  createdAt: z.number(),
});

export type CustomFood = z.infer<typeof customFoodSchema>;
/** All that the person decides. `portions` are the typed ones, without the definition's serving. */
export type FoodDraft = Pick<
  CustomFood,
  'name' | 'brand' | 'isAlcohol' | 'portions' | 'definition'
>;
type PortionInput = Record<keyof Portion, string>;

export function customFoodOf(
  draft: FoodDraft,
  { createdAt, id }: Pick<CustomFood, 'id' | 'createdAt'>,
  servingWord: string,
): CustomFood {
  const { definition } = draft;
  const isLabel = definition.kind === 'label';
  const serving = isLabel
    ? labelPortions(definition, servingWord)
    : recipePortions(definition, servingWord);
  return {
    ...draft,
    id,
    createdAt,
    source: 'custom',
    nutrients: isLabel ? labelNutrients(definition) : recipeNutrients(definition),
    portions: [...serving, ...draft.portions],
    usLabelCarbs: isLabel ? usLabelCarbs(definition) : null,
  };
}

export function typedPortions(food: Food): Portion[] {
  return food.portions.filter(({ id }) => id !== SERVING_ID);
}

/**
 * A recipe without a cooked weight, which a weighed plate would give a wrong dose for. The portion
 * carries the mark, so that an entry still has it once its recipe is changed or gone.
 */
export function isPortionsOnly(food: { portions: readonly Portion[] }): boolean {
  return food.portions.some(({ id }) => id === UNWEIGHED_SERVING_ID);
}

/** A row left wholly blank is no portion. */
const portionsForm = z
  .array(
    z
      .custom<PortionInput>()
      .transform((row) => (`${row.label}${row.grams}`.trim() === '' ? null : row))
      .pipe(z.object({ id: z.string(), label: nameField, grams: gramsField }).nullable()),
  )
  .transform((rows) => rows.filter((row) => row !== null));

export const labelFoodForm = z
  .object({
    name: nameField,
    brand: optionalNameField.transform((brand) => brand || null),
    isAlcohol: z.boolean(),
    label: labelForm,
    portions: portionsForm,
  })
  .transform(({ label, ...food }): FoodDraft => ({
    ...food,
    definition: { kind: 'label', ...label },
  }));

export const recipeFoodForm = z
  .object({ name: nameField, isAlcohol: z.boolean(), recipe: recipeForm })
  .transform(({ recipe, ...food }): FoodDraft => ({
    ...food,
    brand: null,
    portions: [],
    definition: { kind: 'recipe', ...recipe },
  }));
