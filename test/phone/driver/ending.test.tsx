import { driveTrip, startTrip } from '../../steps/taxi';
import {
  aUser,
  clock,
  eventually,
  indiranagar,
  phone,
  relaunchApp,
  see,
  serverUrl,
  tap,
  untilStored,
} from '../harness';
import { launchOnTheWay } from './driving';

async function launchInProgress() {
  const scene = await launchOnTheWay();
  await startTrip(scene.driver, scene.trip);
  await see('End trip');
  return scene;
}

async function endWithNoSignal() {
  await phone.goOffline();
  await tap('End trip');
  await tap('End and show fare');
  await see(/^Meter stopped at/);
}

describe('End with no signal', () => {
  it('shows the estimate', async () => {
    const { trip } = await launchInProgress();

    await endWithNoSignal();

    expect(await see(`About ₹${trip.fareEstimatePaise / 100}`)).toBeOnTheScreen();
  });

  it('outlasts a relaunch, and bills nothing after the tap', async () => {
    const { driver, trip } = await launchInProgress();
    await untilStored('in_progress');
    await endWithNoSignal();
    await clock.advance({ minutes: 30 });
    await relaunchApp();
    await see(/^Meter stopped at/);

    await phone.goOnline();

    await see('Trip complete');
    expect((await driver.getTaxiTrip({ id: trip.id })).trackedDurationS).toBeLessThan(60);
  });
});

it('asks a driver who forgot End whether the trip is over', async () => {
  const { driver, trip } = await launchInProgress();
  phone.position = indiranagar;
  await driveTrip(serverUrl(), driver, trip);

  await clock.advance({ minutes: 6 });

  expect(await see(/^It starts again only if your rider taps/)).toBeOnTheScreen();
});

it('tells the driver that the rider ended the trip', async () => {
  const { rider, trip } = await launchInProgress();

  await rider.endTaxiTrip({ id: trip.id });

  expect(await see('Ended by the rider')).toBeOnTheScreen();
});

describe('a phone whose duty another has taken', () => {
  async function launchAndLoseDuty() {
    const { driver } = await launchOnTheWay();
    const other = await aUser({ phone: driver.user.phone, name: driver.user.name });
    await other.takeDuty();
    await see('Another phone is on duty');
  }

  it('stops tracking', async () => {
    await launchAndLoseDuty();

    await eventually(() => expect(phone.isTrackingInBackground).toBe(false));
  });

  it('takes it back with a tap', async () => {
    await launchAndLoseDuty();

    await tap('Use this phone');

    await eventually(() => expect(phone.isTrackingInBackground).toBe(true));
  });
});
