import { type FoodOrigin, originOf } from '@/domain/food';
import type { Catalogue } from '@/domain/search/food-search';
import type { NameWord } from '@/domain/search/name-words';
import { buildIndex, type SearchIndex } from '@/domain/search/search-index';
import { createOtherNames, ownWords } from '@/scripts/archive/search-names';
import { type Survey, tellingStems } from '@/scripts/archive/survey';
import type { ArchiveFood } from '@/scripts/archive/table-food';

const TABLE_POINTS: Partial<Record<FoodOrigin, number>> = { fndds: 6, cofid: 5 };
const POINTS = { portions: 4, generic: 5, babyFood: -60, specialist: -30 };

/** Points for each e-fold of reports: of the row, of its kind, and of all that shares its head. */
const REPORT_POINTS = { food: 1, kind: 1.8, head: 1.2 };

const SPECIALIST =
  /Alaska Native|Navajo|Indians\)|Shoshone|Hopi|Apache|industrial|as ingredient|for use (on|with)|^Topping from|school|Martinique|Reunion|imitation|\bhuman\b/i;

const EVERYDAY = { count: 40, minCarbs: 4 };

const headWords = (words: NameWord[]) => words.filter(({ role }) => role !== 'detail');

/** How likely a food is to be the one meant, before any word is typed. */
function priorOf(food: ArchiveFood, words: NameWord[], survey: Survey): number {
  const ofKind = survey.reportsOfKind(words);
  const isSurveyGeneric = food.isGeneric && originOf(food.id) === 'fndds';
  return (
    REPORT_POINTS.food * Math.log1p(isSurveyGeneric ? ofKind : survey.reportsOfFood(food.id)) +
    REPORT_POINTS.kind * Math.log1p(Math.max(ofKind, survey.reportsOfFood(food.id))) +
    REPORT_POINTS.head * Math.log1p(survey.reportsOfKind(headWords(words))) +
    (TABLE_POINTS[originOf(food.id)] ?? 0) +
    (food.portions.length > 0 ? POINTS.portions : 0) +
    (food.isGeneric ? POINTS.generic : 0) +
    (food.isBabyFood ? POINTS.babyFood : 0) +
    (SPECIALIST.test(food.name) ? POINTS.specialist : 0)
  );
}

/** For each key, the position where it first occurs. */
function firstPositions(keys: string[]): number[] {
  const firsts = new Map(keys.map((key, at) => [key, at] as const).reverse());
  return keys.map((key) => firsts.get(key)!);
}

const keyOf = (words: NameWord[]) => [...new Set(tellingStems(words))].sort().join(' ');

/** The most reported foods that have carbohydrate to count, one of each sort. */
function everydayIds(foods: ArchiveFood[], survey: Survey): string[] {
  const ranked = foods
    .filter((food) => food.nutrients.carbs >= EVERYDAY.minCarbs && !food.isBabyFood)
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
  const otherNames = createOtherNames(foods);
  const words = foods.map(ownWords);
  const names = foods.flatMap((food, at) => {
    const prior = priorOf(food, words[at], survey);
    return [{ words: words[at], penalty: 0 }, ...otherNames(food)].map((name) => ({
      food: at,
      words: name.words,
      prior: prior - name.penalty,
    }));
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
