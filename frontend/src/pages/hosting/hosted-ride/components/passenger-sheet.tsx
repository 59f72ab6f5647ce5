import type { Booking } from '@humraah/contract';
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
import type { RideWithBookings } from '../ride-with-bookings';

interface PassengerSheet {
  open: (booking: Booking) => void;
  /** The caller renders this element anywhere on its screen. */
  sheet: ReactElement | null;
}

/** Provides a sheet with one passenger's journey and payment, and the host's actions on them. */
export function usePassengerSheet({ ride, bookings }: RideWithBookings): PassengerSheet {
  const [openId, setOpenId] = useState<string>();
  const booking = bookings.find(({ id }) => id === openId);

  const sheet = booking ? (
    <Sheet
      visible
      title={t('hosting.passenger.title', { name: namePassengers(booking) })}
      subtitle={describeBooking(booking)}
      onClose={() => setOpenId(undefined)}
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
  ) : null;
  return { open: ({ id }) => setOpenId(id), sheet };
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
