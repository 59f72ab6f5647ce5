import type { TripKind, TripStatus } from '@humraah/contract';
import type { Db } from './db';

export interface TripSides {
  kind: TripKind;
  id: string;
  status: TripStatus;
  /** This is the rider or the passenger. A whole carpool ride has none. */
  travellerId: string | null;
  /** This is the driver or the host. A taxi has none until someone accepts it. */
  driverId: string | null;
  endedAt: Date | null;
}

/** Finds who is on the taxi trip, booking or carpool ride that has this id. */
export function findTripSides(db: Db, tripRef: string): Promise<TripSides | undefined> {
  return db.row(
    `SELECT 'taxi' AS kind, id, status, rider_id AS traveller_id, driver_id, ended_at
     FROM taxi_trips WHERE id = $1
     UNION ALL
     SELECT 'booking', b.id, b.status, b.passenger_id, r.host_id, b.ended_at
     FROM bookings b JOIN carpool_rides r ON r.id = b.ride_id WHERE b.id = $1
     UNION ALL
     SELECT 'ride', id, status, NULL, host_id, ended_at FROM carpool_rides WHERE id = $1`,
    [tripRef],
  );
}

export async function hasGivenUpTrip(db: Db, driverId: string, tripId: string): Promise<boolean> {
  const row = await db.row('SELECT id FROM given_up_trips WHERE id = $1 AND driver_id = $2', [
    tripId,
    driverId,
  ]);
  return row !== undefined;
}
