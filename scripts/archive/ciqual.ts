import { figure, readCsv } from '@/scripts/archive/csv';
import type { TableFood } from '@/scripts/archive/table-food';

const FRUITS = '0204';
const ALCOHOLIC_DRINKS = '0603';
const BABY_FOOD = '11';
const POLYOL_LIMIT = 10;

export function readCiqual(folder: string): TableFood[] {
  return readCsv(folder, 'fr-ciqual/foods.csv').map((row) => ({
    id: `ciqual:${row.alim_code}`,
    name: row.name_en,
    state: null,
    figures: {
      kcal: figure(row.energy_kcal),
      carbs: figure(row.carbohydrate_available_g),
      sugars: figure(row.sugars_g),
      protein: figure(row.protein_g),
      fat: figure(row.fat_g),
      satFat: figure(row.saturated_fat_g),
      fibre: figure(row.fibre_g),
      sodiumMg: figure(row.sodium_mg),
      cholesterolMg: figure(row.cholesterol_mg),
    },
    usLabelCarbs: null,
    portions: [],
    usualGrams: null,
    isAlcohol: row.subgroup_code === ALCOHOLIC_DRINKS,
    flaw:
      (figure(row.polyols_g) ?? 0) >= POLYOL_LIMIT && row.subgroup_code !== FRUITS
        ? 'polyols or filler'
        : null,
    otherNames: [],
    isGeneric: row.name_en.includes('(average'),
    isBabyFood: row.group_code === BABY_FOOD,
    needsCooking: /^(04|020[23]|0301|0305)/.test(row.subgroup_code),
  }));
}
