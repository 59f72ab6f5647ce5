import { istParts } from '@humraah/contract';
import { advanceClock } from '@humraah/dev-server/client/http';
import { serverUrl } from '../../browser/harness/server';
import { koramangala, northOf } from '../../places';
import { acceptTrip, bookTaxi, driveTrip, goOnline, startTrip } from '../../steps/taxi';
import { aNewPerson, SMALLEST_PHONE, type Scenes } from '../scene';

/** The trip starts in this hour of India's day, and its car then goes far the wrong way. */
async function aTripGoneAstray(hour: number) {
  const hoursAway = (hour + 24 - istParts(await advanceClock(serverUrl(), 0)).hour) % 24;
  await advanceClock(serverUrl(), hoursAway * 3600);

  const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'sedan' });
  const rider = await aNewPerson({ name: 'Asha Rao' });
  await goOnline(driver, koramangala);
  const trip = await bookTaxi(rider, { vehicleClass: 'sedan' });
  await acceptTrip(driver, trip);
  await driver.emit('driver:online', { online: false });
  await startTrip(driver, trip);
  await driveTrip(serverUrl(), driver, trip, { durationS: 60, untilM: 400 });

  async function pingAfterFiveMinutes() {
    const at = (await advanceClock(serverUrl(), 300)).toISOString();
    await driver.emit('ping', { ...northOf(koramangala, -3500), tripId: trip.id, at });
  }
  await pingAfterFiveMinutes();
  return { rider, driver, trip, pingAfterFiveMinutes };
}

export const scenes: Scenes = {
  async 'ride checks by day'(openPhone) {
    const { rider, driver, trip, pingAfterFiveMinutes } = await aTripGoneAstray(11);
    const { t, tap, see, shot } = await openPhone({ signedInAs: rider });
    await see(t('rideCheck.reason.off_route'));
    await shot('off-route');
    await tap(t('rideCheck.fine'));
    await see(t('rideCheck.thanks'));
    await shot('answered');

    await pingAfterFiveMinutes();
    await pingAfterFiveMinutes();
    await see(t('rideCheck.reason.long_stop'));
    await shot('long-stop');
    await driver.endTaxiTrip({ id: trip.id });
    await see(t('rideCheck.reason.ended_short'));
    await shot('ended-short');
    await tap(t('rideCheck.help'));
    await see(/112/);
    await shot('get-help');
  },

  async 'a ride check at night'(openPhone) {
    const { rider } = await aTripGoneAstray(23);
    const small = await openPhone({ ...SMALLEST_PHONE, signedInAs: rider });
    await small.see(small.t('rideCheck.title'));
    await small.shot('smallest-phone');

    const { t, see, shot, skipAhead } = await openPhone({ signedInAs: rider });
    await see(t('rideCheck.title'));
    await shot('night');
    await skipAhead(200);
    await shot('staff-alerted');
    await skipAhead(400);
    await see(t('rideCheck.reason.silent'));
    await shot('silent');
  },
};
