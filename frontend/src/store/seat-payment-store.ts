import type { PaymentChoice } from '@humraah/contract';
import { create } from 'zustand';

/** How the passenger chose to pay for a seat. It stays chosen, on any ride, until they book one. */
export const useSeatPayment = create<{ choice?: PaymentChoice }>(() => ({}));

export function chooseSeatPayment(choice: PaymentChoice): void {
  useSeatPayment.setState({ choice });
}

export function forgetSeatPayment(): void {
  useSeatPayment.setState({ choice: undefined });
}
