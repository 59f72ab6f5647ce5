import { formatPlate } from '@humraah/contract';

import { bookTaxi, completeTrip } from '../../steps/taxi';
import {
  aUser,
  eventually,
  goBack,
  inMinutes,
  koramangala,
  launchApp,
  northOf,
  openScreen,
  phone,
  relaunchApp,
  see,
  seeNo,
  tap,
  type,
  untilStored,
} from '../harness';
import { aBookedSeat, anAssignedTrip, aScheduledTrip, linkTo } from './builders';

describe('Trips', () => {
  it('tells a new user that there are none yet', async () => {
    await launchApp({ signedInAs: await aUser() });

    await tap('Trips');

    expect(await see('No trips yet')).toBeOnTheScreen();
  });

  it('shows history that was never opened, after a cold start with no signal', async () => {
    const { rider, trip } = await aScheduledTrip();
    await rider.cancelTaxiTrip({ id: trip.id });
    await launchApp({ signedInAs: rider });
    await untilStored(trip.id);
    await phone.goOffline();

    await relaunchApp();
    await tap('Trips');
    await tap('Past');

    expect(await see('Cancelled')).toBeOnTheScreen();
  });

  it('goes on to a second page', async () => {
    const rider = await aUser();
    for (let hours = 1; hours <= 21; hours++)
      await bookTaxi(rider, { scheduledAt: inMinutes(hours * 60) });
    await launchApp({ signedInAs: rider });

    // Nothing has a height here, so the list is at its end at once.
    await tap('Trips');

    // The list draws only the cards near the screen, but each trip it has loaded gets a reminder.
    await eventually(() => expect(phone.scheduledNotifications).toHaveLength(21));
  });

  it('keeps a trip that its driver cancelled, with their reason', async () => {
    const { driver, trip } = await anAssignedTrip();
    await driver.cancelTaxiTrip({ id: trip.id, reason: 'vehicle_trouble' });
    await launchApp({ signedInAs: driver });
    await tap('Trips');
    await tap('Past');

    await tap('Asha Rao');

    expect(await see('Trouble with the vehicle')).toBeOnTheScreen();
  });

  it('leads back to a live trip from another tab', async () => {
    const { rider } = await anAssignedTrip();
    await launchApp({ signedInAs: rider });
    await see('Safety');
    await openScreen('Tabs', { screen: 'Wallet' });
    await seeNo('Safety');

    await tap('To Indiranagar');

    expect(await see('Safety')).toBeOnTheScreen();
  });
});

describe('a trip’s link', () => {
  it('says who cancelled it and why', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await rider.cancelTaxiTrip({ id: trip.id, reason: 'wrong_pickup' });

    await launchApp({ signedInAs: driver, link: linkTo(trip) });

    await see('The rider cancelled this trip');
    expect(await see(/The pickup was wrong/)).toBeOnTheScreen();
  });

  it('tells the rider of a driver who cancelled', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await driver.cancelTaxiTrip({ id: trip.id, reason: 'vehicle_trouble' });
    await rider.cancelTaxiTrip({ id: trip.id });

    await launchApp({ signedInAs: rider, link: linkTo(trip) });

    await see('Ravi accepted, but did not take the trip');
    expect(await see('Trouble with the vehicle')).toBeOnTheScreen();
  });

  it('takes a rider to their live trip', async () => {
    const { rider, trip } = await anAssignedTrip();
    await launchApp({ signedInAs: rider });
    await see('Safety');
    await openScreen('Tabs', { screen: 'Wallet' });
    await seeNo('Safety');

    await phone.openLink(linkTo(trip));

    expect(await see('Safety')).toBeOnTheScreen();
  });

  it('opens a driver’s live trip once, though the launch restores it too', async () => {
    const { driver, trip } = await anAssignedTrip();
    phone.position = northOf(koramangala, 2000);
    await launchApp({ signedInAs: driver, link: linkTo(trip) });
    await see('I’ve arrived');

    await goBack();

    // The screen is kept on from the moment that the launch has restored the driver's state.
    await eventually(() => expect(phone.isKeptAwake).toBe(true));
    expect(await see('Where to?')).toBeOnTheScreen();
  });

  it('takes a host to their own ride', async () => {
    const { host, ride } = await aBookedSeat();

    await launchApp({ signedInAs: host, link: `humraah://trip/ride/${ride.id}` });

    expect(await see('Your ride')).toBeOnTheScreen();
  });

  it('offers anyone else a seat on that ride', async () => {
    const { ride } = await aBookedSeat();

    await launchApp({ signedInAs: await aUser(), link: `humraah://trip/ride/${ride.id}` });

    expect(await see(/^Book 1 seat/)).toBeOnTheScreen();
  });

  it('shows nothing of someone else’s trip', async () => {
    const { trip } = await aScheduledTrip();

    await launchApp({ signedInAs: await aUser(), link: linkTo(trip) });

    expect(await see('We could not find that.')).toBeOnTheScreen();
  });

  it('leads to a receipt that can be shared', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await completeTrip(driver, trip);
    await launchApp({ signedInAs: rider, link: linkTo(trip) });

    await tap('Share receipt');

    await eventually(() =>
      expect(phone.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
    );
  });
});

