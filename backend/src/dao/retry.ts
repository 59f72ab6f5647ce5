import pg from 'pg';
import type { Logger } from 'pino';

const DEADLOCK = '40P01';
const MAX_TRIES = 4;

/** PostgreSQL refuses a prepared statement whose result columns a migration has changed. */
export function isStaleStatement(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
}

function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK;
}

/** Runs a statement or a transaction again after a failure that rolled it back and will pass. */
export async function withRetries<Result>(
  log: Logger,
  work: () => Promise<Result>,
  triesLeft = MAX_TRIES,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (triesLeft === 1 || !(isDeadlock(error) || isStaleStatement(error))) throw error;
    log.warn({ reason: String(error) }, 'the database rolled work back; running it again');
    return withRetries(log, work, triesLeft - 1);
  }
}
