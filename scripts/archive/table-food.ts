import type { Food } from '@/domain/food';
import type { NutrientKey } from '@/domain/nutrients';

/** `grams` is the weight of `amount` × `measure`. */
export type TablePortion = { seq: number; amount: number; measure: string; grams: number };

/** What a table knows about a food that helps to rank it. */
export type SearchHints = {
  otherNames: string[];
  /** The table's own stand-in for a whole kind of food. */
  isGeneric: boolean;
  isBabyFood: boolean;
  /** Meat, fish, eggs, grains and pulses, which are seldom eaten raw. */
  needsCooking: boolean;
};

/** A row of any table. `carbs` and `sugars` are already available carbohydrate by weight. */
export type TableFood = SearchHints & {
  id: string;
  name: string;
  /** The state that the row's group implies, whether or not its name says so. */
  state: 'cooked' | 'dry' | null;
  figures: Record<NutrientKey, number | null>;
  usLabelCarbs: number | null;
  portions: TablePortion[];
  /** What the diet survey assumes when a person gave no amount. */
  usualGrams: number | null;
  isAlcohol: boolean;
  /** Why the row would give a wrong dose, by a rule of its own table. */
  flaw: string | null;
};

export type ArchiveFood = Food & SearchHints;
