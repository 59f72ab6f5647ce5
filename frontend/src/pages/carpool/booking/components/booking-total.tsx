import { formatRupees, type Booking } from '@humraah/contract';
import type { ReactElement } from 'react';

import { DetailRow } from '@/components';
import { describeSeats } from '@/features/carpool/describe-match';
import { t } from '@/i18n';

export function BookingTotal({ booking }: { booking: Booking }): ReactElement {
  const { seats, amountPaise } = booking;
  return (
    <DetailRow
      strong
      label={t('carpool.total')}
      caption={describeSeats(seats, amountPaise / seats)}
      value={formatRupees(amountPaise)}
    />
  );
}
