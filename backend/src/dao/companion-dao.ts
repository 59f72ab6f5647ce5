import type { Db } from './db';
import type { PublicUserRow } from './user-dao';

interface HostComment {
  stars: number;
  comment: string;
  createdAt: Date;
}

export function countRidesGiven(db: Db, hostId: string): Promise<{ count: number }> {
  return db.one(
    `SELECT count(*) FROM carpool_rides ride
     WHERE host_id = $1 AND status = 'completed'
       AND EXISTS (SELECT FROM bookings WHERE ride_id = ride.id AND status = 'completed')`,
    [hostId],
  );
}

/** Lists what passengers wrote about a user as their host, newest first. */
export function listHostComments(db: Db, hostId: string, limit: number): Promise<HostComment[]> {
  return db.rows(
    `SELECT stars, comment, ratings.created_at
     FROM ratings JOIN bookings ON bookings.id = trip_ref AND passenger_id = rater_id
     WHERE ratee_id = $1 AND comment IS NOT NULL AND may_be_shown
     ORDER BY ratings.seq DESC LIMIT $2`,
    [hostId, limit],
  );
}

/** Lists the people who have seats on a ride or rode on it, in the order that they booked. */
export function listSeatHolders(
  db: Db,
  rideId: string,
): Promise<(PublicUserRow & { seats: number })[]> {
  return db.rows(
    `SELECT users.id, name, photo_id, id_verified, rating_sum, rating_count, seats
     FROM bookings JOIN users ON users.id = passenger_id
     WHERE ride_id = $1 AND status IN ('confirmed', 'completed') ORDER BY bookings.seq`,
    [rideId],
  );
}
