import { carbsOnlyForm } from '@/domain/carbs-only';
import { carbsOf } from '@/domain/entry';
import { blankLabel } from '@/domain/label';
import { carbsAlone } from '@/domain/nutrients';
import { problemsOf } from '@/test/helpers/problems';

const form = carbsOnlyForm('serving');
const wrap = { ...blankLabel('US'), servingGrams: '43', carbs: '19', fibre: '15' };
const input = (fields) => ({
  source: 'label',
  name: '',
  carbs: '',
  label: wrap,
  measure: 'servings',
  eaten: { grams: '', servings: '2' },
  ...fields,
});

test('grams of carbohydrate belong to no food and lack the other nutrients', () => {
  expect(form.parse(input({ source: 'known', carbs: '42,5', name: ' Pizza ' }))).toMatchObject({
    foodId: null,
    foodNameSnapshot: 'Pizza',
    grams: 42.5,
    nutrientsSnapshot: carbsAlone(100),
  });
});

test('a label is eaten by servings or by weight', () => {
  expect(form.parse(input({}))).toMatchObject({ grams: 86, portionCount: 2 });
  expect(carbsOf([form.parse(input({}))])).toBe(8);
  const weighed = input({ measure: 'grams', eaten: { grams: '129', servings: '2' } });
  expect(carbsOf([form.parse(weighed)])).toBe(12);
});

test('a count of servings is not read as grams once the label is per 100 g', () => {
  const label = { ...wrap, basis: 'per100' };
  expect(problemsOf(form, input({ label }))).toEqual({ 'eaten.grams': 'empty' });
});

test.each([
  [{ source: 'known', carbs: '0' }, { carbs: 'aboveAndAtMost' }],
  [{ label: { ...wrap, fibre: '' } }, { 'label.fibre': 'fibreMissing' }],
  [{ label: { ...wrap, servingGrams: '3000' } }, { 'eaten.servings': 'portionsTooHeavy' }],
])('refusal %#', (fields, problems) => {
  expect(problemsOf(form, input(fields))).toEqual(problems);
});
