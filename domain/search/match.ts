import { FOOD_MASK, type Hit, NAMED_FLAG, SCORE_SHIFT } from '@/domain/search/hits';
import type { Reading } from '@/domain/search/readings';
import type { SearchIndex } from '@/domain/search/search-index';
import { type QueryWord, type Spellings, spellingsOf } from '@/domain/search/spellings';
import { createTally, forgive, scoreWord } from '@/domain/search/tally';

/** Finds the names that have every word of a reading. A food has a hit for each such name. */
export type Matcher = (reading: Reading) => Hit[];

type Lookup = { word: QueryWord; spellings: Spellings; size: number };

/** The query ends in the name's noun: "milk chocolate" is chocolate, "chocolate milk" is milk. */
const NOUN_BONUS = 22;

/** A lone letter or two is in thousands of names, of which only the likely ones are worth a look. */
const CROWD = { size: 800, letters: 2, minScore: 15 };

export function createMatcher(index: SearchIndex): Matcher {
  const { lexicon, names } = index;
  const { foods, headSizes } = names;
  const lookups = new WeakMap<QueryWord, Lookup>();
  const tally = createTally(foods.length);

  function lookUp(word: QueryWord): Lookup {
    const known = lookups.get(word);
    if (known) return known;
    const lookup = { word, spellings: spellingsOf(word, lexicon), size: 0 };
    lookup.spellings.forEach((_, term) => (lookup.size += lexicon.uses[term]));
    lookups.set(word, lookup);
    return lookup;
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
      const found = scoreWord(index, tally, {
        spellings,
        earlier,
        nounBonus: words.length > 1 && word === words.at(-1) ? NOUN_BONUS : 0,
        minScore: isCrowd ? CROWD.minScore : -Infinity,
      });
      if (earlier.length > 0 && word.skipPenalty !== null) forgive(tally, alive, word.skipPenalty);
      else alive = found;
      if (alive.length === 0) return [];
      earlier.push(spellings);
    }

    // Readings of one word cannot win the noun bonus, so the others give it up.
    const handicap = penalty + (words.length > 1 ? NOUN_BONUS : 0);
    const { scores, headCounts } = tally;
    const [scoreShift, namedFlag, foodMask] = [SCORE_SHIFT, NAMED_FLAG, FOOD_MASK];
    return alive.map(
      (name) =>
        ((scores[name] - handicap) << scoreShift) |
        (headCounts[name] >= headSizes[name] ? namedFlag : 0) |
        (foodMask - foods[name]),
    );
  };
}
