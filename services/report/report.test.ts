import fc from 'fast-check';

import { doseOf } from '@/domain/dose';
import { dayAfter, entriesFrom, forecastOf } from '@/domain/drafts';
import { carbsAlone } from '@/domain/nutrients';
import { entriesIn, sittingsOfDay } from '@/domain/sittings';
import { bySlot, SLOTS } from '@/domain/slots';
import { setRegion } from '@/services/region';
import { buildReport } from '@/services/report/report';
import { at, DAY, draftOf, entryOf } from '@/test/helpers/entries';
import {
  ADULT,
  CHILD,
  eaten,
  fullDays,
  low,
  REGIONS,
  reportInput,
  taken,
} from '@/test/helpers/report';

const plain = (html) =>
  html
    .replace(/<[^>]+>/g, ' ')
    .replaceAll('&#x2F;', '/')
    .replace(/\s+/g, ' ')
    .trim();
const textOf = async (input) =>
  plain((await buildReport(reportInput(input))).html.split('<body>')[1]);

beforeEach(() => setRegion(REGIONS.GB));

test('the preview, the Diary card and the report agree on every dose', async () => {
  const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
  const step = fc.record({
    grams: tenths(1, 400),
    nutrientsSnapshot: tenths(0, 100).map(carbsAlone),
    slot: fc.constantFrom(...SLOTS),
    time: fc.constantFrom('08:00', '08:20', '08:31', '08:55', '13:00', '23:59'),
    isLow: fc.constantFrom(false, false, false, true),
    isAlcohol: fc.boolean(),
    ratios: fc.record(bySlot(() => tenths(1, 150))),
    recorded: fc.option(tenths(0, 20), { freq: 2 }),
  });
  const ROW =
    /(\d\d:\d\d )?(Breakfast|Lunch|Dinner|Snack)[a-z, ]* [\d.]+ g (?:[\d.]+ g\/unit )*([\d.]+) units?(?: ([\d.]+) unit)?/g;

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 10 }), async (steps) => {
      let day = { entries: [], doses: [] };
      let previews = [];
      steps.forEach(({ grams, ratios, recorded, ...draft }, index) => {
        const context = {
          history: [{ id: 1, date: DAY, ratios }],
          now: at('12:00'),
          newId: () => `e${index}`,
        };
        const saved = entriesFrom([draftOf(grams, draft)], [], context);
        day = dayAfter(day, { entries: [], doses: [] }, saved);
        previews = forecastOf(day, saved, context.now).map(({ sitting }) => sitting);
        if (recorded === null || draft.isLow) return;
        const [{ dose, entries, slot, time }] = previews;
        day.doses.push(taken(recorded, dose.carbs, { id: `d${index}`, slot, time }));
        for (const entry of entries) entry.doseId = `d${index}`;
      });

      const cards = sittingsOfDay(day);
      const totals = SLOTS.filter((slot) => cards.filter((card) => card.slot === slot).length > 1);
      const days = (await textOf({ ...day, entries: day.entries.toReversed() })).split(
        'Day by day',
      )[1];
      const printed = [...days.matchAll(ROW)].map(([, time, slot, units, recorded]) => [
        time?.trim() ?? 'total',
        slot.toLowerCase(),
        Number(units),
        recorded && Number(recorded),
      ]);

      expect(printed.sort()).toEqual(
        [
          ...cards.map(({ dose, record, slot, time }) => [time, slot, dose.units, record?.units]),
          ...totals.map((slot) => ['total', slot, doseOf(entriesIn(day, slot)).units, undefined]),
        ].sort(),
      );
      for (const { dose, slot, time } of previews)
        expect(printed.map((row) => row.slice(0, 3))).toContainEqual([time, slot, dose.units]);
    }),
    { numRuns: 150, seed: 20270310 },
  );
});

