import type { TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { listFareParts } from '../taxi/fare-lines';
import { listTravelledStops } from '../taxi/travelled-stops';
import { nameOf } from './names';
import { ShareReceiptButton } from './share-receipt-button';

/** Draws nothing until the trip has a bill. */
export function ShareTaxiReceipt({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const { id, bill, startedAt, payments, driver, vehicle } = trip;
  if (!bill || !startedAt) return null;

  const lines = listFareParts(trip, bill);
  if (bill.duesPaise > 0) lines.push({ label: t('taxi.fare.dues'), amountPaise: bill.duesPaise });

  return (
    <ShareReceiptButton
      receipt={{
        id,
        at: startedAt,
        stops: listTravelledStops(trip),
        lines,
        totalPaise: bill.totalPaise,
        payments,
        driverName: driver ? nameOf(driver) : undefined,
        vehicle,
      }}
    />
  );
}
