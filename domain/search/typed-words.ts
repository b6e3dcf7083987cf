import type { Lexicon } from '@/domain/search/search-index';
import { positionOf, prefixRange } from '@/domain/search/sorted';
import type { QueryWord } from '@/domain/search/spellings';
import { loadVocabulary } from '@/domain/search/synonyms';
import { OPTIONAL } from '@/domain/search/vocabulary';
import { LINKS, splitWords, stemOf } from '@/domain/search/words';

const MAX_QUERY_LENGTH = 200;
const MAX_WORDS = 24;

/** A word in fewer names than this may well be a slip. */
const FAMILIAR_USES = 4;

const PENALTIES = { prefix: 4, perUse: 2, prefixOfWord: 48, skip: 16, skipLast: 44 };
const MIN_LENGTHS = { lenient: 2, oneSlip: 3, rareWord: 4, twoSlips: 6 };

const LEADING_AMOUNT = /^[\d.,/½¼]+ ?(g|grams?|ml|oz|x)\s+(?=\p{L})/iu;
const LEADING_COUNT = /^\d+\s+\p{L}/u;
const EMOJI = /^[\ud83c-\ud83e]/;
const UNFINISHED_LINK = /^(w|wi|wit|o|i)$/;

function usesAt({ terms, uses }: Lexicon, at: number): number {
  return at < 0 ? 0 : uses[terms[at]];
}

/** How many names have the word. */
function usesOf(stem: string, lexicon: Lexicon): number {
  return usesAt(lexicon, positionOf(lexicon.words, stem));
}

export function isKnownWord(text: string, lexicon: Lexicon): boolean {
  return positionOf(lexicon.words, text) >= 0 || loadVocabulary().stems.has(text);
}

export function startsFamiliarWord(text: string, lexicon: Lexicon): boolean {
  const [start, end] = prefixRange(lexicon.words, text);
  for (let at = start; at < end; at++) if (usesAt(lexicon, at) >= FAMILIAR_USES) return true;
  return false;
}

function typedWord(text: string, lexicon: Lexicon, isLenient: boolean): QueryWord {
  const stem = stemOf(text);
  const uses = usesOf(stem, lexicon);
  const isNumber = text[0] <= '9';
  const isSound =
    uses >= FAMILIAR_USES || loadVocabulary().stems.has(stem) || startsFamiliarWord(text, lexicon);

  function slips(): number {
    if (isNumber || (isSound && !isLenient)) return 0;
    if (!isSound && uses === 0 && text.length >= MIN_LENGTHS.twoSlips) return 2;
    const minLength = isLenient
      ? MIN_LENGTHS.lenient
      : uses > 0
        ? MIN_LENGTHS.rareWord
        : MIN_LENGTHS.oneSlip;
    return text.length >= minLength ? 1 : 0;
  }

  const isOptional =
    OPTIONAL.has(text) || LINKS.has(text) || UNFINISHED_LINK.test(text) || EMOJI.test(text);

  // The commoner the word, the less likely it is to be the start of another: "egg", "eggplant".
  const asWord = isNumber ? Infinity : text.length > 2 ? uses * PENALTIES.perUse : 0;
  return {
    text,
    stem,
    prefixPenalty: Math.min(PENALTIES.prefix + asWord, PENALTIES.prefixOfWord),
    slips: slips(),

    skipPenalty: isOptional ? PENALTIES.skip : null,
  };
}

/** The words of a query, each with how far it can be trusted. */
export function typedWords(query: string, lexicon: Lexicon, isLenient: boolean): QueryWord[] {
  const text = query.trimStart().slice(0, MAX_QUERY_LENGTH).replace(LEADING_AMOUNT, '');
  const words = splitWords(text)
    .slice(0, MAX_WORDS)
    // A link at the end may be the start of a word: "cheese on", "cheese onion".
    .filter((word, at, all) => !LINKS.has(word) || at === all.length - 1)
    .map((word) => typedWord(word, lexicon, isLenient));
  // "2 eggs" is a count and "7 up" is a name.
  if (LEADING_COUNT.test(text)) words[0].skipPenalty = PENALTIES.skip;
  // The last word often says what the food is: "cup of tea", but "peanut butter cup".
  const last = words.at(-1);
  if (last?.skipPenalty && !LINKS.has(last.text)) last.skipPenalty = PENALTIES.skipLast;
  return words;
}
