import { openDatabaseAsync } from 'expo-sqlite';

import type { Sql } from '@/services/ports/storage';
import { StorageError } from '@/services/storage/storage-error';

/** Set this localStorage key to `slow`, `failWrites` or `failReads` to rehearse that fault. */
const FAULT_KEY = 'dev.storageFault';
const LOCK_WAIT_MS = 1500;
const SLOW_MS = 600;

let isLockHeld = false;

/** Only one tab can hold the database's files. The lock lasts until this tab closes. */
function holdLock(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        isLockHeld = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new StorageError('openElsewhere')));
  });
}

/** The real expo-sqlite, behind a lock between tabs and a switch for faults. */
export async function openBrowserSql(fileName: string): Promise<Sql> {
  if (!isLockHeld) await holdLock(fileName);
  const database = await openDatabaseAsync(fileName);
  const hasFault = (fault: string): boolean => localStorage.getItem(FAULT_KEY) === fault;
  return {
    async execAsync(source) {
      if (source === 'COMMIT' && hasFault('failWrites')) throw new Error('The disk is full');
      if (source === 'COMMIT' && hasFault('slow'))
        await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
      return database.execAsync(source);
    },
    runAsync: (source, params) => database.runAsync(source, params),
    async getAllAsync(source, params) {
      if (hasFault('failReads')) throw new Error('The disk cannot be read');
      return database.getAllAsync(source, params);
    },
  };
}
