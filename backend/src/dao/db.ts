import { millisecondsInDay } from 'date-fns/constants';
import pg from 'pg';
import type { Logger } from 'pino';
import type { TimeLimits } from '../config/time-limits';
import { createLockQueue, isLockTimeout } from './lock-queue';
import { inTransaction, openPool, type DatabaseLimits } from './pool';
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
  /** `work` may run again after a lock wait or a migration, so it must touch nothing but `tx`. */
  transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** Runs one statement as pg does, for the libraries that keep their own tables. */
  query(statement: string | pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult>;
  /** The pool is exposed for work that needs a connection to itself. */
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

interface ServerOptions {
  timeLimits?: TimeLimits;
  countRetry?(cause: RetryCause): void;
}

const BRIEF_LOCK_MS = 50;
/** A migration, an import or a check of the whole database may rightly take hours. */
const COMMAND_LIMITS: DatabaseLimits = {
  queryMs: millisecondsInDay,
  lockMs: millisecondsInDay,
  briefLockMs: millisecondsInDay,
  idleTransactionMs: 60_000,
};

/** Opens a pool of connections. A server passes its time limits, and a command passes none. */
export function openDatabase(
  url: string,
  log: Logger,
  poolSize = 4,
  { timeLimits, countRetry }: ServerOptions = {},
): Database {
  const limits = timeLimits ? { ...timeLimits, briefLockMs: BRIEF_LOCK_MS } : COMMAND_LIMITS;
  const pool = openPool(url, log, poolSize, limits);
  const lockQueue = createLockQueue(poolSize, limits);
  const names: StatementNames = { bySql: new Map(), issued: 0 };

  function inQueuedTransaction<Result>(
    work: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    return lockQueue((lockMs) => inTransaction(pool, lockMs, work));
  }

  const query: Database['query'] = (statement, values) =>
    pool.query(statement, values).catch((error: unknown) => {
      if (!isLockTimeout(error)) throw error;
      return inQueuedTransaction((client) => client.query(statement, values));
    });

  async function transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    let instantTasks: (() => void)[] = [];
    let followUps: (() => Promise<void>)[] = [];
    const result = await withRetries({ log, countRetry }, () =>
      inQueuedTransaction((client) => {
        instantTasks = [];
        followUps = [];
        return work({
          afterCommit: (task) => instantTasks.push(task),
          followUp: (task) => followUps.push(task),
          ...queryWith((sql, values) => runPrepared(client, names, sql, values)),
        });
      }),
    );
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
    withRetries({ log, countRetry }, () => runPrepared({ query }, names, sql, values)),
  );
  return { ...db, transaction, query, log, pool, close: () => pool.end() };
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

async function runPrepared(
  client: Pick<Database, 'query'>,
  names: StatementNames,
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryArrayResult> {
  if (!names.bySql.has(text)) names.bySql.set(text, `s${names.issued++}`);
  try {
    const statement = { name: names.bySql.get(text), text, values, rowMode: 'array' };
    return await client.query(statement);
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

/** Converting the names again for every query took 2% of the time for a page of trips. */
const keysByColumn = new Map<string, string>();

function toCamelCase(column: string): string {
  let key = keysByColumn.get(column);
  if (key === undefined) {
    key = column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
    keysByColumn.set(column, key);
  }
  return key;
}
