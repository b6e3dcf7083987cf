import { dayOf } from '@/domain/dates';
import { DEFAULT_REMINDERS } from '@/domain/reminders';
import { checkBackup, checkFile } from '@/services/backup/check-backup';
import type { Progress } from '@/services/backup/format';
import {
  clearDiary,
  fillDiary,
  keepReplaced,
  readReplacedText,
  readReplacement,
} from '@/services/backup/replace-diary';
import { planRestore, type RestorePlan } from '@/services/backup/restore-plan';
import { writeBackup } from '@/services/backup/write-backup';
import type { Ports } from '@/services/ports';
import type { Documents, PickedFile } from '@/services/ports/documents';
import { NO_SETTINGS } from '@/services/storage/settings';
import type { Data } from '@/services/stores/data';

/** Opens the share sheet on a backup. Resolves to the number of unreadable records in it. */
export async function shareBackup(
  data: Data,
  documents: Pick<Documents, 'shareText'>,
  onProgress: Progress,
): Promise<number> {
  const now = new Date();
  const lastBackupAt = now.toISOString();
  const { parts, unreadableCount } = await data.read((sql) =>
    writeBackup(sql, { ...data.store.getState().settings, lastBackupAt }, now, onProgress),
  );
  const fileName = `carbfolio-backup-${dayOf(now)}.json`;
  await documents.shareText({ fileName, mimeType: 'application/json', parts });
  // The backup is made, even if the phone is too full to note the date.
  await data.saveSettings({ lastBackupAt }).catch(() => undefined);
  return unreadableCount;
}

/** Changes nothing. Rejects with a `BackupError` if the file cannot be restored whole. */
export async function planFromFile(
  data: Data,
  file: PickedFile,
  onProgress: Progress,
): Promise<RestorePlan> {
  const backup = await checkFile(file, onProgress);
  return data.read((sql) => planRestore(sql, backup, 'restore'));
}

/** An undo is a restore of the replaced diary, so it loses nothing and can itself be undone. */
export async function planUndo(data: Data, onProgress: Progress): Promise<RestorePlan> {
  const isRedo = (await data.read(readReplacement))?.cause === 'undo';
  const backup = await checkBackup(await data.read(readReplacedText), onProgress);
  return data.read((sql) => planRestore(sql, backup, isRedo ? 'restore' : 'undo'));
}

/** One transaction, which also keeps the diary that it replaces. */
export function restore(
  data: Data,
  { backup, cause, current }: RestorePlan,
  onProgress: Progress,
): Promise<void> {
  const now = new Date();
  const { settings } = data.store.getState();
  const keepingShare = current ? 0.4 : 0;
  const { asked } = settings.reminders ?? DEFAULT_REMINDERS;
  const { slots } = backup.settings.reminders ?? DEFAULT_REMINDERS;

  return data.commit(
    async (sql) => {
      const { parts } = await writeBackup(sql, settings, now, (share) =>
        onProgress(share * keepingShare),
      );
      await clearDiary(sql);
      if (current) await keepReplaced(sql, parts, { cause, replacedAt: now.getTime() });
      await fillDiary(sql, backup, (share) =>
        onProgress(keepingShare + share * (1 - keepingShare)),
      );
    },
    // Whether permission was asked for is a fact about this phone.
    { ...backup.settings, reminders: { asked, slots } },
  );
}

export async function eraseAll(
  data: Data,
  { documents, notifier }: Pick<Ports, 'documents' | 'notifier'>,
): Promise<void> {
  await documents.clearCache();
  await data.commit(clearDiary, NO_SETTINGS);
  // Neither can leave anything behind: deleted pages are already zeros, and every launch
  // schedules the reminders afresh.
  await Promise.allSettled([notifier.schedule([]), data.read((sql) => sql.execAsync('VACUUM'))]);
}
