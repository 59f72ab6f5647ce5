import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';

/** In each table that is tidied, this column tells a row's age. */
const AGE_COLUMNS = {
  pings: 'at',
  sos_calls: 'ends_at',
  ride_checks: 'asked_at',
  notifications: 'created_at',
  sign_in_codes: 'expires_at',
  sms_outbox: 'expires_at',
  sessions: 'expires_at',
  idempotency_keys: 'created_at',
  ride_alerts: 'date',
  kept_numbers: 'expires_at',
  kept_debts: 'expires_at',
};

export type TidiedTable = keyof typeof AGE_COLUMNS;

/** Deletes the oldest rows that nobody has locked, up to `limit`, and returns their number. */
export function deleteOlderThan(
  db: Db,
  table: TidiedTable,
  cutOff: Date,
  limit: number,
): Promise<number> {
  return db.run(
    `DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
       SELECT ctid FROM ${table} WHERE ${AGE_COLUMNS[table]} < $1::timestamptz
       ORDER BY ${AGE_COLUMNS[table]} LIMIT $2 FOR UPDATE SKIP LOCKED
     ))`,
    [cutOff, limit],
  );
}

/** Returns the number of lines erased, which is at most `limit`. */
export function eraseLinesOlderThan(
  db: Db,
  table: 'taxi_trips' | 'carpool_rides',
  cutOff: Date,
  limit: number,
): Promise<number> {
  return db.run(
    `UPDATE ${table} SET driven_polyline = NULL WHERE id = ANY(ARRAY(
       SELECT id FROM ${table} WHERE driven_polyline IS NOT NULL AND ended_at < $1
       ORDER BY ended_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
     ))`,
    [cutOff, limit],
  );
}

export function claimChore(db: Db, now: Date, skipIds: string[]): Promise<DueRow | undefined> {
  return db.row(
    'SELECT id, due_at FROM chores WHERE due_at <= $1 AND id <> ALL($2) FOR UPDATE SKIP LOCKED',
    [now, skipIds],
  );
}

export async function postponeChore(tx: Tx, id: string, dueAt: Date): Promise<void> {
  await tx.run('UPDATE chores SET due_at = $2 WHERE id = $1', [id, dueAt]);
}
