import type { DueRow } from '../sweep/deadline';
import type { BookingRow } from './booking-dao';
import { boxAround } from './boxes';
import type { Db, Tx } from './db';
import type { RideRow } from './ride-dao';

export async function reportOpeningForTaxis(tx: Tx, rideId: string, now: Date): Promise<void> {
  await tx.run('INSERT INTO ride_openings_for_taxis (ride_id, due_at) VALUES ($1, $2)', [
    rideId,
    now,
  ]);
}

export function claimOpeningForTaxis(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, due_at FROM ride_openings_for_taxis WHERE due_at <= $1 AND id <> ALL($2)
     ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

/** Deletes an opening, and returns its ride. */
export function takeOpeningForTaxis(tx: Tx, id: string): Promise<RideRow> {
  return tx.one(
    `DELETE FROM ride_openings_for_taxis opening USING carpool_rides ride
     WHERE opening.id = $1 AND ride.id = ride_id RETURNING ride.*`,
    [id],
  );
}

/** Makes the scheduled trips that this ride may fit look for a seat again. */
export async function wakeTripsNearRide(
  tx: Tx,
  { stops, departAt, arriveAt }: RideRow,
  { radiusM, withinS }: { radiusM: number; withinS: number },
): Promise<void> {
  await tx.run(
    `UPDATE taxi_trips SET seat_search_version = NULL
     WHERE status = 'scheduled' AND NOT is_told_of_seat
       AND scheduled_at >= $1::timestamptz - make_interval(secs => $3)
       AND scheduled_at <= $2::timestamptz + make_interval(secs => $3)
       AND point((stops -> -1 -> 'lon')::float8, (stops -> -1 -> 'lat')::float8)
         <@ ANY($4::text[]::box[])`,
    [departAt, arriveAt, withinS, stops.slice(1).map((stop) => boxAround([stop], radiusM))],
  );
}

/** Claims a scheduled trip that is new, has changed, or was woken by a ride. */
export function claimTripToFindSeat(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, $1::timestamptz AS due_at FROM taxi_trips
     WHERE status = 'scheduled' AND NOT is_told_of_seat
       AND seat_search_version IS DISTINCT FROM route_version AND id <> ALL($2)
     ORDER BY seq LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

export async function saveSeatSearch(tx: Tx, tripId: string, isRiderTold: boolean): Promise<void> {
  await tx.run(
    'UPDATE taxi_trips SET seat_search_version = route_version, is_told_of_seat = $2 WHERE id = $1',
    [tripId, isRiderTold],
  );
}

export async function openSwap(tx: Tx, bookingId: string, tripId: string): Promise<void> {
  await tx.run(
    `UPDATE bookings SET replaces_trip_id = trip.id, open_swap_version = trip.route_version
     FROM taxi_trips trip WHERE bookings.id = $1 AND trip.id = $2`,
    [bookingId, tripId],
  );
}

export async function closeSwap(tx: Tx, bookingId: string): Promise<void> {
  await tx.run(
    'UPDATE bookings SET open_swap_version = NULL, replaces_booking_id = NULL WHERE id = $1',
    [bookingId],
  );
}

export function findOpenSwap(db: Db, tripId: string): Promise<BookingRow | undefined> {
  return db.row(
    `SELECT * FROM bookings
     WHERE replaces_trip_id = $1 AND open_swap_version IS NOT NULL AND ended_at IS NULL`,
    [tripId],
  );
}

/** Claims the booking of an open swap whose seat or taxi has moved on, and locks its ride. */
export function claimDecidedSwap(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT b.id, $1::timestamptz AS due_at
     FROM bookings b
       JOIN carpool_rides ride ON ride.id = ride_id
       JOIN taxi_trips trip ON trip.id = replaces_trip_id
     WHERE open_swap_version IS NOT NULL AND b.ended_at IS NULL AND b.id <> ALL($2) AND (
       b.status = 'confirmed' OR trip.status <> 'scheduled' OR trip.route_version <> open_swap_version
     )
     LIMIT 1 FOR NO KEY UPDATE OF ride, b SKIP LOCKED`,
    [now, skipIds],
  );
}

/** Claims a booking that has been paid for and is to replace a live one, and locks its ride. */
export function claimPaidSwap(db: Db, now: Date, skipIds: string[]): Promise<DueRow | undefined> {
  return db.row(
    `SELECT b.id, $1::timestamptz AS due_at FROM bookings b JOIN carpool_rides ride ON ride.id = ride_id
     WHERE replaces_booking_id IS NOT NULL AND b.ended_at IS NULL AND NOT is_charging
       AND (SELECT ended_at FROM bookings WHERE id = b.replaces_booking_id) IS NULL
       AND b.id <> ALL($2)
     LIMIT 1 FOR NO KEY UPDATE OF ride, b SKIP LOCKED`,
    [now, skipIds],
  );
}
