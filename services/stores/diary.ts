import { t } from 'i18next';

import { ageOn, type Day, dayOf } from '@/domain/dates';
import type { DoseRecord, EntryDraft } from '@/domain/entry';
import type { Outsize } from '@/domain/outsize';
import type { Sitting } from '@/domain/sittings';
import { servingName } from '@/services/format';
import { newId } from '@/services/ids';
import { writeDrafts } from '@/services/storage/entry-writes';
import { placeholders } from '@/services/storage/table';
import { doseTable, entryTable } from '@/services/storage/tables';
import type { Data } from '@/services/stores/data';
import { removeWithUndo } from '@/services/stores/remove-with-undo';
import type { View } from '@/services/stores/view';

export type Diary = {
  /** Saves all the drafts, or none and returns what has to be confirmed first. */
  save: (drafts: readonly EntryDraft[], isConfirmed?: boolean) => Promise<Outsize[]>;
  removeEntry: (id: string) => Promise<void>;
  /** Records the units taken for a sitting, or corrects its record. A top-up covers food added. */
  recordDose: (date: Day, sitting: Sitting, units: number, isToppedUp?: boolean) => Promise<void>;
  removeDose: (record: DoseRecord) => Promise<void>;
};

export function createDiary(data: Data, view: View): Diary {
  return {
    async save(drafts, isConfirmed = false) {
      const now = new Date();
      const { profile } = data.store.getState().settings;
      const age = profile ? ageOn(profile.birthDate, dayOf(now)) : 0;
      const outcome = await data.commit((sql) =>
        writeDrafts(sql, drafts, { age, isConfirmed, now }),
      );
      if (outcome.kind === 'outsize') return outcome.questions;

      const name = servingName(drafts[0]);
      data.offerUndo(
        drafts[0].id
          ? t('undo.changed', { name })
          : t('undo.added', { count: drafts.length, name }),
        outcome.revert,
      );
      view.showSaved(outcome.entries[0]);
      return [];
    },

    removeEntry: (id) => removeWithUndo(data, entryTable, id, servingName),

    recordDose: (date, { dose, entries, record, slot, time }, units, isToppedUp) =>
      data.commit(async (sql) => {
        const { carbs } = record && !isToppedUp ? record : dose;
        if (record) return doseTable.put(sql, [{ ...record, carbs, units }]);
        const id = newId();
        await doseTable.put(sql, [{ id, date, slot, time, units, carbs, createdAt: Date.now() }]);
        await sql.runAsync(`UPDATE entries SET doseId = ? WHERE id IN ${placeholders(entries)}`, [
          id,
          ...entries.map((entry) => entry.id),
        ]);
      }),

    removeDose: ({ id }) => removeWithUndo(data, doseTable, id, () => t('dose.recordName')),
  };
}
