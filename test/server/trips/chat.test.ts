import { beforeEach, describe, expect, it } from 'vitest';
import {
  acceptTrip,
  aCompletedTrip,
  anAssignedTrip,
  anOnlineDriver,
  aRequestedSeat,
  aRequestedTrip,
  aUser,
  bookSeats,
  clock,
  resetServer,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

function say(person: TestPerson, trip: { id: string }, text: string, more = {}) {
  return person.emit('chat:send', { tripRef: trip.id, text, ...more });
}

async function threadOf(person: TestPerson, trip: { id: string }) {
  return (await person.listMessages({ tripRef: trip.id })).items.map(({ text }) => text);
}

/** The rider and a first driver have chatted, and a second driver now has the trip. */
async function aTripWithANewDriver() {
  const { rider, driver: firstDriver, trip } = await anAssignedTrip();
  await say(rider, trip, 'Flat 402');
  await say(firstDriver, trip, 'Coming');
  const newDriver = await anOnlineDriver();
  await firstDriver.cancelTaxiTrip({ id: trip.id });
  await acceptTrip(newDriver, trip);
  return { rider, firstDriver, newDriver, trip };
}

describe('a message', () => {
  it('reaches the other side at once', async () => {
    const { rider, driver, trip } = await anAssignedTrip();

    await say(rider, trip, 'Gate 2');

    expect(await driver.hears('chat:message')).toMatchObject({
      tripRef: trip.id,
      senderId: rider.id,
      text: 'Gate 2',
    });
  });

  it('is kept, newest first', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await say(rider, trip, 'Gate 2');
    await say(driver, trip, 'Coming');

    expect(await threadOf(rider, trip)).toEqual(['Coming', 'Gate 2']);
  });

  it('is stored once when resent over three reconnects', async () => {
    const { rider, driver, trip } = await anAssignedTrip();

    for (let count = 0; count < 3; count++) {
      rider.socket.disconnect();
      await say(rider, trip, 'Gate 2', { clientId: 'first' });
    }

    expect(await threadOf(driver, trip)).toEqual(['Gate 2']);
  });

  it('is stored once when resent at the same moment', async () => {
    const { rider, driver, trip } = await anAssignedTrip();

    await Promise.all([1, 2, 3].map(() => say(rider, trip, 'Gate 2', { clientId: 'first' })));

    expect(await threadOf(driver, trip)).toEqual(['Gate 2']);
  });

  it.each([
    { text: '   ', code: 'required' },
    { text: 'a'.repeat(501), code: 'message_too_long' },
  ])('is refused with $code', async ({ text, code }) => {
    const { rider, trip } = await anAssignedTrip();

    await expect(say(rider, trip, text)).rejects.toMatchObject({ code });
  });

  it('counts as unread for its recipient alone', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await say(rider, trip, 'Gate 2');
    await say(driver, trip, 'Coming');

    expect(await driver.getChat({ tripRef: trip.id })).toMatchObject({ unreadCount: 1 });
  });

  it('stops counting once the chat is read', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await say(rider, trip, 'Gate 2');

    await driver.markChatRead({ tripRef: trip.id });

    expect(await driver.getChat({ tripRef: trip.id })).toMatchObject({ unreadCount: 0 });
  });
});

describe('a chat', () => {
  it('is not open before a driver is assigned', async () => {
    const { rider, trip } = await aRequestedTrip();

    await expect(say(rider, trip, 'Hello?')).rejects.toMatchObject({ code: 'chat_not_open' });
  });

  it('opens with a request for a seat', async () => {
    const { passenger, host, booking } = await aRequestedSeat();

    await say(passenger, booking, 'Room for a bag?');

    expect(await threadOf(host, booking)).toEqual(['Room for a bag?']);
  });

  it('is hidden from another passenger of the same ride', async () => {
    const { ride, booking } = await aRequestedSeat();
    const other = await aUser();
    await bookSeats(other, ride);

    await expect(threadOf(other, booking)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is still open 24 hours after the trip', async () => {
    const { rider, trip } = await aCompletedTrip();
    await clock.advance({ hours: 24 });

    expect(await rider.getChat({ tripRef: trip.id })).toMatchObject({ isOpen: true });
  });

  it('takes no message a second later', async () => {
    const { rider, trip } = await aCompletedTrip();
    await clock.advance({ hours: 24, seconds: 1 });

    await expect(say(rider, trip, 'My umbrella!')).rejects.toMatchObject({ code: 'chat_closed' });
  });
});

describe('after a change of driver', () => {
  it('the new driver sees none of the earlier thread', async () => {
    const { newDriver, trip } = await aTripWithANewDriver();

    expect(await threadOf(newDriver, trip)).toEqual([]);
  });

  it('the first driver can no longer write', async () => {
    const { firstDriver, trip } = await aTripWithANewDriver();

    await expect(say(firstDriver, trip, 'Hello')).rejects.toMatchObject({ code: 'not_found' });
  });

  it('a late message to the first driver does not go to the new one', async () => {
    const { rider, firstDriver, trip } = await aTripWithANewDriver();

    await expect(
      say(rider, trip, 'Why so slow?', { recipientId: firstDriver.id }),
    ).rejects.toMatchObject({ code: 'chat_closed' });
  });
});
