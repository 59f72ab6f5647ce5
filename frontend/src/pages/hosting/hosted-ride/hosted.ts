import type { Booking, CarpoolRide, LatLon } from '@humraah/contract';

import { t } from '@/i18n';

/** A ride as its host has it. */
export interface Hosted {
  ride: CarpoolRide;
  /** Every booking that it ever had, the ended ones too. */
  bookings: Booking[];
}

export function boardsAt({ boardingPoint }: Booking, place: LatLon | undefined): boolean {
  return isSamePoint(boardingPoint, place);
}

/** Where people get in, or ask to, between the ride's stops. */
export function listBoardingPoints({ ride, bookings }: Hosted): LatLon[] {
  return bookings
    .filter((booking) => !booking.reason && !boardsAt(booking, ride.stops[booking.pickupIdx]))
    .map(({ boardingPoint }) => boardingPoint);
}

export function isSamePoint(a: LatLon, b: LatLon | undefined): boolean {
  return a.lat === b?.lat && a.lon === b.lon;
}

const SHOWN_REASONS = ['not_picked_up', 'never_came', 'host_late', 'did_not_ride'] as const;

/** What became of one passenger on the road, if anything has yet. */
export function describeOutcome({ reason, verdict }: Booking): string | null {
  const outcome = SHOWN_REASONS.find((shown) => shown === reason) ?? verdict;
  return outcome ? t(`hosting.outcome.${outcome}`) : null;
}

/** It ended because the whole ride was cancelled. */
export function wasCalledOff({ reason }: Booking): boolean {
  return reason === 'host_cancelled' || reason === 'ride_not_started';
}
