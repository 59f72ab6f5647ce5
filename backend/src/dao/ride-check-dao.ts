import type { RideCheckAnswer, RideCheckReason } from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';

interface NewRideCheck {
  userId: string;
  tripRef: string;
  reason: RideCheckReason;
  askedAt: Date;
  alertsStaffAt: Date | null;
}

interface RideCheckRow extends NewRideCheck {
  id: string;
}

/** Returns false if this rule has already asked on this trip, or if the account was deleted. */
export async function insertRideCheck(tx: Tx, check: NewRideCheck): Promise<boolean> {
  const inserted = await tx.run(
    `INSERT INTO ride_checks (user_id, trip_ref, reason, asked_at, alerts_staff_at)
     SELECT id, $2, $3, $4, $5 FROM users WHERE id = $1 AND deleted_at IS NULL
     ON CONFLICT ON CONSTRAINT each_rule_asks_once DO NOTHING`,
    [check.userId, check.tripRef, check.reason, check.askedAt, check.alertsStaffAt],
  );
  return inserted > 0;
}

export function findOpenRideCheck(
  db: Db,
  userId: string,
  now: Date,
): Promise<(RideCheckRow & { guestName: string | null }) | undefined> {
  return db.row(
    `SELECT *, (SELECT guest ->> 'name' FROM taxi_trips WHERE id = trip_ref) AS guest_name
     FROM ride_checks
     WHERE user_id = $1 AND answer IS NULL AND (closes_at IS NULL OR closes_at > $2)
     ORDER BY seq DESC LIMIT 1`,
    [userId, now],
  );
}

/**
 * Answers one of this user's checks and the earlier ones on its trip. Returns false if they have no
 * such check.
 */
export async function saveRideCheckAnswer(
  db: Db,
  userId: string,
  { id, answer }: RideCheckAnswer,
): Promise<boolean> {
  const changed = await db.run(
    `UPDATE ride_checks AS checks SET answer = $3::text,
       alerts_staff_at = CASE WHEN $3 = 'help' THEN checks.alerts_staff_at END
     FROM ride_checks AS answered
     WHERE answered.id = $2 AND answered.user_id = $1
       AND checks.trip_ref = answered.trip_ref AND checks.seq <= answered.seq`,
    [userId, id, answer],
  );
  return changed > 0;
}

export async function isLatestAnswerFine(db: Db, tripRef: string): Promise<boolean> {
  const latest = await db.row<{ answer: string | null }>(
    'SELECT answer FROM ride_checks WHERE trip_ref = $1 ORDER BY seq DESC LIMIT 1',
    [tripRef],
  );
  return latest?.answer === 'fine';
}

/** Finds a check about silence that has had no answer, and has not been closed or gone to staff. */
export function findPendingSilenceCheck(
  db: Db,
  tripRef: string,
): Promise<RideCheckRow | undefined> {
  return db.row(
    `SELECT * FROM ride_checks WHERE trip_ref = $1 AND reason = 'silent'
       AND answer IS NULL AND closes_at IS NULL AND NOT has_alerted_staff`,
    [tripRef],
  );
}

export async function withdrawRideCheck(tx: Tx, id: string): Promise<void> {
  await tx.run(
    `UPDATE ride_checks SET closes_at = asked_at, alerts_staff_at = NULL
     WHERE id = $1 AND answer IS NULL`,
    [id],
  );
}

/** Sets when the questions about a taxi trip, or about any booking of a ride, are closed. */
export async function closeRideChecksAt(tx: Tx, tripId: string, closesAt: Date): Promise<void> {
  await tx.run(
    `UPDATE ride_checks SET closes_at = $2
     WHERE trip_ref = ANY($1::uuid || ARRAY(SELECT id FROM bookings WHERE ride_id = $1))
       AND closes_at IS NULL`,
    [tripId, closesAt],
  );
}

export function claimOverdueRideCheck(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, alerts_staff_at AS due_at FROM ride_checks
     WHERE alerts_staff_at <= $1 AND NOT has_alerted_staff AND id <> ALL($2)
     ORDER BY alerts_staff_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

export function markStaffAlerted(tx: Tx, id: string): Promise<RideCheckRow> {
  return tx.one('UPDATE ride_checks SET has_alerted_staff = true WHERE id = $1 RETURNING *', [id]);
}
