import type { Database } from '../../dao/db';
import { replaceSearchIndex, vacuumPlaces } from '../../dao/place-index-dao';
import type { MapPlace } from './map-place';
import { buildSearchIndex } from './search-index';

/**
 * Replaces all places in one transaction. Searches see the old places until it commits, and still
 * see them if it fails.
 */
export async function replacePlaces(db: Database, places: MapPlace[]): Promise<void> {
  const index = buildSearchIndex(places);
  await db.transaction((tx) => replaceSearchIndex(tx, index));
  await vacuumPlaces(db);
}
