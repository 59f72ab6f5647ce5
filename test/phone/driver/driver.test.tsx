import { completeTrip, driveTrip, startTrip } from '../../steps/taxi';
import { approvePending, sendRc } from '../../steps/verification';
import {
  airport,
  anApprovedUser,
  aUser,
  aVerifier,
  clock,
  eventually,
  indiranagar,
  koramangala,
  launchApp,
  northOf,
  openScreen,
  phone,
  relaunchApp,
  screen,
  see,
  seeNo,
  serverUrl,
  tap,
} from '../harness';
import { aRiderBooks, launchAsDriver, launchOnTheWay } from './driving';

describe('the console', () => {
  it('asks an unverified user to get verified', async () => {
    await launchApp({ signedInAs: await aUser() });

    await openScreen('DriverConsole');

    expect(await see('Get verified')).toBeOnTheScreen();
  });

  it('goes online in the car that the driver picks', async () => {
    const driver = await anApprovedUser();
    const rc = await sendRc(driver);
    await approvePending(await aVerifier(), driver);
    await launchApp({ signedInAs: driver });
    await tap('Drive');
    await tap('Renault Triber');
    await tap('Maruti Swift');

    await tap('Go online');

    await see('You’re online');
    expect(await driver.getDriverState()).toMatchObject({ vehicleId: rc.vehicleId });
  });

  it('keeps the screen awake only while the driver is online', async () => {
    await launchAsDriver();
    await eventually(() => expect(phone.isKeptAwake).toBe(true));
    await tap('Online as a driver');

    await tap('Go offline');

    await eventually(() => expect(phone.isKeptAwake).toBe(false));
  });
});

describe('a request', () => {
  it('counts down from twenty over another tab, though the phone’s clock is wrong', async () => {
    await launchAsDriver();
    await tap('Wallet');

    await aRiderBooks();

    await see('New request');
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^(20|1\d) seconds left$/);
  });

  it('vibrates until it is declined', async () => {
    await launchAsDriver();
    await aRiderBooks();
    await eventually(() => expect(phone.isVibrating).toBe(true));

    await tap('Decline');

    await seeNo('New request');
    expect(phone.isVibrating).toBe(false);
  });

  it('does not ring while another phone has the duty', async () => {
    const { user } = await launchAsDriver();
    const other = await aUser({ phone: user.phone, name: user.name });
    await aRiderBooks();
    await eventually(() => expect(phone.isVibrating).toBe(true));

    await other.takeDuty();

    await eventually(() => expect(phone.isVibrating).toBe(false));
  });

  it('goes away when the rider cancels', async () => {
    await launchAsDriver();
    const { rider, trip } = await aRiderBooks();
    await see('New request');

    await rider.cancelTaxiTrip({ id: trip.id });

    await eventually(() => expect(screen.queryByText('New request')).toBeNull());
  });

  it('is a notification while the app is in the background', async () => {
    await launchAsDriver();
    await phone.sendAppToBackground();

    await aRiderBooks();

    await eventually(() =>
      expect(phone.shownNotifications).toMatchObject([
        { channel: 'offers', body: 'Pickup 3.1 km away, going to Indiranagar' },
      ]),
    );
  });

  it('takes its notification away when the rider cancels', async () => {
    await launchAsDriver();
    await phone.sendAppToBackground();
    const { rider, trip } = await aRiderBooks();
    await eventually(() => expect(phone.shownNotifications).toHaveLength(1));

    await rider.cancelTaxiTrip({ id: trip.id });

    await eventually(() => expect(phone.shownNotifications).toEqual([]));
  });
});

