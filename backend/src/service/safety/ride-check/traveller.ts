import type { TripLink } from '@humraah/contract';
import type { TrackedTrip } from '../../../dao/tracked-trip-dao';
import type { PlannedRoute } from '../../tracking/planned-route';
import { nextWaypoint } from '../../tracking/waypoints';
import type { Journey, JourneyEnd } from './judge-journey';

/** A traveller is a taxi's rider, or a passenger of a ride that has started. */
export interface Traveller {
  userId: string;
  trip: TripLink;
  dropOffLabel: string;
  isBetweenCities: boolean;
  trace: Journey['trace'];
  /** This is set until the traveller has arrived or their trip has ended. */
  journey?: Journey;
  end?: JourneyEnd;
  /** This is set while the trace has yet to show whether they could be in the car. */
  lookAgainAtMs?: number;
}

/** Describes the route as it stands now, since a trip's stops can change while it is driven. */
export function describeRoute(
  planned: PlannedRoute,
  tracked: TrackedTrip,
  userId: string,
): Pick<Journey, 'line' | 'stops' | 'lastStop' | 'nextStop' | 'ownStop'> {
  const next = nextWaypoint(planned, tracked);
  const passenger = planned.passengers.get(userId);
  return {
    line: planned.line,
    stops: planned.waypoints,
    lastStop: planned.stops[next.stopIdx - 1] ?? planned.origin,
    nextStop: next,
    ownStop: passenger && planned.stops[passenger.dropIdx],
  };
}
