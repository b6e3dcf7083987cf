import { z } from 'zod';

import { customFoodSchema } from '@/domain/custom-food';
import { doseRecordSchema, entrySchema, savedMealSchema } from '@/domain/entry';
import { ratioChangeSchema } from '@/domain/ratios';
import { defineTable } from '@/services/storage/table';

export const entryTable = defineTable('entries', entrySchema, {
  confirmed: 'json',
  isAlcohol: 'flag',
  isLow: 'flag',
  nutrientsSnapshot: 'json',
});
export const doseTable = defineTable('doses', doseRecordSchema);
export const ratioTable = defineTable('ratioChanges', ratioChangeSchema, { ratios: 'json' });
export const mealTable = defineTable('meals', savedMealSchema, { servings: 'json' });
export const customFoodTable = defineTable('customFoods', customFoodSchema, {
  definition: 'json',
  isAlcohol: 'flag',
  nutrients: 'json',
  portions: 'json',
});
/** `id` is the food's. */
export const favouriteTable = defineTable(
  'favourites',
  z.object({ id: z.string(), addedAt: z.number() }),
);
/** Unreadable records that could not stay in their place. `origin` names that place. */
export const setAsideTable = defineTable(
  'setAside',
  z.object({ id: z.string(), origin: z.string(), text: z.string() }),
);
