import { advanceClock } from '@humraah/dev-server/client/http';

import { aCard, refundOnReport, runUpFare } from '../../steps/money';
import {
  acceptTrip,
  bookTaxi,
  driveTrip,
  goOnline,
  startTrip,
  type TaxiOverrides,
} from '../../steps/taxi';
import {
  anApprovedUser,
  arabianSea,
  aUser,
  aVerifier,
  clock,
  goBack,
  hebbal,
  indiranagar,
  inMinutes,
  koramangala,
  launchApp,
  mandya,
  mgRoad,
  openScreen,
  phone,
  relaunchApp,
  screen,
  see,
  serverUrl,
  tap,
  type,
  untilIdle,
} from '../harness';
import { launchAsReturningRider } from './launch-on-home';

async function launchOnScheduledTrip(overrides: TaxiOverrides = {}) {
  const rider = await aUser();
  const trip = await bookTaxi(rider, { scheduledAt: inMinutes(120), ...overrides });
  await launchApp({ signedInAs: rider });
  await openScreen('TaxiTrip', { tripId: trip.id });
  return { rider, trip };
}

async function launchOnAssignedTrip() {
  const [rider, driver] = await Promise.all([aUser(), anApprovedUser({ name: 'Ravi Kumar' })]);
  await goOnline(driver);
  const trip = await bookTaxi(rider);
  await acceptTrip(driver, trip);
  await launchApp({ signedInAs: rider });
  await see('Start PIN');
  return { rider, driver, trip };
}

describe('booking', () => {
  it('takes a returning rider two taps to a saved place', async () => {
    await launchAsReturningRider();

    await tap('Taxi to Home');
    await tap(/^Book Mini/);

    expect(await see('Finding your Mini')).toBeOnTheScreen();
  });

  it('goes back from a booked trip to Home, not to its quote', async () => {
    await launchAsReturningRider();
    await tap('Taxi to Home');
    await tap(/^Book Mini/);
    await see('Finding your Mini');

    await goBack();

    expect(await see('Where to?')).toBeOnTheScreen();
  });

  it('stays on Home when the list of live trips gets the booking only after Back', async () => {
    await launchAsReturningRider();
    phone.failEveryCall('GET /trips/live');
    await tap('Taxi to Home');
    await tap(/^Book Mini/);
    await see('Finding your Mini');
    await goBack();

    phone.line.faults.clear();
    await phone.sendAppToBackground();
    await phone.bringAppToFront();

    await see('To Indiranagar');
    await untilIdle();
    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });

  it('books from a typed pickup when location is denied', async () => {
    phone.permissions.location = 'denied';
    await launchApp({ signedInAs: await aUser() });

    await tap('Enter your pickup');
    await type('Pickup', 'hebbal');
    await tap('Hebbal');
    await type('Drop-off', 'whitefield');
    await tap('Whitefield');
    await tap(/^Book Mini/);

    expect(await see('Finding your Mini')).toBeOnTheScreen();
  });

  it('finds the pickup on coming back from Settings', async () => {
    phone.permissions.location = 'blocked';
    await launchApp({ signedInAs: await aUser() });

    await tap('Open Settings');
    await phone.sendAppToBackground();
    phone.permissions.location = 'granted';
    await phone.bringAppToFront();

    expect(await screen.findByLabelText(/^Pickup: Koramangala/)).toBeOnTheScreen();
  });

  it.each([
    [/switched off/, { isLocationOn: false }],
    [/only approximate/, { isLocationPrecise: false }],
    [/outside the area/, { position: arabianSea }],
  ])('asks for the pickup by hand when location is %s', async (reason, state) => {
    Object.assign(phone, state);
    await launchApp({ signedInAs: await aUser() });

    await see(reason);

    expect(await see('Enter your pickup')).toBeOnTheScreen();
  });

  it('shows a driver who comes near while the quote is open', async () => {
    await launchAsReturningRider();
    await tap('Taxi to Home');
    await see(/^Book Mini/);
    await phone.sendAppToBackground();
    await goOnline(await anApprovedUser());

    await phone.bringAppToFront();

    expect(await see(/min away$/)).toBeOnTheScreen();
  });

  it('asks for dues above the limit to be paid, in place of Book', async () => {
    const rider = await aUser();
    await aCard(rider, 'tok_declines');
    const overrides = { paymentMethod: 'card' as const, stops: [koramangala, mandya] };
    await runUpFare(rider, await anApprovedUser(), overrides, serverUrl());
    await launchAsReturningRider(rider);

    await tap('Taxi to Home');

    await see('Pay dues');
    expect(screen.queryByText(/^Book Mini/)).toBeNull();
  });

  it('shows the fresh fare of an expired quote instead of booking it', async () => {
    const rider = await launchAsReturningRider();
    await tap('Taxi to Home');
    await see(/^Book Mini/);

    await untilIdle();
    await advanceClock(serverUrl(), 11 * 60);
    await tap(/^Book Mini/);

    await see(/fares were updated/);
    expect((await rider.getLiveTrips()).items).toEqual([]);
  });

  it('says when the search for a scheduled trip begins', async () => {
    await launchAsReturningRider();
    phone.pickedTime = new Date('2027-03-09T18:30:00+05:30');

    await tap('Pickup time: Now');
    await tap('Later');
    await tap('Taxi to Home');
    await tap(/^Schedule Mini/);

    expect(await see(/start looking for a driver at 6:15 pm/)).toBeOnTheScreen();
  });

  it('changes a scheduled trip to its reordered stops', async () => {
    const { rider, trip } = await launchOnScheduledTrip({
      stops: [koramangala, indiranagar, mgRoad, hebbal],
    });

    await tap('Change trip');
    await tap('Edit route');
    await tap('Remove Stop 1');
    await tap('Move Drop-off up');
    await tap('See fares');
    await tap(/^Save changes/);
    await see('Your taxi is scheduled');

    expect((await rider.getTaxiTrip({ id: trip.id })).stops).toEqual([koramangala, hebbal, mgRoad]);
  });

  it('offers a recent place again after a relaunch', async () => {
    await launchAsReturningRider();
    await tap('Where to?');
    await type('Drop-off', 'kempegowda international');
    await tap('Kempegowda International Airport');
    await see(/^Book Mini/);

    await relaunchApp();

    expect(await see('Kempegowda International Airport')).toBeOnTheScreen();
  });
});

