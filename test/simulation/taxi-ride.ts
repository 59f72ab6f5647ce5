// This file plays a taxi trip from its PIN to its bill, with the mishaps that can happen on the
// way.
import { computeFare, standardRules, type TaxiTrip } from '@humraah/contract';
import { hebbal } from '../places';
import { startCar, type Car } from './car';
import { noteMishap, type City } from './city';
import { unlessRefused, type Phone } from './phone';
import { SILENT_AFTER_S } from './settings';
import { sayDuePaid, settle } from './wallet';

interface Ride {
  city: City;
  driver: Phone;
  rider: Phone;
  trip: TaxiTrip;
  car: Car;
}

const MISHAPS: Record<string, (ride: Ride) => Promise<unknown>> = {
  async 'End tapped late'(ride) {
    await driveOnAfterDropOff(ride);
    await ride.driver.endTaxiTrip({ id: ride.trip.id });
  },

  async 'End never tapped'(ride) {
    const { driver, trip } = ride;
    await driveOnAfterDropOff(ride);
    while (!(await driver.getTaxiTrip({ id: trip.id })).endedAt) await driver.waitForEvent();
  },

  async 'End tapped with no signal'(ride) {
    const { driver, trip, car } = ride;
    dropRiderAt(ride, trip.distanceM);
    const at = new Date(car.atMs).toISOString();
    car.driveAway(240);
    await car.report();
    await driver.endTaxiTrip({ id: trip.id, at });
  },

  async 'signal lost, so the rider ends'(ride) {
    const { city, rider, trip, car } = ride;
    car.driveTo(300);
    await car.report();
    const silentFromMs = car.atMs;
    // The rider has to outwait the city's long silence limit, so the clock cannot cap the unseen
    // minutes as it would on the road. This car therefore keeps to the map's pace.
    car.driveTo(trip.distanceM, trip.distanceM / trip.durationS);
    dropRiderAt(ride, trip.distanceM);
    await city.clock.waitUntil(Math.max(car.atMs, silentFromMs + SILENT_AFTER_S * 1000));
    await rider.endTaxiTrip({ id: trip.id });
    await car.report();
  },

  async 'rider got out half way'(ride) {
    dropRiderAt(ride, ride.trip.distanceM / 2);
    await endAtOnce(ride);
  },
};

/** Drives a trip that has started until it is completed, and notes what it should cost. */
export async function driveRider(city: City, driver: Phone, rider: Phone, trip: TaxiTrip) {
  const ride = { city, driver, rider, trip, car: startCar(city, driver, trip) };
  const secondPhone = city.secondPhones.get(driver.id);
  if (secondPhone) await pingFromHome(ride, secondPhone);

  if (driver.dice.chance(0.15)) {
    const [name, mishap] = driver.dice.pick(Object.entries(MISHAPS));
    noteMishap(city, name);
    await mishap(ride);
  } else {
    dropRiderAt(ride, trip.distanceM);
    const { payments } = await endAtOnce(ride);
    const upiFare = payments.find(({ kind, method }) => kind === 'fare' && method === 'upi');
    const due = payments.find(({ isDue, payeeId }) => isDue && payeeId === driver.id);
    if (upiFare && rider.dice.chance(0.3)) await lieAboutUpi(ride, upiFare.id);
    else if (due && rider.dice.chance(0.5)) await sayDuePaid(city, rider, driver, due);
    else if (driver.dice.chance(0.9)) await settle(driver, payments);
  }
  city.acknowledged.completedIds.push(trip.id);
}

function dropRiderAt({ city, trip, car }: Ride, alongM: number) {
  car.driveTo(alongM);
  car.stand(30);
  const durationS = (car.atMs - Date.parse(String(trip.startedAt))) / 1000;
  const { farePaise } = computeFare(standardRules.fares[trip.vehicleClass], alongM, durationS);
  city.truth.fares.push({ id: trip.id, farePaise });
}

async function endAtOnce({ driver, trip, car }: Ride) {
  await car.report();
  return driver.endTaxiTrip({ id: trip.id, at: new Date(car.atMs).toISOString() });
}

async function driveOnAfterDropOff(ride: Ride) {
  dropRiderAt(ride, ride.trip.distanceM);
  ride.car.driveAway(480);
  await ride.car.report();
}

/** The two phones' pings are dated in turn, which would scramble a meter that counted both. */
async function pingFromHome({ city, trip, car }: Ride, secondPhone: Phone) {
  noteMishap(city, 'second phone at home');
  const timesMs = Array.from({ length: 24 }, (_, idx) => car.atMs + 2500 + idx * 5000);
  const { lat, lon } = hebbal;
  await city.clock.waitUntil(Math.max(...timesMs));
  await secondPhone.sendPings({
    pings: timesMs.map((atMs) => ({ tripId: trip.id, lat, lon, at: new Date(atMs).toISOString() })),
  });
}

/** The rider may pay in another way at the same moment, and then either step is refused. */
async function lieAboutUpi({ city, driver, rider }: Ride, id: string) {
  await unlessRefused(rider.markReceived({ id }));
  await unlessRefused(driver.markNotReceived({ id }));
  noteMishap(city, 'lie about UPI');
  city.truth.unpaidUpiIds.push(id);
}
