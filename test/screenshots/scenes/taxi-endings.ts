import { serverUrl } from '../../browser/harness/server';
import { indiranagar, koramangala } from '../../places';
import { acceptTrip, bookTaxi, driveTrip, goOnline, startTrip } from '../../steps/taxi';
import { aNewPerson, type Scenes } from '../scene';

const stops = [
  { ...koramangala, label: 'Forum Mall', area: 'Koramangala, Bengaluru' },
  { ...indiranagar, label: '100 Feet Road', area: 'Indiranagar, Bengaluru' },
];

/** The driver is offline again, so that no later scene's trip is offered to them. */
async function aTripInProgress() {
  const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'sedan' });
  const rider = await aNewPerson({ name: 'Asha Rao' });
  await goOnline(driver, koramangala);
  const trip = await bookTaxi(rider, { stops, vehicleClass: 'sedan' });
  await acceptTrip(driver, trip);
  await driver.emit('driver:online', { online: false });
  await startTrip(driver, trip);
  return { rider, driver, trip };
}

export const scenes: Scenes = {
  async 'a forgotten End'(openPhone) {
    const { rider, driver, trip } = await aTripInProgress();
    await driveTrip(serverUrl(), driver, trip);
    const [{ t, tap, see, shot, scrollTo, skipAhead }, driversPhone] = await Promise.all([
      openPhone({ signedInAs: rider }),
      openPhone({ signedInAs: driver, at: indiranagar }),
    ]);
    await skipAhead(360);
    await see(t('taxi.meterStopped.over'));
    await shot('rider-asked');
    await driversPhone.see(t('taxi.meterStopped.question'));
    await driversPhone.shot('driver-asked');

    await tap(t('taxi.meterStopped.over'));
    await scrollTo(t('taxi.ending.by.rider'));
    await shot('receipt-meter-stopped');
    await driversPhone.see(t('driver.over.title'));
    await driversPhone.shot('driver-told');
  },

  async 'a rider ends the trip on the way'(openPhone) {
    const { rider, driver, trip } = await aTripInProgress();
    await driveTrip(serverUrl(), driver, trip, { durationS: 300, untilM: 1500 });
    const { t, tap, see, shot, scrollTo, skipAhead, openLink } = await openPhone({
      signedInAs: rider,
    });
    await see(t('taxi.end.short'));
    await shot('riding');
    await tap(t('taxi.end.open'));
    await see(t('taxi.end.title'));
    await shot('end-here');
    await skipAhead(70);
    await see(t('taxi.end.whereTitle'));
    await shot('where-did-you-get-out');
    await tap(t('taxi.end.confirm'));
    await scrollTo(t('taxi.ending.by.rider'));
    await shot('receipt-ended-elsewhere');
    await openLink(`humraah://trip/taxi/${trip.id}`);
    await see(t('trips.detail.bookAgain'));
    await scrollTo(t('taxi.ending.by.rider'));
    await shot('detail-ended-elsewhere');
  },

  async 'a second phone, and End with no signal'(openPhone) {
    const { driver, trip } = await aTripInProgress();
    await driveTrip(serverUrl(), driver, trip);
    const spare = await aNewPerson({ phone: driver.user.phone, name: driver.user.name });
    const { t, tap, see, shot, goOffline, goOnline } = await openPhone({
      signedInAs: spare,
      at: indiranagar,
    });
    await see(t('tracking.anotherPhone.title'));
    await shot('another-phone');
    await tap(t('tracking.anotherPhone.takeOver'));
    await see(t('tracking.guidance.arrived'));

    await goOffline();
    await tap(t('driver.end.open'));
    await tap(t('driver.end.confirm'));
    await see(t('driver.pending.offline'));
    await shot('ended-with-no-signal');
    await goOnline();
    await see(t('driver.over.title'));
  },
};
