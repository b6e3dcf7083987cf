import { carbsSinceRecord, latestSitting, leadOf, sittingsOfDay } from '@/domain/sittings';
import { at, DAY, entryOf } from '@/test/helpers/entries';

const sittings = (entries, doses = []) => sittingsOfDay({ entries, doses });
const record = {
  id: 'r',
  date: DAY,
  slot: 'breakfast',
  time: '08:00',
  units: 6,
  carbs: 60,
  createdAt: 1,
};

test('a sitting runs for 30 minutes from its first entry, not from its last', () => {
  const entries = ['08:31', '08:00', '08:20', '08:30'].map((time) => entryOf(10, { time }));
  expect(sittings(entries).map(({ dose, time }) => [time, dose.units])).toEqual([
    ['08:00', 3],
    ['08:31', 1],
  ]);
});

test('a low is in no sitting', () => {
  expect(
    sittings([entryOf(15, { isLow: true }), entryOf(30)]).map(({ dose }) => dose.units),
  ).toEqual([3]);
});

test('food saved over 10 minutes later leads with its own dose, today only', () => {
  const [soon] = sittings([entryOf(60), entryOf(30, { time: '08:10' })]);
  expect(leadOf(soon, at('08:30'))).toMatchObject({
    dose: { units: 9 },
    isAddedSince: false,
    isStaggered: false,
  });
  const [later] = sittings([
    entryOf(60),
    entryOf(20, { time: '08:11' }),
    entryOf(10, { time: '08:12' }),
  ]);
  expect(leadOf(later, at('08:30'))).toMatchObject({
    dose: { units: 3 },
    isAddedSince: true,
    isStaggered: true,
  });
  expect(leadOf(later, at('08:30', '2027-03-11')).dose.units).toBe(9);
});

test('an amount changed long after it was saved marks the total', () => {
  const [sitting] = sittings([entryOf(90, { updatedAt: at('08:20').getTime() })]);
  expect(leadOf(sitting, at('08:20')).isStaggered).toBe(true);
});

test('a record closes its sitting, even a minute later', () => {
  const [closed, next] = sittings(
    [entryOf(60, { doseId: 'r' }), entryOf(30, { time: '08:01' })],
    [record],
  );
  expect(closed).toMatchObject({ record, dose: { carbs: 60 } });
  expect(leadOf(next, at('08:01'))).toMatchObject({ dose: { units: 3 }, isAddedSince: true });
});

test('a record outlives its foods and says how far they have changed', () => {
  expect(carbsSinceRecord(sittings([entryOf(72, { doseId: 'r' })], [record])[0])).toBe(12);
  expect(carbsSinceRecord(sittings([], [record])[0])).toBe(-60);
});

test('only today’s latest sitting is to be acted on, and not one planned for later', () => {
  const day = sittings([
    entryOf(10),
    entryOf(20, { slot: 'snack', time: '10:30' }),
    entryOf(70, { slot: 'dinner', time: '19:00' }),
  ]);
  expect(latestSitting(day, DAY, at('10:31')).slot).toBe('snack');
  expect(latestSitting(day, DAY, at('18:30')).slot).toBe('dinner');
  expect(latestSitting(day, DAY, at('09:00', '2027-03-11'))).toBeUndefined();
});
