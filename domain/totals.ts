import { carbsOf, type Serving } from '@/domain/entry';
import { byNutrient, type NutrientKey } from '@/domain/nutrients';

/** `amount` is null when every food lacks the value; `lacking` counts those that do. */
export type Totals = Record<NutrientKey, { amount: number | null; lacking: number }>;

export function totalsOf(
  servings: readonly Pick<Serving, 'grams' | 'nutrientsSnapshot'>[],
): Totals {
  return byNutrient((key) => {
    if (key === 'carbs') return { amount: carbsOf(servings), lacking: 0 };
    const lacking = servings.filter((serving) => serving.nutrientsSnapshot[key] === null).length;
    const amount = servings.reduce(
      (sum, serving) => sum + ((serving.nutrientsSnapshot[key] ?? 0) * serving.grams) / 100,
      0,
    );
    return { amount: lacking > 0 && lacking === servings.length ? null : amount, lacking };
  });
}
