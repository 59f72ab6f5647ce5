import { distanceM, type LatLon } from './geo';

/** A stop farther than this from the road is taken to lie on a lane that the map lacks. */
const LONGEST_WALK_M = 500;

/**
 * Returns where the car meets the rider: at the stop's roadside point, or at the stop itself if
 * that would be too long a walk.
 */
export function meetingPoint(stop: LatLon, roadside: LatLon = stop): LatLon {
  return distanceM(stop, roadside) <= LONGEST_WALK_M ? roadside : stop;
}
