import { type FoodOrigin, originOf } from '@/domain/food';
import type { Catalogue } from '@/domain/search/food-search';
import type { NameWord } from '@/domain/search/name-words';
import { buildIndex, type SearchIndex } from '@/domain/search/search-index';
import { createOtherNames, ownWords } from '@/scripts/archive/search-names';
import { priced } from '@/scripts/archive/states';
import { keyOf, type Survey } from '@/scripts/archive/survey';
import type { ArchiveFood } from '@/scripts/archive/table-food';
import { createRepricer } from '@/scripts/archive/typical-words';

const TABLE_POINTS: Partial<Record<FoodOrigin, number>> = { fndds: 9, cofid: 5, ciqual: -5 };
const POINTS = { portions: 8, generic: 5, vague: -6, branded: -12, babyFood: -60, specialist: -40 };

/** Points for each e-fold of reports: of the row, of its kind, and of all that shares its head. */
const REPORT_POINTS = { food: 1, kind: 1.8, head: 1.2 };

/** A note such as "crumpet" on English muffins stands for only some of the row's reports. */
const NOTE_POPULARITY_SHARE = 0.6;

const SPECIALIST =
  /Alaska Native|Navajo|Indians\)|Shoshone|Hopi|\(Southwest|Apache|industrial|as an ingredient|^Topping from|school|Martinique|Reunion|imitation|\bhuman\b/i;

const VAGUE = /^[^,]*, \w+ or \w+,/;
const BRANDED = /\([A-Z][^)]*\)$|\b(?!UHT)[A-Z]{3}/;

const EVERYDAY = { count: 40, minPortionCarbs: 10 };

const headWords = (words: NameWord[]) => words.filter(({ role }) => role !== 'detail');

/** How likely a food is to be the one meant, by what sort of row it is. */
function standingOf(food: ArchiveFood): number {
  return (
    (TABLE_POINTS[originOf(food.id)] ?? 0) +
    (food.portions.length > 0 ? POINTS.portions : 0) +
    (food.isGeneric ? POINTS.generic : 0) +
    (VAGUE.test(food.name) ? POINTS.vague : 0) +
    (BRANDED.test(food.name) ? POINTS.branded : 0) +
    (food.isBabyFood ? POINTS.babyFood : 0) +
    (SPECIALIST.test(food.name) ? POINTS.specialist : 0)
  );
}

function popularityOf(food: ArchiveFood, words: NameWord[], survey: Survey): number {
  const ofFood = survey.reportsOfFood(food.id);
  const ofKind = Math.max(ofFood, survey.reportsOfKind(words));
  const standsForKind = food.isGeneric && originOf(food.id) === 'fndds';
  return (
    REPORT_POINTS.food * Math.log1p(standsForKind ? ofKind : ofFood) +
    REPORT_POINTS.kind * Math.log1p(ofKind)
  );
}

/** For each key, the position where it first occurs. */
function firstPositions(keys: string[]): number[] {
  const firsts = new Map(keys.map((key, at) => [key, at] as const).reverse());
  return keys.map((key) => firsts.get(key)!);
}

/** The most reported foods that have carbohydrate to count, one of each sort. */
function everydayIds(foods: ArchiveFood[], survey: Survey): string[] {
  const portionCarbs = ({ nutrients, portions }: ArchiveFood) =>
    (nutrients.carbs * (portions[0]?.grams ?? 0)) / 100;
  const ranked = foods
    .filter(
      (food) =>
        portionCarbs(food) >= EVERYDAY.minPortionCarbs &&
        !food.isBabyFood &&
        !BRANDED.test(food.name),
    )
    .sort((a, b) => survey.reportsOfFood(b.id) - survey.reportsOfFood(a.id));
  const firsts = firstPositions(ranked.map((food) => keyOf(headWords(ownWords(food)))));
  return ranked
    .filter((_, at) => firsts[at] === at)
    .slice(0, EVERYDAY.count)
    .map(({ id }) => id);
}

export function searchFiles(
  foods: ArchiveFood[],
  survey: Survey,
): SearchIndex & { catalogue: Catalogue } {
  const words = foods.map(ownWords);
  const reprice = createRepricer(words, survey);
  const otherNames = createOtherNames(foods, reprice);
  const names = foods.flatMap((food, at) => {
    const standing = standingOf(food);
    const popularity = popularityOf(food, words[at], survey);
    // That cookies are common says nothing for "Cookie, molasses" unless the query has "cookie".
    const ofHead = Math.round(
      REPORT_POINTS.head * Math.log1p(survey.reportsOfKind(headWords(words[at]))),
    );
    const own = reprice(words[at]).map((word) =>
      word.role === 'noun' ? priced(word, word.gain + ofHead) : word,
    );
    return [
      { food: at, words: own, prior: standing + popularity + ofHead },
      ...otherNames(food).map((name) => ({
        food: at,
        words: name.words,
        prior: standing + popularity * (name.isNote ? NOTE_POPULARITY_SHARE : 1) - name.penalty,
      })),
    ];
  });
  return {
    ...buildIndex(names),
    catalogue: {
      ids: foods.map(({ id }) => id),
      twins: firstPositions(words.map(keyOf)),
      everyday: everydayIds(foods, survey),
    },
  };
}
