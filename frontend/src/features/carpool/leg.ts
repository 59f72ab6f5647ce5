import { formatRupees, type CarpoolRide, type Place, type RideMatch } from '@humraah/contract';

import type { Journey } from '@/api/carpool';
import { t } from '@/i18n';
import { formatDistance, formatTime } from '@/i18n/format';
import { formatTimeOn } from './format-time-on';

/** A walk shorter than this is not mentioned. */
const NO_WALK_M = 50;

/** Lists a passenger's boarding point, the stops that they pass and their drop-off stop. */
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

/** Says where and when the car sets off, for a passenger who joins it on the way. */
export function describeDeparture({ stops, departAt }: CarpoolRide, leg: RideMatch): string | null {
  if (formatTime(leg.boardAt) === formatTime(departAt)) return null;
  const time = formatTimeOn(leg.boardAt, departAt);
  return t('carpool.leg.startsFrom', { place: stops[0]?.label ?? '', time });
}

/** Returns text such as "2 seats × ₹300". */
export function describeSeats(seats: number, pricePerSeatPaise: number): string {
  return t('carpool.seatsAtPrice', { count: seats, price: formatRupees(pricePerSeatPaise) });
}

/**
 * Says where the car goes before and after the passenger's leg. It is empty when they ride all the
 * way.
 */
export function describeRestOfRide(ride: CarpoolRide, leg: RideMatch): string {
  const end = ride.stops.slice(leg.dropIdx + 1).at(-1);
  const onward = end && t('carpool.leg.continuesTo', { place: end.label });
  return [describeDeparture(ride, leg), onward].filter(Boolean).join(' ');
}
