import Papa from 'papaparse';

import { UNWEIGHED_SERVING_ID } from '@/domain/food';
import { setRegion } from '@/services/region';
import { buildCsv } from '@/services/report/csv';
import { eaten, low, REGIONS, reportInput, taken } from '@/test/helpers/report';

const csvOf = async (input) => (await buildCsv(reportInput(input))).parts.join('');

beforeEach(() => setRegion(REGIONS.GB));

test('foods, lows and recorded doses each have their own rows, in order of time', async () => {
  const csv = await csvOf({
    entries: [
      low(15, '11:00'),
      eaten(50, { doseId: 'dose', portionCount: 2, portionLabel: 'slice' }),
      eaten(12.5, { doseId: 'dose', foodNameSnapshot: 'Гречка', time: '08:05' }),
    ],
    doses: [taken(4.5, 37.5), taken(2, 20, { date: '2027-03-09', id: 'alone' })],
  });
  expect(csv.split('\r\n')).toEqual([
    '\uFEFFDate,Time,Kind,Slot,Food,Amount,Weight (g),Energy (kcal),Carbohydrate (g),Sugars (g),Protein (g),Fat (g),Saturated fat (g),Fibre (g),Sodium (mg),Cholesterol (mg),Ratio (g per unit),Insulin taken (units)',
    '2027-03-09,08:00,Dose taken,Breakfast,,,,,,,,,,,,,,2',
    '2027-03-10,08:00,Food,Breakfast,Bread,2 × slice (50 g),50,150,30,,5,1,,,,,10,',
    '2027-03-10,08:05,Food,Breakfast,Гречка,12.5 g,12.5,37.5,7.5,,1.25,0.25,,,,,10,',
    '2027-03-10,08:00,Dose taken,Breakfast,,,,,,,,,,,,,,4.5',
    '2027-03-10,11:00,Low treatment,,Fast-acting carbohydrate,15 g carbs,,,15,,,,,,,,,',
    '',
  ]);
});

test.each([
  ['US', ',12.5,37.5,7.5,'],
  ['DE', ';12,5;37,5;7,5;'],
  ['CH', ';12.5;37.5;7.5;'],
])('in %s, figures are written %s', async (country, figures) => {
  setRegion(REGIONS[country]);
  expect(await csvOf({ entries: [eaten(12.5)] })).toContain(figures);
});

test.each([
  ['a\\b,"c"; d', 'a\\b,"c"; d'],
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@home', "'@home"],
  ['=1\n+1', "'=1\n+1"],
])('the name %j stays text', async (foodNameSnapshot, cell) => {
  const csv = await csvOf({ entries: [eaten(50, { foodNameSnapshot })] });
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Food: cell, 'Carbohydrate (g)': '30' },
  ]);
});

test('a dish that was never weighed is given no weight', async () => {
  const serving = { portionCount: 1, portionId: UNWEIGHED_SERVING_ID, portionLabel: 'serving' };
  expect(await csvOf({ entries: [eaten(50, serving)] })).toContain('serving,,150,30,');
});
