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

/** Returns nothing if this rule has already asked on this trip, or if the account was deleted. */
export function insertRideCheck(tx: Tx, check: NewRideCheck): Promise<RideCheckRow | undefined> {
  return tx.row(
    `INSERT INTO ride_checks (user_id, trip_ref, reason, asked_at, alerts_staff_at)
     SELECT id, $2, $3, $4, $5 FROM users WHERE id = $1 AND deleted_at IS NULL
     ON CONFLICT ON CONSTRAINT each_rule_asks_once DO NOTHING RETURNING *`,
    [check.userId, check.tripRef, check.reason, check.askedAt, check.alertsStaffAt],
  );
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
 * Answers one of this user's checks and the earlier ones on its trip, and returns them. There are
 * none if they have no such check.
 */
export function saveRideCheckAnswer(
  tx: Tx,
  userId: string,
  { id, answer }: RideCheckAnswer,
): Promise<RideCheckRow[]> {
  return tx.rows(
    `UPDATE ride_checks AS checks SET answer = $3::text,
       alerts_staff_at = CASE WHEN $3 = 'help' THEN checks.alerts_staff_at END
     FROM ride_checks AS answered
     WHERE answered.id = $2 AND answered.user_id = $1
       AND checks.trip_ref = answered.trip_ref AND checks.seq <= answered.seq
     RETURNING checks.*`,
    [userId, id, answer],
  );
}

export async function findLatestAnswer(
  db: Db,
  tripRef: string,
): Promise<RideCheckAnswer['answer'] | null> {
  const latest = await db.row<{ answer: RideCheckAnswer['answer'] | null }>(
    'SELECT answer FROM ride_checks WHERE trip_ref = $1 ORDER BY seq DESC LIMIT 1',
    [tripRef],
  );
  return latest?.answer ?? null;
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

/** A withdrawn check is stored as one that closed at the moment when it was asked. */
export async function withdrawRideCheck(tx: Tx, id: string): Promise<void> {
  await tx.run(
    `UPDATE ride_checks SET closes_at = asked_at, alerts_staff_at = NULL
     WHERE id = $1 AND answer IS NULL`,
    [id],
  );
}

/** Lets a rule ask again on this trip, if its question was withdrawn. */
export async function deleteWithdrawnRideCheck(
  tx: Tx,
  { tripRef, reason }: NewRideCheck,
): Promise<void> {
  await tx.run(
    'DELETE FROM ride_checks WHERE trip_ref = $1 AND reason = $2 AND closes_at = asked_at',
    [tripRef, reason],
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
