import {
  distanceM,
  type Booking,
  type CarpoolRide,
  type LatLon,
  type Place,
} from '@humraah/contract';

import { t } from '@/i18n';

/** A host's ride is always shown together with its bookings. */
export interface RideWithBookings {
  ride: CarpoolRide;
  /** The list includes bookings that have ended. */
  bookings: Booking[];
}

/** A stop's pin can lie this far from the road where the car halts for it. */
export const PIN_TO_ROAD_M = 500;

/** A boarding point at a stop has the stop's name, but may lie on the road beside its pin. */
export function boardsAt({ boardingPoint }: Booking, stop: Place | undefined): boolean {
  return boardingPoint.label === stop?.label && distanceM(boardingPoint, stop) <= PIN_TO_ROAD_M;
}

/** Lists the booked or requested boarding points that lie between the ride's stops. */
export function listBoardingPoints({ ride, bookings }: RideWithBookings): LatLon[] {
  return bookings
    .filter((booking) => !booking.reason && !boardsAt(booking, ride.stops[booking.pickupIdx]))
    .map(({ boardingPoint }) => boardingPoint);
}

const SHOWN_REASONS = ['not_picked_up', 'never_came', 'host_late', 'did_not_ride'] as const;

/** Says whether a passenger was carried or left behind, or returns null while that is undecided. */
export function describeOutcome({ reason, verdict }: Booking): string | null {
  const outcome = SHOWN_REASONS.find((shown) => shown === reason) ?? verdict;
  return outcome ? t(`hosting.outcome.${outcome}`) : null;
}

/** Tells whether the booking ended because the whole ride was cancelled. */
export function wasCalledOff({ reason }: Booking): boolean {
  return reason === 'host_cancelled' || reason === 'ride_not_started';
}
