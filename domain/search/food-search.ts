import type { Food } from '@/domain/food';
import { bestFirst, foodOf, type Hit, isNamed, scoreOf } from '@/domain/search/hits';
import type { Matcher } from '@/domain/search/match';
import { readingsOf } from '@/domain/search/readings';
import type { Lexicon } from '@/domain/search/search-index';
import { createListIndexer } from '@/domain/search/short-list';
import { positionOf } from '@/domain/search/sorted';

export type PersonalFoods = {
  customFoods: Food[];
  favouriteIds: string[];
  useCounts: Record<string, number>;
};

export type Catalogue = {
  /** Sorted. The index knows a food by its position here. */
  ids: string[];
  /** For each food, a number that it shares with near-identical rows. */
  twins: number[];
  everyday: string[];
};

/** Each part loads when it is first asked for. */
export type Archive = {
  catalogue: () => Catalogue;
  lexicon: () => Lexicon;
  matcher: () => Matcher;
  food: (id: string) => Food | null;
};

/** `meanings` holds the best hit for each meaning of a word such as "chips". */
type Matches = { hits: Int32Array; ownHits: Hit[]; meanings: Hit[] };
type Result = { id: string; score: number };

const MAX_RESULTS = 50;
const MAX_CANDIDATES = 70;
const TWIN_PENALTY = 12;
const BOOSTS = { favourite: 60, firstUse: 30, doubledUse: 8, max: 100 };

/** A best match under this is a guess, such as a slip, and need not stay ahead of personal foods. */
const SURE_SCORE = 15;

const matcherFor = createListIndexer();

function boostsOf({ favouriteIds, useCounts }: PersonalFoods): Map<string, number> {
  const boosts = new Map(favouriteIds.map((id) => [id, BOOSTS.favourite]));
  for (const [id, count] of Object.entries(useCounts)) {
    if (count < 1) continue;
    const forUse = BOOSTS.firstUse + Math.round(BOOSTS.doubledUse * Math.log2(count));
    boosts.set(id, Math.min(BOOSTS.max, (boosts.get(id) ?? 0) + forUse));
  }
  return boosts;
}

/** A personal food passes the best match only if the query names it: banana bread is no banana. */
function personalScore(hit: Hit, boost: number, ceiling: number): number {
  const score = scoreOf(hit) + boost;
  if (isNamed(hit) || score < ceiling) return score;
  // Just under the ceiling, and still in order among themselves.
  return ceiling - 1 / (2 + score - ceiling);
}

/** The scores of the best foods by position, each lowered for every twin that is ahead of it. */
function leadingScores(hits: Int32Array, twins: number[]): Map<number, number> {
  const scores = new Map<number, number>();
  const twinsAhead = new Map<number, number>();
  for (let at = 0; at < hits.length && scores.size < MAX_CANDIDATES; at++) {
    const food = foodOf(hits[at]);
    if (scores.has(food)) continue;
    const ahead = twinsAhead.get(twins[food]) ?? 0;
    twinsAhead.set(twins[food], ahead + 1);
    scores.set(food, scoreOf(hits[at]) - ahead * TWIN_PENALTY);
  }
  return scores;
}

/** Takes the words at face value first, and doubts them only if that finds nothing. */
function matchQuery(
  query: string,
  archive: Archive,
  matchOwn: Matcher,
  isLenient = false,
): Matches {
  const readings = readingsOf(query, archive.lexicon(), isLenient);
  const hitsByReading = readings.map(archive.matcher());
  const hits = bestFirst(([] as Hit[]).concat(...hitsByReading));
  const ownHits = readings.flatMap(matchOwn);
  if (hits.length + ownHits.length === 0 && !isLenient) {
    return matchQuery(query, archive, matchOwn, true);
  }
  const meanings = hitsByReading
    .filter((_, at) => readings[at].isMeaning)
    .map((found) => bestFirst(found)[0]);
  return { hits, ownHits, meanings };
}

function createRanker(archive: Archive, personal: PersonalFoods): (query: string) => Food[] {
  const { ids, twins } = archive.catalogue();
  const { customFoods } = personal;
  const matchOwn = matcherFor(customFoods);
  const customById = new Map(customFoods.map((food) => [food.id, food]));
  const boosts = boostsOf(personal);
  const archiveBoosts = new Uint8Array(ids.length);
  boosts.forEach((boost, id) => {
    const food = positionOf(ids, id);
    if (food >= 0) archiveBoosts[food] = boost;
  });

  return (query) => {
    const { hits, ownHits, meanings } = matchQuery(query, archive, matchOwn);
    const isSure = hits.length > 0 && isNamed(hits[0]) && scoreOf(hits[0]) >= SURE_SCORE;
    const ceiling = isSure ? scoreOf(hits[0]) : Infinity;
    const scores = leadingScores(hits, twins);
    const raise = (hit: Hit, score: number) =>
      scores.set(foodOf(hit), Math.max(score, scores.get(foodOf(hit)) ?? score));

    meanings.forEach((hit, at) => raise(hit, scoreOf(hits[0]) + meanings.length - at));
    if (boosts.size > 0) {
      for (const hit of hits) {
        const boost = archiveBoosts[foodOf(hit)];
        if (boost > 0) raise(hit, personalScore(hit, boost, ceiling));
      }
    }

    const results: Result[] = [];
    scores.forEach((score, food) => results.push({ id: ids[food], score }));
    for (const hit of ownHits) {
      const { id } = customFoods[foodOf(hit)];
      results.push({ id, score: personalScore(hit, boosts.get(id) ?? 0, ceiling) });
    }
    const ranked = new Set(results.sort((a, b) => b.score - a.score).map(({ id }) => id));
    return [...ranked].slice(0, MAX_RESULTS).map((id) => customById.get(id) ?? archive.food(id)!);
  };
}

const PLATE_LINK = / (?:and|on|&) /i;
const MAX_PLATE_FOODS = 3;

/** "beans on toast" is no row of any table, so each of its foods is offered in turn. */
function rankApart(query: string, rank: (query: string) => Food[]): Food[] {
  const parts = query.trim().split(PLATE_LINK);
  if (parts.length < 2 || parts.length > MAX_PLATE_FOODS) return [];
  const lists = parts.map(rank);
  const depth = Math.min(...lists.map((list) => list.length));
  const inTurn = lists[0].slice(0, depth).flatMap((_, at) => lists.map((list) => list[at]));
  return [...new Set(inTurn)].slice(0, MAX_RESULTS);
}

export function createSearch(archive: Archive, personal: PersonalFoods): (query: string) => Food[] {
  let rank: ReturnType<typeof createRanker> | undefined;
  return (query) => {
    if (query.trim() === '') return archive.catalogue().everyday.map((id) => archive.food(id)!);
    rank ??= createRanker(archive, personal);
    const foods = rank(query);
    return foods.length > 0 ? foods : rankApart(query, rank);
  };
}
