import { readFile } from 'node:fs/promises';
import { createLog } from '@humraah/backend/create-log';
import { openDatabase } from '@humraah/backend/dao/db';
import { databaseUrl, dropDatabase, ensureDatabase } from '@humraah/dev-server/databases';
import { createDevClock } from '@humraah/dev-server/dev-clock';
import { startDevServer } from '@humraah/dev-server/start-dev-server';
import contents from './contents.json';

export type UpgradedServer = Awaited<ReturnType<typeof startUpgradedServer>>;

/** Migrates a copy of the first release's database, and serves it at the moment it was written. */
export async function startUpgradedServer(databaseName: string) {
  const url = databaseUrl(databaseName);
  await ensureDatabase(url);
  const db = openDatabase(url, createLog('error'));
  await db.pool.query(await readFile(new URL('database.sql', import.meta.url), 'utf8'));
  await db.close();

  const server = await startDevServer({
    env: { PORT: '0', LOG_LEVEL: 'error', DATABASE_POOL_SIZE: '4', DATABASE_URL: url },
    clock: createDevClock({ now: () => new Date(contents.writtenAt) }),
  });
  await server.sweeper.sweepNow();

  async function close() {
    await server.close();
    await dropDatabase(url);
  }
  return { ...server, close };
}
