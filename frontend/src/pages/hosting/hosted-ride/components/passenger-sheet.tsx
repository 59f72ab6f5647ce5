import type { Booking, CarpoolRide } from '@humraah/contract';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { Button, ConfirmDialog, Sheet, Text } from '@/components';
import { PassengerEnds } from '@/features/hosting/passenger-ends';
import { RefundNotice } from '@/features/hosting/refund-notice';
import { describeBooking, namePassengers } from '@/features/hosting/wording';
import { PaymentPanel } from '@/features/money';
import { ChatButton, PersonRow, ReportsSection } from '@/features/trips';
import { t } from '@/i18n';

interface PassengerSheetProps {
  ride: CarpoolRide;
  booking: Booking;
  onClose: () => void;
}

/** Shows one passenger's journey and payment, and the host's actions on them. */
export function PassengerSheet({ ride, booking, onClose }: PassengerSheetProps): ReactElement {
  return (
    <Sheet
      visible
      title={t('hosting.passenger.title', { name: namePassengers(booking) })}
      subtitle={describeBooking(booking)}
      onClose={onClose}
    >
      <PaymentPanel tripRef={booking.id} payments={booking.payments} isMainAction />
      <PersonRow
        user={booking.passenger}
        role="passenger"
        trailing={<ChatButton tripRef={booking.id} compact />}
      />
      <PassengerEnds booking={booking} />
      {!booking.endedAt && booking.payments.length === 0 && (
        <Text color="textSecondary">{t('hosting.passenger.paysLater')}</Text>
      )}
      {ride.startedAt && !booking.endedAt ? <NotPickedUpButton booking={booking} /> : null}
      {booking.endedAt ? <ReportsSection tripRef={booking.id} /> : null}
    </Sheet>
  );
}

function NotPickedUpButton({ booking }: { booking: Booking }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const mark = useAction(api.markNotPickedUp);
  return (
    <>
      <Button
        variant="quietDanger"
        size="small"
        icon={UserX}
        label={t('hosting.passenger.missed')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        destructive
        icon={UserX}
        title={t('hosting.passenger.missedTitle', { name: namePassengers(booking) })}
        message={t('hosting.passenger.missedBody')}
        confirmLabel={t('hosting.passenger.missedConfirm')}
        cancelLabel={t('common.notNow')}
        loading={mark.isPending}
        onConfirm={() => mark.mutate({ id: booking.id })}
        onCancel={() => setIsAsking(false)}
      >
        <RefundNotice bookings={[booking]} />
      </ConfirmDialog>
    </>
  );
}
