import type { Sql } from '@/services/ports/storage';
import { createQueue, type Queue } from '@/services/queue';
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

// After a full disk SQLite has already rolled back. The savepoint makes this valid either way.
const ROLL_BACK = 'SAVEPOINT any; ROLLBACK';

const queues = new WeakMap<Sql, Queue>();

/** Opening a connection again is safe: all its jobs share one queue. */
export async function openDatabase(sql: Sql): Promise<Database> {
  const inTurn = queues.get(sql) ?? createQueue();
  queues.set(sql, inTurn);
  // While this is set the connection may hold writes that were given up, which no job may see.
  let mayBeUnfinished = true;

  async function settle(): Promise<void> {
    if (mayBeUnfinished) await sql.execAsync(ROLL_BACK);
    mayBeUnfinished = false;
  }

  function run<T>(job: Job<T>): Promise<T> {
    return inTurn(() => settle().then(() => job(sql)));
  }

  function transact<T>(job: Job<T>): Promise<T> {
    return run(async () => {
      try {
        await sql.execAsync('BEGIN IMMEDIATE');
        const result = await job(sql);
        await sql.execAsync('COMMIT');
        return result;
      } catch (error) {
        mayBeUnfinished = true;
        await settle().catch(() => undefined);
        throw error;
      }
    });
  }

  const [{ user_version: version }] = await run(async () => {
    // What is deleted is overwritten with zeros, and not left in the file's free pages.
    await sql.execAsync('PRAGMA secure_delete = ON');
    return sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  });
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
