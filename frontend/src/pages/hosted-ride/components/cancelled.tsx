import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import { refreshQueries } from '../../../api/query-client';
import { Outcome, Screen } from '../../../components';
import { ReportsSection } from '../../../components/trips';
import { t } from '../../../i18n';
import { wasCalledOff, type Hosted } from '../hosted';
import { OfferAgainButton } from './offer-again-button';
import { OpenPayments } from './open-payments';
import { usePassengerSheet } from './passenger-sheet';
import { RideCard } from './ride-card';

export function Cancelled({ ride, bookings }: Hosted): ReactElement {
  const passengerSheet = usePassengerSheet({ ride, bookings });
  const { by = 'host', reason } = ride.cancellation ?? {};
  const outcome = t(
    bookings.some(wasCalledOff) ? 'hosting.cancelled.told' : 'hosting.cancelled.nobody',
  );
  return (
    <Screen
      title={t('hosting.ride.title')}
      onRefresh={refreshQueries}
      footer={<OfferAgainButton rideId={ride.id} variant="tonal" />}
    >
      <Outcome
        icon={CircleX}
        tone="danger"
        title={t(`hosting.cancelled.by.${by}`)}
        message={reason ? `“${reason}”\n${outcome}` : outcome}
      />
      <OpenPayments bookings={bookings} />
      <RideCard ride={ride} bookings={bookings} onOpenPassenger={passengerSheet.open} />
      <ReportsSection tripRef={ride.id} />
      {passengerSheet.sheet}
    </Screen>
  );
}
