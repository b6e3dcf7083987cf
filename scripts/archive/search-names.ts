import { BRACKETS, type NameWord, nameWords } from '@/domain/search/name-words';
import { stemOf } from '@/domain/search/words';
import { groupBy } from '@/scripts/archive/group-by';
import { withStates } from '@/scripts/archive/states';
import type { ArchiveFood } from '@/scripts/archive/table-food';

/** A name that a food can be found by, and the points that it loses for not being its own. */
export type SearchName = { words: NameWord[]; penalty: number };

const PENALTIES = { kind: 4, standsFor: 6, brand: 14, other: 26 };

/** The share of their cost that a name's words keep while the food goes by another name. */
const BACKGROUND_SHARE = 0.15;

/** First clauses that only say where a table files the food. */
const SHELF =
  /^(Beverages(, carbonated)?|Candies|Cereals( ready-to-eat)?|Breakfast cereal|Fast foods?|Restaurant, [^,]+|Game meat|Frozen novelties|Nuts|Seeds|Melons?|Desserts?|Pastries), /i;

/** First clauses that people leave out even where the rest could be something else. */
const FAMILY =
  /^(Fish|Cheese|Candy|Cereal|Coffee|Cookie|Biscuits|Bread|Soup|Squash|Lettuce|Beans|Beef|Ham|Potato|Pasta|Sauce|Soft drink|Curry|Tea), /;

/** Notes on what a survey code covers, which are not names. */
const NOT_A_NAME =
  /^(with|without|all|any|NS|NFS|OS|other|made|from|on|in|no|not|includes?|or|and)\b|#|\bexcept\b/i;
const STANDS_FOR = /, (NFS|NS as to type)$/i;

const headOf = (text: string) =>
  nameWords(text)
    .filter(({ role, cost }) => role !== 'detail' && cost > 0)
    .map((word) => stemOf(word.text))
    .join(' ');

const afterFirstClause = (name: string) => name.replace(BRACKETS, '').replace(/^[^,]*,? ?/, '');

function background(words: NameWord[]): NameWord[] {
  const share = (points: number) => (points > 0 ? Math.round(points * BACKGROUND_SHARE) : points);
  return words.map(({ text, cost, gain }) => ({
    text,
    cost: share(cost),
    gain: share(gain),
    role: 'detail',
  }));
}

export function ownWords(food: ArchiveFood): NameWord[] {
  const shelf = SHELF.exec(food.name)?.[0] ?? '';
  const words = nameWords(food.name.slice(shelf.length));
  return withStates([...words, ...background(nameWords(shelf))], food);
}

/** Gives the names that a food goes by besides its own, judged against the whole archive. */
export function createOtherNames(foods: ArchiveFood[]): (food: ArchiveFood) => SearchName[] {
  const headByName = new Map(foods.map(({ name }) => [name, headOf(name)]));
  const heads = new Set(headByName.values());
  const surveyHeads = new Set(
    foods.filter(({ id }) => id.startsWith('fndds:')).map(({ name }) => headOf(name)),
  );
  const bySecondClause = groupBy(
    foods.filter(({ name }) => !SHELF.test(name)),
    ({ name }) => headOf(afterFirstClause(name)),
  );

  /** "Bread, naan" is naan, but "Bread, potato" is no potato, and many things are white. */
  function isKind({ name }: ArchiveFood): boolean {
    const second = headOf(afterFirstClause(name));
    if (second === '' || SHELF.test(name) || surveyHeads.has(second)) return false;
    const family = headOf(name);
    const sharers = bySecondClause.get(second)!;
    const share =
      sharers.filter((other) => headByName.get(other.name) === family).length / sharers.length;
    return FAMILY.test(name) ? share >= 0.25 : share >= 0.6 && !heads.has(second);
  }

  function fromNote(note: string, own: NameWord[]): SearchName[] {
    const standsFor = STANDS_FOR.test(note);
    const text = note.replace(/,? (NFS|NS as to|all |any ).*/i, '');
    const isBrand = /^[A-Z\d]/.test(text);
    if (NOT_A_NAME.test(text) && !/^All-/.test(text)) return [];
    const ownStems = new Set(own.map((word) => stemOf(word.text)));
    return (isBrand || standsFor ? [text] : text.split(/, (?:or |and )?/))
      .filter((name) => standsFor || !surveyHeads.has(headOf(name)))
      .map(nameWords)
      .filter((words) => standsFor || words.some((word) => !ownStems.has(stemOf(word.text))))
      .map((words) => ({
        words: [...words, ...background(own)],
        penalty: PENALTIES[standsFor ? 'standsFor' : isBrand ? 'brand' : 'other'],
      }));
  }

  return (food) => {
    const own = ownWords(food);
    const bracketed = (food.name.match(BRACKETS) ?? []).map((note) => note.slice(1, -1));
    const brands = food.id.startsWith('fndds:')
      ? bracketed.filter((note) => /^[A-Z]/.test(note))
      : [];
    const names = [
      ...food.otherNames.flatMap((note) => fromNote(note.trim(), own)),
      ...brands.map((brand) => ({
        words: [...nameWords(brand), ...background(own)],
        penalty: PENALTIES.brand,
      })),
    ];
    if (isKind(food)) {
      const kind = withStates(nameWords(afterFirstClause(food.name)), food);
      names.push({ words: [...kind, ...background(own)], penalty: PENALTIES.kind });
    }
    return names;
  };
}
