// This file plays a carpool ride from Start to its end, with the mishaps that can happen on the
// way.
import { encodePolyline, locateOnLine, type Booking, type CarpoolRide } from '@humraah/contract';
import { airport } from '../places';
import { startCar, type Car } from './car';
import { noteMishap, type City } from './city';
import { unlessRefused, type Phone } from './phone';

/** No car could get from the airport to town in this time. */
const SHORT_SILENCE_MS = 480_000;

export interface BookedSeat {
  passenger: Phone;
  booking: Booking;
}

interface SharedRide {
  city: City;
  host: Phone;
  ride: CarpoolRide;
  seats: BookedSeat[];
}

const MISHAPS: Record<string, (shared: SharedRide) => Promise<unknown>> = {
  async 'host stayed at home'(shared) {
    const { city, host, ride } = shared;
    const car = startCar(city, host, { ...ride, polyline: encodePolyline([airport]) });
    car.stand(120);
    await car.report();
    await host.reachStop({ tripId: ride.id, stopIdx: 1 });
    await complete(shared);

    // A fault can hold up Start or Complete for so long that the car could have come unseen.
    const lateStartMs = Date.parse(String(ride.startedAt)) - Date.parse(ride.departAt);
    const silenceMs = Math.max(lateStartMs, city.clock.now().getTime() - car.atMs);
    if (silenceMs < SHORT_SILENCE_MS) city.truth.undrivenRideIds.push(ride.id);
  },

  async 'host stayed away unseen'(shared) {
    await complete(shared);
    for (const { passenger, booking } of shared.seats) {
      await unlessRefused(passenger.reportDidNotRide({ id: booking.id }));
    }
  },

  async 'host’s phone died'(shared) {
    const car = startCar(shared.city, shared.host, shared.ride);
    await car.report();
    driveToStop(car, shared.ride, 2);
    await car.arrive();
    await complete(shared);
    shared.city.truth.drivenRideIds.push(shared.ride.id);
  },

  async 'host cancelled on the way'({ city, host, ride }) {
    const car = startCar(city, host, ride);
    driveToStop(car, ride, 1);
    await car.report();
    await host.cancelRide({ id: ride.id });
  },
};

export async function driveRide(city: City, host: Phone, id: string, seats: BookedSeat[]) {
  const { dice } = host;
  const shared = { city, host, seats, ride: await host.startRide({ id }) };
  if (dice.chance(0.35)) {
    const [name, mishap] = dice.pick(Object.entries(MISHAPS));
    noteMishap(city, name);
    await mishap(shared);
    return;
  }

  const absent = dice.chance(0.1) ? seats.at(0) : undefined;
  if (absent) await unlessRefused(host.markNotPickedUp({ id: absent.booking.id }));
  const car = startCar(city, host, shared.ride);
  driveToStop(car, shared.ride, 2);
  await car.report();
  await complete(shared);
  city.truth.drivenRideIds.push(id);
}

/**
 * Drives from the start to a stop. It leaves each earlier stop no sooner than a few minutes before
 * its time.
 */
function driveToStop(car: Car, { stops, stopTimes }: CarpoolRide, untilIdx: number) {
  for (let idx = 0; idx < untilIdx; idx++) {
    car.stand(Math.max(30, (Date.parse(stopTimes[idx]) - car.atMs) / 1000 - 240));
    car.driveTo(locateOnLine(car.line, stops[idx + 1], { fromM: car.alongM }).alongM);
  }
}

async function complete({ city, host, ride }: SharedRide) {
  await host.completeRide({ id: ride.id });
  city.acknowledged.completedIds.push(ride.id);
}
