import type { Db } from './db';

/** Holds what a passenger has had to do with a ride and its host. */
export interface RideHistory {
  rideId: string;
  /** These are the fewest and the most stars that the passenger has given the host. */
  fewestStars: number | null;
  mostStars: number | null;
  hasRefused: boolean;
  isRegular: boolean;
  /** The host let the passenger's request for this ride expire. */
  hasIgnored: boolean;
  /** The passenger, or their commute, has cancelled a booking of this ride. */
  wasGivenUp: boolean;
  automaticRequests: number;
}

function automaticRequestsOf(rideId: string): string {
  return `SELECT count(*) FROM bookings
    WHERE ride_id = ${rideId} AND is_automatic AND status = 'requested' AND NOT is_charging`;
}

export function listRideHistories(
  db: Db,
  passengerId: string,
  rideIds: string[],
): Promise<RideHistory[]> {
  return db.rows(
    `SELECT ride.id AS ride_id, rated.*, (${automaticRequestsOf('ride.id')}) AS automatic_requests,
       ride.host_id IN (
         SELECT host_id FROM bookings b JOIN carpool_rides asked ON asked.id = b.ride_id
         WHERE passenger_id = $1 AND reason = 'host_rejected'
       ) AS has_refused,
       ride.host_id IN (SELECT host_id FROM regulars WHERE passenger_id = $1) AS is_regular,
       (SELECT count(*) > 0 FROM bookings
        WHERE ride_id = ride.id AND passenger_id = $1 AND reason = 'expired') AS has_ignored,
       (SELECT count(*) > 0 FROM bookings
        WHERE ride_id = ride.id AND passenger_id = $1 AND reason = 'passenger_cancelled') AS was_given_up
     FROM carpool_rides ride, LATERAL (
       SELECT min(stars) AS fewest_stars, max(stars) AS most_stars FROM ratings
       WHERE ratee_id = ride.host_id AND rater_id = $1
     ) AS rated
     WHERE ride.id = ANY($2)`,
    [passengerId, rideIds],
  );
}

export async function countAutomaticRequests(db: Db, rideId: string): Promise<number> {
  return (await db.one<{ count: number }>(automaticRequestsOf('$1'), [rideId])).count;
}
