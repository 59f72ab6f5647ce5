import { clientEvents, type ClientEventName } from '@humraah/contract';
import { actAs } from '@humraah/dev-server/client/person';
import { beforeEach, describe, expect, it } from 'vitest';
import { aUser, resetServer, server } from '../../harness';

beforeEach(resetServer);

describe.each(Object.keys(clientEvents) as ClientEventName[])('%s', (name) => {
  it.each([
    ['nothing', 'unreadable_request', []],
    ['null', 'unreadable_request', [null]],
    ['text', 'unreadable_request', ['\0']],
    ['bytes', 'invalid_input', [Buffer.from([0, 0xff])]],
    ['many things', 'unreadable_request', [1, [], {}]],
  ])('carrying %s is refused with %s', async (_, code, payload) => {
    const { socket } = await aUser();

    expect(await socket.emitWithAck(name, ...payload)).toMatchObject({ ok: false, code });
  });
});

it.each([
  ['broken JSON', '2["ping",{'],
  ['an object for a name', '2[{"toString":1}]'],
  ['no known kind', '9'],
  ['more arguments than a call can take', `2["ping"${',0'.repeat(99_000)}]`],
  ['more than the limit', `2["ping","${'x'.repeat(200_000)}"]`],
])('closes the connection on a packet with %s', async (_, packet) => {
  const { socket } = await aUser();
  const closed = new Promise((resolve) => socket.once('disconnect', resolve));

  socket.io.engine.write(packet);

  expect(await closed).toMatch(/^transport/);
});

it.each([
  ['an unknown name', '2["constructor",{}]'],
  ['the name "error"', '2["error",{}]'],
  ['deep nesting', `2["ping",${'['.repeat(90_000)}${']'.repeat(90_000)}]`],
])('carries on after a packet with %s', async (_, packet) => {
  const user = await aUser();

  user.socket.io.engine.write(packet);

  await expect(user.emit('driver:online', { online: false })).resolves.toBeUndefined();
});

it.each([null, 7, { toString: 1 }, 'a\0\uD83D'])(
  'gives no socket for the token %j',
  async (token) => {
    const visitor = actAs(server.url, await aUser());
    visitor.socket.auth = { token, language: token };

    await expect(visitor.connect()).rejects.toMatchObject({ data: { code: 'signed_out' } });
  },
);
