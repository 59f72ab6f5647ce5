import type { CarpoolRide, Place, RideStatus } from '@humraah/contract';
import type { Course } from '../map/course';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';

/** The host decides these, or they follow from what the host decides. */
export interface RideTerms {
  vehicleId: string;
  seatsTotal: number;
  pricePerSeatPaise: number;
  instantBook: boolean;
  verifiedOnly: boolean;
  womenOnly: boolean;
  note: string;
  stops: Place[];
  departAt: Date;
  arriveAt: Date;
  distanceM: number;
  polyline: string;
  course: Course;
}

/** These change as the ride is booked and driven. */
export interface RideState {
  status: RideStatus;
  seatsLeft: number;
  drivenPolyline: string | null;
  cancellation: CarpoolRide['cancellation'];
  startedAt: Date | null;
  endedAt: Date | null;
  dueAt: Date | null;
}

export interface RideRow extends RideTerms, RideState {
  id: string;
  hostId: string;
  seriesId: string | null;
  /** It was published as the return of another ride. */
  isReturn: boolean;
  nextStopIdx: number;
  createdAt: Date;
}

const TERM_COLUMNS = `vehicle_id, seats_total, price_per_seat_paise, instant_book, verified_only,
  women_only, note, stops, depart_at, arrive_at, distance_m, polyline, course`;
const TERM_SLOTS = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

function termValues(terms: RideTerms): unknown[] {
  return [
    terms.vehicleId,
    terms.seatsTotal,
    terms.pricePerSeatPaise,
    terms.instantBook,
    terms.verifiedOnly,
    terms.womenOnly,
    terms.note,
    JSON.stringify(terms.stops),
    terms.departAt,
    terms.arriveAt,
    terms.distanceM,
    terms.polyline,
    terms.course,
  ];
}

export function insertRide(
  db: Db,
  ride: RideTerms & Pick<RideRow, 'hostId' | 'dueAt' | 'createdAt' | 'seriesId' | 'isReturn'>,
): Promise<RideRow> {
  return db.one(
    `INSERT INTO carpool_rides
       (${TERM_COLUMNS}, status, seats_left, host_id, due_at, created_at, series_id, is_return)
     VALUES (${TERM_SLOTS}, 'open', $2, $14, $15, $16, $17, $18)
     RETURNING *`,
    [...termValues(ride), ride.hostId, ride.dueAt, ride.createdAt, ride.seriesId, ride.isReturn],
  );
}

/** Writes the terms with the state that depends on them, as the table's checks demand. */
export async function updateRideTerms(tx: Tx, ride: RideRow): Promise<void> {
  await tx.run(
    `UPDATE carpool_rides
     SET (${TERM_COLUMNS}, status, seats_left, due_at) = (${TERM_SLOTS}, $14, $15, $16),
       route_version = route_version + 1
     WHERE id = $17`,
    [...termValues(ride), ride.status, ride.seatsLeft, ride.dueAt, ride.id],
  );
}

export async function updateRideState(tx: Tx, ride: RideRow): Promise<void> {
  const { id, status, seatsLeft, drivenPolyline, cancellation, startedAt, endedAt, dueAt } = ride;
  await tx.run(
    `UPDATE carpool_rides
     SET status = $2, seats_left = $3, driven_polyline = $4, cancellation = $5, started_at = $6,
       ended_at = $7, due_at = $8
     WHERE id = $1`,
    [id, status, seatsLeft, drivenPolyline, cancellation, startedAt, endedAt, dueAt],
  );
}

export function findRide(db: Db, id: string): Promise<RideRow | undefined> {
  return db.row('SELECT * FROM carpool_rides WHERE id = $1', [id]);
}

/** This lock guards the ride's bookings too. `lock-order.ts` says when to take it. */
export function lockRide(tx: Tx, id: string): Promise<RideRow | undefined> {
  return tx.row('SELECT * FROM carpool_rides WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

export function lockUnendedRides(tx: Tx, hostId: string): Promise<RideRow[]> {
  return tx.rows(
    `SELECT * FROM carpool_rides WHERE host_id = $1 AND ended_at IS NULL
     ORDER BY depart_at FOR NO KEY UPDATE`,
    [hostId],
  );
}

export function countUnendedRides(db: Db, hostId: string): Promise<{ count: number }> {
  return db.one('SELECT count(*) FROM carpool_rides WHERE host_id = $1 AND ended_at IS NULL', [
    hostId,
  ]);
}

export function listUnendedRideTimes(
  db: Db,
  hostId: string,
): Promise<{ start: Date; end: Date }[]> {
  return db.rows(
    `SELECT depart_at AS start, arrive_at AS end FROM carpool_rides
     WHERE host_id = $1 AND ended_at IS NULL`,
    [hostId],
  );
}

export function findStartedRide(db: Db, hostId: string): Promise<RideRow | undefined> {
  return db.row("SELECT * FROM carpool_rides WHERE host_id = $1 AND status = 'started'", [hostId]);
}

type RideKey = [at: string, id: string];

/** Upcoming rides come soonest first, and past ones by when they ended, the latest first. */
export function listRidesOfHost(
  db: Db,
  hostId: string,
  { isUpcoming, after, limit }: { isUpcoming: boolean; after?: RideKey; limit: number },
): Promise<RideRow[]> {
  const [at, beyond, order, start] = isUpcoming
    ? ['depart_at', '>', 'ASC', '-infinity']
    : ['ended_at', '<', 'DESC', 'infinity'];
  return db.rows(
    `SELECT * FROM carpool_rides
     WHERE host_id = $1 AND (ended_at IS NULL) = $2 AND (${at}, id) ${beyond} ($3, $4)
     ORDER BY ${at} ${order}, id ${order} LIMIT $5`,
    [hostId, isUpcoming, ...(after ?? [start, hostId]), limit],
  );
}

export interface CarpoolPlans {
  /** This counts the rides and bookings that have yet to start. */
  upcoming: number;
  isOnStartedRide: boolean;
}

/** Sums up what a user is committed to, as a host and as a passenger. */
export function summarisePlans(db: Db, userId: string): Promise<CarpoolPlans> {
  return db.one(
    `SELECT count(*) FILTER (WHERE status <> 'started') AS upcoming,
       coalesce(bool_or(status = 'started'), false) AS is_on_started_ride
     FROM (
       SELECT status FROM carpool_rides WHERE host_id = $1 AND ended_at IS NULL
       UNION ALL
       SELECT ride.status FROM bookings JOIN carpool_rides ride ON ride.id = ride_id
       WHERE passenger_id = $1 AND bookings.ended_at IS NULL
     ) plans`,
    [userId],
  );
}

export function claimOverdueRide(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, due_at FROM carpool_rides WHERE due_at <= $1 AND id <> ALL($2)
     ORDER BY due_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

export async function lockRideOfCharge(tx: Tx, chargeId: string): Promise<void> {
  await tx.run(
    `SELECT FROM carpool_rides WHERE id = (
       SELECT ride_id FROM bookings b JOIN payments p ON p.trip_ref = b.id WHERE p.charge_id = $1
     ) FOR NO KEY UPDATE`,
    [chargeId],
  );
}
