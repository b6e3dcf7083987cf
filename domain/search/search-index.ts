import type { NameWord } from '@/domain/search/name-words';
import { stemOf } from '@/domain/search/words';

/** One of the names that a food goes by. `food` is its position in the indexed list. */
export type IndexedName = { food: number; words: NameWord[]; prior: number };

export type Lexicon = {
  /** Every word and stem, sorted. */
  words: string[];
  /** For each word, its term: singular and plural share one. */
  terms: number[];
  /** For each word, a bit for each letter in it. */
  letters: number[];
  /** For each term, how many names have it. */
  uses: number[];
};

export type NameTable = {
  foods: number[];
  /** The score before any word matches: the prior less the cost of every word. */
  floors: number[];
  headSizes: number[];
};

/**
 * `postings` has a list for each term, best first. A posting packs a name's number, the word's gain
 * and two flags into one integer.
 */
export type SearchIndex = { lexicon: Lexicon; names: NameTable; postings: number[][] };

export const POSTING = {
  headFlag: 1,
  nounFlag: 2,
  gainShift: 2,
  gainMask: 127,
  gainOffset: 32,
  nameShift: 9,
};

export function letterBits(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at++) bits |= 1 << (word.charCodeAt(at) % 30);
  return bits;
}

function postingOf(name: number, { gain, role }: NameWord): number {
  const { headFlag, nounFlag, gainShift, gainOffset, nameShift } = POSTING;
  const flags = role === 'noun' ? nounFlag | headFlag : role === 'head' ? headFlag : 0;
  return (name << nameShift) | ((gain + gainOffset) << gainShift) | flags;
}

export function buildIndex(indexed: readonly IndexedName[]): SearchIndex {
  const termOf = new Map<string, number>();
  const lists: { posting: number; score: number }[][] = [];
  const names: NameTable = { foods: [], floors: [], headSizes: [] };

  function termFor(text: string): number {
    const known = termOf.get(text);
    if (known !== undefined) return known;
    const stem = stemOf(text);
    const term = termOf.get(stem) ?? lists.push([]) - 1;
    termOf.set(stem, term).set(text, term);
    return term;
  }

  indexed.forEach(({ food, words, prior }, name) => {
    const distinct = new Map<number, NameWord>();
    let floor = Math.round(prior);
    let headSize = 0;
    for (const word of words) {
      const term = termFor(word.text);
      if (distinct.has(term)) continue;
      distinct.set(term, word);
      floor -= word.cost;
      if (word.role !== 'detail' && word.cost === word.gain) headSize++;
    }
    names.foods.push(food);
    names.floors.push(floor);
    names.headSizes.push(headSize);
    distinct.forEach((word, term) => {
      lists[term].push({ posting: postingOf(name, word), score: floor + word.gain });
    });
  });

  const postings = lists.map((list) =>
    list.sort((a, b) => b.score - a.score).map(({ posting }) => posting),
  );
  const uses = lists.map((list) => list.length);
  const words = [...termOf.keys()].sort();
  const terms = words.map((word) => termOf.get(word)!);
  return { lexicon: { words, terms, letters: words.map(letterBits), uses }, names, postings };
}
