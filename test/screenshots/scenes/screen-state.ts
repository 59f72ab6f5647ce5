import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import {
  advanceServerClock,
  inMinutes,
  readServerTime,
  serverUrl,
  tomorrowAt,
} from '../../browser/harness/server';
import { hebbal, koramangala } from '../../places';
import { aCard, runUpFare, runUpFee, topUp } from '../../steps/money';
import { acceptTrip, bookTaxi, goOnline } from '../../steps/taxi';
import { aRide, commute } from '../carpoolers';
import { aNewPerson, type Phone, type Scenes } from '../scene';

const aRider = () => aNewPerson({ name: 'Asha Rao' });
const aDriver = (name = 'Ravi Kumar') => aNewPerson({ name, vehicleClass: 'mini' });

function methodChip({ t }: Phone, method: string) {
  return new RegExp(t('money.choice.change', { method }));
}

export const scenes: Scenes = {
  async 'a taxi keeps its time and its way to pay'(openPhone) {
    const rider = await aRider();
    await rider.savePlace({ kind: 'work', place: hebbal });
    const phone = await openPhone({ signedInAs: rider });
    const { t, tap, see, shot, control } = phone;
    const upi = t('common.paymentMethod.upi');
    await see(t('taxi.home.change'));
    await tap(t('taxi.time.chip', { time: t('taxi.time.now') }));
    await tap(t('taxi.time.later'));
    await phone.pickDate(await inMinutes(26 * 60));
    await tap(t('taxi.home.whereTo'));
    await see(t('taxi.stops.title'));
    await tap(t('common.back'));
    await shot('time-after-back');

    await tap(t('taxi.home.taxiTo', { place: t('places.work') }));
    await tap(t('common.vehicleClass.sedan'));
    await tap(methodChip(phone, '.+'));
    await tap(upi);
    await tap(t('taxi.quote.editRoute'));
    await tap(t('taxi.stops.swap'));
    await tap(t('taxi.stops.seeFares'));
    await control(methodChip(phone, upi)).waitFor();
    await shot('upi-after-edit-route');

    await tap(/ · ₹/);
    await tap(t('taxi.scheduled.change'));
    await control(methodChip(phone, upi)).waitFor();
    await shot('upi-in-change-trip');
    // This cancels the trip, which would otherwise be offered to the drivers of later scenes.
    await phone.page.close();
    await rider.deleteMe();
  },

  async 'a seat keeps Cash when the default is a card'(openPhone) {
    const passenger = await aRider();
    const card = await aCard(passenger);
    await passenger.setDefaultPayment({ paymentMethod: 'card', cardId: card.id });
    const { ride, withdraw } = await aRide(commute);
    const phone = await openPhone({ signedInAs: passenger });
    const { t, tap, shot, control, openLink } = phone;
    const cash = t('common.paymentMethod.cash');
    await openLink(`humraah://ride/${ride.id}`);
    await tap(methodChip(phone, '.+'));
    await tap(cash);
    await tap(t('carpool.ride.changeBoarding'));
    await tap(/^Indiranagar/);
    await control(methodChip(phone, cash)).scrollIntoViewIfNeeded();
    await shot('cash-after-new-pickup');
    await withdraw();
  },

  async 'Pay is tapped twice'(openPhone) {
    const rider = await aRider();
    await aCard(rider);
    await runUpFee(serverUrl(), rider, await aDriver());
    const { t, tap, see, shot, control } = await openPhone({ signedInAs: rider });
    await tap(t('shell.tabs.Wallet'));
    await tap(new RegExp(t('money.kind.cancellation_fee')));
    await tap(t('money.payNow'));
    await tap(/^Visa/);
    await control(t('money.pay.amount', { amount: '₹30' })).dblclick();
    await see(t('common.done'));
    await shot('paid-once');
  },

  async 'a driver is replaced while a message is being written'(openPhone) {
    const [rider, driver, next] = [await aRider(), await aDriver(), await aDriver('Manoj Gowda')];
    await goOnline(driver);
    const trip = await bookTaxi(rider);
    await acceptTrip(driver, trip);
    await driver.emit('driver:online', { online: false });
    const { t, tap, type, see, shot } = await openPhone({ signedInAs: rider });
    await tap(t('trips.chat.title'));
    await type(t('trips.chat.message'), 'Ravi, you are late');
    await shot('draft');

    await goOnline(next);
    await driver.cancelTaxiTrip({ id: trip.id });
    await acceptTrip(next, trip);
    await next.emit('driver:online', { online: false });
    await see('Manoj Gowda');
    await shot('draft-after-new-driver');
    await rider.cancelTaxiTrip({ id: trip.id });
  },

  async '“Money added” is tapped in the tray'(openPhone) {
    const rider = await aRider();
    const { t, see, shot, page } = await openPhone({ signedInAs: rider, devMenu: true });
    await see(t('taxi.home.change'));
    await topUp(rider, 50_000);
    await page.getByTestId('dev-banner').click();
    await see('+₹500');
    await shot('wallet-from-tray');
  },

  async 'the console stays open past midnight'(openPhone) {
    const driver = await aDriver();
    const fare = await runUpFare(await aRider(), driver, {}, serverUrl());
    await driver.markReceived({ id: fare.id });
    const { t, tap, see, shot, page } = await openPhone({ signedInAs: driver, at: koramangala });
    await page.clock.install();
    await tap(t('taxi.home.drive'));
    await see(t('driver.earnings.trips', { count: 1 }));
    await shot('console-before-midnight');

    // Both clocks move and nothing is refreshed, as on a phone that is left on the dashboard.
    const waitS = differenceInSeconds(await tomorrowAt(0, 5), await readServerTime());
    await advanceServerClock(waitS);
    await page.clock.fastForward(waitS * 1000);
    await see(t('driver.earnings.trips', { count: 0 }));
    await shot('console-after-midnight');
  },
};
