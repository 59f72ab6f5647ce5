import { vehicleClassSchema, type LatLon } from '@humraah/contract';
import { unsized, type Db } from './db';
import { cellsAround } from './driver-dao';
import { HAS_NO_OFFER_OR_TRIP, MAY_DRIVE, SQUARE_DEG } from './free-driver-sql';

/** A search reaches this many squares from the rider's, which is about 2 km. */
const REACH_SQUARES = 7;
/** The index is searched this far, which covers the whole of every square within reach. */
const INDEX_REACH_M = 2300;

/** A square is counted from the equator and from the prime meridian. */
export interface Square {
  north: number;
  east: number;
}

export function squareAt({ lat, lon }: LatLon): Square {
  return { north: Math.floor(lat / SQUARE_DEG), east: Math.floor(lon / SQUARE_DEG) };
}

/** Returns the point that is these shares of the way up and across a square. */
export function pointIn({ north, east }: Square, up = 0.5, across = 0.5): LatLon {
  return { lat: (north + up) * SQUARE_DEG, lon: (east + across) * SQUARE_DEG };
}

interface SquareSearch {
  centre: Square;
  heardSince: Date;
  exceptId: string;
  limit: number;
}

/** Lists the nearest squares that hold a free driver. No exact position leaves the database. */
export function listSquaresWithFreeDrivers(
  db: Db,
  { centre, heardSince, exceptId, limit }: SquareSearch,
): Promise<Square[]> {
  // OFFSET 0 makes PostgreSQL sort first, so the costly checks stop once there are enough squares.
  return db.rows(
    `SELECT DISTINCT ON (distance, north, east) north, east
     FROM (
       SELECT user_id, vehicle_id, vehicle_class, north, east, distance
       FROM drivers,
         LATERAL (SELECT floor(lat / ${SQUARE_DEG}), floor(lon / ${SQUARE_DEG})) AS square (north, east),
         LATERAL (SELECT point(north, east) <-> point($2, $3)) AS in_squares (distance)
       WHERE online AND vehicle_class = ANY(${unsized('$7::text[]')})
         AND cell = ANY(${unsized('$1::int[]')})
         AND distance <= ${REACH_SQUARES} AND heard_at >= $4 AND user_id <> $5
       ORDER BY distance, north, east OFFSET 0
     ) AS driver
     WHERE ${HAS_NO_OFFER_OR_TRIP} AND ${MAY_DRIVE}
     ORDER BY distance, north, east LIMIT $6`,
    [
      cellsAround(pointIn(centre), INDEX_REACH_M),
      centre.north,
      centre.east,
      heardSince,
      exceptId,
      limit,
      // The index begins with the class, so naming every class lets the search use it.
      vehicleClassSchema.options,
    ],
  );
}
