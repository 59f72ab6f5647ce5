import type { Quote, VehicleClass } from '@humraah/contract';

import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';

export const PASSENGER_SEATS: Record<VehicleClass, number> = { mini: 4, sedan: 4, suv: 6 };

/** A bag is a suitcase of the size that airlines check in. */
const BAGS: Record<VehicleClass, number> = { mini: 2, sedan: 3, suv: 4 };

type ClassFare = Quote['fares'][number];

/** Returns text such as "4 seats · 3 min away". */
export function describeClass(fare: ClassFare, hidesWait = false, showsBags = false): string {
  const facts = [
    describeCapacity(fare),
    showsBags && describeBags(fare),
    !hidesWait && describeWait(fare),
  ];
  return facts.filter(Boolean).join(' · ');
}

export function describeCapacity({ vehicleClass }: ClassFare): string {
  return t('common.seats', { count: PASSENGER_SEATS[vehicleClass] });
}

export function describeBags({ vehicleClass }: ClassFare): string {
  return t('taxiOptions.bags', { count: BAGS[vehicleClass] });
}

export function describeWait({ nearestDriver }: ClassFare): string {
  if (!nearestDriver) return t('taxi.quote.noneNear');
  return t('taxi.quote.away', { duration: formatDuration(nearestDriver.etaS) });
}
