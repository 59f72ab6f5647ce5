import type { NewSms } from '@humraah/backend/dao/sms-dao';
import { queueSms } from '@humraah/backend/service/notifications/sms-outbox';
import { send } from '@humraah/dev-server/client/http';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import {
  aRequestedTrip,
  aUser,
  clock,
  db,
  resetServer,
  server,
  startOtherServer,
} from '../harness';

beforeEach(resetServer);
afterEach(() => void vi.restoreAllMocks());

const CONTACT = '+919123456789';

function queue(user: { id: string }, sms: Partial<NewSms> = {}) {
  return db.transaction((tx) =>
    queueSms(server.ctx, tx, { kind: 'ride_check', userId: user.id, ...sms }),
  );
}

async function anotherServer() {
  const other = await startOtherServer();
  onTestFinished(() => other.close());
  return other;
}

it('has sent a due text by the time that the dev clock answers', async () => {
  const person = await aUser();
  await queue(person);

  await send(server.url, { method: 'post', url: '/dev/clock', data: { advanceS: 0 } });

  const sms = await send(server.url, { url: '/dev/sms', params: { phone: person.user.phone } });
  expect(sms).toMatchObject({ text: expect.stringContaining('Is everything OK') });
});

it('texts another number in the language of the user it is sent for', async () => {
  const person = await aUser();
  await db.run("UPDATE users SET language = 'hi'");
  await queue(person, { kind: 'sos', phone: CONTACT, values: { name: 'आशा राव' } });

  await clock.advance({});

  expect(server.sms.sent).toMatchObject([
    { phone: CONTACT, text: expect.stringContaining('आशा राव को') },
  ]);
});

it('sends nothing for a change that was rolled back', async () => {
  const person = await aUser();
  const failing = db.transaction(async (tx) => {
    await queueSms(server.ctx, tx, { kind: 'ride_check', userId: person.id });
    throw new Error('refused');
  });
  await failing.catch(() => undefined);

  await clock.advance({ minutes: 1 });

  expect(server.sms.sent).toEqual([]);
});

it('sends a text once when two servers sweep together', async () => {
  const other = await anotherServer();
  await queue(await aUser());

  await Promise.all([clock.advance({}), other.sweeper.sweepNow()]);
  await clock.advance({ minutes: 5 });

  expect([...server.sms.sent, ...other.sms.sent]).toHaveLength(1);
});

it('lets another server send a text that the first could not', async () => {
  const other = await anotherServer();
  await queue(await aUser());
  vi.spyOn(server.sms, 'send').mockRejectedValue(new Error('Kannel is down'));
  await clock.advance({});
  server.clock.skip(15);

  await other.sweeper.sweepNow();

  expect(other.sms.sent).toHaveLength(1);
});

it('drops a text that is too old to help', async () => {
  await queue(await aUser());

  await clock.advance({ hours: 1 });

  expect(server.sms.sent).toEqual([]);
});

it('sends an SOS ahead of a backlog', async () => {
  const person = await aUser();
  await Promise.all(Array.from({ length: 20 }, () => queue(person)));
  server.clock.skip(1);
  await queue(person, { kind: 'sos', phone: CONTACT });
  // The gateway holds the first few texts, so that no later one can overtake them.
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  const gateway = vi.spyOn(server.sms, 'send').mockReturnValue(answered);
  const findSosIdx = () => gateway.mock.calls.findIndex(([, { kind }]) => kind === 'sos');

  const sweep = clock.advance({});
  await vi.waitUntil(() => findSosIdx() >= 0, { timeout: 10_000 }).finally(answer);
  await sweep;

  expect(findSosIdx()).toBeLessThan(10);
});

it('keeps other deadlines while the gateway hangs', async () => {
  const { rider } = await aRequestedTrip();
  await queue(rider);
  let answer = () => {};
  vi.spyOn(server.sms, 'send').mockReturnValue(new Promise<void>((resolve) => (answer = resolve)));

  const sweep = clock.advance({ minutes: 6 });
  const event = await rider.hears('trip:status', { status: 'no_driver' });
  answer();
  await sweep;

  expect(event.status).toBe('no_driver');
});

it('says so when a text has no registered template', async () => {
  vi.spyOn(server.sms, 'canSend').mockReturnValue(false);

  expect(await queue(await aUser())).toBe(false);
});
