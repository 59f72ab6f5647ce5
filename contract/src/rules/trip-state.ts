import type { BookingReason, RideStatus } from '../schemas/carpool';
import type { TaxiStatus } from '../schemas/taxi';

/** A taxi trip is live from the start of its search to the end of the ride. */
export function isLive(trip: { status: TaxiStatus; endedAt: Date | string | null }): boolean {
  return trip.status !== 'scheduled' && !trip.endedAt;
}

/** A carpool ride is on offer until it starts or is cancelled, even with no seat left. */
export function isOnOffer({ status }: { status: RideStatus }): boolean {
  return status === 'open' || status === 'full';
}

/** Tells whether a taxi trip or a ride has a stop to make before its last. */
export function hasStopsLeft(trip: { nextStopIdx: number; stops: unknown[] }): boolean {
  return trip.nextStopIdx < trip.stops.length - 1;
}

export function wasEndedByPassenger(reason: BookingReason): boolean {
  return reason === 'passenger_cancelled' || reason === 'host_late' || reason === 'did_not_ride';
}

/** Tells whether a ride has reached the stop where a passenger gets out. */
export function hasReachedDrop(ride: { nextStopIdx: number }, seat: { dropIdx: number }): boolean {
  return ride.nextStopIdx > seat.dropIdx;
}
