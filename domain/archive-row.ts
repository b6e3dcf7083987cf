import type { Food } from '@/domain/food';
import { NUTRIENT_KEYS, type NutrientKey, type Nutrients } from '@/domain/nutrients';

/** A food as the bundled files hold it: tuples load faster than objects. */
export type ArchiveRow = [
  id: string,
  name: string,
  nutrients: (number | null)[],
  usLabelCarbs: number | null,
  isAlcohol: 0 | 1,
  ...portions: [seq: number, label: string, grams: number][],
];

/** `seq` is the table's own number for the portion, so a rebuild keeps the id. */
export function portionId(foodId: string, seq: number): string {
  return `${foodId}/${seq}`;
}

export function toArchiveRow(food: Food): ArchiveRow {
  return [
    food.id,
    food.name,
    NUTRIENT_KEYS.map((key) => food.nutrients[key]),
    food.usLabelCarbs,
    food.isAlcohol ? 1 : 0,
    ...food.portions.map(({ id, label, grams }): [number, string, number] => [
      Number(id.slice(food.id.length + 1)),
      label,
      grams,
    ]),
  ];
}

export function fromArchiveRow(row: ArchiveRow): Food {
  const [id, name, values, usLabelCarbs, isAlcohol, ...portions] = row;
  const nutrients: Partial<Record<NutrientKey, number | null>> = {};
  NUTRIENT_KEYS.forEach((key, at) => (nutrients[key] = values[at]));
  return {
    id,
    source: 'archive',
    name,
    brand: null,
    nutrients: nutrients as Nutrients,
    portions: portions.map(([seq, label, grams]) => ({ id: portionId(id, seq), label, grams })),
    isAlcohol: isAlcohol === 1,
    usLabelCarbs,
  };
}
