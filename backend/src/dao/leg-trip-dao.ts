// Carpools and taxis know nothing of commutes. A leg notes on their rows what it last saw, and the
// sweeper claims the rows that have changed since. Each claim locks the leg's commute.
import type { Place } from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { BookingRow } from './booking-dao';
import type { Db, Tx } from './db';

/** Resolves to false if another leg has taken the booking. */
export async function linkBookingToLeg(tx: Tx, id: string, legId: string): Promise<boolean> {
  const linked = await tx.run(
    `UPDATE bookings SET leg_id = $2, status_seen_by_leg = 'requested'
     WHERE id = $1 AND (leg_id IS NULL OR leg_id = $2)`,
    [id, legId],
  );
  return linked > 0;
}

export function claimChangedBooking(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT b.id, coalesce(b.ended_at, $1) AS due_at
     FROM bookings b JOIN commute_legs leg ON leg.id = b.leg_id JOIN commutes c ON c.id = commute_id
     WHERE b.leg_id IS NOT NULL AND b.status <> b.status_seen_by_leg AND b.id <> ALL($2)
     ORDER BY b.seq LIMIT 1 FOR NO KEY UPDATE OF c, b SKIP LOCKED`,
    [now, skipIds],
  );
}

export function markBookingSeen(tx: Tx, id: string): Promise<BookingRow & { legId: string }> {
  return tx.one('UPDATE bookings SET status_seen_by_leg = status WHERE id = $1 RETURNING *', [id]);
}

/** Resolves to false if another leg has taken the trip. */
export async function linkTaxiToLeg(tx: Tx, id: string, legId: string): Promise<boolean> {
  const linked = await tx.run(
    `UPDATE taxi_trips SET leg_id = $2, is_held_by_leg = true
     WHERE id = $1 AND (leg_id IS NULL OR leg_id = $2)`,
    [id, legId],
  );
  return linked > 0;
}

export async function isTaxiOfAnotherLeg(db: Db, id: string, legId: string): Promise<boolean> {
  const sql = 'SELECT FROM taxi_trips WHERE id = $1 AND leg_id <> $2';
  return (await db.row(sql, [id, legId])) !== undefined;
}

export async function unlinkTaxiFromLeg(tx: Tx, tripId: string): Promise<void> {
  await tx.run('UPDATE taxi_trips SET leg_id = NULL, is_held_by_leg = false WHERE id = $1', [
    tripId,
  ]);
}

export function findLatestLegTaxi(
  db: Db,
  legId: string,
): Promise<{ womanDriver: boolean } | undefined> {
  const sql = 'SELECT woman_driver FROM taxi_trips WHERE leg_id = $1 ORDER BY seq DESC LIMIT 1';
  return db.row(sql, [legId]);
}

export function claimEndedTaxi(db: Db, now: Date, skipIds: string[]): Promise<DueRow | undefined> {
  return db.row(
    `SELECT t.id, least(t.ended_at, $1) AS due_at
     FROM taxi_trips t JOIN commute_legs leg ON leg.id = t.leg_id JOIN commutes c ON c.id = commute_id
     WHERE t.leg_id IS NOT NULL AND t.is_held_by_leg AND t.ended_at IS NOT NULL AND t.id <> ALL($2)
     ORDER BY t.seq LIMIT 1 FOR NO KEY UPDATE OF c, t SKIP LOCKED`,
    [now, skipIds],
  );
}

export function markTaxiSeen(tx: Tx, id: string): Promise<{ legId: string }> {
  return tx.one('UPDATE taxi_trips SET is_held_by_leg = false WHERE id = $1 RETURNING leg_id', [
    id,
  ]);
}

export function listLiveLegBookings(
  db: Db,
  ids: string[],
): Promise<(BookingRow & { hostId: string })[]> {
  return db.rows(
    `SELECT b.*, host_id FROM bookings b JOIN carpool_rides ride ON ride.id = ride_id
     WHERE b.leg_id = ANY($1) AND b.ended_at IS NULL`,
    [ids],
  );
}

export function listLiveLegTaxis(
  db: Db,
  ids: string[],
): Promise<{ id: string; fareEstimatePaise: number }[]> {
  return db.rows(
    'SELECT id, fare_estimate_paise FROM taxi_trips WHERE leg_id = ANY($1) AND ended_at IS NULL',
    [ids],
  );
}

export interface OwnTrip {
  kind: 'booking' | 'taxi' | 'ride';
  id: string;
  legId: string | null;
  origin: Place;
  destination: Place;
  startsAt: Date;
  endsAt: Date;
  isLive: boolean;
}

/** Lists the trips that a user has planned or made in this period, apart from this commute's. */
export function listOwnTrips(
  db: Db,
  commute: { id: string; userId: string },
  { start, end }: { start: Date; end: Date },
): Promise<OwnTrip[]> {
  const isKept = `(ended_at IS NULL OR (ended_at >= $3 AND status = 'completed'))`;
  return db.rows(
    `SELECT * FROM (
       SELECT 'booking', id, leg_id, journey -> 'origin', journey -> 'destination', board_at,
         (match ->> 'dropAt')::timestamptz, ended_at IS NULL
       FROM bookings WHERE passenger_id = $1 AND ${isKept}
       UNION ALL
       SELECT 'taxi', id, leg_id, stops -> 0, stops -> -1, starts_at,
         starts_at + duration_s * interval '1 second', ended_at IS NULL
       FROM taxi_trips WHERE rider_id = $1 AND guest IS NULL AND ${isKept}
       UNION ALL
       SELECT 'ride', id, NULL, stops -> 0, stops -> -1, depart_at, arrive_at, true
       FROM carpool_rides WHERE host_id = $1 AND ended_at IS NULL
     ) AS trip (kind, id, leg_id, origin, destination, starts_at, ends_at, is_live)
     WHERE ends_at >= $3 AND starts_at <= $4
       AND NOT EXISTS (SELECT FROM commute_legs WHERE id = trip.leg_id AND commute_id = $2)`,
    [commute.userId, commute.id, start, end],
  );
}
