import { commissionPaise, sumPaise, type Rules } from '@humraah/contract';
import type { PaidSeat } from '../../dao/booking-dao';

/** What a ride's bookings earn its host, each at the commission rate that it was made at. */
export function sumEarnings(
  { carpool }: Rules,
  seats: PaidSeat[],
): { grossPaise: number; commissionPaise: number; earningsPaise: number } {
  const grossPaise = sumPaise(seats);
  const commission = seats
    .map((seat) =>
      commissionPaise(seat.commissionPercent ?? carpool.commissionPercent, seat.amountPaise),
    )
    .reduce((sum, paise) => sum + paise, 0);
  return { grossPaise, commissionPaise: commission, earningsPaise: grossPaise - commission };
}
