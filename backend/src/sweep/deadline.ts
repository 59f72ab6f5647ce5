import type { Context } from '../context';
import type { Tx } from '../dao/db';

/**
 * A deadline is a kind of timer: a column says when a row falls due, and `fire` then acts on it.
 */
export interface Deadline {
  name: string;
  /** Locks the longest-due row with `FOR UPDATE SKIP LOCKED`, leaving out `skipIds`. */
  claim(tx: Tx, now: Date, skipIds: string[]): Promise<DueRow | undefined>;
  /** Acts on the claimed row, and must clear its deadline or move it past now. */
  fire(ctx: Context, tx: Tx, id: string): Promise<void>;
}

export interface DueRow {
  id: string;
  dueAt: Date;
}
