import type { Booking } from '@humraah/contract';
import type { ReactElement } from 'react';

import { PaymentPanel } from '@/features/money';
import { isUnsettled } from '@/features/money/bills';

/** Lists the payments that the host has yet to collect, confirm or return. */
export function OpenPayments({ bookings }: { bookings: Booking[] }): ReactElement {
  const payments = bookings.flatMap((booking) => booking.payments);
  return <PaymentPanel payments={payments.filter(isUnsettled)} />;
}
