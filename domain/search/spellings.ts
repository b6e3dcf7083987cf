import { distance } from 'fastest-levenshtein';

import { letterBits, type Lexicon } from '@/domain/search/search-index';
import { lowerBound, positionOf } from '@/domain/search/sorted';
import { stemOf } from '@/domain/search/words';

/** The terms that a typed word may stand for, each with the points that the guess costs. */
export type Spellings = Map<number, number>;

const PENALTIES = { prefix: 8, prefixOfWord: 45, slip: 25 };

export function spellingsOf(typed: string, { words, terms }: Lexicon): Spellings {
  const spellings: Spellings = new Map();
  const exact = positionOf(words, stemOf(typed));
  const penalty = exact >= 0 && typed.length > 2 ? PENALTIES.prefixOfWord : PENALTIES.prefix;
  const end = lowerBound(words, `${typed}\uffff`);
  for (let at = lowerBound(words, typed); at < end; at++) spellings.set(terms[at], penalty);
  if (exact >= 0) spellings.set(terms[exact], 0);
  return spellings;
}

export function addCorrections(spellings: Spellings, typed: string, lexicon: Lexicon): void {
  const { words, terms, letters } = lexicon;
  if (typed.length < 4) return;
  const allowed = typed.length < 6 ? 1 : 2;
  const typedLetters = letterBits(typed);
  for (let at = 0; at < words.length; at++) {
    let strays = typedLetters & ~letters[at];
    strays &= strays - 1;
    if (strays !== 0 || Math.abs(words[at].length - typed.length) > allowed) continue;
    const slips = distance(typed, words[at]);
    if (slips <= allowed && !spellings.has(terms[at])) {
      spellings.set(terms[at], slips * PENALTIES.slip);
    }
  }
}
