import { randomInt } from 'node:crypto';

import { decodePolyline, measureLine, pointAlong } from '@humraah/contract';

import type { PhoneOptions } from '../../browser/harness/phone';
import { serverUrl } from '../../browser/harness/server';
import { airport, arabianSea, hebbal, indiranagar, koramangala, northOf } from '../../places';
import {
  acceptTrip,
  bookTaxi,
  driveTrip,
  goOnline,
  startTrip,
  wrongPinFor,
  type TaxiOverrides,
} from '../../steps/taxi';
import { approvePending, sendRc } from '../../steps/verification';
import { aNewPerson, type OpenPhone, type Phone, type Scenes } from '../scene';

const nearby = northOf(koramangala, 900);
const stops = [
  { ...koramangala, label: 'Forum Mall', area: 'Koramangala, Bengaluru' },
  { ...indiranagar, label: '100 Feet Road', area: 'Indiranagar, Bengaluru' },
];

const aDriver = () => aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'sedan' });

async function aRiderBooks(overrides: TaxiOverrides = {}) {
  const rider = await aNewPerson({ name: 'Asha Rao', idVerified: true });
  return { rider, trip: await bookTaxi(rider, { stops, vehicleClass: 'sedan', ...overrides }) };
}

/** The driver is offline again, so that no later scene's trip is offered to them. */
async function aDriverOnTheWay(
  openPhone: OpenPhone,
  overrides?: TaxiOverrides,
  options?: PhoneOptions,
) {
  const driver = await aDriver();
  await goOnline(driver, nearby);
  const booked = await aRiderBooks(overrides);
  await acceptTrip(driver, booked.trip);
  await driver.emit('driver:online', { online: false });
  const phone = await openPhone({ signedInAs: driver, at: nearby, ...options });
  return { ...booked, driver, phone };
}

async function keyIn(phone: Phone, pin = '') {
  for (const digit of pin) await phone.tap(new RegExp(`^${digit}$`));
}

