import initSqlJs from 'sql.js';

/** Real SQLite in memory, behind the part of expo-sqlite that the app uses. */
export async function memorySql(bytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  return {
    database,
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params) => void database.run(source, params),
    async getAllAsync(source, params) {
      const rows = [];
      database.each(source, params, (row) => rows.push(row));
      return rows;
    },
  };
}

export function memoryKeyValue(items = new Map<string, string>()) {
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
