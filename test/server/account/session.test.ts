import { identifyCaller } from '@humraah/backend/service/user/sessions';
import { actAs } from '@humraah/dev-server/client/person';
import { beforeEach, expect, it } from 'vitest';
import { aUser, clock, resetServer, server } from '../harness';

beforeEach(resetServer);

it('refuses a token after signing out', async () => {
  const user = await aUser();

  await user.signOut();

  await expect(user.getMe()).rejects.toMatchObject({ status: 401, code: 'signed_out' });
});

it('tells apart callers who arrive together', async () => {
  const users = [await aUser(), await aUser(), await aUser()];

  const callers = await Promise.all(users.map(({ token }) => identifyCaller(server.ctx, token)));

  expect(callers.map(({ userId }) => userId)).toEqual(users.map(({ id }) => id));
});

it('closes the socket on signing out', async () => {
  const user = await aUser();

  await user.signOut();

  await expect.poll(() => user.socket.connected).toBe(false);
});

it('tells a socket with an unknown token that it is signed out', async () => {
  const stranger = actAs(server.url, { ...(await aUser()), token: 'unknown' });

  await expect(stranger.connect()).rejects.toMatchObject({ data: { code: 'signed_out' } });
});

it('tells a new socket the time', async () => {
  const user = await aUser();

  expect(await user.hears('clock')).toEqual({ now: clock.now().toISOString() });
});

it('ends a session that goes unused for 90 days', async () => {
  const user = await aUser();

  await clock.advance({ days: 91 });

  await expect(user.getMe()).rejects.toMatchObject({ code: 'signed_out' });
});

it('keeps a session that is in use', async () => {
  const user = await aUser();
  await clock.advance({ days: 60 });
  await user.getMe();

  await clock.advance({ days: 60 });

  expect(await user.getMe()).toMatchObject({ id: user.id });
});
