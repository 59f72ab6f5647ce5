import { distanceM, sliceLine, WAITING_WITHIN_M, type Eta, type LatLon } from '@humraah/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Context } from '../../context';
import type { Fix } from '../../dao/ping-dao';
import { findStopReachedAt, type TrackedTrip } from '../../dao/tracked-trip-dao';
import { secondsAt } from '../../map/timeline';
import { findLiveRoute, type LiveRoute } from './live-route';
import type { PlannedRoute, Waypoint } from './planned-route';
import { distanceToStopM } from './stop-point';
import { isAhead, presumeProgress } from './waypoints';

/** A car that is off its route is assumed to get back to it at 20 km/h. */
const OFF_ROUTE_S_PER_M = 0.18;
/** A car this near a passenger's boarding point has yet to leave with them. */
const BOARDING_M = 150;

interface CarPosition {
  trip: TrackedTrip;
  planned: PlannedRoute;
  live: LiveRoute;
  car: Fix;
  /** This much is left of a booked wait at the stop where the car stands. */
  waitLeftS: number;
}

/** These are the stops that one traveller still has ahead of them. */
interface RemainingStops {
  /** This is absent once they are on board. */
  boarding?: Waypoint;
  stops: Waypoint[];
}

export async function locateCar(
  ctx: Context,
  stored: TrackedTrip,
  planned: PlannedRoute,
  car: Fix,
): Promise<CarPosition> {
  const trip = presumeProgress(planned, stored, car);
  const live = await findLiveRoute(ctx, trip, planned, car);
  return { trip, planned, car, live, waitLeftS: await findWaitLeftS(ctx, trip, planned, car) };
}

export function estimateArrival(carPosition: CarPosition, userId: string): Eta {
  const { boarding, stops } = findRemainingStops(carPosition, userId);
  const next = boarding ?? stops[0];
  const stopOrDropOff = stops.length > 1 ? 'stop' : 'dropoff';
  return {
    tripId: carPosition.trip.tripId,
    target: boarding ? 'pickup' : stopOrDropOff,
    ...measureTo(carPosition, next),
    stops: stops.map((stop) => ({
      stopIdx: stop.stopIdx,
      etaS: measureTo(carPosition, stop).etaS,
    })),
    at: new Date(carPosition.car.atMs).toISOString(),
  };
}

/**
 * Returns the line from the car to where this traveller boards or, once they have boarded, to where
 * they get out.
 */
export function traceRouteAhead(carPosition: CarPosition, userId: string): LatLon[] {
  const { trip, planned, live } = carPosition;
  const { boarding, stops } = findRemainingStops(carPosition, userId);
  const end = boarding && isAhead(boarding, trip) ? boarding : stops.at(-1);
  if (!end) return [];
  return [
    ...sliceLine(live.line, live.position.alongM, live.toM),
    ...sliceLine(planned.line, live.target.alongM, end.alongM),
  ];
}

/** Queries the database only while the car is at a stop that has a booked wait. */
async function findWaitLeftS(
  ctx: Context,
  trip: TrackedTrip,
  planned: PlannedRoute,
  car: Fix,
): Promise<number> {
  const stop = planned.stops[trip.nextStopIdx - 1];
  if (!stop?.waitS || distanceToStopM(stop, car) > WAITING_WITHIN_M) return 0;
  const now = ctx.clock.now();
  // The time of a stop that this very ping has reached is not stored yet.
  const reachedAt = (await findStopReachedAt(ctx.db, trip.tripId, stop.stopIdx)) ?? now;
  return Math.max(0, stop.waitS - differenceInSeconds(now, reachedAt));
}

function findRemainingStops({ trip, planned, car }: CarPosition, userId: string): RemainingStops {
  const passenger = planned.passengers.get(userId);
  const boarding = passenger?.boarding ?? planned.stops[0] ?? planned.destination;
  const dropIdx = passenger?.dropIdx ?? planned.destination.stopIdx;
  const stops = planned.stops
    .slice(boarding.stopIdx, dropIdx + 1)
    .filter((stop) => isAhead(stop, trip));

  const isBoardingNow =
    passenger !== undefined &&
    trip.passedM <= boarding.alongM + BOARDING_M &&
    distanceM(car, boarding.place) <= BOARDING_M;
  return isAhead(boarding, trip) || isBoardingNow ? { boarding, stops } : { stops };
}

/** Adds the live route to the next waypoint, the planned route after it, and any wait ahead. */
function measureTo(
  { trip, planned, live, waitLeftS }: CarPosition,
  waypoint: Waypoint | undefined,
): Pick<Eta, 'etaS' | 'distanceM'> {
  if (!waypoint || !isAhead(waypoint, trip)) return { etaS: 0, distanceM: 0 };
  const { position, target } = live;
  const liveS = secondsAt(live.timeline, live.toM) - secondsAt(live.timeline, position.alongM);
  const plannedS =
    secondsAt(planned.timeline, waypoint.alongM) - secondsAt(planned.timeline, target.alongM);
  const waitS = planned.stops
    .slice(trip.nextStopIdx, waypoint.stopIdx)
    .reduce((sumS, stop) => sumS + (stop.waitS ?? 0), waitLeftS);
  const [liveM, plannedM] = [live.toM - position.alongM, waypoint.alongM - target.alongM];
  return {
    etaS: Math.round(position.offM * OFF_ROUTE_S_PER_M + liveS + plannedS + waitS),
    distanceM: Math.round(position.offM + liveM + plannedM),
  };
}
