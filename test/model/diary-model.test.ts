import fc from 'fast-check';

import { shiftDay } from '@/domain/dates';
import { at, DAY } from '@/test/helpers/entries';
import { TestPhone } from '@/test/helpers/test-phone';
import { blankModel, stepArbitrary, STEPS } from '@/test/model/steps';

const SEQUENCES = 1000;
const STEPS_EACH = 10;
// Past this the cached entitlement would run out, which the model leaves to `lapseOrRenew`.
const LAST_DAY = shiftDay(DAY, 5);
const WRITE =
  /BEGIN|COMMIT|ROLLBACK|VACUUM|setItem|removeItem|(INSERT|DELETE) .*?(INTO|FROM) \w+|UPDATE \w+/;
const KINDS_OF_WRITE = [
  ...['BEGIN', 'COMMIT', 'ROLLBACK', 'VACUUM', 'setItem', 'removeItem', 'UPDATE entries'],
  ...['entries', 'doses', 'favourites', 'ratioChanges', 'replacedDiary'].map(
    (table) => `INSERT INTO ${table}`,
  ),
  ...['entries', 'foodUse', 'ratioChanges', 'pendingSettings'].map(
    (table) => `DELETE FROM ${table}`,
  ),
  'INSERT OR REPLACE INTO pendingSettings',
];

const copyOf = (value) => JSON.parse(JSON.stringify(value));
const struck = { steps: new Set(), writes: new Set() };

/** Sets the step's fault. What it returns is kept up to date as the step runs. */
function arm(phone, { call: kind, fault, name, nth }) {
  let callsLeft =
    nth % (kind ? { COMMIT: 1, Item: 2, pendingSettings: 6 }[kind] : /estore/.test(name) ? 40 : 4);
  const seen = { hasStruck: false, hasCommitted: false };
  phone.intercept = async (call, proceed) => {
    const write = WRITE.exec(call)?.[0];
    const isDue = fault !== 'none' && write && call.includes(kind) && callsLeft-- === 0;
    const isSpared = !isDue && !(seen.hasStruck && fault !== 'failOnce');
    if (isSpared || (!seen.hasStruck && fault === 'killAfter')) {
      const result = await proceed();
      seen.hasCommitted ||= write === 'COMMIT';
      if (isSpared) return result;
    }
    seen.hasStruck = true;
    struck.steps.add(name);
    if (write) struck.writes.add(write);
    throw new Error('Storage failed');
  };
  return seen;
}

const entriesOf = (rows) =>
  rows
    .map(({ date, foodNameSnapshot, grams, ratioUsed, slot }) =>
      [foodNameSnapshot, date, slot, grams, ratioUsed].join(),
    )
    .sort();

function expected({ diary, isPremium, replaced }) {
  const rows = Object.entries(diary.entries).map(([foodNameSnapshot, entry]) => ({
    ...entry,
    foodNameSnapshot,
  }));
  return {
    entries: entriesOf(rows),
    shown: entriesOf(rows.filter(({ date }) => date === DAY)),
    uses: rows.length,
    doses: diary.doses,
    foods: diary.foods,
    inForce: diary.steps.at(-1)?.ratios,
    settings: [diary.profile, diary.ratios, isPremium],
    canUndoRestore: replaced !== null,
  };
}

async function actual({ data, state: { days, history, settings } }) {
  const query = (source) => data.read((sql) => sql.getAllAsync(source, []));
  return {
    entries: entriesOf(
      await query('SELECT foodNameSnapshot, date, slot, grams, ratioUsed FROM entries'),
    ),
    shown: entriesOf(days[DAY].entries),
    uses: (await query('SELECT total(uses) AS uses FROM foodUse'))[0].uses,
    doses: await query('SELECT units, carbs FROM doses ORDER BY units'),
    foods: await query('SELECT id FROM favourites ORDER BY rowid'),
    inForce: history.at(-1)?.ratios,
    settings: [settings.profile, settings.ratios, settings.entitlement?.premium ?? false],
    canUndoRestore: (await query('SELECT part FROM replacedDiary LIMIT 1')).length > 0,
  };
}

async function launch(phone) {
  await phone.launch();
  phone.data.watchDay(DAY);
  await phone.data.read(async () => undefined);
}

const history = (phone, today) =>
  Promise.all([
    phone.query(`SELECT * FROM entries WHERE date < '${today}'`),
    phone.query('SELECT * FROM doses'),
  ]);

async function take(world, input) {
  const { model, phone, today } = world;
  // As in the app, a blank phone can only be set up or restored.
  const name = model.diary.ratios || input.name === 'restore' ? input.name : 'setUp';
  const step = await STEPS[name](world, input);
  if (!step) return;
  const after = copyOf(model);
  step.expect(after);
  const past = /Ratio|lapse/.test(name) && (await history(phone, today));

  const seen = arm(phone, { ...input, name });
  const error = await step.act().then(
    () => null,
    (reason) => reason,
  );
  phone.failAt();
  if (error && !seen.hasStruck) throw error;
  const isKilled = seen.hasStruck && input.fault.startsWith('kill');
  if (isKilled || input.sequel === 'restart') await launch(phone);

  // A step that was confirmed has happened, and one that failed has not. One that was killed
  // before it could answer has happened wholly if it committed, and otherwise not at all.
  const hasHappened = !error || (isKilled && seen.hasCommitted);
  if (hasHappened) world.model = after;
  if (hasHappened && step.canUndo) world.beforeLast = model;
  expect(await actual(phone)).toEqual(expected(world.model));
  if (past) expect(await history(phone, today)).toEqual(past);
}

async function play(inputs) {
  const phone = await TestPhone.blank();
  const world = { phone, model: blankModel(), today: DAY, turn: 0 };
  await launch(phone);
  for (const input of inputs) {
    world.turn += 1;
    jest.setSystemTime(at('12:00', world.today));
    await take(world, input);
    if (input.sequel === 'nextDay' && world.today < LAST_DAY)
      world.today = shiftDay(world.today, 1);
    if (input.sequel === 'backUp' && world.model.diary.ratios)
      world.backup = { diary: world.model.diary, text: await phone.backUp() };
  }
  await launch(phone);
  expect(await actual(phone)).toEqual(expected(world.model));
  phone.sql.database.close();
}

test('no failure or kill loses, doubles or half changes anything', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setTimeout'] });
  const sequences = fc.array(stepArbitrary, { minLength: STEPS_EACH, maxLength: STEPS_EACH });
  await fc.assert(fc.asyncProperty(sequences, play), {
    numRuns: SEQUENCES,
    seed: 7,
    unbiased: true,
    endOnFailure: true,
  });

  expect([...struck.steps].sort()).toEqual(Object.keys(STEPS).sort());
  expect([...struck.writes]).toEqual(expect.arrayContaining(KINDS_OF_WRITE));
}, 180_000);
