import { formatRupees, type CarpoolRide, type Place, type RideMatch } from '@humraah/contract';

import type { Journey } from '@/api/carpool';
import { t } from '@/i18n';
import { formatDistance, formatTime } from '@/i18n/format';
import { formatTimeOn } from './format-time-on';

/** A walk shorter than this is not mentioned. */
const NO_WALK_M = 50;

/** Lists a passenger's boarding point, the stops that they pass and their drop-off stop. */
export function stopsOfMatch({ stops }: CarpoolRide, match: RideMatch): Place[] {
  return [match.boardingPoint, ...stops.slice(match.pickupIdx + 1, match.dropIdx + 1)];
}

export function describeBoarding({ toBoardingM }: RideMatch): string {
  if (toBoardingM < NO_WALK_M) return t('carpool.match.atPickup');
  return t('carpool.match.fromPickup', { distance: formatDistance(toBoardingM) });
}

export function describeLeaving({ fromDropM }: RideMatch): string | undefined {
  if (fromDropM < NO_WALK_M) return undefined;
  return t('carpool.match.fromDestination', { distance: formatDistance(fromDropM) });
}

export function describeJourney({ origin, destination }: Journey): string {
  return t('carpool.route', { from: origin.label, to: destination.label });
}

/** Says where and when the car sets off, for a passenger who joins it on the way. */
export function describeDeparture(
  { stops, departAt }: CarpoolRide,
  match: RideMatch,
): string | null {
  if (formatTime(match.boardAt) === formatTime(departAt)) return null;
  const time = formatTimeOn(match.boardAt, departAt);
  return t('carpool.match.startsFrom', { place: stops[0]?.label ?? '', time });
}

/** Returns text such as "2 seats × ₹300". */
export function describeSeats(seats: number, pricePerSeatPaise: number): string {
  return t('carpool.seatsAtPrice', { count: seats, price: formatRupees(pricePerSeatPaise) });
}

/**
 * Says where the car goes before and after the passenger's part. It is empty when they ride all the
 * way.
 */
export function describeRestOfRide(ride: CarpoolRide, match: RideMatch): string {
  const end = ride.stops.slice(match.dropIdx + 1).at(-1);
  const onward = end && t('carpool.match.continuesTo', { place: end.label });
  return [describeDeparture(ride, match), onward].filter(Boolean).join(' ');
}
