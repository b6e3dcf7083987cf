import type Fraction from 'fraction.js';
import { z } from 'zod';

import { daySchema, timeSchema } from '@/domain/dates';
import { exact, exactSum } from '@/domain/exact';
import { MAX_GRAMS } from '@/domain/fields';
import { carbsAlone, nutrientsSchema } from '@/domain/nutrients';
import { ratioSchema } from '@/domain/ratios';
import { slotSchema } from '@/domain/slots';

/** What was eaten and how much, with all that is needed to show it once its food is gone. */
export const servingSchema = z.object({
  /** Null for carbohydrate logged without a food. */
  foodId: z.string().nullable(),
  /** Empty for carbohydrate logged without a name. */
  foodNameSnapshot: z.string(),
  nutrientsSnapshot: nutrientsSchema,
  isAlcohol: z.boolean(),
  grams: z.number().positive().max(MAX_GRAMS),
  portionId: z.string().nullable(),
  portionLabel: z.string().nullable(),
  portionCount: z.number().positive().nullable(),
});

export const entrySchema = z.object({
  id: z.string().min(1),
  date: daySchema,
  slot: slotSchema,
  time: timeSchema,
  /** Eaten to treat a low: outside the slots, and never dosed. */
  isLow: z.boolean(),
  ...servingSchema.shape,
  ratioUsed: ratioSchema,
  /** The recorded dose that covered this food. */
  doseId: z.string().nullable(),
  /** The entry's carbohydrate and its sitting's units when the person confirmed them. */
  confirmed: z.object({ carbs: z.number(), units: z.number() }).nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
});

/** Insulin really taken. `time` is its sitting's, and `carbs` is what it was taken for. */
export const doseRecordSchema = z.object({
  id: z.string().min(1),
  date: daySchema,
  slot: slotSchema,
  time: timeSchema,
  units: z.number().nonnegative(),
  carbs: z.number().nonnegative(),
  createdAt: z.number(),
});

export const savedMealSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  servings: z.array(servingSchema).min(1),
  createdAt: z.number(),
});

export type Serving = z.infer<typeof servingSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type DoseRecord = z.infer<typeof doseRecordSchema>;
export type SavedMeal = z.infer<typeof savedMealSchema>;
export type Placement = Pick<Entry, 'date' | 'slot' | 'time' | 'isLow'>;
/** With an `id` it changes that entry; without, it adds one. */
export type EntryDraft = Serving & Placement & { id?: string };
/** The entries and recorded doses of one day or of several. */
export type Log = { entries: Entry[]; doses: DoseRecord[] };
export type Weighed = { grams: number; nutrientsSnapshot: { carbs: number } };

export function exactCarbs(items: readonly Weighed[]): Fraction {
  return exactSum(
    items.map((item) => exact(item.nutrientsSnapshot.carbs).mul(exact(item.grams))),
  ).div(100);
}

export function carbsOf(items: readonly Weighed[]): number {
  return exactCarbs(items).valueOf();
}

/** Leaves out where, when and how an entry was dosed, so that a copy carries none of it. */
export function servingOf(entry: Serving): Serving {
  return servingSchema.parse(entry);
}

export function carbsOnlyServing(name: string, grams: number, carbsPer100 = 100): Serving {
  return {
    foodId: null,
    foodNameSnapshot: name,
    nutrientsSnapshot: carbsAlone(carbsPer100),
    isAlcohol: false,
    grams,
    portionId: null,
    portionLabel: null,
    portionCount: null,
  };
}

/** Whether `grams` are grams of carbohydrate and not the weight of a food. */
export function isBareCarbs(serving: Pick<Serving, 'foodId' | 'nutrientsSnapshot'>): boolean {
  return serving.foodId === null && serving.nutrientsSnapshot.carbs === 100;
}
