import type { LatLon, VehicleClass } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';

import { readServerTime, serverUrl } from '../../browser/harness/server';
import { hebbal, indiranagar, koramangala, northOf } from '../../places';
import { topUp } from '../../steps/money';
import {
  acceptTrip,
  bookTaxi,
  driveTrip,
  goOnline,
  startTrip,
  wrongPinFor,
} from '../../steps/taxi';
import { aNewPerson, type Scenes } from '../scene';

async function anOnlineDriver(vehicleClass: VehicleClass = 'mini') {
  const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass });
  await goOnline(driver);
  return driver;
}

async function pingFrom(driver: Person, tripId: string, { lat, lon }: LatLon) {
  const at = (await readServerTime()).toISOString();
  await driver.sendPings({ pings: [{ tripId, lat, lon, heading: 180, at }] });
}

async function anAssignedTrip(rider: Person, overrides?: Parameters<typeof bookTaxi>[1]) {
  const driver = await anOnlineDriver();
  const trip = await bookTaxi(rider, overrides);
  await acceptTrip(driver, trip);
  await pingFrom(driver, trip.id, northOf(koramangala, 1500));
  return { driver, trip };
}

function goHome(driver: Person) {
  return driver.emit('driver:online', { online: false });
}

export const scenes: Scenes = {
  async 'a trip from the search to its receipt'(openPhone) {
    const rider = await aNewPerson({ name: 'Asha Rao' });
    const { t, tap, see, shot, scrollTo, skipAhead } = await openPhone({ signedInAs: rider });
    const driver = await anOnlineDriver();
    const trip = await bookTaxi(rider, {
      stops: [koramangala, indiranagar, hebbal],
      pickupNote: 'Gate 2',
    });
    await see(t('taxi.searching.asking', { count: 1 }));
    await shot('searching');

    await acceptTrip(driver, trip);
    await pingFrom(driver, trip.id, northOf(koramangala, 1500));
    await see(t('taxi.live.pin'));
    await shot('assigned');
    await tap(t('taxi.trip.detailsTitle'));
    await shot('details');
    await tap(t('common.close'));

    await skipAhead(120);
    await pingFrom(driver, trip.id, northOf(koramangala, 80));
    await see(t('taxi.live.arriving'));
    await shot('arriving');

    await startTrip(driver, trip);
    await driveTrip(serverUrl(), driver, trip, { durationS: 600, untilM: 3000 });
    await skipAhead(1);
    await shot('in-progress');

    await skipAhead(660);
    await tap(t('rideCheck.fine'));
    await see(t('taxi.end.silence'));
    await shot('driver-silent');
    await tap(t('taxi.end.open'));
    await see(t('taxi.end.whereTitle'));
    await tap(t('taxi.end.confirm'));
    await see(t('taxi.receipt.complete'));
    await goHome(driver);
    await shot('receipt-cash');
    await scrollTo(t('money.bill.base'));
    await shot('receipt-lines');
  },

  async 'a trip paid from the wallet'(openPhone) {
    const rider = await aNewPerson();
    await topUp(rider, 50_000);
    const { t, see, shot } = await openPhone({ signedInAs: rider });
    const { driver, trip } = await anAssignedTrip(rider, { paymentMethod: 'wallet' });
    await see(t('taxi.live.pin'));
    await startTrip(driver, trip);
    await driveTrip(serverUrl(), driver, trip);
    await driver.endTaxiTrip({ id: trip.id });
    await goHome(driver);
    await see(t('taxi.receipt.paid'));
    await shot('receipt-paid');
  },

  async 'a locked PIN, and a late cancellation'(openPhone) {
    const rider = await aNewPerson();
    const { t, tap, see, shot, skipAhead } = await openPhone({ signedInAs: rider });
    const { driver, trip } = await anAssignedTrip(rider);
    await tap(t('taxi.cancel.open'));
    await shot('cancel-free');
    await tap(t('taxi.cancel.keep'));

    await driver.arriveAtPickup({ id: trip.id });
    await Promise.allSettled(
      Array.from({ length: 5 }, () =>
        driver.startTaxiTrip({ id: trip.id, pin: wrongPinFor(trip) }),
      ),
    );
    await see(t('taxi.live.pinLocked'));
    await shot('pin-locked');

    await skipAhead(200);
    await tap(t('taxi.cancel.open'));
    await tap(t('taxi.cancel.reasons.plans_changed'));
    await shot('cancel-with-fee');
    await tap(t('taxi.cancel.confirmWithFee', { fee: '₹30' }));
    await see(t('taxi.cancelled.title'));
    await goHome(driver);
    await shot('cancelled');
    await tap(t('taxi.cancelled.bookAgain'));
    await see(t('taxi.fare.dues'));
    await shot('quote-with-dues');
  },

  async 'the driver cancels and no other comes'(openPhone) {
    const rider = await aNewPerson();
    const { t, see, shot, skipAhead } = await openPhone({ signedInAs: rider });
    await anOnlineDriver('sedan');
    const { driver, trip } = await anAssignedTrip(rider);
    await see(t('taxi.live.pin'));
    await driver.cancelTaxiTrip({ id: trip.id, reason: 'vehicle_trouble' });
    await see(t('taxi.searching.nobodyNear'));
    await shot('nobody-near');

    await skipAhead(310);
    await see(t('taxi.alternatives.title'));
    await shot('no-driver');
  },
};
