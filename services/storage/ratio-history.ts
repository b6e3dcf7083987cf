import type { Day } from '@/domain/dates';
import { type RatioChange, type SlotRatios, withRatios } from '@/domain/ratios';
import type { Sql } from '@/services/ports/storage';
import type { Row, Rows } from '@/services/storage/table';
import { entryTable, ratioTable } from '@/services/storage/tables';

export function readRatioRows(sql: Sql): Promise<Rows<RatioChange>> {
  return ratioTable.select(sql, 'ORDER BY id');
}

export async function readRatioHistory(sql: Sql): Promise<RatioChange[]> {
  return (await readRatioRows(sql)).items;
}

/** The unreadable steps that may be the one in force on `date`. Only their order is trusted. */
export function unreadableStepsOn({ items, unreadable }: Rows<RatioChange>, date: Day): Row[] {
  const index = items.findLastIndex((step) => step.date <= date);
  const [after, before] = [items[index]?.id ?? -Infinity, items[index + 1]?.id ?? Infinity];
  return unreadable.filter(({ id }) => Number(id) > after && Number(id) < before);
}

/** Puts `ratios` in force from `today`, and recalculates that day and every later one. */
export async function writeRatios(sql: Sql, today: Day, ratios: SlotRatios): Promise<void> {
  const { items: history, unreadable } = await readRatioRows(sql);
  const next = withRatios(history, today, ratios);
  const kept = next.filter((step) => history.includes(step));
  await ratioTable.remove(
    sql,
    history.filter((step) => !kept.includes(step)),
  );
  // The new step goes after any unreadable one, which it must end but never overwrite.
  const lastId = Math.max(0, ...[...kept, ...unreadable].map(({ id }) => Number(id)));
  if (next.length > kept.length || lastId !== kept.at(-1)?.id)
    await ratioTable.put(sql, [{ id: lastId + 1, date: today, ratios }]);

  const { items: entries } = await entryTable.select(sql, 'WHERE date >= ?', [today]);
  await entryTable.put(
    sql,
    entries.map((entry) => ({ ...entry, ratioUsed: ratios[entry.slot] })),
  );
}
