import type { Context } from '../context';
import type { Db, Tx } from '../dao/db';

/**
 * A deadline is a kind of timer: a column says when a row falls due, and `fire` then acts on it.
 */
export interface Deadline {
  name: string;
  /**
   * Locks the longest-due row with `FOR UPDATE SKIP LOCKED`, leaving out `skipIds`. Every sweep
   * also runs it outside a transaction to see whether anything is due, so keep it to one indexed
   * query.
   */
  claim(db: Db, now: Date, skipIds: string[]): Promise<DueRow | undefined>;
  /** Acts on the claimed row, and must clear its deadline or move it past now. */
  fire(ctx: Context, tx: Tx, id: string): Promise<void>;
  /** This many rows are fired side by side when many fall due together. The default is one. */
  rowsAtOnce?: number;
}

export interface DueRow {
  id: string;
  dueAt: Date;
}

/** A poll waits for something other than a time, so it is run at every sweep. */
export interface Poll {
  name: string;
  /** Resolves to whether it changed anything. It must finish soon after `stopping` is aborted. */
  run(ctx: Context, stopping: AbortSignal): Promise<boolean>;
}
