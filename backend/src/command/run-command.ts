import { databaseSettings } from '../config/config';
import { readSettings } from '../config/read-settings';
import { createLog } from '../create-log';
import { openDatabase, type Database } from '../dao/db';

/**
 * Runs an operator's command. If it fails, prints `outcome` and the reason without a stack trace.
 */
export async function runCommand(outcome: string, command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(`${outcome} ${reasonFor(error)}`);
    process.exit(1);
  }
}

/** Opens the database at DATABASE_URL for as long as `work` takes. */
export async function withDatabase<Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = openDatabase(
    readSettings(databaseSettings, process.env).DATABASE_URL,
    createLog('error'),
  );
  try {
    const client = await db.pool.connect().catch((error: unknown) => {
      throw new Error(`DATABASE_URL leads to no database: ${reasonFor(error)}`);
    });
    client.release();
    return await work(db);
  } finally {
    await db.close();
  }
}

function reasonFor(error: unknown): string {
  // A refused connection has a code but no message.
  const { message, code = '' } = error as NodeJS.ErrnoException;
  return message || code;
}
