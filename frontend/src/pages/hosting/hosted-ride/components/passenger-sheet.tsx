import { DELETED_USER_NAME, type Booking, type CarpoolRide } from '@humraah/contract';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';

import { Button, Notice, Sheet, Text } from '@/components';
import { BookingCallButton } from '@/features/calls/call-button';
import { PassengerEnds } from '@/features/hosting/passenger-ends';
import { RegularSwitch } from '@/features/hosting/regular-switch';
import { describeBooking, namePassengers } from '@/features/hosting/wording';
import { PaymentPanel } from '@/features/money';
import { missedPickups } from '@/features/tracking/engine/missed-pickups';
import { ChatButton, PersonRow, ReportsSection } from '@/features/trips';
import { t } from '@/i18n';
import { useStoredValue } from '@/store/stored-value';
import { MissedPickupDialog } from './missed-pickup-dialog';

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
        trailing={
          <>
            <ChatButton tripRef={booking.id} compact />
            <BookingCallButton booking={booking} compact />
          </>
        }
      />
      <PassengerEnds booking={booking} />
      {!booking.endedAt && booking.payments.length === 0 && (
        <Text color="textSecondary">{t('hosting.passenger.paysLater')}</Text>
      )}
      {ride.status !== 'started' && booking.passenger.name !== DELETED_USER_NAME && (
        <RegularSwitch booking={booking} />
      )}
      {ride.startedAt && !booking.endedAt ? <NotPickedUpButton booking={booking} /> : null}
      {booking.endedAt ? <ReportsSection tripRef={booking.id} /> : null}
    </Sheet>
  );
}

function NotPickedUpButton({ booking }: { booking: Booking }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  if (useStoredValue(missedPickups).includes(booking.id)) {
    return (
      <Notice message={t('hosting.passenger.missedUnsent', { names: namePassengers(booking) })} />
    );
  }
  return (
    <>
      <Button
        variant="quietDanger"
        size="small"
        icon={UserX}
        label={t('hosting.passenger.missed')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <MissedPickupDialog booking={booking} onClose={() => setIsAsking(false)} />}
    </>
  );
}
