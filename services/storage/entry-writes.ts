import { dayOf } from '@/domain/dates';
import { dayAfter, entriesFrom, refiledRecords } from '@/domain/drafts';
import type { Entry, EntryDraft, Log } from '@/domain/entry';
import { confirming, type Outsize, outsizeQuestions } from '@/domain/outsize';
import { newId } from '@/services/ids';
import type { Sql } from '@/services/ports/storage';
import type { Job } from '@/services/storage/database';
import { readConfirmedDays, readDay } from '@/services/storage/diary-reads';
import { readRatioHistory } from '@/services/storage/ratio-history';
import { placeholders } from '@/services/storage/table';
import { doseTable, entryTable } from '@/services/storage/tables';

export type SaveOutcome =
  | { kind: 'saved'; entries: Entry[]; revert: Job<void> }
  | { kind: 'outsize'; questions: Outsize[] };

/** The given entries, with their recorded doses and the other foods that those cover. */
export async function readWithDoses(sql: Sql, ids: string[]): Promise<Log> {
  if (ids.length === 0) return { entries: [], doses: [] };
  const doseIds = `(SELECT doseId FROM entries WHERE id IN ${placeholders(ids)})`;
  const entries = await entryTable.select(
    sql,
    `WHERE id IN ${placeholders(ids)} OR doseId IN ${doseIds}`,
    [...ids, ...ids],
  );
  const doses = await doseTable.select(sql, `WHERE id IN ${doseIds}`, ids);
  return { entries: entries.items, doses: doses.items };
}

/** The one path by which entries are added or changed. The drafts all belong to one day. */
export async function writeDrafts(
  sql: Sql,
  drafts: readonly EntryDraft[],
  { age, isConfirmed, now }: { age: number; isConfirmed: boolean; now: Date },
): Promise<SaveOutcome> {
  const source = await readWithDoses(
    sql,
    drafts.flatMap(({ id }) => id ?? []),
  );
  const before = await readDay(sql, drafts[0].date);
  const saved = entriesFrom(drafts, source.entries, {
    history: await readRatioHistory(sql),
    now,
    newId,
  });
  const questions = outsizeQuestions({
    before,
    after: dayAfter(before, source, saved),
    saved,
    originals: source.entries,
    recent: await readConfirmedDays(sql, dayOf(now)),
    age,
  });
  if (questions.length > 0 && !isConfirmed) return { kind: 'outsize', questions };

  const confirmed = questions.map(confirming);
  const entries = saved.map((entry) => confirmed.find(({ id }) => id === entry.id) ?? entry);
  await entryTable.put(sql, entries);
  await doseTable.put(sql, refiledRecords(source, entries));
  return {
    kind: 'saved',
    entries,
    async revert(later) {
      await entryTable.remove(later, entries);
      await entryTable.put(later, source.entries);
      await doseTable.put(later, source.doses);
    },
  };
}
