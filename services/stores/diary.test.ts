import '@/services/i18n';

import { defaultDate, defaultTime } from '@/domain/drafts';
import { sittingsOfDay } from '@/domain/sittings';
import { allArchiveFoods } from '@/services/archive';
import { openDatabase } from '@/services/storage/database';
import { readDay, readLastMeal } from '@/services/storage/diary-reads';
import { readRecent } from '@/services/storage/food-reads';
import { loadData } from '@/services/stores/data';
import { createDiary } from '@/services/stores/diary';
import { applyRatios } from '@/services/stores/ratios';
import { createView } from '@/services/stores/view';
import { at, DAY, draftOf } from '@/test/helpers/entries';
import { memoryKeyValue, memorySql } from '@/test/helpers/memory-storage';
import { ADULT } from '@/test/helpers/report';

const YESTERDAY = '2027-03-09';
const TOMORROW = '2027-03-11';

let data;
let diary;

const setRatio = (ratioSingle) =>
  applyRatios(data, { ratioMode: 'single', ratioSingle, slotRatios: null });
const bornOn = (birthDate) => data.saveSettings({ profile: { ...ADULT, birthDate } });
const day = (date = DAY) => data.read((sql) => readDay(sql, date));
const units = async (date) => sittingsOfDay(await day(date)).map(({ dose }) => dose.units);
const asks = async (...drafts) => (await diary.save(drafts)).length > 0;
const undo = () => data.store.getState().undo.run();

beforeEach(async () => {
  data = await loadData(await openDatabase(await memorySql()), memoryKeyValue());
  jest.useFakeTimers({ now: at('08:00') });
  diary = createDiary(data, createView());
  await bornOn('1991-06-15');
  await setRatio(10);
});
afterEach(() => jest.useRealTimers());

describe('ratios', () => {
  test('a change recalculates today and later, and earlier days keep theirs for new food too', async () => {
    for (const date of [YESTERDAY, DAY, TOMORROW]) await diary.save([draftOf(100, { date })]);
    await setRatio(15);
    await diary.save([draftOf(100, { date: YESTERDAY, slot: 'lunch' })]);
    expect([await units(YESTERDAY), await units(DAY), await units(TOMORROW)]).toEqual([
      [6, 6],
      [4],
      [4],
    ]);
  });

  test('a moved entry takes the ratio of its new slot', async () => {
    await data.saveSettings({
      entitlement: { premium: true, plan: 'yearly', checkedAt: new Date().toISOString() },
    });
    await applyRatios(data, {
      ratioMode: 'perSlot',
      ratioSingle: 10,
      slotRatios: { breakfast: 8, lunch: 12, dinner: 10, snack: 10 },
    });
    await diary.save([draftOf(80)]);
    expect(await units()).toEqual([6]);
    await diary.save([{ ...(await day()).entries[0], slot: 'lunch' }]);
    expect(await units()).toEqual([4]);
  });

  test('a change made after the date has stepped back still governs the days ahead', async () => {
    jest.setSystemTime(at('09:00', TOMORROW));
    await setRatio(20);
    jest.setSystemTime(at('22:00'));
    await setRatio(15);
    await diary.save([draftOf(100, { date: TOMORROW })]);
    expect(await units(TOMORROW)).toEqual([4]);
  });
});

describe('outsize meals', () => {
  test('an entry over 99 g asks, names its figures and saves nothing', async () => {
    const [question] = await diary.save([draftOf(10), draftOf(1490)]);
    expect(question).toMatchObject({
      entry: { grams: 1490 },
      sitting: { dose: { carbs: 900, units: 90 } },
    });
    expect(await units()).toEqual([]);
    expect(await asks(draftOf(165))).toBe(false);
  });

  test.each([
    ['2015-03-11', 5],
    ['2015-03-10', 10],
    ['2009-03-11', 10],
    ['2009-03-10', 17],
  ])('born on %s, a sitting may reach %d units', async (birthDate, limit) => {
    await bornOn(birthDate);
    await setRatio(3);
    expect(await asks(draftOf(limit * 5))).toBe(false);
    expect(await asks(draftOf(2.5))).toBe(true);
  });

  test('it asks once a sitting, unless a later entry is a slip of its own', async () => {
    await diary.save([draftOf(200)], true);
    expect(await asks(draftOf(300))).toBe(false);
    expect(await asks(draftOf(1500))).toBe(true);
  });

  test('a child’s confirmed meal does not let a tenfold slip through', async () => {
    await bornOn('2021-01-01');
    await diary.save([draftOf(92)], true);
    expect(await asks(draftOf(400))).toBe(true);
  });

  test('a confirmed figure covers 1.25 times itself for 30 days', async () => {
    await diary.save([draftOf(200)], true);
    expect(await asks(draftOf(251, { slot: 'lunch' }))).toBe(true);
    jest.setSystemTime(at('08:00', '2027-04-09'));
    expect(await asks(draftOf(250, { date: '2027-04-09' }))).toBe(false);
    jest.setSystemTime(at('08:00', '2027-04-10'));
    expect(await asks(draftOf(250, { date: '2027-04-10' }))).toBe(true);
  });

  test('a confirmed slip stops counting once it is corrected or deleted', async () => {
    await diary.save([draftOf(1500)], true);
    const [slip] = (await day()).entries;
    expect(await asks({ ...slip, grams: 150 })).toBe(false);
    expect(await asks(draftOf(200))).toBe(true);
    await diary.save([slip], true);
    await diary.removeEntry(slip.id);
    expect(await asks(draftOf(200, { slot: 'lunch' }))).toBe(true);
  });

  test('a low never asks, until it is turned into a meal', async () => {
    expect(await asks(draftOf(500, { isLow: true }))).toBe(false);
    expect(await asks({ ...(await day()).entries[0], isLow: false })).toBe(true);
  });
});

