import type { Stretch } from '../map/route';
import type { Db } from './db';
import type { RideRow } from './ride-dao';

const LACKS_STOPPABLE = "status IN ('open', 'full') AND course->'stoppable' IS NULL";

/** A weekly ride's dates share one route, which is listed once. */
export function listRoutesLackingStoppable(
  db: Db,
): Promise<Pick<RideRow, 'hostId' | 'polyline' | 'course'>[]> {
  return db.rows(
    `SELECT DISTINCT ON (host_id, polyline) host_id, polyline, course
     FROM carpool_rides WHERE ${LACKS_STOPPABLE}`,
  );
}

export async function saveStoppable(
  db: Db,
  { hostId, polyline }: Pick<RideRow, 'hostId' | 'polyline'>,
  stoppable: Stretch[],
): Promise<void> {
  await db.run(
    `UPDATE carpool_rides SET course = course::jsonb || $3
     WHERE host_id = $1 AND polyline = $2 AND ${LACKS_STOPPABLE}`,
    [hostId, polyline, { stoppable }],
  );
}
