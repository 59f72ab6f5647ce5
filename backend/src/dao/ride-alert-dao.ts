import { istDate, type RideAlert } from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import { boxAround } from './boxes';
import type { Db, Tx } from './db';
import type { RideRow } from './ride-dao';
import { isWomanSql } from './woman-record-dao';

const COLUMNS = 'id, origin, destination, date, seats, women_only';

export function insertAlert(
  db: Db,
  userId: string,
  { origin, destination, date, seats, womenOnly }: Omit<RideAlert, 'id'>,
): Promise<RideAlert> {
  return db.one(
    `INSERT INTO ride_alerts (user_id, origin, destination, date, seats, women_only)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${COLUMNS}`,
    [userId, origin, destination, date, seats, womenOnly],
  );
}

export function listAlertsFrom(db: Db, userId: string, date: string): Promise<RideAlert[]> {
  return db.rows(
    `SELECT ${COLUMNS} FROM ride_alerts WHERE user_id = $1 AND date >= $2 ORDER BY date, id`,
    [userId, date],
  );
}

/** A round checks every alert against one ride, a batch at a time. */
export interface AlertRound {
  rideId: string;
  minSeats: number;
  /** This is null until the first batch is done. */
  afterUserId: string | null;
}

export interface CandidateAlert extends RideAlert {
  userId: string;
  /** The user has booked the ride or given it up, or has yet to read a notification about it. */
  knowsRide: boolean;
}

/**
 * Finds a round's next alerts whose destination may be within reach of one of the ride's stops. One
 * user's alerts are not split by the limit.
 */
export function findCandidateAlerts(
  db: Db,
  ride: RideRow,
  { minSeats, afterUserId }: AlertRound,
  { radiusM, limit }: { radiusM: number; limit: number },
): Promise<CandidateAlert[]> {
  return db.rows(
    `SELECT alert.*, EXISTS (
       SELECT FROM bookings WHERE ride_id = $1 AND passenger_id = alert.user_id
         AND coalesce(reason, '') NOT IN ('no_seats', 'expired')
       UNION ALL
       SELECT FROM notifications WHERE user_id = alert.user_id AND read_at IS NULL
         AND kind = 'ride_alert' AND (trip ->> 'id')::uuid = $1
     ) AS knows_ride
     FROM (
       SELECT user_id, ${COLUMNS} FROM unnest($2::text[]) AS reach
       JOIN ride_alerts ON date BETWEEN $3 AND $4 AND destination_point <@ reach::box
       WHERE seats BETWEEN $5 AND $6 AND ($7::uuid IS NULL OR user_id > $7)
         AND CASE WHEN $9 THEN ${isWomanSql('user_id')} ELSE NOT women_only END
       ORDER BY user_id FETCH FIRST $8 ROWS WITH TIES
     ) alert
     ORDER BY user_id`,
    [
      ride.id,
      ride.stops.slice(1).map((stop) => boxAround([stop], radiusM)),
      istDate(ride.departAt),
      istDate(ride.arriveAt),
      minSeats,
      ride.seatsLeft,
      afterUserId,
      limit,
      ride.womenOnly,
    ],
  );
}

/** If the ride has a round under way, the two become one that covers both. */
export async function saveAlertRound(tx: Tx, round: AlertRound, dueAt: Date): Promise<void> {
  await tx.run(
    `INSERT INTO alert_rounds AS round (ride_id, min_seats, after_user_id, due_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (ride_id) DO UPDATE
     SET min_seats = least(round.min_seats, $2), after_user_id = least(round.after_user_id, $3)`,
    [round.rideId, round.minSeats, round.afterUserId, dueAt],
  );
}

export function claimAlertRound(db: Db, now: Date, skipIds: string[]): Promise<DueRow | undefined> {
  return db.row(
    `SELECT ride_id AS id, due_at FROM alert_rounds WHERE due_at <= $1 AND ride_id <> ALL($2)
     ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

export function takeAlertRound(tx: Tx, rideId: string): Promise<AlertRound> {
  return tx.one('DELETE FROM alert_rounds WHERE ride_id = $1 RETURNING *', [rideId]);
}

export async function deleteAlert(db: Db, userId: string, id: string): Promise<boolean> {
  return (await db.run('DELETE FROM ride_alerts WHERE user_id = $1 AND id = $2', [userId, id])) > 0;
}

export async function deleteAlertsOfUser(db: Db, userId: string): Promise<void> {
  await db.run('DELETE FROM ride_alerts WHERE user_id = $1', [userId]);
}
