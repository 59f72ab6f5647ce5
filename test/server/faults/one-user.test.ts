import type { Api } from '@humraah/contract';
import { actAs, createPerson, type Person } from '@humraah/dev-server/client/person';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  aTripInProgress,
  aUser,
  clock,
  indiranagar,
  koramangala,
  pingFrom,
  refusalCodesOf,
  resetServer,
  server,
  startOtherServer,
} from '../harness';
import { aPing, countPings } from '../tracking/driving';

const TOO_MANY = { status: 429, code: 'too_many_requests' };

beforeEach(resetServer);

async function aUserAllowed(limits: object) {
  const other = await startOtherServer({ RATE_LIMITS: JSON.stringify(limits) });
  onTestFinished(other.close);
  return aUser({}, other.url);
}

it.each<[string, (api: Api) => Promise<unknown>]>([
  ['quotes', (api) => api.createQuote({ stops: [koramangala, indiranagar] })],
  ['searches', (api) => api.searchPlaces({ q: 'Koram' })],
  ['pingsPerMinute', (api) => pingFrom(api, koramangala)],
])('refuses a call beyond the limit on %s', async (limit, call) => {
  const user = await aUserAllowed({ [limit]: 1 });
  await call(user);

  await expect(call(user)).rejects.toMatchObject(TOO_MANY);
});

describe('pings', () => {
  it('counts each ping of a batch, together with those on the socket', async () => {
    const user = await aUserAllowed({ pingsPerMinute: 2 });
    const ping = aPing({ id: null }, koramangala);
    await user.sendPings({ pings: [ping, ping] });

    await expect(user.emit('ping', ping)).rejects.toMatchObject({ code: 'too_many_requests' });
  });

  it('takes them again once the server’s clock has moved on by a minute', async () => {
    const user = await aUserAllowed({ pingsPerMinute: 1 });
    await pingFrom(user, koramangala);

    await clock.advance({ minutes: 1 });

    await expect(pingFrom(user, koramangala)).resolves.toEqual({ offer: null });
  });

  it('takes the largest backlog that a phone keeps, all at once', async () => {
    const { driver, trip } = await aTripInProgress();
    const before = await countPings(driver);
    const backlog = Array.from({ length: 4000 }, (_, idx) => aPing(trip, koramangala, 4000 - idx));

    while (backlog.length > 0) await driver.sendPings({ pings: backlog.splice(0, 500) });

    expect(await countPings(driver)).toBe(before + 4000);
  });
});

describe('sockets', () => {
  function anotherPhoneOf(user: Person) {
    const phone = actAs(server.url, user);
    onTestFinished(() => void phone.socket.close());
    return phone;
  }

  it('refuses those beyond twenty, even when they all connect at once', async () => {
    const user = await createPerson(server.url);
    const phones = Array.from({ length: 22 }, () => anotherPhoneOf(user));

    const results = await Promise.allSettled(
      phones.map((phone) => phone.connect().catch(({ data }) => Promise.reject(data))),
    );

    expect(refusalCodesOf(results)).toEqual(['too_many_requests', 'too_many_requests']);
  });

  it('does not count one that has closed', async () => {
    const user = await aUserAllowed({ socketsAtOnce: 1 });

    user.socket.close();
    await vi.waitFor(user.connect, { timeout: 10_000 });

    expect(user.socket.connected).toBe(true);
  });
});
