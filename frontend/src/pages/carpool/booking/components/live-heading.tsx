import { addSeconds } from 'date-fns/addSeconds';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { useEta } from '@/api/tracking';
import { Column, Notice, Text } from '@/components';
import { formatTimeOn } from '@/features/carpool/format-time-on';
import { EtaHeadline } from '@/features/tracking';
import { nameOf } from '@/features/trips/names';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import type { BookedRide } from '../booked-ride';

/** Says where the car is. Until the booked time, that time leads, however early the host is. */
export function LiveHeading({ booking, ride }: BookedRide): ReactElement {
  const { leaveEarlyS } = useRules().carpool;
  const now = useNow(10_000);
  const eta = useEta(ride.id);
  const boardAt = new Date(booking.boardAt);
  const values = { name: nameOf(ride.host), time: formatTimeOn(now, boardAt) };
  const fallback = t('carpool.booking.onTheWay', values);
  const hasCarPassed = eta !== null && eta.target !== 'pickup';

  if (!hasCarPassed && now < boardAt) {
    return (
      <Column gap="xs">
        <Text role="heading" variant="headline">
          {t('carpool.booking.bookedFor', values)}
        </Text>
        <EtaHeadline variant="row" tripId={ride.id} fallback={fallback} />
      </Column>
    );
  }
  return (
    <>
      <EtaHeadline tripId={ride.id} fallback={fallback} />
      {addSeconds(now, leaveEarlyS) < boardAt && (
        <Notice tone="warning" message={t('carpool.booking.passedEarly', values)} />
      )}
    </>
  );
}
