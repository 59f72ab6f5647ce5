import type { LatLon, Place } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import type { Fix } from '../../dao/ping-dao';
import { findNearestPlaces } from '../../dao/place-dao';
import { namePosition } from '../../map/places/name-position';

/** This many neighbours are enough to reach past a row of shops to the landmark beside them. */
const NEIGHBOUR_COUNT = 25;

export async function reversePlace(
  { db, roads }: Context,
  position: LatLon,
): Promise<Place & { isServed: boolean }> {
  const [place, isServed] = await Promise.all([
    findPlaceName(db, position),
    roads.isServed(position),
  ]);
  return { ...place, isServed };
}

export async function findPlaceName(db: Db, position: LatLon): Promise<Place> {
  const [neighbours = []] = await findNearestPlaces(db, [position], NEIGHBOUR_COUNT);
  return namePosition(position, neighbours);
}

export async function withPlaceName<Position extends LatLon>(
  db: Db,
  position: Position,
): Promise<Position & { placeName: string }> {
  return { ...position, placeName: (await findPlaceName(db, position)).label };
}

/** Says where and when a car was last seen. */
export function describeLastSeen(
  db: Db,
  { lat, lon, heading, atMs }: Fix,
): Promise<Pick<Fix, 'lat' | 'lon' | 'heading'> & { at: string; placeName: string }> {
  return withPlaceName(db, { lat, lon, heading, at: new Date(atMs).toISOString() });
}
