import { distanceM, sliceLine, type Eta, type LatLon } from '@humraah/contract';
import type { Context } from '../../context';
import type { Drive } from '../../dao/tracked-trip-dao';
import type { Fix } from '../../dao/ping-dao';
import { secondsAt } from '../../map/timeline';
import type { Plan, Waypoint } from './planned-route';
import { findWay, type Way } from './live-route';
import { isAhead, presumeProgress } from './waypoints';

/** From a car to the route that it is off: 20 km/h. */
const LANE_S_PER_M = 0.18;
/** A car this near a passenger's boarding point has yet to leave with them. */
const BOARDING_M = 150;

interface Sighting {
  drive: Drive;
  plan: Plan;
  way: Way;
  car: Fix;
}

/** The part of a trip that one traveller still has before them. */
interface Outlook {
  /** Absent once they are on board. */
  boarding?: Waypoint;
  stops: Waypoint[];
}

export async function sightCar(
  ctx: Context,
  stored: Drive,
  plan: Plan,
  car: Fix,
): Promise<Sighting> {
  const drive = presumeProgress(plan, stored, car);
  return { drive, plan, car, way: await findWay(ctx, drive, plan, car) };
}

export function estimateArrival(sighting: Sighting, userId: string): Eta {
  const { boarding, stops } = outlookOf(sighting, userId);
  const next = boarding ?? stops[0];
  const stopOrDropOff = stops.length > 1 ? 'stop' : 'dropoff';
  return {
    tripId: sighting.drive.tripId,
    target: boarding ? 'pickup' : stopOrDropOff,
    ...measureTo(sighting, next),
    stops: stops.map((stop) => ({ stopIdx: stop.stopIdx, etaS: measureTo(sighting, stop).etaS })),
    at: new Date(sighting.car.atMs).toISOString(),
  };
}

/** From the car to where this traveller boards or, once they have, to where they leave. */
export function traceWayAhead(sighting: Sighting, userId: string): LatLon[] {
  const { drive, plan, way } = sighting;
  const { boarding, stops } = outlookOf(sighting, userId);
  const end = boarding && isAhead(boarding, drive) ? boarding : stops.at(-1);
  if (!end) return [];
  return [
    ...sliceLine(way.line, way.position.alongM, way.toM),
    ...sliceLine(plan.line, way.target.alongM, end.alongM),
  ];
}

function outlookOf({ drive, plan, car }: Sighting, userId: string): Outlook {
  const seat = plan.seats.get(userId);
  const boarding = seat?.boarding ?? plan.stops[0] ?? plan.destination;
  const dropIdx = seat?.dropIdx ?? plan.destination.stopIdx;
  const stops = plan.stops
    .slice(boarding.stopIdx, dropIdx + 1)
    .filter((stop) => isAhead(stop, drive));

  const isBoardingNow =
    seat !== undefined &&
    drive.passedM <= boarding.alongM + BOARDING_M &&
    distanceM(car, boarding.place) <= BOARDING_M;
  return isAhead(boarding, drive) || isBoardingNow ? { boarding, stops } : { stops };
}

/** By the car's way to its next waypoint, and by the planned route from there. */
function measureTo(
  { drive, plan, way }: Sighting,
  waypoint: Waypoint | undefined,
): Pick<Eta, 'etaS' | 'distanceM'> {
  if (!waypoint || !isAhead(waypoint, drive)) return { etaS: 0, distanceM: 0 };
  const { position, target } = way;
  const wayS = secondsAt(way.timeline, way.toM) - secondsAt(way.timeline, position.alongM);
  const planS = secondsAt(plan.timeline, waypoint.alongM) - secondsAt(plan.timeline, target.alongM);
  const [wayM, planM] = [way.toM - position.alongM, waypoint.alongM - target.alongM];
  return {
    etaS: Math.round(position.offM * LANE_S_PER_M + wayS + planS),
    distanceM: Math.round(position.offM + wayM + planM),
  };
}
