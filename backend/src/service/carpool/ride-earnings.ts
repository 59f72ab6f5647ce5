import { commissionPaise, sumPaise, type Rules } from '@humraah/contract';
import type { PaidBooking } from '../../dao/booking-dao';

/**
 * Adds up what a ride's bookings earn its host, each at the commission rate that it was made at.
 */
export function sumEarnings(
  { carpool }: Rules,
  bookings: PaidBooking[],
): { grossPaise: number; commissionPaise: number; earningsPaise: number } {
  const grossPaise = sumPaise(bookings);
  const commission = bookings
    .map((booking) =>
      commissionPaise(booking.commissionPercent ?? carpool.commissionPercent, booking.amountPaise),
    )
    .reduce((sum, paise) => sum + paise, 0);
  return { grossPaise, commissionPaise: commission, earningsPaise: grossPaise - commission };
}
