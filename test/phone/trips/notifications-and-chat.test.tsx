import { fireEvent } from '@testing-library/react-native';

import { acceptTrip, completeTrip, goOnline } from '../../steps/taxi';
import {
  anApprovedUser,
  eventually,
  launchApp,
  phone,
  relaunchApp,
  screen,
  see,
  tap,
  type,
} from '../harness';
import { aBookedSeat, anAssignedTrip, aRequestedTrip, aScheduledTrip, linkTo } from './builders';

/** The app registers for push as soon as its socket has connected. */
function untilConnected() {
  return eventually(() => expect(phone.callsTo('PUT /me/push-token')).not.toEqual([]));
}

async function aHostWithAMessage() {
  const { host, passenger, booking } = await aBookedSeat();
  await passenger.emit('chat:send', { tripRef: booking.id, text: 'Room for a bag?' });
  return { host, booking, push: (await host.listNotifications()).items[0] };
}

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

  it('drop the reminder when a push tells a closed app that the ride is off', async () => {
    const { host, passenger, ride } = await aBookedSeat();
    await launchApp({ signedInAs: passenger });
    await eventually(() => expect(phone.scheduledNotifications).toHaveLength(1));
    await launchApp({ headless: true });
    await host.cancelRide({ id: ride.id });

    await phone.receivePush((await passenger.listNotifications()).items[0]);

    expect(phone.scheduledNotifications).toEqual([]);
  });
});

describe('chat', () => {
  it('alerts a closed app by push', async () => {
    const { host, booking, push } = await aHostWithAMessage();
    await launchApp({ signedInAs: host, headless: true });

    await phone.receivePush(push);

    expect(phone.shownNotifications).toMatchObject([
      {
        title: 'Asha sent a message',
        body: 'Room for a bag?',
        url: `humraah://chat/${booking.id}`,
      },
    ]);
  });

  it('is found in the inbox by someone whom no push reached', async () => {
    await launchApp({ signedInAs: (await aHostWithAMessage()).host });
    await tap('Notifications');

    await tap('Asha sent a message');

    expect(await see('OK, thanks')).toBeOnTheScreen();
  });

  it('leaves nothing in the tray after a sign-out, also from an earlier launch', async () => {
    const { host, push } = await aHostWithAMessage();
    await launchApp({ signedInAs: host, headless: true });
    await phone.receivePush(push);
    await host.signOut();

    await relaunchApp();

    await eventually(() => expect(phone.shownNotifications).toEqual([]));
  });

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

  it('sends a quick reply once for two taps', async () => {
    await launchApp({ signedInAs: (await anAssignedTrip()).rider });
    await tap('Chat');
    const quickReply = await see('Where are you?');
    await phone.goOffline();

    // The phone's clock stands still, however long the screen takes to redraw between the taps.
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    fireEvent.press(quickReply);
    fireEvent.press(quickReply);
    now.mockRestore();

    expect(screen.getAllByText('Waiting for a connection')).toHaveLength(1);
  });

  it('does not keep a draft for the driver who replaces another', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    const replacement = await anApprovedUser({ name: 'Manoj Gowda' });
    await goOnline(replacement);
    await launchApp({ signedInAs: rider, link: `humraah://chat/${trip.id}` });
    await type('Message', 'Ravi, you are late');

    await driver.cancelTaxiTrip({ id: trip.id });
    await acceptTrip(replacement, trip);

    await see('Manoj Gowda');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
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
