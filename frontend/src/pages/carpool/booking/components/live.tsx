import { formatRupees, hasReachedDrop } from '@humraah/contract';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useMemo, type ReactElement } from 'react';

import {
  AnnouncedText,
  Column,
  Divider,
  IconButton,
  MapScreen,
  Row,
  Sheet,
  Text,
} from '@/components';
import { BookingCallButton } from '@/features/calls/call-button';
import { CoPassengersCard } from '@/features/carpool/co-passengers';
import { stopsOfMatch } from '@/features/carpool/describe-match';
import { traceMatch } from '@/features/carpool/match-map';
import { PaymentPanel } from '@/features/money';
import { LastSeen, LiveMap, StopTimes } from '@/features/tracking';
import { ChatButton, PersonRow, SafetyButton, ShareButton } from '@/features/trips';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import type { BookedRide } from '../booked-ride';
import type { DetailsSheet } from '../use-booking';
import { BookingTotal } from './booking-total';
import { LateHost } from './late-host';
import { LiveHeading } from './live-heading';
import { OwnStop } from './own-stop';

interface LiveProps extends BookedRide {
  detailsSheet: DetailsSheet;
}

/** Shows a booking from the start of its ride until it is completed. */
export function Live({ booking, ride, detailsSheet }: LiveProps): ReactElement {
  const stops = useMemo(() => stopsOfMatch(ride, booking), [ride, booking]);
  const polyline = useMemo(() => traceMatch(ride, booking), [ride, booking]);
  const name = nameOf(ride.host);
  const otherNames = ride.coPassengers?.flatMap(({ firstName }) => firstName ?? []).join(', ');
  const hasArrived = hasReachedDrop(ride, booking);
  const isUnpaid = booking.payments.some(({ status }) => status === 'pending');
  const detailsLabel = isUnpaid
    ? t('carpool.booking.pay', { amount: formatRupees(booking.amountPaise) })
    : t('carpool.booking.details');
  return (
    <MapScreen
      renderMap={(covered) => (
        <LiveMap
          tripId={ride.id}
          stops={stops}
          polyline={polyline}
          isAwaited={!hasArrived}
          padding={covered}
        />
      )}
      footer={
        <Row gap="xs" align="flex-start" justify="space-around">
          <ChatButton tripRef={booking.id} />
          <BookingCallButton booking={booking} />
          <ShareButton tripRef={booking.id} />
          <SafetyButton tripRef={booking.id} />
          <IconButton
            variant={isUnpaid ? 'primary' : 'outlined'}
            icon={ReceiptIndianRupee}
            label={detailsLabel}
            caption={detailsLabel}
            onPress={detailsSheet.open}
          />
        </Row>
      }
    >
      {hasArrived ? (
        <Column>
          <AnnouncedText role="heading" variant="headline">
            {t('carpool.booking.arrived')}
          </AnnouncedText>
          <Text color="textSecondary">{t('carpool.booking.arrivedHint', { name })}</Text>
        </Column>
      ) : (
        <>
          <LiveHeading booking={booking} ride={ride} />
          <LastSeen tripId={ride.id} />
          <OwnStop booking={booking} />
          <LateHost booking={booking} ride={ride} />
        </>
      )}
      <Divider />
      <PersonRow user={ride.host} role="host" vehicle={ride.vehicle} />
      {otherNames ? (
        <Text variant="caption">{t('companions.others.alsoRiding', { names: otherNames })}</Text>
      ) : null}
      <Sheet
        visible={detailsSheet.isOpen}
        title={t('carpool.booking.detailsTitle')}
        onClose={detailsSheet.close}
      >
        <PaymentPanel tripRef={booking.id} payments={booking.payments} isMainAction />
        <StopTimes tripId={ride.id} stops={stops} firstStopIdx={booking.pickupIdx} />
        <Divider />
        <BookingTotal booking={booking} />
        <CoPassengersCard ride={ride} />
      </Sheet>
    </MapScreen>
  );
}
