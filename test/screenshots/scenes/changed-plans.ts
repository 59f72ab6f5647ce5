import { choosePlace } from '../../browser/harness/hosting';
import { tomorrowAt } from '../../browser/harness/server';
import { indiranagar, koramangala, mandya, northOf, whitefield } from '../../places';
import { aRideOffer, bookSeats, offerRide } from '../../steps/carpool';
import { aPassenger, aRide, commute } from '../carpoolers';
import { aNewPerson, type Scenes } from '../scene';

export const scenes: Scenes = {
  async 'a ride that passes after midnight'(openPhone) {
    const { ride, withdraw } = await aRide({ departAt: await tomorrowAt(23, 30) });
    const passenger = await aPassenger();
    const phone = await openPhone({ signedInAs: passenger, at: mandya });
    const { t, tap, see, shot, pickDate } = phone;
    await tap(t('shell.tabs.Carpool'));
    await choosePlace(phone, t('carpool.search.to'), 'Mysuru');
    await see(t('carpool.search.nearestDay'));
    await shot('nearest-day');
    await tap(t('carpool.search.nearestDay'));
    await see('Ravi Kumar');
    await shot('after-midnight');
    await tap(t('carpool.search.pickDate'));
    await pickDate(ride.stopTimes[1]);
    await see(t('carpool.alert.add'));
    await shot('overnight');
    await bookSeats(passenger, ride, { origin: mandya });
    await tap(t('carpool.search.nearestDay'));
    await see(t('carpool.ownBooking.confirmed'));
    await shot('already-booked');
    await withdraw();
  },

  async 'a moved destination and a rejected request'(openPhone) {
    const terms = { ...commute, instantBook: false };
    const { host, ride, withdraw } = await aRide(terms);
    await host.updateMe({ upiId: null });
    const { t, tap, see, shot, openLink } = await openPhone({ signedInAs: await aPassenger() });
    await openLink(`humraah://ride/${ride.id}`);
    await see(t('carpool.ride.changeBoarding'));
    await shot('own-ends');
    await tap(t('money.choice.change', { method: t('common.paymentMethod.cash') }));
    await shot('no-upi');
    await tap(t('common.close'));

    const stops = [koramangala, indiranagar, { ...northOf(whitefield, 1800), label: 'Kadugodi' }];
    await host.changeRide({
      id: ride.id,
      ...aRideOffer(host, { ...terms, departAt: ride.departAt, stops }),
    });
    await tap(t('carpool.ride.request', { count: 1, total: '₹70' }));
    await see('Kadugodi');
    await shot('destination-moved');
    await tap(t('carpool.ride.changedConfirm', { total: '₹70' }));
    await see(t('carpool.booking.requestedHint'));

    await host.rejectBooking((await host.listRideBookings({ id: ride.id })).items[0]);
    await openLink(`humraah://ride/${ride.id}`);
    await see(t('carpool.ride.obstacle.rejected'));
    await shot('rejected');
    await withdraw();
  },

  async 'a host who does not start, and a suspension'(openPhone) {
    const { ride, withdraw } = await aRide(commute);
    const passenger = await aPassenger();
    const booking = await bookSeats(passenger, ride, { paymentMethod: 'wallet' });
    const { t, see, shot, openLink, skipAhead } = await openPhone({ signedInAs: passenger });
    await skipAhead(115 * 60);
    await openLink(`humraah://trip/booking/${booking.id}`);
    await see(t('carpool.late.title', { name: 'Ravi Kumar' }));
    await shot('host-not-started');

    const verifier = await aNewPerson({ isVerifier: true });
    await verifier.suspendUser({ id: passenger.id, reason: 'Abusive messages' });
    await see(t('carpool.ended.staff_cancelled.title'));
    await shot('suspended');
    await withdraw();
  },

  async 'a draft that outlives the app, and a return that clashes'(openPhone) {
    const host = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'sedan' });
    const clash = await offerRide(host, { departAt: await tomorrowAt(17) });
    const phone = await openPhone({ signedInAs: host });
    const { t, tap, see, shot, pickDate } = phone;
    await tap(t('shell.tabs.Carpool'));
    await tap(t('carpool.search.offer'));
    await choosePlace(phone, t('hosting.route.dropOff'), 'Mysuru');
    for (const part of ['date', 'time'] as const) {
      await tap(new RegExp(`^${t(`hosting.when.departure.${part}`)}:`));
      await pickDate(await tomorrowAt(6, 30));
    }
    await tap(new RegExp(t('hosting.when.addReturn')));

    await phone.relaunch();
    await tap(t('shell.tabs.Carpool'));
    await shot('draft-waiting');
    await tap(t('carpool.search.draftHint'));
    await see(t('hosting.price.suggested'));
    await shot('draft-resumed');
    await tap(t('hosting.offer.publish', { count: 2 }));
    await shot('return-clashes');
    await host.cancelRide({ id: clash.id });
  },
};
