import type { AppNotification } from '@humraah/contract';
import { send } from '@humraah/dev-server/client/http';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  acceptTrip,
  anAssignedTrip,
  anOfferedTrip,
  aVerifier,
  resetServer,
  server,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

async function inboxOf(person: TestPerson) {
  return (await person.listNotifications()).items;
}

async function aMessageToTheDriver() {
  const taxi = await anAssignedTrip();
  await taxi.rider.emit('chat:send', { tripRef: taxi.trip.id, text: 'Gate 2' });
  return taxi;
}

describe('the unread count', () => {
  it('falls when an entry is read', async () => {
    const { rider } = await anAssignedTrip();
    const [entry] = await inboxOf(rider);

    await rider.markNotificationsRead({ id: entry!.id });

    expect(await rider.countUnread()).toEqual({ count: 0 });
  });

  it('cannot be lowered by someone else', async () => {
    const { rider, driver } = await anAssignedTrip();
    const [entry] = await inboxOf(rider);

    await driver.markNotificationsRead({ id: entry!.id });

    expect(await rider.countUnread()).toEqual({ count: 1 });
  });
});

describe('a chat in the inbox', () => {
  it('is one entry, with its latest message', async () => {
    const { rider, driver, trip } = await aMessageToTheDriver();

    await rider.emit('chat:send', { tripRef: trip.id, text: 'By the bakery' });

    expect(await inboxOf(driver)).toMatchObject([
      {
        kind: 'new_message',
        values: { name: rider.user.name, text: 'By the bakery' },
        trip: { id: trip.id },
      },
    ]);
  });

  it('goes once it is read', async () => {
    const { driver, trip } = await aMessageToTheDriver();

    await driver.markChatRead({ tripRef: trip.id });

    expect(await inboxOf(driver)).toEqual([]);
  });

  it('goes when the driver gives the trip up', async () => {
    const { driver, trip } = await aMessageToTheDriver();

    await driver.cancelTaxiTrip({ id: trip.id });

    expect(await inboxOf(driver)).toEqual([]);
  });

  it('goes with its sender’s account', async () => {
    const { rider, driver, trip } = await aMessageToTheDriver();
    await rider.cancelTaxiTrip({ id: trip.id });

    await rider.deleteMe();

    expect(await inboxOf(driver)).toMatchObject([{ kind: 'rider_cancelled' }]);
  });
});

it('links an answer to its trip, even one that the reporter has given up', async () => {
  const { driver, trip } = await anAssignedTrip();
  const { id } = await driver.reportProblem({ tripRef: trip.id, topic: 'safety', text: 'Threats' });
  await driver.cancelTaxiTrip({ id: trip.id });

  await (await aVerifier()).answerReport({ id, answer: 'We have warned them' });

  expect(await inboxOf(driver)).toMatchObject([{ kind: 'report_answered', trip: { id: trip.id } }]);
});

describe('push', () => {
  afterEach(() => {
    server.ctx.push = undefined;
  });

  it('carries a chat message to the recipient’s phone', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await rider.registerPush({ token: 'riders-phone' });
    const sent: [string, AppNotification][] = [];
    server.ctx.push = { send: async (...push) => void sent.push(push) };

    await driver.emit('chat:send', { tripRef: trip.id, text: 'Which gate?' });

    await expect
      .poll(() => sent)
      .toMatchObject([
        ['riders-phone', { values: { text: 'Which gate?' }, url: `humraah://chat/${trip.id}` }],
      ]);
  });

  it.each([
    ['en', 'Your driver is on the way'],
    ['hi', 'आपके ड्राइवर रास्ते में हैं'],
  ])('is worded in the language that the phone last asked for: %s', async (language, title) => {
    const { rider, driver, trip } = await anOfferedTrip();
    await rider.registerPush({ token: 'riders-phone' });
    await send(server.url, {
      url: '/me',
      headers: { Authorization: `Bearer ${rider.token}`, 'Accept-Language': language },
    });
    const sent = [];
    server.ctx.push = { send: async (_token, message) => void sent.push(message) };

    await acceptTrip(driver, trip);

    await expect.poll(() => sent).toMatchObject([{ title, body: expect.stringMatching(/KA /) }]);
  });

  it('leaves the socket to bring the news when it fails', async () => {
    const { rider, driver, trip } = await anOfferedTrip();
    await rider.registerPush({ token: 'riders-phone' });
    server.ctx.push = { send: () => Promise.reject(new Error('The push service is down')) };

    await acceptTrip(driver, trip);

    expect(await rider.hears('notification')).toMatchObject({ kind: 'driver_assigned' });
  });
});
