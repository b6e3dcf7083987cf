import { z } from 'zod';

import { entitlementSchema } from '@/domain/entitlement';
import { profileSchema } from '@/domain/profile';
import { ratioSettingsSchema } from '@/domain/ratios';
import { remindersSchema } from '@/domain/reminders';
import type { KeyValue, Sql } from '@/services/ports/storage';
import { StorageError } from '@/services/storage/storage-error';

const VERSION = 1;

/** The small records, one AsyncStorage key each. Null means never saved. */
export const settingsSchema = z.object({
  disclaimerAcceptedAt: z.iso.datetime().nullable(),
  profile: profileSchema.nullable(),
  ratios: ratioSettingsSchema.nullable(),
  reminders: remindersSchema.nullable(),
  entitlement: entitlementSchema.nullable(),
  lastBackupAt: z.iso.datetime().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

type Pending = { key: string; text: string | null };

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });
const storageKey = (key: string): string => `carbfolio.${key}`;
const readPending = (sql: Sql): Promise<Pending[]> =>
  sql.getAllAsync('SELECT * FROM pendingSettings', []);

function unwrap(text: string | null): unknown {
  if (text === null) return null;
  const { version, value } = envelopeSchema.parse(JSON.parse(text));
  if (version > VERSION) throw new StorageError('newer');
  return value;
}

export async function readSettings(sql: Sql, keyValue: KeyValue): Promise<Settings> {
  const pending = await readPending(sql);
  const records = await Promise.all(
    settingsSchema.keyof().options.map(async (key) => {
      const staged = pending.find((row) => row.key === key);
      return [key, unwrap(staged ? staged.text : await keyValue.getItem(storageKey(key)))];
    }),
  );
  return settingsSchema.parse(Object.fromEntries(records));
}

/** AsyncStorage has no transactions, so a change is first committed in SQLite with all else. */
export async function stageSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(settingsSchema.partial().parse(changes))) {
    const text = value === null ? null : JSON.stringify({ version: VERSION, value });
    await sql.runAsync('INSERT OR REPLACE INTO pendingSettings VALUES (?, ?)', [key, text]);
  }
}

/** Never fails: what cannot be copied stays staged, is read from there and is tried again. */
export async function flushSettings(sql: Sql, keyValue: KeyValue): Promise<void> {
  try {
    for (const { key, text } of await readPending(sql)) {
      if (text === null) await keyValue.removeItem(storageKey(key));
      else await keyValue.setItem(storageKey(key), text);
      await sql.runAsync('DELETE FROM pendingSettings WHERE key = ?', [key]);
    }
  } catch {}
}
