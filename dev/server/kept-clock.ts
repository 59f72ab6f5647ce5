import { createLog } from '@humraah/backend/create-log';
import { openDatabase } from '@humraah/backend/dao/db';
import { systemClock } from '@humraah/backend/gateway/clock';
import { ensureDatabase } from './databases';
import { createDevClock, type DevClock } from './dev-clock';

/**
 * Opens a dev clock whose skipped time is kept in the database, so that a restart does not go back
 * in time.
 */
export async function openKeptClock(url: string): Promise<DevClock> {
  await ensureDatabase(url);
  const clock = createDevClock(systemClock);
  const db = openDatabase(url, createLog('warn'));
  try {
    await db.run('CREATE TABLE IF NOT EXISTS dev_clock AS SELECT 0::float8 AS skipped_s');
    const { skippedS } = await db.one<{ skippedS: number }>('SELECT skipped_s FROM dev_clock');
    clock.skip(skippedS);
  } finally {
    await db.close();
  }
  return {
    ...clock,
    keep: (serverDb) =>
      serverDb.run('UPDATE dev_clock SET skipped_s = greatest(skipped_s, $1)', [clock.skippedS()]),
  };
}
