import {
  isPaidDirectly,
  sumPaise,
  type Booking,
  type LiveSeatVerdict,
  type Payment,
  type SeatVerdict,
} from '@humraah/contract';

export function awaitsAnswer({ status, isCharging }: Booking): boolean {
  return status === 'requested' && !isCharging;
}

/** Seats count as taken while a card is being charged for them. */
export function hasSeats({ status, isCharging }: Booking): boolean {
  return status === 'confirmed' || status === 'completed' || isCharging;
}

function listPayments(
  bookings: Booking[],
  kind: Payment['kind'],
  status: Payment['status'],
): Payment[] {
  return bookings
    .flatMap(({ payments }) => payments)
    .filter((payment) => payment.kind === kind && payment.status === status);
}

export function sumToCollect(...bookings: Booking[]): number {
  return sumPaise(listPayments(bookings, 'seat', 'pending'));
}

/** Adds up the cash or UPI payments that the host must return for a booking that ended early. */
export function sumToReturn(booking: Booking): number {
  const repayments = listPayments([booking], 'repayment', 'pending');
  return sumPaise(repayments.filter(({ payeeId }) => payeeId === booking.passengerId));
}

export function filterByVerdict(
  bookings: Booking[],
  verdicts: LiveSeatVerdict[],
  wanted: SeatVerdict,
): Booking[] {
  return bookings.filter(({ id }) =>
    verdicts.some(({ bookingId, verdict }) => bookingId === id && verdict === wanted),
  );
}

/** Adds up what these passengers paid through the app and what they paid the host directly. */
export function sumPaid(bookings: Booking[]): { inAppPaise: number; directPaise: number } {
  const paid = listPayments(bookings.filter(hasSeats), 'seat', 'succeeded');
  const directPaise = sumPaise(paid.filter(({ method }) => isPaidDirectly(method)));
  return { inAppPaise: sumPaise(paid) - directPaise, directPaise };
}

export type BookingGroup = [Booking, ...Booking[]];

export function groupBookings(
  bookings: Booking[],
  keyOf: (booking: Booking) => string,
): BookingGroup[] {
  const groups = new Map<string, BookingGroup>();
  for (const booking of bookings) {
    const group = groups.get(keyOf(booking));
    groups.set(keyOf(booking), group ? [...group, booking] : [booking]);
  }
  return [...groups.values()];
}
