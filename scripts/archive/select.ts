import { byNutrient, nutrientsSchema } from '@/domain/nutrients';
import { groupBy } from '@/scripts/archive/group-by';
import { plainName, withState } from '@/scripts/archive/names';
import { plainPortions } from '@/scripts/archive/portions';
import { round } from '@/scripts/archive/round';
import type { ArchiveFood, TableFood } from '@/scripts/archive/table-food';

export type Omission = { id: string; name: string; reason: string };

/** Rows of one name that differ by more than this disagree about the food itself. */
const AGREEMENT_GRAMS = 5;

const SUGAR_SUBSTITUTE = /^(?!.*agave)(sugar substitute|(\w+ )?sweeteners?\b)/i;
const SUGAR_FREE =
  /sugar.?free|sugarless|no sugar|low sugar|low carb|special dietary|dietetic|diabetic|sorbitol/i;
const SWEETS = /\b(cand(y|ies)|sweets|gum|cookies?|biscuits?|mints?)\b|^chocolate,/i;
const SWEETENED = /ice cream|frozen novelties|^(jams?|jellies|syrups?)\b/i;

/** Sugar-free ice cream, jam and syrup have little starch, so more than this is polyols. */
const MAX_UNEXPLAINED_GRAMS = 8;

const ALCOHOL_FREE = /non-?alcoholic|alcohol.free|without alcohol/i;

function flawOf({ figures, flaw, name, otherNames }: TableFood): string | null {
  if (figures.carbs === null) return 'no carbohydrate value';
  const isUnexplained = figures.carbs - (figures.sugars ?? 0) > MAX_UNEXPLAINED_GRAMS;
  const isSugarFree =
    SUGAR_FREE.test(name) || otherNames.some((note) => note.trim() === 'sugar free');
  const hasPolyols = isSugarFree && (SWEETS.test(name) || (SWEETENED.test(name) && isUnexplained));
  return hasPolyols || SUGAR_SUBSTITUTE.test(name) ? 'polyols or filler' : flaw;
}

function toArchiveFood(row: TableFood): ArchiveFood {
  const oneDecimal = (value: number | null) => (value === null ? null : round(value, 1));
  const nutrients = nutrientsSchema.parse(byNutrient((key) => oneDecimal(row.figures[key])));
  if (nutrients.sugars !== null) nutrients.sugars = Math.min(nutrients.sugars, nutrients.carbs);
  return {
    ...row,
    source: 'archive',
    name: withState(plainName(row.name), row.state),
    brand: null,
    nutrients,
    portions: plainPortions(row),
    isAlcohol: row.isAlcohol && !ALCOHOL_FREE.test(row.name),
    usLabelCarbs: oneDecimal(row.usLabelCarbs),
  };
}

/** The lowest where they disagree, since too much insulin is the greater danger; else the first. */
function oneOf(namesakes: ArchiveFood[]): ArchiveFood {
  const carbs = namesakes.map((food) => food.nutrients.carbs);
  const lowest = Math.min(...carbs);
  return round(Math.max(...carbs) - lowest, 1) > AGREEMENT_GRAMS
    ? namesakes[carbs.indexOf(lowest)]
    : (namesakes.find((food) => food.portions.length > 0) ?? namesakes[0]);
}

/** The foods that are safe to dose from, sorted by id, and why each other row was left out. */
export function selectFoods(rows: TableFood[]): { foods: ArchiveFood[]; omissions: Omission[] } {
  const omissions: Omission[] = [];
  const sound = rows.filter((row) => {
    const reason = flawOf(row);
    if (reason !== null) omissions.push({ id: row.id, name: row.name, reason });
    return reason === null;
  });
  const byName = groupBy(sound.map(toArchiveFood), (food) => food.name.toLowerCase());
  const foods = [...byName.values()].map((namesakes) => {
    const kept = oneOf(namesakes);
    for (const { id, name } of namesakes) {
      if (id !== kept.id) omissions.push({ id, name, reason: 'same name as another' });
    }
    return kept;
  });
  return { foods: foods.sort((a, b) => (a.id < b.id ? -1 : 1)), omissions };
}
