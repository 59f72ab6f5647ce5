import type { Booking } from '@humraah/contract';
import type { ReactElement } from 'react';

import { PaymentPanel } from '../../../components/money';
import { isUnsettled } from '../../../components/money/bills';

/** What the host has yet to collect, confirm or hand back. */
export function OpenPayments({ bookings }: { bookings: Booking[] }): ReactElement {
  const payments = bookings.flatMap((booking) => booking.payments);
  return <PaymentPanel payments={payments.filter(isUnsettled)} />;
}