describe('a scheduled trip’s details', () => {
  it('change it, at a fresh quote', async () => {
    const { rider, trip } = await aScheduledTrip();
    await launchApp({ signedInAs: rider, link: linkTo(trip) });

    await tap('Change trip');
    await tap(/^Sedan/);
    await tap(/^Save changes · Sedan/);

    await see('Your taxi is scheduled');
    expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({
      vehicleClass: 'sedan',
      scheduledAt: trip.scheduledAt,
    });
  });

  it('cancel it', async () => {
    const { rider, trip } = await aScheduledTrip();
    await launchApp({ signedInAs: rider, link: linkTo(trip) });

    await tap('Cancel trip');
    await tap('Cancel for free');

    expect(await see('You cancelled this trip')).toBeOnTheScreen();
  });
});

describe('on a live trip', () => {
  it('Share copies the link', async () => {
    const { rider, trip } = await anAssignedTrip();
    await launchApp({ signedInAs: rider });

    await tap('Share');
    await tap('Copy link');

    const { url } = await rider.createShareLink({ tripRef: trip.id });
    expect(new URL(phone.clipboard).pathname).toBe(new URL(url).pathname);
  });

  it('Safety dials 112', async () => {
    await launchApp({ signedInAs: (await anAssignedTrip()).rider });

    await tap('Safety');
    await tap('Call 112');

    expect(phone.openedLinks).toEqual(['tel:112']);
  });

  it('Safety texts contacts the plate and the link, even with no data signal', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    const link = new URL((await rider.createShareLink({ tripRef: trip.id })).url).pathname;
    await rider.addContact({ name: 'Amma', phone: '9845012345' });
    await launchApp({ signedInAs: rider });
    await untilStored(link);
    await untilStored('Amma');
    await phone.goOffline();

    await tap('Safety');
    await tap('Text my emergency contacts');

    const text = expect.stringMatching(`${formatPlate(driver.vehicle?.plate ?? '')}.*${link}`);
    expect(phone.sentSms).toEqual([{ phones: ['+919845012345'], text }]);
  });
});

describe('a report', () => {
  beforeEach(async () => {
    const { rider, trip } = await aScheduledTrip();
    await launchApp({ signedInAs: rider, link: linkTo(trip) });
    await tap('Report a problem');
    await tap('Fare');
    await type('What happened?', 'The estimate looks high');
  });

  it('shows its state on the trip once sent', async () => {
    await tap('Send report');

    expect(await see('Being reviewed')).toBeOnTheScreen();
  });

  it('is not thrown away without a question', async () => {
    await goBack();

    expect(await see('Discard this report?')).toBeOnTheScreen();
  });
});
