import type { CarpoolRide } from '@humraah/contract';

import { useMe } from '@/api/me';
import { usePaymentChoice } from '@/features/money';
import type { PaymentPicker } from '@/features/money/use-payment-choice';
import { chooseSeatPayment, useSeatPayment } from '@/store/seat-payment-store';

/** Where the host has no UPI ID, cash stands in for UPI, since both are paid in the car. */
export function useSeatPaymentPicker(ride: CarpoolRide, seats: number): PaymentPicker {
  const { choice } = useSeatPayment();
  const usualMethod = useMe().data?.defaultPaymentMethod;
  const lacksUpi = (choice?.paymentMethod ?? usualMethod) === 'upi' && !ride.acceptsUpi;
  return usePaymentChoice(
    seats * ride.pricePerSeatPaise,
    lacksUpi ? { paymentMethod: 'cash' } : choice,
    0,
    chooseSeatPayment,
  );
}
