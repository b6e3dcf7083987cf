import type Fraction from 'fraction.js';

import { exactCarbs, type Weighed } from '@/domain/entry';
import { exact, exactSum } from '@/domain/exact';

export type Dosed = Weighed & { ratioUsed: number; isAlcohol?: boolean };

export type Dose = {
  carbs: number;
  /** Rounded once to 0.5, halves up. */
  units: number;
  /** Before rounding, cut to two decimals. */
  share: number;
  /** The carbohydrate divided by each ratio. */
  terms: { carbs: number; ratio: number }[];
  /** The dose without the meal's alcoholic drinks, if it has any. */
  foodAlone: Dose | null;
};

function termsOf(items: readonly Dosed[]): { carbs: Fraction; ratio: number }[] {
  return [...new Set(items.map((item) => item.ratioUsed))]
    .sort((a, b) => a - b)
    .map((ratio) => ({
      carbs: exactCarbs(items.filter((item) => item.ratioUsed === ratio)),
      ratio,
    }));
}

/** The only place where carbohydrate becomes insulin. */
export function doseOf(items: readonly Dosed[]): Dose {
  const terms = termsOf(items);
  const unrounded = exactSum(terms.map((term) => term.carbs.div(exact(term.ratio))));
  const hasAlcohol = items.some((item) => item.isAlcohol);
  return {
    carbs: exactSum(terms.map((term) => term.carbs)).valueOf(),
    units: unrounded.mul(2).add(1, 2).floor().valueOf() / 2,
    share: unrounded.floor(2).valueOf(),
    terms: terms.map((term) => ({ ...term, carbs: term.carbs.valueOf() })),
    foodAlone: hasAlcohol ? doseOf(items.filter((item) => !item.isAlcohol)) : null,
  };
}

export function doseForCarbs(carbs: number, ratio: number): Dose {
  return doseOf([{ grams: carbs, nutrientsSnapshot: { carbs: 100 }, ratioUsed: ratio }]);
}
