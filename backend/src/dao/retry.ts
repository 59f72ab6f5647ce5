import pg from 'pg';
import type { Logger } from 'pino';

const DEADLOCK = '40P01';
const MAX_TRIES = 4;

/** PostgreSQL refuses a prepared statement whose result columns a migration has changed. */
export function isStaleStatement(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
}

export type RetryCause = 'deadlock' | 'stale_statement';

function findRetryCause(error: unknown): RetryCause | undefined {
  if (error instanceof pg.DatabaseError && error.code === DEADLOCK) return 'deadlock';
  return isStaleStatement(error) ? 'stale_statement' : undefined;
}

export interface RetryObserver {
  log: Logger;
  countRetry?(cause: RetryCause): void;
}

/** Runs a statement or a transaction again after a deadlock or a migration has rolled it back. */
export async function withRetries<Result>(
  observer: RetryObserver,
  work: () => Promise<Result>,
  triesLeft = MAX_TRIES,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const cause = findRetryCause(error);
    if (triesLeft === 1 || !cause) throw error;
    observer.log.warn(
      { cause, reason: String(error) },
      'the database rolled work back; running it again',
    );
    observer.countRetry?.(cause);
    return withRetries(observer, work, triesLeft - 1);
  }
}
