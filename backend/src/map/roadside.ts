import { isSameDirection, type LatLon } from '@humraah/contract';
import { Refusal } from '../refusal/refusal';
import type { RouteStop } from './route';
import type { Tiles } from './tiles-in-service';
import { findRoadsNear, MAX_DISTANCE_TO_ROAD_M, type Location, type RoadPoint } from './valhalla';

/** A pin this near to both sides of a divided road could be on either. */
const GPS_ERROR_M = 20;
/** A wide search is slow in a city, so it is made only when a narrow one finds just a flyover. */
const SEARCH_RADII_M = [GPS_ERROR_M, 100, 400, MAX_DISTANCE_TO_ROAD_M];

/** Finds the nearest place where a car may stop, or null if there is none within 2 km. */
export async function findRoadside(tiles: Tiles, { lat, lon }: LatLon): Promise<LatLon | null> {
  for (const radiusM of SEARCH_RADII_M) {
    const roads = await findRoadsNear(tiles.dir, { lat, lon, isStop: true, radiusM });
    if (roads.length === 0) break;
    const nearest = roads.find(({ wayId }) => !tiles.flyoverWayIds.has(wayId));
    if (nearest) return { lat: nearest.lat, lon: nearest.lon };
  }
  return null;
}

/**
 * Says which road a route may use for a stop. Where both sides of a divided road are within GPS
 * error of it, the router takes the one that suits the trip.
 */
export async function locateStop(tiles: Tiles, stop: RouteStop): Promise<Location> {
  const { lat, lon, role } = stop;
  if (role) return { lat, lon, isStop: role === 'roadside' };

  const roads = await findRoadsNear(tiles.dir, { lat, lon, isStop: true, radiusM: GPS_ERROR_M });
  const radiusM = reachOtherSideM(roads);
  const inReach = roads.filter(({ awayM }, idx) => idx === 0 || awayM <= radiusM);
  const isByFlyover = inReach.some(({ wayId }) => tiles.flyoverWayIds.has(wayId));
  if (roads.length > 0 && !isByFlyover) return { lat, lon, isStop: true, radiusM };

  const roadside = await findRoadside(tiles, stop);
  if (roadside) return { ...roadside, isStop: true };
  const label = stop.label || `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
  throw new Refusal('outside_service_area', { stop: label });
}

/** Returns a radius that just takes in the nearest road's other carriageway, or 0 if it has none. */
function reachOtherSideM([nearest, ...others]: RoadPoint[]): number {
  if (!nearest) return 0;
  const opposite = others.find(({ heading }) => isSameDirection(heading + 180, nearest.heading));
  return opposite && opposite.wayId !== nearest.wayId ? Math.floor(opposite.awayM) + 1 : 0;
}
