import { advanceClock } from '@humraah/dev-server/client/http';
import { openKeptClock } from '@humraah/dev-server/kept-clock';
import { beforeEach, expect, it } from 'vitest';
import { aUser, db, resetServer, server } from '../harness';

beforeEach(resetServer);

it('tells a connected phone the time after a skip', async () => {
  const user = await aUser();

  const now = (await advanceClock(server.url, 600)).toISOString();

  expect(await user.hears('clock', { now })).toEqual({ now });
});

it('starts again as far ahead as it was kept', async () => {
  const { databaseUrl } = server.ctx.config;
  const before = await openKeptClock(databaseUrl);
  before.skip(3600);
  await before.keep?.(db);

  const after = await openKeptClock(databaseUrl);

  expect(after.skippedS()).toBe(3600);
});
