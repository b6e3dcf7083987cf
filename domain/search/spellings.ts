import { distance } from 'fastest-levenshtein';

import { letterBits, type Lexicon } from '@/domain/search/search-index';
import { positionOf, prefixRange } from '@/domain/search/sorted';

export type QueryWord = {
  text: string;
  stem: string;
  /** What it costs to take the word for the start of a longer one; null if it cannot be. */
  prefixPenalty: number | null;
  /** How many typing slips to allow for. */
  slips: number;

  /** What it costs a food to lack the word; null if it must have it. */
  skipPenalty: number | null;
};

/** The terms that a word may stand for, each with the points that the guess costs. */
export type Spellings = Map<number, number>;

const SLIP_PENALTIES = { each: 22, otherLetters: 8, firstLetter: 14, unfinished: 20, realWord: 20 };
const MIN_UNFINISHED_LENGTH = 5;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** What it costs to read `typed` as a mistyped `word`; null if they are too far apart. */
export function slipPenalty(
  { text: typed, slips: allowed }: QueryWord,
  word: string,
): number | null {
  const isSameStart = typed[0] === word[0];
  if (Math.abs(word.length - typed.length) <= allowed) {
    const edits = distance(typed, word);
    const isSameLetters = edits <= 2 && letterBits(typed) === letterBits(word);
    // Two swapped letters are two edits but one slip.
    const slips = isSameLetters && word.length === typed.length ? 1 : edits;
    if (slips <= (!isSameStart ? 1 : isSameLetters ? 2 : allowed)) {
      return (
        slips * SLIP_PENALTIES.each +
        (isSameLetters ? 0 : SLIP_PENALTIES.otherLetters) +
        (isSameStart ? 0 : SLIP_PENALTIES.firstLetter)
      );
    }
  }
  const isUnfinished =
    isSameStart &&
    typed[1] === word[1] &&
    typed.length >= MIN_UNFINISHED_LENGTH &&
    word.length > typed.length &&
    distance(typed, word.slice(0, typed.length)) === 1;
  return isUnfinished ? 2 * SLIP_PENALTIES.each + SLIP_PENALTIES.unfinished : null;
}

/** Whether more than `limit` bits are set, for a limit of 1 or 2. */
function exceeds(bits: number, limit: number): boolean {
  const lessOne = bits & (bits - 1);
  return (limit === 1 ? lessOne : lessOne & (lessOne - 1)) !== 0;
}

function addSlips(
  spellings: Spellings,
  typed: QueryWord,
  { words, terms, letters }: Lexicon,
): void {
  const { text, stem, slips } = typed;
  const surcharge = positionOf(words, stem) >= 0 ? SLIP_PENALTIES.realWord : 0;
  function consider(at: number): void {
    if (at < 0) return;
    const penalty = (slipPenalty(typed, words[at]) ?? Infinity) + surcharge;
    if (penalty < (spellings.get(terms[at]) ?? Infinity)) spellings.set(terms[at], penalty);
  }

  const typedLetters = letterBits(text);
  const [start, end] = prefixRange(words, text[0]);
  for (let at = start; at < end; at++) {
    // Each typed letter that a word lacks is a slip, which rules most words out cheaply.
    if (!exceeds(typedLetters & ~letters[at], slips)) consider(at);
  }

  if (text.length < 3) return;
  const rest = text.slice(1);
  const otherStarts = [rest, text[1] + text[0] + text.slice(2)];
  for (const letter of ALPHABET) otherStarts.push(letter + rest, letter + text);
  for (const other of otherStarts) consider(positionOf(words, other));
}

export function spellingsOf(word: QueryWord, lexicon: Lexicon): Spellings {
  const { words, terms } = lexicon;
  const spellings: Spellings = new Map();
  if (word.prefixPenalty !== null) {
    const [start, end] = prefixRange(words, word.text);
    // Backwards, so that a term keeps the figure of its shortest word.
    for (let at = end - 1; at >= start; at--) {
      spellings.set(terms[at], word.prefixPenalty + words[at].length - word.text.length);
    }
  }
  const exact = positionOf(words, word.stem);
  if (exact >= 0) spellings.set(terms[exact], 0);
  if (word.slips > 0) addSlips(spellings, word, lexicon);
  return spellings;
}
