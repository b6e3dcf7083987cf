import type { z } from 'zod';

import type { Sql, SqlValue } from '@/services/ports/storage';

export type Row = Record<string, SqlValue>;

/** Rows that fail their schema stay in the store, and come back apart to be reported. */
export type Rows<T> = { items: T[]; unreadable: Row[] };

export type Table<T> = {
  name: string;
  columns: readonly string[];
  select: (sql: Sql, clause?: string, params?: SqlValue[]) => Promise<Rows<T>>;
  find: (sql: Sql, id: string) => Promise<T | null>;
  put: (sql: Sql, items: readonly T[]) => Promise<void>;
  remove: (sql: Sql, items: readonly { id: string | number }[]) => Promise<void>;
};

const ROWS_PER_STATEMENT = 200;

export const placeholders = (values: readonly unknown[]): string =>
  `(${values.map(() => '?').join()})`;

/** A table whose columns are the schema's fields, keyed by `id`. */
export function defineTable<Schema extends z.ZodObject>(
  name: string,
  schema: Schema,
  storedAs: Partial<Record<keyof z.output<Schema>, 'json' | 'flag'>> = {},
): Table<z.output<Schema>> {
  type Item = z.output<Schema>;
  const columns = Object.keys(schema.shape);
  const updates = columns.map((column) => `${column} = excluded.${column}`).join();

  function encode(column: string, value: unknown): SqlValue {
    if (value === null || !storedAs[column]) return value as SqlValue;
    return storedAs[column] === 'json' ? JSON.stringify(value) : Number(value);
  }

  function decode(column: string, value: SqlValue): unknown {
    if (value === null || !storedAs[column]) return value;
    return storedAs[column] === 'json' ? JSON.parse(String(value)) : [false, true][Number(value)];
  }

  async function select(sql: Sql, clause = '', params: SqlValue[] = []): Promise<Rows<Item>> {
    const found: Rows<Item> = { items: [], unreadable: [] };
    for (const row of await sql.getAllAsync<Row>(`SELECT * FROM ${name} ${clause}`, params)) {
      try {
        found.items.push(
          schema.parse(
            Object.fromEntries(columns.map((column) => [column, decode(column, row[column])])),
          ),
        );
      } catch {
        found.unreadable.push(row);
      }
    }
    return found;
  }

  return {
    name,
    columns,
    select,
    find: async (sql, id) => (await select(sql, 'WHERE id = ?', [id])).items.at(0) ?? null,
    async put(sql, items) {
      for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
        // Parsing first means that nothing is stored which could not be read back.
        const batch = items
          .slice(start, start + ROWS_PER_STATEMENT)
          .map((item) => schema.parse(item));
        await sql.runAsync(
          `INSERT INTO ${name} (${columns.join()}) VALUES ${batch.map(() => placeholders(columns)).join()}
           ON CONFLICT (id) DO UPDATE SET ${updates}`,
          batch.flatMap((item) => columns.map((column) => encode(column, item[column]))),
        );
      }
    },
    async remove(sql, items) {
      if (items.length === 0) return;
      await sql.runAsync(
        `DELETE FROM ${name} WHERE id IN ${placeholders(items)}`,
        items.map(({ id }) => id),
      );
    },
  };
}
