import { distance } from 'fastest-levenshtein';

import { letterBits, type Lexicon } from '@/domain/search/search-index';
import { positionOf, prefixRange } from '@/domain/search/sorted';

export type QueryWord = {
  text: string;
  stem: string;
  /** What it costs to take the word for the start of a longer one; null if it cannot be. */
  prefixPenalty: number | null;
  mayBeSlip: boolean;
  /** What it costs a food to lack the word; null if it must have it. */
  skipPenalty: number | null;
};

/** The terms that a word may stand for, each with the points that the guess costs. */
export type Spellings = Map<number, number>;

const SLIP_PENALTIES = { each: 22, otherLetters: 8, firstLetter: 14, unfinished: 20 };
const MIN_LENGTHS = { oneSlip: 3, unfinished: 5, twoSlips: 6 };

/** What it costs to read `typed` as a mistyped `word`; null if they are too far apart. */
export function slipPenalty(typed: string, word: string): number | null {
  const allowed = typed.length < MIN_LENGTHS.twoSlips ? 1 : 2;
  const isSameStart = typed[0] === word[0];
  if (Math.abs(word.length - typed.length) <= allowed) {
    const edits = distance(typed, word);
    const isSameLetters = edits <= 2 && letterBits(typed) === letterBits(word);
    // Two swapped letters are two edits but one slip.
    const slips = isSameLetters && word.length === typed.length ? 1 : edits;
    if (slips <= (isSameStart ? allowed : 1)) {
      return (
        slips * SLIP_PENALTIES.each +
        (isSameLetters ? 0 : SLIP_PENALTIES.otherLetters) +
        (isSameStart ? 0 : SLIP_PENALTIES.firstLetter)
      );
    }
  }
  const isUnfinished =
    isSameStart &&
    typed.length >= MIN_LENGTHS.unfinished &&
    word.length > typed.length &&
    distance(typed, word.slice(0, typed.length)) === 1;
  return isUnfinished ? 2 * SLIP_PENALTIES.each + SLIP_PENALTIES.unfinished : null;
}

function addSlips(spellings: Spellings, typed: string, { words, terms, letters }: Lexicon): void {
  const typedLetters = letterBits(typed);
  const scan = (start: number, end: number, maxStrays: number) => {
    for (let at = start; at < end; at++) {
      // Each step clears one typed letter that the word lacks; any left over rule the word out.
      let strays = typedLetters & ~letters[at];
      strays &= strays - 1;
      if (strays !== 0 && (maxStrays === 1 || (strays & (strays - 1)) !== 0)) continue;
      const penalty = slipPenalty(typed, words[at]);
      if (penalty !== null && penalty < (spellings.get(terms[at]) ?? Infinity)) {
        spellings.set(terms[at], penalty);
      }
    }
  };
  scan(...prefixRange(words, typed[0]), typed.length < MIN_LENGTHS.twoSlips ? 1 : 2);
  // The first letter is seldom wrong, so the other words are tried only when nothing is close.
  if (Math.min(...spellings.values()) >= 2 * SLIP_PENALTIES.each) scan(0, words.length, 1);
}

export function spellingsOf(word: QueryWord, lexicon: Lexicon): Spellings {
  const { words, terms } = lexicon;
  const spellings: Spellings = new Map();
  if (word.prefixPenalty !== null) {
    const [start, end] = prefixRange(words, word.text);
    for (let at = start; at < end; at++) spellings.set(terms[at], word.prefixPenalty);
  }
  const exact = positionOf(words, word.stem);
  if (exact >= 0) spellings.set(terms[exact], 0);
  if (word.mayBeSlip && word.text.length >= MIN_LENGTHS.oneSlip) {
    addSlips(spellings, word.text, lexicon);
  }
  return spellings;
}
