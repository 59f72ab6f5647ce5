import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';
import { isStaleStatement, withRetries, type RetryCause } from './retry';

/** Runs SQL. Rows come back with camelCase keys. Keep the text constant: it is prepared once. */
export interface Db {
  rows<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  row<Row>(sql: string, values?: unknown[]): Promise<Row | undefined>;
  /** Runs a statement that must return a row, and throws if it returns none. */
  one<Row>(sql: string, values?: unknown[]): Promise<Row>;
  /** Returns the number of rows changed. */
  run(sql: string, values?: unknown[]): Promise<number>;
}

/** A task that fails after the commit is logged and not thrown, since the change already stands. */
export interface Tx extends Db {
  /** Runs an instant task, such as emitting an event, as soon as the transaction has committed. */
  afterCommit(task: () => void): void;
  /**
   * Runs slow work, such as a call to the card processor, after every `afterCommit` task.
   * Follow-ups run side by side, and `transaction` returns once they have all finished.
   */
  followUp(task: () => Promise<void>): void;
}

export interface Database extends Db {
  /** `work` runs again after a deadlock or a migration, so it must touch nothing but `tx`. */
  transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** The pool is exposed for the libraries that keep their own tables. */
  pool: pg.Pool;
  log: Logger;
  close(): Promise<void>;
}

/** Holds the names under which a pool's connections have prepared their statements. */
interface StatementNames {
  bySql: Map<string, string>;
  /** A connection remembers every name that it was given, so none is given twice. */
  issued: number;
}

// Counts and sums of paise stay far below 2^53, so they can be numbers and not strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A date is an Indian calendar day; pg would read it in the machine's zone.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
// pg looks only at $USER, which containers often lack.
pg.defaults.user ??= userInfo().username;

export function openDatabase(
  url: string,
  log: Logger,
  poolSize = 4,
  countRetry?: (cause: RetryCause) => void,
): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
  });
  // An error event with no listener would stop the process. The query in flight fails by itself.
  const noteLoss = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));

  const names: StatementNames = { bySql: new Map(), issued: 0 };

  async function transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    let instantTasks: (() => void)[] = [];
    let followUps: (() => Promise<void>)[] = [];
    const result = await withRetries({ log, countRetry }, () => {
      instantTasks = [];
      followUps = [];
      return inTransaction(pool, (client) =>
        work({
          ...queryWith((sql, values) => runPrepared(client, names, sql, values)),
          afterCommit: (task) => instantTasks.push(task),
          followUp: (task) => followUps.push(task),
        }),
      );
    });
    await Promise.all(instantTasks.map(runAndLogFailure));
    await Promise.all(followUps.map(runAndLogFailure));
    return result;
  }

  async function runAndLogFailure(task: () => unknown): Promise<void> {
    try {
      await task();
    } catch (error) {
      log.error({ err: error }, 'a task after a commit failed');
    }
  }

  const db = queryWith((sql, values) =>
    withRetries({ log, countRetry }, () => runPrepared(pool, names, sql, values)),
  );
  return { ...db, transaction, log, pool, close: () => pool.end() };
}

/** Tells whether PostgreSQL refused a write because of this constraint or unique index. */
export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}

/**
 * Hides the length of an array parameter, such as `$1::uuid[]`, from the planner, which would
 * otherwise plan the statement again for every short array. Finding the nearest driver measured 1.8
 * times as fast with it, and loading a user 1.2 times.
 */
export function unsized(array: string): string {
  return `ARRAY(SELECT unnest(${array}))`;
}

async function inTransaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    // A server that freezes or drops off the network must not keep its locks for ever.
    await client.query("BEGIN; SET LOCAL idle_in_transaction_session_timeout = '1min'");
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

async function runPrepared(
  client: pg.Pool | pg.PoolClient,
  names: StatementNames,
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryArrayResult> {
  if (!names.bySql.has(text)) names.bySql.set(text, `s${names.issued++}`);
  try {
    return await client.query({ name: names.bySql.get(text), text, values, rowMode: 'array' });
  } catch (error) {
    // One migration can spoil many statements, so every connection prepares them all afresh.
    if (isStaleStatement(error)) names.bySql.clear();
    throw error;
  }
}

function queryWith(query: (sql: string, values?: unknown[]) => Promise<pg.QueryArrayResult>): Db {
  async function rows<Row>(sql: string, values?: unknown[]): Promise<Row[]> {
    const result = await query(sql, values);
    const keys = result.fields.map(({ name }) => toCamelCase(name));
    return result.rows.map((cells) => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, idx) => (row[key] = cells[idx]));
      return row as Row;
    });
  }

  return {
    rows,
    row: async <Row>(sql: string, values?: unknown[]) => (await rows<Row>(sql, values))[0],
    async one<Row>(sql: string, values?: unknown[]): Promise<Row> {
      const [row] = await rows<Row>(sql, values);
      if (!row) throw new Error(`No row came from: ${sql}`);
      return row;
    },
    run: async (sql, values) => (await query(sql, values)).rowCount ?? 0,
  };
}

function toCamelCase(column: string): string {
  return column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}
