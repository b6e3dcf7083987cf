import {
  backupSettingsSchema,
  FORMAT,
  type Progress,
  progressOver,
  SHARED_COLUMNS,
  TABLES,
  VERSION,
} from '@/services/backup/format';
import type { Sql, SqlValue } from '@/services/ports/storage';
import type { Settings } from '@/services/storage/settings';
import { countRows, type RawTable, type Row, ROWS_PER_STATEMENT } from '@/services/storage/table';

/** Joined, `parts` are the file. */
export type BackupText = { parts: string[]; unreadableCount: number };

/** Visits a whole table in its stored order, without holding it all in memory. */
export async function scanTable(
  sql: Sql,
  { columns, name }: Pick<RawTable, 'columns' | 'name'>,
  visit: (rows: Row[]) => void,
): Promise<void> {
  let after: SqlValue = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const rows: Row[] = await sql.getAllAsync<Row>(
      `SELECT rowid AS position, ${columns.join()} FROM ${name}
       WHERE rowid > ${after} ORDER BY rowid LIMIT ${ROWS_PER_STATEMENT}`,
      [],
    );
    if (rows.length > 0) visit(rows);
    if (rows.length < ROWS_PER_STATEMENT) return;
    after = rows[rows.length - 1].position;
  }
}

const asLines = (values: readonly unknown[]): string =>
  values.map((value) => `\n${JSON.stringify(value)}`).join();

async function writeSection(
  sql: Sql,
  table: RawTable,
  advance: (count: number) => void,
): Promise<BackupText> {
  const texts = new Map<string, number>();
  const batches: string[] = [];
  const unreadable: unknown[] = [];

  function cellOf(column: string, value: SqlValue): SqlValue {
    if (value === null) return null;
    // Damage can turn a value into a blob, which JSON could not hold.
    if (!SHARED_COLUMNS.has(column)) return typeof value === 'number' ? value : String(value);
    const index = texts.get(String(value)) ?? texts.size;
    texts.set(String(value), index);
    return index;
  }

  await scanTable(sql, table, (rows) => {
    const readable: unknown[] = [];
    for (const row of rows) {
      const cells = table.columns.map((column) => cellOf(column, row[column]));
      (table.isReadable(row) ? readable : unreadable).push(cells);
    }
    if (readable.length > 0) batches.push(`${batches.length > 0 ? ',' : ''}${asLines(readable)}`);
    advance(rows.length);
  });

  return {
    parts: [
      `{"columns":${JSON.stringify(table.columns)},"rows":[`,
      ...batches,
      `],\n"unreadable":[${asLines(unreadable)}],"texts":[${asLines([...texts.keys()])}]}`,
    ],
    unreadableCount: unreadable.length,
  };
}

/** The whole diary as JSON, one row to a line. Run it as one job, so that it sees one state. */
export async function writeBackup(
  sql: Sql,
  settings: Settings,
  now: Date,
  onProgress: Progress,
): Promise<BackupText> {
  let total = 0;
  for (const table of Object.values(TABLES)) total += await countRows(sql, table);
  const advance = progressOver(total, onProgress);

  const parts = [
    `{"format":"${FORMAT}","version":${VERSION},"createdAt":"${now.toISOString()}",\n`,
    `"settings":${JSON.stringify(backupSettingsSchema.parse(settings))},\n"tables":{`,
  ];
  let unreadableCount = 0;
  for (const [index, [name, table]] of Object.entries(TABLES).entries()) {
    const section = await writeSection(sql, table, advance);
    parts.push(`${index > 0 ? ',' : ''}\n"${name}":`, ...section.parts);
    unreadableCount += section.unreadableCount;
  }
  return { parts: [...parts, '}}\n'], unreadableCount };
}
