import type { LatLon, Place } from '@humraah/contract';
import { findNearestPlaces } from '../../dao/place-dao';
import { namePosition } from '../../map/places/name-position';
import type { Context } from '../../context';

/** Enough to reach past a row of shops to the landmark beside them. */
const NEIGHBOUR_COUNT = 25;

export async function reversePlace(
  { db, roads }: Context,
  position: LatLon,
): Promise<Place & { isServed: boolean }> {
  const [neighbours, isServed] = await Promise.all([
    findNearestPlaces(db, position, NEIGHBOUR_COUNT),
    roads.isServed(position),
  ]);
  return { ...namePosition(position, neighbours), isServed };
}
