import fc from 'fast-check';

import { shiftDay } from '@/domain/dates';
import { entitlementOf } from '@/domain/entitlement';
import { sittingsOfDay } from '@/domain/sittings';
import { bySlot, SLOTS } from '@/domain/slots';
import { eraseAll } from '@/services/backup';
import { applyRatios } from '@/services/stores/ratios';
import { draftOf } from '@/test/helpers/entries';
import { ignore, PROFILE, single } from '@/test/helpers/test-phone';

// The model is the diary as plain data, with the rules written out again apart from the app's.
// An entry is known by its name, and a recorded dose by its units, which never repeat.
// A step returns `act`, which drives the app, and `expect`, which changes a copy of the model.
// It returns nothing where it does not apply.

export const blankModel = () => ({
  diary: { entries: {}, doses: [], foods: [], steps: [], ratios: null, profile: null },
  replaced: null,
  isPremium: false,
});

const ratioOn = ({ steps }, { date, slot }) =>
  (steps.findLast((step) => step.date <= date) ?? steps[0]).ratios[slot];

function putInForce(model, settings, today) {
  const isPerSlot = model.isPremium && settings.ratioMode === 'perSlot';
  const ratios = isPerSlot ? settings.slotRatios : bySlot(() => settings.ratioSingle);
  model.diary.ratios = settings;
  model.diary.steps.push({ date: today, ratios });
  for (const entry of Object.values(model.diary.entries))
    if (entry.date >= today) entry.ratioUsed = ratios[entry.slot];
}

async function pickEntry({ phone }, pick) {
  const rows = await phone.query(
    'SELECT id, foodNameSnapshot, date, slot, grams FROM entries ORDER BY 2',
  );
  return rows[pick % rows.length];
}

const changeRatios = ({ phone, today }, settings) => ({
  act: () => applyRatios(phone.data, settings),
  expect: (model) => putInForce(model, settings, today),
});

async function change(world, pick, changes) {
  const row = await pickEntry(world, pick);
  return (
    row && {
      act: () => world.phone.stores.diary.save([draftOf(0, { ...row, ...changes })], true),
      expect({ diary }) {
        const entry = Object.assign(diary.entries[row.foodNameSnapshot], changes);
        if (entry.date !== row.date || entry.slot !== row.slot)
          entry.ratioUsed = ratioOn(diary, entry);
      },
      canUndo: true,
    }
  );
}

export const STEPS = {
  setUp: ({ phone, today }, { ratio }) => ({
    act: () => applyRatios(phone.data, single(ratio), { profile: PROFILE }),
    expect(model) {
      putInForce(model, single(ratio), today);
      model.diary.profile = PROFILE;
    },
  }),

  add({ phone, today, turn }, { days, grams, pick, slot }) {
    const place = { date: shiftDay(today, days), slot };
    const names = ['a', 'b', 'c'].slice(pick % 3).map((letter) => `${turn}${letter}`);
    const drafts = names.map((foodNameSnapshot) => draftOf(grams, { ...place, foodNameSnapshot }));
    return {
      act: () => phone.stores.diary.save(drafts, true),
      expect({ diary }) {
        for (const name of names)
          diary.entries[name] = { ...place, grams, ratioUsed: ratioOn(diary, place) };
      },
      canUndo: true,
    };
  },

  edit: (world, { grams, pick }) => change(world, pick, { grams }),

  move: (world, { days, pick, slot }) =>
    change(world, pick, { date: shiftDay(world.today, days), slot }),

  async remove(world, { pick }) {
    const row = await pickEntry(world, pick);
    return (
      row && {
        act: () => world.phone.stores.diary.removeEntry(row.id),
        expect: ({ diary }) => delete diary.entries[row.foodNameSnapshot],
        canUndo: true,
      }
    );
  },

  undo: ({ beforeLast, phone }) =>
    phone.state.undo && {
      act: phone.state.undo.run,
      expect: (model) => (model.diary = beforeLast.diary),
    },

  async recordDose(world, { pick }) {
    const { phone, turn } = world;
    const row = await pickEntry(world, pick);
    const sitting = row && sittingsOfDay(await phone.day(row.date)).find(({ record }) => !record);
    return (
      sitting && {
        act: () => phone.stores.diary.recordDose(row.date, sitting, turn),
        expect: ({ diary }) => diary.doses.push({ units: turn, carbs: sitting.dose.carbs }),
      }
    );
  },

  star: ({ phone, turn }) => ({
    act: () => phone.stores.pantry.setFavourite(`sr:${turn}`, true),
    expect: ({ diary }) => diary.foods.push({ id: `sr:${turn}` }),
  }),

  changeRatio: (world, { ratio }) => changeRatios(world, single(ratio)),

  changeSlotRatios: (world, { ratio }) =>
    changeRatios(world, {
      ratioMode: 'perSlot',
      ratioSingle: ratio,
      slotRatios: bySlot((slot) => ratio + 1 + SLOTS.indexOf(slot)),
    }),

  /** By itself this changes no ratio. */
  lapseOrRenew: ({ model: { isPremium }, phone }) => ({
    act: () =>
      phone.data.saveSettings({
        entitlement: entitlementOf(isPremium ? null : 'weekly', new Date()),
      }),
    expect: (model) => (model.isPremium = !isPremium),
  }),

  acceptBilledRatios: (world) => changeRatios(world, world.model.diary.ratios),

  restore: ({ backup, phone }) =>
    backup && {
      act: () => phone.restore(backup.text),
      expect(model) {
        model.replaced = model.diary.ratios && model.diary;
        model.diary = backup.diary;
      },
    },

  undoRestore: ({ model: { diary, replaced }, phone }) =>
    replaced && {
      act: phone.undoRestore,
      expect: (model) => Object.assign(model, { diary: replaced, replaced: diary }),
    },

  erase: ({ phone }) => ({
    act: () =>
      eraseAll(phone.data, { documents: { clearCache: ignore }, notifier: { schedule: ignore } }),
    expect: (model) => Object.assign(model, blankModel()),
  }),
};

const WEIGHTS = { add: 5, move: 3, restore: 3, undoRestore: 3, undo: 3, setUp: 0, erase: 1 };

export const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 2).fill(name)),
  ),
  days: fc.integer({ min: -2, max: 1 }),
  grams: fc.integer({ min: 1, max: 300 }),
  pick: fc.nat(99),
  ratio: fc.integer({ min: 8, max: 12 }),
  slot: fc.constantFrom(...SLOTS),
  /** What happens once the step is over. */
  sequel: fc.constantFrom('nothing', 'nothing', 'backUp', 'restart', 'nextDay'),
  fault: fc.constantFrom(
    'none',
    'none',
    'none',
    'failOnce',
    'keepFailing',
    'killBefore',
    'killAfter',
  ),
  /** The fault strikes the step's `nth` call of this kind. */
  call: fc.constantFrom('', '', 'COMMIT', 'Item', 'pendingSettings'),
  nth: fc.nat(99),
});
