import fc from 'fast-check';

import { exactCarbs } from '@/domain/entry';
import {
  blankLabel,
  labelCarbsForm,
  labelForm,
  labelInputOf,
  labelNutrients,
  usLabelCarbs,
  withStyle,
} from '@/domain/label';
import { asTyped } from '@/domain/typed-number';
import { problemsOf } from '@/test/helpers/problems';

const uk = (fields) => ({ ...blankLabel('GB'), ...fields });
const us = (fields) => ({ ...blankLabel('US'), servingGrams: '50', ...fields });
const nutrients = (input) => labelNutrients(labelForm.parse(input));

test('a figure per serving is stored per 100 g', () => {
  const label = uk({ basis: 'serving', servingGrams: '36', carbs: '18', kcal: '144' });
  expect(nutrients(label)).toMatchObject({ carbs: 50, kcal: 400, fat: null });
});

test('fibre comes off a US label and no other', () => {
  const fields = { basis: 'per100', carbs: '19', fibre: '15' };
  expect(nutrients(us(fields))).toMatchObject({ carbs: 4, fibre: 15 });
  expect(nutrients(uk(fields))).toMatchObject({ carbs: 19, fibre: 15 });
  expect(usLabelCarbs(labelForm.parse(us(fields)))).toBe(19);
  expect(usLabelCarbs(labelForm.parse(uk(fields)))).toBeNull();
});

test('salt becomes sodium, and only the chosen one is read', () => {
  const label = uk({ carbs: '1', salt: '1,1', sodiumMg: '70' });
  expect(nutrients(label).sodiumMg).toBe(440);
  expect(nutrients({ ...label, saltAs: 'sodiumMg' }).sodiumMg).toBe(70);
});

test('the region presets the label, and an unknown one must choose', () => {
  expect(blankLabel('CA')).toMatchObject({ style: 'us', basis: 'serving', saltAs: 'sodiumMg' });
  expect(blankLabel('FR')).toMatchObject({ style: 'eu', basis: 'per100', saltAs: 'salt' });
  expect(problemsOf(labelForm, { ...blankLabel(null), carbs: '9' })).toEqual({ style: 'choose' });
});

test('changing the style never changes what typed figures are per', () => {
  expect(withStyle(uk({}), 'us').basis).toBe('serving');
  expect(withStyle(uk({ carbs: '20', salt: '1' }), 'us')).toMatchObject({
    basis: 'per100',
    saltAs: 'salt',
  });
  expect(withStyle(us({}), 'eu').basis).toBe('serving');
});

test.each([
  [uk({}), { carbs: 'empty' }],
  [uk({ carbs: '101' }), { carbs: 'between' }],
  [uk({ carbs: '60', protein: '30', fat: '10.1' }), { carbs: 'macrosOver100' }],
  [uk({ carbs: '12', sugars: '60' }), { sugars: 'sugarsOverCarbs' }],
  [uk({ carbs: '12', fat: '2', satFat: '3' }), { satFat: 'satFatOverFat' }],
  [uk({ carbs: '60', kcal: '1580' }), { kcal: 'tooMuchEnergy' }],
  [uk({ carbs: '60', salt: '450' }), { salt: 'heavierThanFood' }],
  [us({ carbs: '19' }), { fibre: 'fibreMissing' }],
  [us({ carbs: '4', fibre: '15' }), { fibre: 'fibreOverCarbs' }],
  [us({ carbs: '20', fibre: '8', sugars: '18' }), { sugars: 'partsOverCarbs' }],
  [us({ carbs: '19', fibre: '0', servingGrams: '' }), { servingGrams: 'empty' }],
  [us({ carbs: '2', fibre: '0', servingGrams: '1.8' }), { servingGrams: 'macrosOverServing' }],
  [us({ carbs: '60', fibre: '20' }), { servingGrams: 'macrosOverServing' }],
])('refusal %#', (input, problems) => {
  expect(problemsOf(labelForm, input)).toEqual(problems);
});

test.each([
  ['exactly 100 g', uk({ carbs: '64.4', protein: '32.2', fat: '3.4' }), 64.4],
  ['no carbohydrate', uk({ carbs: '0', fat: '100', kcal: '900' }), 0],
  ['more fibre than carbohydrate in the UK', uk({ carbs: '1.6', fibre: '27' }), 1.6],
  ['US lines rounded apart', us({ carbs: '5', fibre: '2', sugars: '4' }), 6],
  ['a large serving', us({ servingGrams: '500', carbs: '130', fibre: '5' }), 25],
  ['text in a hidden field', uk({ carbs: '5', servingGrams: 'x', sodiumMg: 'x' }), 5],
])('accepts %s', (_, input, carbs) => {
  expect(nutrients(input).carbs).toBe(carbs);
});

test('the carbohydrate can be read while other fields are wrong', () => {
  expect(labelCarbsForm.parse(uk({ carbs: '5', fibre: 'x', kcal: 'x' })).carbs).toBe(5);
});

test('one serving is exactly the printed figure, also after reopening the label', () => {
  const tenths = fc.integer({ min: 0, max: 3000 });
  fc.assert(
    fc.property(tenths, tenths, tenths, (counted, fibre, rest) => {
      const grams = (counted + fibre + rest + 1) / 10;
      const label = labelForm.parse(
        us({
          servingGrams: `${grams}`,
          carbs: `${(counted + fibre) / 10}`,
          fibre: `${fibre / 10}`,
        }),
      );
      expect(labelForm.parse(labelInputOf(label, (value) => asTyped(value, ',')))).toEqual(label);
      const carbs = exactCarbs([{ grams, nutrientsSnapshot: labelNutrients(label) }]);
      expect(carbs.mul(10).toFraction()).toBe(`${counted}`);
    }),
    { numRuns: 500, seed: 1 },
  );
});
