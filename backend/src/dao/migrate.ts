import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Database } from './db';
import { withRetries } from './retry';

const MIGRATIONS_DIR = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the migrations that this database lacks, and returns their names. */
export function migrate(db: Database): Promise<string[]> {
  // Changing several tables under running servers can deadlock with their transactions.
  return withRetries({ log: db.log }, () => runMigrations(db, { dryRun: false }));
}

export async function hasPendingMigrations(db: Database): Promise<boolean> {
  return (await runMigrations(db, { dryRun: true })).length > 0;
}

async function runMigrations(db: Database, { dryRun }: { dryRun: boolean }): Promise<string[]> {
  const dbClient = await db.pool.connect();
  try {
    const applied = await runner({
      dbClient,
      dryRun,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return applied.map(({ name }) => name);
  } finally {
    dbClient.release();
  }
}
