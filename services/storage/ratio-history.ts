import type { Day } from '@/domain/dates';
import { type RatioChange, type SlotRatios, withRatios } from '@/domain/ratios';
import { SLOTS } from '@/domain/slots';
import type { Sql } from '@/services/ports/storage';
import { ratioTable } from '@/services/storage/tables';

export async function readRatioHistory(sql: Sql): Promise<RatioChange[]> {
  return (await ratioTable.select(sql, 'ORDER BY id')).items;
}

/** Puts `ratios` in force from `today`, and recalculates that day and every later one. */
export async function writeRatios(sql: Sql, today: Day, ratios: SlotRatios): Promise<void> {
  const history = await readRatioHistory(sql);
  const next = withRatios(history, today, ratios);
  await ratioTable.remove(
    sql,
    history.filter((step) => !next.includes(step)),
  );
  await ratioTable.put(
    sql,
    next.filter((step) => !history.includes(step)),
  );
  for (const slot of SLOTS) {
    await sql.runAsync('UPDATE entries SET ratioUsed = ? WHERE date >= ? AND slot = ?', [
      ratios[slot],
      today,
      slot,
    ]);
  }
}
