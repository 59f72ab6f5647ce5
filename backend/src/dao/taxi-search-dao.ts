import { METRES_PER_DEGREE } from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';
import {
  distanceFrom,
  HAS_NO_OFFER_OR_TRIP,
  MAY_DRIVE,
  mayBeAsked,
  suitsRider,
} from './free-driver-sql';
import type { TaxiTripRow } from './taxi-trip-dao';

export function claimScheduledTrip(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, dispatch_at AS due_at FROM taxi_trips
     WHERE status = 'scheduled' AND dispatch_at <= $1 AND id <> ALL($2)
     ORDER BY dispatch_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

export function lockDueScheduledTrips(tx: Tx, now: Date, count: number): Promise<TaxiTripRow[]> {
  return tx.rows(
    `SELECT * FROM taxi_trips WHERE status = 'scheduled' AND dispatch_at <= $1
     ORDER BY dispatch_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, count],
  );
}

export function claimTripWithLapsedOffer(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT trip.id, expires_at AS due_at
     FROM taxi_offers offer JOIN taxi_trips trip ON trip.id = offer.trip_id
     WHERE offer.status = 'open' AND expires_at <= $1 AND trip_id <> ALL($2)
     ORDER BY expires_at LIMIT 1 FOR NO KEY UPDATE OF trip, offer SKIP LOCKED`,
    [now, skipIds],
  );
}

export function claimTripWithEndedSearch(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, search_ends_at AS due_at FROM taxi_trips
     WHERE status = 'requested' AND search_ends_at <= $1 AND id <> ALL($2)
     ORDER BY search_ends_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

/**
 * Lists the searching trips that have no open offer but do have a driver to ask, oldest first.
 *
 * The trips are grouped into squares of 0.1°, so that each square's drivers are read once however
 * many riders wait there. A square gives no more trips than it has free drivers. Ordering those by
 * their random ids mixes near with far, so that a trip soon meets one who is near.
 */
export async function listTripsWithDriverToAsk(
  db: Db,
  { now, heardSince, radiusM }: { now: Date; heardSince: Date; radiusM: number },
): Promise<string[]> {
  const trips = await db.rows<{ id: string }>(
    `WITH waiting AS MATERIALIZED (
       SELECT id, seq, vehicle_class, woman_driver,
         (stops -> 0 -> 'lat')::float8 AS lat, (stops -> 0 -> 'lon')::float8 AS lon
       FROM taxi_trips
       WHERE status = 'requested' AND search_ends_at > $1
         AND NOT EXISTS (SELECT FROM taxi_offers WHERE trip_id = id AND status = 'open' OFFSET 0)
     ), squares AS (
       SELECT vehicle_class, array_agg(id) AS ids, array_agg(seq) AS seqs,
         array_agg(lat) AS lats, array_agg(lon) AS lons, array_agg(woman_driver) AS woman_drivers,
         floor(100 * (min(lat) - $4))::int AS south, floor(100 * (max(lat) + $4))::int AS north,
         floor(100 * min(lon - $4 / cosd(lat)))::int AS west,
         floor(100 * max(lon + $4 / cosd(lat)))::int AS east
       FROM waiting GROUP BY vehicle_class, floor(lat * 10), floor(lon * 10)
     )
     SELECT found.id FROM squares, LATERAL (
       WITH nearby AS MATERIALIZED (
         SELECT driver.* FROM generate_series(south, north) AS cell_row, LATERAL (
           SELECT user_id, vehicle_id, vehicle_class, lat, lon FROM drivers driver
           WHERE online AND vehicle_class = squares.vehicle_class
             AND cell BETWEEN cell_row * 100000 + west AND cell_row * 100000 + east
             AND heard_at >= $2 AND ${HAS_NO_OFFER_OR_TRIP}
           OFFSET 0
         ) AS driver
         ORDER BY user_id
       )
       SELECT id, seq
       FROM unnest(ids, seqs, lats, lons, woman_drivers) AS trip (id, seq, lat, lon, woman_driver)
       WHERE EXISTS (
         SELECT FROM nearby driver
         WHERE ${distanceFrom('trip.lat', 'trip.lon')} <= $3 AND ${suitsRider('trip.woman_driver')}
           AND ${mayBeAsked('trip.id', '$1')} AND ${MAY_DRIVE}
       )
       ORDER BY seq LIMIT (SELECT count(*) FROM nearby)
     ) AS found
     ORDER BY found.seq`,
    [now, heardSince, radiusM, radiusM / METRES_PER_DEGREE],
  );
  return trips.map(({ id }) => id);
}
