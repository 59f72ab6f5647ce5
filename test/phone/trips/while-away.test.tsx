import { acceptTrip, bookTaxi, completeTrip, goOnline } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  clock,
  closeApp,
  inMinutes,
  launchApp,
  phone,
  relaunchApp,
  see,
  seeNo,
  tap,
  type,
  untilStored,
} from '../harness';
import { aBookedSeat, anAssignedTrip, aScheduledTrip, linkTo } from './builders';

describe('with no signal', () => {
  async function openPastTripsOffline() {
    await phone.goOffline();
    await relaunchApp();
    await tap('Trips');
    await tap('Past');
  }

  it('a past taxi trip that was never opened opens in full', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await completeTrip(driver, trip);
    await rider.rateTrip({ tripRef: trip.id, stars: 5, comment: 'Smooth ride' });
    await launchApp({ signedInAs: rider });
    await untilStored('Smooth ride');
    await openPastTripsOffline();

    await tap('Ravi Kumar');

    expect(await see('Smooth ride')).toBeOnTheScreen();
  });

  it('a host’s upcoming ride that was never opened shows its passengers', async () => {
    const { host, booking } = await aBookedSeat();
    await launchApp({ signedInAs: host });
    await untilStored(booking.id);
    await phone.goOffline();
    await tap('Trips');

    await tap('1 seat booked');

    expect(await see(/Asha/)).toBeOnTheScreen();
  });

  it('a filter narrows the past list', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await completeTrip(driver, trip);
    await driver.cancelTaxiTrip(await bookTaxi(driver, { scheduledAt: inMinutes(120) }));
    await launchApp({ signedInAs: driver });
    await untilStored(rider.user.name);
    await untilStored('cancelled');
    await phone.goOffline();
    await phone.openLink('humraah://trips/past');
    await see('Cancelled');

    await tap('Driving');

    await seeNo('Cancelled');
    expect(await see('Completed')).toBeOnTheScreen();
  });

  it('a trip that ended is not shown as it was, even if its details never came', async () => {
    const { rider, trip } = await aScheduledTrip();
    await launchApp({ signedInAs: rider });
    await untilStored('dispatchAt');
    phone.failEveryCall('POST /trips/details');
    await rider.cancelTaxiTrip({ id: trip.id });
    await phone.openLink('humraah://trips/past');
    await see('Cancelled');
    await phone.goOffline();

    await phone.openLink(linkTo(trip));

    expect(await see('No connection')).toBeOnTheScreen();
  });
});

describe('on opening, the app shows', () => {
  async function aScheduledTripOnAClosedApp() {
    const scheduled = await aScheduledTrip();
    await launchApp({ signedInAs: scheduled.rider });
    await untilStored('dispatchAt');
    await closeApp();
    return scheduled;
  }

  it('that no driver was found while it was closed', async () => {
    await aScheduledTripOnAClosedApp();
    await clock.advance({ minutes: 125 });

    await relaunchApp();

    expect(await see(/^No driver/)).toBeOnTheScreen();
  });

  it('the receipt of a trip that was completed while it was closed', async () => {
    const { trip } = await aScheduledTripOnAClosedApp();
    const driver = await anApprovedUser();
    await clock.advance({ minutes: 104, seconds: 50 });
    await goOnline(driver);
    await clock.advance({ seconds: 11 });
    await acceptTrip(driver, trip);
    await completeTrip(driver, trip);

    await relaunchApp();

    expect(await see('Share receipt')).toBeOnTheScreen();
  });

  it('the past list, if several trips ended', async () => {
    const { host, passenger, ride } = await aBookedSeat();
    const taxi = await bookTaxi(passenger, { scheduledAt: inMinutes(30) });
    await launchApp({ signedInAs: passenger });
    await untilStored(taxi.id);
    await closeApp();
    await host.cancelRide({ id: ride.id });
    await clock.advance({ minutes: 35 });

    await relaunchApp();

    await see('No driver');
    expect(await see('Cancelled')).toBeOnTheScreen();
  });
});

it('opens the trip when the reply to Book is lost', async () => {
  await launchApp({ signedInAs: await aUser() });
  await see('Change');
  await tap('Where to?');
  await type('Drop-off', 'Indiranagar');
  await tap('Indiranagar');
  phone.loseNextReply('POST /taxi/trips');

  await tap(/^Book Mini/);

  await see('We received your booking.');
  expect(await see(/^Cancel/)).toBeOnTheScreen();
});
