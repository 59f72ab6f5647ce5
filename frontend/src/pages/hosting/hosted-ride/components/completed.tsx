import { formatRupees } from '@humraah/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { refreshCarpool } from '@/api/carpool';
import { AnnouncedText, DetailRow, IconTile, Outcome, Screen, Text, Ticket } from '@/components';
import { hasSeats, sumPaid, sumToCollect } from '@/features/hosting/bookings';
import { SafetyAfterTrip } from '@/features/sos/safety-after-trip';
import { RatingCard, ReportsSection } from '@/features/trips';
import { t } from '@/i18n';
import { formatFullDate } from '@/i18n/format';
import type { RideWithBookings } from '../ride-with-bookings';
import type { StatusViewProps } from '../use-hosted-ride';
import { EarningsLines } from './earnings-lines';
import { HeldNotice } from './held-notice';
import { OfferAgainButton } from './offer-again-button';
import { OpenPayments } from './open-payments';
import { RideCard } from './ride-card';

export function Completed({ ride, bookings, onOpenPassenger }: StatusViewProps): ReactElement {
  const rode = bookings.filter(hasSeats);
  return (
    <Screen
      title={t('hosting.ride.title')}
      onRefresh={refreshCarpool}
      footer={<OfferAgainButton rideId={ride.id} variant="tonal" />}
    >
      <SafetyAfterTrip tripRef={ride.id} endedAt={ride.endedAt} vehicle={ride.vehicle} />
      <OpenPayments bookings={bookings} />
      <HeldNotice bookings={rode} />
      {rode.length > 0 ? (
        <EarningsTicket ride={ride} bookings={rode} />
      ) : (
        <Outcome
          icon={Check}
          tone="brand"
          title={t('hosting.complete.done')}
          message={t('hosting.complete.alone')}
        />
      )}
      {rode.map(({ id }) => (
        <RatingCard key={id} tripRef={id} />
      ))}
      <RideCard ride={ride} bookings={bookings} onOpenPassenger={onOpenPassenger} />
      <ReportsSection tripRef={ride.id} />
    </Screen>
  );
}

function EarningsTicket({ ride, bookings }: RideWithBookings): ReactElement {
  const earningsPaise = ride.hosting?.earningsPaise ?? 0;
  const { directPaise } = sumPaid(bookings);
  const toCollectPaise = sumToCollect(...bookings);
  // All commission falls on the wallet, so this is below zero when everyone paid the host directly.
  const walletPaise = earningsPaise - directPaise - toCollectPaise;
  const parts = [
    {
      label: t(walletPaise > 0 ? 'hosting.earnings.toWallet' : 'hosting.earnings.fromWallet'),
      amountPaise: walletPaise,
    },
    { label: t('hosting.earnings.direct'), amountPaise: directPaise },
    { label: t('hosting.earnings.toCollect'), amountPaise: toCollectPaise },
  ].filter(({ amountPaise }) => amountPaise !== 0);

  return (
    <Ticket
      head={
        <>
          <IconTile icon={Check} tone="brand" size={48} round solid />
          <AnnouncedText role="heading" variant="section">
            {t('hosting.complete.done')}
          </AnnouncedText>
          <Text variant="display">{formatRupees(earningsPaise)}</Text>
          <Text variant="caption">{formatFullDate(ride.departAt)}</Text>
        </>
      }
    >
      <EarningsLines ride={ride} />
      {parts.map(({ label, amountPaise }) => (
        <DetailRow key={label} label={label} value={formatRupees(amountPaise)} />
      ))}
    </Ticket>
  );
}
