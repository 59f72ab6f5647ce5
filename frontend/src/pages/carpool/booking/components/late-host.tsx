import { hostLateAt } from '@humraah/contract';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useSeatVerdicts } from '@/api/carpool';
import { useRules } from '@/api/config';
import { Column, Notice } from '@/components';
import { nameOf } from '@/features/trips/names';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import type { Seat } from '../booked-ride';
import { CancelButton } from './cancel-button';

/**
 * Lets a passenger cancel when the host has set off, is late and has not passed the boarding point.
 */
export function LateHost({ seat }: { seat: Seat }): ReactElement | null {
  const lateAt = hostLateAt(useRules(), seat.booking);
  return useNow(10_000) >= lateAt ? <CancelUnlessFetched seat={seat} /> : null;
}

function CancelUnlessFetched({ seat }: { seat: Seat }): ReactElement | null {
  const { booking, ride } = seat;
  const own = useSeatVerdicts(ride.id).data?.find(({ bookingId }) => bookingId === booking.id);
  if (!own || own.hasComeBy) return null;
  return (
    <Column gap="xs">
      <Notice
        tone="warning"
        icon={Clock}
        title={t('carpool.late.title', { name: nameOf(ride.host) })}
        message={t('carpool.late.body', { time: formatTime(booking.boardAt) })}
      />
      <CancelButton seat={seat} />
    </Column>
  );
}