test('sittings and lows are in order of time, and their slot total is marked', async () => {
  const snack = (carbs, time) => entryOf(carbs, { slot: 'snack', time });
  const text = await textOf({
    entries: [snack(15, '22:00'), snack(20, '10:30'), low(15, '17:05'), snack(25, '16:00')],
    hasFoods: false,
  });
  expect(text).toContain(
    [
      '10:30 Snacks 20 g 10 g/unit 2 units –',
      '16:00 Snacks 25 g 10 g/unit 2.5 units –',
      '17:05 ▼ Low treated 15 g no insulin',
      '22:00 Snacks 15 g 10 g/unit 1.5 units –',
      'Snacks total, not one dose 60 g 6 units',
      'Day total 75 g',
    ].join(' '),
  );
  expect(text).toContain('Wed 10 Mar · 17:05 · 15 g');
  expect(text).toContain('Snacks * 1 60 g 6 units');
});

test('a recorded dose is printed after its foods have changed or gone', async () => {
  const text = await textOf({
    entries: [eaten(50, { doseId: 'dose' })],
    doses: [taken(7, 60), taken(2, 20, { date: '2027-03-09', id: 'alone' })],
  });
  expect(text).toContain(
    'Breakfast 30 g 10 g/unit 3 units 7 units The recorded dose was taken for 60 g.',
  );
  expect(text).toContain('Breakfast 0 g – – 2 units The recorded dose was taken for 20 g.');
  expect(text).toContain('1 of 7 days logged');
});

test('a meal with alcohol also gives the food alone', async () => {
  expect(await textOf({ entries: [entryOf(60), entryOf(51, { isAlcohol: true })] })).toContain(
    '11 units – With alcohol. Food alone: 60 g, 6 units suggested.',
  );
});

test('foods are listed unless switched off', async () => {
  const entries = [eaten(50, { portionCount: 2, portionLabel: 'slice' })];
  expect(await textOf({ entries })).toContain('Bread · 2 × slice (50 g) 30 g');
  expect(await textOf({ entries, hasFoods: false })).not.toContain('Bread');
});

test('nothing that a person typed becomes markup', async () => {
  const typed = '"}</style><mark>';
  const entries = [eaten(50, { foodNameSnapshot: typed, portionCount: 1, portionLabel: typed })];
  const { html } = await buildReport(reportInput({ entries, profile: { ...ADULT, name: typed } }));
  expect(html).not.toContain('<mark>');
  expect(html.match(/&lt;mark&gt;/g)).toHaveLength(3);
});

test('unreadable records are stated in the summary and on their day', async () => {
  const text = await textOf({
    entries: [eaten(50)],
    unreadable: [{ date: DAY }, { date: '2027-03-05' }],
  });
  expect(text).toMatch(
    /2 stored records cannot be read.*Day by day.*1 stored record cannot be read/,
  );
});

test("a child's chart has no target but the care team's", async () => {
  const entries = [eaten(50)];
  expect(await textOf({ entries, profile: CHILD })).toContain('No care-team target entered');
  expect(await textOf({ entries, profile: { ...CHILD, carbsTarget: 140 } })).toContain(
    'Care team’s target 140 g',
  );
});

test('a day that has not come yet is marked', async () => {
  expect(await textOf({ entries: [eaten(50)], today: '2027-03-09' })).toContain(
    '2027, logged ahead',
  );
});

test.each([
  ['US', 'letter', 'Mar 4, 2027 to', '7:00 PM Breakfast 7.2 g 10 g/unit 0.5 units'],
  ['DE', 'a4', '4. März 2027 to', '19:00 Breakfast 7,2 g 10 g/unit 0,5 units'],
])('in %s the paper is %s, and figures follow the region', async (country, paper, date, row) => {
  setRegion(REGIONS[country]);
  const report = await buildReport(reportInput({ entries: [eaten(12, { time: '19:00' })] }));
  expect(report).toMatchObject({ fileName: 'Carbfolio-diary-2027-03-04-to-2027-03-10.pdf', paper });
  expect(plain(report.html)).toContain(date);
  expect(plain(report.html)).toContain(row);
});

test('a long report gives its progress in steps', async () => {
  const shares = [];
  const input = reportInput({ entries: fullDays(70), period: { from: '2026-12-01', to: DAY } });
  await buildReport(input, (share) => shares.push(share));
  expect(shares).toEqual([31 / 70, 62 / 70, 1]);
});
