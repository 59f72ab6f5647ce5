import { formatRupees } from '@humraah/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { refreshCarpool, type Journey } from '@/api/carpool';
import {
  AnnouncedText,
  Button,
  Card,
  Divider,
  IconTile,
  Row,
  Screen,
  Text,
  Ticket,
} from '@/components';
import { MatchMap } from '@/features/carpool/match-map';
import { openRideSearch } from '@/features/carpool/open-carpool';
import { SavingTag } from '@/features/carpool/ride-tags';
import { MakeCommuteButton } from '@/features/commutes/make-commute-button';
import { PaymentPanel } from '@/features/money';
import { ReceiptActions } from '@/features/receipts/receipt-actions';
import { SafetyAfterTrip } from '@/features/sos/safety-after-trip';
import { RatingCard, ReportsSection } from '@/features/trips';
import { t } from '@/i18n';
import { formatFullDate } from '@/i18n/format';
import type { BookedRide } from '../booked-ride';
import { BookedEnds } from './booked-ends';
import { BookingTotal } from './booking-total';
import { RideQuestion, VerdictNote } from './did-not-ride';
import { PastHost } from './past-host';

interface CompletedProps extends BookedRide {
  journey: Journey;
}

export function Completed({ booking, ride, journey }: CompletedProps): ReactElement {
  const { origin, destination } = journey;
  const { id, seats, amountPaise, payments } = booking;
  const isUnpaid = payments.some(({ status }) => status === 'pending');
  const paymentPanel = <PaymentPanel tripRef={id} payments={payments} isMainAction />;
  return (
    <Screen
      title={t('carpool.booking.title')}
      onRefresh={refreshCarpool}
      footer={
        <Row>
          <Button
            grow
            variant="secondary"
            size="small"
            label={t('carpool.booking.bookReturn')}
            onPress={() => openRideSearch({ origin: destination, destination: origin, seats })}
          />
          <Button
            grow
            variant="tonal"
            size="small"
            label={t('carpool.booking.bookAgain')}
            onPress={() => openRideSearch({ origin, destination, seats })}
          />
        </Row>
      }
    >
      <SafetyAfterTrip tripRef={id} endedAt={booking.endedAt} vehicle={ride.vehicle} />
      <RideQuestion booking={booking} ride={ride} />
      {isUnpaid && paymentPanel}
      <Ticket
        head={
          <>
            <IconTile icon={Check} tone="brand" size={48} round solid />
            <AnnouncedText role="heading" variant="section">
              {t('carpool.booking.completed')}
            </AnnouncedText>
            <Text variant="display">{formatRupees(amountPaise)}</Text>
            <Text variant="caption">{formatFullDate(booking.boardAt)}</Text>
            <SavingTag match={booking} amountPaise={amountPaise} />
          </>
        }
      >
        <BookedEnds booking={booking} />
        <Divider />
        <BookingTotal booking={booking} />
      </Ticket>
      <RatingCard tripRef={id} commentHint={t('companions.host.commentIsPublic')} />
      {!isUnpaid && paymentPanel}
      <MakeCommuteButton booked={booking} isOnWomenOnlyRide={ride.womenOnly} />
      <Card padded={false}>
        <MatchMap ride={ride} match={booking} driven={ride.drivenPolyline} />
      </Card>
      <VerdictNote booking={booking} ride={ride} />
      <PastHost booking={booking} ride={ride} />
      <ReceiptActions trip={booking} />
      <ReportsSection tripRef={id} />
    </Screen>
  );
}
