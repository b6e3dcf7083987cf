import { portionsFor, renewed, servingForm, stepped, usualAmount } from '@/domain/amount-input';
import { UNWEIGHED_SERVING_ID } from '@/domain/food';

const slice = { id: 'slice', label: 'slice', grams: 28.35 };
const loaf = { id: 'loaf', label: 'loaf', grams: 800 };
const parse = (portionId, quantity) =>
  servingForm({}, [slice, loaf]).safeParse({ portionId, quantity });
const twoSlices = { grams: 60, portionId: 'slice', portionLabel: 'old slice', portionCount: 2 };

test('a portion entry weighs exactly its portions', () => {
  expect(parse('slice', '3').data).toEqual({
    grams: 85.05,
    portionId: 'slice',
    portionLabel: 'slice',
    portionCount: 3,
  });
});

test.each([
  ['slice', '0.2', 'between'],
  ['slice', '51', 'between'],
  ['loaf', '7', 'portionsTooHeavy'],
])('%s × %s is refused', (portion, quantity, message) => {
  expect(parse(portion, quantity).error.issues).toMatchObject([{ message, path: ['quantity'] }]);
});

test('a food is offered at its last amount, else its first portion, else 100 g', () => {
  expect(usualAmount({ portions: [slice] }, twoSlices)).toMatchObject({
    grams: 56.7,
    portionCount: 2,
  });
  expect(usualAmount({ portions: [loaf] }, twoSlices)).toMatchObject({
    grams: 60,
    portionId: null,
  });
  expect(usualAmount({ portions: [slice, loaf] }, null)).toMatchObject({
    portionId: 'slice',
    portionCount: 1,
  });
  expect(usualAmount({ portions: [] }, null).grams).toBe(100);
});

test('an entry keeps its portion’s logged weight after the food changes or goes', () => {
  const logged = { id: 'slice', label: 'old slice', grams: 30 };
  expect(portionsFor(twoSlices, { portions: [slice, loaf] })).toEqual([logged, loaf]);
  expect(portionsFor(twoSlices, null)).toEqual([logged]);
});

test('a repeat keeps its logged amount when a recipe has since been weighed', () => {
  const half = { grams: 100, portionId: UNWEIGHED_SERVING_ID, portionCount: 0.5 };
  expect(renewed(half, { portions: [slice] })).toBe(half);
});

test('the stepper moves to round figures and stays within the limits', () => {
  expect([
    stepped('126', false, 1),
    stepped('126', false, -1),
    stepped('5', false, -1),
    stepped('', false, 1),
  ]).toEqual([130, 125, 1, 5]);
  expect([stepped('1', true, 1), stepped('0,5', true, -1), stepped('50', true, 1)]).toEqual([
    1.5, 0.25, 50,
  ]);
});
