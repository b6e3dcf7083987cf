import type { z } from 'zod';

import type { Sql, SqlValue } from '@/services/ports/storage';

export type Row = Record<string, SqlValue>;

/** Rows that fail their schema stay in the store, and come back apart to be reported. */
export type Rows<T> = { items: T[]; unreadable: Row[] };

/** A table as it is stored, for work that treats all tables alike. */
export type RawTable = {
  name: string;
  columns: readonly string[];
  isReadable: (row: Row) => boolean;
};

export type Table<T> = RawTable & {
  select: (sql: Sql, clause?: string, params?: SqlValue[]) => Promise<Rows<T>>;
  find: (sql: Sql, id: string) => Promise<T | null>;
  put: (sql: Sql, items: readonly T[]) => Promise<void>;
  remove: (sql: Sql, items: readonly { id: string | number }[]) => Promise<void>;
};

export const ROWS_PER_STATEMENT = 500;

export const placeholders = (values: readonly unknown[]): string =>
  `(${values.map(() => '?').join()})`;

export function batchesOf<T>(items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

/** Writes one batch of rows as they are, each replacing any row of its `id`. */
export async function putRows(sql: Sql, table: RawTable, rows: readonly Row[]): Promise<void> {
  const { columns, name } = table;
  await sql.runAsync(
    `INSERT INTO ${name} (${columns.join()})
     VALUES ${Array(rows.length).fill(placeholders(columns)).join()}
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    rows.flatMap((row) => columns.map((column) => row[column])),
  );
}

export async function countRows(sql: Sql, { name }: RawTable, clause = ''): Promise<number> {
  const [{ count }] = await sql.getAllAsync<{ count: number }>(
    `SELECT count(*) AS count FROM ${name} ${clause}`,
    [],
  );
  return count;
}

const FLAGS = new Map<SqlValue, boolean>([
  [0, false],
  [1, true],
]);

/** A table whose columns are the schema's fields, keyed by `id`. */
export function defineTable<Schema extends z.ZodObject>(
  name: string,
  schema: Schema,
  storedAs: Partial<Record<keyof z.output<Schema>, 'json' | 'flag'>> = {},
): Table<z.output<Schema>> {
  type Item = z.output<Schema>;
  const columns = Object.keys(schema.shape);

  function byColumn<T>(valueOf: (column: string) => T): Record<string, T> {
    const fields: Record<string, T> = {};
    for (const column of columns) fields[column] = valueOf(column);
    return fields;
  }

  function encode(column: string, value: unknown): SqlValue {
    if (value === null || !storedAs[column]) return value as SqlValue;
    return storedAs[column] === 'json' ? JSON.stringify(value) : Number(value);
  }

  function decode(column: string, value: SqlValue): unknown {
    if (value === null || !storedAs[column]) return value;
    return storedAs[column] === 'json' ? JSON.parse(String(value)) : FLAGS.get(value);
  }

  // Parsing first means that nothing is stored which could not be read back.
  function rowOf(item: Item): Row {
    const parsed = schema.parse(item);
    return byColumn((column) => encode(column, parsed[column]));
  }

  function itemOf(row: Row): Item | null {
    try {
      return schema.parse(byColumn((column) => decode(column, row[column])));
    } catch {
      return null;
    }
  }

  async function select(sql: Sql, clause = '', params: SqlValue[] = []): Promise<Rows<Item>> {
    const found: Rows<Item> = { items: [], unreadable: [] };
    for (const row of await sql.getAllAsync<Row>(`SELECT * FROM ${name} ${clause}`, params)) {
      const item = itemOf(row);
      if (item) found.items.push(item);
      else found.unreadable.push(row);
    }
    return found;
  }

  const table: Table<Item> = {
    name,
    columns,
    isReadable: (row) => itemOf(row) !== null,
    select,
    find: async (sql, id) => (await select(sql, 'WHERE id = ?', [id])).items.at(0) ?? null,
    async put(sql, items) {
      for (const batch of batchesOf(items)) await putRows(sql, table, batch.map(rowOf));
    },
    async remove(sql, items) {
      for (const batch of batchesOf(items.map(({ id }) => id)))
        await sql.runAsync(`DELETE FROM ${name} WHERE id IN ${placeholders(batch)}`, batch);
    },
  };
  return table;
}
