import DataLoader from 'dataloader';
import { unsized, type Db } from './db';
import type { TaxiTripRow } from './taxi-trip-dao';

export type TaxiRouteRow = Pick<
  TaxiTripRow,
  'id' | 'stops' | 'polyline' | 'legs' | 'timeline' | 'wait' | 'stopChanges'
>;

/**
 * A server that takes over from another needs thousands of routes at once. Those that are asked
 * for together share a query, so that they do not keep the pings waiting for a connection.
 */
export function createTaxiRouteFinder(db: Db): (tripId: string) => Promise<TaxiRouteRow> {
  const loader = new DataLoader((ids: readonly string[]) => findRoutes(db, ids), {
    cache: false,
    maxBatchSize: 200,
  });
  return (tripId) => loader.load(tripId);
}

async function findRoutes(db: Db, ids: readonly string[]): Promise<(TaxiRouteRow | Error)[]> {
  const routes = await db.rows<TaxiRouteRow>(
    `SELECT id, stops, polyline, legs, timeline, wait, stop_changes FROM taxi_trips
     WHERE id = ANY(${unsized('$1::uuid[]')})`,
    [ids],
  );
  const byId = new Map(routes.map((route) => [route.id, route]));
  return ids.map((id) => byId.get(id) ?? new Error(`There is no taxi trip ${id}`));
}
