import {
  measureLine,
  pointAlong,
  type LatLon,
  type LinePoint,
  type Place,
} from '@humraah/contract';
import type { Context } from '../../context';
import { findSettlementsAround, type Neighbour } from '../../dao/place-dao';
import type { Stretch } from '../../map/route';
import { toPlace } from '../places/to-place';
import { chooseStops, type Stop } from './choose-stops';
import { findLandmarks, findNeighbours, isTransitStop, nameKerb } from './name-kerb';
import { locateStoppable, type StoppableLine } from './where-to-stop';

const SAMPLE_EVERY_M = 5000;
/** A bus stop or a station this near to the route stands beside it. */
const BESIDE_ROUTE_M = 40;
/** A suggested stop moves at most this far along the route to be at one. */
const LONGEST_MOVE_M = 500;

export interface PlaceAlong extends Place {
  alongM: number;
  /** This ranks the town or locality by how well known it is. */
  importance: number;
}

/** Lists a place to stop in the towns or localities that a route passes, in order. */
export async function findPlacesAlong(
  { db, roads }: Pick<Context, 'db' | 'roads'>,
  points: LatLon[],
  stoppable?: Stretch[],
): Promise<PlaceAlong[]> {
  const line = measureLine(points);
  const routeM = line.at(-1)?.alongM ?? 0;
  const samplePoints = Array.from({ length: Math.ceil(routeM / SAMPLE_EVERY_M) }, (_, idx) =>
    pointAlong(line, idx * SAMPLE_EVERY_M),
  );

  const stops = chooseStops(line, await findSettlementsAround(db, samplePoints), stoppable);
  const neighbours = await findNeighbours(db, stops);

  const places: PlaceAlong[] = [];
  for (const [idx, stop] of stops.entries()) {
    const around = neighbours[idx] ?? [];
    const kerb = stop.isOnRoute
      ? moveToTransitStop({ line, stoppable }, stop, around)
      : await roads.findRoadside(stop);
    if (!kerb) continue;
    const label = labelStop(stop, kerb, around);
    const place = toPlace({ ...stop, label, lat: kerb.lat, lon: kerb.lon });
    places.push({ ...place, alongM: Math.round(stop.alongM), importance: stop.importance });
  }
  return places;
}

export function moveToTransitStop(
  route: StoppableLine,
  stop: LinePoint,
  around: Neighbour[],
): LinePoint {
  const reach = { fromM: stop.alongM - LONGEST_MOVE_M, toM: stop.alongM + LONGEST_MOVE_M };
  const kerbs = around.filter(isTransitStop).map((place) => locateStoppable(route, place, reach));
  return kerbs.find((kerb) => kerb && kerb.offM <= BESIDE_ROUTE_M) ?? stop;
}

/** The label keeps the settlement's name, since that is what hosts and passengers look for. */
function labelStop({ label: settlement }: Stop, kerb: LatLon, around: Neighbour[]): string {
  if (findLandmarks(kerb, around).length === 0) return settlement;
  const { label } = nameKerb(kerb, around);
  return label.includes(settlement) ? label : `${label}, ${settlement}`;
}
