import { z } from 'zod';

import {
  type Backup,
  backupSchema,
  FORMAT,
  MAX_MEGABYTES,
  type Progress,
  progressOver,
  rowCount,
  rowIn,
  type Section,
  TABLE_NAMES,
  type TableName,
  TABLES,
  VERSION,
} from '@/services/backup/format';
import type { PickedFile } from '@/services/ports/documents';
import { batchesOf, type Row } from '@/services/storage/table';

/** Why a file cannot be restored. For `damaged`, `place` is the path to the fault in its JSON. */
export class BackupError extends Error {
  constructor(
    readonly reason:
      'oversize' | 'unopened' | 'empty' | 'foreign' | 'truncated' | 'newer' | 'damaged',
    readonly place = '',
  ) {
    super(`${reason} ${place}`.trim());
  }
}

const headSchema = z.object({ format: z.literal(FORMAT), version: z.number().catch(0) });

function parseJson(text: string): unknown {
  // Trimming also drops a byte-order mark.
  const json = text.trim();
  if (json === '') throw new BackupError('empty');
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError(json.includes(`"${FORMAT}"`) ? 'truncated' : 'foreign');
  }
}

function parseOutline(text: string): Backup {
  const json = parseJson(text);
  const head = headSchema.safeParse(json);
  if (!head.success) throw new BackupError('foreign');
  if (head.data.version > VERSION) throw new BackupError('newer');
  const outline = backupSchema.safeParse(json);
  if (!outline.success) throw new BackupError('damaged', outline.error.issues[0].path.join('.'));
  return outline.data;
}

const isStorable = (value: unknown): boolean =>
  value === null || typeof value === 'string' || typeof value === 'number';

/** Null unless `cells` give every column of the table a value that SQLite can hold. */
function wholeRow(name: TableName, section: Section, cells: unknown): Row | null {
  if (!Array.isArray(cells) || cells.length !== section.columns.length) return null;
  const row = rowIn(section, cells);
  return TABLES[name].columns.every((column) => isStorable(row[column])) ? row : null;
}

async function checkSection(
  name: TableName,
  section: Section,
  advance: (count: number) => void,
): Promise<void> {
  const ids = new Set<string>();
  for (const kind of ['rows', 'unreadable'] as const) {
    let index = 0;
    for (const batch of batchesOf(section[kind])) {
      for (const cells of batch) {
        const row = wholeRow(name, section, cells);
        const isSound =
          row &&
          (kind === 'unreadable' || (TABLES[name].isReadable(row) && !ids.has(String(row.id))));
        if (!isSound) throw new BackupError('damaged', `tables.${name}.${kind}.${index}`);
        ids.add(String(row.id));
        index += 1;
      }
      if (kind === 'rows') advance(batch.length);
      // Lets the screen draw between batches.
      if (index < section[kind].length) await new Promise((resolve) => setTimeout(resolve));
    }
  }
}

/** Checks every row, and rejects with a `BackupError` at the first fault. */
export async function checkBackup(text: string, onProgress: Progress): Promise<Backup> {
  const backup = parseOutline(text);
  const advance = progressOver(rowCount(backup, 'rows'), onProgress);
  for (const name of TABLE_NAMES) await checkSection(name, backup.tables[name], advance);
  return backup;
}

export async function checkFile(file: PickedFile, onProgress: Progress): Promise<Backup> {
  if (file.bytes > MAX_MEGABYTES * 1e6) throw new BackupError('oversize');
  const text = await file.readText().catch(() => Promise.reject(new BackupError('unopened')));
  return checkBackup(text, onProgress);
}
