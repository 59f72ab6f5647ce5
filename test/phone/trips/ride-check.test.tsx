import { send } from '@humraah/dev-server/client/http';

import { driveTrip, startTrip } from '../../steps/taxi';
import {
  clock,
  eventually,
  launchApp,
  phone,
  relaunchApp,
  see,
  seeNo,
  serverUrl,
  tap,
  untilIdle,
  untilStored,
} from '../harness';
import { anAssignedTrip } from './builders';

const QUESTION = 'Is everything OK?';

async function aTripOnItsWay() {
  const taxi = await anAssignedTrip();
  await startTrip(taxi.driver, taxi.trip);
  await driveTrip(serverUrl(), taxi.driver, taxi.trip, { durationS: 300, untilM: 1500 });
  return taxi;
}

async function openAppToQuestion() {
  const { rider } = await aTripOnItsWay();
  await clock.advance({ minutes: 10 });
  await launchApp({ signedInAs: rider });
  await see(QUESTION);
  return rider;
}

describe('a ride check', () => {
  it('covers the open screen, and says why', async () => {
    const { rider, driver, trip } = await aTripOnItsWay();
    await launchApp({ signedInAs: rider });
    await phone.openLink('humraah://wallet');
    await see('No transactions');

    await driver.endTaxiTrip({ id: trip.id });
    await clock.advance({ seconds: 1 });

    expect(await see('Your trip was ended far from your drop-off.')).toBeOnTheScreen();
  });

  it('is not texted to an open app, since the driver would hear the SMS arrive', async () => {
    const { rider, driver, trip } = await aTripOnItsWay();
    await launchApp({ signedInAs: rider });
    await see('Safety');
    await untilIdle();
    await driver.endTaxiTrip({ id: trip.id });
    await see(QUESTION);

    await clock.advance({ seconds: 21 });

    const latestSms = send(serverUrl(), { url: '/dev/sms', params: { phone: rider.user.phone } });
    await expect(latestSms).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is closed on the server by "I’m fine"', async () => {
    const rider = await openAppToQuestion();

    await tap('I’m fine');

    await see(/We’re glad/);
    expect(await rider.getOpenRideCheck()).toEqual({ check: null });
  });

  it('opens Safety on "Get help", even with no signal', async () => {
    await openAppToQuestion();
    await phone.goOffline();

    await tap('Get help');

    expect(await see('Call 112')).toBeOnTheScreen();
  });

  it('keeps an answer given with no signal, and sends it after a relaunch', async () => {
    const rider = await openAppToQuestion();
    await phone.goOffline();
    await tap('I’m fine');
    await seeNo(QUESTION);
    await untilStored('"fine"');
    await relaunchApp();

    await phone.goOnline();

    await eventually(async () => expect(await rider.getOpenRideCheck()).toEqual({ check: null }));
  });
});
