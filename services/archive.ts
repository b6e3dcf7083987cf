import { type ArchiveRow, fromArchiveRow } from '@/domain/archive-row';
import { type Food, type FoodOrigin, originOf } from '@/domain/food';
import { type Archive, createSearch, type PersonalFoods } from '@/domain/search/food-search';
import { createMatcher, type Matcher } from '@/domain/search/match';
import { filterNamed, type Named } from '@/domain/search/short-list';
import { lowerBound } from '@/domain/search/sorted';
import { loadVocabulary } from '@/domain/search/synonyms';

// An import would load the files at launch.
const TABLES = new Map<FoodOrigin, () => ArchiveRow[]>([
  ['fndds', () => require('@/assets/archive/fndds.json')],
  ['sr', () => require('@/assets/archive/sr.json')],
  ['cofid', () => require('@/assets/archive/cofid.json')],
  ['ciqual', () => require('@/assets/archive/ciqual.json')],
]);
const catalogue = () => require('@/assets/archive/search/catalogue.json');
const lexicon = () => require('@/assets/archive/search/lexicon.json');
const names = () => require('@/assets/archive/search/names.json');
const postings = () => require('@/assets/archive/search/postings.json');

const foodsById = new Map<string, Food>();

export function archiveFood(id: string): Food | null {
  const known = foodsById.get(id);
  if (known) return known;
  const rows = TABLES.get(originOf(id))?.() ?? [];
  const row = rows.at(lowerBound(rows.length, (at) => rows[at][0], id));
  if (row?.[0] !== id) return null;
  const food = fromArchiveRow(row);
  foodsById.set(id, food);
  return food;
}

let matcher: Matcher | undefined;

const archive: Archive = {
  catalogue,
  lexicon,
  matcher: () =>
    (matcher ??= createMatcher({ lexicon: lexicon(), names: names(), postings: postings() })),
  food: archiveFood,
};

/** Loads one file a turn, so that keystrokes are handled in between. */
export async function warmArchive(): Promise<void> {
  const steps = [catalogue, lexicon, names, postings, loadVocabulary, ...TABLES.values()];
  for (const load of steps) {
    await new Promise((resolve) => setTimeout(resolve));
    load();
  }
}

/** Searches the archive and the person's own foods, best first. A blank query gives everyday foods. */
export function createFoodSearch(personal: PersonalFoods): (query: string) => Food[] {
  return createSearch(archive, personal);
}

/** The items of a short list that search would find, in their own order. */
export function filterFoods<T extends Named>(items: T[], query: string): T[] {
  return query.trim() === '' ? items : filterNamed(items, query, lexicon());
}

/** Every food at once, for scripts and tests. No screen needs this. */
export function allArchiveFoods(): Food[] {
  return [...TABLES.values()].flatMap((load) => load().map(fromArchiveRow));
}
