import { bookSeats, driveRide, offerRide, type RideWish, type SeatWish } from '../../steps/carpool';
import { aCard, topUp, type CardToken } from './money';
import { anApprovedUser, aUser } from './people';
import { clock, inMinutes, server } from './server';

export * from '../../steps/carpool';

/** Leaves in three hours, at noon, unless told. */
export async function anOfferedRide(wish: RideWish = {}) {
  const host = await anApprovedUser();
  return { host, ride: await offerRide(host, { departAt: inMinutes(180), ...wish }) };
}

/** Has ₹1,000 in the wallet, and a card. */
export async function aPassenger(card: CardToken = 'tok_succeeds') {
  const passenger = await aUser();
  await topUp(passenger, 100_000);
  await aCard(passenger, card);
  return passenger;
}

type BookingWish = SeatWish & { ride?: RideWish; card?: CardToken };

export async function aBookedSeat({ ride: rideWish, card, ...wish }: BookingWish = {}) {
  const { host, ride } = await anOfferedRide(rideWish);
  const passenger = await aPassenger(card);
  return { host, ride, passenger, booking: await bookSeats(passenger, ride, wish) };
}

export function aRequestedSeat(wish: BookingWish = {}) {
  return aBookedSeat({ ...wish, ride: { instantBook: false, ...wish.ride } });
}

export async function aStartedRide(wish: BookingWish = {}) {
  const seat = await aBookedSeat(wish);
  await clock.advanceTo(seat.ride.departAt);
  return { ...seat, ride: await seat.host.startRide({ id: seat.ride.id }) };
}

/** The car is seen to drive the whole route. */
export async function aCompletedRide(wish: BookingWish = {}) {
  const seat = await aStartedRide(wish);
  await driveRide(server.url, seat.host, seat.ride);
  return complete(seat);
}

/** Completed without a single ping, so nothing is known of its seat. */
export async function anUntrackedRide(wish: BookingWish = {}) {
  return complete(await aStartedRide(wish));
}

async function complete(seat: Awaited<ReturnType<typeof aStartedRide>>) {
  const ride = await seat.host.completeRide({ id: seat.ride.id });
  return { ...seat, ride, booking: await seat.passenger.getBooking({ id: seat.booking.id }) };
}
