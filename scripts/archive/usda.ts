import { type CsvRow, figure, readCsv } from '@/scripts/archive/csv';
import { groupBy } from '@/scripts/archive/group-by';
import type { TableFood, TablePortion } from '@/scripts/archive/table-food';

const MAX_CARBS_WITHOUT_FIBRE = 5;
const SR_COOKED_GROUPS = /Poultry|Pork|Beef|Finfish|Legumes|Lamb|Cereal Grains|Sausages|Egg/;
const SR_ALCOHOL = /^Alcoholic beverage|^Malt beer, hard|^Beverages, AMBER, hard cider/i;

/** USDA's carbohydrate includes fibre. */
function usdaFigures(row: CsvRow): Pick<TableFood, 'figures' | 'usLabelCarbs' | 'flaw'> {
  const total = figure(row.carbohydrate_by_difference_g);
  const fibre = figure(row.fibre_g);
  return {
    figures: {
      kcal: figure(row.energy_kcal),
      carbs: total === null ? null : Math.max(0, total - (fibre ?? 0)),
      sugars: figure(row.sugars_g),
      protein: figure(row.protein_g),
      fat: figure(row.fat_g),
      satFat: figure(row.saturated_fat_g),
      fibre,
      sodiumMg: figure(row.sodium_mg),
      cholesterolMg: figure(row.cholesterol_mg),
    },
    usLabelCarbs: total,
    flaw: fibre === null && (total ?? 0) > MAX_CARBS_WITHOUT_FIBRE ? 'fibre unknown' : null,
  };
}

function fnddsPortion(row: CsvRow): TablePortion {
  const [, amount = '1', measure] = /^(?:(\d+) )?(.*)$/.exec(row.label)!;
  return { seq: Number(row.seq), amount: Number(amount), measure, grams: Number(row.grams) };
}

/** The survey lists grains and pulses as eaten, often under a bare name such as "Millet". */
function isCookedStaple({ description, wweia_code }: CsvRow): boolean {
  return (
    wweia_code.startsWith('400') || (wweia_code === '2802' && /NFS|from dried/.test(description))
  );
}

export function readFndds(folder: string): TableFood[] {
  const portionRows = groupBy(readCsv(folder, 'usda-fndds/portions.csv'), (row) => row.food_code);
  return readCsv(folder, 'usda-fndds/foods.csv').map((row) => {
    const portions = (portionRows.get(row.food_code) ?? []).map(fnddsPortion);
    return {
      id: `fndds:${row.food_code}`,
      name: row.description,
      state: isCookedStaple(row) ? 'cooked' : null,
      ...usdaFigures(row),
      portions,
      usualGrams: portions.find((p) => p.measure === 'Quantity not specified')?.grams || null,
      isAlcohol: row.wweia_code.startsWith('75'),
      otherNames: row.additional_descriptions.split(';').filter(Boolean),
      isGeneric: /\bNFS\b|\bNS as to\b/.test(row.description),
      isBabyFood: /^(Baby|Formula|Human milk)/.test(row.wweia_category),
      needsCooking: /^(2(?!804)|400)/.test(row.wweia_code),
    };
  });
}

export function readSrLegacy(folder: string): TableFood[] {
  const portionRows = groupBy(readCsv(folder, 'usda-sr-legacy/portions.csv'), (row) => row.ndb_no);
  return readCsv(folder, 'usda-sr-legacy/foods.csv').map((row) => ({
    id: `sr:${row.ndb_no}`,
    name: row.description,
    state: row.group === 'Cereal Grains and Pasta' ? 'dry' : null,
    ...usdaFigures(row),
    portions: (portionRows.get(row.ndb_no) ?? []).map(({ seq, amount, measure, grams }) => ({
      seq: Number(seq),
      amount: Number(amount),
      measure,
      grams: Number(grams),
    })),
    usualGrams: null,
    isAlcohol: SR_ALCOHOL.test(row.description),
    otherNames: row.common_names.split(/[,;]/).filter(Boolean),
    isGeneric: /all commercial varieties|year round average|all varieties/.test(row.description),
    isBabyFood: row.group === 'Baby Foods',
    needsCooking: SR_COOKED_GROUPS.test(row.group),
  }));
}
