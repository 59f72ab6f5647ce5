import { advanceClock } from '@humraah/dev-server/client/http';
import { addMinutes } from 'date-fns/addMinutes';

import { serverUrl } from '../../browser/harness/server';
import { airport, indiranagar, koramangala, mgRoad, northOf } from '../../places';
import {
  acceptTrip,
  bookTaxi,
  driveTrip,
  goOnline,
  startTrip,
  type TaxiOverrides,
} from '../../steps/taxi';
import { aNewPerson, type Scenes } from '../scene';

const guest = { name: 'Kamala Rao', phone: '9845012345' };

async function aRider() {
  const rider = await aNewPerson({ name: 'Asha Rao' });
  await rider.savePlace({ kind: 'work', place: airport });
  return rider;
}

/** The driver is offline again, so that no later scene's trip is offered to them. */
async function anAssignedTrip(overrides: TaxiOverrides = {}) {
  const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'sedan' });
  const rider = await aRider();
  await goOnline(driver);
  const trip = await bookTaxi(rider, { vehicleClass: 'sedan', ...overrides });
  await acceptTrip(driver, trip);
  await driver.emit('driver:online', { online: false });
  return { rider, driver, trip };
}

export const scenes: Scenes = {
  async 'the options of a quote'(openPhone) {
    const { t, tap, type, see, shot } = await openPhone({
      signedInAs: await aRider(),
      at: koramangala,
    });
    await see(/₹/);
    await tap(new RegExp(`^${t('taxi.home.taxiTo', { place: t('places.work') })}`));
    await see(t('taxiOptions.bags', { count: 3 }));
    await shot('long-quote');
    await tap(t('taxiOptions.title'));
    await see(t('taxiOptions.guest.label'));
    await shot('options');
    await tap(t('taxiOptions.thereAndBack.label'));
    await tap(t('taxiOptions.guest.label'));
    await type(t('taxiOptions.guest.name'), guest.name);
    await tap(t('common.save'));
    await shot('guest-without-number');
    await type(t('taxiOptions.guest.phone'), guest.phone);
    await tap(t('common.save'));
    await see(t('taxiOptions.guest.changePickup'));
    await shot('options-chosen');
    await tap(t('common.done'));
    await see(t('taxiOptions.bags', { count: 3 }));
    await shot('quote-with-options');
  },

  async 'a search that keeps going'(openPhone) {
    const rider = await aRider();
    const scheduledAt = addMinutes(await advanceClock(serverUrl(), 0), 16).toISOString();
    const { id } = await bookTaxi(rider, { scheduledAt, keepSearching: true, vehicleClass: 'suv' });
    const { t, tap, see, shot, openLink, skipAhead } = await openPhone({ signedInAs: rider });
    await openLink(`humraah://trip/taxi/${id}`);
    await see(t('trips.detail.change'));
    await shot('scheduled');
    await tap(t('trips.detail.change'));
    await tap(t('taxiOptions.title'));
    await see(t('taxiOptions.guest.label'));
    await shot('keep-searching-switch');
    await tap(t('common.done'));
    await skipAhead(420);
    await openLink(`humraah://trip/taxi/${id}`);
    await see(t('taxi.searching.nobodyNear'));
    await shot('still-searching');

    await skipAhead(720);
    const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'suv' });
    const driversPhone = await openPhone({ signedInAs: driver, at: northOf(koramangala, 2000) });
    await goOnline(driver);
    await driversPhone.see(t('driver.offer.title'));
    await driversPhone.shot('offer-after-the-booked-time');
    await driversPhone.tap(t('driver.offer.accept'));
    await driversPhone.see(koramangala.label);
    await see(t('taxi.live.pin'));
    await driversPhone.shot('driver-after-the-booked-time');
    await shot('driver-found-late');
    await driver.emit('driver:online', { online: false });
    await rider.cancelTaxiTrip({ id });
  },

  async 'a guest goes there and back'(openPhone) {
    const { rider, driver, trip } = await anAssignedTrip({ guest, waitS: 1800 });
    const [{ t, tap, see, shot }, driversPhone] = await Promise.all([
      openPhone({ signedInAs: rider, at: mgRoad }),
      openPhone({ signedInAs: driver, at: koramangala }),
    ]);
    await see(new RegExp(guest.name));
    await shot('home-with-guest-trip');
    await tap(new RegExp(guest.name));
    await see(t('taxi.live.pin'));
    await shot('booker-follows');
    await driversPhone.see(guest.name);
    await driversPhone.shot('driver-meets-guest');

    await startTrip(driver, trip);
    await advanceClock(serverUrl(), 400);
    await driversPhone.skipAhead(1);
    await driversPhone.moveTo(indiranagar);
    await see(t('taxiOptions.thereAndBack.riderTitle'));
    await shot('rider-at-the-turn');
    await driversPhone.see(t('taxiOptions.thereAndBack.driverTitle', guest));
    await driversPhone.shot('driver-at-the-turn');
  },

  async 'a change of route'(openPhone) {
    const { rider, driver, trip } = await anAssignedTrip();
    await startTrip(driver, trip);
    const [{ t, tap, type, see, shot, scrollTo }, driversPhone] = await Promise.all([
      openPhone({ signedInAs: rider, at: koramangala }),
      openPhone({ signedInAs: driver, at: koramangala }),
    ]);
    await see(t('stopChanges.open'));
    await shot('riding');
    await tap(t('stopChanges.open'));
    await see(t('stopChanges.hint'));
    await shot('change-stops');
    await tap(t('taxi.stops.add'));
    await type(t('places.searchLabel'), 'MG Road');
    await tap(/^MG Road/);
    await see(t('stopChanges.newEstimate'));
    await shot('new-estimate');

    await tap(`${t('common.dropOff')}: Indiranagar`);
    await tap(t('places.work'));
    const ask = new RegExp(t('stopChanges.ask', { fare: '₹' }));
    await see(ask);
    await shot('needs-the-drivers-yes');
    await tap(ask);
    await see(t('stopChanges.request.open'));
    await shot('waiting-for-the-driver');
    await driversPhone.see(t('stopChanges.driver.agree'));
    await driversPhone.shot('driver-asked');
    await driversPhone.tap(t('stopChanges.driver.decline'));
    await see(t('stopChanges.request.declined'));
    await shot('driver-declined');

    const changed = await rider.changeStops({ id: trip.id, stops: [koramangala, mgRoad] });
    await driversPhone.see(t('stopChanges.driver.changed'));
    await driversPhone.shot('driver-told');
    await driversPhone.page.close();
    await driveTrip(serverUrl(), driver, changed);
    await driver.endTaxiTrip({ id: trip.id });
    await scrollTo(t('stopChanges.note.dropOff', { from: 'Indiranagar', to: 'MG Road' }));
    await shot('receipt-with-change');
  },
};
