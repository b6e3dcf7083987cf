import { type CsvRow, figure, readCsv } from '@/scripts/archive/csv';
import type { TableFood } from '@/scripts/archive/table-food';

/** CoFID counts monosaccharide equivalents: starch × 1.10 and disaccharides × 1.05. */
function byWeight(row: CsvRow): { carbs: number | null; sugars: number | null } {
  const carbs = figure(row.carbohydrate_mse_g);
  const sugars = figure(row.sugars_mse_g);
  const starch = figure(row.starch_mse_g);
  const disaccharideWater =
    [row.sucrose_mse_g, row.maltose_mse_g, row.lactose_mse_g].reduce(
      (total, cell) => total + (figure(cell) ?? 0),
      0,
    ) / 21;
  return {
    carbs:
      carbs === null
        ? null
        : Math.max(0, starch === null ? carbs / 1.05 : carbs - starch / 11 - disaccharideWater),
    sugars: sugars === null ? null : Math.max(0, sugars - disaccharideWater),
  };
}

function flawOf(row: CsvRow): string | null {
  if (row.group_code.startsWith('Q')) return 'per 100 ml';
  return /weighed/i.test(row.name) ? 'weighed with waste' : null;
}

export function readCofid(folder: string): TableFood[] {
  const seenCodes = new Set<string>();
  return readCsv(folder, 'uk-cofid/foods.csv').map((row) => {
    // The table gives one code to two different foods.
    const code = seenCodes.has(row.food_code) ? `${row.food_code}b` : row.food_code;
    seenCodes.add(code);
    return {
      id: `cofid:${code}`,
      name: row.name,
      state:
        row.group_code === 'AA' || /^(Porridge oats|Pot savouries)/.test(row.name) ? 'dry' : null,
      figures: {
        kcal: figure(row.energy_kcal),
        ...byWeight(row),
        protein: figure(row.protein_g),
        fat: figure(row.fat_g),
        satFat: figure(row.saturated_fat_g),
        fibre: figure(row.fibre_aoac_g) ?? figure(row.fibre_nsp_g),
        sodiumMg: figure(row.sodium_mg),
        cholesterolMg: figure(row.cholesterol_mg),
      },
      usLabelCarbs: null,
      portions: [],
      usualGrams: null,
      isAlcohol: row.group_code.startsWith('P') && (figure(row.alcohol_g) ?? 0) >= 1,
      flaw: flawOf(row),
      otherNames: [],
      isGeneric: /\baverage\b/.test(row.name),
      isBabyFood: /^(AK|BF)/.test(row.group_code),
      needsCooking: /^(A[ACD]|C|DA|DB|J|M)/.test(row.group_code),
    };
  });
}
