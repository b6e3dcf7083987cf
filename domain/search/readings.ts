import type { Lexicon } from '@/domain/search/search-index';
import { positionOf, prefixRange } from '@/domain/search/sorted';
import type { QueryWord } from '@/domain/search/spellings';
import { meaningsOf, type Rewording, synonymsAt, wholeWord } from '@/domain/search/synonyms';
import { LINKS, splitWords, stemOf } from '@/domain/search/words';

/** One way to understand a query. A food must have all of its words. */
export type Reading = {
  words: QueryWord[];
  penalty: number;
  /** One of several meanings, whose best food belongs at the top. */
  isMeaning?: boolean;
};

const MAX_QUERY_LENGTH = 200;
const MAX_WORDS = 24;
const MAX_READINGS = 8;

/** A word in fewer names than this may well be a slip, or the start of a longer word. */
const FAMILIAR_USES = 4;

const PENALTIES = { prefix: 6, prefixOfWord: 50, skip: 16, join: 3, split: 6, splitOfWord: 14 };

/** Words of amount and praise, which people type and the tables mostly leave out. */
const OPTIONAL = new Set(
  `small medium large big mini half one two slice slices sliced piece pieces cup glass bowl mug pint
  can bottle bag packet portion serving scoop plain regular normal homemade organic ripe takeaway
  takeout`.split(/\s+/),
);

function usesAt({ terms, starts }: Lexicon, at: number): number {
  return at < 0 ? 0 : starts[terms[at] + 1] - starts[terms[at]];
}

function usesOf(stem: string, lexicon: Lexicon): number {
  return usesAt(lexicon, positionOf(lexicon.words, stem));
}

function startsFamiliarWord(text: string, lexicon: Lexicon): boolean {
  const [start, end] = prefixRange(lexicon.words, text);
  for (let at = start; at < end; at++) if (usesAt(lexicon, at) >= FAMILIAR_USES) return true;
  return false;
}

function typedWords(query: string, lexicon: Lexicon, isLenient: boolean): QueryWord[] {
  const texts = splitWords(query.trimStart().slice(0, MAX_QUERY_LENGTH))
    .slice(0, MAX_WORDS)
    // A link at the end may be the start of a word: "cheese on", "cheese onion".
    .filter((text, at, all) => !LINKS.has(text) || at === all.length - 1);
  return texts
    .map((text, at): QueryWord => {
      const stem = stemOf(text);
      const isWord = text.length > 2 && usesOf(stem, lexicon) >= FAMILIAR_USES;
      const isNumber = text[0] <= '9';
      const mayBeLink = at === texts.length - 1 && [...LINKS].some((link) => link.startsWith(text));
      return {
        text,
        stem,
        prefixPenalty: isWord || isNumber ? PENALTIES.prefixOfWord : PENALTIES.prefix,
        mayBeSlip: !isNumber && (isLenient || !(isWord || startsFamiliarWord(text, lexicon))),
        skipPenalty: mayBeLink
          ? PENALTIES.prefixOfWord
          : OPTIONAL.has(text)
            ? PENALTIES.skip
            : null,
      };
    })
    .filter((word, at, all) => all.findIndex(({ stem }) => stem === word.stem) === at);
}

/** "pop corn" as "popcorn". */
function joined([first, second]: QueryWord[], lexicon: Lexicon): Rewording[] {
  if (!second) return [];
  const word = { ...wholeWord(first.text + second.text), prefixPenalty: second.prefixPenalty };
  return usesOf(word.stem, lexicon) > 0 || startsFamiliarWord(word.text, lexicon)
    ? [{ length: 2, words: [word], penalty: PENALTIES.join }]
    : [];
}

/** "icecream" as "ice cream", and "macandcheese" as "mac cheese". */
function split({ text, mayBeSlip }: QueryWord, lexicon: Lexicon): Rewording[] {
  const found: Rewording[] = [];
  for (let at = 3; at < text.length - 1; at++) {
    const left = text.slice(0, at);
    if (usesOf(left, lexicon) === 0) continue;
    const right = wholeWord(text.slice(at).replace(/^and(?=...)/, ''));
    const isWhole = right.text.length > 2 && usesOf(right.stem, lexicon) > 0;
    if (!isWhole && !(mayBeSlip && startsFamiliarWord(right.text, lexicon))) continue;
    found.push({
      length: 1,
      words: [
        wholeWord(left),
        isWhole ? right : { ...right, prefixPenalty: PENALTIES.prefixOfWord },
      ],
      penalty: mayBeSlip ? PENALTIES.split : PENALTIES.splitOfWord,
    });
  }
  return found;
}

/**
 * The likeliest readings of a query, starting with the words as typed. The archive's lexicon says
 * which words are real; a lenient reading allows for a slip even in those.
 */
export function readingsOf(query: string, lexicon: Lexicon, isLenient = false): Reading[] {
  const typed = typedWords(query, lexicon, isLenient);
  if (typed.length === 0) return [];

  const readingsFrom: Reading[][] = [];
  readingsFrom[typed.length] = [{ words: [], penalty: 0 }];
  for (let at = typed.length - 1; at >= 0; at--) {
    const rest = typed.slice(at);
    readingsFrom[at] = [
      { length: 1, words: [typed[at]], penalty: 0 },
      ...synonymsAt(rest),
      ...joined(rest, lexicon),
      ...split(typed[at], lexicon),
    ]
      .flatMap(({ length, words, penalty }) =>
        readingsFrom[at + length].map((tail) => ({
          words: [...words, ...tail.words],
          penalty: penalty + tail.penalty,
        })),
      )
      .sort((a, b) => a.penalty - b.penalty)
      .slice(0, MAX_READINGS);
  }
  const meanings = typed.length === 1 ? meaningsOf(typed[0]) : [];
  return [...readingsFrom[0], ...meanings.map((words) => ({ words, penalty: 0, isMeaning: true }))];
}
