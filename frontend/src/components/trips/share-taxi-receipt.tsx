import type { TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { formatDistance, formatDuration } from '../../i18n/format';
import { nameOf } from './names';
import { ShareReceiptButton } from './share-receipt-button';

/** Draws nothing until the trip has a bill. */
export function ShareTaxiReceipt({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const { id, bill, startedAt, stops, payments, driver, vehicle } = trip;
  if (!bill || !startedAt) return null;

  const distance = formatDistance(trip.trackedDistanceM ?? trip.distanceM);
  const duration = formatDuration(trip.trackedDurationS ?? trip.durationS);
  const lines = [
    { label: t('taxi.fare.base'), amountPaise: bill.basePaise },
    { label: t('taxi.fare.distance', { distance }), amountPaise: bill.distancePaise },
    { label: t('taxi.fare.time', { duration }), amountPaise: bill.timePaise },
    { label: t('taxi.fare.rounding'), amountPaise: bill.roundingPaise },
    { label: t('taxi.fare.dues'), amountPaise: bill.duesPaise },
  ].filter(({ amountPaise }) => amountPaise !== 0);

  return (
    <ShareReceiptButton
      receipt={{
        id,
        at: startedAt,
        stops,
        lines,
        totalPaise: bill.totalPaise,
        payments,
        driverName: driver ? nameOf(driver) : undefined,
        vehicle,
      }}
    />
  );
}
