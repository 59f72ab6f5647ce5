import { isSameDirection, type LatLon } from '@humraah/contract';
import { Refusal } from '../refusal/refusal';
import type { RouteStop } from './route';
import type { Tiles } from './tiles-in-service';
import { findRoadsNear, MAX_DISTANCE_TO_ROAD_M, type Location, type RoadPoint } from './valhalla';

/** A pin this near to both sides of a divided road could be on either. */
const GPS_ERROR_M = 20;
/** A wide search is slow in a city, so it is made only when a narrow one finds just a flyover. */
const SEARCH_RADII_M = [GPS_ERROR_M, 100, 400, MAX_DISTANCE_TO_ROAD_M];
/** Nearly every pin in town has a road this near, and looking no farther halves the time to find it. */
const NEARBY_M = 200;

export interface LocatedStop extends RouteStop {
  location: Location;
  /** A route calls here, unless the other side of a divided road suits it better. */
  roadside: LatLon;
}

/** Finds the nearest place where a car may stop, or null if there is none within 2 km. */
export async function findRoadside(tiles: Tiles, point: LatLon): Promise<LatLon | null> {
  for (const radiusM of SEARCH_RADII_M) {
    const { roads } = await findRoadsForStop(tiles, point, radiusM);
    if (roads.length === 0) break;
    const nearest = roads.find((road) => mayCallAt(tiles, road, roads));
    if (nearest) return { lat: nearest.lat, lon: nearest.lon };
  }
  return null;
}

/** The stops are taken one at a time, so that a caller holds only one of the router's threads. */
export async function locateStops(tiles: Tiles, stops: RouteStop[]): Promise<LocatedStop[]> {
  const located: LocatedStop[] = [];
  for (const stop of stops) {
    located.push(isLocated(stop) ? stop : { ...stop, ...(await locateStop(tiles, stop)) });
  }
  return located;
}

function isLocated(stop: RouteStop): stop is LocatedStop {
  return 'location' in stop;
}

/**
 * Says which road a route may use for a stop. Where both sides of a divided road are within GPS
 * error of it, the router takes the one that suits the trip.
 */
async function locateStop(
  tiles: Tiles,
  stop: RouteStop,
): Promise<Pick<LocatedStop, 'location' | 'roadside'>> {
  const { lat, lon, role } = stop;
  if (role) return { location: { lat, lon, isStop: role === 'roadside' }, roadside: { lat, lon } };

  const { roads, cutoffM } = await findRoadsForStop(tiles, stop, GPS_ERROR_M);
  const [nearest] = roads;
  const radiusM = reachOtherSideM(roads);
  const inReach = roads.filter((road) => road === nearest || road.awayM <= radiusM);
  if (nearest && inReach.every((road) => mayCallAt(tiles, road, roads))) {
    const location = { lat, lon, isStop: true, radiusM, cutoffM };
    return { location, roadside: { lat: nearest.lat, lon: nearest.lon } };
  }

  const roadside = await findRoadside(tiles, stop);
  if (roadside) return { location: { ...roadside, isStop: true }, roadside };
  const label = stop.label || `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
  throw new Refusal('outside_service_area', { stop: label });
}

/**
 * Looks close to the stop first. If that finds a usable road, `cutoffM` tells the router to look no
 * farther either.
 */
async function findRoadsForStop(
  { dir }: Tiles,
  { lat, lon }: LatLon,
  radiusM: number,
): Promise<{ roads: RoadPoint[]; cutoffM?: number }> {
  const location = { lat, lon, isStop: true, radiusM };
  if (radiusM < NEARBY_M) {
    const roads = await findRoadsNear(dir, { ...location, cutoffM: NEARBY_M });
    if (roads.some(({ isConnected }) => isConnected)) return { roads, cutoffM: NEARBY_M };
  }
  return { roads: await findRoadsNear(dir, location) };
}

/** A lane that only leads out, such as a campus's exit, could start a route but not be driven to. */
function mayCallAt({ flyoverWayIds }: Tiles, road: RoadPoint, others: RoadPoint[]): boolean {
  const isCutOff = !road.isConnected && others.some(({ isConnected }) => isConnected);
  return !isCutOff && !flyoverWayIds.has(road.wayId);
}

/** Returns a radius that just takes in the nearest road's other carriageway, or 0 if it has none. */
function reachOtherSideM([nearest, ...others]: RoadPoint[]): number {
  if (!nearest) return 0;
  const opposite = others.find(({ heading }) => isSameDirection(heading + 180, nearest.heading));
  return opposite && opposite.wayId !== nearest.wayId ? Math.floor(opposite.awayM) + 1 : 0;
}
