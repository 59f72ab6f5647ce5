import { istDate, type LatLon } from '@humraah/contract';
import { fromSteps } from '../map/line-steps';
import { boxAround } from './boxes';
import type { Db } from './db';
import type { RideRow } from './ride-dao';
import { isWomanSql } from './woman-record-dao';

/** Lets search find the ride, by its present route and time. */
export async function addToSearch(db: Db, { id, departAt, stops, course }: RideRow): Promise<void> {
  const exits = stops.slice(1).map(({ lat, lon }) => `(${lon},${lat})`);
  const line = fromSteps(course.steps);
  const approaches = course.stopsAlongM.slice(1).map((exitM, idx) => {
    // A stop's pin can lie off the line, and a passenger matches by either.
    return boxAround([...stops.slice(0, idx + 1), ...line.filter(({ alongM }) => alongM <= exitM)]);
  });
  await db.run(
    `INSERT INTO ride_exits (ride_id, day, depart_at, stop, approach)
     SELECT $1, $2, $3, stop::point, approach::box
     FROM unnest($4::text[], $5::text[]) AS exits (stop, approach)`,
    [id, istDate(departAt), departAt, exits, approaches],
  );
}

export async function removeFromSearch(db: Db, rideId: string): Promise<void> {
  await db.run('DELETE FROM ride_exits WHERE ride_id = $1', [rideId]);
}

export interface RideSearch {
  passengerId: string;
  origin: LatLon;
  destination: LatLon;
  seats: number;
  departsAfter: Date;
  departsUntil: Date;
  arrivesAfter?: Date;
  /** Leaves out the rides that are open to all. Only a woman ever finds the others. */
  only?: 'women';
}

/**
 * Finds the open rides that may fit, by departure, and misses none that does fit. Rides that leave
 * together are not split by the limit, because their order is only known once they are matched.
 */
export function findCandidateRides(
  db: Db,
  search: RideSearch,
  { radiusM, limit }: { radiusM: number; limit: number },
): Promise<RideRow[]> {
  const { departsAfter, departsUntil } = search;
  return db.rows(
    `SELECT ride.*
     FROM (
       SELECT DISTINCT depart_at, ride_id FROM ride_exits
       WHERE day BETWEEN $1 AND $2 AND depart_at > $3 AND depart_at <= $4
         AND approach && $5::box AND stop <@ $6::box
       ORDER BY depart_at
     ) candidate
     JOIN carpool_rides ride ON ride.id = candidate.ride_id
     WHERE status = 'open' AND seats_left >= $7 AND host_id <> $8 AND arrive_at > $10
       AND CASE WHEN ride.women_only THEN ${isWomanSql('$8')} ELSE NOT $11 END
     ORDER BY candidate.depart_at FETCH FIRST $9 ROWS WITH TIES`,
    [
      istDate(new Date(departsAfter.getTime() + 1)),
      istDate(departsUntil),
      departsAfter,
      departsUntil,
      boxAround([search.origin], radiusM),
      boxAround([search.destination], radiusM),
      search.seats,
      search.passengerId,
      limit,
      search.arrivesAfter ?? departsAfter,
      search.only === 'women',
    ],
  );
}

/** Lists the days on which a ride that may fit leaves, and misses none on which one does fit. */
export async function listCandidateDays(
  db: Db,
  { origin, destination }: Pick<RideSearch, 'origin' | 'destination'>,
  radiusM: number,
): Promise<string[]> {
  const rows = await db.rows<{ day: string }>(
    'SELECT DISTINCT day FROM ride_exits WHERE approach && $1::box AND stop <@ $2::box',
    [boxAround([origin], radiusM), boxAround([destination], radiusM)],
  );
  return rows.map(({ day }) => day);
}
