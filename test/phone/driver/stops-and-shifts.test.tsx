import { fireEvent } from '@testing-library/react-native';

import { completeTrip, startTrip } from '../../steps/taxi';
import {
  clock,
  eventually,
  hebbal,
  indiranagar,
  koramangala,
  mgRoad,
  openScreen,
  phone,
  relaunchApp,
  see,
  tap,
  untilStored,
} from '../harness';
import { launchOnTheWay } from './driving';

async function launchWithTwoStopsAhead() {
  const taxi = await launchOnTheWay({ stops: [koramangala, indiranagar, mgRoad, hebbal] });
  await startTrip(taxi.driver, taxi.trip);
  await see('Reached stop 1');
  return taxi;
}

describe('with no signal', () => {
  it('the next stop is named once the car gets to a stop', async () => {
    await launchWithTwoStopsAhead();
    await phone.goOffline();

    await phone.moveTo(indiranagar);

    expect(await see(mgRoad.label)).toBeOnTheScreen();
  });

  it('a tap on Reached survives a relaunch, and gets to the server later', async () => {
    const { rider, trip } = await launchWithTwoStopsAhead();
    await untilStored('"nextStopIdx":1');
    await phone.goOffline();
    await tap('Reached stop 1');
    await relaunchApp();
    await see('Reached stop 2');

    await phone.goOnline();

    await eventually(async () =>
      expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ nextStopIdx: 2 }),
    );
  });
});

it('passes one stop for two quick taps', async () => {
  await launchWithTwoStopsAhead();
  await tap('Reached stop 1');

  fireEvent.press(await see('Reached stop 2'));

  expect(await see('Reached stop 2')).toBeOnTheScreen();
});

it('starts today’s takings afresh at midnight', async () => {
  const { driver, trip } = await launchOnTheWay();
  const { payments } = await completeTrip(driver, trip);
  await driver.markReceived({ id: payments[0]?.id ?? '' });
  await driver.emit('driver:online', { online: false });
  await openScreen('DriverConsole');
  await see('1 trip');

  await clock.advance({ hours: 16 });

  expect(await see('0 trips')).toBeOnTheScreen();
});

it('warns a driver who is about to sign out during a trip', async () => {
  await launchOnTheWay();
  await openScreen('Tabs', { screen: 'Profile' });

  await tap('Sign out');

  expect(await see(/^Your trip to Indiranagar is not over/)).toBeOnTheScreen();
});
