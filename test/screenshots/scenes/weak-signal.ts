import {
  advanceServerClock,
  findSharePage,
  inMinutes,
  serverUrl,
} from '../../browser/harness/server';
import { hebbal, indiranagar, koramangala, mgRoad } from '../../places';
import { bookSeats, offerRide } from '../../steps/carpool';
import {
  acceptTrip,
  bookTaxi,
  completeTrip,
  goOnline,
  startTrip,
  type TaxiOverrides,
} from '../../steps/taxi';
import { aNewPerson, type Scenes } from '../scene';

/** The driver is offline again, so that no later scene's trip is offered to them. */
async function anAssignedTrip(overrides?: TaxiOverrides) {
  const rider = await aNewPerson({ name: 'Asha Rao' });
  const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
  await goOnline(driver, koramangala);
  const trip = await bookTaxi(rider, overrides);
  await acceptTrip(driver, trip);
  await driver.emit('driver:online', { online: false });
  return { rider, driver, trip };
}

export const scenes: Scenes = {
  async 'a rider catches up, and then loses the signal'(openPhone) {
    const { rider, driver, trip } = await anAssignedTrip();
    await rider.cancelTaxiTrip(await bookTaxi(rider, { scheduledAt: await inMinutes(26 * 60) }));
    const { payments } = await completeTrip(driver, trip, serverUrl());
    await driver.markReceived({ id: payments[0]?.id ?? '' });
    const report = {
      tripRef: trip.id,
      topic: 'lost_item',
      text: 'I left a blue umbrella.',
    } as const;
    const { id } = await rider.reportProblem(report);
    const verifier = await aNewPerson({ isVerifier: true });
    await verifier.answerReport({ id, answer: 'Ravi has it, and will leave it at your gate.' });
    await bookTaxi(rider, { stops: [mgRoad, hebbal], scheduledAt: await inMinutes(20) });

    const phone = await openPhone({ signedInAs: rider });
    const { t, tap, see, shot, openLink } = phone;
    await tap(t('shell.tabs.Trips'));
    await see(t('trips.status.scheduled'));
    await tap(t('shell.tabs.Taxi'));
    await phone.goOffline();
    await phone.relaunch();
    await advanceServerClock(21 * 60);
    await phone.goOnline();
    await see(t('common.tryAgain'));
    await shot('search-failed-while-away');

    await openLink('humraah://notifications');
    await tap(t('notifications.kinds.report_answered.title'));
    await see(t('trips.report.answer'));
    await shot('report-answered');
    await openLink(`humraah://trip/taxi/${trip.id}/payments`);
    await see(indiranagar.label);
    await shot('payments');

    await phone.goOffline();
    await openLink('humraah://trips/past');
    await phone.scrollTo(t('trips.status.cancelled'));
    await shot('past-offline');
    await tap(t('trips.action.rate'));
    await see(t('trips.rating.prompt'));
    await shot('never-opened-offline');
  },

  async 'a driver passes a stop with no signal'(openPhone) {
    const stops = [koramangala, indiranagar, mgRoad, hebbal];
    const { driver, trip } = await anAssignedTrip({ stops, paymentMethod: 'upi' });
    await startTrip(driver, trip);
    const phone = await openPhone({ signedInAs: driver, at: koramangala });
    const { t, tap, see, shot, openLink, control } = phone;
    await see(t('driver.trip.reachedStop', { number: 1 }));

    await phone.goOffline();
    await phone.moveTo(indiranagar);
    await control(t('driver.trip.reachedStop', { number: 2 })).click({ trial: true });
    await shot('stop-passed-offline');
    await phone.goOnline();

    await openLink('humraah://profile');
    await tap(t('profile.signOut.label'));
    await see(t('profile.signOut.midTrip'));
    await shot('sign-out-mid-trip');
    await tap(t('common.notNow'));

    await driver.endTaxiTrip({ id: trip.id });
    await phone.relaunch();
    await see(t('money.collect.received.upi'));
    await goOnline(driver, indiranagar);
    const nextRider = await aNewPerson();
    const nextTrip = await bookTaxi(nextRider, { stops: [indiranagar, mgRoad] });
    await see(t('driver.offer.accept'));
    await shot('offer-beside-qr');
    await tap(t('money.collect.received.upi'));
    await see(t('driver.offer.title'));
    await shot('offer-after-upi-received');
    await nextRider.cancelTaxiTrip({ id: nextTrip.id });
    await driver.emit('driver:online', { online: false });
  },

  async 'a share page before boarding'(openPhone) {
    const host = await aNewPerson({ name: 'Kavya Shetty', vehicleClass: 'sedan' });
    const passenger = await aNewPerson();
    const ride = await offerRide(host, { departAt: await inMinutes(20) });
    const booking = await bookSeats(passenger, ride);
    await host.startRide({ id: ride.id });

    const { page, shot, goOffline } = await openPhone();
    await shot('first-screen');
    await page.goto(await findSharePage(passenger, booking.id));
    await shot('share-page-car-coming');
    await goOffline();
    await page.getByRole('status').waitFor();
    await shot('share-page-offline');
    await host.cancelRide({ id: ride.id });
  },
};
