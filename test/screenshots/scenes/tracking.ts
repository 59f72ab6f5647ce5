import { decodePolyline, headingDeg, measureLine, pointAlong } from '@humraah/contract';

import { hebbal, indiranagar, koramangala, mgRoad, northOf } from '../../places';
import { acceptTrip, bookTaxi, goOnline, startTrip } from '../../steps/taxi';
import { aNewPerson, type Scenes } from '../scene';

const nearby = northOf(koramangala, 1500);

function poseAlong(polyline: string, alongM: number) {
  const line = measureLine(decodePolyline(polyline));
  const { lat, lon } = pointAlong(line, alongM);
  return { lat, lon, heading: headingDeg(pointAlong(line, alongM - 10), { lat, lon }) };
}

export const scenes: Scenes = {
  async 'a driver is asked for their location'(openPhone) {
    const driver = await aNewPerson({ vehicleClass: 'suv' });
    const { t, tap, see, shot, setPermission } = await openPhone({
      signedInAs: driver,
      permissions: { location: 'blocked', backgroundLocation: 'undetermined' },
    });
    await tap(t('taxi.home.drive'));
    await tap(t('driver.console.goOnline'));
    await see(t('tracking.problems.noPermission.title'));
    await shot('location-blocked');
    await tap(t('common.openSettings'));

    await setPermission('location', 'granted');
    await tap(t('driver.console.goOnline'));
    await see(t('tracking.explain.title'));
    await shot('background-explained');

    await tap(t('common.notNow'));
    await see(t('tracking.problems.noBackground.title'));
    await shot('background-reminder');
    await driver.emit('driver:online', { online: false });
  },

  async 'a driver and a rider watch the same car'(openPhone) {
    const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'suv' });
    const rider = await aNewPerson({ name: 'Asha Rao' });
    await goOnline(driver, nearby);
    const stops = [koramangala, indiranagar, hebbal];
    const trip = await bookTaxi(rider, { stops, vehicleClass: 'suv' });
    await acceptTrip(driver, trip);
    await driver.emit('driver:online', { online: false });
    const driving = await openPhone({ signedInAs: driver, at: nearby });
    const riding = await openPhone({ signedInAs: rider });
    await riding.see(riding.t('taxi.live.pin'));
    await driving.shot('guidance-to-pickup');
    await riding.shot('car-coming');

    await startTrip(driver, trip);
    await driving.moveTo(poseAlong(trip.polyline, 1200));
    await driving.shot('guidance-on-route');
    await riding.shot('car-on-route');

    await driving.moveTo(mgRoad);
    await driving.shot('guidance-rerouted');
    await driving.goOffline();
    await riding.skipAhead(75);
    await riding.shot('car-rerouted-and-silent');
  },
};
