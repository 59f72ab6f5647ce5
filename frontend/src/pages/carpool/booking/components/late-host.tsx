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
import type { BookedRide } from '../booked-ride';
import { CancelButton } from './cancel-button';

/**
 * Lets a passenger cancel when the host has set off, is late and has not passed the boarding point.
 */
export function LateHost({ booking, ride }: BookedRide): ReactElement | null {
  const lateAt = hostLateAt(useRules(), booking);
  return useNow(10_000) >= lateAt ? <CancelUnlessHostCame booking={booking} ride={ride} /> : null;
}

function CancelUnlessHostCame({ booking, ride }: BookedRide): ReactElement | null {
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
      <CancelButton booking={booking} ride={ride} />
    </Column>
  );
}
