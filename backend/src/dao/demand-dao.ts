import type { Demand, LatLon } from '@humraah/contract';
import { unsized, type Db } from './db';

/** These two numbers are also in the database's `pickup_area` function. */
const AREAS_PER_DEGREE = 50;
const AREAS_PER_ROW = 100_000;
/** This many areas each way reach about 20 km from the driver. */
const REACH_IN_AREAS = 9;

interface DemandSearch {
  centre: LatLon;
  from: Date;
  until: Date;
  minRiders: number;
  exceptRiderId: string;
}

export interface DemandRow extends LatLon, Pick<Demand, 'kind' | 'riders'> {
  hourAt: Date;
}

/**
 * Counts different riders by area and hour, with hours that begin at `from`. Only whole areas are
 * read, so moving the centre a little tells nothing about where in an area a rider is.
 */
export function countDemand(db: Db, search: DemandSearch): Promise<DemandRow[]> {
  return db.rows(
    `SELECT status AS kind, hour_at, count(DISTINCT rider_id) AS riders,
       (area / ${AREAS_PER_ROW} + 0.5) / ${AREAS_PER_DEGREE} AS lat,
       (area % ${AREAS_PER_ROW} + 0.5) / ${AREAS_PER_DEGREE} AS lon
     FROM taxi_trips,
       LATERAL (SELECT pickup_area(stops), date_bin('1 hour', starts_at, $2)) AS slot (area, hour_at)
     WHERE status IN ('scheduled', 'no_driver') AND pickup_area(stops) IS NOT NULL
       AND pickup_area(stops) = ANY(${unsized('$1::int[]')}) AND starts_at >= $2 AND starts_at < $3
       AND rider_id <> $4
     GROUP BY status, hour_at, area HAVING count(DISTINCT rider_id) >= $5
     ORDER BY hour_at, riders DESC, area`,
    [areasAround(search.centre), search.from, search.until, search.exceptRiderId, search.minRiders],
  );
}

function areasAround({ lat, lon }: LatLon): number[] {
  const steps = Array.from({ length: 2 * REACH_IN_AREAS + 1 }, (_, idx) => idx - REACH_IN_AREAS);
  const middle =
    Math.floor(lat * AREAS_PER_DEGREE) * AREAS_PER_ROW + Math.floor(lon * AREAS_PER_DEGREE);
  return steps.flatMap((north) => steps.map((east) => middle + north * AREAS_PER_ROW + east));
}
