import { foodOf } from '@/domain/search/hits';
import { createMatcher, type Matcher } from '@/domain/search/match';
import { asideWords, type NameWord, nameWords } from '@/domain/search/name-words';
import { readingsOf } from '@/domain/search/readings';
import { buildIndex, type Lexicon } from '@/domain/search/search-index';

export type Named = { name: string; brand?: string | null };

/** Above the prior of any archive food. */
const OWN_PRIOR = 70;

/** People remember their own foods by any word of the name, so the other words count for little. */
const OWN_COST_SHARE = 0.25;

function lightened(word: NameWord): NameWord {
  const lighten = (points: number) => Math.round(points * OWN_COST_SHARE);
  return { text: word.text, role: word.role, cost: lighten(word.cost), gain: lighten(word.gain) };
}

/** Gives the matcher for a list, and indexes it again only when its names have changed. */
export function createListIndexer(): (items: readonly Named[]) => Matcher {
  let last: { key: string; matcher: Matcher } | undefined;
  return (items) => {
    const key = items.map(({ name, brand }) => `${name}\t${brand ?? ''}\n`).join('');
    if (last?.key !== key) {
      const names = items.map(({ name, brand }, food) => ({
        food,
        words: [...nameWords(name), ...(brand ? asideWords(brand) : [])].map(lightened),
        prior: OWN_PRIOR,
      }));
      last = { key, matcher: createMatcher(buildIndex(names)) };
    }
    return last.matcher;
  };
}

const matcherFor = createListIndexer();

export function filterNamed<T extends Named>(items: T[], query: string, lexicon: Lexicon): T[] {
  const found = new Set(readingsOf(query, lexicon).flatMap(matcherFor(items)).map(foodOf));
  return items.filter((_, at) => found.has(at));
}
