import Fraction from 'fraction.js';
import pluralize from 'pluralize';

import { portionId } from '@/domain/archive-row';
import { MAX_GRAMS } from '@/domain/fields';
import type { Portion } from '@/domain/food';
import { ordinaryFirst } from '@/scripts/archive/portion-order';
import { type Rewrite, rewrite } from '@/scripts/archive/rewrite';
import { round } from '@/scripts/archive/round';
import type { TableFood, TablePortion } from '@/scripts/archive/table-food';

const OUNCE_GRAMS = 28.35;

const JUNK =
  /not specified|guideline amount|(surface|cubic|linear) inch|recipe|^\(|^[\d/-]+" dia|^(g|grams?|ml|milliliter)\b/i;

/** Measures of the food in one state with the weight of another: a dry cup, once cooked. */
const OTHER_STATE =
  /(dry|raw|unpopped)\b.*\byield|yield from [\d/]+ lb|^oz,? yield|cooked from|^cup,? dry mix/i;

const STANDARD_UNIT = /^(cup|tbsp|tablespoon|tsp|teaspoon|fl oz|oz|lb)\b/;

/** No food is dense enough to pass these, so a heavier measure is a slip in the table. */
const MAX_UNIT_GRAMS: [RegExp, number][] = [
  [/^cup\b/, 400],
  [/^(tbsp|tablespoon)/, 30],
  [/^(tsp|teaspoon)/, 15],
  [/^fl oz/, 50],
  [/^oz/, 35],
];

const LABEL_RULES: Rewrite[] = [
  [/\( ?yield (after cooking, |after )(bone[^)]*)\)/i, '($2)'],
  [
    /\( ?(yield (after|from)|includes? |mean serving|sum of|average weight|approximate serving)[^)]*\)/i,
    '',
  ],
  [/^(ear.*|pod|coconut|.* in shell),? yields$/, '$1'],
  [/\([^(]*(1 ?|NLEA )serving[^)]*\)/i, ''],
  [/(?<=\S) 1 (NLEA )?serving$|(1 )?NLEA /, ''],
  [/,? ?\(?\bNFS\b\)?|, NS as to .*|, any (size|cut)\b.*/, ''],
  [/,? (excluding|without) refuse/, ''],
  [/\(\d{3} x \d{3}\)| From \d{5}| \d{4} label| filled with tap water/, ''],
  [/^(each|1) (?!\()/, ''],
  [/^each/, 'item'],
  [/ (serving size )?varied .*| assumed specific .*|\(analytical measurement\)/, ''],
  [/^1\/2 /, 'half '],
  [/^([\d.]+[ -](oz|calorie|inch)|1"|1-3 ring) ([^(]*).*/, '$3 ($1)'],
  [/^Tbsp/, 'tbsp'],
  [/Serving/, 'serving'],
  [/^Juice of 1/, 'juice of one'],
  [/^Skin from 1/, 'skin of one'],
  [/^Topping from 1/, 'topping of one'],
  [/^(serving|can|bottle|bar|package),? ((about |approx\w* )?[\d.][^()]*)$/, '$1 ($2)'],
  [/\bdia(meter)?\b\.?/g, 'across'],
  [/\bFO\b/, 'fl oz'],
];

/** The label and weight of one unit; null where the table's words do not say what one is. */
function oneUnit({ amount, measure, grams }: TablePortion): Omit<Portion, 'id'> | null {
  // In "6 inch sub" the amount is a size, not a count.
  const sized = /^(inch|oz|fl oz) (?:1 )?(sub|bar|cup|pouch)$/.exec(measure);
  if (sized) return { label: `${sized[2]} (${amount} ${sized[1]})`, grams };

  let label = rewrite(measure, LABEL_RULES);
  if (amount === 1) return { label, grams };

  // Figures in the label may describe the whole amount: "0.5 container (4 oz)".
  if (STANDARD_UNIT.test(label)) label = label.replace(/ \([^")]*\d[^")]*\)/, '');
  const isPartOfPackage = amount < 1 && label.startsWith('package');
  if (/\d/.test(label.replace(/\([\d/ -]+"[^)]*\)/, '')) && !isPartOfPackage) return null;
  if (amount > 1)
    label = label.replace(/(?<!(oz|out|[,(]) ?.*)\b[a-z]{3,}s\b/i, (word) =>
      pluralize.singular(word),
    );
  // The table writes a third as 0.33 and an eighth as 0.12.
  const count = amount < 0.9 ? new Fraction(amount).roundTo('1/24').valueOf() : amount;
  return { label, grams: grams / (Math.abs(count - amount) < 0.007 ? count : amount) };
}

function isCredible({ label, grams }: Omit<Portion, 'id'>): boolean {
  const statedOunces = /\(([\d.]+) ?oz\)/.exec(label)?.[1];
  const share =
    statedOunces && !/prepared/.test(label) ? grams / (Number(statedOunces) * OUNCE_GRAMS) : 1;
  const limit = MAX_UNIT_GRAMS.find(([unit]) => unit.test(label))?.[1] ?? MAX_GRAMS;
  return grams >= 0.01 && grams <= limit && share > 0.5 && share < 1.5 && !/yield/i.test(label);
}

const ON_TAP = /\b(beer|cider)\b/i;
/** The tables number their own portions from 1. */
const PINT_SEQ = 0;
const US_FL_OZ_IN_UK_PINT = 19.215;

function pintOf(foodId: string, fluidOunce: Portion): Portion {
  return {
    id: portionId(foodId, PINT_SEQ),
    label: 'pint (UK)',
    grams: round(fluidOunce.grams * US_FL_OZ_IN_UK_PINT, 0),
  };
}

/** The portions that name one unit of the food as it is, the most ordinary first. */
export function plainPortions(food: TableFood): Portion[] {
  const portions = food.portions
    .filter(
      ({ amount, measure }) => amount > 0 && !JUNK.test(measure) && !OTHER_STATE.test(measure),
    )
    .flatMap((portion) => {
      const unit = oneUnit(portion);
      return unit && isCredible(unit)
        ? { id: portionId(food.id, portion.seq), label: unit.label, grams: round(unit.grams, 2) }
        : [];
    })
    .filter((portion, at, all) => all.findIndex(({ label }) => label === portion.label) === at);
  return ordinaryFirst(portions, food).flatMap((portion) =>
    food.isAlcohol && ON_TAP.test(food.name) && portion.label === 'fl oz'
      ? [pintOf(food.id, portion), portion]
      : portion,
  );
}
