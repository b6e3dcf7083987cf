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

const matchers = new WeakMap<readonly Named[], Matcher>();

/** Indexes a list on first use, and keeps the index for as long as the list lives. */
export function matcherFor(items: readonly Named[]): Matcher {
  let matcher = matchers.get(items);
  if (!matcher) {
    const names = items.map(({ name, brand }, food) => ({
      food,
      words: [...nameWords(name), ...(brand ? asideWords(brand) : [])].map(lightened),
      prior: OWN_PRIOR,
    }));
    matcher = createMatcher(buildIndex(names));
    matchers.set(items, matcher);
  }
  return matcher;
}

export function filterNamed<T extends Named>(items: T[], query: string, lexicon: Lexicon): T[] {
  const found = new Set(readingsOf(query, lexicon).flatMap(matcherFor(items)).map(foodOf));
  return items.filter((_, at) => found.has(at));
}
