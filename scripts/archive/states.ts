import { COSTS, type NameWord } from '@/domain/search/name-words';
import type { ArchiveFood } from '@/scripts/archive/table-food';

const UNREADY_COST = 36;
const METHOD_COST = 5;

const METHODS = /^(baked|roast(ed)?|grilled|broiled|braised|stewed|poached|simmered|microwaved)$/;
const COOKED =
  /(?<!(not|be|partly|pre)[ -])\b(cooked|boiled|steamed|baked|roasted|grilled|broiled|braised|stewed|poached|fried|heated)\b/i;
const MADE_UP = /(?<!not )\b(prepared|reconstituted|made (up|with|from)|diluted|from)\b/i;
const UNCOOKED = ['raw', 'uncooked', 'dry', 'dried'];
const UNREADY =
  /^(dry|powder|powdered|unprepared|dehydrated|concentrate|undiluted|condensed|dough|unheated)$/;
const STARCHY = /^(sweet potato|potato|plantain|cassava|yam|taro)(e?s)?,/i;
const DRY_GOODS =
  /\b(rice|pasta|noodles|oats?|quinoa|couscous|barley|bulgur|millet|semolina|lentils?|mature seeds|dried, raw)\b/i;

export const priced = (word: NameWord, cost: number): NameWord => ({
  ...word,
  cost: word.cost === 0 ? 0 : cost,
  gain: cost,
});
const implied = (text: string, gain: number): NameWord => ({ text, cost: 0, gain, role: 'detail' });

/**
 * Prices the words of state, so that the food as eaten comes first unless the query asks for it
 * raw or dry, and adds the words for that state which the name leaves out.
 */
export function withStates(words: NameWord[], food: ArchiveFood): NameWord[] {
  const needsCooking = food.needsCooking || STARCHY.test(food.name);
  const isSurveyed =
    food.id.startsWith('fndds:') && !/(?<!from )raw|uncooked|not recon/.test(food.name);
  const isCooked = COOKED.test(food.name) || (isSurveyed && needsCooking);
  const isDetail = (word: NameWord) => word.role === 'detail' && word.gain > 0;

  if (isCooked) {
    const repriced = words.map((word) => {
      if (!isDetail(word)) return word;
      if (!needsCooking) return word.text === 'cooked' ? priced(word, COSTS.detail) : word;
      if (UNCOOKED.includes(word.text)) return { ...word, cost: 0, gain: -COSTS.ingredient };
      return METHODS.test(word.text) ? priced(word, METHOD_COST) : word;
    });
    return [...repriced, implied('cooked', 0)];
  }
  if (isSurveyed || MADE_UP.test(food.name)) return words;

  const isState = (word: NameWord) =>
    isDetail(word) && (UNREADY.test(word.text) || (needsCooking && UNCOOKED.includes(word.text)));
  const states = words.filter(isState).map(({ text }) => text);
  if (/^(?!.*powder).*not reconstituted/.test(food.name)) states.push('dry', 'powder');
  if (states.length === 0) return words;
  if (needsCooking && DRY_GOODS.test(food.name) && !/fresh|sprouted/.test(food.name)) {
    states.push(...UNCOOKED);
  } else if (states.includes('raw')) {
    states.push('uncooked');
  }
  return [
    ...words.filter((word) => !isState(word)),
    ...states.map((text, at) => ({ ...implied(text, UNREADY_COST), cost: at ? 0 : UNREADY_COST })),
  ];
}
