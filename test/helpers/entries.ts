import { instantOf } from '@/domain/dates';
import { carbsOnlyServing } from '@/domain/entry';

export const DAY = '2027-03-10';
export const at = (time, date = DAY) => instantOf(date, time);

/** `grams` of a food with 60 g of carbohydrate per 100 g. */
export function draftOf(grams, changes = {}) {
  return {
    ...carbsOnlyServing('F', grams, 60),
    foodId: 'ciqual:30991',
    date: DAY,
    slot: 'breakfast',
    time: '08:00',
    isLow: false,
    ...changes,
  };
}

let count = 0;

/** An entry of `carbs` grams of carbohydrate at 10 g per unit, saved at its own time. */
export function entryOf(carbs, changes = {}) {
  const draft = draftOf(carbs, { ...carbsOnlyServing('', carbs), ...changes });
  const savedAt = draft.createdAt ?? at(draft.time, draft.date).getTime();
  return {
    id: `e${count++}`,
    ratioUsed: 10,
    doseId: null,
    confirmed: null,
    createdAt: savedAt,
    updatedAt: savedAt,
    ...draft,
  };
}
