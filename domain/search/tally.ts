import { POSTING, type SearchIndex } from '@/domain/search/search-index';
import type { Spellings } from '@/domain/search/spellings';

/** Running figures by name. Each word of each query is a new pass, so nothing is ever cleared. */
export type Tally = {
  pass: number;
  /** The last pass that the name survived. */
  passes: Int32Array;
  scores: Int16Array;
  lastGains: Int16Array;
  headCounts: Int8Array;
};

type WordPass = {
  spellings: Spellings;
  /** The words of this reading that have had their pass. */
  earlier: Spellings[];
  nounBonus: number;
  minScore: number;
};

export function createTally(size: number): Tally {
  return {
    pass: 0,
    passes: new Int32Array(size),
    scores: new Int16Array(size),
    lastGains: new Int16Array(size),
    headCounts: new Int8Array(size),
  };
}

/**
 * Scores one word, and returns the names that have it and all the earlier ones. This is the hot
 * loop, so it reads only local variables, which an interpreter keeps in registers.
 */
export function scoreWord(index: SearchIndex, tally: Tally, wordPass: WordPass): number[] {
  const { postings } = index;
  const { floors } = index.names;
  const { passes, scores, lastGains, headCounts } = tally;
  const { earlier, nounBonus, minScore } = wordPass;
  const { nameShift, gainShift, gainMask, gainOffset, nounFlag, headFlag } = POSTING;
  const pass = ++tally.pass;
  const isFirst = earlier.length === 0;
  const oldestAlive = isFirst ? 0 : pass - 1;

  // One word of a name cannot answer two of the query: "chocolate ch". But an earlier word's slip
  // does not take away what this one spells exactly: "tutti frutti".
  const spellings = isFirst ? wordPass.spellings : new Map(wordPass.spellings);
  for (const other of earlier)
    other.forEach((cost, term) => {
      if (cost === 0 || spellings.get(term) !== 0) spellings.delete(term);
    });

  const found: number[] = [];
  for (const term of spellings.keys()) {
    const deduction = gainOffset + spellings.get(term)!;
    const list = postings[term];
    for (let at = 0, end = list.length; at < end; at++) {
      const posting = list[at];
      const name = posting >> nameShift;
      if (passes[name] < oldestAlive) continue;
      let gain = ((posting >> gainShift) & gainMask) - deduction;
      if (posting & nounFlag) gain += nounBonus;
      if (passes[name] !== pass) {
        const score = (isFirst ? floors[name] : scores[name]) + gain;
        if (score < minScore) break;
        scores[name] = score;
        headCounts[name] = (isFirst ? 0 : headCounts[name]) + (posting & headFlag);
        lastGains[name] = gain;
        passes[name] = pass;
        found.push(name);
      } else if (gain > lastGains[name]) {
        scores[name] += gain - lastGains[name];
        lastGains[name] = gain;
      }
    }
  }
  return found;
}

/** Lets the names that lacked the last word survive, at a price. */
export function forgive({ pass, passes, scores }: Tally, alive: number[], penalty: number): void {
  for (const name of alive) {
    if (passes[name] !== pass) scores[name] -= penalty;
    passes[name] = pass;
  }
}
