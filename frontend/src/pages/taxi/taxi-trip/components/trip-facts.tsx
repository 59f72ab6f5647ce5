import type { TaxiTrip } from '@humraah/contract';
import type { ReactElement, ReactNode } from 'react';

import { Column, DetailRow, Divider } from '@/components';
import { FareLines } from '@/features/taxi/fare-lines';
import { TripRail } from '@/features/taxi/trip-rail';
import { t } from '@/i18n';

interface TripFactsProps {
  trip: TaxiTrip;
  rail?: ReactNode;
}

/** Lists what was booked and what it costs. */
export function TripFacts({ trip, rail = <TripRail trip={trip} /> }: TripFactsProps): ReactElement {
  const isOpen = trip.endedAt === null;
  return (
    <Column gap="md">
      {rail}
      <Divider />
      <DetailRow label={t('taxi.trip.car')} value={t(`common.vehicleClass.${trip.vehicleClass}`)} />
      {trip.womanDriver && (
        <DetailRow label={t('companions.women.driver')} value={t('companions.women.asked')} />
      )}
      {isOpen && trip.pickupNote !== '' && (
        <DetailRow label={t('taxi.note.title')} value={trip.pickupNote} />
      )}
      {isOpen && (
        <DetailRow
          label={t('taxi.trip.payment')}
          value={t(`common.paymentMethod.${trip.paymentMethod}`)}
        />
      )}
      <FareLines trip={trip} />
    </Column>
  );
}
