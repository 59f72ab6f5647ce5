import {
  bookSeats,
  driveRide,
  offerRide,
  type RideOverrides,
  type SeatOverrides,
} from '../../steps/carpool';
import { aCard, topUp, type CardToken } from './money';
import { anApprovedUser, aUser } from './people';
import { clock, inMinutes, server } from './server';

export * from '../../steps/carpool';

/** By default the ride leaves in three hours, at noon. */
export async function anOfferedRide(overrides: RideOverrides = {}) {
  const host = await anApprovedUser();
  return { host, ride: await offerRide(host, { departAt: inMinutes(180), ...overrides }) };
}

/** The passenger has ₹1,000 in the wallet, and a card. */
export async function aPassenger(card: CardToken = 'tok_succeeds') {
  const passenger = await aUser();
  await topUp(passenger, 100_000);
  await aCard(passenger, card);
  return passenger;
}

type BookingOverrides = SeatOverrides & { ride?: RideOverrides; card?: CardToken };

export async function aBookedSeat({
  ride: rideOverrides,
  card,
  ...overrides
}: BookingOverrides = {}) {
  const { host, ride } = await anOfferedRide(rideOverrides);
  const passenger = await aPassenger(card);
  return { host, ride, passenger, booking: await bookSeats(passenger, ride, overrides) };
}

export function aRequestedSeat(overrides: BookingOverrides = {}) {
  return aBookedSeat({ ...overrides, ride: { instantBook: false, ...overrides.ride } });
}

export async function aStartedRide(overrides: BookingOverrides = {}) {
  const seat = await aBookedSeat(overrides);
  await clock.advanceTo(seat.ride.departAt);
  return { ...seat, ride: await seat.host.startRide({ id: seat.ride.id }) };
}

/** The host's phone pings along the whole route. */
export async function aCompletedRide(overrides: BookingOverrides = {}) {
  const seat = await aStartedRide(overrides);
  await driveRide(server.url, seat.host, seat.ride);
  return complete(seat);
}

/** The ride is completed without a single ping, so nothing shows whether the passenger rode. */
export async function anUntrackedRide(overrides: BookingOverrides = {}) {
  return complete(await aStartedRide(overrides));
}

async function complete(seat: Awaited<ReturnType<typeof aStartedRide>>) {
  const ride = await seat.host.completeRide({ id: seat.ride.id });
  return { ...seat, ride, booking: await seat.passenger.getBooking({ id: seat.booking.id }) };
}
