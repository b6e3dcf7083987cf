import {
  type Backup,
  type Progress,
  progressOver,
  rowCount,
  rowIn,
  TABLE_NAMES,
  TABLES,
} from '@/services/backup/format';
import { newId } from '@/services/ids';
import type { Sql } from '@/services/ports/storage';
import {
  batchesOf,
  placeholders,
  putRows,
  type RawTable,
  type Row,
} from '@/services/storage/table';
import { setAsideTable } from '@/services/storage/tables';

/** When the kept diary was replaced, and by what. */
export type Replacement = { replacedAt: number; cause: 'restore' | 'undo' };

export async function clearDiary(sql: Sql): Promise<void> {
  // With `foodUse` emptied first, its trigger has nothing to recount for each entry.
  const names = ['foodUse', 'replacedDiary', ...Object.values(TABLES).map(({ name }) => name)];
  await sql.execAsync(names.map((name) => `DELETE FROM ${name};`).join(''));
}

/** Back in its table, so that its day goes on reporting it. If the table refuses it, set aside. */
async function putUnreadable(sql: Sql, { columns, name }: RawTable, row: Row): Promise<void> {
  await sql.runAsync(
    `INSERT OR IGNORE INTO ${name} (${columns.join()}) VALUES ${placeholders(columns)}`,
    columns.map((column) => row[column]),
  );
  const [{ added }] = await sql.getAllAsync<{ added: number }>('SELECT changes() AS added', []);
  if (added === 0)
    await setAsideTable.put(sql, [{ id: newId(), origin: name, text: JSON.stringify(row) }]);
}

/** Fills a cleared diary from a checked backup. */
export async function fillDiary(sql: Sql, backup: Backup, onProgress: Progress): Promise<void> {
  const advance = progressOver(rowCount(backup, 'rows'), onProgress);
  for (const name of TABLE_NAMES) {
    const section = backup.tables[name];
    for (const batch of batchesOf(section.rows)) {
      const rows = batch.map((cells) => rowIn(section, cells));
      await putRows(sql, TABLES[name], rows);
      advance(batch.length);
    }
    for (const cells of section.unreadable)
      await putUnreadable(sql, TABLES[name], rowIn(section, cells));
  }
}

export async function keepReplaced(
  sql: Sql,
  parts: readonly string[],
  { cause, replacedAt }: Replacement,
): Promise<void> {
  for (const [part, text] of parts.entries()) {
    const values = [part, replacedAt, cause, text];
    await sql.runAsync(`INSERT INTO replacedDiary VALUES ${placeholders(values)}`, values);
  }
}

export async function readReplacement(sql: Sql): Promise<Replacement | null> {
  const rows = await sql.getAllAsync<Replacement>(
    'SELECT replacedAt, cause FROM replacedDiary LIMIT 1',
    [],
  );
  return rows.at(0) ?? null;
}

export async function readReplacedText(sql: Sql): Promise<string> {
  const rows = await sql.getAllAsync<Row>('SELECT text FROM replacedDiary ORDER BY part', []);
  return rows.map(({ text }) => text).join('');
}
