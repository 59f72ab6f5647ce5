import { istDate } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { serverNow } from '@/clock/server-clock';
import { Outcome, SectionTitle } from '@/components';
import { TaxiInstead } from '@/features/carpool/taxi-instead';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import type { BookedRide } from '../booked-ride';
import { OtherRides } from './other-rides';

/** Says that the host is late to start, and shows what the passenger could take instead. */
export function NotStarted({ booking, ride }: BookedRide): ReactElement {
  const { cancelUnstartedAfterS } = useRules().carpool;
  const { journey, seats, boardAt } = booking;
  return (
    <>
      <Outcome
        icon={Clock}
        tone="warning"
        title={t('carpool.late.title', { name: nameOf(ride.host) })}
        message={t('carpool.late.notStarted', {
          time: formatTime(ride.departAt),
          deadline: formatTime(addSeconds(ride.departAt, cancelUnstartedAfterS)),
        })}
      />
      {journey && (
        <>
          <OtherRides search={{ ...journey, seats, date: istDate(serverNow()) }} lost={booking} />
          <TaxiInstead journey={journey} seats={seats} at={new Date(boardAt)} />
        </>
      )}
      <SectionTitle title={t('carpool.booking.detailsTitle')} />
    </>
  );
}
