import type { GiveUpReason, TaxiTrip } from '@humraah/contract';
import type { Db, Tx } from './db';
import { MAY_DRIVE, mayBeAsked, suitsRider } from './free-driver-sql';

type OfferStatus = 'open' | 'accepted' | 'declined' | 'lapsed' | 'given_up' | 'closed';

export interface OfferRow {
  tripId: string;
  driverId: string;
  status: OfferStatus;
  pickupDistanceM: number;
  pickupDurationS: number | null;
  expiresAt: Date;
  /** This is also set on the declined copy that a trip gets when it is booked again. */
  givenUpAt?: Date | null;
}

/** Returns nothing when another search has just taken the driver, or they may no longer be asked. */
export async function insertOffer(
  tx: Tx,
  { tripId, driverId, pickupDistanceM, pickupDurationS, expiresAt }: Omit<OfferRow, 'status'>,
  now: Date,
): Promise<OfferRow | undefined> {
  // This lock waits for `holdOffOffers` but not for pings, so the next statement sees a ride that
  // has just started.
  await tx.run('SELECT FROM drivers WHERE user_id = $1 FOR KEY SHARE', [driverId]);
  return tx.row(
    `INSERT INTO taxi_offers (trip_id, driver_id, pickup_distance_m, pickup_duration_s, expires_at)
     SELECT $1, $2, $3, $4, $5 FROM drivers driver
     WHERE user_id = $2 AND online AND ${mayBeAsked('$1', '$6')} AND ${MAY_DRIVE}
       AND vehicle_class = (SELECT vehicle_class FROM taxi_trips WHERE id = $1)
       AND ${suitsRider('(SELECT woman_driver FROM taxi_trips WHERE id = $1)')}
     ON CONFLICT DO NOTHING RETURNING *`,
    [tripId, driverId, pickupDistanceM, pickupDurationS, expiresAt, now],
  );
}

/** Waits for an offer that is being made to the driver, and keeps off new ones until the commit. */
export async function holdOffOffers(tx: Tx, driverId: string): Promise<void> {
  await tx.run('SELECT FROM drivers WHERE user_id = $1 FOR UPDATE', [driverId]);
}

export function listOffers(db: Db, tripId: string): Promise<OfferRow[]> {
  return db.rows('SELECT * FROM taxi_offers WHERE trip_id = $1 ORDER BY seq', [tripId]);
}

export async function hasOpenOffer(db: Db, tripId: string): Promise<boolean> {
  const sql = "SELECT FROM taxi_offers WHERE trip_id = $1 AND status = 'open'";
  return (await db.row(sql, [tripId])) !== undefined;
}

/** Finds a driver's open offer, or the accepted one whose trip they are driving. */
export function findDriversOffer(db: Db, driverId: string): Promise<OfferRow | undefined> {
  return db.row(
    "SELECT * FROM taxi_offers WHERE driver_id = $1 AND status IN ('open', 'accepted')",
    [driverId],
  );
}

/** Changes the trip's open or accepted offer, if it has one. The trip must be locked. */
export function settleOffer(
  tx: Tx,
  tripId: string,
  status: Exclude<OfferStatus, 'open' | 'given_up'>,
  lapsedAt: Date | null = null,
): Promise<OfferRow | undefined> {
  return tx.row(
    `UPDATE taxi_offers SET status = $2, lapsed_at = $3
     WHERE trip_id = $1 AND status IN ('open', 'accepted') RETURNING *`,
    [tripId, status, lapsedAt],
  );
}

/** The offer keeps the car that the trip now loses, so that Safety can still name it. */
export async function giveUpOffer(
  tx: Tx,
  trip: { id: string; vehicleId: string | null; arrivedAt: Date | null },
  reason: GiveUpReason,
  now: Date,
): Promise<void> {
  await tx.run(
    `UPDATE taxi_offers SET status = 'given_up', give_up_reason = $2, given_up_at = $3,
       vehicle_id = $4, had_arrived = $5
     WHERE trip_id = $1 AND status = 'accepted'`,
    [trip.id, reason, now, trip.vehicleId, trip.arrivedAt !== null],
  );
}

export function listLostDrivers(db: Db, tripId: string): Promise<TaxiTrip['lostDrivers']> {
  return db.rows(
    `SELECT (SELECT name FROM users WHERE id = driver_id), give_up_reason AS reason
     FROM taxi_offers WHERE trip_id = $1 AND (status = 'given_up' OR given_up_at IS NOT NULL)
     ORDER BY seq`,
    [tripId],
  );
}
