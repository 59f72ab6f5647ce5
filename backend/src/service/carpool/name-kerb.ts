import { distanceM, type LatLon, type Place } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { findNearestPlaces, type Neighbour } from '../../dao/place-dao';
import { FLYOVER_NAME } from '../../map/flyovers';
import { namePosition } from '../../map/places/name-position';

/** This many neighbours are enough to reach past a row of shops to the bus stop beside them. */
const NEIGHBOUR_COUNT = 25;
/** Someone who waits at the kerb can see a place that is this near. */
const IN_SIGHT_M = 150;

export function findNeighbours(db: Db, points: LatLon[]): Promise<Neighbour[][]> {
  return findNearestPlaces(db, points, NEIGHBOUR_COUNT);
}

/** Names a place to board after a landmark, or after its street or area if none is in sight. */
export function nameKerb(kerb: LatLon, around: Neighbour[] = []): Place {
  const landmarks = findLandmarks(kerb, around);
  return namePosition(kerb, landmarks.length > 0 ? landmarks : around.filter(isOnTheGround));
}

/** Finds what one can stand at, in sight of a kerb. Bus stops and stations beat all the rest. */
export function findLandmarks(kerb: LatLon, around: Neighbour[]): Neighbour[] {
  const inSight = around.filter(
    (place) => isOnTheGround(place) && distanceM(kerb, place) <= IN_SIGHT_M,
  );
  const transit = inSight.filter(isTransitStop);
  return transit.length > 0 ? transit : inSight.filter(({ kind }) => kind === 'spot');
}

export function isTransitStop({ kind }: Neighbour): boolean {
  return kind === 'bus-stop' || kind === 'station';
}

function isOnTheGround({ label }: Neighbour): boolean {
  return !FLYOVER_NAME.test(label);
}
