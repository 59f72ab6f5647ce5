import {
  istDate,
  istMoment,
  paymentStateOf,
  type Guest,
  type Payment,
  type PublicUser,
  type TaxiTrip,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { countGuestTrips, type TaxiTripRow, type TripOrder } from '../../dao/taxi-trip-dao';
import type { UserRow } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { toPublicUser } from '../user/user-view';

/**
 * Checks the guest of a trip that a locked rider books or changes. A trip counts towards the daily
 * limit once, so `countedAt` is given for one that has had a guest before.
 */
export async function checkGuest(
  ctx: Context,
  tx: Tx,
  rider: UserRow,
  guest: Guest | null,
  countedAt: Date | null,
): Promise<Pick<TripOrder, 'guest' | 'guestBookedAt'>> {
  if (guest?.phone === rider.phone) throw new Refusal('guest_is_you');
  if (!guest || countedAt) return { guest, guestBookedAt: countedAt };

  const now = ctx.clock.now();
  const limit = ctx.rules.taxi.guestTripsPerDay;
  if ((await countGuestTrips(tx, rider.id, istMoment(istDate(now)))) >= limit) {
    throw new Refusal('too_many_guest_trips', { count: limit });
  }
  return { guest, guestBookedAt: now };
}

/** Shows a driver whom they will meet. The rating stays the booker's, who answers for the trip. */
export function toTraveller({ guest }: TaxiTripRow, rider: UserRow): PublicUser {
  const booker = toPublicUser(rider);
  return guest ? { ...booker, name: guest.name, photoUrl: null, idVerified: false } : booker;
}

/** The guest hands over any cash, so the driver is told to collect it from them. */
export function toDriversPayment({ guest }: TaxiTripRow, payment: Payment): Payment {
  const isCashToCollect = payment.method === 'cash' && paymentStateOf(payment) === 'unpaid';
  return guest && isCashToCollect ? { ...payment, payerName: guest.name } : payment;
}

export function toTripGuest(
  { guest }: TaxiTripRow,
  rider: UserRow,
  viewerId: string,
): TaxiTrip['guest'] {
  if (!guest) return null;
  return {
    name: guest.name,
    phone: viewerId === rider.id ? guest.phone : null,
    bookerName: rider.name,
  };
}
