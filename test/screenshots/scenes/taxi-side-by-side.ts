import assert from 'node:assert';

import { decodePolyline, measureLine, pointAlong, type PaymentMethod } from '@humraah/contract';

import { indiranagar, koramangala, northOf } from '../../places';
import { aCard, topUp } from '../../steps/money';
import { aNewPerson, type OpenPhone, type Phone, type Scenes } from '../scene';

const LEGS = 6;

async function book({ t, tap, see }: Phone, method: PaymentMethod) {
  await see(t('taxi.home.change'));
  await tap(t('taxi.home.taxiTo', { place: t('places.home') }));
  await tap(t('money.choice.change', { method: t('common.paymentMethod.cash') }));
  await tap(method === 'card' ? /•••• 4242/ : t(`common.paymentMethod.${method}`));
  await tap(/ · ₹/);
}

/** A whole trip, done on the two phones alone, up to the moment that the bill appears. */
async function takeTrip(openPhone: OpenPhone, method: PaymentMethod) {
  const asha = await aNewPerson({ name: 'Asha Rao' });
  const ravi = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
  await asha.savePlace({ kind: 'home', place: indiranagar });
  await aCard(asha);
  await topUp(asha, 50_000);
  const [rider, driver] = await Promise.all([
    openPhone({ signedInAs: asha }),
    openPhone({ signedInAs: ravi, at: northOf(koramangala, 900) }),
  ]);
  const { t } = driver;

  async function shootBoth(step: string) {
    await rider.shot(`${method}-${step}-rider`);
    await driver.shot(`${method}-${step}-driver`);
  }

  await driver.tap(t('taxi.home.drive'));
  await driver.tap(t('driver.console.goOnline'));
  await driver.see(t('driver.console.online'));
  await book(rider, method);
  await driver.tap(t('driver.offer.accept'));
  await rider.see('Ravi Kumar');
  // So that no later scene's trip is offered to this driver.
  await ravi.emit('driver:online', { online: false });
  const trip = await asha.getTaxiTrip({ id: String((await ravi.getDriverState()).tripId) });
  await shootBoth('coming');

  await driver.skipAhead(150);
  await driver.moveTo(koramangala);
  await driver.tap(t('driver.pin.open'));
  for (const digit of String(trip.pin)) await driver.tap(new RegExp(`^${digit}$`));
  await driver.see(t('driver.end.open'));

  const line = measureLine(decodePolyline(trip.polyline));
  for (let leg = 1; leg <= LEGS; leg++) {
    await driver.skipAhead(Math.round(trip.durationS / LEGS));
    await driver.moveTo(pointAlong(line, (trip.distanceM * leg) / LEGS));
    if (leg === LEGS / 2) await shootBoth('halfway');
  }
  await driver.tap(t('driver.end.open'));
  await driver.tap(t('driver.end.confirm'));
  await driver.see(t('driver.over.title'));

  async function seePaid() {
    await rider.see(t('taxi.receipt.paid'));
    await driver.see(t('driver.over.yourFare'));
    await driver.see(t('trips.rating.ask', { name: 'Asha' }));
    await shootBoth('paid');
    const { payments, finalFarePaise } = await asha.getTaxiTrip({ id: trip.id });
    assert.deepEqual(
      payments.map((payment) => [payment.method, payment.status, payment.amountPaise]),
      [[method, 'succeeded', finalFarePaise]],
    );
  }
  return { t, rider, driver, shootBoth, seePaid };
}

export const scenes: Scenes = {
  async 'a trip paid in cash'(openPhone) {
    const { t, driver, shootBoth, seePaid } = await takeTrip(openPhone, 'cash');
    await shootBoth('bill');
    await driver.tap(t('money.collect.received.cash'));
    await seePaid();
  },

  async 'a trip paid by UPI'(openPhone) {
    const { t, rider, driver, shootBoth, seePaid } = await takeTrip(openPhone, 'upi');
    await rider.tap(t('money.upi.open'));
    await rider.shot('upi-apps');
    await rider.tap('PhonePe');
    await shootBoth('bill');
    await rider.tap(t('money.pay.havePaid'));
    await driver.see(t('claims.saysPaid', { name: 'Asha Rao' }));
    await driver.shot('upi-says-paid');
    await driver.tap(t('money.collect.received.upi'));
    await seePaid();
  },

  async 'a trip paid by card'(openPhone) {
    await (await takeTrip(openPhone, 'card')).seePaid();
  },

  async 'a trip paid from the wallet'(openPhone) {
    await (await takeTrip(openPhone, 'wallet')).seePaid();
  },
};
