import type { LatLon } from '@humraah/contract';

import { aNewPerson } from '../browser/harness/server';
import { indiranagar, koramangala, mgRoad, northOf } from '../places';
import { bookTaxi } from '../steps/taxi';
import type { OpenMeteredPhone } from './metered-phone';

const TRIPS = [
  [koramangala, indiranagar],
  [northOf(indiranagar, 1000), mgRoad],
];

/** A driver spends an hour online with the app open, and takes two cash trips in it. */
export async function measureDriver(openPhone: OpenMeteredPhone) {
  const driver = await aNewPerson({ vehicleClass: 'mini' });
  let position: LatLon = northOf(koramangala, 1500);
  const { t, tap, see, page, count, drive, pass } = await openPhone({
    signedInAs: driver,
    at: position,
  });
  await tap(t('taxi.home.drive'));
  await tap(t('driver.console.goOnline'));
  await see(t('driver.console.online'));

  // The position changes in place, so that the phone reports it only when its next fix is due.
  function moveTo(next: LatLon) {
    position = next;
    return page.evaluate((to) => Object.assign(window.phone.getState().position, to), next);
  }

  return count(async () => {
    for (const stops of TRIPS) {
      await pass(10);
      const { id: tripId, pin = '', polyline } = await bookTaxi(await aNewPerson(), { stops });
      await tap(t('driver.offer.accept'));
      await see(t('driver.trip.arrived'));
      const approach = await driver.getDirections({ tripId, lat: position.lat, lon: position.lon });
      await drive(approach.polyline, 5, moveTo);
      await tap(t('driver.pin.open'));
      for (const digit of pin) await tap(new RegExp(`^${digit}$`));
      await see(t('driver.end.open'));
      await drive(polyline, 15, moveTo);
      await tap(t('driver.end.open'));
      await see(t('driver.end.title'));
      await tap(t('driver.end.confirm'));
      await tap(t('money.collect.received.cash'));
      await see(t('driver.over.yourFare'));
      await tap(t('driver.over.next'));
    }
  });
}
