import type { Db } from './db';

/**
 * A tracked trip is a taxi trip that has a driver, or a carpool ride that has started. The view
 * `drives` lists them.
 */
export interface TrackedTrip extends Progress {
  tripId: string;
  kind: 'taxi' | 'ride';
  driverId: string;
  /** This is null while a taxi is on its way to the pickup. */
  startedAtMs: number | null;
  isAtPickup: boolean;
  /** These people are sent the car's position: the rider, or the confirmed passengers. */
  watcherIds: string[];
  /** This number rises whenever the trip's route is rewritten. */
  routeVersion: number;
}

export interface Progress {
  nextStopIdx: number;
  passedM: number;
}

export function findTrackedTrip(db: Db, tripId: string): Promise<TrackedTrip | undefined> {
  return db.row('SELECT * FROM drives WHERE trip_id = $1', [tripId]);
}

/**
 * Saves the progress only if it is beyond what is stored and a taxi's stops have not changed
 * meanwhile. Returns whether it was saved.
 */
export async function saveProgress(
  db: Db,
  { kind, tripId, routeVersion }: TrackedTrip,
  { nextStopIdx, passedM }: Progress,
): Promise<boolean> {
  const changed =
    kind === 'taxi'
      ? await db.run(
          `UPDATE taxi_trips SET next_stop_idx = $2
           WHERE id = $1 AND status = 'in_progress' AND next_stop_idx < $2 AND route_version = $3`,
          [tripId, nextStopIdx, routeVersion],
        )
      : await db.run(
          `UPDATE carpool_rides SET next_stop_idx = $2, passed_m = $3
           WHERE id = $1 AND status = 'started' AND (next_stop_idx, passed_m) < ($2, $3)`,
          [tripId, nextStopIdx, passedM],
        );
  return changed > 0;
}

export async function findStopReachedAt(
  db: Db,
  tripId: string,
  stopIdx: number,
): Promise<Date | null> {
  const row = await db.row<{ reachedAt: Date | null }>(
    'SELECT (stops_reached_at ->> $2::text)::timestamptz AS reached_at FROM taxi_trips WHERE id = $1',
    [tripId, stopIdx],
  );
  return row?.reachedAt ?? null;
}

/** Finds the role that a user has, or once had, in a trip of any status. */
export async function findRole(
  db: Db,
  userId: string,
  tripId: string,
): Promise<'driver' | 'traveller' | undefined> {
  const row = await db.row<{ role: 'driver' | 'traveller' }>(
    `SELECT CASE rider_id WHEN $1 THEN 'traveller' ELSE 'driver' END AS role
     FROM taxi_trips WHERE id = $2 AND $1 IN (rider_id, driver_id)
     UNION ALL
     SELECT 'driver' FROM carpool_rides WHERE id = $2 AND host_id = $1
     UNION ALL
     SELECT 'traveller' FROM bookings WHERE ride_id = $2 AND passenger_id = $1
     UNION ALL
     SELECT 'driver' FROM taxi_offers WHERE trip_id = $2 AND driver_id = $1 AND status = 'given_up'
     LIMIT 1`,
    [userId, tripId],
  );
  return row?.role;
}
