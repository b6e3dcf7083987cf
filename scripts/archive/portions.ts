import pluralize from 'pluralize';

import { portionId } from '@/domain/archive-row';
import type { Portion } from '@/domain/food';
import { type Rewrite, rewrite } from '@/scripts/archive/rewrite';
import { round } from '@/scripts/archive/round';
import type { TableFood, TablePortion } from '@/scripts/archive/table-food';

const MAX_GRAMS = 5000;

const JUNK =
  /not specified|guideline amount|(surface|cubic|linear) inch|recipe|^(g|grams?|ml|milliliter)$/i;

/** Measures of the food in one state with the weight of another: a dry cup, once cooked. */
const OTHER_STATE = /(dry|raw|unpopped)\b.*\byield|yield from [\d/]+ lb|^oz,? yield/i;

const LABEL_RULES: Rewrite[] = [
  [/\( ?yield (after cooking, |after )(bone[^)]*)\)/i, '($2)'],
  [/\( ?yield (after|from)[^)]*\)/i, ''],
  [/^(ear.*|pod|coconut|.* in shell),? yields$/, '$1'],
  [/\( ?1 (NLEA )?serving *\)/i, ''],
  [/(1 )?NLEA /, ''],
  [/(?<=\S) 1 serving$/, ''],
  [/,? ?\(?\bNFS\b\)?|, NS as to .*|, any (size|cut)\b.*/, ''],
  [/\(includes? [^)]*\)/i, ''],
  [/,? (excluding|without) refuse/, ''],
  [/\(\d{3} x \d{3}\)| From \d{5}/, ''],
  [/^oz \( ?[\d.]+ ?oz ?\)/, 'oz'],
  [/^(each|1) /, ''],
  [/^1\/2 /, 'half '],
  [/^Tbsp/, 'tbsp'],
  [/^(Juice of|Skin from|Topping from) 1/, '$1 one'],
  [/^serving,? ((about |approx\w* )?[\d.][^()]*)$/, 'serving ($1)'],
  [/\bdia\b\.?/g, 'across'],
  [/\bFO\b/, 'fl oz'],
];

function portionOf(foodId: string, { seq, amount, measure, grams }: TablePortion): Portion | null {
  if (amount <= 0 || JUNK.test(measure) || OTHER_STATE.test(measure)) return null;
  const plain = rewrite(measure, LABEL_RULES);
  const label = amount > 1 ? plain.replace(/\b[a-z]{3,}s\b/i, (w) => pluralize.singular(w)) : plain;
  const unitGrams = round(grams / amount, 2);
  if (/yield/i.test(label) || unitGrams <= 0 || unitGrams > MAX_GRAMS) return null;
  return { id: portionId(foodId, seq), label, grams: unitGrams };
}

/** Lower is more ordinary. */
function oddness({ label, grams }: Portion, usualGrams: number | null): number {
  if (/^(fl )?oz\b|^lb\b/.test(label)) return 100;
  const distance = usualGrams === null ? 0 : Math.abs(Math.log(grams / usualGrams));
  return distance - (/medium|regular/.test(label) ? 0.8 : 0);
}

/** The portions that name one unit of the food as it is, the most ordinary first. */
export function plainPortions(food: TableFood): Portion[] {
  return food.portions
    .flatMap((portion) => portionOf(food.id, portion) ?? [])
    .filter((portion, at, all) => all.findIndex(({ label }) => label === portion.label) === at)
    .sort((a, b) => oddness(a, food.usualGrams) - oddness(b, food.usualGrams));
}
