import { isLink, splitWords } from '@/domain/search/words';

export type NameWord = {
  text: string;
  /** Points that the food loses when the query leaves this word out. */
  cost: number;
  /** Points that it wins when the query has the word. */
  gain: number;
  /** The head says what the food is ("Orange juice"), and its last word is the noun. */
  role: 'noun' | 'head' | 'detail';
};

export const COSTS = { noun: 44, head: 34, ingredient: 22, detail: 14, plain: 1 };
const ABSENT_GAIN = -15;

/** Words that describe a food as people assume it to be. */
const PLAIN = new Set(
  `raw fresh plain regular average standard ordinary original whole ripe eating flesh only skin peel
  peeled pitted cooked boiled steamed drained prepared made ready eat serve retail prepacked
  homemade home recipe commercial commercially all varieties variety type types style year round
  enriched unenriched fortified unfortified pasteurised unsalted salt added includes mature eaten
  solids`.split(/\s+/),
);
const NEGATIONS = new Set(['no', 'not', 'without']);
const JOINERS = new Set(['with', 'in', 'on', 'from', 'for']);

function clauseWords(clause: string, isFirst: boolean): NameWord[] {
  const texts = splitWords(clause);
  const words: NameWord[] = [];
  let part: 'head' | 'detail' | 'ingredient' | 'absent' = isFirst ? 'head' : 'detail';
  let isAlternative = false;
  for (const [at, text] of texts.entries()) {
    if (NEGATIONS.has(text) && !(isFirst && at === 0)) part = 'absent';
    if (JOINERS.has(text)) part = text === 'with' ? 'ingredient' : 'detail';
    if (isLink(text)) {
      isAlternative = text === 'or';
      continue;
    }
    const next = texts[at + 1];
    const isLast = !next || next === 'or' || JOINERS.has(next) || NEGATIONS.has(next);
    const role = part !== 'head' ? 'detail' : isLast ? 'noun' : 'head';
    if (part === 'absent') {
      words.push({ text, cost: 0, gain: NEGATIONS.has(text) ? -ABSENT_GAIN : ABSENT_GAIN, role });
    } else {
      const gain = COSTS[role === 'noun' ? role : PLAIN.has(text) ? 'plain' : part];
      words.push({ text, cost: isAlternative ? COSTS.plain : gain, gain, role });
    }
  }
  return words;
}

/** Words that may match but are never missed, such as a brand or a note in brackets. */
export function asideWords(text: string): NameWord[] {
  return splitWords(text)
    .filter((word) => !isLink(word))
    .map((word) => ({ text: word, cost: 0, gain: COSTS.detail, role: 'detail' }));
}

export function nameWords(name: string): NameWord[] {
  const brackets = /\([^)]*\)/g;
  return [
    ...name
      .replace(brackets, ' ')
      .replaceAll('/', ' or ')
      .split(',')
      .flatMap((clause, at) => clauseWords(clause, at === 0)),
    ...(name.match(brackets) ?? []).flatMap(asideWords),
  ];
}
