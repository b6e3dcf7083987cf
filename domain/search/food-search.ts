import type { Food } from '@/domain/food';
import { matchFoods } from '@/domain/search/match';
import { asideWords, nameWords } from '@/domain/search/name-words';
import { buildIndex, type Lexicon, type SearchIndex } from '@/domain/search/search-index';

export type Named = { name: string; brand?: string | null };

export type PersonalFoods = {
  customFoods: Food[];
  favouriteIds: string[];
  useCounts: Record<string, number>;
};

export type Catalogue = { ids: string[]; everyday: string[] };

export type Archive = {
  index: () => SearchIndex;
  catalogue: () => Catalogue;
  food: (id: string) => Food | null;
};

const MAX_RESULTS = 60;
const OWN_PRIOR = 70;
const BOOST = 25;

function indexOf(items: readonly Named[]): SearchIndex {
  return buildIndex(
    items.map(({ name, brand }, food) => ({
      food,
      words: [...nameWords(name), ...asideWords(brand ?? '')],
      prior: OWN_PRIOR,
    })),
  );
}

export function filterNamed<T extends Named>(items: T[], query: string, known: Lexicon): T[] {
  const matches = matchFoods(query, indexOf(items), known);
  return items.filter((_, at) => matches.has(at));
}

export function createSearch(archive: Archive, personal: PersonalFoods): (query: string) => Food[] {
  let ownIndex: SearchIndex | undefined;
  const liked = new Set([...personal.favouriteIds, ...Object.keys(personal.useCounts)]);
  return (query) => {
    const { ids, everyday } = archive.catalogue();
    if (query.trim() === '') return everyday.map((id) => archive.food(id)!);
    const index = archive.index();
    ownIndex ??= indexOf(personal.customFoods);
    const hits: { food: () => Food; score: number }[] = [];
    matchFoods(query, index, index.lexicon).forEach((score, at) => {
      const boost = liked.has(ids[at]) ? BOOST : 0;
      hits.push({ food: () => archive.food(ids[at])!, score: score + boost });
    });
    matchFoods(query, ownIndex, index.lexicon).forEach((score, at) => {
      hits.push({ food: () => personal.customFoods[at], score });
    });
    return hits
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_RESULTS)
      .map((hit) => hit.food());
  };
}
