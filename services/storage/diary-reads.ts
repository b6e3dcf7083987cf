import { type Day, type Period, shiftDay } from '@/domain/dates';
import type { Entry, Log } from '@/domain/entry';
import { groupByTime } from '@/domain/sittings';
import { type Slot, slotSchema } from '@/domain/slots';
import { CONFIRMED_DAYS } from '@/domain/thresholds';
import type { Sql, SqlValue } from '@/services/ports/storage';
import type { Row } from '@/services/storage/table';
import { doseTable, entryTable } from '@/services/storage/tables';

/** Any total over a log with `unreadable` rows is incomplete, and has to say so. */
export type StoredLog = Log & { unreadable: Row[] };

const REPEAT_DAYS = 90;

/** How many unreadable rows may belong to a slot. One that names no slot may belong to any. */
export function unreadableIn(log: StoredLog, slot: Slot): number {
  return log.unreadable.filter((row) => (slotSchema.safeParse(row.slot).data ?? slot) === slot)
    .length;
}

async function readLog(sql: Sql, clause: string, params: SqlValue[]): Promise<StoredLog> {
  const entries = await entryTable.select(sql, clause, params);
  const doses = await doseTable.select(sql, clause, params);
  return {
    entries: entries.items,
    doses: doses.items,
    unreadable: [...entries.unreadable, ...doses.unreadable],
  };
}

export function readPeriod(sql: Sql, { from, to }: Period): Promise<StoredLog> {
  return readLog(sql, 'WHERE date BETWEEN ? AND ?', [from, to]);
}

export function readDay(sql: Sql, date: Day): Promise<StoredLog> {
  return readPeriod(sql, { from: date, to: date });
}

/** The recent days on which an outsize meal was confirmed. */
export function readConfirmedDays(sql: Sql, today: Day): Promise<Log> {
  return readLog(
    sql,
    'WHERE date IN (SELECT date FROM entries WHERE confirmed IS NOT NULL AND date >= ?)',
    [shiftDay(today, -CONFIRMED_DAYS)],
  );
}

/** The foods of the slot's latest sitting before `today`. None if part of it may be unreadable. */
export async function readLastMeal(sql: Sql, slot: Slot, today: Day): Promise<Entry[]> {
  const { items, unreadable } = await entryTable.select(
    sql,
    `WHERE slot = ?1 AND NOT isLow AND date = (
       SELECT date FROM entries WHERE slot = ?1 AND NOT isLow AND date < ?2 AND date >= ?3
       ORDER BY date DESC LIMIT 1)`,
    [slot, today, shiftDay(today, -REPEAT_DAYS)],
  );
  return unreadable.length > 0 ? [] : (groupByTime(items).at(-1) ?? []);
}

export async function readLastLow(sql: Sql): Promise<Entry | null> {
  const { items } = await entryTable.select(
    sql,
    'WHERE foodId IS NULL AND isLow = 1 ORDER BY createdAt DESC, rowid DESC LIMIT 1',
  );
  return items.at(0) ?? null;
}
