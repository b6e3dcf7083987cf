import { latestKey, leadOf } from '@/domain/lead';
import { sittingsOfDay } from '@/domain/sittings';
import { at, DAY, entryOf } from '@/test/helpers/entries';
import { taken } from '@/test/helpers/report';

const sittings = (entries, doses = []) => sittingsOfDay({ entries, doses });
const lastLead = (time, entries, doses) => leadOf(sittings(entries, doses).at(-1), at(time));
const savedAt = (time) => at(time).getTime();

test('food saved over 10 minutes later leads with its own dose, today only', () => {
  const [soon] = sittings([entryOf(60), entryOf(30, { time: '08:10' })]);
  expect(leadOf(soon, at('08:30'))).toMatchObject({
    dose: { units: 9 },
    kind: 'whole',
    isStaggered: false,
  });
  const [later] = sittings([
    entryOf(60),
    entryOf(20, { time: '08:11' }),
    entryOf(10, { time: '08:12' }),
  ]);
  expect(leadOf(later, at('08:30'))).toMatchObject({
    dose: { units: 3 },
    kind: 'addedSince',
    isStaggered: true,
  });
  expect(leadOf(later, at('08:30', '2027-03-11')).dose.units).toBe(9);
});

test('an amount changed long after it was saved marks the total', () => {
  const [sitting] = sittings([entryOf(90, { updatedAt: at('08:20').getTime() })]);
  expect(leadOf(sitting, at('08:20')).isStaggered).toBe(true);
});

test('grazing marks the total, though no two saves are 10 minutes apart', () => {
  const entries = ['08:00', '08:08', '08:17'].map((time) => entryOf(20, { time }));
  expect(lastLead('08:17', entries)).toMatchObject({ kind: 'whole', isStaggered: true });
});

test('a helping added together with a raised amount does not hide the raise', () => {
  const entries = [entryOf(90, { updatedAt: savedAt('08:15') }), entryOf(10, { time: '08:16' })];
  expect(lastLead('08:16', entries)).toMatchObject({ dose: { units: 10 }, isStaggered: true });
});

test('a meal planned in two saves is one helping', () => {
  const entries = ['12:00', '15:00'].map((time) =>
    entryOf(45, { time: '19:00', createdAt: savedAt(time) }),
  );
  expect(lastLead('19:00', entries)).toMatchObject({ dose: { units: 9 }, isStaggered: false });
});

describe('food that replaces what was dosed for', () => {
  const replacement = (carbs, changes) => entryOf(carbs, { time: '08:05', ...changes });

  test.each([
    [6, 55, 0],
    [6, 80, 2],
    [3, 55, 2.5],
  ])('after %d U for 60 g, %d g asks for %d U', (units, carbs, more) => {
    expect(lastLead('08:05', [replacement(carbs)], [taken(units, 60)])).toMatchObject({
      kind: 'uncovered',
      dose: { units: more },
    });
  });

  test('is dosed in full if the dose covered only what was eaten', () => {
    const entries = [entryOf(30, { doseId: 'dose' }), replacement(20)];
    expect(lastLead('08:05', entries, [taken(3, 60)])).toMatchObject({
      kind: 'addedSince',
      dose: { units: 2 },
    });
  });

  test('uses up the spare dose only once', () => {
    const doses = [taken(6, 60), taken(0, 40, { id: 'second', time: '08:05' })];
    const entries = [replacement(40, { doseId: 'second' }), entryOf(50, { time: '08:20' })];
    expect(lastLead('08:20', entries, doses).dose).toMatchObject({ carbs: 30, units: 3 });
  });
});

describe('the sitting to act on', () => {
  const meal = (id, time, savedTime = time) =>
    entryOf(20, { id, slot: id, time, createdAt: savedAt(savedTime) });
  const latest = (time, entries, doses = []) => latestKey({ entries, doses }, DAY, at(time));
  const planned = meal('dinner', '19:00', '09:00');

  test('is today’s latest, for two hours', () => {
    const entries = [meal('breakfast', '08:00'), meal('snack', '10:30'), planned];
    expect(['10:31', '12:30', '12:31', '18:30'].map((time) => latest(time, entries))).toEqual([
      'snack',
      'snack',
      null,
      'dinner',
    ]);
    expect(latestKey({ entries, doses: [] }, DAY, at('10:31', '2027-03-11'))).toBeNull();
  });

  test('is what was just logged, until a planned meal begins', () => {
    const entries = [planned, meal('snack', '18:35')];
    expect(['18:40', '19:00'].map((time) => latest(time, entries))).toEqual(['snack', 'dinner']);
  });

  test('is none after a low', () => {
    expect(
      latest('09:00', [meal('breakfast', '08:00'), entryOf(15, { isLow: true, time: '09:00' })]),
    ).toBeNull();
  });

  test('is never food that was dosed under another slot', () => {
    expect(
      latest('08:05', [{ ...meal('lunch', '08:01'), doseId: 'dose' }], [taken(6, 60)]),
    ).toBeNull();
  });
});
