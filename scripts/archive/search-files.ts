import type { Catalogue } from '@/domain/search/food-search';
import { nameWords } from '@/domain/search/name-words';
import { buildIndex, type SearchIndex } from '@/domain/search/search-index';
import type { CsvRow } from '@/scripts/archive/csv';
import type { ArchiveFood } from '@/scripts/archive/table-food';

export function searchFiles(
  foods: ArchiveFood[],
  survey: CsvRow[],
): SearchIndex & { catalogue: Catalogue } {
  const reports = new Map(
    survey.map((row) => [`fndds:${row.food_code}`, Number(row.reports_day1)]),
  );
  const names = foods.map((food, at) => ({
    food: at,
    words: nameWords(food.name),
    prior:
      3 * Math.log1p(reports.get(food.id) ?? 0) +
      (food.isGeneric ? 8 : 0) +
      (food.portions.length > 0 ? 5 : 0) -
      (food.isBabyFood ? 50 : 0) -
      (food.needsCooking && /\b(raw|dry)\b/.test(food.name) ? 30 : 0),
  }));
  const ids = foods.map((food) => food.id);
  const everyday = [...names].sort((a, b) => b.prior - a.prior).slice(0, 40);
  return { ...buildIndex(names), catalogue: { ids, everyday: everyday.map((n) => ids[n.food]) } };
}
