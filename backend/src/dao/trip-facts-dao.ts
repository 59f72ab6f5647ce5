import type { Place } from '@humraah/contract';
import type { Db } from './db';
import type { TripSides } from './trip-sides-dao';

/** Describes a taxi trip, a booking or a ride in one shape. A booking has its ride's route. */
export interface TripFacts extends TripSides {
  /** The car's pings are stored under this id. */
  drivenId: string;
  vehicleId: string | null;
  /** This is true from when a taxi's driver accepts until they arrive at the pickup. */
  isCarComing: boolean;
  isLive: boolean;
  startsAt: Date;
  stops: Place[];
  polyline: string;
  guest: { name: string; phone: string } | null;
}

/** Lists the trips that have these ids, latest first. */
export function listTripFacts(db: Db, tripRefs: string[]): Promise<TripFacts[]> {
  return db.rows(
    `SELECT 'taxi' AS kind, id, id AS driven_id, status, rider_id AS traveller_id, driver_id,
       vehicle_id, driver_id IS NOT NULL AND arrived_at IS NULL AS is_car_coming,
       status <> 'scheduled' AND ended_at IS NULL AS is_live, starts_at, ended_at, stops, polyline,
       guest
     FROM taxi_trips WHERE id = ANY($1)
     UNION ALL
     SELECT 'booking', b.id, r.id, b.status, b.passenger_id, r.host_id, r.vehicle_id, false,
       b.status = 'confirmed' AND r.status = 'started', b.board_at, b.ended_at, r.stops, r.polyline,
       NULL
     FROM bookings b JOIN carpool_rides r ON r.id = b.ride_id WHERE b.id = ANY($1)
     UNION ALL
     SELECT 'ride', id, id, status, NULL, host_id, vehicle_id, false,
       status = 'started', depart_at, ended_at, stops, polyline, NULL
     FROM carpool_rides WHERE id = ANY($1)
     ORDER BY starts_at DESC`,
    [tripRefs],
  );
}

export async function findTripFacts(db: Db, tripRef: string): Promise<TripFacts | undefined> {
  return (await listTripFacts(db, [tripRef]))[0];
}
