import { type QueryWord, slipPenalty } from '@/domain/search/spellings';
import { ALSO, MEANINGS, SAME } from '@/domain/search/vocabulary';
import { stemOf } from '@/domain/search/words';

/** Another way to say `length` words of the query. */
export type Rewording = { length: number; words: QueryWord[]; penalty: number };

type Rule = { from: QueryWord[]; to: QueryWord[][]; penalty: number };

const PENALTIES = { same: 3, also: 12 };
const MIN_PREFIX = 4;

export function wholeWord(text: string): QueryWord {
  return { text, stem: stemOf(text), prefixPenalty: null, slips: 0, skipPenalty: null };
}

const linesOf = (table: string) => table.trim().split('\n');
const phrasesOf = (line: string) =>
  line.split(/[,:] /).map((text) => text.split(' ').map(wholeWord));

function oneWayRules(table: string): Rule[] {
  return linesOf(table)
    .map(phrasesOf)
    .map(([from, ...to]) => ({ from, to, penalty: PENALTIES.also }));
}

type Vocabulary = {
  byInitial: Record<string, Rule[] | undefined>;
  meanings: Rule[];
  stems: Set<string>;
};

let parsed: Vocabulary | undefined;

export function loadVocabulary(): Vocabulary {
  if (parsed) return parsed;
  const sameRules = linesOf(SAME)
    .map(phrasesOf)
    .flatMap((group) =>
      group.map((from) => ({
        from,
        to: group.filter((to) => to !== from),
        penalty: PENALTIES.same,
      })),
    );
  parsed = { byInitial: {}, meanings: oneWayRules(MEANINGS), stems: new Set() };
  for (const rule of [...sameRules, ...oneWayRules(ALSO)]) {
    (parsed.byInitial[rule.from[0].text[0]] ??= []).push(rule);
    for (const { stem } of rule.from) parsed.stems.add(stem);
  }
  return parsed;
}

function guessPenalty(typed: QueryWord, word: QueryWord, isAlone: boolean): number | null {
  // "Sweets" and "crisps" are foods; "sweet" and "crisp" are not.
  const needsPlural = isAlone && word.text === `${word.stem}s`;
  if (needsPlural ? typed.text === word.text : typed.stem === word.stem) return 0;
  if (word.text.startsWith(typed.text)) {
    return isAlone && typed.text.length < MIN_PREFIX ? null : typed.prefixPenalty;
  }
  return typed.slips > 0 ? slipPenalty(typed, word.text) : null;
}

/** The vocabulary's rewordings of the phrases that start at the first of `typed`. */
export function synonymsAt(typed: QueryWord[]): Rewording[] {
  const found: Rewording[] = [];
  for (const { from, to, penalty } of loadVocabulary().byInitial[typed[0].text[0]] ?? []) {
    if (from.length > typed.length) continue;
    let total = penalty;
    for (let at = 0; at < from.length && total < Infinity; at++) {
      total += guessPenalty(typed[at], from[at], from.length === 1) ?? Infinity;
    }
    if (total === Infinity) continue;
    for (const words of to) found.push({ length: from.length, words, penalty: total });
  }
  return found;
}

export function meaningsOf(word: QueryWord): QueryWord[][] {
  return loadVocabulary().meanings.find(({ from }) => from[0].stem === word.stem)?.to ?? [];
}