export const scenes: Scenes = {
  async 'a driver takes a cash trip'(openPhone) {
    const phone = await openPhone({ signedInAs: await aDriver(), at: nearby });
    const { t, tap, see, shot } = phone;
    await tap(t('taxi.home.drive'));
    await see(t('driver.console.offline'));
    await shot('console-offline');
    await tap(t('driver.console.goOnline'));
    await see(t('driver.console.online'));

    const { trip } = await aRiderBooks({ pickupNote: 'Gate 2, by the taxi stand' });
    await see(t('driver.offer.title'));
    await shot('offer');
    await tap(t('driver.offer.accept'));
    await see(t('driver.trip.arrived'));
    await shot('to-pickup');

    await phone.skipAhead(200);
    await phone.moveTo(koramangala);
    await see(t('driver.pin.open'));
    await shot('waiting');
    await tap(t('driver.pin.open'));
    await keyIn(phone, wrongPinFor(trip));
    await shot('pin-wrong');
    await keyIn(phone, trip.pin?.slice(0, 2));
    await shot('pin');
    await keyIn(phone, trip.pin?.slice(2));
    await see(t('driver.end.open'));

    await phone.skipAhead(300);
    await phone.moveTo(pointAlong(measureLine(decodePolyline(trip.polyline)), 1500));
    await shot('in-progress');
    await phone.skipAhead(trip.durationS - 300);
    await phone.moveTo(indiranagar);
    await tap(t('driver.end.open'));
    await shot('end-asks');
    await tap(t('driver.end.confirm'));
    await see(t('driver.over.title'));
    await shot('collect-cash');

    await tap(t('driver.over.next'));
    await shot('console-fare-unmarked');
    await tap(t('driver.console.collect'));
    await tap(t('money.collect.received.cash'));
    await see(t('driver.over.yourFare'));
    await shot('paid');
    await tap(t('driver.over.next'));
    await shot('console-online');
    await tap(t('driver.console.goOffline'));
    await see(t('driver.console.offline'));
  },

  async 'a request with stops rises over a tab'(openPhone) {
    const driver = await aDriver();
    await goOnline(driver, nearby);
    const { t, tap, see, shot } = await openPhone({
      signedInAs: driver,
      at: nearby,
      permissions: { backgroundLocation: 'denied', notifications: 'blocked' },
    });
    await see(t('driver.console.onDuty'));
    await shot('online-bar');

    const { rider, trip } = await aRiderBooks({
      stops: [...stops, hebbal, airport],
      paymentMethod: 'upi',
    });
    await see(t('driver.offer.title'));
    await shot('offer-with-stops');
    await rider.cancelTaxiTrip({ id: trip.id });

    await tap(new RegExp(t('driver.console.onDuty')));
    await shot('console-reminders');
    await driver.emit('driver:online', { online: false });
  },

  async 'the rider does not come'(openPhone) {
    const { phone, driver, trip } = await aDriverOnTheWay(openPhone);
    const { t, tap, see, shot } = phone;
    await tap(t('driver.cancel.open'));
    await tap(t('driver.cancel.reasons.vehicle_trouble'));
    await shot('cancel');
    await tap(t('common.close'));

    await phone.skipAhead(200);
    await phone.moveTo(koramangala);
    await see(t('driver.pin.open'));
    await driveTrip(serverUrl(), driver, trip, { durationS: 310, untilM: 0 });
    await see(t('driver.waiting.noShow'));
    await shot('waited-long');
    await tap(t('driver.pin.open'));
    await keyIn(phone, wrongPinFor(trip).repeat(5));
    await shot('pin-locked');
    await tap(t('common.close'));

    await tap(t('driver.waiting.noShow'));
    await shot('no-show-asks');
    await tap(t('driver.waiting.noShowConfirm'));
    await see(t('driver.over.cancelledTitle'));
    await shot('no-show');
  },

  async 'a trip with stops is paid by UPI'(openPhone) {
    const { phone, driver, trip } = await aDriverOnTheWay(openPhone, {
      stops: [...stops, hebbal, airport],
      paymentMethod: 'upi',
    });
    const { t, tap, see, shot } = phone;
    await phone.skipAhead(200);
    await phone.moveTo(koramangala);
    await startTrip(driver, trip);
    await see(t('driver.trip.reachedStop', { number: 1 }));
    await shot('to-a-stop');

    await phone.goOffline();
    await tap(t('driver.trip.reachedStop', { number: 1 }));
    await see(t('tracking.guidance.offline'));
    await shot('no-signal');
    await phone.goOnline();

    await driver.endTaxiTrip({ id: trip.id });
    await see(t('driver.over.title'));
    await shot('collect-upi');

    await phone.moveTo(nearby);
    await goOnline(driver, nearby);
    await aRiderBooks();
    await see(t('driver.offer.accept'));
    await shot('offer-under-qr');
    await tap(t('driver.offer.accept'));
    await see(t('driver.console.collect'));
    await driver.emit('driver:online', { online: false });
    await shot('next-trip-fare-unmarked');
  },

  async 'a driver is off the map, and then has no signal'(openPhone) {
    const { phone } = await aDriverOnTheWay(openPhone, {}, { at: arabianSea });
    await phone.see(phone.t('common.tryAgain'));
    await phone.shot('no-directions');
    await phone.goOffline();
    await phone.see(phone.t('tracking.guidance.offline'));
    await phone.shot('no-directions-offline');
  },

  async 'a driver has no position'(openPhone) {
    const { phone } = await aDriverOnTheWay(openPhone, {}, { locationServicesOn: false });
    await phone.see(phone.t('tracking.guidance.noPosition'));
    await phone.shot('no-position');
  },

  async 'a driver has two cars and no UPI ID'(openPhone) {
    const driver = await aDriver();
    await sendRc(driver, { plate: `KA 01 AB ${randomInt(1000, 10_000)}` });
    await approvePending(await aNewPerson({ isVerifier: true }), driver);
    await driver.updateMe({ upiId: null });
    const { t, tap, see, shot } = await openPhone({ signedInAs: driver, at: nearby });
    await tap(t('taxi.home.drive'));
    await see(t('driver.console.noUpiId'));
    await shot('console-no-upi-id');
    await tap(/Maruti Ertiga/);
    await shot('choose-vehicle');
  },
};
