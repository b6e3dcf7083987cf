import { z } from 'zod';

import { isPortionsOnly } from '@/domain/custom-food';
import { type Serving, servingSchema } from '@/domain/entry';
import { exact } from '@/domain/exact';
import {
  gramsField,
  MAX_GRAMS,
  PORTION_COUNT_RANGE,
  portionCountField,
  refuse,
} from '@/domain/fields';
import { type Food, type Portion, UNWEIGHED_SERVING_ID } from '@/domain/food';
import { parseTyped } from '@/domain/typed-number';

export const amountSchema = servingSchema.pick({
  grams: true,
  portionId: true,
  portionLabel: true,
  portionCount: true,
});

export type Amount = z.infer<typeof amountSchema>;
export type FoodSnapshot = Omit<Serving, keyof Amount>;
/** `quantity` counts portions when `portionId` is set, and grams otherwise. */
export type AmountInput = { portionId: string | null; quantity: string };

const PLAIN_GRAMS = 100;

function inGrams(grams: number): Amount {
  return { grams, portionId: null, portionLabel: null, portionCount: null };
}

function inPortions(portion: Portion, count: number): Amount {
  const grams = exact(portion.grams).mul(exact(count)).valueOf();
  return { grams, portionId: portion.id, portionLabel: portion.label, portionCount: count };
}

export function servingForm(
  snapshot: FoodSnapshot,
  portions: readonly Portion[],
): z.ZodType<Serving, AmountInput> {
  return z.custom<AmountInput>().transform(({ portionId, quantity }, context) => {
    const portion = portions.find(({ id }) => id === portionId);
    const typed = (portion ? portionCountField : gramsField).safeParse(quantity);
    if (!typed.success) {
      for (const issue of typed.error.issues) context.addIssue({ ...issue, path: ['quantity'] });
      return z.NEVER;
    }
    const amount = portion ? inPortions(portion, typed.data) : inGrams(typed.data);
    return amount.grams > MAX_GRAMS
      ? refuse(context, 'portionsTooHeavy', {
          params: { grams: amount.grams, max: MAX_GRAMS },
          path: ['quantity'],
        })
      : { ...snapshot, ...amount };
  });
}

/** The next round quantity up or down, within the limits. */
export function stepped(quantity: string, isByPortion: boolean, direction: 1 | -1): number {
  const { min, max, step } = isByPortion
    ? { ...PORTION_COUNT_RANGE, step: 0.5 }
    : { min: 1, max: MAX_GRAMS, step: 5 };
  const typed = parseTyped(quantity);
  const steps = typed.kind === 'number' ? typed.value / step : 0;
  const next = (direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * step;
  return Math.min(Math.max(next, min), max);
}

/** Servings of a dish that was never weighed, whose grams mean nothing on a scale. */
export function isUnweighed(amount: Amount): boolean {
  return amount.portionId === UNWEIGHED_SERVING_ID;
}

export function fullName(food: Pick<Food, 'name' | 'brand'>): string {
  return food.brand ? `${food.name} (${food.brand})` : food.name;
}

export function snapshotOf(food: Food): FoodSnapshot {
  return {
    foodId: food.id,
    foodNameSnapshot: fullName(food),
    nutrientsSnapshot: food.nutrients,
    isAlcohol: food.isAlcohol,
  };
}

/** The amount last used, or else one of the food's most ordinary portion. */
export function usualAmount(food: Food, last: Amount | null): Amount {
  const lastPortion = food.portions.find(({ id }) => id === last?.portionId);
  const again =
    lastPortion && last?.portionCount ? inPortions(lastPortion, last.portionCount) : null;
  if (again && again.grams <= MAX_GRAMS) return again;
  if (last && !isUnweighed(last) && !isPortionsOnly(food)) return inGrams(last.grams);
  const portion = food.portions.find(({ grams }) => grams <= MAX_GRAMS);
  return portion ? inPortions(portion, 1) : inGrams(PLAIN_GRAMS);
}

/** A serving that is about to be logged again, with any correction made to its food since. */
export function renewed<T extends Serving>(serving: T, food: Food | undefined): T {
  // Once a recipe gains or loses its cooked weight, the logged amount cannot be carried over.
  if (!food || isPortionsOnly(food) !== isUnweighed(serving)) return serving;
  return { ...serving, ...snapshotOf(food), ...usualAmount(food, serving) };
}

/** The portions to edit an entry with. Its own keeps the weight that it was logged at. */
export function portionsFor(logged: Amount, food: Food | null): Portion[] {
  const isComparable = food && !isPortionsOnly(food) && !isUnweighed(logged);
  const others = isComparable ? food.portions.filter(({ id }) => id !== logged.portionId) : [];
  if (!logged.portionId || !logged.portionCount) return others;
  const grams = exact(logged.grams).div(exact(logged.portionCount)).valueOf();
  return [{ id: logged.portionId, label: logged.portionLabel ?? '', grams }, ...others];
}
