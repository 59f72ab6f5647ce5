// Set MAP_FILE to see these scenes on real streets.
import type { Place } from '@humraah/contract';

import { advanceServerClock, findSharePage, serverUrl } from '../../browser/harness/server';
import { airport, indiranagar, koramangala, mysuru, whitefield } from '../../places';
import { acceptTrip, bookTaxi, driveTrip, goOnline, startTrip } from '../../steps/taxi';
import { aNewPerson, type OpenPhone, type Scenes } from '../scene';

/** Photographs a trip that is a third done, in the app and then on its share page. */
async function photographTrip(openPhone: OpenPhone, dropOff: Place, name: string) {
  const rider = await aNewPerson({ name: 'Asha Rao' });
  const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
  await goOnline(driver, koramangala);
  const trip = await bookTaxi(rider, { stops: [koramangala, dropOff] });
  await acceptTrip(driver, trip);
  await startTrip(driver, trip);
  const part = { durationS: Math.round(trip.durationS / 3), untilM: trip.distanceM / 3 };
  await driveTrip(serverUrl(), driver, trip, part);
  driver.socket.close();

  const { page, openLink, shot } = await openPhone({ signedInAs: rider });
  await openLink(`humraah://trip/taxi/${trip.id}`);
  await page.getByTestId('map-car').waitFor({ state: 'attached' });
  await shot(`${name}-app`);
  await page.goto(await findSharePage(rider, trip.id));
  await shot(`${name}-share-page`);
  return { driver, trip, page, shot };
}

export const scenes: Scenes = {
  async home(openPhone) {
    const { shot } = await openPhone({ signedInAs: await aNewPerson() });
    await shot('home');
  },

  async 'in town, and then far from the route'(openPhone) {
    const { driver, trip, page, shot } = await photographTrip(openPhone, indiranagar, 'town');
    const at = (await advanceServerClock(1200)).toISOString();
    const { lat, lon } = whitefield;
    await driver.sendPings({ pings: [{ tripId: trip.id, lat, lon, at }] });
    await page.getByText('Whitefield').first().waitFor();
    await shot('off-route-share-page');
  },

  async 'across the city'(openPhone) {
    await photographTrip(openPhone, airport, 'city');
  },

  async 'between cities'(openPhone) {
    await photographTrip(openPhone, mysuru, 'highway');
  },
};
