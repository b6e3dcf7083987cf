import { LINKS, splitWords } from '@/domain/search/words';

export type NameWord = {
  text: string;
  /** Points that the food loses when the query leaves this word out. */
  cost: number;
  /** Points that it wins back when the query has the word. */
  gain: number;
  /** The head says what the food is ("Orange juice"), and its last word is the noun. */
  role: 'noun' | 'head' | 'detail';
};

export const COSTS = { noun: 48, head: 32, ingredient: 24, detail: 14, plain: 1 };

/** Someone who types "sugar" does not want "no added sugar", unless they type "no" as well. */
const NEGATION_POINTS = 25;
const NEGATIONS = new Set(['no', 'not', 'without', 'excluding', 'than']);
const PHRASE_STARTS = new Set(['with', 'in', 'on', 'from', 'for', 'made', ...NEGATIONS]);

/** Words that describe a food as people assume it to be. */
const PLAIN = new Set(
  `raw fresh plain regular average standard original whole ripe eating flesh only peeled
  pitted kernel kernels cooked boiled steamed drained prepared made ready eat serve retail
  prepacked homemade recipe commercial commercially all varieties variety type types style
  year enriched unenriched unfortified pasteurised unsalted salt added includes mature eaten solids
  brewed infusion bakery purpose  reheated`.split(/\s+/),
);

/** A clause cut before each "with", "in", "no" and the like. */
function phrasesOf(clause: string): string[][] {
  const phrases: string[][] = [];
  for (const text of splitWords(clause)) {
    if (phrases.length === 0 || PHRASE_STARTS.has(text)) phrases.push([]);
    phrases.at(-1)!.push(text);
  }
  return phrases;
}

function absentWords(texts: string[]): NameWord[] {
  return texts
    .filter((text) => !LINKS.has(text))
    .map((text, at) => {
      const gain = at === 0 ? NEGATION_POINTS : text === 'added' ? 0 : -NEGATION_POINTS;
      return { text, cost: 0, gain, role: 'detail' };
    });
}

function phraseWords(texts: string[], isHead: boolean): NameWord[] {
  if (!isHead && NEGATIONS.has(texts[0])) return absentWords(texts);
  const nounAt = texts.findLastIndex((text, at) => !LINKS.has(text) && texts[at - 1] !== 'or');
  const detail = texts[0] === 'with' ? 'ingredient' : 'detail';
  const words: NameWord[] = [];
  texts.forEach((text, at) => {
    if (LINKS.has(text)) return;
    if (texts[at - 1] === 'or' && words.length > 0) {
      words.push({ ...words.at(-1)!, text, cost: 0 });
      return;
    }
    const role = !isHead ? 'detail' : at === nounAt ? 'noun' : 'head';
    const cost = COSTS[role !== 'detail' ? role : PLAIN.has(text) ? 'plain' : detail];
    words.push({ text, cost, gain: cost, role });
  });
  return words;
}

/** Words that may match but are hardly missed, such as a brand or a note in brackets. */
export function asideWords(text: string): NameWord[] {
  return splitWords(text)
    .filter((word) => !LINKS.has(word))
    .map((word) => ({ text: word, cost: COSTS.plain, gain: COSTS.plain, role: 'detail' }));
}

/** Phrases whose words would matter elsewhere: "Chicken, skin" is skin, "Apple, with skin" is not. */
const ASIDES =
  /\([^)]*\)|\bin (\w*salted )?water|\b(with|and|in|includes) (skin|peel)\b|\b(skin|peel)(?= (not )?eaten)|and (own brand|similar) \w+|home[ -](recipe|prepared)/g;

export function nameWords(name: string): NameWord[] {
  return [
    ...name
      .replace(ASIDES, ' ')
      .replace(/(and)?\/(or\b)?/g, ' or ')
      .split(/[,;]/)
      .flatMap(phrasesOf)
      .flatMap((phrase, at) => phraseWords(phrase, at === 0)),
    ...(name.match(ASIDES) ?? []).flatMap(asideWords),
  ];
}
