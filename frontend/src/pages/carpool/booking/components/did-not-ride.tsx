import { denialClosesAt, type Booking } from '@humraah/contract';
import { secondsInDay } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useRules } from '@/api/config';
import { Notice } from '@/components';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { nameOf } from '@/features/trips/names';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import type { BookedRide } from '../booked-ride';

/**
 * Asks whether the passenger rode when the trace could not tell, or says that staff are checking
 * their denial.
 */
export function RideQuestion({ booking, ride }: BookedRide): ReactElement | null {
  const leftS = useSecondsToDeny(booking);
  const [isAsking, setIsAsking] = useState(false);
  if (booking.deniedAt) return <Notice message={t('carpool.denial.withStaff')} />;
  if (booking.verdict !== 'unknown' || leftS <= 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        title={t('carpool.denial.question', { name: nameOf(ride.host) })}
        message={t('carpool.denial.until', { duration: formatDuration(leftS) })}
        action={{ label: t('carpool.denial.open'), onPress: () => setIsAsking(true) }}
      />
      {isAsking && (
        <DenialDialog booking={booking} ride={ride} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}

/** Shows the trace's verdict whenever `RideQuestion` is not asking about it. */
export function VerdictNote({ booking, ride }: BookedRide): ReactElement | null {
  const { verdict, deniedAt } = booking;
  const canDeny = useSecondsToDeny(booking) > 0 && !deniedAt;
  const [isAsking, setIsAsking] = useState(false);
  if (verdict !== 'carried' && (verdict !== 'unknown' || canDeny)) return null;
  const deny = { label: t('carpool.denial.open'), onPress: () => setIsAsking(true) };
  return (
    <>
      <Notice
        tone="neutral"
        message={t(`carpool.verdict.${verdict}`)}
        action={canDeny ? deny : undefined}
      />
      {isAsking && (
        <DenialDialog booking={booking} ride={ride} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}

function DenialDialog({
  booking,
  ride,
  onClose,
}: BookedRide & { onClose: () => void }): ReactElement {
  const days = Math.round(useRules().carpool.oneDenialEveryS / secondsInDay);
  const words = booking.verdict === 'unknown' ? 'unknown' : 'carried';
  return (
    <ConfirmAction
      title={t('carpool.denial.title')}
      message={t(`carpool.denial.${words}`, { name: nameOf(ride.host), days })}
      confirmLabel={t('carpool.denial.confirm')}
      run={() => api.reportDidNotRide({ id: booking.id })}
      onClose={onClose}
    />
  );
}

function useSecondsToDeny({ endedAt }: Booking): number {
  const rules = useRules();
  const now = useNow(60_000);
  return endedAt ? differenceInSeconds(denialClosesAt(rules, endedAt), now) : 0;
}
