import { inMinutes, readServerTime, serverUrl } from '../../browser/harness/server';
import { hebbal, indiranagar, koramangala, mgRoad, northOf } from '../../places';
import { runUpFee, topUp } from '../../steps/money';
import { acceptTrip, bookTaxi, goOnline } from '../../steps/taxi';
import { aNewPerson, SMALLEST_PHONE, type Scenes } from '../scene';

const PARKED_AT_DEG = [
  [0.005, 0.001],
  [-0.003, 0.005],
  [0.001, -0.006],
] as const;

async function aCommuter(details: Parameters<typeof aNewPerson>[0] = { name: 'Asha Rao' }) {
  const rider = await aNewPerson(details);
  await rider.savePlace({ kind: 'home', place: indiranagar });
  await rider.savePlace({ kind: 'work', place: hebbal });
  return rider;
}

function parkSedans() {
  return Promise.all(
    PARKED_AT_DEG.map(async ([north, east]) => {
      const driver = await aNewPerson({ vehicleClass: 'sedan' });
      await goOnline(driver, { lat: koramangala.lat + north, lon: koramangala.lon + east });
    }),
  );
}

export const scenes: Scenes = {
  async 'a commuter with a taxi due soon'(openPhone) {
    const rider = await aCommuter();
    const trip = await bookTaxi(rider, {
      scheduledAt: await inMinutes(20),
      stops: [koramangala, mgRoad, indiranagar],
    });
    await parkSedans();
    const { t, tap, see, shot, skipAhead } = await openPhone({ signedInAs: rider });
    await see(/^₹\d+ · /);
    await shot('01-home');
    await tap(t('taxi.home.taxiTo', { place: t('places.work') }));
    await tap(/ · ₹/);
    await see(t('taxi.quote.clash.confirm'));
    await shot('02-overlap');
    await tap(t('common.notNow'));
    await tap(t('common.back'));

    await tap(t('taxi.home.next.taxi', { place: indiranagar.label }));
    await tap(t('trips.detail.change'));
    await see(t('common.vehicleClass.sedan'));
    await skipAhead(360);
    const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
    await goOnline(driver);
    await skipAhead(10);
    await tap(/ · ₹/);
    await see(t('taxi.quote.notSaved'));
    await shot('03-not-saved');
    await tap(t('taxi.quote.seeTrip'));
    await shot('04-searching');

    await tap(t('taxi.cancel.open'));
    await acceptTrip(driver, trip);
    await see(t('taxi.cancel.reasons.driver_asked'));
    await shot('05-cancel-sheet-stays');
    await tap(t('taxi.cancel.keep'));
    const { lat, lon } = northOf(koramangala, 1500);
    const at = (await readServerTime()).toISOString();
    await driver.sendPings({ pings: [{ tripId: trip.id, lat, lon, heading: 180, at }] });
    await shot('06-driver-early');
    await rider.cancelTaxiTrip({ id: trip.id });
    await driver.emit('driver:online', { online: false });
  },

  async 'dues and a short wallet'(openPhone) {
    const rider = await aCommuter({ name: 'Venkatanarasimha Raju', vehicleClass: 'suv' });
    await topUp(rider, 5000);
    await runUpFee(serverUrl(), rider, await aNewPerson({ vehicleClass: 'mini' }));
    await rider.setDefaultPayment({ paymentMethod: 'wallet' });

    for (const [size, options] of Object.entries({ usual: {}, smallest: SMALLEST_PHONE })) {
      const { t, tap, see, shot, scrollTo } = await openPhone({ signedInAs: rider, ...options });
      await see(/^₹\d+ · /);
      await shot(`07-home-${size}`);
      await tap(t('taxi.home.taxiTo', { place: t('places.home') }));
      await see(t('money.bill.withDues'));
      await shot(`08-quote-${size}`);
      await scrollTo(/ · ₹/);
      await shot(`09-quote-scrolled-${size}`);
    }
  },
};
