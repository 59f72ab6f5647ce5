import { inMinutes } from '../../browser/harness/server';
import { hebbal, indiranagar, koramangala, northOf } from '../../places';
import { offerRide } from '../../steps/carpool';
import { topUp } from '../../steps/money';
import { goOnline } from '../../steps/taxi';
import { aNewPerson, type Phone, type Scenes } from '../scene';

async function aReturningRider() {
  const rider = await aNewPerson({ name: 'Asha Rao' });
  await rider.savePlace({ kind: 'home', place: indiranagar });
  await rider.savePlace({ kind: 'work', place: hebbal });
  return rider;
}

async function choosePlace({ type, tap }: Phone, field: string, text: string, match: RegExp) {
  await type(field, text);
  await tap(match);
}

export const scenes: Scenes = {
  async 'a new rider plans a trip with two stops'(openPhone) {
    const driver = await aNewPerson({ vehicleClass: 'mini' });
    const phone = await openPhone({ signedInAs: await aNewPerson({ name: 'Asha Rao' }) });
    const { t, tap, type, see, shot, page } = phone;
    await see(t('taxi.home.change'));
    await shot('home-new');

    await tap(t('taxi.home.whereTo'));
    await shot('search-empty');
    await type(t('common.dropOff'), 'zzqqxx');
    await see(t('places.noMatch'));
    await shot('search-no-match');
    await tap(t('places.clearSearch'));

    await tap(t('taxi.stops.add'));
    await choosePlace(
      phone,
      t('common.stopNumber', { number: 1 }),
      'indira nagar',
      /^Indiranagar$/,
    );
    await type(t('common.dropOff'), 'airport');
    await see(/^Kempegowda/);
    await shot('search-matches');
    await tap(/^Kempegowda International Airport$/);
    await tap(t('taxi.stops.add'));
    await shot('search-stops');
    await tap(t('places.pin.open'));
    await see(t('places.pin.hint'));
    await shot('pin');
    await page.mouse.move(80, 150);
    await page.mouse.down();
    await page.mouse.move(300, 380, { steps: 8 });
    await page.mouse.up();
    await shot('pin-dragged');
    await tap(t('places.pin.confirm'));
    await shot('search-complete');

    await goOnline(driver, northOf(koramangala, 900));
    await tap(t('taxi.stops.seeFares'));
    await see(t('common.vehicleClass.sedan'));
    await driver.emit('driver:online', { online: false });
    await shot('quote');
    await tap(t('taxi.note.title'));
    await shot('quote-note');
  },

  async 'a returning rider schedules a taxi'(openPhone) {
    const rider = await aReturningRider();
    const phone = await openPhone({ signedInAs: rider });
    const { t, tap, see, shot, pickDate, relaunch } = phone;
    await tap(t('taxi.home.whereTo'));
    await choosePlace(phone, t('common.dropOff'), 'whitefield', /^Whitefield$/);
    await see(t('common.vehicleClass.sedan'));
    await relaunch();
    await see(t('taxi.home.change'));
    await shot('home');

    await tap(t('taxi.time.chip', { time: t('taxi.time.now') }));
    await tap(t('taxi.time.later'));
    await pickDate(await inMinutes(10));
    await shot('time-too-soon');
    await tap(t('taxi.time.later'));
    await pickDate(await inMinutes(26 * 60));
    await shot('home-later');

    await tap(t('taxi.home.taxiTo', { place: t('places.work') }));
    await tap(t('common.vehicleClass.sedan'));
    await shot('quote-later');
    await tap(/ · ₹/);
    await see(t('taxi.scheduled.title'));
    await shot('scheduled');
  },

  async 'a cheaper seat, a short wallet, an expired quote and no signal'(openPhone) {
    const rider = await aReturningRider();
    await topUp(rider, 5000);
    await offerRide(await aNewPerson({ vehicleClass: 'sedan' }), {
      stops: [koramangala, indiranagar],
      departAt: await inMinutes(20),
      pricePerSeatPaise: 2000,
    });
    const { t, tap, see, shot, skipAhead, goOffline } = await openPhone({ signedInAs: rider });
    await see(t('taxi.home.change'));
    await tap(t('taxi.home.taxiTo', { place: t('places.home') }));
    await see(/₹20/);
    await shot('quote-with-seat');
    await tap(t('money.choice.change', { method: t('common.paymentMethod.cash') }));
    await tap(t('common.paymentMethod.wallet'));
    await shot('quote-wallet-short');

    await tap(t('money.choice.another'));
    await tap(t('common.paymentMethod.cash'));
    await skipAhead(660);
    await see(t('taxi.quote.renewed'));
    await shot('quote-renewed');
    await goOffline();
    await shot('quote-offline');
  },

  async 'location is blocked'(openPhone) {
    const signedInAs = await aNewPerson({ name: 'Venkatanarasimha Raju', vehicleClass: 'mini' });
    const { t, tap, see, shot } = await openPhone({
      signedInAs,
      permissions: { location: 'blocked' },
    });
    await see(t('places.here.blocked'));
    await shot('home-location-blocked');
    await tap(t('taxi.home.whereTo'));
    await shot('search-pickup');
  },
};
