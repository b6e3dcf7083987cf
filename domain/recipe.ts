import type Fraction from 'fraction.js';
import { z } from 'zod';

import { type Serving, servingSchema } from '@/domain/entry';
import { exact, exactSum } from '@/domain/exact';
import { MAX_GRAMS, optionalNumberField, refuse } from '@/domain/fields';
import { type Portion, SERVING_ID, UNWEIGHED_SERVING_ID } from '@/domain/food';
import { MACRONUTRIENTS } from '@/domain/label';
import { byNutrient, type NutrientKey, type Nutrients } from '@/domain/nutrients';

/** At least one of `cookedGrams` and `servings` is known. */
export const recipeSchema = z.object({
  ingredients: z.array(servingSchema).min(1),
  cookedGrams: z.number().positive().nullable(),
  servings: z.number().positive().nullable(),
});

export type Recipe = z.infer<typeof recipeSchema>;
export type RecipeInput = { ingredients: Serving[]; cookedGrams: string; servings: string };

const COOKED_GRAMS_RANGE = { above: 0, max: 50_000 };
const SERVINGS_RANGE = { min: 1, max: 200 };

export function rawGrams(ingredients: readonly Serving[]): Fraction {
  return exactSum(ingredients.map(({ grams }) => exact(grams)));
}

export function isLacking(ingredients: readonly Serving[], key: NutrientKey): boolean {
  return ingredients.some(({ nutrientsSnapshot }) => nutrientsSnapshot[key] === null);
}

function dishGrams({ cookedGrams, ingredients }: Recipe): Fraction {
  return cookedGrams === null ? rawGrams(ingredients) : exact(cookedGrams);
}

function knownAmount({ ingredients }: Recipe, key: NutrientKey): Fraction {
  return exactSum(
    ingredients.map((part) => exact(part.nutrientsSnapshot[key] ?? 0).mul(exact(part.grams))),
  ).div(100);
}

/** A nutrient that any ingredient lacks is unknown for the dish: a part sum would pass as whole. */
export function recipeNutrients(recipe: Recipe): Nutrients {
  const weight = dishGrams(recipe);
  const per100 = (key: NutrientKey): number =>
    knownAmount(recipe, key).mul(100).div(weight).valueOf();
  return {
    ...byNutrient((key) => (isLacking(recipe.ingredients, key) ? null : per100(key))),
    carbs: per100('carbs'),
  };
}

export function recipePortions(recipe: Recipe, servingWord: string): Portion[] {
  if (recipe.servings === null) return [];
  const id = recipe.cookedGrams === null ? UNWEIGHED_SERVING_ID : SERVING_ID;
  const grams = dishGrams(recipe).div(exact(recipe.servings)).valueOf();
  return [{ id, label: servingWord, grams }];
}

export const recipeForm: z.ZodType<Recipe, RecipeInput> = z
  .object({
    ingredients: z.custom<Serving[]>().refine((parts) => parts.length > 0, 'noIngredients'),
    cookedGrams: optionalNumberField(COOKED_GRAMS_RANGE),
    servings: optionalNumberField(SERVINGS_RANGE),
  })
  .transform((recipe, context) => {
    const { cookedGrams, servings } = recipe;
    if (cookedGrams === null && servings === null)
      return refuse(context, 'noYield', { path: ['cookedGrams'] });
    const macros = exactSum(MACRONUTRIENTS.map((key) => knownAmount(recipe, key)));
    if (cookedGrams !== null && macros.gt(exact(cookedGrams)))
      return refuse(context, 'dishTooLight', {
        params: { total: macros.ceil().valueOf() },
        path: ['cookedGrams'],
      });
    if (servings !== null && dishGrams(recipe).div(exact(servings)).gt(MAX_GRAMS))
      return refuse(context, 'servingTooHeavy', { params: { max: MAX_GRAMS }, path: ['servings'] });
    return recipe;
  });
