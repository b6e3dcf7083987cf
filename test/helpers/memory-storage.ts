import initSqlJs, { type Database } from 'sql.js';

import type { KeyValue, Sql, SqlValue } from '@/services/ports/storage';

/** Real SQLite in memory, behind the part of expo-sqlite that the app uses. */
export async function memorySql(bytes?: Uint8Array): Promise<Sql & { database: Database }> {
  const database = new (await initSqlJs()).Database(bytes);
  return {
    database,
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params) => void database.run(source, params),
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      const rows: Row[] = [];
      database.each(
        source,
        params,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
  };
}

export function memoryKeyValue(
  items: Map<string, string> = new Map(),
): KeyValue & { items: typeof items } {
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
