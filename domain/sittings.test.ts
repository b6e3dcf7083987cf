import { leadOf } from '@/domain/lead';
import { carbsSinceRecord, sittingsOfDay } from '@/domain/sittings';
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

test('a record closes its sitting, even a minute later', () => {
  const [closed, next] = sittings(
    [entryOf(60, { doseId: 'r' }), entryOf(30, { time: '08:01' })],
    [record],
  );
  expect(closed).toMatchObject({ record, dose: { carbs: 60 } });
  expect(leadOf(next, at('08:01'))).toMatchObject({ dose: { units: 3 }, kind: 'addedSince' });
});

test('a record outlives its foods and says how far they have changed', () => {
  expect(carbsSinceRecord(sittings([entryOf(72, { doseId: 'r' })], [record])[0])).toBe(12);
  expect(carbsSinceRecord(sittings([], [record])[0])).toBe(-60);
});
