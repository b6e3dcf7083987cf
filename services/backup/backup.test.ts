import { entitlementOf } from '@/domain/entitlement';
import { DEFAULT_REMINDERS } from '@/domain/reminders';
import { sittingsOfDay } from '@/domain/sittings';
import { eraseAll, planFromFile, planUndo, shareBackup } from '@/services/backup';
import { readReplacement } from '@/services/backup/replace-diary';
import { entryTable } from '@/services/storage/tables';
import { at, DAY, draftOf, entryOf } from '@/test/helpers/entries';
import { ignore, PROFILE, single, TestPhone } from '@/test/helpers/test-phone';

const NAMES = ['a\\b,"c"', "'); DROP TABLE entries; --", '寿司 🍣\r\n\u2028', '007', ''];
const REMINDERS = {
  asked: true,
  slots: { ...DEFAULT_REMINDERS.slots, lunch: { enabled: true, time: '12:30' } },
};

let old;
let file;
let phone;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setTimeout'], now: at('08:00') });
  old = await TestPhone.setUp(12);
  await old.stores.diary.save(
    NAMES.map((foodNameSnapshot) => draftOf(0.1 + 0.2, { foodNameSnapshot })),
  );
  await old.stores.diary.recordDose(DAY, sittingsOfDay(await old.day(DAY))[0], 1.5);
  await old.stores.pantry.addMeal(NAMES[0], [draftOf(50)]);
  await old.stores.pantry.setFavourite('ciqual:30991', true);
  await old.data.saveSettings({
    entitlement: entitlementOf('yearly', new Date()),
    reminders: REMINDERS,
  });
  file = await old.backUp();
  phone = await TestPhone.setUp(20);
  await phone.stores.diary.save([draftOf(70, { foodNameSnapshot: 'Rye bread' })]);
});

function edited(change) {
  const json = JSON.parse(file);
  change(json, json.tables.entries);
  return JSON.stringify(json);
}

