import { formatRupees, type CarpoolRide, type Place, type RideMatch } from '@humraah/contract';

import type { Journey } from '@/api/carpool';
import { t } from '@/i18n';
import { formatDistance, formatTime } from '@/i18n/format';

/** A walk shorter than this is not worth telling. */
const NO_WALK_M = 50;

/** A passenger's own part of a ride: where they board, the stops they pass, and where they leave. */
export function stopsOfLeg({ stops }: CarpoolRide, leg: RideMatch): Place[] {
  return [leg.boardingPoint, ...stops.slice(leg.pickupIdx + 1, leg.dropIdx + 1)];
}

export function describeBoarding({ toBoardingM }: RideMatch): string {
  if (toBoardingM < NO_WALK_M) return t('carpool.leg.atPickup');
  return t('carpool.leg.fromPickup', { distance: formatDistance(toBoardingM) });
}

export function describeLeaving({ fromDropM }: RideMatch): string | undefined {
  if (fromDropM < NO_WALK_M) return undefined;
  return t('carpool.leg.fromDestination', { distance: formatDistance(fromDropM) });
}

export function describeJourney({ origin, destination }: Journey): string {
  return t('carpool.route', { from: origin.label, to: destination.label });
}

/** Where and when the car sets off, for a passenger who joins it on the way. */
export function describeDeparture({ stops, departAt }: CarpoolRide, leg: RideMatch): string | null {
  if (formatTime(leg.boardAt) === formatTime(departAt)) return null;
  return t('carpool.leg.startsFrom', { place: stops[0]?.label ?? '', time: formatTime(departAt) });
}

/** "2 seats × ₹300" */
export function describeSeats(seats: number, pricePerSeatPaise: number): string {
  return t('carpool.seatsAtPrice', { count: seats, price: formatRupees(pricePerSeatPaise) });
}

/** What the car does before and after the passenger's part. Empty when they ride all of it. */
export function describeRestOfRide(ride: CarpoolRide, leg: RideMatch): string {
  const end = ride.stops.slice(leg.dropIdx + 1).at(-1);
  const onward = end && t('carpool.leg.continuesTo', { place: end.label });
  return [describeDeparture(ride, leg), onward].filter(Boolean).join(' ');
}
