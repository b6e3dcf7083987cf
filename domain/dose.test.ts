import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { doseForCarbs, doseOf } from '@/domain/dose';
import { carbsPer100Field, gramsField, ratioField } from '@/domain/fields';

const food = (grams, carbs, ratioUsed = 10, isAlcohol = false) => ({
  grams,
  nutrientsSnapshot: { carbs },
  ratioUsed,
  isAlcohol,
});

test('a meal is rounded once, not food by food', () => {
  expect(doseOf([food(20, 60), food(20, 60), food(20, 60)]).units).toBe(3.5);
});

test('an exact half goes up where doubles fall short of it', () => {
  expect(doseOf([food(375, 18.4, 12)])).toMatchObject({ share: 5.75, units: 6 });
});

test('each entry is divided by its own ratio', () => {
  expect(doseOf([food(40, 100, 10), food(30, 100, 15)])).toMatchObject({
    terms: [
      { carbs: 40, ratio: 10 },
      { carbs: 30, ratio: 15 },
    ],
    units: 6,
  });
});

test('the working cuts its decimals', () => {
  expect(doseForCarbs(8, 30).share).toBe(0.26);
  expect(doseForCarbs(22.54, 30)).toMatchObject({ share: 0.75, units: 1 });
  expect(doseForCarbs(22.49, 30)).toMatchObject({ share: 0.74, units: 0.5 });
});

test('a label figure that does not divide evenly still gives the label’s dose', () => {
  expect(doseOf([food(30, 2500 / 30, 20)])).toMatchObject({ carbs: 25, share: 1.25, units: 1.5 });
});

test('a meal with alcohol also gives the food alone', () => {
  expect(doseOf([food(100, 60), food(1500, 3.4, 10, true)])).toMatchObject({
    units: 11,
    foodAlone: { carbs: 60, units: 6 },
  });
  expect(doseOf([food(100, 60)]).foodAlone).toBeNull();
});

const typedMeal = z.array(
  z.object({ grams: gramsField, carbsPer100: carbsPer100Field, ratio: ratioField }),
);
const cases = readFileSync('test/cases/dose-meals.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.each(cases)('typed meal %# gives $units', ({ entries, units }) => {
  const meal = typedMeal.safeParse(entries).data;
  expect(
    meal ? doseOf(meal.map((item) => food(item.grams, item.carbsPer100, item.ratio))).units : null,
  ).toBe(units);
});

const tenths = (min, max) => fc.integer({ min, max }).map((value) => value / 10);
const anyFood = fc
  .tuple(tenths(1, 50_000), tenths(0, 1000), tenths(10, 1500))
  .map((parts) => food(...parts));
const anyMeal = fc.array(anyFood, { minLength: 1, maxLength: 8 });
const SEEDED = { seed: 20270107, numRuns: 300 };

test('the order of entries never changes a dose', () => {
  const pairs = anyMeal.chain((meal) =>
    fc.tuple(fc.constant(meal), fc.shuffledSubarray(meal, { minLength: meal.length })),
  );
  fc.assert(
    fc.property(pairs, ([meal, shuffled]) => void expect(doseOf(shuffled)).toEqual(doseOf(meal))),
    SEEDED,
  );
});

test('more carbohydrate never lowers a dose', () => {
  fc.assert(
    fc.property(anyMeal, anyFood, ([first, ...rest], extra) => {
      const { units } = doseOf([first, ...rest]);
      expect(doseOf([first, ...rest, extra]).units).toBeGreaterThanOrEqual(units);
      expect(doseOf([{ ...first, grams: first.grams * 2 }, ...rest]).units).toBeGreaterThanOrEqual(
        units,
      );
    }),
    SEEDED,
  );
});

test('the working’s cut figure rounds to the dose shown', () => {
  fc.assert(
    fc.property(anyMeal, (meal) => {
      const { share, units } = doseOf(meal);
      expect(Math.floor((Math.round(share * 100) + 25) / 50) / 2).toBe(units);
    }),
    SEEDED,
  );
});