describe('a backup', () => {
  test.each([
    ['as it was made', (text) => text],
    ['with a byte-order mark', (text) => `\uFEFF${text}`],
    ['with CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['with an offset in its date', (text) => text.replace('.000Z', '+00:00')],
    ['indented', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ])('restores the same diary %s', async (_, resave) => {
    await phone.restore(resave(file));
    await phone.launch();
    expect(await phone.tables()).toEqual(await old.tables());
    expect((await phone.day(DAY)).entries.map((entry) => entry.foodNameSnapshot)).toEqual(NAMES);
    expect(phone.state.settings).toMatchObject({
      profile: PROFILE,
      ratios: single(12),
      reminders: { ...REMINDERS, asked: false },
      lastBackupAt: at('08:00').toISOString(),
    });
  });

  test('neither holds nor grants the entitlement', async () => {
    expect(file).not.toMatch(/entitlement|premium|yearly/);
    await phone.restore(
      edited(({ settings }) => (settings.entitlement = old.state.settings.entitlement)),
    );
    expect(phone.state.settings.entitlement).toBeNull();
    await old.restore(file);
    expect(old.state.settings.entitlement.premium).toBe(true);
  });

  test('is not dated if it could not be shared', async () => {
    const shareText = () => Promise.reject(new Error('No room'));
    await expect(shareBackup(phone.data, { shareText }, ignore)).rejects.toThrow('No room');
    expect(phone.state.settings.lastBackupAt).toBeNull();
  });

  test('carries unreadable rows, which their day goes on reporting', async () => {
    await old.query(`UPDATE entries SET nutrientsSnapshot = '{"carbs":6' WHERE rowid = 1`);
    await phone.restore(await old.backUp());
    expect(await phone.tables()).toEqual(await old.tables());
    expect((await phone.day(DAY)).unreadable).toHaveLength(1);
  });

  test('sets aside an unreadable row that its table refuses', async () => {
    await phone.restore(
      edited((_, { rows, unreadable }) => unreadable.push(['x', ...rows[0].slice(1).fill(null)])),
    );
    const { entries, setAside } = await phone.tables();
    expect(entries).toHaveLength(NAMES.length);
    expect(setAside).toMatchObject([
      { origin: 'entries', text: expect.stringContaining('"id":"x"') },
    ]);
  });

  test('spans batches, and shows rising progress both ways', async () => {
    const entries = Array.from({ length: 1495 }, () => entryOf(20));
    await old.data.commit((sql) => entryTable.put(sql, entries));
    const [out, back] = [[], []];
    await phone.restore(await old.backUp((share) => out.push(share)), (share) => back.push(share));
    expect(await phone.tables()).toEqual(await old.tables());
    for (const shares of [out, back]) {
      expect(shares.length).toBeGreaterThan(3);
      expect(shares).toEqual([...shares].sort((a, b) => a - b));
      expect(shares.at(-1)).toBe(1);
    }
  });
});

describe('a bad file', () => {
  const row = 'tables.entries.rows';
  test.each([
    ['empty', '', () => ' \n'],
    ['foreign', '', () => 'date,food\n2027-03-10,Bread'],
    ['foreign', '', () => '{"version":1,"entries":[]}'],
    ['foreign', '', () => 'null'],
    ['truncated', '', () => file.slice(0, -3)],
    ['truncated', '', () => file.slice(0, 40)],
    ['newer', '', () => '{"format":"carbfolio-backup","version":2}'],
    ['damaged', 'tables.doses', () => edited(({ tables }) => delete tables.doses)],
    [
      'damaged',
      'settings.ratios.ratioSingle',
      () => file.replace('"ratioSingle":12', '"ratioSingle":0'),
    ],
    ['damaged', `${row}.0`, () => edited((_, { texts }) => texts.splice(0))],
    ['damaged', `${row}.1`, () => edited((_, { rows }) => rows[1].pop())],
    ['damaged', `${row}.2`, () => edited((_, { rows }) => (rows[2] = null))],
    ['damaged', `${row}.4`, () => edited((_, { rows }) => (rows[4][1] = '2027-02-30'))],
    ['damaged', `${row}.5`, () => edited((_, { rows }) => rows.push(rows[0]))],
  ])('is refused as %s %s, and changes nothing', async (reason, place, make) => {
    const before = phone.bytes();
    await expect(phone.restore(make())).rejects.toMatchObject({ place, reason });
    expect(phone.bytes().equals(before)).toBe(true);
  });

  test('is not even read when it is oversize', async () => {
    const readText = jest.fn();
    const plan = planFromFile(phone.data, { bytes: 64_000_001, readText }, ignore);
    await expect(plan).rejects.toMatchObject({ reason: 'oversize' });
    expect(readText).not.toHaveBeenCalled();
  });
});

describe('a restore', () => {
  test('first says what it holds and what it replaces', async () => {
    expect(await phone.plan(file)).toMatchObject({
      period: { from: DAY, to: DAY },
      incoming: [
        { kind: 'entries', count: 5 },
        ...['doses', 'meals', 'favourites'].map((kind) => ({ kind, count: 1 })),
      ],
      current: [{ kind: 'entries', count: 1 }],
      leaving: [{ kind: 'entries', count: 1 }],
    });
    expect((await old.plan(file)).leaving).toEqual([]);
    await old.stores.diary.recordDose(DAY, sittingsOfDay(await old.day(DAY))[0], 2);
    expect((await old.plan(file)).leaving).toEqual([{ kind: 'doses', count: 1 }]);
  });

  test('can be undone after a restart, and what was logged since is named and kept', async () => {
    const before = await phone.tables();
    await phone.restore(file);
    await phone.stores.diary.save([draftOf(33)]);
    const since = await phone.tables();
    await phone.launch();

    expect((await planUndo(phone.data, ignore)).leaving[0]).toEqual({ kind: 'entries', count: 6 });
    await phone.undoRestore();
    expect(await phone.tables()).toEqual(before);
    expect(phone.state.settings).toMatchObject({ lastBackupAt: null, ratios: single(20) });
    await phone.undoRestore();
    expect(await phone.tables()).toEqual(since);
  });

  test('has nothing to undo on a new phone', async () => {
    const blank = await (await TestPhone.blank()).launch();
    await blank.restore(file);
    expect(await blank.tables()).toEqual(await old.tables());
    expect(await blank.data.read(readReplacement)).toBeNull();
  });
});

test.each([undefined, /VACUUM/])('erasing leaves no trace, even if %s fails', async (fault) => {
  await phone.restore(file);
  const ports = { documents: { clearCache: jest.fn() }, notifier: { schedule: jest.fn() } };
  const traces = /Rye bread|DROP TABLE|ciqual|1991-06-15|2027-03|ratioSingle/;
  expect(phone.bytes().toString()).toMatch(traces);
  await phone.launch();
  phone.failAt(fault);
  await eraseAll(phone.data, ports);

  expect(traces.exec(phone.bytes().toString())?.[0]).toBeUndefined();
  expect([...phone.keyValue.items]).toEqual([]);
  expect(ports.documents.clearCache).toHaveBeenCalled();
  expect(ports.notifier.schedule).toHaveBeenCalledWith([]);
});
