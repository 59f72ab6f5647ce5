import { acceptTrip, bookTaxi, goOnline, type TaxiOverrides } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  koramangala,
  launchApp,
  northOf,
  phone,
  see,
  tap,
} from '../harness';

const twoKmAway = northOf(koramangala, 2000);

export async function aRiderBooks(overrides?: TaxiOverrides) {
  const rider = await aUser({ name: 'Asha Rao' });
  return { rider, trip: await bookTaxi(rider, overrides) };
}

/** The app is on Home, two kilometres from Koramangala. */
export async function launchAsDriver({ online = true } = {}) {
  const driver = await anApprovedUser();
  phone.position = twoKmAway;
  if (online) await goOnline(driver, twoKmAway);
  await launchApp({ signedInAs: driver });
  if (online) await see('Online as a driver');
  return driver;
}

/** The app shows the way to the pickup. */
export async function launchOnTheWay(overrides?: TaxiOverrides) {
  const driver = await anApprovedUser();
  phone.position = twoKmAway;
  await goOnline(driver, twoKmAway);
  const booked = await aRiderBooks(overrides);
  await acceptTrip(driver, booked.trip);
  await launchApp({ signedInAs: driver });
  await see('I’ve arrived');
  return { ...booked, driver };
}

export async function keyIn(pin = '') {
  for (const digit of pin) await tap(digit);
}
