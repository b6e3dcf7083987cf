import type { Sql } from '@/services/ports/storage';
import { MIGRATIONS } from '@/services/storage/migrations';
import { StorageError } from '@/services/storage/storage-error';

export const DATABASE_FILE = 'carbfolio.db';

export type Job<T> = (sql: Sql) => Promise<T>;

/** Jobs run one at a time, so a read never sees half of a write. */
export type Database = {
  run: <T>(job: Job<T>) => Promise<T>;
  /** All of the job's writes happen, or none. */
  transact: <T>(job: Job<T>) => Promise<T>;
};

export async function openDatabase(sql: Sql): Promise<Database> {
  let queue: Promise<unknown> = Promise.resolve();

  function run<T>(job: Job<T>): Promise<T> {
    const result = queue.then(() => job(sql));
    queue = result.catch(() => undefined);
    return result;
  }

  function transact<T>(job: Job<T>): Promise<T> {
    return run(async () => {
      try {
        await sql.execAsync('BEGIN IMMEDIATE');
        const result = await job(sql);
        await sql.execAsync('COMMIT');
        return result;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and asking again is an error.
        await sql.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  const [{ user_version: version }] = await sql.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > MIGRATIONS.length) throw new StorageError('newer');
  if (version < MIGRATIONS.length) {
    await transact(() =>
      sql.execAsync(
        `${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length};`,
      ),
    );
  }
  return { run, transact };
}
