import { roundPosition, type LatLon } from '@humraah/contract';

import { aNewPerson } from '../browser/harness/server';
import { koramangala, northOf } from '../places';
import { acceptTrip, goOnline, startTrip } from '../steps/taxi';
import type { OpenMeteredPhone } from './metered-phone';

const WAITING_MIN = 5;
const RIDING_MIN = 15;

/** A rider opens every tab, books a cash taxi, rides to the receipt, and then chats. */
export async function measureRider(openPhone: OpenMeteredPhone) {
  const rider = await aNewPerson();
  const driver = await aNewPerson({ vehicleClass: 'mini' });
  const stand = northOf(koramangala, 1500);
  const { t, tap, see, type, page, count, drive, pass, now, openLink } = await openPhone({
    signedInAs: rider,
    at: koramangala,
  });
  for (const tab of ['Carpool', 'Trips', 'Wallet', 'Profile', 'Taxi'] as const) {
    await page.getByRole('tab', { name: t(`shell.tabs.${tab}`), exact: true }).click();
  }
  await tap(t('taxi.home.whereTo'));
  await type(t('common.dropOff'), 'Indiranagar');
  await tap(/^Indiranagar$/);
  await see(/^Book Mini/);
  await goOnline(driver, stand);

  const booking = await count(() => tap(/^Book Mini/));
  const tripId = (await rider.getLiveTrips()).items[0]?.id ?? '';
  const trip = await rider.getTaxiTrip({ id: tripId });
  // The position is rounded as the driver's app rounds it.
  const ping = (at: LatLon) =>
    driver.emit('ping', { ...roundPosition(at), tripId, heading: 90, at: now() });

  const waiting = await count(async () => {
    await pass(10 / 60);
    await acceptTrip(driver, trip);
    const approach = await driver.getDirections({ tripId, lat: stand.lat, lon: stand.lon });
    await drive(approach.polyline, WAITING_MIN, ping);
    await startTrip(driver, trip);
  });
  const riding = await count(() => drive(trip.polyline, RIDING_MIN, ping));
  const ending = await count(async () => {
    await driver.endTaxiTrip({ id: tripId });
    await see(t('trips.rating.prompt'));
  });

  await openLink(`humraah://chat/${tripId}`);
  await see(t('trips.chat.empty'));
  const messageRead = await count(() => driver.emit('chat:send', { tripRef: tripId, text: 'Hi' }));
  const messageSent = await count(() => tap(t('trips.chat.quick.okay')));

  await driver.emit('driver:online', { online: false });
  await page.close();
  const tripRequests = [booking, waiting, riding, ending].flatMap(({ requests }) => requests);
  return { tripRequests, riding, ridingMin: RIDING_MIN, messageRead, messageSent };
}