describe('recorded doses', () => {
  beforeEach(async () => {
    await diary.save([draftOf(50), draftOf(50)]);
    await diary.recordDose(DAY, sittingsOfDay(await day())[0], 5.5);
  });

  test('a meal refiled under another slot is not offered for dosing again', async () => {
    for (const entry of (await day()).entries) await diary.save([{ ...entry, slot: 'lunch' }]);
    expect(sittingsOfDay(await day())).toMatchObject([
      { slot: 'lunch', dose: { carbs: 60 }, record: { units: 5.5 } },
    ]);
  });

  test('food put off for hours leaves its record behind for good', async () => {
    for (const entry of (await day()).entries)
      await diary.save([{ ...entry, slot: 'dinner', time: '19:00' }]);
    await diary.save([{ ...(await day()).entries[0], grams: 60 }]);
    expect(sittingsOfDay(await day())).toMatchObject([
      { time: '08:00', record: { units: 5.5 } },
      { time: '19:00', record: null },
    ]);
  });

  test('a correction covers added food only when it says so', async () => {
    await diary.save([{ ...(await day()).entries[0], grams: 100 }]);
    for (const [isToppedUp, carbs] of [
      [false, 60],
      [true, 90],
    ]) {
      await diary.recordDose(DAY, sittingsOfDay(await day())[0], 9, isToppedUp);
      expect((await day()).doses).toMatchObject([{ carbs, units: 9 }]);
    }
  });

  test('removing a record reopens the sitting, and can be undone', async () => {
    const before = await day();
    await diary.removeDose(before.doses[0]);
    expect(sittingsOfDay(await day())).toMatchObject([{ dose: { units: 6 }, record: null }]);
    await undo();
    expect(await day()).toEqual(before);
  });
});

test('several entries are saved together or not at all', async () => {
  await expect(diary.save([draftOf(10), draftOf(10, { time: '25:00' })])).rejects.toThrow();
  expect(await units()).toEqual([]);
});

test('an add, an edit and a delete can each be undone', async () => {
  await diary.save([draftOf(50)]);
  const before = await day();
  const [entry] = before.entries;
  for (const change of [
    () => diary.save([draftOf(10), draftOf(20)]),
    () => diary.save([{ ...entry, grams: 70, date: YESTERDAY }]),
    () => diary.removeEntry(entry.id),
  ]) {
    await change();
    expect(await day()).not.toEqual(before);
    await undo();
    expect(await day()).toEqual(before);
  }
});

test('Recent is the last 20 distinct foods that still exist, at their last amounts', async () => {
  const ids = allArchiveFoods()
    .slice(0, 22)
    .map(({ id }) => id);
  for (const [index, foodId] of [...ids, ids[0], 'custom:gone', null].entries()) {
    jest.advanceTimersByTime(1000);
    await diary.save([draftOf((index + 1) / 10, { foodId })]);
  }
  const recent = await data.read(readRecent);
  expect(recent.map(({ food }) => food.id)).toEqual([ids[0], ...ids.slice(3).reverse()]);
  expect(recent[0].amount.grams).toBe(2.3);
});

test('the meal to repeat is the slot’s latest sitting, without lows', async () => {
  const snack = (grams, time, isLow = false) =>
    draftOf(grams, { date: YESTERDAY, slot: 'snack', time, isLow });
  await diary.save([
    snack(10, '10:30'),
    snack(20, '16:00'),
    snack(30, '16:10'),
    snack(25, '22:00', true),
  ]);
  expect(
    (await data.read((sql) => readLastMeal(sql, 'snack', DAY))).map(({ grams }) => grams),
  ).toEqual([20, 30]);
});

test('a time without a date means yesterday only when it cannot mean today', () => {
  expect(defaultDate('23:30', false, at('00:01'))).toBe(YESTERDAY);
  expect(defaultDate('22:00', false, at('07:30'))).toBe(DAY);
  expect(defaultDate('22:00', true, at('07:30'))).toBe(YESTERDAY);
  expect(defaultDate('02:40', true, at('07:30'))).toBe(DAY);
});

test('the time defaults to now, then the slot’s latest entry, then its usual hour', async () => {
  await diary.save([draftOf(10, { date: YESTERDAY, time: '06:45' })]);
  const log = await day(YESTERDAY);
  expect(defaultTime(log, DAY, 'dinner', at('09:12'))).toBe('09:12');
  expect(
    ['breakfast', 'lunch', 'dinner', 'snack'].map((slot) =>
      defaultTime(log, YESTERDAY, slot, at('09:12')),
    ),
  ).toEqual(['06:45', '13:00', '19:00', null]);
});
