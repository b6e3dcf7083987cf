import fc from 'fast-check';

import { servingForm, snapshotOf } from '@/domain/amount-input';
import {
  customFoodOf,
  customFoodSchema,
  isPortionsOnly,
  labelFoodForm,
  recipeFoodForm,
  typedPortions,
} from '@/domain/custom-food';
import { carbsOnlyServing, exactCarbs } from '@/domain/entry';
import { blankLabel } from '@/domain/label';
import { carbsAlone } from '@/domain/nutrients';
import { problemsOf } from '@/test/helpers/problems';

const saved = (draft) =>
  customFoodSchema.parse(customFoodOf(draft, { id: 'custom:a', createdAt: 1 }, 'serving'));
const eaten = (food, quantity, portionId = null) =>
  exactCarbs([
    servingForm(snapshotOf(food), food.portions).parse({ portionId, quantity }),
  ]).toFraction();

describe('a food from its label', () => {
  const input = (portions) => ({
    name: 'Rice cakes',
    brand: ' ',
    isAlcohol: false,
    label: { ...blankLabel('GB'), basis: 'serving', servingGrams: '30', carbs: '25' },
    portions,
  });

  test('leads with its serving, keeps typed portions and drops blank rows', () => {
    const rows = [
      { id: 'a', label: '', grams: ' ' },
      { id: 'b', label: 'cake', grams: '7,5' },
    ];
    const food = saved(labelFoodForm.parse(input(rows)));
    expect(food.brand).toBeNull();
    expect(eaten(food, '1', food.portions[0].id)).toBe('25');
    expect(typedPortions(food)).toEqual([{ id: 'b', label: 'cake', grams: 7.5 }]);
    expect(isPortionsOnly(food)).toBe(false);
  });

  test('refuses half a portion', () => {
    const rows = [
      { id: 'a', label: 'cake', grams: '' },
      { id: 'b', label: '', grams: '9' },
    ];
    expect(problemsOf(labelFoodForm, input(rows))).toEqual({
      'portions.0.grams': 'empty',
      'portions.1.label': 'nameMissing',
    });
  });
});

describe('a recipe', () => {
  const part = (grams, carbs, others = {}) => ({
    ...carbsOnlyServing('Part', grams),
    nutrientsSnapshot: { ...carbsAlone(carbs), ...others },
  });
  const ingredients = [part(500, 78, { fat: 1, protein: 8 }), part(200, 5, { protein: 2 })];
  const input = (fields) => ({
    name: 'Pilaf',
    isAlcohol: false,
    recipe: { ingredients, cookedGrams: '', servings: '', ...fields },
  });
  const dish = (fields) => saved(recipeFoodForm.parse(input(fields)));

  test('400 g of carbohydrate in a 2000 g pot makes a 320 g plate 64 g', () => {
    expect(eaten(dish({ cookedGrams: '2000' }), '320')).toBe('64');
  });

  test('is logged by weight only if it was weighed', () => {
    expect(isPortionsOnly(dish({ servings: '4' }))).toBe(true);
    const weighed = dish({ cookedGrams: '2000', servings: '4' });
    expect(isPortionsOnly(weighed)).toBe(false);
    expect(weighed.portions).toMatchObject([{ label: 'serving', grams: 500 }]);
  });

  test('lacks a nutrient that any ingredient lacks', () => {
    expect(dish({ cookedGrams: '2000' }).nutrients).toMatchObject({ protein: 2.2, fat: null });
  });

  test.each([
    [{}, { 'recipe.cookedGrams': 'noYield' }],
    [{ cookedGrams: '448' }, { 'recipe.cookedGrams': 'dishTooLight' }],
    [{ cookedGrams: '449' }, {}],
    [{ cookedGrams: '2,000' }, { 'recipe.cookedGrams': 'ambiguous' }],
    [{ servings: '0' }, { 'recipe.servings': 'between' }],
    [{ servings: '2', ingredients: [] }, { 'recipe.ingredients': 'noIngredients' }],
    [{ cookedGrams: '6000', servings: '1' }, { 'recipe.servings': 'servingTooHeavy' }],
  ])('checks %j', (fields, problems) => {
    expect(problemsOf(recipeFoodForm, input(fields))).toEqual(problems);
  });

  test('weighed in whole grams, its servings hold exactly what went in', () => {
    const anyPart = fc
      .tuple(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 0, max: 10_000 }))
      .map(([grams, hundredths]) => part(grams, hundredths / 100));
    fc.assert(
      fc.property(
        fc.array(anyPart, { minLength: 1, maxLength: 8 }),
        fc.integer({ min: 1, max: 24 }),
        fc.option(fc.integer({ min: 4000, max: 5000 }), { freq: 2, nil: '' }),
        (parts, servings, cooked) => {
          const food = dish({
            ingredients: parts,
            servings: `${servings}`,
            cookedGrams: `${cooked}`,
          });
          expect(eaten(food, `${servings}`, food.portions[0].id)).toBe(
            exactCarbs(parts).toFraction(),
          );
        },
      ),
      { numRuns: 500, seed: 1 },
    );
  });
});
