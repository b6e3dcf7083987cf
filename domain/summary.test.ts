import { lowsIn, QUARTERS, ratiosDuring, summaryOf } from '@/domain/summary';
import { carbsTargetOf, chartOf } from '@/domain/summary-chart';
import { figuresOf, splitByDay } from '@/domain/summary-day';
import { DAY, entryOf } from '@/test/helpers/entries';
import { ADULT, CHILD, eaten, low, ratioHistory, taken } from '@/test/helpers/report';

const WEEK = { from: '2027-03-04', to: DAY };
const [MONDAY, TUESDAY] = ['2027-03-08', '2027-03-09'];
const summarise = (entries, doses = []) =>
  summaryOf(splitByDay({ entries, doses }).map(figuresOf), WEEK);

test('averages cover logged days only, and count the foods that lack a value', () => {
  const { averages, averageUnits, logged } = summarise([
    eaten(100),
    eaten(50, { date: MONDAY }),
    low(10, '15:00'),
  ]);
  expect(logged.map((day) => day.date)).toEqual([MONDAY, DAY]);
  expect(averages).toMatchObject({
    carbs: { amount: 50, lacking: 0 },
    kcal: { amount: 225, lacking: 1 },
    fibre: { amount: null, lacking: 3 },
  });
  expect(averageUnits).toBe(4.5);
});

test('a recorded dose without food does not make a day logged', () => {
  expect(summarise([], [taken(3, 30)])).toBeNull();
  expect(summarise([entryOf(40, { date: MONDAY })], [taken(3, 30)]).averages.carbs.amount).toBe(40);
});

test('a slot has a median and range over the days that hold it', () => {
  const { slots } = summarise([
    entryOf(100),
    entryOf(9, { date: TUESDAY }),
    entryOf(30, { date: MONDAY }),
    entryOf(20, { slot: 'lunch' }),
    entryOf(25, { slot: 'lunch', date: MONDAY }),
  ]);
  expect(slots.breakfast.carbs).toEqual({ days: 3, median: 30, min: 9, max: 100 });
  expect(slots.lunch).toMatchObject({
    carbs: { median: 22.5 },
    suggested: { median: 2.5 },
    isOneDose: true,
  });
  expect(slots.dinner).toBeNull();
});

test('recorded units stay apart, and a partly recorded day is not counted as recorded', () => {
  const { breakfast } = summarise(
    [
      entryOf(30, { doseId: 'dose' }),
      entryOf(30, { date: MONDAY, doseId: 'first' }),
      entryOf(20, { date: MONDAY, time: '10:00' }),
    ],
    [taken(5, 30), taken(1, 30, { date: MONDAY, id: 'first' })],
  ).slots;
  expect(breakfast).toMatchObject({
    suggested: { days: 2, median: 4 },
    recorded: { days: 1, median: 5 },
    isOneDose: false,
  });
});

test('a low counts in the day but in no slot, and a repeat treatment is the same low', () => {
  const { averages, averageUnits, lows, slots } = summarise([
    low(15, '05:59'),
    low(10, '06:15'),
    low(15, '18:00'),
  ]);
  expect(lows).toMatchObject([
    { time: '05:59', carbs: 25 },
    { time: '18:00', carbs: 15 },
  ]);
  expect(QUARTERS.map((quarter) => lowsIn(lows, quarter))).toEqual([1, 0, 0, 1]);
  expect([averages.carbs.amount, averageUnits, slots.breakfast]).toEqual([40, 0, null]);
});

test.each([
  [
    'changes outside it',
    [
      ['2027-01-01', 8],
      ['2027-02-01', 10],
      [MONDAY, 12],
      ['2027-04-01', 9],
    ],
    [
      [WEEK.from, 10],
      [MONDAY, 12],
    ],
  ],
  ['setup inside it', [[MONDAY, 10]], [[WEEK.from, 10]]],
  [
    'a change on the day of setup',
    [
      [MONDAY, 10],
      [MONDAY, 15],
    ],
    [
      [WEEK.from, 10],
      [MONDAY, 15],
    ],
  ],
])('the ratios of a period with %s', (_, history, expected) => {
  const steps = ratiosDuring(ratioHistory(...history), WEEK);
  expect(steps.map(({ date, ratios }) => [date, ratios.lunch])).toEqual(expected);
});

test('the chart leaves a gap for each day not logged', () => {
  const { columns } = chartOf(summarise([entryOf(30, { date: MONDAY })]), null);
  expect(columns.map(({ day }) => day?.carbs ?? null)).toEqual([
    null,
    null,
    null,
    null,
    30,
    null,
    null,
  ]);
});

test.each([
  [0.1, null, [0, 2, 4, 6, 8, 10]],
  [250, null, [0, 50, 100, 150, 200, 250]],
  [30, { grams: 251 }, [0, 100, 200, 300]],
  [1900, { grams: 251 }, [0, 500, 1000, 1500, 2000]],
])('the scale holds a day of %d g and the target %j', (carbs, target, ticks) => {
  expect(chartOf(summarise([entryOf(carbs)]), target).ticks).toEqual(ticks);
});

test('a target says where it comes from', () => {
  expect(carbsTargetOf(ADULT, DAY)).toEqual({ grams: 251.25, source: 'estimate' });
  expect(carbsTargetOf(CHILD, DAY).source).toBe('adultEstimate');
  expect(carbsTargetOf({ ...CHILD, kcalTarget: 1200 }, DAY)).toEqual({
    grams: 150,
    source: 'estimate',
  });
  expect(carbsTargetOf({ ...CHILD, carbsTarget: 140 }, DAY)).toEqual({
    grams: 140,
    source: 'team',
  });
  expect(carbsTargetOf({ ...ADULT, heightCm: 50, weightKg: 2 }, DAY)).toBeNull();
});
