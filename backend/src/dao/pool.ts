import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';
import type { TimeLimits } from '../config/time-limits';
import { clientWithSilenceLimit } from './silence-limit';

export interface DatabaseLimits extends Pick<
  TimeLimits,
  'queryMs' | 'lockMs' | 'idleTransactionMs'
> {
  /** Work waits only this long for a lock until it has a place in the lock queue. */
  briefLockMs: number;
}

const CONNECT_MS = 10_000;
/** A connection counts as silent once PostgreSQL has had this share of `queryMs` to answer. */
const SILENT_AFTER_SHARE = 1.25;

// Counts and sums of paise stay far below 2^53, so they can be numbers and not strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A date is an Indian calendar day; pg would read it in the machine's zone.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
// pg looks only at $USER, which containers often lack.
pg.defaults.user ??= userInfo().username;

export function openPool(url: string, log: Logger, size: number, limits: DatabaseLimits): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_MS,
    Client: clientWithSilenceLimit(limits.queryMs * SILENT_AFTER_SHARE),
    // The limits are set by statements, because PgBouncer refuses them as connection parameters.
    // JIT is off because our queries are short, and compiling one was measured to take a second.
    onConnect: (client) =>
      client.query(
        `SET jit = off;
         SET statement_timeout = ${limits.queryMs};
         SET lock_timeout = ${limits.briefLockMs};
         SET idle_in_transaction_session_timeout = ${limits.idleTransactionMs}`,
      ),
  });
  // An error event with no listener would stop the process. The query in flight fails by itself.
  const noteLoss = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));
  return pool;
}

export async function inTransaction<Result>(
  pool: pg.Pool,
  lockMs: number,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN; SET LOCAL lock_timeout = ${lockMs}`);
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is thrown away, which rolls back too.
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
}
