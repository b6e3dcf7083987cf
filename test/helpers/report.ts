import '@/services/i18n';

import { shiftDay } from '@/domain/dates';
import { carbsAlone } from '@/domain/nutrients';
import { bySlot } from '@/domain/slots';
import { DAY, entryOf } from '@/test/helpers/entries';

export const REGIONS = {
  GB: { locale: 'en-GB', country: 'GB', decimalMark: '.', is24Hour: true },
  US: { locale: 'en-US', country: 'US', decimalMark: '.', is24Hour: false },
  DE: { locale: 'de-DE', country: 'DE', decimalMark: ',', is24Hour: true },
  CH: { locale: 'de-CH', country: 'CH', decimalMark: '.', is24Hour: true },
};

export const ADULT = {
  name: '',
  sex: 'female',
  birthDate: '1991-06-15',
  heightCm: 165,
  weightKg: 60,
  activity: 'moderate',
  diabetesType: 'type1',
  kcalTarget: null,
  carbsTarget: null,
};
export const CHILD = { ...ADULT, birthDate: '2022-09-01', heightCm: 104, weightKg: 17 };

const BREAD = {
  foodId: 'custom:bread',
  foodNameSnapshot: 'Bread',
  nutrientsSnapshot: { ...carbsAlone(60), kcal: 300, protein: 10, fat: 2 },
};

/** `grams` of a bread with 60 g of carbohydrate per 100 g. */
export const eaten = (grams, changes = {}) => entryOf(grams, { ...BREAD, ...changes });

export const low = (grams, time, date = DAY) => entryOf(grams, { isLow: true, time, date });

export const taken = (units, carbs, changes = {}) => ({
  id: 'dose',
  date: DAY,
  slot: 'breakfast',
  time: '08:00',
  units,
  carbs,
  createdAt: 0,
  ...changes,
});

export const ratioHistory = (...steps) =>
  steps.map(([date, ratio], index) => ({ id: index + 1, date, ratios: bySlot(() => ratio) }));

export const reportInput = ({ entries, doses = [], unreadable = [], ...changes }) => ({
  hasFoods: true,
  history: ratioHistory(['2027-01-01', 10]),
  log: { entries, doses, unreadable },
  period: { from: '2027-03-04', to: DAY },
  profile: ADULT,
  today: DAY,
  ...changes,
});

const MEALS = [
  ['breakfast', '08:00'],
  ['snack', '10:30'],
  ['lunch', '13:00'],
  ['snack', '16:00'],
  ['dinner', '19:00'],
];

/** Fifteen foods on each of the last `count` days. */
export const fullDays = (count) =>
  Array.from({ length: count }, (_, back) => shiftDay(DAY, -back)).flatMap((date, back) =>
    MEALS.flatMap(([slot, time], meal) =>
      [1, 2, 3].map((food) =>
        eaten(10.5 + (((back * 7 + meal * 13) * food) % 31), { date, slot, time }),
      ),
    ),
  );
