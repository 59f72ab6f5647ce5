import { setTimeout as pause } from 'node:timers/promises';
import { koramangala, northOf } from '../places';
import { noteMishap, type City } from './city';
import { hostRide } from './host';
import { unlessRefused, type Phone } from './phone';
import { driveRider } from './taxi-ride';
import { sayDuePaid, visitWallet } from './wallet';

/** Drives a taxi, and now and then hosts a carpool without going offline. */
export async function playDriver(city: City, driver: Phone) {
  while (city.phase !== 'closed') {
    const { online, offer, tripId } = await driver.getDriverState();
    if (tripId) await driveTrip(city, driver, tripId);
    else if (offer) await answerOffer(driver, offer.tripId);
    else if (!online) await goOnline(driver);
    else if (city.phase === 'busy' && driver.dice.chance(0.02)) await hostRide(city, driver);
    else await waitForWork(city, driver);
  }
}

async function goOnline(driver: Phone) {
  await visitWallet(driver);
  const input = {
    ...chooseWaitingPlace(driver),
    online: true,
    vehicleId: driver.vehicleId,
  } as const;
  await unlessRefused(driver.emit('driver:online', input));
}

async function waitForWork(city: City, driver: Phone) {
  const ping = { ...chooseWaitingPlace(driver), at: city.clock.now().toISOString() };
  await driver.emit('ping', ping);
  await driver.waitForEvent();
}

function chooseWaitingPlace({ dice }: Phone) {
  return northOf(koramangala, dice.below(3000));
}

async function answerOffer(driver: Phone, tripId: string) {
  const { dice } = driver;
  if (dice.chance(0.03)) await driver.emit('driver:online', { online: false });
  else if (dice.chance(0.05)) await unlessRefused(driver.emit('request:decline', { tripId }));
  else await unlessRefused(driver.emit('request:accept', { tripId }));
}

async function driveTrip(city: City, driver: Phone, id: string) {
  const { dice } = driver;
  if (dice.chance(0.04)) {
    await unlessRefused(driver.cancelTaxiTrip({ id, reason: 'vehicle_trouble' }));
    return;
  }
  if (dice.chance(0.02)) {
    noteMishap(city, 'driver never came');
    while ((await driver.getDriverState()).tripId === id) await pause(500);
    return;
  }
  // The rider may cancel at any moment before the PIN.
  const pickedUp = await unlessRefused(pickUp(city, driver, id));
  if (!pickedUp) return;

  await driveRider(city, driver, pickedUp.rider, pickedUp.trip);
  if (dice.chance(0.15)) await visitWallet(driver);
}

async function pickUp(city: City, driver: Phone, id: string) {
  const { riderId } = await driver.arriveAtPickup({ id });
  const rider = [...city.riders, ...city.commuters].find((each) => each.id === riderId) as Phone;
  const { pin = '' } = await rider.getTaxiTrip({ id });

  // Some riders cancel at the kerb, too late for it to be free, just as the PIN goes in.
  const cancelsLate = driver.dice.chance(0.15);
  if (cancelsLate) await pause(100);
  const [, trip] = await Promise.all([
    cancelsLate && cancelAtKerb(city, rider, driver, id),
    driver.startTaxiTrip({ id, pin }),
  ]);
  return { rider, trip };
}

async function cancelAtKerb(city: City, rider: Phone, driver: Phone, id: string) {
  const cancelled = await unlessRefused(rider.cancelTaxiTrip({ id }));
  const fee = cancelled?.payments.find(({ isDue }) => isDue);
  if (fee && rider.dice.chance(0.5)) await sayDuePaid(city, rider, driver, fee);
}
