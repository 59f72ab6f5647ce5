import { choosePlace } from '../../browser/harness/hosting';
import { advanceServerClock, inMinutes, tomorrowAt } from '../../browser/harness/server';
import { airport, koramangala, whitefield } from '../../places';
import { bookSeats } from '../../steps/carpool';
import { EVERY_DAY } from '../../steps/commutes';
import { acceptTrip, bookTaxi, completeTrip, goOnline } from '../../steps/taxi';
import { aPassenger, aRide, commute } from '../carpoolers';
import { aNewPerson, type Scenes } from '../scene';

export const scenes: Scenes = {
  async 'recommended stops'(openPhone) {
    const phone = await openPhone({ signedInAs: await aNewPerson({ vehicleClass: 'sedan' }) });
    const { t, tap, see, shot, scrollTo } = phone;
    await tap(t('shell.tabs.Carpool'));
    await tap(t('carpool.search.offer'));
    await choosePlace(phone, t('hosting.route.dropOff'), 'Whitefield');
    await see(t('hosting.price.suggested'));
    await shot('01-recommended');
    await choosePlace(phone, t('hosting.route.addStop'), 'Indiranagar');
    await scrollTo(t('hosting.route.alongTheWay'));
    await shot('02-own-and-recommended');
  },

  async 'a week of requests, and a series'(openPhone) {
    const { host, ride } = await aRide({
      ...commute,
      instantBook: false,
      departAt: await tomorrowAt(8, 30),
      returnAt: await tomorrowAt(18),
      repeat: { weekdays: [1, 2, 3, 4, 5], weeks: 1 },
    });
    const asha = await aPassenger();
    for (const each of (await host.listOfferedRides({ when: 'upcoming' })).items)
      await bookSeats(asha, each);
    const { t, tap, type, see, shot, scrollTo, openLink } = await openPhone({ signedInAs: host });
    await openLink('humraah://offered-rides');
    await see('Asha Rao');
    await shot('03-week-of-requests');
    await scrollTo(t('series.requests.hint'));
    await shot('04-week-answer');
    await tap(new RegExp(t('series.regulars.mark', { name: 'Asha' })));
    await tap(t('series.regulars.title'));
    await see(t('series.regulars.remove'));
    await shot('05-regulars');
    await tap(t('common.close'));

    await openLink(`humraah://trip/ride/${ride.id}`);
    await tap(t('hosting.edit.title'));
    await type(t('hosting.note.title'), 'By the bank');
    await tap(t('hosting.edit.save'));
    await shot('06-edit-following');
    await tap(t('common.save'));
    await see(t('hosting.ride.title'));
    await scrollTo(new RegExp(t('series.repeats', { days: '' })));
    await shot('07-ride-in-series');
    await tap(t('hosting.cancel.open'));
    await tap(new RegExp(t('series.following', { count: 9 })));
    await shot('08-cancel-following');
    await host.cancelFollowingRides({ id: ride.id });
  },

  async 'a series that is about to end'(openPhone) {
    const { host, ride } = await aRide({ ...commute, repeat: { weekdays: EVERY_DAY, weeks: 1 } });
    await advanceServerClock(4 * 86_400);
    const { t, see, shot, openLink } = await openPhone({ signedInAs: host });
    await openLink('humraah://offered-rides');
    await see(t('series.ending.extend', { count: 1 }));
    await shot('09-series-ending');
    await host.cancelFollowingRides({ id: ride.id });
  },

  async 'swapping a taxi for a seat'(openPhone) {
    const rider = await aPassenger();
    const scheduledAt = await inMinutes(240);
    const trip = await bookTaxi(rider, { stops: [koramangala, whitefield], scheduledAt });
    const { host, withdraw } = await aRide({
      ...commute,
      departAt: scheduledAt,
      instantBook: false,
    });
    const { t, tap, see, shot, openLink } = await openPhone({ signedInAs: rider });
    const swap = t('swap.take', { price: '₹70' });
    await openLink(`humraah://trip/taxi/${trip.id}`);
    await see(swap);
    await shot('10-seat-for-taxi');
    await tap(swap);
    await see(t('swap.waiting.title'));
    await shot('11-swap-waiting');
    await tap(t('swap.waiting.open'));
    await see(t('swap.taxiStaysUntil'));
    await shot('12-swap-request');
    const ids = (await host.listSeatRequests()).items.map(({ id }) => id);
    await host.answerSeatRequests({ ids, answer: 'reject' });
    await see(t('swap.taxiStays'));
    await shot('13-swap-rejected');
    await Promise.all([withdraw(), rider.cancelTaxiTrip({ id: trip.id })]);
  },

  async 'the way back'(openPhone) {
    const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
    await goOnline(driver, koramangala);
    const trip = await bookTaxi(await aPassenger(), {
      stops: [koramangala, airport],
      paymentMethod: 'wallet',
    });
    await acceptTrip(driver, trip);
    const { t, tap, see, shot, openLink } = await openPhone({ signedInAs: driver });
    await openLink(`humraah://trip/taxi/${trip.id}`);
    await see(/Asha/);
    await completeTrip(driver, trip);
    await driver.emit('driver:online', { online: false });
    await see(t('swap.wayBack.open'));
    await shot('14-way-back-offered');
    await tap(t('swap.wayBack.open'));
    await see(t('hosting.price.suggested'));
    await shot('15-way-back-form');
  },
};
