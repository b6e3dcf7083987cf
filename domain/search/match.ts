import { FOOD_MASK, type Hit, NAMED_FLAG, SCORE_SHIFT } from '@/domain/search/hits';
import type { Reading } from '@/domain/search/readings';
import { POSTING, type SearchIndex } from '@/domain/search/search-index';
import { type QueryWord, type Spellings, spellingsOf } from '@/domain/search/spellings';

/** Finds the names that have every word of a reading. A food has a hit for each such name. */
export type Matcher = (reading: Reading) => Hit[];

type Lookup = { word: QueryWord; spellings: Spellings; size: number };

/** The query ends in the name's noun: "milk chocolate" is chocolate, "chocolate milk" is milk. */
const NOUN_BONUS = 12;

/** A lone letter or two is in thousands of names, of which only the likely ones are worth a look. */
const CROWD = { size: 800, letters: 2, minScore: 10 };

export function createMatcher({ lexicon, names, postings }: SearchIndex): Matcher {
  const { starts } = lexicon;
  const { floors, foods, headSizes } = names;
  const { nameShift, gainShift, gainMask, gainOffset, nounFlag, headFlag } = POSTING;
  const lookups = new WeakMap<QueryWord, Lookup>();

  // Scratch space by name. `passes` holds the last pass that a name survived, so nothing is cleared.
  const passes = new Int32Array(foods.length);
  const scores = new Int16Array(foods.length);
  const lastGains = new Int16Array(foods.length);
  const headCounts = new Int8Array(foods.length);
  let passCount = 0;

  function lookUp(word: QueryWord): Lookup {
    const known = lookups.get(word);
    if (known) return known;
    const lookup = { word, spellings: spellingsOf(word, lexicon), size: 0 };
    lookup.spellings.forEach((_, term) => (lookup.size += starts[term + 1] - starts[term]));
    lookups.set(word, lookup);
    return lookup;
  }

  /** Scores one word, and returns the names that have it and survived the pass before. */
  function runPass(
    spellings: Spellings,
    earlier: Spellings[],
    nounBonus: number,
    minScore: number,
  ): number[] {
    const pass = ++passCount;
    const isFirst = earlier.length === 0;
    const oldestAlive = isFirst ? 0 : pass - 1;
    const found: number[] = [];
    spellings.forEach((penalty, term) => {
      // One word of a name cannot answer two of the query: "chocolate ch".
      for (let at = 0; at < earlier.length; at++) if (earlier[at].has(term)) return;
      for (let at = starts[term], end = starts[term + 1]; at < end; at++) {
        const posting = postings[at];
        const name = posting >> nameShift;
        if (passes[name] < oldestAlive) continue;
        let gain = ((posting >> gainShift) & gainMask) - gainOffset - penalty;
        if (posting & nounFlag) gain += nounBonus;
        if (passes[name] !== pass) {
          const score = (isFirst ? floors[name] : scores[name]) + gain;
          if (score < minScore) return;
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
    });
    return found;
  }

  function forgive(alive: number[], penalty: number): void {
    for (const name of alive) {
      if (passes[name] !== passCount) scores[name] -= penalty;
      passes[name] = passCount;
    }
  }

  return ({ words, penalty }) => {
    const isOptional = ({ word }: Lookup) => Number(word.skipPenalty !== null);
    const rarestFirst = words
      .map(lookUp)
      .sort((a, b) => isOptional(a) - isOptional(b) || a.size - b.size);
    const isCrowd =
      words.length === 1 &&
      words[0].text.length <= CROWD.letters &&
      rarestFirst[0].size > CROWD.size;

    let alive: number[] = [];
    const earlier: Spellings[] = [];
    for (const { word, spellings } of rarestFirst) {
      const nounBonus = words.length > 1 && word === words.at(-1) ? NOUN_BONUS : 0;
      const found = runPass(spellings, earlier, nounBonus, isCrowd ? CROWD.minScore : -Infinity);
      if (earlier.length > 0 && word.skipPenalty !== null) forgive(alive, word.skipPenalty);
      else alive = found;
      if (alive.length === 0) return [];
      earlier.push(spellings);
    }

    // Readings of one word cannot win the noun bonus, so the others give it up.
    const handicap = penalty + (words.length > 1 ? NOUN_BONUS : 0);
    const [scoreShift, namedFlag, foodMask] = [SCORE_SHIFT, NAMED_FLAG, FOOD_MASK];
    return alive.map(
      (name) =>
        ((scores[name] - handicap) << scoreShift) |
        (headCounts[name] >= headSizes[name] ? namedFlag : 0) |
        (foodMask - foods[name]),
    );
  };
}
