import { z } from 'zod';

import { nutrientsSchema } from '@/domain/nutrients';

/** `grams` is the weight of one of `label`, which reads after a count: "2 × medium". */
const portionSchema = z.object({ id: z.string(), label: z.string(), grams: z.number().positive() });

export const foodSchema = z.object({
  id: z.string().min(1),
  source: z.enum(['archive', 'custom']),
  name: z.string().min(1),
  brand: z.string().nullable(),
  nutrients: nutrientsSchema,
  /** The most ordinary portion comes first. */
  portions: z.array(portionSchema),
  isAlcohol: z.boolean(),
  /** Carbohydrate per 100 g with fibre included, where the figures came in that form. */
  usLabelCarbs: z.number().nullable(),
});

export type Portion = z.infer<typeof portionSchema>;
export type Food = z.infer<typeof foodSchema>;

/** The portion that a per-serving label or a weighed recipe yields. */
export const SERVING_ID = 'serving';
/** A serving of a dish that was never weighed. Its grams are a share of the raw ingredients. */
export const UNWEIGHED_SERVING_ID = 'unweighed-serving';

export type FoodOrigin = 'fndds' | 'sr' | 'cofid' | 'ciqual' | 'custom';

export function originOf(foodId: string): FoodOrigin {
  return foodId.slice(0, foodId.indexOf(':')) as FoodOrigin;
}
