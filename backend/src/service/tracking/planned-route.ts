import { decodePolyline, locateOnLine, type RideMatch, type RouteLine } from '@humraah/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { listLiveBookings } from '../../dao/booking-dao';
import type { Db } from '../../dao/db';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import { findRide, type Course } from '../../dao/ride-dao';
import { findTaxiTrip } from '../../dao/taxi-trip-dao';
import type { Timeline } from '../../map/timeline';
import { Refusal } from '../../refusal/refusal';
import { lineOf, toCourse } from '../../map/course';
import { requireTrip } from '../taxi/trip-access';
import { toStopPoints, type StopPoint } from './stop-point';

/** Bounds each cache of routes by their number, and by their points at about 100 bytes each. */
export const ROUTE_CACHE_LIMITS = { max: 20_000, maxSize: 1_000_000 };

/** Somewhere that the car must call: a stop, or a boarding point between two stops. */
export interface Waypoint extends StopPoint {
  alongM: number;
  /** For a boarding point, the stop that follows it. */
  stopIdx: number;
  /** Who boards here, if it is not a stop. */
  passengerId?: string;
}

/** What cannot change while a trip is driven. */
export interface PlannedRoute {
  line: RouteLine;
  timeline: Timeline;
  origin: Waypoint;
  destination: Waypoint;
  stops: Waypoint[];
  /** Stops and boarding points, in the order that they are passed. */
  waypoints: Waypoint[];
  /** By passenger. Anyone else travels from the first stop to the last. */
  passengers: Map<string, { boarding: Waypoint; dropIdx: number }>;
}

const plans = new LRUCache<string, PlannedRoute, { db: Db; trip: TrackedTrip }>({
  ...ROUTE_CACHE_LIMITS,
  sizeCalculation: ({ line }) => line.length,
  ignoreFetchAbort: true,
  fetchMethod: (_tripId, _stale, { context }) => loadPlan(context.db, context.trip),
});

export function getPlannedRoute({ db }: Context, trip: TrackedTrip): Promise<PlannedRoute> {
  return plans.forceFetch(trip.tripId, { context: { db, trip } });
}

async function loadPlan(db: Db, { kind, tripId }: TrackedTrip): Promise<PlannedRoute> {
  if (kind === 'taxi') {
    const { stops, polyline, legs, timeline } = requireTrip(await findTaxiTrip(db, tripId));
    const course = toCourse({ points: decodePolyline(polyline), legs, timeline });
    return toPlannedRoute(toStopPoints({ stops, legs }), course, []);
  }
  const [ride, bookings] = await Promise.all([findRide(db, tripId), listLiveBookings(db, tripId)]);
  if (!ride) throw new Refusal('not_found');
  const stops = ride.stops.map((place) => ({ place }));
  return toPlannedRoute(stops, ride.course, bookings);
}

function toPlannedRoute(
  stopPoints: StopPoint[],
  course: Course,
  bookings: { passengerId: string; match: RideMatch }[],
): PlannedRoute {
  const line = lineOf(course);
  const stops = stopPoints.map((stop, stopIdx): Waypoint => {
    return { ...stop, stopIdx, alongM: course.stopsAlongM[stopIdx] ?? 0 };
  });

  function stopAt(stopIdx: number): Waypoint {
    const stop = stops.at(stopIdx);
    if (!stop) throw new Error(`The trip has no stop ${stopIdx}`);
    return stop;
  }

  function findBoarding(passengerId: string, { boardingPoint, pickupIdx }: RideMatch): Waypoint {
    const [before, after] = [stopAt(pickupIdx), stopAt(pickupIdx + 1)];
    const { lat, lon } = boardingPoint;
    if (lat === before.place.lat && lon === before.place.lon) return before;
    const leg = { fromM: before.alongM, toM: after.alongM };
    const alongM = Math.round(locateOnLine(line, boardingPoint, leg).alongM);
    return { place: boardingPoint, alongM, stopIdx: after.stopIdx, passengerId };
  }

  const passengers: PlannedRoute['passengers'] = new Map();
  const waypoints = new Set(stops);
  for (const { passengerId, match } of bookings) {
    const boarding = findBoarding(passengerId, match);
    passengers.set(passengerId, { boarding, dropIdx: match.dropIdx });
    waypoints.add(boarding);
  }

  return {
    line,
    timeline: course.timeline,
    origin: stopAt(0),
    destination: stopAt(-1),
    stops,
    waypoints: [...waypoints].sort((a, b) => a.alongM - b.alongM),
    passengers,
  };
}
