import type {
  BookingReason,
  BookingStatus,
  BusinessTag,
  PaymentMethod,
  Place,
  RideMatch,
  SeatVerdict,
} from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import { unsized, type Db, type Tx } from './db';

interface NewBooking {
  rideId: string;
  passengerId: string;
  /** It was made for the passenger, and not by a tap of theirs. */
  isAutomatic: boolean;
  seats: number;
  journey: { origin: Place; destination: Place };
  match: RideMatch;
  dropStop: Place;
  amountPaise: number;
  /**
   * This is null on a live booking that was made before rates were stored. It takes the rate at its
   * completion.
   */
  commissionPercent: number | null;
  paymentMethod: PaymentMethod;
  cardId?: string | null;
  createdAt: Date;
  expiresAt: Date | null;
  /** The passenger keeps this other booking until their card has paid for this one. */
  replacesBookingId?: string | null;
}

export interface BookingRow extends NewBooking {
  id: string;
  status: BookingStatus;
  reason: BookingReason | null;
  isCharging: boolean;
  verdict: SeatVerdict | null;
  strandedPlace: Place | null;
  deniedAt: Date | null;
  replacesTripId: string | null;
  /** While a swap is unsettled, this is the `routeVersion` of the taxi trip that it was asked for. */
  openSwapVersion: number | null;
  business: BusinessTag | null;
  endedAt: Date | null;
}

export function insertBooking(tx: Tx, booking: NewBooking): Promise<BookingRow> {
  return tx.one(
    `INSERT INTO bookings (ride_id, passenger_id, seats, journey, match, board_at, drop_stop,
       amount_paise, payment_method, card_id, created_at, expires_at, commission_percent,
       is_automatic, replaces_booking_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     RETURNING *`,
    [
      booking.rideId,
      booking.passengerId,
      booking.seats,
      booking.journey,
      booking.match,
      booking.match.boardAt,
      booking.dropStop,
      booking.amountPaise,
      booking.paymentMethod,
      booking.cardId,
      booking.createdAt,
      booking.expiresAt,
      booking.commissionPercent,
      booking.isAutomatic,
      booking.replacesBookingId,
    ],
  );
}

export async function updateBooking(tx: Tx, booking: BookingRow): Promise<void> {
  const { id, status, reason, isCharging, expiresAt, endedAt } = booking;
  const { verdict, strandedPlace, commissionPercent } = booking;
  await tx.run(
    `UPDATE bookings SET status = $2, reason = $3, is_charging = $4, expires_at = $5, ended_at = $6,
       verdict = $7, stranded_place = $8, commission_percent = $9
     WHERE id = $1`,
    [id, status, reason, isCharging, expiresAt, endedAt, verdict, strandedPlace, commissionPercent],
  );
}

export async function setJudgeAt(tx: Tx, id: string, judgeAt: Date | null): Promise<void> {
  await tx.run('UPDATE bookings SET judge_at = $2 WHERE id = $1', [id, judgeAt]);
}

export async function setDeniedAt(tx: Tx, id: string, deniedAt: Date): Promise<void> {
  await tx.run('UPDATE bookings SET denied_at = $2 WHERE id = $1', [id, deniedAt]);
}

/** Tells whether this passenger has said "I didn't ride" about any booking after that moment. */
export async function hasDeniedSince(db: Db, passengerId: string, since: Date): Promise<boolean> {
  const row = await db.row(
    'SELECT id FROM bookings WHERE passenger_id = $1 AND denied_at > $2 LIMIT 1',
    [passengerId, since],
  );
  return row !== undefined;
}

export function findBooking(
  db: Db,
  id: string,
): Promise<(BookingRow & { hostId: string }) | undefined> {
  return db.row(
    `SELECT bookings.*, host_id FROM bookings JOIN carpool_rides ride ON ride.id = ride_id
     WHERE bookings.id = $1`,
    [id],
  );
}

/** Lists the bookings oldest first. */
export function listBookingsOfRides(db: Db, rideIds: string[]): Promise<BookingRow[]> {
  return db.rows('SELECT * FROM bookings WHERE ride_id = ANY($1) ORDER BY seq', [rideIds]);
}

export type PaidBooking = Pick<BookingRow, 'amountPaise' | 'commissionPercent'>;

/**
 * Returns SQL for a ride's `PaidBooking[]`: the bookings that hold seats and were not refunded or
 * waived.
 */
export function paidBookingsAsJson(rideId: string): string {
  return `(
    SELECT coalesce(json_agg(json_build_object(
      'amountPaise', b.amount_paise, 'commissionPercent', b.commission_percent
    )), '[]')
    FROM bookings b
    WHERE b.ride_id = ${rideId} AND b.status IN ('confirmed', 'completed') AND (
      SELECT count(*) = 0 FROM payments p
      WHERE p.trip_ref = b.id AND p.kind = 'seat' AND (p.status = 'refunded' OR p.remedy IS NOT NULL)
    )
  )`;
}

export interface HostingRow {
  rideId: string;
  openRequests: number;
  liveBookings: number;
  paidBookings: PaidBooking[];
}

export function summariseBookings(db: Db, rideIds: string[]): Promise<HostingRow[]> {
  return db.rows(
    `SELECT ride.id AS ride_id, ${paidBookingsAsJson('ride.id')} AS paid_bookings, live.*
     FROM unnest(${unsized('$1::uuid[]')}) AS ride (id), LATERAL (
       SELECT count(*) FILTER (WHERE ended_at IS NULL) AS live_bookings,
         count(*) FILTER (WHERE status = 'requested' AND NOT is_charging) AS open_requests
       FROM bookings WHERE ride_id = ride.id
     ) AS live`,
    [rideIds],
  );
}

/** Lists the bookings that are requested or confirmed. */
export function listLiveBookings(db: Db, rideId: string): Promise<BookingRow[]> {
  return db.rows('SELECT * FROM bookings WHERE ride_id = $1 AND ended_at IS NULL ORDER BY seq', [
    rideId,
  ]);
}

export function listLiveBookingsOfPassenger(db: Db, passengerId: string): Promise<BookingRow[]> {
  return db.rows('SELECT * FROM bookings WHERE passenger_id = $1 AND ended_at IS NULL', [
    passengerId,
  ]);
}

interface BlockingBooking {
  rideId: string;
  status: 'requested' | 'confirmed' | 'rejected';
}

/** A passenger cannot book a ride on which they have a live booking, or whose host rejected them. */
export function listBlockingBookings(db: Db, passengerId: string): Promise<BlockingBooking[]> {
  return db.rows(
    `SELECT ride_id, status FROM bookings
     WHERE passenger_id = $1 AND (ended_at IS NULL OR reason = 'host_rejected') ORDER BY seq DESC`,
    [passengerId],
  );
}

/** Locks the booking's ride, which is the lock that guards a booking. */
export function claimLapsedRequest(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT bookings.id, expires_at AS due_at
     FROM bookings JOIN carpool_rides ride ON ride.id = ride_id
     WHERE expires_at <= $1 AND bookings.id <> ALL($2)
     ORDER BY expires_at LIMIT 1 FOR NO KEY UPDATE OF ride, bookings SKIP LOCKED`,
    [now, skipIds],
  );
}

/** Locks the booking's ride too. */
export function claimBookingToJudge(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT bookings.id, judge_at AS due_at
     FROM bookings JOIN carpool_rides ride ON ride.id = ride_id
     WHERE judge_at <= $1 AND bookings.id <> ALL($2)
     ORDER BY judge_at LIMIT 1 FOR NO KEY UPDATE OF ride, bookings SKIP LOCKED`,
    [now, skipIds],
  );
}
