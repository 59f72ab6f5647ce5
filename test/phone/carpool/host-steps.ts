import type { CarpoolRide } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';

import { bookSeats, offerRide, type RideOverrides, type SeatOverrides } from '../../steps/carpool';
import { topUp } from '../../steps/money';
import {
  anApprovedUser,
  aUser,
  inMinutes,
  launchApp,
  openScreen,
  see,
  tap,
  type,
} from '../harness';
import { aRide } from './passenger-steps';

/** The form, with a route from Koramangala to Mysuru's station and all else as it starts. */
export async function aDraft(existingHost?: Person) {
  const host = existingHost ?? (await anApprovedUser());
  await launchApp({ signedInAs: host });
  await see(/Koramangala/);
  await openScreen('OfferRide', undefined);
  await tap('Going to');
  await type('Search for a place', 'mysuru junction');
  await tap('Mysuru Junction Railway Station');
  await see('Suggested');
  return host;
}

/** The commission on two full cars that paid in cash. */
export async function aHostWhoOwes720() {
  const host = await anApprovedUser();
  for (const passenger of [await aUser(), await aUser()]) {
    const ride = await offerRide(host, {
      departAt: inMinutes(20),
      seatsTotal: 6,
      pricePerSeatPaise: 60_000,
    });
    await bookSeats(passenger, ride, { seats: 6 });
    await host.startRide({ id: ride.id });
    await host.completeRide({ id: ride.id });
  }
  return host;
}

export async function ridesOf(host: Person) {
  return (await host.listOfferedRides({ when: 'upcoming' })).items;
}

/** A ride that Asha, who has ₹1,000 in her wallet, has booked or asked for. */
export async function aRideWithAsha(
  seatOverrides: SeatOverrides = {},
  rideOverrides: RideOverrides = {},
) {
  const { host, ride } = await aRide(rideOverrides);
  const asha = await aUser({ name: 'Asha Rao' });
  await topUp(asha, 100_000);
  const { id } = await bookSeats(asha, ride, seatOverrides);
  return { host, ride, asha, readBooking: () => asha.getBooking({ id }) };
}

export async function openAsHost(
  name: 'HostedRide' | 'OfferRide',
  { host, ride }: { host: Person; ride: CarpoolRide },
) {
  await launchApp({ signedInAs: host });
  await openScreen(name, { rideId: ride.id });
}

export async function openOfferedRides(host: Person) {
  await launchApp({ signedInAs: host });
  await openScreen('OfferedRides', undefined);
}

export async function aRunningRide(seatOverrides: SeatOverrides = {}) {
  const booked = await aRideWithAsha(seatOverrides);
  await booked.host.startRide({ id: booked.ride.id });
  await openAsHost('HostedRide', booked);
  return booked;
}
