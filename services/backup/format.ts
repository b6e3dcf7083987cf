import { z } from 'zod';

import type { SqlValue } from '@/services/ports/storage';
import { settingsSchema } from '@/services/storage/settings';
import type { RawTable, Row } from '@/services/storage/table';
import {
  customFoodTable,
  doseTable,
  entryTable,
  favouriteTable,
  mealTable,
  ratioTable,
  setAsideTable,
} from '@/services/storage/tables';

export const FORMAT = 'carbfolio-backup';
export const VERSION = 1;
export const MAX_MEGABYTES = 64;

export const TABLES = {
  entries: entryTable,
  doses: doseTable,
  customFoods: customFoodTable,
  meals: mealTable,
  favourites: favouriteTable,
  ratioChanges: ratioTable,
  setAside: setAsideTable,
} satisfies Record<string, RawTable>;

export type TableName = keyof typeof TABLES;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** Text that repeats from entry to entry is written once, and these columns hold its index. */
export const SHARED_COLUMNS: ReadonlySet<string> = new Set([
  'foodId',
  'foodNameSnapshot',
  'nutrientsSnapshot',
  'portionId',
  'portionLabel',
]);

/** The entitlement and the accepted disclaimer belong to the phone, and never travel. */
export const backupSettingsSchema = settingsSchema.pick({
  profile: true,
  ratios: true,
  reminders: true,
  lastBackupAt: true,
});

// Rows are checked later, a batch at a time, so that the screen can show progress.
const rowsSchema = z.custom<SqlValue[][]>(Array.isArray);
const sectionSchema = z.object({
  columns: z.array(z.string()),
  rows: rowsSchema,
  unreadable: rowsSchema,
  texts: z.array(z.string()),
});

export const backupSchema = z.object({
  version: z.literal(VERSION),
  createdAt: z.iso.datetime({ offset: true }),
  settings: backupSettingsSchema,
  tables: z.record(z.enum(TABLE_NAMES), sectionSchema),
});

export type Section = z.infer<typeof sectionSchema>;
export type Backup = z.infer<typeof backupSchema>;

/** Is told how much of the work is done, from 0 to 1. */
export type Progress = (share: number) => void;

export function rowIn({ columns, texts }: Section, cells: readonly SqlValue[]): Row {
  const row: Row = {};
  columns.forEach((column, index) => {
    const cell = cells[index];
    row[column] = typeof cell === 'number' && SHARED_COLUMNS.has(column) ? texts[cell] : cell;
  });
  return row;
}

export function rowCount({ tables }: Backup, kind: 'rows' | 'unreadable'): number {
  return TABLE_NAMES.reduce((sum, name) => sum + tables[name][kind].length, 0);
}

/** Returns a function to call with the size of each finished batch. */
export function progressOver(total: number, onProgress: Progress): (count: number) => void {
  let done = 0;
  return (count) => {
    done += count;
    onProgress(done / total);
  };
}
