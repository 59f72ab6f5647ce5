import { distanceM, type LatLon, type LinePoint, type Place } from '@humraah/contract';
import type { RideTerms } from '../../dao/ride-dao';
import { lineOf } from '../../map/course';
import { distanceToStopM } from '../tracking/stop-point';
import { listRideStopPoints, locateStoppable, type StoppableLine } from './where-to-stop';

/** Points this close are one spot: the two sides of a road, or a stop and the kerb beside it. */
const SAME_SPOT_M = 100;
/** A car that is at one spot again after this far has been away and come back. */
const SIDE_TRIP_M = 1000;

interface Boarding {
  boardingPoint: Place;
  /** The passenger boards this far along the route. */
  boardM: number;
  /** The passenger's origin is this far from the nearest stop, or place where the car may stop. */
  offM: number;
}

/**
 * Chooses where a passenger boards before a given stop. A stop at the nearest spot comes first,
 * since both sides know it by name.
 */
export function chooseBoarding(
  ride: Pick<RideTerms, 'stops' | 'course'>,
  origin: LatLon,
  dropIdx: number,
): Boarding {
  const route = { line: lineOf(ride.course), stoppable: ride.course.stoppable };
  const dropM = ride.course.stopsAlongM[dropIdx] ?? 0;
  const stops = listRideStopPoints(ride, route.line).slice(0, dropIdx);

  const atStops = stops.map((stop) => ({ ...stop.roadside, offM: distanceToStopM(stop, origin) }));
  const onLine = locateStoppable(route, origin, { toM: dropM }) ?? [];
  const spot = atStops.concat(onLine).reduce((a, b) => (b.offM < a.offM ? b : a));
  const { offM } = spot;

  const stop = stops.findLast((candidate) => distanceToStopM(candidate, spot) <= SAME_SPOT_M);
  if (!stop) {
    const { lat, lon, alongM } = findLastPass(route, spot, dropM);
    return { boardingPoint: { label: '', lat, lon }, boardM: Math.round(alongM), offM };
  }

  const { place, roadside } = stop;
  const { lat, lon } = distanceM(place, roadside) <= SAME_SPOT_M ? place : roadside;
  return { boardingPoint: { ...place, lat, lon }, boardM: Math.round(roadside.alongM), offM };
}

/** A car that comes back past a spot is boarded then, which spares the passenger its side trip. */
function findLastPass(route: StoppableLine, spot: LinePoint, dropM: number): LinePoint {
  const again = locateStoppable(route, spot, { fromM: spot.alongM + SIDE_TRIP_M, toM: dropM });
  return again && again.offM <= SAME_SPOT_M && again.alongM < dropM ? again : spot;
}
