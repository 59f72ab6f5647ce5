import { formatRupees, isPaidDirectly, type Booking, type CarpoolRide } from '@humraah/contract';

import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';

/** A passenger's booking is always shown together with its ride. */
export interface BookedRide {
  booking: Booking;
  ride: CarpoolRide;
}

/** Says what happened to the money paid for a booking that ended early. */
export function describeRefund({ booking: { payments }, ride }: BookedRide): string {
  const paid = payments.find(
    ({ kind, status }) => kind === 'seat' && (status === 'succeeded' || status === 'refunded'),
  );
  if (!paid) return t('carpool.refund.none');

  const values = { amount: formatRupees(paid.amountPaise), name: nameOf(ride.host) };
  if (!paid.refundedTo) return t('carpool.refund.coming', values);
  if (!isPaidDirectly(paid.refundedTo)) return t(`carpool.refund.${paid.refundedTo}`, values);

  const isOwed = payments.some(({ kind, status }) => kind === 'repayment' && status === 'pending');
  return t(isOwed ? 'carpool.refund.owed' : 'carpool.refund.returned', values);
}
