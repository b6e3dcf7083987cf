import { t } from 'i18next';

import { isPortionsOnly } from '@/domain/custom-food';
import { carbsOf } from '@/domain/entry';
import type { Food } from '@/domain/food';
import { formatGrams } from '@/services/format';

type Figures = Pick<Food, 'nutrients' | 'portions'>;

export function servingCarbsLine({ nutrients, portions: [{ grams }] }: Figures): string {
  const carbs = carbsOf([{ grams, nutrientsSnapshot: nutrients }]);
  return t('myFoods.perServing', { grams: formatGrams(carbs) });
}

/** Carbohydrate per 100 g, or per serving where the dish was never weighed. */
export function carbsLine(food: Figures): string {
  return isPortionsOnly(food)
    ? servingCarbsLine(food)
    : t('food.carbsPer100', { grams: formatGrams(food.nutrients.carbs) });
}
