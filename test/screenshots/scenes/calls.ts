import { formatRupees } from '@humraah/contract';

import { inMinutes } from '../../browser/harness/server';
import { bookSeats } from '../../steps/carpool';
import { acceptTrip, bookTaxi, goOnline } from '../../steps/taxi';
import { aPassenger, aRide } from '../carpoolers';
import { aNewPerson, SMALLEST_PHONE, type Scenes } from '../scene';

export const scenes: Scenes = {
  async 'calls on a taxi trip'(openPhone) {
    const rider = await aNewPerson({ name: 'Asha Rao' });
    const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
    const driving = await openPhone({ signedInAs: driver });
    await driving.tap(driving.t('shell.tabs.Profile'));
    await driving.tap(driving.t('profile.menu.drive'));
    await driving.see(driving.t('calls.consent.rider'));
    await driving.shot('console');

    const { t, tap, see, shot } = await openPhone({ signedInAs: rider });
    await goOnline(driver);
    const trip = await bookTaxi(rider);
    await acceptTrip(driver, trip);
    await see(t('calls.consent.driver'));
    await shot('asked');
    await driving.shot('driver');
    await tap(t('calls.consent.yes'));
    await tap(t('calls.call'));
    await see(t('calls.notAllowed'));
    await shot('not-allowed');
    await tap(t('calls.sendMessage'));

    await driver.updateMe({ allowsCalls: true });
    const small = await openPhone({ ...SMALLEST_PHONE, signedInAs: rider });
    await small.see(small.t('taxi.live.pin'));
    await small.shot('smallest');
    await small.tap(small.t('calls.call'));
    await small.see(small.t('calls.dial'));
    await small.shot('smallest-warning');
    await rider.cancelTaxiTrip({ id: trip.id });
    await driver.emit('driver:online', { online: false });
  },

  async 'calls on a carpool'(openPhone) {
    const [{ host, ride, withdraw }, passenger] = [await aRide(), await aPassenger()];
    const booking = await bookSeats(passenger, ride);
    await bookSeats(await aNewPerson({ name: 'Sneha Pillai', idVerified: true }), ride, {
      seats: 2,
    });
    const hosting = await openPhone({ signedInAs: host });
    await hosting.openLink(`humraah://trip/ride/${ride.id}`);
    await hosting.scrollTo(hosting.t('calls.consent.yes'));
    await hosting.shot('host');

    const { t, tap, see, shot, openLink, scrollTo } = await openPhone({ signedInAs: passenger });
    await openLink(`humraah://trip/booking/${booking.id}`);
    await see(t('calls.consent.host'));
    await shot('booking');
    await host.startRide({ id: ride.id });
    await see(t('companions.others.alsoRiding', { names: 'Sneha' }));
    await shot('started');
    await tap(t('carpool.booking.pay', { amount: '₹300' }));
    await scrollTo(t('companions.others.verified'));
    await shot('others');
    await withdraw();
  },

  async 'a text to a phone that pretends to be locked'(openPhone) {
    const [{ ride, withdraw }, passenger] = [await aRide(), await aPassenger()];
    await bookSeats(passenger, ride);
    const { tap, see, shot, skipAhead } = await openPhone({ devMenu: true, signedInAs: passenger });
    await tap('Dev menu');
    await tap('Text me as if my phone were locked');
    await tap('Close');
    await withdraw();
    await skipAhead(21);
    await see('SMS to');
    await shot('text-banner');
    await tap('Dev menu');
    await tap('Text me as if my phone were locked');
    await shot('text-list');
  },

  async 'the setting and a scheduled taxi'(openPhone) {
    const rider = await aNewPerson();
    const trip = await bookTaxi(rider, { scheduledAt: await inMinutes(600) });
    const { t, tap, see, shot, openLink } = await openPhone({ signedInAs: rider });
    await tap(t('shell.tabs.Profile'));
    await tap(t('calls.setting.title'));
    await shot('setting');
    await tap(t('common.close'));
    await openLink(`humraah://trip/taxi/${trip.id}`);
    await tap(t('trips.detail.change'));
    const fare = formatRupees(trip.fareEstimatePaise);
    await tap(t('taxi.quote.change', { vehicleClass: t('common.vehicleClass.mini'), fare }));
    await see(t('calls.textsScheduled'));
    await shot('scheduled');
    await rider.cancelTaxiTrip({ id: trip.id });
  },
};
