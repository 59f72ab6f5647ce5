import type { Quote, VehicleClass } from '@humraah/contract';

import { t } from '../../i18n';
import { formatDuration } from '../../i18n/format';

export const PASSENGER_SEATS: Record<VehicleClass, number> = { mini: 4, sedan: 4, suv: 6 };

/** "4 seats · 3 min away". For a later trip, who is near now says nothing. */
export function describeClass(
  { vehicleClass, nearestDriver }: Quote['fares'][number],
  isForLater = false,
): string {
  const seats = t('common.seats', { count: PASSENGER_SEATS[vehicleClass] });
  if (isForLater) return seats;
  const wait = nearestDriver
    ? t('taxi.quote.away', { duration: formatDuration(nearestDriver.etaS) })
    : t('taxi.quote.noneNear');
  return `${seats} · ${wait}`;
}