describe('on the way to the pickup', () => {
  it('hands the pickup to the phone’s maps app', async () => {
    await launchOnTheWay();

    await tap(/maps app/i);

    expect(phone.openedLinks).toEqual([`geo:${koramangala.lat},${koramangala.lon}`]);
  });

  it('returns a driver who cancels to the console', async () => {
    await launchOnTheWay();
    await tap('Cancel trip');
    await tap('Trouble with the car');

    await tap('Cancel this trip');

    expect(await see('You’re online')).toBeOnTheScreen();
  });

  it('says so when the rider cancels', async () => {
    const { rider, trip } = await launchOnTheWay();

    await rider.cancelTaxiTrip({ id: trip.id });

    expect(await see('There is no fee for this one.')).toBeOnTheScreen();
  });

  it('offers a no-show after five minutes at the pickup', async () => {
    const { driver, trip } = await launchOnTheWay();
    await clock.advance({ minutes: 4 });
    await phone.moveTo(koramangala);
    await see(/^You can report a no-show in/);
    await driveTrip(serverUrl(), driver, trip, { durationS: 300, untilM: 0 });

    await tap('Rider didn’t come');
    await tap('Report no-show');

    expect(await see('You get the ₹30 cancellation fee.')).toBeOnTheScreen();
  });
});

describe('during the ride', () => {
  it('heads for the drop-off once the stop is reached', async () => {
    const { driver, trip } = await launchOnTheWay({ stops: [koramangala, indiranagar, airport] });
    await startTrip(driver, trip);

    await tap('Reached stop 1');

    expect(await screen.findByRole('heading', { name: airport.label })).toBeOnTheScreen();
  });

  it('resumes at the same step after a relaunch with nothing stored', async () => {
    const { driver, trip } = await launchOnTheWay();
    await startTrip(driver, trip);
    phone.storage = new Map();

    await launchApp({ signedInAs: driver });

    expect(await see('End trip')).toBeOnTheScreen();
  });

  it('bills the distance that was driven with no signal', async () => {
    const { driver, trip } = await launchOnTheWay();
    await startTrip(driver, trip);
    await clock.advance({ minutes: 1 });
    await tap('End trip');
    await phone.goOffline();
    for (let step = 0; step <= 10; step++) {
      await phone.moveTo(northOf(koramangala, 2000 + step * 100), {
        atMs: Date.now() - (10 - step) * 5000,
      });
    }
    await phone.goOnline();

    await tap('End and show fare');

    await see('Trip complete');
    expect((await driver.getTaxiTrip({ id: trip.id })).trackedDistanceM).toBeCloseTo(1000, -2);
  });
});

describe('after the ride', () => {
  it('adds collected cash to today’s earnings', async () => {
    const { driver, trip } = await launchOnTheWay();
    await completeTrip(driver, trip);

    await tap('Cash received');
    await see('Your fare for this trip');
    await tap('Back to requests');

    expect(await see('1 trip')).toBeOnTheScreen();
  });

  it('lets the driver rate the rider', async () => {
    const { rider, driver, trip } = await launchOnTheWay();
    await completeTrip(driver, trip);
    await tap('4 stars');

    await tap('Submit rating');

    await eventually(async () => expect(await rider.getMe()).toMatchObject({ ratingAvg: 4 }));
  });

  it('keeps the next request small while the QR code is showing', async () => {
    const { driver, trip } = await launchOnTheWay({ paymentMethod: 'upi' });
    await completeTrip(driver, trip);
    await see('UPI received');

    await aRiderBooks();

    expect(await see(/^New request · ₹\d+ · Cash$/)).toBeOnTheScreen();
  });

  it('lets a driver who has accepted the next trip collect the last fare and drive on', async () => {
    const { driver, trip } = await launchOnTheWay();
    await completeTrip(driver, trip);
    await aRiderBooks();
    await tap('Accept');

    await tap('Collect');
    await tap('Cash received');
    await see('Your fare for this trip');
    await tap('Back to your trip');

    expect(await see('I’ve arrived')).toBeOnTheScreen();
  });

  it('returns to an uncollected fare after a relaunch', async () => {
    const { driver, trip } = await launchOnTheWay();
    await completeTrip(driver, trip);

    await relaunchApp();

    expect(await see('Cash received')).toBeOnTheScreen();
  });
});
