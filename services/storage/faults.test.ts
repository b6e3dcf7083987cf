import { openDatabase } from '@/services/storage/database';
import { countStrays } from '@/services/storage/strays';
import { applyRatios } from '@/services/stores/ratios';
import { at, DAY, draftOf } from '@/test/helpers/entries';
import { PROFILE, single, TestPhone } from '@/test/helpers/test-phone';

let phone;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setTimeout'], now: at('08:00') });
  phone = await TestPhone.setUp();
  await phone.stores.diary.save([draftOf(50)]);
});

describe('a write that fails', () => {
  test('is seen by no read and saved by no later write, even if it cannot be rolled back', async () => {
    phone.failAt(/COMMIT|ROLLBACK/);
    await expect(phone.stores.diary.save([draftOf(11)])).rejects.toThrow();
    expect(await phone.day(DAY)).toBe('failed');
    phone.failAt();
    await phone.stores.diary.save([draftOf(12)]);
    await phone.launch();
    expect((await phone.day(DAY)).entries.map(({ grams }) => grams)).toEqual([50, 12]);
  });

  test('on a full database leaves the diary readable', async () => {
    await phone.query('PRAGMA max_page_count = 1');
    const big = draftOf(11, { foodNameSnapshot: 'x'.repeat(20_000) });
    await expect(phone.stores.diary.save([draftOf(12), big])).rejects.toThrow('full');
    expect((await phone.day(DAY)).entries).toHaveLength(1);
  });
});

test('opening a connection again does not disturb a write under way', async () => {
  const first = await openDatabase(phone.sql);
  await first.transact(async (sql) => {
    await sql.execAsync("INSERT INTO favourites VALUES ('a', 1)");
    void openDatabase(phone.sql);
    await new Promise((resolve) => setTimeout(resolve));
    await sql.execAsync("INSERT INTO favourites VALUES ('b', 2)");
  });
  expect((await phone.tables()).favourites).toHaveLength(2);
});

test.each([
  ['database', () => phone.query('PRAGMA user_version = 99')],
  ['settings record', () => phone.keyValue.setItem('carbfolio.reminders', '{"version":2}')],
])('a newer %s is refused untouched', async (_, upgrade) => {
  await upgrade();
  const [bytes, items] = [phone.bytes(), [...phone.keyValue.items]];
  await expect(phone.launch()).rejects.toMatchObject({ reason: 'newer' });
  expect(phone.bytes().equals(bytes)).toBe(true);
  expect([...phone.keyValue.items]).toEqual(items);
});

describe('an unreadable', () => {
  async function setRatioOn(date, ratio) {
    jest.setSystemTime(at('08:00', date));
    await applyRatios(phone.data, single(ratio));
  }

  test.each([10, 20])(
    'ratio is kept, and reported on its days until %i is saved',
    async (ratio) => {
      await setRatioOn('2027-03-12', 15);
      await phone.query("UPDATE ratioChanges SET ratios = '{\"break' WHERE id = 2");
      await phone.launch();
      expect((await phone.day('2027-03-20')).unreadable).toHaveLength(1);

      await setRatioOn('2027-03-14', ratio);
      expect((await phone.tables()).ratioChanges[1].ratios).toBe('{"break');
      expect((await phone.day('2027-03-13')).unreadable).toHaveLength(1);
      expect((await phone.day('2027-03-14')).unreadable).toEqual([]);
      expect((await phone.day('2027-03-09')).unreadable).toEqual([]);
    },
  );

  test('entry is reported on its day, and no recalculation touches it', async () => {
    await phone.query("UPDATE entries SET ratioUsed = 'ten'");
    await setRatioOn(DAY, 15);
    expect(await phone.day(DAY)).toMatchObject({ entries: [], unreadable: [{ ratioUsed: 'ten' }] });
  });

  test.each(["''", "'now'", "'2027-02-30'", "'2027-03-10x'", '20270310', "x'00ff'"])(
    'date such as %s is counted, and survives a backup',
    async (date) => {
      expect(await phone.data.read(countStrays)).toBe(0);
      await phone.query(`UPDATE entries SET date = ${date}`);
      expect(await phone.data.read(countStrays)).toBe(1);
      await phone.restore(await phone.backUp());
      expect(await phone.data.read(countStrays)).toBe(1);
    },
  );

  test('profile is reported until it is set aside, and kept once entered again', async () => {
    const text = '{"version":1,"value":{"sex":"fem';
    await phone.keyValue.setItem('carbfolio.profile', text);
    await phone.launch();
    await phone.launch();
    expect(phone.state.unreadableSettings).toEqual([{ key: 'profile', text }]);

    await phone.data.setAsideUnreadable();
    await phone.data.saveSettings({ profile: PROFILE });
    await phone.launch();
    expect(phone.state.unreadableSettings).toEqual([]);
    expect((await phone.tables()).setAside).toMatchObject([{ origin: 'carbfolio.profile', text }]);
  });

  test('record that AsyncStorage withholds is reported and left in place', async () => {
    phone.failAt(/getItem carbfolio.ratios/);
    await phone.launch();
    expect(phone.state.unreadableSettings).toEqual([{ key: 'ratios', text: null }]);
    await phone.data.setAsideUnreadable();
    phone.failAt();
    expect((await phone.launch()).state.settings.ratios).toEqual(single(10));
  });

  test('entitlement holds nothing up', async () => {
    await phone.keyValue.setItem('carbfolio.entitlement', '{"version":1,"value":7}');
    await phone.launch();
    expect(phone.state).toMatchObject({
      settings: { entitlement: null, profile: PROFILE },
      unreadableSettings: [],
    });
  });
});
