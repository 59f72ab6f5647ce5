import type { Db } from './db';

export async function checkDatabase(db: Db): Promise<void> {
  await db.run('SELECT FROM migrations LIMIT 1');
}

/** Tells whether a statement of any server has been waiting for a lock for this long. */
export async function hasLongLockWait(db: Db, waitMs: number): Promise<boolean> {
  const waiting = await db.rows(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'
       AND query_start < now() - $1 * interval '1 ms'`,
    [waitMs],
  );
  return waiting.length > 0;
}
