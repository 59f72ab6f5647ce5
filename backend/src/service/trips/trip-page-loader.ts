import DataLoader from 'dataloader';
import type { Db } from '../../dao/db';
import {
  listTripPages,
  type TripFilter,
  type TripListRow,
  type TripPageRequest,
} from '../../dao/trip-list-dao';

export type TripPageLoader = (
  filter: TripFilter,
  request: TripPageRequest,
) => Promise<TripListRow[]>;

/**
 * Calls that arrive together with the same filter share one query, because two thirds of
 * PostgreSQL's time for a typical page went into starting the query. Nothing is cached.
 */
export function createTripPageLoader(db: Db): TripPageLoader {
  const loaders: Record<string, DataLoader<TripPageRequest, TripListRow[]>> = {};
  return async (filter, request) => {
    // Months are many and seldom asked for, so a loader for each would only fill memory.
    if (filter.month) return (await listTripPages(db, filter, [request])).flat();
    const loader = (loaders[JSON.stringify(filter)] ??= new DataLoader(
      (requests) => listTripPages(db, filter, requests),
      { cache: false, maxBatchSize: 8 },
    ));
    return loader.load(request);
  };
}
