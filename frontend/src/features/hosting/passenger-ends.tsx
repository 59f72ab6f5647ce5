import type { Booking } from '@humraah/contract';
import type { ReactElement } from 'react';

import { RouteRail } from '@/components';
import { formatTimeOn } from '@/features/carpool/format-time-on';
import { formatTime } from '@/i18n/format';

/** Shows where and when the host picks a passenger up and drops them off. */
export function PassengerEnds({ booking }: { booking: Booking }): ReactElement {
  const ends = [
    { label: booking.boardingPoint.label, time: formatTime(booking.boardAt) },
    { label: booking.dropStop.label, time: formatTimeOn(booking.boardAt, booking.dropAt) },
  ];
  return <RouteRail stops={ends} />;
}
