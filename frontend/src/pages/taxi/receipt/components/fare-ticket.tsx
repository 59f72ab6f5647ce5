import { formatPlate, formatRupees, type TaxiTrip } from '@humraah/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { AnnouncedText, Column, Divider, IconTile, Text, Ticket } from '@/components';
import { FareLines } from '@/features/taxi/fare-lines';
import { TripRail } from '@/features/taxi/trip-rail';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { formatFullDate, formatTime } from '@/i18n/format';

export function FareTicket({ trip }: { trip: TaxiTrip }): ReactElement {
  const { bill, driver, vehicle, startedAt, endedAt } = trip;
  const isPaid = trip.payments.every(
    ({ status, remedy }) => status === 'succeeded' || remedy === 'corrected',
  );
  return (
    <Ticket
      head={
        <>
          <IconTile icon={Check} tone="brand" size={48} round solid={isPaid} />
          <AnnouncedText role="heading" variant="section" align="center">
            {t(isPaid ? 'taxi.receipt.paid' : 'taxi.receipt.complete')}
          </AnnouncedText>
          {bill && <Text variant="display">{formatRupees(bill.totalPaise)}</Text>}
          <Column>
            {startedAt && endedAt ? (
              <Text variant="caption" align="center">
                {`${formatFullDate(startedAt)}, ${formatTime(startedAt)} – ${formatTime(endedAt)}`}
              </Text>
            ) : null}
            {driver && vehicle && (
              <Text variant="caption" align="center">
                {`${nameOf(driver)} · ${formatPlate(vehicle.plate)}`}
              </Text>
            )}
          </Column>
        </>
      }
    >
      <TripRail trip={trip} />
      <Divider />
      <FareLines trip={trip} />
    </Ticket>
  );
}
