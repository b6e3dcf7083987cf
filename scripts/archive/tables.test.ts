import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';

import { readCiqual } from '@/scripts/archive/ciqual';
import { readCofid } from '@/scripts/archive/cofid';
import { selectFoods } from '@/scripts/archive/select';
import { readSrLegacy } from '@/scripts/archive/usda';

const folder = mkdtempSync(path.join(tmpdir(), 'tables-'));
afterAll(() => rmSync(folder, { recursive: true }));

const SHARED = 'energy_kcal protein_g fat_g saturated_fat_g sodium_mg cholesterol_mg';

function writeTable(file, columns, data) {
  mkdirSync(path.join(folder, path.dirname(file)), { recursive: true });
  const fields = `${columns} ${SHARED}`.split(/\s+/);
  const rows = data.map((row) => fields.map((_, at) => row[at] ?? ''));
  writeFileSync(path.join(folder, file), Papa.unparse([fields, ...rows]));
}

function sr(...rows) {
  writeTable(
    'usda-sr-legacy/foods.csv',
    'ndb_no description carbohydrate_by_difference_g fibre_g sugars_g group common_names',
    rows,
  );
  writeTable('usda-sr-legacy/portions.csv', 'ndb_no', []);
  return readSrLegacy(folder);
}

function cofid(...rows) {
  const columns = `food_code name group_code carbohydrate_mse_g starch_mse_g sucrose_mse_g sugars_mse_g
    maltose_mse_g lactose_mse_g fibre_aoac_g fibre_nsp_g`;
  writeTable('uk-cofid/foods.csv', columns, rows);
  return readCofid(folder);
}

function ciqual(...rows) {
  writeTable(
    'fr-ciqual/foods.csv',
    'alim_code name_en subgroup_code carbohydrate_available_g polyols_g sugars_g fibre_g',
    rows,
  );
  return readCiqual(folder);
}

const nutrientsOf = (rows) => selectFoods(rows).foods.map((food) => food.nutrients);

it('takes fibre off USDA carbohydrate, rounds halves up and caps sugars', () => {
  expect(
    nutrientsOf(sr(['01', 'Fig', '22.65', '2.6', '21'], ['02', 'Broth', '4', ''])),
  ).toMatchObject([
    { carbs: 20.1, sugars: 20.1 },
    { carbs: 4, fibre: null, sugars: null },
  ]);
});

it('turns CoFID monosaccharide equivalents into weight', () => {
  const rows = cofid(
    ['1', 'Bun', 'AP', '54', '33', '21', '21'],
    ['2', 'Sauce', 'WC', '21', 'N'],
    ['3', 'Tea', 'WC', 'Tr', '0'],
  );
  expect(nutrientsOf(rows)).toMatchObject([{ carbs: 50, sugars: 20 }, { carbs: 20 }, { carbs: 0 }]);
});

it("reads Ciqual's commas, traces and gaps", () => {
  expect(nutrientsOf(ciqual(['1', 'Pear', '0204', '11,4', 'traces', '< 0,5', '-']))).toMatchObject([
    { carbs: 11.4, fibre: null, sugars: 0 },
  ]);
});

it('stops at a cell that it cannot read', () => {
  expect(() => ciqual(['1', 'Pear', '0204', 'about 11'])).toThrow('"about 11" is not a figure');
});

it('says why each unsafe row is left out', () => {
  const { foods, omissions } = selectFoods([
    ...sr(['01', 'Cake', '50', ''], ['02', 'Candies, sugar free', '98', '0']),
    ...cofid(
      ['1', 'Lager', 'QA', '2'],
      ['2', 'Plums, weighed with stones', 'FA', '8'],
      ['3', 'Herb', 'H', 'N'],
    ),
    ...ciqual(['1', 'Bar', '0708', '70', '18'], ['2', 'Stevia sweetener', '0701', '98']),
  ]);
  expect(foods).toEqual([]);
  expect(omissions.map(({ reason }) => reason)).toEqual([
    'fibre unknown',
    'polyols or filler',
    'per 100 ml',
    'weighed with waste',
    'no carbohydrate value',
    'polyols or filler',
    'polyols or filler',
  ]);
});

it.each([
  ['15', 'sr:01'],
  ['14,9', 'ciqual:1'],
])('of namesakes with 20 g and %s g, keeps %s', (carbs, id) => {
  const rows = [...sr(['01', 'Paneer', '20', '0']), ...ciqual(['1', 'PANEER', '0503', carbs])];
  expect(selectFoods(rows).foods.map((food) => food.id)).toEqual([id]);
});

it('gives two foods with one code an id each', () => {
  const rows = cofid(['1', 'Aubergine', 'DG', '5'], ['1', 'Cress', 'DG', '1']);
  expect(rows.map(({ id }) => id)).toEqual(['cofid:1', 'cofid:1b']);
});
