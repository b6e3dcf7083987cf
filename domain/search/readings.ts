import type { Lexicon } from '@/domain/search/search-index';
import type { QueryWord } from '@/domain/search/spellings';
import { meaningsOf, type Rewording, synonymsAt, wholeWord } from '@/domain/search/synonyms';
import { isKnownWord, startsFamiliarWord, typedWords } from '@/domain/search/typed-words';
import { FRUITS } from '@/domain/search/vocabulary';

/** One way to understand a query. A food must have all of its words. */
export type Reading = {
  words: QueryWord[];
  penalty: number;
  /** One of several meanings, whose best food belongs at the top. */
  isMeaning?: boolean;
};

const MAX_READINGS = 8;
const PENALTIES = { join: 3, split: 6, splitOfWord: 14, unfinishedPart: 50 };
const PARTS = { minLength: 3, maxCount: 3, maxTotalLength: 30 };

/** What may stand in for a space: "and", or a key beside the space bar. */
const GLUE = /^(and|[cvbn])/;

/** "pop corn" as "popcorn". */
function joined(typed: QueryWord[], lexicon: Lexicon): Rewording[] {
  if (typed.length < 2) return [];
  const text = typed[0].text + typed[1].text;
  const word = { ...wholeWord(text), prefixPenalty: typed[1].prefixPenalty };
  return isKnownWord(word.stem, lexicon) || startsFamiliarWord(text, lexicon)
    ? [{ length: 2, words: [word], penalty: PENALTIES.join }]
    : [];
}

/** The ways to cut text into two or more words: "icecream", "macandcheese". */
function partsOf(text: string, lexicon: Lexicon, maxCount: number): QueryWord[][] {
  const ways: QueryWord[][] = [];
  for (let at = PARTS.minLength; at < text.length; at++) {
    if (!isKnownWord(text.slice(0, at), lexicon)) continue;
    const first = wholeWord(text.slice(0, at));
    const rest = wholeWord(text.slice(at));
    const last = [rest, wholeWord(rest.text.replace(GLUE, ''))].find(
      (word) => word.text.length >= PARTS.minLength && isKnownWord(word.stem, lexicon),
    );
    if (last && (last === rest || maxCount > 2)) {
      ways.push([first, last]);
    } else if (maxCount > 2 && startsFamiliarWord(rest.text, lexicon)) {
      ways.push([first, { ...rest, prefixPenalty: PENALTIES.unfinishedPart }]);
    } else if (maxCount > 2) {
      ways.push(...partsOf(rest.text, lexicon, maxCount - 1).map((parts) => [first, ...parts]));
    }
  }
  return ways;
}

/** A real word is only ever cut into two whole words. */
function split({ text, slips }: QueryWord, lexicon: Lexicon): Rewording[] {
  if (text.length > PARTS.maxTotalLength) return [];
  const forSplit = slips > 0 ? PENALTIES.split : PENALTIES.splitOfWord;
  return partsOf(text, lexicon, slips > 0 ? PARTS.maxCount : 2)
    .flatMap((parts) => combine(parts, synonymsAt))
    .map(({ words, penalty }) => ({ length: 1, words, penalty: penalty + forSplit }));
}

function asFruit(typed: QueryWord[]): Rewording[] {
  return typed.length > 1 && FRUITS.has(typed[0].text)
    ? [{ length: 1, words: [wholeWord('fruit')], penalty: 0 }]
    : [];
}

/** The cheapest ways through the words, taking each as it is or reworded. */
function combine(typed: QueryWord[], rewordingsAt: (rest: QueryWord[]) => Rewording[]): Reading[] {
  const readingsFrom: Reading[][] = [];
  readingsFrom[typed.length] = [{ words: [], penalty: 0 }];
  for (let at = typed.length - 1; at >= 0; at--) {
    const asTyped = { length: 1, words: [typed[at]], penalty: 0 };
    readingsFrom[at] = [asTyped, ...rewordingsAt(typed.slice(at))]
      .flatMap(({ length, words, penalty }) =>
        readingsFrom[at + length].map((tail) => ({
          words: words
            .filter(({ stem }) => !tail.words.some((word) => word.stem === stem))
            .concat(tail.words),
          penalty: penalty + tail.penalty,
        })),
      )
      .sort((a, b) => a.penalty - b.penalty)
      .slice(0, MAX_READINGS);
  }
  return readingsFrom[0];
}

/**
 * The likeliest readings of a query, starting with the words as typed. The archive's lexicon says
 * which words are real; a lenient reading allows for a slip even in those.
 */
export function readingsOf(query: string, lexicon: Lexicon, isLenient = false): Reading[] {
  const typed = typedWords(query, lexicon, isLenient);
  if (typed.length === 0) return [];
  const meanings = typed.length === 1 ? meaningsOf(typed[0]) : [];
  return [
    ...combine(typed, (rest) =>
      synonymsAt(rest).concat(
        joined(rest, lexicon),
        split(rest[0], lexicon),
        isLenient ? asFruit(rest) : [],
      ),
    ),
    ...meanings.map((words) => ({ words, penalty: 0, isMeaning: true })),
  ];
}
