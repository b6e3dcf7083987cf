import { type NameWord, nameWords } from '@/domain/search/name-words';
import { stemOf } from '@/domain/search/words';
import { groupBy } from '@/scripts/archive/group-by';
import { withStates } from '@/scripts/archive/states';
import { keyOf } from '@/scripts/archive/survey';
import type { ArchiveFood } from '@/scripts/archive/table-food';

/** A name that a food can be found by, and the points that it loses for not being its own. */
export type SearchName = { words: NameWord[]; penalty: number; isNote: boolean };

const PENALTIES = { doubtfulKind: 30, standsFor: 6, brand: 12, other: 18, taken: 30 };

/** The share of their cost that a name's words keep while the food goes by another name. */
const BACKGROUND_SHARES = { usual: 0.1, note: 0.25 };

/** First clauses that only say where a table files the food. */
const SHELF =
  /^(Beverages(, carbonated)?|Candies(, (MARS SNACKFOOD US|M&M MARS|NESTLE|HERSHEY'?S?))?|Cereals( ready-to-eat)?|Breakfast cereal|Fast foods?|Restaurant, [^,]+|Game meat|Frozen novelties|Nuts|Seeds|Melons?|Desserts?|Pastries), /i;

/** First clauses that people leave out even where the rest could be something else. */
const FAMILY =
  /^(Cheese|Cereal|Coffee|Cookie|Biscuits|Bread|Soup|Squash|Lettuce|Beans|Beef|Ham|Potato|Pasta|Sauce|Soft drink|Curry|Tea), /;

const SURE_FAMILY = /^(Fish|Candy), /;

/** Last words that people leave out: "Honeydew melon", "Pistachio nuts". */
const FAMILY_AFTER = /(?<=^[^,]+) (candy|melon|fruit|nuts|seeds|bulb|groats|lettuce)(?=,|$)/;

/** Notes on what a survey code covers, which are not names. */
const NOT_A_NAME =
  /^(with|without|all|any|NS|NFS|OS|other|made|from|on|in|no|not|includes?|or|and)\b|#|\bexcept\b/i;
const BRACKETS = /\([^)]*\)/g;
const STANDS_FOR = /, (NFS|NS as to type)$/i;

const headOf = (text: string) =>
  nameWords(text)
    .filter(({ role, cost }) => role !== 'detail' && cost > 0)
    .map((word) => stemOf(word.text))
    .join(' ');

const afterFirstClause = (name: string) => name.replace(BRACKETS, '').replace(/^[^,]*,? ?/, '');

function background(words: NameWord[], factor = BACKGROUND_SHARES.usual): NameWord[] {
  const share = (points: number) => (points > 0 ? Math.round(points * factor) : points);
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
export function createOtherNames(
  foods: ArchiveFood[],
  reprice: (words: NameWord[]) => NameWord[],
): (food: ArchiveFood) => SearchName[] {
  const headByName = new Map(foods.map(({ name }) => [name, headOf(name)]));
  const heads = new Set(headByName.values());
  const surveyHeads = new Set(
    foods
      .filter(({ id, name }) => id.startsWith('fndds:') && !/^[^,]* with /.test(name))
      .map(({ name }) => headOf(name)),
  );
  const familyKinds = new Set(
    foods.filter(({ name }) => FAMILY.test(name)).map(({ name }) => headOf(afterFirstClause(name))),
  );
  const takenKeys = new Set(foods.map((food) => keyOf(ownWords(food))));
  const bySecondClause = groupBy(
    foods.filter(({ name }) => !SHELF.test(name)),
    ({ name }) => headOf(afterFirstClause(name)),
  );

  /** "Bread, naan" is naan, but "Bread, potato" is no potato, and many things are white. */
  function asKind(food: ArchiveFood, own: NameWord[]): SearchName[] {
    const { name } = food;
    const second = headOf(afterFirstClause(name));
    if (second === '' || SHELF.test(name) || surveyHeads.has(second)) return [];
    const family = headOf(name);
    const sharers = bySecondClause.get(second)!;
    const share =
      sharers.filter((other) => headByName.get(other.name) === family).length / sharers.length;
    const isSure = SURE_FAMILY.test(name);
    if (!isSure && (FAMILY.test(name) ? share < 0.25 : share < 0.6 || heads.has(second))) return [];
    const kind = reprice(withStates(nameWords(afterFirstClause(name)), food));
    const penalty = isSure ? 0 : PENALTIES.doubtfulKind * (1 - share);
    return [{ words: [...kind, ...background(own)], penalty, isNote: false }];
  }

  function withoutFamily(food: ArchiveFood, own: NameWord[]): SearchName[] {
    const short = food.name.replace(FAMILY_AFTER, '');
    if (short === food.name || / (with|and|or)\b/.test(short) || surveyHeads.has(headOf(short))) {
      return [];
    }
    const words = reprice(withStates(nameWords(short), food));
    return [{ words: [...words, ...background(own)], penalty: 0, isNote: false }];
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
      .map((words) => {
        const kind = standsFor ? 'standsFor' : isBrand ? 'brand' : 'other';
        // The survey files crumpets under English muffins, but another table has the real thing.
        const isTaken =
          !standsFor &&
          (takenKeys.has(keyOf(words)) ||
            heads.has(headOf(text)) ||
            (isBrand && familyKinds.has(headOf(text))));
        return {
          words: [
            ...words,
            ...background(own, kind === 'other' ? BACKGROUND_SHARES.note : undefined),
          ],
          penalty: PENALTIES[kind] + (isTaken ? PENALTIES.taken : 0),
          isNote: !standsFor,
        };
      });
  }

  return (food) => {
    const own = ownWords(food);
    const bracketed = (food.name.match(BRACKETS) ?? []).map((note) => note.slice(1, -1));
    const brands = food.id.startsWith('fndds:')
      ? bracketed.filter((note) => /^[A-Z]/.test(note))
      : [];
    return [
      ...asKind(food, own),
      ...withoutFamily(food, own),
      ...food.otherNames.flatMap((note) => fromNote(note.trim(), own)),
      ...brands.map((brand) => ({
        words: [...nameWords(brand), ...background(own)],
        penalty: 0,
        isNote: true,
      })),
    ];
  };
}