describe('a trip', () => {
  it('keeps its stops for another class when no driver is found', async () => {
    const rider = await aUser();
    await bookTaxi(rider, { stops: [koramangala, hebbal] });
    await launchApp({ signedInAs: rider });
    await see(/No free driver is nearby/);

    await clock.advance({ minutes: 6 });
    await see('Other ways to go');
    await tap(/^Sedan/);

    await see(/^Book Sedan/);
    expect(screen.getByLabelText('Edit route')).toHaveTextContent('KoramangalaHebbal');
  });

  it('goes back to searching, and says why, when the driver cancels', async () => {
    const { driver, trip } = await launchOnAssignedTrip();

    await driver.cancelTaxiTrip({ id: trip.id, reason: 'vehicle_trouble' });

    await see('Finding your Mini');
    expect(await see(/^Your driver is no longer coming/)).toBeOnTheScreen();
  });

  it('names the fee before a late cancellation', async () => {
    const { rider, trip } = await launchOnAssignedTrip();
    await clock.advance({ minutes: 4 });

    await tap('Cancel trip');
    await tap('My plans changed');
    await tap('Cancel for ₹30');

    await see('Trip cancelled');
    const { cancellation } = await rider.getTaxiTrip({ id: trip.id });
    expect(cancellation).toEqual({ by: 'rider', reason: 'plans_changed', feePaise: 3000 });
  });

  it('opens at the same step after a relaunch with nothing stored', async () => {
    const { rider, driver, trip } = await launchOnAssignedTrip();
    const at = (await advanceClock(serverUrl(), 120)).toISOString();
    await driver.sendPings({ pings: [{ tripId: trip.id, ...trip.roadsidePoints[0], at }] });

    phone.storage.clear();
    await launchApp({ signedInAs: rider });

    await see('Your driver is here');
    expect(screen.getByLabelText(`Start PIN ${[...String(trip.pin)].join(' ')}`)).toBeOnTheScreen();
  });

  it('opens its receipt on reconnecting, if it ended while the rider was offline', async () => {
    const { driver, trip } = await launchOnAssignedTrip();
    await startTrip(driver, trip);
    await goBack();
    await phone.goOffline();

    await driver.endTaxiTrip({ id: trip.id });
    await phone.goOnline();

    expect(await see('Base fare')).toBeOnTheScreen();
  });

  it('explains in rupees a fare far from its quote', async () => {
    const { driver, trip } = await launchOnAssignedTrip();
    await startTrip(driver, trip);

    await driveTrip(serverUrl(), driver, trip, { durationS: trip.durationS + 45 * 60 });
    await driver.endTaxiTrip({ id: trip.id });

    expect(await see(/45 min longer \(\+₹45\)/)).toBeOnTheScreen();
  });

  it('is not called paid when its fare was waived', async () => {
    const rider = await aUser();
    const fare = await runUpFare(rider, await anApprovedUser());
    await refundOnReport(await aVerifier(), rider, fare);
    await launchApp({ signedInAs: rider });

    await openScreen('Receipt', { tripId: String(fare.tripRef) });

    expect(await see('Trip complete')).toBeOnTheScreen();
  });
});
