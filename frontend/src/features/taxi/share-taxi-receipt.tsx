import { listCarriedOver, type TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { listReceiptLines } from './fare-lines';
import { listTravelledStops } from './travelled-stops';
import { nameOf } from '@/features/trips/names';
import { ShareReceiptButton } from '@/features/trips/share-receipt-button';

/** Draws the button that shares a taxi receipt, once the trip has a bill. */
export function ShareTaxiReceipt({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const { id, bill, startedAt, payments, driver, vehicle } = trip;
  if (!bill || !startedAt) return null;

  const lines = listReceiptLines(trip, bill).map(({ label, caption, amountPaise }) => ({
    label: caption ? `${label}, ${caption}` : label,
    amountPaise,
  }));
  const carriedOver = listCarriedOver(id, payments);

  return (
    <ShareReceiptButton
      receipt={{
        id,
        at: startedAt,
        stops: listTravelledStops(trip),
        lines,
        totalPaise: bill.totalPaise,
        payments: payments.filter((payment) => !carriedOver.includes(payment)),
        driverName: driver ? nameOf(driver) : undefined,
        vehicle,
      }}
    />
  );
}
