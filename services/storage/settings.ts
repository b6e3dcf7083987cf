import { z } from 'zod';

import { entitlementSchema } from '@/domain/entitlement';
import { profileSchema } from '@/domain/profile';
import { ratioSettingsSchema } from '@/domain/ratios';
import { remindersSchema } from '@/domain/reminders';
import { newId } from '@/services/ids';
import type { KeyValue, Sql } from '@/services/ports/storage';
import { StorageError } from '@/services/storage/storage-error';
import { setAsideTable } from '@/services/storage/tables';

const VERSION = 1;

/** The small records, one AsyncStorage key each. Null means never saved. */
export const settingsSchema = z.object({
  disclaimerAcceptedAt: z.iso.datetime().nullable(),
  profile: profileSchema.nullable(),
  ratios: ratioSettingsSchema.nullable(),
  reminders: remindersSchema.nullable(),
  entitlement: entitlementSchema.nullable(),
  lastBackupAt: z.iso.datetime({ offset: true }).nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

const KEYS = settingsSchema.keyof().options;
/** What the person entered. The other records come back by themselves, so damage there is let go. */
const ENTERED_KEYS = ['profile', 'ratios', 'reminders'] as const;

export const NO_SETTINGS = settingsSchema.parse(Object.fromEntries(KEYS.map((key) => [key, null])));

/** `text` is null when AsyncStorage would not hand the record over. */
export type UnreadableSetting = { key: (typeof ENTERED_KEYS)[number]; text: string | null };

type Stored = { key: string; text: string | null };

const envelopeSchema = z.object({ version: z.number(), value: z.unknown().optional() });
const storageKey = (key: string): string => `carbfolio.${key}`;
const readPending = (sql: Sql): Promise<Stored[]> =>
  sql.getAllAsync('SELECT * FROM pendingSettings', []);

function unwrap(key: keyof Settings, text: string | null): unknown {
  if (text === null) return null;
  const { version, value } = envelopeSchema.parse(JSON.parse(text));
  if (version > VERSION) throw new StorageError('newer');
  return settingsSchema.shape[key].parse(value);
}

/** An unreadable record counts as never saved, and is returned apart to be reported and kept. */
export async function readSettings(
  sql: Sql,
  keyValue: KeyValue,
): Promise<{ settings: Settings; unreadable: UnreadableSetting[] }> {
  const pending = await readPending(sql);
  const damaged = new Map<string, string | null>();
  const records = await Promise.all(
    KEYS.map(async (key) => {
      const staged = pending.find((row) => row.key === key);
      let text: string | null = null;
      try {
        text = staged ? staged.text : await keyValue.getItem(storageKey(key));
        return [key, unwrap(key, text)];
      } catch (error) {
        if (error instanceof StorageError) throw error;
        damaged.set(key, text);
        return [key, null];
      }
    }),
  );
  return {
    settings: Object.fromEntries(records),
    unreadable: ENTERED_KEYS.filter((key) => damaged.has(key)).map((key) => ({
      key,
      text: damaged.get(key) ?? null,
    })),
  };
}

/** AsyncStorage has no transactions, so a change is first committed in SQLite with all else. */
export async function stageSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(settingsSchema.partial().parse(changes))) {
    const text = value === null ? null : JSON.stringify({ version: VERSION, value });
    await sql.runAsync('INSERT OR REPLACE INTO pendingSettings VALUES (?, ?)', [key, text]);
  }
}

/** Moves unreadable records to where entering them again cannot overwrite them. */
export async function setSettingsAside(
  sql: Sql,
  unreadable: readonly UnreadableSetting[],
): Promise<void> {
  for (const { key, text } of unreadable) {
    if (text === null) continue;
    await setAsideTable.put(sql, [{ id: newId(), origin: storageKey(key), text }]);
    await stageSettings(sql, { [key]: null });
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
