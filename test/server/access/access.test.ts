import { createRouter } from '@humraah/backend/router/create-router';
import {
  clientEvents,
  endpoints,
  type Api,
  type CallOptions,
  type ClientEventName,
  type EndpointName,
} from '@humraah/contract';
import type { Refused } from '@humraah/dev-server/client/http';
import { actAs } from '@humraah/dev-server/client/person';
import { beforeAll, describe, expect, it } from 'vitest';
import { asUpload, aUser, fetchPhoto, resetServer, server, signedOut } from '../harness';
import { CALLS, EVENTS } from './table';
import { aStranger, buildWorld } from './world';

const callNames = Object.keys(CALLS) as EndpointName[];
const eventNames = Object.keys(EVENTS) as ClientEventName[];

let world: Awaited<ReturnType<typeof buildWorld>>;

beforeAll(async () => {
  await resetServer();
  world = await buildWorld();
});

function callsFor(...accesses: string[]) {
  return callNames.filter((name) => accesses.includes(CALLS[name][0]));
}

function call(api: Api, name: EndpointName, input: object = {}) {
  const send = api[name] as (input: object, options: CallOptions) => Promise<unknown>;
  return send(input, 'takesPhoto' in endpoints[name] ? asUpload() : {});
}

async function callAsStranger(name: EndpointName) {
  const visitor = await aStranger();
  return call(visitor.stranger, name, CALLS[name][1]?.({ ...world, ...visitor }));
}

describe('the table', () => {
  it('has every route that the server serves', () => {
    const served = createRouter(server.ctx).stack.map(
      ({ route }) => `${route?.stack[0]?.method} ${route?.path}`,
    );
    const listed = callNames.map((name) => `${endpoints[name].method} ${endpoints[name].path}`);

    // The share page and the legal pages are public by design, and photos are tried below.
    expect(served.sort()).toEqual(
      [
        ...listed,
        'get /photos/:id',
        'get /share/:token',
        'get /share/:token/streets/:theme/:z/:x/:y',
        'get /privacy',
        'get /terms',
        'get /delete-account',
      ].sort(),
    );
  });

  it('has every socket event', () => {
    expect(Object.keys(clientEvents).sort()).toEqual([...eventNames].sort());
  });
});

describe('someone signed out', () => {
  it.each(callsFor('public'))('is not asked to sign in for %s', async (name) => {
    const answer = await call(signedOut, name).catch((refusal: Refused) => refusal);

    expect(answer).not.toHaveProperty('code', 'signed_out');
  });

  it.each(callsFor('own', 'theirs', 'staff'))('is refused %s', async (name) => {
    await expect(call(signedOut, name)).rejects.toMatchObject({ status: 401, code: 'signed_out' });
  });

  it('is refused a photo', async () => {
    expect((await fetchPhoto({ token: '' }, world.document.imageUrl)).body.code).toBe('signed_out');
  });

  it('gets no socket to send any event on', async () => {
    const visitor = actAs(server.url, { ...(await aUser()), token: '' });

    await expect(visitor.connect()).rejects.toMatchObject({ data: { code: 'signed_out' } });
  });
});

describe('a stranger who is not staff', () => {
  it.each(callsFor('own'))('learns nothing of other people from %s', async (name) => {
    const answer = await callAsStranger(name).catch((refusal: Refused) => refusal);

    expect(world.privateIds.filter((id) => JSON.stringify(answer).includes(id))).toEqual([]);
  });

  it.each(callsFor('theirs'))('finds nothing with %s', async (name) => {
    const [, , code = 'not_found'] = CALLS[name];

    await expect(callAsStranger(name)).rejects.toMatchObject({ code });
  });

  it.each(callsFor('staff'))('is refused %s', async (name) => {
    await expect(callAsStranger(name)).rejects.toMatchObject({ status: 403, code: 'staff_only' });
  });

  it('does not find a document’s photo', async () => {
    expect((await fetchPhoto(await aUser(), world.document.imageUrl)).body.code).toBe('not_found');
  });

  it.each(eventNames)('is refused the event %s', async (name) => {
    const visitor = await aStranger();
    const [code, event] = EVENTS[name];

    await expect(
      visitor.stranger.emit(name, event({ ...world, ...visitor })),
    ).rejects.toMatchObject({ code });
  });
});
