import type { CarpoolRide } from '@humraah/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { indiranagar, koramangala, northOf } from '../places';
import { aSeatRequest } from '../steps/carpool';
import type { City } from './city';
import { unlessRefused, type Phone } from './phone';
import { driveRide } from './shared-ride';
import { choosePayment, visitWallet } from './wallet';

/** More passengers ask than there are seats, so that they race for the last one. */
const PASSENGERS_ASKING = 5;
export const STOPS = [northOf(koramangala, 2000), northOf(indiranagar, -1200), indiranagar];
/** Each pair holds the stops where a passenger gets in and out. */
const LEGS = [
  [0, 2],
  [0, 1],
  [1, 2],
];

export async function playHost(city: City, host: Phone) {
  while (city.phase === 'busy') await hostRide(city, host);
}

/** The passengers are the city's riders, who spend from the same wallets on taxis meanwhile. */
export async function hostRide(city: City, host: Phone) {
  const { dice } = host;
  await visitWallet(host);
  const ride = await offerRide(city, host);
  if (!ride) return;

  const passengers = Array.from({ length: PASSENGERS_ASKING }, () => dice.pick(city.riders));
  const answers = await Promise.all(passengers.map((each) => askForSeat(host, each, ride)));
  const seats = answers.filter((seat) => seat !== undefined);

  const lastMomentCancels = seats
    .filter(() => dice.chance(0.15))
    .map(({ passenger, booking }) => unlessRefused(passenger.cancelBooking({ id: booking.id })));
  const ending = dice.chance(0.15)
    ? unlessRefused(host.cancelRide({ id: ride.id }))
    : driveRide(city, host, ride.id, seats);
  await Promise.all([ending, ...lastMomentCancels]);
  city.tripsEnded += seats.length;
}

function offerRide(city: City, host: Phone) {
  const offer = {
    stops: STOPS,
    departAt: addMinutes(city.clock.now(), 6).toISOString(),
    seatsTotal: 3,
    pricePerSeatPaise: 6000 + host.dice.below(6000),
    vehicleId: host.vehicleId,
    instantBook: host.dice.chance(0.6),
  };
  return host.create((options) => host.offerRide(offer, options));
}

async function askForSeat(host: Phone, passenger: Phone, ride: CarpoolRide) {
  const [origin, destination] = passenger.dice.pick(LEGS).map((stopIdx) => STOPS[stopIdx]);
  const input = {
    origin,
    destination,
    seats: passenger.dice.pick([1, 1, 2]),
    ...choosePayment(passenger),
  };
  const booking = await passenger.create((options) =>
    passenger.bookSeats(aSeatRequest(ride, input), options),
  );
  if (!booking) return undefined;

  if (!ride.instantBook) {
    const answer = host.dice.chance(0.85) ? host.acceptBooking : host.rejectBooking;
    await unlessRefused(answer({ id: booking.id }));
  }
  return { passenger, booking };
}
