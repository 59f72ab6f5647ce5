import type { Booking } from '@humraah/contract';
import type { ReactElement } from 'react';

import { PaymentPanel } from '../../../components/money';

/** What the host has yet to collect or hand back. */
export function OpenPayments({ bookings }: { bookings: Booking[] }): ReactElement {
  const payments = bookings.flatMap((booking) => booking.payments);
  return <PaymentPanel payments={payments.filter(({ status }) => status === 'pending')} />;
}
