export type SqlValue = string | number | null;

/** The part of an expo-sqlite database that the app uses. */
export type Sql = {
  execAsync: (source: string) => Promise<void>;
  runAsync: (source: string, params: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(source: string, params: SqlValue[]) => Promise<Row[]>;
};

/** The part of AsyncStorage that the app uses. */
export type KeyValue = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};
