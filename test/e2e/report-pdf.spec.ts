import { expect, test } from '@playwright/test';

import { onPaper } from '@/dev/stand-ins/browser-documents';
import { shiftDay } from '@/domain/dates';
import { periodEnding } from '@/domain/periods';
import { setRegion } from '@/services/region';
import { buildReport } from '@/services/report/report';
import { DAY, entryOf } from '@/test/helpers/entries';
import { printPdf } from '@/test/helpers/pdf';
import {
  ADULT,
  eaten,
  fullDays,
  low,
  ratioHistory,
  REGIONS,
  reportInput,
  taken,
} from '@/test/helpers/report';

async function printReport(context, input, country = 'GB') {
  setRegion(REGIONS[country]);
  const { html, paper } = await buildReport(reportInput(input));
  return printPdf(context, onPaper(html, paper));
}

test('page one is the summary, and the days follow with names as typed', async ({ context }) => {
  const { pages, ...size } = await printReport(context, {
    entries: [
      eaten(50, { date: '2027-03-08', foodNameSnapshot: 'Гречка', doseId: 'dose' }),
      eaten(100, { foodNameSnapshot: "M&M's <mini>", ratioUsed: 12 }),
      entryOf(6, { slot: 'snack', time: '16:00', ratioUsed: 12 }),
      low(15, '03:20'),
    ],
    doses: [taken(4, 30, { date: '2027-03-08' })],
    history: ratioHistory(['2027-01-01', 10], ['2027-03-09', 12]),
    profile: { ...ADULT, name: 'Имя "A" <B>' },
  });
  expect(size).toEqual({ width: 595, height: 842 });
  expect(pages).toHaveLength(2);
  for (const text of [
    'Имя "A" <B> Female · born 15 Jun 1991 (age 35)',
    '4 Mar 2027 to 10 Mar 2027 · 2 of 7 days logged',
    'does not replace medical advice',
    'Changed 9 Mar 2027 12 g',
    'Breakfast 2 45 g (30 to 60) 4 units (3 to 5) 4 units on 1 day',
    'Carbohydrate 55.5 g',
    'Estimated target 251 g',
    '10 Mar · 03:20 · 15 g',
  ])
    expect(pages[0]).toContain(text);
  for (const text of [
    'Suggested Recorded 08:00 Breakfast 30 g 10 g/unit 3 units 4 units Гречка · 50 g',
    "M&M's <mini> · 100 g",
    '16:00 Snacks 6 g 12 g/unit 0.5 units',
    'Имя "A" <B> · 4 Mar 2027',
    '2 / 2',
  ])
    expect(pages[1]).toContain(text);
  expect(pages.join(' ')).not.toMatch(/\bU\b|\d\.0\b/);
});

test('a day of 60 foods with 80-character names loses no row', async ({ context }) => {
  const names = Array.from({ length: 60 }, (_, index) =>
    `No${index}:`.padEnd(80, index % 2 ? 'W' : ' long name'),
  );
  const { pages } = await printReport(context, {
    entries: names.map((foodNameSnapshot) => eaten(5, { foodNameSnapshot })),
  });
  const unwrapped = (text) => text.replaceAll(' ', '');
  for (const name of names)
    expect(unwrapped(pages.join(''))).toContain(unwrapped(`${name} · 5 g 3 g`));
  expect(pages[1]).toContain('Breakfast 180 g 10 g/unit 18 units');
});

test('366 full days print on Letter, and the summary still fits one page', async ({ context }) => {
  test.slow();
  const fortnights = Array.from({ length: 26 }, (_, index) => shiftDay(DAY, (index - 25) * 14));
  const { pages, ...size } = await printReport(
    context,
    {
      entries: [...fullDays(366), ...fortnights.map((date) => low(12.5, '22:45', date))],
      history: ratioHistory(...fortnights.map((date, index) => [date, 10 + index])),
      period: periodEnding(DAY, 366),
      profile: { ...ADULT, name: 'Name' },
    },
    'US',
  );
  expect(size).toEqual({ width: 612, height: 792 });
  expect(pages[0]).toContain('366 of 366 days logged');
  expect(pages[0]).toContain('Mar 10 · 10:45 PM · 12.5 g');
  const count = (text) => pages.join(' ').split(text).length - 1;
  expect(['Day total', 'Bread', 'no insulin', 'Changed'].map(count)).toEqual([
    366,
    366 * 15,
    26,
    25,
  ]);
});

test('a day explains replaced food, a repeated treatment and a ratio change', async ({
  context,
}) => {
  const { pages } = await printReport(context, {
    entries: [entryOf(40, { time: '08:05' }), low(15, '02:40'), low(10, '02:58')],
    doses: [taken(3, 30)],
    history: ratioHistory(['2027-01-01', 12], [DAY, 10]),
  });
  for (const text of [
    'covered 30 g that were not eaten',
    'Treated again at 02:58',
    'The ratio changed on this day',
  ])
    expect(pages[1]).toContain(text);
});
