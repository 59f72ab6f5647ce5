import type { Booking } from '@humraah/contract';
import type { ReactElement } from 'react';

import { RouteRail } from '@/components';
import { formatDayTime } from '@/i18n/format';

/**
 * Reads both ends from the booking, because a ride's route can be edited once nobody is booked on
 * it.
 */
export function BookedEnds({ booking }: { booking: Booking }): ReactElement {
  return (
    <RouteRail
      stops={[
        { label: booking.boardingPoint.label, caption: formatDayTime(booking.boardAt) },
        { label: booking.dropStop.label },
      ]}
    />
  );
}
