import type {
  BookingReason,
  BookingStatus,
  PaymentMethod,
  Place,
  RideMatch,
} from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';

interface NewBooking {
  rideId: string;
  passengerId: string;
  seats: number;
  journey: { origin: Place; destination: Place };
  match: RideMatch;
  dropStop: Place;
  amountPaise: number;
  paymentMethod: PaymentMethod;
  cardId?: string | null;
  createdAt: Date;
  expiresAt: Date | null;
}

export interface BookingRow extends NewBooking {
  id: string;
  status: BookingStatus;
  reason: BookingReason | null;
  isCharging: boolean;
  endedAt: Date | null;
}

export function insertBooking(tx: Tx, booking: NewBooking): Promise<BookingRow> {
  return tx.one(
    `INSERT INTO bookings (ride_id, passenger_id, seats, journey, match, board_at, drop_stop,
       amount_paise, payment_method, card_id, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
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
    ],
  );
}

export async function updateBooking(tx: Tx, booking: BookingRow): Promise<void> {
  const { id, status, reason, isCharging, expiresAt, endedAt } = booking;
  await tx.run(
    `UPDATE bookings SET status = $2, reason = $3, is_charging = $4, expires_at = $5, ended_at = $6
     WHERE id = $1`,
    [id, status, reason, isCharging, expiresAt, endedAt],
  );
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

/** Oldest first. */
export function listBookingsOfRides(db: Db, rideIds: string[]): Promise<BookingRow[]> {
  return db.rows('SELECT * FROM bookings WHERE ride_id = ANY($1) ORDER BY seq', [rideIds]);
}

/** Requested and confirmed ones. */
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

/** Locks the booking's ride, which is the lock that guards a booking. */
export function claimLapsedRequest(
  tx: Tx,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return tx.row(
    `SELECT bookings.id, expires_at AS due_at
     FROM bookings JOIN carpool_rides ride ON ride.id = ride_id
     WHERE expires_at <= $1 AND bookings.id <> ALL($2)
     ORDER BY expires_at LIMIT 1 FOR NO KEY UPDATE OF ride, bookings SKIP LOCKED`,
    [now, skipIds],
  );
}
