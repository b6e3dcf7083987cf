import { plainName, withState } from '@/scripts/archive/names';
import { plainPortions } from '@/scripts/archive/portions';

const portionsOf = (...rows) =>
  plainPortions({
    id: 'sr:1',
    name: 'Cake',
    figures: { carbs: 50 },
    usualGrams: null,
    portions: rows.map(([amount, measure, grams], at) => ({ seq: at + 1, amount, measure, grams })),
  });

it.each([
  ['Milk, NFS', 'Milk'],
  ['Rice, white, cooked, NS as to fat', 'Rice, white, cooked'],
  ['Chicken breast, NS as to cooking method, skin eaten', 'Chicken breast, cooked, skin eaten'],
  ['Cream, NS as to light, heavy, or half and half', 'Cream'],
  ["Pasta, dry (Includes foods for USDA's Food Distribution Program)", 'Pasta, dry'],
  ['Alcoholic beverage, rice (sake)', 'Rice wine (sake)'],
  ['Bacon, for use on a sandwich', 'Bacon, as an ingredient'],
  ['Potato chips, oven ready, baked', 'Potato chips (fries), oven ready, baked'],
])('names %j as %j', (tableName, name) => {
  expect(plainName(tableName)).toBe(name);
});

it('adds a state only to a name without one', () => {
  expect(withState('Millet', 'cooked')).toBe('Millet, cooked');
  expect(withState('Oats', 'dry')).toBe('Oats, dry');
  expect(withState('Rice, steamed', 'dry')).toBe('Rice, steamed');
});

it.each([
  [3, 'oz', 85, 'oz', 28.33],
  [10, 'gummy bears', 22, 'gummy bear', 2.2],
  [0.33, 'cup (1 NLEA serving)', 40, 'cup', 120],
  [2, 'tbsp (1/8 cup)', 30, 'tbsp', 15],
  [6, 'inch sub', 196, 'sub (6 inch)', 196],
  [1, '6 oz container', 170, 'container (6 oz)', 170],
  [1, '1/2 bagel', 52, 'half bagel', 52],
  [1, 'wing (yield after cooking, bone removed)', 34, 'wing (bone removed)', 34],
])('reads %d × %j of %d g as one %j of %d g', (amount, measure, total, label, grams) => {
  expect(portionsOf([amount, measure, total])).toEqual([{ id: 'sr:1/1', label, grams }]);
});

it.each([
  [1, 'cup, dry, yields', 528],
  [1, 'serving (cooked from 4 oz raw)', 85],
  [0, 'cup', 100],
  [1, 'Quantity not specified', 100],
  [1, 'cubic inch', 17],
  [0.5, 'container (4 oz)', 113],
  [1, 'tbsp', 200],
  [1, 'bird', 5002],
])('drops %d × %j of %d g', (...row) => {
  expect(portionsOf(row)).toEqual([]);
});

it('leads with a slice, never with the whole cake, and keeps the ids', () => {
  const portions = portionsOf([1, 'cake', 900], [1, 'oz', 28.35], [1, 'slice', 70]);
  expect(portions.map(({ id, label }) => [id, label])).toEqual([
    ['sr:1/3', 'slice'],
    ['sr:1/2', 'oz'],
    ['sr:1/1', 'cake'],
  ]);
});
