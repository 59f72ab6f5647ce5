import { readyReasons } from '@humraah/contract';

import { hebbal, indiranagar, koramangala } from '../../places';
import { runUpFare } from '../../steps/money';
import { acceptTrip, goOnline } from '../../steps/taxi';
import { sendDocument } from '../../steps/verification';
import { aNewPerson, type Scenes } from '../scene';

export const scenes: Scenes = {
  async 'one rider meets small mishaps'(openPhone) {
    const rider = await aNewPerson({ name: 'Asha Rao' });
    const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
    const verifier = await aNewPerson({ isVerifier: true });
    const fare = await runUpFare(rider, driver, { paymentMethod: 'upi' });
    const { id } = await sendDocument(rider);
    await verifier.rejectDocument({ id, reason: readyReasons.blurred.en });
    await rider.savePlace({ kind: 'home', place: indiranagar });
    const phone = await openPhone({ signedInAs: rider, at: koramangala });
    const { t, tap, type, see, shot, scrollTo, openLink, page } = phone;

    await openLink(`humraah://trip/taxi/${fare.tripRef}`);
    await scrollTo(t('taxi.fare.fromTime'));
    await shot('ended-at-once');
    await driver.markReceived({ id: fare.id });

    await openLink('humraah://verification');
    await scrollTo(new RegExp(Object.values(readyReasons.blurred).join('|')));
    await shot('reason-in-own-language');

    await openLink('humraah://profile');
    await tap(t('profile.places.title'));
    await tap(t('profile.places.add.other'));
    await type(t('places.searchLabel'), hebbal.label);
    await tap(hebbal.label);
    await type(t('profile.places.name'), t('places.home'));
    await tap(t('common.save'));
    await shot('second-home');

    await phone.relaunch();
    await page.route('**/me/photo', (route) => route.abort());
    await tap(t('shell.tabs.Profile'));
    await tap(t('profile.edit.title'));
    await type(t('profile.edit.name'), 'Asha Shetty');
    await phone.pickPhoto(t('profile.photo.choose'));
    await tap(t('common.save'));
    await see(t('shell.failure.offline'));
    await shot('photo-upload-failed');

    await phone.relaunch();
    await page.route('**/taxi/trips', async (route) => {
      await route.fetch();
      await route.abort();
    });
    await goOnline(driver);
    await tap(t('places.home'));
    await tap(new RegExp(t('taxi.quote.book', { vehicleClass: '.+', fare: '.+' })));
    await see(t('shell.lateOutcome.booking'));
    await shot('reply-to-book-lost');
    const [booked] = (await rider.getLiveTrips()).items;
    const trip = await rider.getTaxiTrip({ id: String(booked?.id) });
    await acceptTrip(driver, trip);
    await see(t('taxi.live.pinHint'));
    await shot('driver-comes-anyway');
    await driver.emit('driver:online', { online: false });
    await rider.cancelTaxiTrip(trip);
    await see(t('taxi.cancelled.rider'));

    await openLink('humraah://trips/past');
    await phone.goOffline();
    await page.getByRole('button', { name: t('trips.filter.rider'), exact: true }).click();
    await shot('filter-offline');
  },
};
