import {
  GAIN_MASK,
  GAIN_OFFSET,
  GAIN_SHIFT,
  type Lexicon,
  NAME_SHIFT,
  type SearchIndex,
} from '@/domain/search/search-index';
import { addCorrections, spellingsOf } from '@/domain/search/spellings';
import { isLink, splitWords } from '@/domain/search/words';

const MAX_QUERY_LENGTH = 200;

/** The score of each food that has all the words. A word in `known` is not taken for a slip. */
export function matchFoods(query: string, index: SearchIndex, known: Lexicon): Map<number, number> {
  const { lexicon, names, postings } = index;
  let scores: Map<number, number> | null = null;
  for (const word of splitWords(query.slice(0, MAX_QUERY_LENGTH))) {
    if (scores && isLink(word)) continue;
    const spellings = spellingsOf(word, lexicon);
    if (spellingsOf(word, known).size === 0) addCorrections(spellings, word, lexicon);
    const next = new Map<number, number>();
    for (const [term, penalty] of spellings) {
      for (let at = lexicon.starts[term]; at < lexicon.starts[term + 1]; at++) {
        const name = postings[at] >> NAME_SHIFT;
        const before = scores ? scores.get(name) : names.floors[name];
        if (before === undefined) continue;
        const gain = ((postings[at] >> GAIN_SHIFT) & GAIN_MASK) - GAIN_OFFSET;
        next.set(name, Math.max(next.get(name) ?? -Infinity, before + gain - penalty));
      }
    }
    scores = next;
  }
  const foods = new Map<number, number>();
  scores?.forEach((score, name) => {
    const food = names.foods[name];
    foods.set(food, Math.max(foods.get(food) ?? -Infinity, score));
  });
  return foods;
}
