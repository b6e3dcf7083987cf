import { z } from 'zod';

const amount = z.number().nonnegative();
const optionalAmount = amount.nullable();

/** Values per 100 g. `carbs` is available carbohydrate by weight; null means unknown. */
export const nutrientsSchema = z.object({
  kcal: optionalAmount,
  carbs: amount.max(100),
  sugars: optionalAmount,
  protein: optionalAmount,
  fat: optionalAmount,
  satFat: optionalAmount,
  fibre: optionalAmount,
  sodiumMg: optionalAmount,
  cholesterolMg: optionalAmount,
});

export type Nutrients = z.infer<typeof nutrientsSchema>;
export type NutrientKey = keyof Nutrients;

export const NUTRIENT_KEYS: readonly NutrientKey[] = nutrientsSchema.keyof().options;

export const REFERENCE_INTAKES: Record<NutrientKey, { amount: number; unit: 'kcal' | 'g' | 'mg' }> =
  {
    kcal: { amount: 2000, unit: 'kcal' },
    carbs: { amount: 260, unit: 'g' },
    sugars: { amount: 90, unit: 'g' },
    protein: { amount: 50, unit: 'g' },
    fat: { amount: 70, unit: 'g' },
    satFat: { amount: 20, unit: 'g' },
    fibre: { amount: 30, unit: 'g' },
    sodiumMg: { amount: 2400, unit: 'mg' },
    cholesterolMg: { amount: 300, unit: 'mg' },
  };

export function byNutrient<T>(valueOf: (key: NutrientKey) => T): Record<NutrientKey, T> {
  return Object.fromEntries(NUTRIENT_KEYS.map((key) => [key, valueOf(key)])) as Record<
    NutrientKey,
    T
  >;
}

export function carbsAlone(carbs: number): Nutrients {
  return { ...byNutrient(() => null), carbs };
}

export function referencePercent(key: NutrientKey, value: number): number {
  return Math.round((value / REFERENCE_INTAKES[key].amount) * 100);
}
