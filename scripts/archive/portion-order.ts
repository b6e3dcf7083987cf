import type { Portion } from '@/domain/food';
import { splitWords, stemOf } from '@/domain/search/words';
import type { TableFood } from '@/scripts/archive/table-food';

/** Points against a label. A point is as bad as an e-fold from the usual weight. */
const LABEL_ODDNESS: [RegExp, number][] = [
  [/^(fl )?oz\b/, 100],
  [/^(lb|quart|pint)\b/, 101],
  [/medium|regular/, -0.8],
  [/^(?!.*(medium|regular)).*(small|large|mini|thin|thick|size|jumbo|baby|child|kid)/, 1.2],
  [/container|packet|pouch|package|box|bottle|drink|school/, 0.9],
  [/[A-Z]|leaf|calorie/, 1],
  [/^cup\b.*(crumb|crushed|mashed|pureed|shell|pieces|whipped)/, 0.8],
  [/^(cup|tablespoon|glass|scoop)$|^can \(12/, -0.3],
];

/** The food as one counts it: an egg, a slice. Nobody counts blueberries. */
const COUNTABLE = {
  pattern: /^(medium|regular|fruit|whole|item|piece\/slice)($| \()|link$/,
  minGrams: 10,
  oddness: -1,
};

/** Without the survey's usual weight, anything up to this may be one person's helping. */
const MAX_HELPING_GRAMS = 300;

/** The first portion is offered as the amount, so a whole cake or a cup of syrup must not lead. */
const OUTSIZE = { carbs: 130, oddness: 200 };

export function ordinaryFirst(
  portions: Portion[],
  { figures, name, usualGrams }: TableFood,
): Portion[] {
  const nameStems = splitWords(name.split(',')[0]).map(stemOf);

  const isSoldSliced = !/\braw\b|sausage/.test(name);

  function oddness({ label, grams }: Portion): number {
    const isCountable =
      (isSoldSliced && /^(medium |regular |or )*slice/.test(label)) ||
      COUNTABLE.pattern.test(label) ||
      nameStems.includes(stemOf(label.replace(/^(medium|regular) |,? \(.*|, medium.*/, '')));
    // Too much is worse than too little, since a portion can be counted up.
    const excess = Math.log(grams / (usualGrams ?? MAX_HELPING_GRAMS));
    return (
      (excess > 0 ? 2 * excess : usualGrams === null ? 0 : -excess * 0.8) +
      (isCountable && grams >= Math.min(COUNTABLE.minGrams, (usualGrams ?? Infinity) / 8)
        ? COUNTABLE.oddness
        : 0) +
      ((grams * (figures.carbs ?? 0)) / 100 > OUTSIZE.carbs ? OUTSIZE.oddness : 0) +
      LABEL_ODDNESS.reduce(
        (total, [pattern, points]) => total + (pattern.test(label) ? points : 0),
        0,
      )
    );
  }

  return [...portions].sort((a, b) => oddness(a) - oddness(b));
}
