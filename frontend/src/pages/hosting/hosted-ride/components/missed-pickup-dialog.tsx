import type { Booking } from '@humraah/contract';
import Clock from 'lucide-react-native/icons/clock';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import { serverNow } from '@/clock/server-clock';
import { ConfirmDialog, Notice } from '@/components';
import { RefundNotice } from '@/features/hosting/refund-notice';
import { namePassengers } from '@/features/hosting/wording';
import { missedPickups } from '@/features/tracking/engine/missed-pickups';
import { tryToSendBacklog } from '@/features/tracking/engine/send-backlog';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';

interface MissedPickupDialogProps {
  booking: Booking;
  onClose: () => void;
}

/** Asks before the host goes on without a passenger. The answer is sent when there is a signal. */
export function MissedPickupDialog({ booking, onClose }: MissedPickupDialogProps): ReactElement {
  const values = { name: namePassengers(booking), time: formatTime(booking.boardAt) };

  function goOnWithout(): void {
    onClose();
    void missedPickups.set([...missedPickups.get(), booking.id]).then(tryToSendBacklog);
  }

  return (
    <ConfirmDialog
      visible
      destructive
      icon={UserX}
      title={t('hosting.passenger.missedTitle', values)}
      message={t('hosting.passenger.missedBody')}
      confirmLabel={t('hosting.passenger.missedConfirm')}
      onConfirm={goOnWithout}
      onCancel={onClose}
    >
      {serverNow() < new Date(booking.boardAt) && (
        <Notice tone="warning" icon={Clock} message={t('hosting.passenger.missedEarly', values)} />
      )}
      <RefundNotice bookings={[booking]} />
    </ConfirmDialog>
  );
}
