import { send } from '@humraah/dev-server/client/http';
import type { Person } from '@humraah/dev-server/client/person';

import { acceptTrip, bookTaxi, goOnline } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  clock,
  eventually,
  inMinutes,
  koramangala,
  launchApp,
  northOf,
  openScreen,
  phone,
  see,
  seeNo,
  serverUrl,
  tap,
} from '../harness';

async function launchOnAssignedTrip({ allowsCalls = true } = {}) {
  const [rider, driver] = [await aUser(), await anApprovedUser({ allowsCalls })];
  await goOnline(driver);
  const trip = await bookTaxi(rider);
  await acceptTrip(driver, trip);
  await launchApp({ signedInAs: rider });
  await openScreen('TaxiTrip', { tripId: trip.id });
  await see('Can your driver call you?');
  return { rider, driver, trip };
}

function pingFrom(driver: Person, tripId: string, awayM: number) {
  const { lat, lon } = northOf(koramangala, awayM);
  return driver.sendPings({ pings: [{ tripId, lat, lon, at: inMinutes(0) }] });
}

const reminderTitles = () => phone.scheduledNotifications.map(({ title }) => title);

describe('Call', () => {
  it('opens the dialler after warning that the caller’s number will show', async () => {
    const { driver } = await launchOnAssignedTrip();
    await tap('Call');
    await see(/Ravi will see your number/);

    await tap('Call now');

    expect(phone.openedLinks).toEqual([`tel:${driver.user.phone}`]);
  });

  it('offers the chat when the other side takes no calls', async () => {
    await launchOnAssignedTrip({ allowsCalls: false });

    await tap('Call');

    expect(await see('Send a message')).toBeOnTheScreen();
  });

  it('stops asking for consent once the user has refused it', async () => {
    const { rider } = await launchOnAssignedTrip();

    await tap('Chat only');

    await seeNo('Can your driver call you?');
    expect((await rider.getMe()).allowsCalls).toBe(false);
  });
});

describe('the reminder for the car’s ETA', () => {
  it('is set while the car is coming', async () => {
    const { driver, trip } = await launchOnAssignedTrip();

    await pingFrom(driver, trip.id, 1990);

    await eventually(() => expect(reminderTitles()).toEqual(['Your car is due about now']));
  });

  it('is cancelled with the trip', async () => {
    const { rider, driver, trip } = await launchOnAssignedTrip();
    await pingFrom(driver, trip.id, 1990);
    await eventually(() => expect(reminderTitles()).toHaveLength(1));

    await rider.cancelTaxiTrip({ id: trip.id });

    await eventually(() => expect(reminderTitles()).toEqual([]));
  });
});

describe('the text that the taxi has arrived', () => {
  async function textsAfterArrival({
    rider,
    driver,
    trip,
  }: Awaited<ReturnType<typeof launchOnAssignedTrip>>) {
    await clock.advance({ minutes: 3 });
    await pingFrom(driver, trip.id, 0);
    await see('Your driver is here');
    await clock.advance({ seconds: 21 });
    const { items } = await send<{ items: { phone: string }[] }>(serverUrl(), {
      url: '/dev/sms/recent',
    });
    return items.filter((sms) => sms.phone === rider.user.phone);
  }

  it('is not sent to an app that showed the news', async () => {
    const people = await launchOnAssignedTrip();

    expect(await textsAfterArrival(people)).toEqual([]);
  });

  it('is sent when the app heard the news but could not show it', async () => {
    const people = await launchOnAssignedTrip();
    phone.permissions.notifications = 'blocked';
    await phone.sendAppToBackground();

    expect(await textsAfterArrival(people)).toHaveLength(1);
  });
});
