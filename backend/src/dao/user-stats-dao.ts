import type { UserStats } from '@humraah/contract';
import type { Db } from './db';

/** Counts completed trips in any role, and adds up what booked seats saved against a taxi. */
export function getUserStats(db: Db, userId: string): Promise<UserStats> {
  // The conditions include `ended_at` because the indexes of the trip histories are built on it.
  return db.one(
    `SELECT count(*)
         + (SELECT count(*) FROM taxi_trips
            WHERE rider_id = $1 AND ended_at IS NOT NULL AND status = 'completed')
         + (SELECT count(*) FROM taxi_trips WHERE driver_id = $1 AND status = 'completed')
         + (SELECT count(*) FROM carpool_rides WHERE host_id = $1 AND status = 'completed')
         AS trips_taken,
       coalesce(sum(greatest((match ->> 'taxiFarePaise')::integer - amount_paise, 0)), 0)
         AS saved_by_sharing_paise
     FROM bookings WHERE passenger_id = $1 AND ended_at IS NOT NULL AND status = 'completed'`,
    [userId],
  );
}
