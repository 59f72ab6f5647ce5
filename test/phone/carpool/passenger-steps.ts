import type { Person } from '@humraah/dev-server/client/person';

import { bookSeats, offerRide, type RideOverrides, type SeatOverrides } from '../../steps/carpool';
import { aCard, topUp } from '../../steps/money';
import {
  anApprovedUser,
  aUser,
  inMinutes,
  koramangala,
  launchApp,
  mysuru,
  openScreen,
  see,
} from '../harness';

export const toMysuru = { origin: koramangala, destination: mysuru };

/** Ravi's three instant seats at ₹300, from Koramangala to Mysuru in 20 minutes, unless told. */
export async function aRide(overrides: RideOverrides = {}, name = 'Ravi Kumar') {
  const host = await anApprovedUser({ name });
  const ride = await offerRide(host, { departAt: inMinutes(20), ...overrides });
  return { host, ride };
}

export function manyRides(count: number) {
  return Promise.all(Array.from({ length: count }, () => aRide()));
}

export async function searchToMysuru(seats = 1) {
  await launchApp({ signedInAs: await aUser() });
  await openScreen('Tabs', { screen: 'Carpool', params: { ...toMysuru, seats } });
}

export async function openRide({ id }: { id: string }, viewer?: Person) {
  await launchApp({ signedInAs: viewer ?? (await aUser()), link: `humraah://ride/${id}` });
}

/** A passenger with ₹1,000 in the wallet and a card books, and has the booking open. */
export async function anOpenBooking(
  seatOverrides: SeatOverrides = {},
  rideOverrides: RideOverrides = {},
) {
  const { host, ride } = await aRide(rideOverrides);
  const passenger = await aUser();
  await topUp(passenger, 100_000);
  await aCard(passenger);
  const booking = await bookSeats(passenger, ride, seatOverrides);
  await launchApp({ signedInAs: passenger });
  await openScreen('Booking', { bookingId: booking.id });
  await see('Payment method');
  return { host, ride, passenger, booking };
}
