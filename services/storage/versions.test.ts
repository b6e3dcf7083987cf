import { readFileSync } from 'node:fs';

import { sittingsOfDay } from '@/domain/sittings';
import { TABLES } from '@/services/backup/format';
import { TestPhone } from '@/test/helpers/test-phone';

// These files stand for what is on people's phones. When a test here fails, add a migration or
// teach restore the old format. Never rewrite the files.
const fixture = (name) => readFileSync(`test/fixtures/version-1/${name}`);

async function openStore() {
  const items = new Map(Object.entries(JSON.parse(fixture('async-storage.json'))));
  return (await TestPhone.blank(fixture('carbfolio.db'), items)).launch();
}

const openBlank = async () => (await TestPhone.blank()).launch();

async function openBackup() {
  const phone = await openBlank();
  await phone.restore(fixture('backup.json').toString());
  return phone;
}

test.each([
  ['store', openStore],
  ['backup', openBackup],
])('a version 1 %s opens whole, with the same doses', async (_, open) => {
  const phone = await open();
  for (const [name, items] of Object.entries(JSON.parse(fixture('contents.json')))) {
    const found = await phone.data.read((sql) => TABLES[name].select(sql, 'ORDER BY id'));
    expect(items).not.toEqual([]);
    expect(found).toMatchObject({ items, unreadable: [] });
  }
  expect(phone.state.settings).toMatchObject({
    profile: { name: 'Zoë', birthDate: '1991-06-15', weightKg: 60, carbsTarget: 180 },
    ratios: { ratioMode: 'perSlot', ratioSingle: 10, slotRatios: { breakfast: 8, dinner: 7.5 } },
    reminders: { slots: { lunch: { enabled: true, time: '12:30' } } },
  });

  const units = async (date) => sittingsOfDay(await phone.day(date)).map(({ dose }) => dose.units);
  // 54 g and 120 g at 10, then 40 g at 8 and 30 g at 7.5.
  expect(await units('2027-03-09')).toEqual([5.5, 12]);
  expect(await units('2027-03-10')).toEqual([5, 4]);
});

test('a version 1 store ends up with the schema of a new one', async () => {
  const schemaOf = (phone) => phone.query('SELECT name, sql FROM sqlite_schema ORDER BY name');
  expect(await schemaOf(await openStore())).toEqual(await schemaOf(await openBlank()));
});

test('every table is backed up, unless it is derived or belongs to the phone', async () => {
  const tables = await (
    await openBlank()
  ).query("SELECT name FROM sqlite_schema WHERE type = 'table'");
  expect(tables.map(({ name }) => name).sort()).toEqual(
    [...Object.keys(TABLES), 'foodUse', 'pendingSettings', 'replacedDiary'].sort(),
  );
});
