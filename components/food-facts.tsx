import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NutrientList } from '@/components/nutrient-list';
import { isPortionsOnly } from '@/domain/custom-food';
import type { Food } from '@/domain/food';
import { totalsOf } from '@/domain/totals';

/** A food's nutrients per 100 g, or per serving for a dish that was never weighed. */
export function FoodFacts({
  nutrients,
  portions,
}: Pick<Food, 'nutrients' | 'portions'>): ReactNode {
  const { t } = useTranslation();
  const isPerServing = isPortionsOnly({ portions });
  return (
    <NutrientList
      title={t(isPerServing ? 'food.perServing' : 'food.per100')}
      totals={totalsOf([
        { grams: isPerServing ? portions[0].grams : 100, nutrientsSnapshot: nutrients },
      ])}
    />
  );
}
