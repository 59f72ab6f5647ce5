import {
  decodePolyline,
  hasReachedDrop,
  locateOnLine,
  sliceLine,
  type LatLon,
  type Place,
  type RouteLine,
  type TaxiStatus,
  type TripLink,
} from '@humraah/contract';
import { findBooking } from '../../dao/booking-dao';
import type { Db } from '../../dao/db';
import { findRide, type RideRow } from '../../dao/ride-dao';
import { findTaxiTrip } from '../../dao/taxi-trip-dao';
import { lineOf } from '../../map/course';

/** The share page describes a taxi trip, a booking and a ride in this one shape. */
export interface SharedJourney {
  stage: 'planned' | 'searching' | 'coming' | 'carpool_coming' | 'at_pickup' | 'under_way';
  startsAt: Date;
  stops: Place[];
  route: readonly LatLon[];
}

interface DrivenJourney extends SharedJourney {
  /** The car's pings are stored under this id. */
  drivenId: string;
  vehicleId: string | null;
}

const TAXI_STAGES: Partial<Record<TaxiStatus, SharedJourney['stage']>> = {
  scheduled: 'planned',
  requested: 'searching',
  assigned: 'coming',
  arriving: 'at_pickup',
  in_progress: 'under_way',
};

export async function findJourney(
  db: Db,
  { kind, id }: TripLink,
): Promise<DrivenJourney | undefined> {
  if (kind === 'taxi') return findTaxiJourney(db, id);
  if (kind === 'booking') return findBookedJourney(db, id);
  const ride = await findRide(db, id);
  return ride && toRideJourney(ride);
}

async function findTaxiJourney(db: Db, id: string): Promise<DrivenJourney | undefined> {
  const trip = await findTaxiTrip(db, id);
  // A driver can tap "I've arrived" from afar, so only the car's position puts it at the pickup.
  const isStillComing = trip?.status === 'arriving' && !trip.waitingSince;
  const stage = isStillComing ? 'coming' : trip && TAXI_STAGES[trip.status];
  if (!trip || !stage) return undefined;
  const { startsAt, stops, vehicleId } = trip;
  return { stage, startsAt, stops, route: decodePolyline(trip.polyline), drivenId: id, vehicleId };
}

/** Finds a passenger's own part of a ride, which is over once the car has passed their stop. */
async function findBookedJourney(db: Db, id: string): Promise<DrivenJourney | undefined> {
  const booking = await findBooking(db, id);
  const ride = booking && (await findRide(db, booking.rideId));
  if (!booking || !ride || hasReachedDrop(ride, booking.match)) return undefined;

  const { boardingPoint, boardAt, pickupIdx, dropIdx } = booking.match;
  const whole = toRideJourney(ride);
  const line = whole.route;
  const [fromM = 0, toM = 0] = [pickupIdx, dropIdx].map((idx) => ride.course.stopsAlongM[idx]);
  return {
    ...whole,
    startsAt: new Date(boardAt),
    stops: [boardingPoint, ...ride.stops.slice(pickupIdx + 1, dropIdx + 1)],
    route: sliceLine(line, locateOnLine(line, boardingPoint, { fromM, toM }).alongM, toM),
  };
}

function toRideJourney(ride: RideRow): DrivenJourney & { route: RouteLine } {
  return {
    stage: ride.startedAt ? 'under_way' : 'planned',
    startsAt: ride.departAt,
    stops: ride.stops,
    route: lineOf(ride.course),
    drivenId: ride.id,
    vehicleId: ride.vehicleId,
  };
}
