import { translateCancelReason } from '@humraah/contract';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import { refreshCarpool } from '@/api/carpool';
import { Card, Outcome, Screen } from '@/components';
import { hasSeats } from '@/features/hosting/bookings';
import { SafetyAfterTrip } from '@/features/sos/safety-after-trip';
import { RatingCard, ReportsSection } from '@/features/trips';
import { getLanguage, t } from '@/i18n';
import { wasCalledOff } from '../ride-with-bookings';
import type { StatusViewProps } from '../use-hosted-ride';
import { EarningsLines } from './earnings-lines';
import { OfferAgainButton } from './offer-again-button';
import { OpenPayments } from './open-payments';
import { RideCard } from './ride-card';

export function Cancelled({ ride, bookings, onOpenPassenger }: StatusViewProps): ReactElement {
  const { by = 'host', reason } = ride.cancellation ?? {};
  const carried = bookings.filter(hasSeats);
  const nobodyLeft = carried.length > 0 ? 'allCarried' : 'nobody';
  const outcome = t(`hosting.cancelled.${bookings.some(wasCalledOff) ? 'told' : nobodyLeft}`);
  return (
    <Screen
      title={t('hosting.ride.title')}
      onRefresh={refreshCarpool}
      footer={<OfferAgainButton rideId={ride.id} variant="tonal" />}
    >
      <Outcome
        icon={CircleX}
        tone="danger"
        title={t(`hosting.cancelled.by.${by}`)}
        message={reason ? `“${translateCancelReason(reason, getLanguage())}”\n${outcome}` : outcome}
      />
      <SafetyAfterTrip tripRef={ride.id} endedAt={ride.endedAt} vehicle={ride.vehicle} />
      <OpenPayments bookings={bookings} />
      {carried.length > 0 && (
        <Card>
          <EarningsLines ride={ride} />
        </Card>
      )}
      {carried.map(({ id }) => (
        <RatingCard key={id} tripRef={id} />
      ))}
      <RideCard ride={ride} bookings={bookings} onOpenPassenger={onOpenPassenger} />
      <ReportsSection tripRef={ride.id} />
    </Screen>
  );
}
