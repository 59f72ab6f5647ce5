import type { Db, Tx } from './db';
import { lockTaxiTrip, type TaxiTripRow } from './taxi-trip-dao';

/**
 * Lets a new trip take the place of one that found no driver. The rider's share link moves to it,
 * drivers who turned the old trip down are not offered the new one, and Safety still knows the car
 * of a driver who cancelled.
 */
export async function saveRebooking(tx: Tx, old: TaxiTripRow, newId: string): Promise<void> {
  await tx.run('UPDATE taxi_trips SET rebooked_as_id = $2 WHERE id = $1', [old.id, newId]);
  await tx.run('UPDATE share_links SET trip_ref = $2 WHERE trip_ref = $1 AND user_id = $3', [
    old.id,
    newId,
    old.riderId,
  ]);
  await tx.run(
    `INSERT INTO taxi_offers (trip_id, driver_id, status, pickup_distance_m, expires_at,
       give_up_reason, given_up_at, vehicle_id, had_arrived)
     SELECT $2, driver_id, 'declined', pickup_distance_m, expires_at,
       give_up_reason, given_up_at, vehicle_id, had_arrived
     FROM taxi_offers WHERE trip_id = $1 AND status IN ('declined', 'given_up') ORDER BY seq`,
    [old.id, newId],
  );
}

/** Tells whether this trip took the place of an earlier one. */
export async function isRebooking(db: Db, id: string): Promise<boolean> {
  return (await db.row('SELECT FROM taxi_trips WHERE rebooked_as_id = $1', [id])) !== undefined;
}

/** Locks a trip or, if it has been booked again, the trip that now stands in its place. */
export async function lockLatestTaxiTrip(tx: Tx, id: string): Promise<TaxiTripRow | undefined> {
  const trip = await lockTaxiTrip(tx, id);
  return trip?.rebookedAsId ? lockLatestTaxiTrip(tx, trip.rebookedAsId) : trip;
}
