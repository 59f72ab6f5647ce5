import { formatPlate, formatRupees } from '@humraah/contract';

import { acceptTrip, bookTaxi, completeTrip, goOnline } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  eventually,
  goBack,
  inMinutes,
  launchApp,
  openScreen,
  phone,
  relaunchApp,
  screen,
  see,
  seeNo,
  tap,
  type,
  untilStored,
} from '../harness';

async function aRequestedTrip() {
  const rider = await aUser({ name: 'Asha Rao' });
  const driver = await anApprovedUser({ name: 'Ravi Kumar' });
  await goOnline(driver);
  return { rider, driver, trip: await bookTaxi(rider) };
}

async function anAssignedTrip() {
  const taxi = await aRequestedTrip();
  await acceptTrip(taxi.driver, taxi.trip);
  return taxi;
}

async function aScheduledTrip() {
  const rider = await aUser();
  return { rider, trip: await bookTaxi(rider, { scheduledAt: inMinutes(120) }) };
}

function linkTo(trip: { id: string }) {
  return `humraah://trip/taxi/${trip.id}`;
}

/** The app registers for push as soon as its socket has connected. */
function untilConnected() {
  return eventually(() => expect(phone.callsTo('PUT /me/push-token')).not.toEqual([]));
}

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

  it('shows nothing of someone else’s trip', async () => {
    const { trip } = await aScheduledTrip();

    await launchApp({ signedInAs: await aUser(), link: linkTo(trip) });

    expect(await see('We could not find that.')).toBeOnTheScreen();
  });

  it('leads to a receipt that can be shared', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    const { finalFarePaise } = await completeTrip(driver, trip);
    await launchApp({ signedInAs: rider, link: linkTo(trip) });

    await tap('Share receipt');

    expect(phone.shared[0]).toContain(`Total: ${formatRupees(finalFarePaise ?? 0)}`);
  });
});

describe('notifications', () => {
  it('show once when they come by both socket and push', async () => {
    const { rider, driver, trip } = await aRequestedTrip();
    await launchApp({ signedInAs: rider });
    await untilConnected();
    await acceptTrip(driver, trip);
    await eventually(() => expect(phone.shownNotifications).not.toEqual([]));

    await phone.receivePush((await rider.listNotifications()).items[0]);

    expect(phone.shownNotifications).toMatchObject([
      { title: 'Your driver is on the way', url: linkTo(trip) },
    ]);
  });

  it('open their trip from the inbox', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await completeTrip(driver, trip);
    await launchApp({ signedInAs: rider });
    await tap('Notifications');

    await tap('Trip completed');

    expect(await see('Book again')).toBeOnTheScreen();
  });

  it('are asked for once there is a trip to hear about', async () => {
    phone.permissions.notifications = 'undetermined';

    await launchApp({ signedInAs: (await aScheduledTrip()).rider });

    await eventually(() => expect(phone.permissions.notifications).toBe('granted'));
  });

  it('remind half an hour before a scheduled taxi, by the phone’s own clock', async () => {
    await launchApp({ signedInAs: (await aScheduledTrip()).rider });

    const minutesAhead = () =>
      phone.scheduledNotifications.map(({ at }) =>
        Math.round((at.getTime() - Date.now()) / 60_000),
      );
    await eventually(() => expect(minutesAhead()).toEqual([90]));
  });

  it('drop the reminder of a trip that is cancelled', async () => {
    const { rider, trip } = await aScheduledTrip();
    await launchApp({ signedInAs: rider });
    await eventually(() => expect(phone.scheduledNotifications).toHaveLength(1));

    await rider.cancelTaxiTrip({ id: trip.id });

    await eventually(() => expect(phone.scheduledNotifications).toEqual([]));
  });
});

describe('chat', () => {
  it('sends a message written with no signal once, after a relaunch', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await launchApp({ signedInAs: rider });
    await tap('Chat');
    await type('Message', 'Gate 2');
    await phone.goOffline();
    await tap('Send');

    await relaunchApp();
    await phone.goOnline();
    await tap('Chat');

    await eventually(() => screen.getByLabelText('You: Gate 2'));
    expect(screen.getAllByText('Gate 2')).toHaveLength(1);
    expect((await driver.listMessages({ tripRef: trip.id })).items).toHaveLength(1);
  });

  it('marks a message that arrives on screen as read', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await launchApp({ signedInAs: rider });
    await tap('Chat');

    await driver.emit('chat:send', { tripRef: trip.id, text: 'Which gate?' });

    await see('Which gate?');
    await eventually(async () =>
      expect(await rider.getChat({ tripRef: trip.id })).toMatchObject({ unreadCount: 0 }),
    );
  });
});

describe('on a live trip', () => {
  it('Share copies the link', async () => {
    const { rider, trip } = await anAssignedTrip();
    await launchApp({ signedInAs: rider });

    await tap('Share');
    await tap('Copy link');

    expect({ url: phone.clipboard }).toEqual(await rider.createShareLink({ tripRef: trip.id }));
  });

  it('Safety dials 112', async () => {
    await launchApp({ signedInAs: (await anAssignedTrip()).rider });

    await tap('Safety');
    await tap('Call 112');

    expect(phone.openedLinks).toEqual(['tel:112']);
  });

  it('Safety texts contacts the plate and the link, even with no data signal', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    const { url } = await rider.createShareLink({ tripRef: trip.id });
    await rider.addContact({ name: 'Amma', phone: '9845012345' });
    await launchApp({ signedInAs: rider });
    await untilStored(url);
    await untilStored('Amma');
    await phone.goOffline();

    await tap('Safety');
    await tap('Text my emergency contacts');

    const text = expect.stringMatching(`${formatPlate(driver.vehicle?.plate ?? '')}.*${url}`);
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
