import type { LatLon } from '@humraah/contract';
import type { MapPlace } from '../map/places/map-place';
import type { Db } from './db';

/** A name that can be written on a map. */
export type MapName = Pick<MapPlace, 'label' | 'kind' | 'lat' | 'lon'>;

/** Finds the cities, towns and localities between two opposite corners, best known first. */
export function findSettlementNames(
  db: Db,
  corners: [LatLon, LatLon],
  limit: number,
): Promise<MapName[]> {
  return findNames(db, "'city', 'town', 'locality'", corners, limit);
}

/** Finds the airports, stations and other spots between two opposite corners, best known first. */
export function findLandmarkNames(
  db: Db,
  corners: [LatLon, LatLon],
  limit: number,
): Promise<MapName[]> {
  return findNames(db, "'airport', 'station', 'spot'", corners, limit);
}

/** The kinds are written into the statement, so that it can use the index of settlements. */
function findNames(
  db: Db,
  kinds: string,
  [from, to]: [LatLon, LatLon],
  limit: number,
): Promise<MapName[]> {
  return db.rows<MapName>(
    `SELECT label, kind, lat, lon FROM places
     WHERE kind IN (${kinds}) AND point(lon, lat) <@ box(point($1, $2), point($3, $4))
     ORDER BY importance DESC, id
     LIMIT $5`,
    [from.lon, from.lat, to.lon, to.lat, limit],
  );
}
