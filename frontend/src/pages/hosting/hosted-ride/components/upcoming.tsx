import type { Booking, CarpoolRide } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { refreshCarpool } from '@/api/carpool';
import { useRules } from '@/api/config';
import { Button, Card, IconButton, Notice, Screen, SectionTitle } from '@/components';
import { CallConsentQuestion } from '@/features/calls/call-consent-question';
import { BookingRequest } from '@/features/hosting/booking-request';
import { awaitsAnswer } from '@/features/hosting/bookings';
import { CancelRideSheet } from '@/features/hosting/cancel-ride-sheet';
import { RequestGroup } from '@/features/hosting/request-group';
import { StartHint, StartRideButton } from '@/features/hosting/start-ride-button';
import { findGroupOf, useRequestGroups } from '@/features/hosting/use-request-groups';
import { PortraitNeeded } from '@/features/photos/portrait-needed';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { ReportsSection } from '@/features/trips';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import type { StatusViewProps } from '../use-hosted-ride';
import { EarningsLines } from './earnings-lines';
import { OfferAgainButton } from './offer-again-button';
import { RideCard } from './ride-card';
import { SeriesNotice } from './series-notice';
import { TermsCard } from './terms-card';

export function Upcoming({
  ride,
  bookings,
  onEdit,
  onOpenPassenger,
}: StatusViewProps): ReactElement {
  const requests = bookings.filter(awaitsAnswer);

  return (
    <Screen
      title={t('hosting.ride.title')}
      onRefresh={refreshCarpool}
      actions={<IconButton icon={Pencil} label={t('hosting.edit.title')} onPress={onEdit} />}
      footer={
        <>
          <OfflineReason words="hosting.offline" />
          <StartHint ride={ride} />
          <StartRideButton ride={ride} />
        </>
      }
    >
      <LateNotice departAt={ride.departAt} />
      {requests.length > 0 && <Requests requests={requests} />}
      <RideCard ride={ride} bookings={bookings} onOpenPassenger={onOpenPassenger} />
      {ride.seriesId ? <SeriesNotice seriesId={ride.seriesId} /> : null}
      <CallConsentQuestion caller="passenger" />
      <PortraitNeeded />
      {ride.hosting?.grossPaise ? (
        <Card>
          <EarningsLines ride={ride} />
        </Card>
      ) : null}
      <TermsCard ride={ride} />
      <ReportsSection tripRef={ride.id} />
      <OfferAgainButton rideId={ride.id} variant="secondary" />
      <CancelRideButton ride={ride} />
    </Screen>
  );
}

function Requests({ requests }: { requests: Booking[] }): ReactElement {
  const groups = useRequestGroups();
  return (
    <>
      <SectionTitle title={t('hosting.request.waiting', { count: requests.length })} />
      {requests.map((booking) => {
        const group = findGroupOf(groups, booking);
        return (
          <Card key={booking.id}>
            {group ? <RequestGroup requests={group} /> : <BookingRequest booking={booking} />}
          </Card>
        );
      })}
    </>
  );
}

function CancelRideButton({ ride }: { ride: CarpoolRide }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        variant="quietDanger"
        label={t('hosting.cancel.open')}
        onPress={() => setIsAsking(true)}
      />
      <CancelRideSheet visible={isAsking} ride={ride} onClose={() => setIsAsking(false)} />
    </>
  );
}

/** Tells a late host when the ride will be cancelled if they do not start it. */
function LateNotice({ departAt }: { departAt: string }): ReactElement | null {
  const { cancelUnstartedAfterS } = useRules().carpool;
  if (useNow(30_000) < new Date(departAt)) return null;
  const time = formatTime(addSeconds(departAt, cancelUnstartedAfterS));
  return <Notice tone="warning" message={t('hosting.start.late', { time })} />;
}
