import type { PaymentMethod } from '@humraah/contract';
import { secondsInWeek } from 'date-fns/constants';

import { advanceServerClock, inMinutes, serverUrl } from '../../browser/harness/server';
import {
  indiranagar,
  koramangala,
  mandya,
  mgRoad,
  mysuru,
  northOf,
  whitefield,
} from '../../places';
import {
  acceptTrip,
  bookTaxi,
  completeTrip,
  driveTrip,
  goOnline,
  startTrip,
} from '../../steps/taxi';
import { aNewPerson, type Scenes } from '../scene';

/** The car has reached Mandya, and nobody has ended the trip. */
async function aLongTrip(paymentMethod: PaymentMethod) {
  const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
  const rider = await aNewPerson({ name: 'Asha Rao' });
  await rider.addCard({ token: 'tok_succeeds' });
  await goOnline(driver, koramangala);
  const trip = await bookTaxi(rider, { stops: [koramangala, mandya], paymentMethod });
  await acceptTrip(driver, trip);
  await driver.emit('driver:online', { online: false });
  await startTrip(driver, trip);
  await driveTrip(serverUrl(), driver, trip);
  return { rider, driver, trip };
}

async function aDriverWithLastWeeksTrips() {
  const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
  const rider = await aNewPerson({ name: 'Asha Rao' });
  await rider.addCard({ token: 'tok_succeeds' });
  for (const dropOff of [indiranagar, mgRoad]) {
    await goOnline(driver, koramangala);
    const trip = await bookTaxi(rider, { stops: [koramangala, dropOff], paymentMethod: 'card' });
    await acceptTrip(driver, trip);
    await completeTrip(driver, trip, serverUrl());
  }
  await driver.emit('driver:online', { online: false });
  await advanceServerClock(secondsInWeek);
  return driver;
}

/** Makes two busy areas near Koramangala, and returns a function that clears them. */
async function schedulePickups() {
  const scheduledAt = await inMinutes(120);
  const cancels = await Promise.all(
    [indiranagar, indiranagar, indiranagar, mgRoad, mgRoad, mgRoad].map(async (pickup) => {
      const rider = await aNewPerson();
      const { id } = await bookTaxi(rider, { stops: [pickup, whitefield], scheduledAt });
      return () => rider.cancelTaxiTrip({ id });
    }),
  );
  return () => Promise.all(cancels.map((cancel) => cancel()));
}

export const scenes: Scenes = {
  async 'a driver looks at demand and past weeks'(openPhone) {
    const driver = await aDriverWithLastWeeksTrips();
    const cancelPickups = await schedulePickups();
    const { t, tap, see, shot, scrollTo } = await openPhone({
      signedInAs: driver,
      at: koramangala,
    });
    await tap(t('taxi.home.drive'));
    await see(t('driver.console.offline'));
    await shot('console');
    await tap(t('busyAreas.title'));
    await see(t('busyAreas.allHours'));
    await shot('busy-areas');
    await tap(t('common.back'));

    await tap(t('earnings.open'));
    await tap(t('earnings.previousWeek'));
    await see(t('earnings.wholeWeek'));
    await shot('earnings-week');
    await tap(/, ₹[1-9][\d,]*$/);
    await scrollTo(t('earnings.toCollect'));
    await shot('earnings-day');
    await cancelPickups();
  },

  async 'an offer draws its routes on a small phone'(openPhone) {
    const driver = await aNewPerson({ vehicleClass: 'sedan' });
    const size = { width: 360, height: 640 };
    const { t, see, shot } = await openPhone({ signedInAs: driver, at: koramangala, size });
    await goOnline(driver, koramangala);
    const rider = await aNewPerson({ name: 'Asha Rao' });
    const trip = await bookTaxi(rider, { stops: [indiranagar, whitefield], vehicleClass: 'sedan' });
    await see(t('driver.offer.title'));
    await shot('offer-map');
    await driver.emit('driver:online', { online: false });
    await rider.cancelTaxiTrip({ id: trip.id });
  },

  async 'a new driver has no demand near and no earnings'(openPhone) {
    const driver = await aNewPerson({ vehicleClass: 'mini' });
    const { t, tap, see, shot } = await openPhone({ signedInAs: driver, at: northOf(mysuru, 500) });
    await tap(t('taxi.home.drive'));
    await tap(t('busyAreas.title'));
    await see(t('busyAreas.none'));
    await shot('no-busy-areas');
    await tap(t('common.back'));
    await tap(t('earnings.open'));
    await see(t('earnings.emptyWeek'));
    await shot('no-earnings');
  },

  async 'a driver adds tolls with no signal'(openPhone) {
    const { driver } = await aLongTrip('cash');
    const phone = await openPhone({ signedInAs: driver, at: mandya });
    const { t, tap, see, shot, type } = phone;
    await see(t('driver.end.open'));
    await phone.goOffline();
    await tap(t('driver.end.open'));
    await type(t('tolls.label'), '165');
    await shot('tolls-at-end');
    await tap(t('driver.end.confirm'));
    await see(t('driver.pending.body'));
    await phone.scrollTo(t('money.kind.tolls'));
    await shot('tolls-pending');
    await phone.goOnline();
    await see(t('driver.over.title'));
    await shot('tolls-in-cash');
  },

  async 'a rider ends first, and is asked for the tolls'(openPhone) {
    const { rider, driver, trip } = await aLongTrip('card');
    const riders = await openPhone({ signedInAs: rider, at: mandya });
    const drivers = await openPhone({ signedInAs: driver, at: mandya });
    const { t } = drivers;
    await drivers.see(t('driver.end.open'));
    await rider.endTaxiTrip({ id: trip.id });
    await drivers.see(t('tolls.add'));
    await drivers.shot('ended-by-rider');
    await drivers.tap(t('tolls.add'));
    await drivers.type(t('tolls.label'), '1650');
    await drivers.tap(t('tolls.addToBill'));
    await drivers.shot('tolls-too-high');
    await drivers.type(t('tolls.label'), '165');
    await drivers.tap(t('tolls.addToBill'));
    await drivers.see(t('claims.asked', { name: 'Asha Rao' }));
    await drivers.shot('tolls-asked');

    const pay = t('tolls.payBy.card', { amount: '₹165' });
    await riders.see(pay);
    await riders.shot('tolls-to-answer');
    await riders.tap(pay);
    await riders.see(t('taxi.receipt.paid'));
    await riders.scrollTo(t('money.bill.base'));
    await riders.shot('tolls-on-receipt');
    await riders.tap(t('receipts.businessTrip'));
    await riders.see(t('receipts.company.none'));
    await riders.scrollTo(t('receipts.company.none'));
    await riders.shot('business-trip');
    await Promise.all([riders.page.waitForEvent('download'), riders.tap(t('receipts.share'))]);
  },
};
