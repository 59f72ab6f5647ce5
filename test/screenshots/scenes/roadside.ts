import { cubbonPark, indiranagar, northOf } from '../../places';
import { acceptTrip, bookTaxi, goOnline } from '../../steps/taxi';
import { aNewPerson, type Scenes } from '../scene';

const afar = northOf(cubbonPark, 1500);

export const scenes: Scenes = {
  async 'a pickup in a park, and a driver who arrives from afar'(openPhone) {
    const rider = await aNewPerson({ name: 'Asha Rao' });
    const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
    const phone = await openPhone({ signedInAs: rider, at: cubbonPark });
    const { t, tap, type, see, shot } = phone;
    await see(t('taxi.home.change'));
    await tap(t('taxi.home.whereTo'));
    await type(t('common.dropOff'), 'indiranagar');
    await tap(/^Indiranagar$/);
    await see(t('roadside.show'));
    await shot('quote');
    await tap(t('roadside.show'));
    await see(t('roadside.directions'));
    await shot('walk');
    await tap(t('common.close'));

    await goOnline(driver, afar);
    const trip = await bookTaxi(rider, { stops: [cubbonPark, indiranagar] });
    await acceptTrip(driver, trip);
    await driver.emit('driver:online', { online: false });
    const driversPhone = await openPhone({ signedInAs: driver, at: afar });
    await driversPhone.see(t('driver.trip.arrived'));
    await driversPhone.shot('driver-on-the-way');
    await driversPhone.tap(t('driver.trip.arrived'));
    await driversPhone.shot('driver-is-asked');
    await driversPhone.tap(t('roadside.farFromPickup.confirm'));
    await driversPhone.see(t('driver.waiting.moveCloser'));
    await driversPhone.shot('driver-not-waiting');

    await phone.relaunch();
    await see(t('taxi.live.pin'));
    await shot('car-still-coming');
    await phone.skipAhead(120);
    await driversPhone.moveTo(trip.roadsidePoints[0]);
    await see(t('taxi.live.arriving'));
    await shot('car-at-roadside');
    await rider.cancelTaxiTrip({ id: trip.id });
  },
};
