import { type Day, dayOf, instantOf, shiftDay, type Time } from '@/domain/dates';
import type { Entry } from '@/domain/entry';
import { type RatioChange, ratiosOn } from '@/domain/ratios';
import type { Slot } from '@/domain/slots';
import { archiveFood } from '@/services/archive';
import { entryTable } from '@/services/storage/tables';
import type { Data } from '@/services/stores/data';

const FOODS = {
  almonds: 'fndds:42100100',
  apple: 'fndds:63101000',
  bakedPotato: 'fndds:71100100',
  banana: 'fndds:63107010',
  beans: 'fndds:41201010',
  blueberries: 'fndds:63203010',
  broccoli: 'fndds:72201211',
  curry: 'fndds:27146150',
  egg: 'fndds:31103010',
  juice: 'fndds:61210000',
  latte: 'fndds:92101900',
  muesli: 'cofid:11-780',
  orange: 'fndds:61119010',
  pasta: 'fndds:56130000',
  pizza: 'fndds:58106210',
  porridge: 'cofid:11-1108',
  potatoes: 'fndds:71102980',
  rice: 'fndds:56205001',
  salmon: 'fndds:26137120',
  sandwich: 'fndds:27550720',
  sauce: 'fndds:27162040',
  soup: 'fndds:41603000',
  toast: 'fndds:51300120',
  yogurt: 'fndds:11411390',
};

/** Grams of each food. */
type Menu = Partial<Record<keyof typeof FOODS, number>>;
type Habit = { slot: Slot; isLow?: boolean; times: Time[]; menus: Menu[] };

const DAYS = 14;
const APPETITES = [1, 1.1, 0.9, 1, 1.15, 0.85, 1.05];
const HABITS: Habit[] = [
  {
    slot: 'breakfast',
    times: ['07:30', '07:45', '08:10', '07:20'],
    menus: [
      { porridge: 250, banana: 110 },
      { toast: 70, egg: 100, latte: 240 },
      { muesli: 55, yogurt: 150, blueberries: 70 },
    ],
  },
  {
    slot: 'lunch',
    times: ['12:40', '13:05', '12:25'],
    menus: [
      { sandwich: 190, apple: 180 },
      { soup: 350, toast: 65, orange: 150 },
      { bakedPotato: 220, beans: 130 },
      { sandwich: 190, banana: 120 },
    ],
  },
  {
    slot: 'dinner',
    times: ['19:00', '18:35', '19:30', '20:05'],
    menus: [
      { pasta: 200, sauce: 180 },
      { salmon: 140, potatoes: 240, broccoli: 120 },
      { curry: 260, rice: 180 },
      { pizza: 250 },
      { salmon: 130, rice: 170, broccoli: 100 },
    ],
  },
  {
    slot: 'snack',
    times: ['16:00', '15:30', '16:20'],
    menus: [{ apple: 160, almonds: 25 }, { latte: 300 }, {}, { yogurt: 150, blueberries: 80 }],
  },
  {
    slot: 'snack',
    isLow: true,
    times: ['11:10', '22:40'],
    menus: [{}, {}, { juice: 150 }, {}, {}],
  },
];

const inRotation = <T>(items: T[], turn: number): T => items[turn % items.length];

function entriesOf(
  { isLow = false, menus, slot, times }: Habit,
  date: Day,
  turn: number,
  history: RatioChange[],
): Entry[] {
  const time = inRotation(times, turn);
  return Object.entries(inRotation(menus, turn)).map(([name, grams], index) => {
    const food = archiveFood(FOODS[name as keyof Menu]);
    if (!food) throw new Error(`The archive no longer has the sample's ${name}`);
    const createdAt = instantOf(date, time).getTime() + index;
    return {
      id: `sample-${createdAt}`,
      date,
      slot,
      time,
      isLow,
      foodId: food.id,
      foodNameSnapshot: food.name,
      nutrientsSnapshot: food.nutrients,
      isAlcohol: food.isAlcohol,
      grams: 5 * Math.round((grams * inRotation(APPETITES, turn)) / 5),
      portionId: null,
      portionLabel: null,
      portionCount: null,
      ratioUsed: ratiosOn(history, date)[slot],
      doseId: null,
      confirmed: null,
      createdAt,
      updatedAt: createdAt,
    };
  });
}

/** Fills the last two weeks, up to this moment. A day that has entries is left alone. */
export function addSampleFortnight(data: Data): Promise<void> {
  const now = new Date();
  const { history } = data.store.getState();
  return data.commit(async (sql) => {
    for (let daysAgo = 0; daysAgo < DAYS; daysAgo++) {
      const date = shiftDay(dayOf(now), -daysAgo);
      if ((await entryTable.select(sql, 'WHERE date = ?', [date])).items.length > 0) continue;
      const entries = HABITS.flatMap((habit) => entriesOf(habit, date, daysAgo, history));
      await entryTable.put(
        sql,
        entries.filter(({ createdAt }) => createdAt <= now.getTime()),
      );
    }
  });
}
