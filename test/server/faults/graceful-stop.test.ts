import { once } from 'node:events';
import { Agent } from 'node:http';
import { lockUser } from '@humraah/backend/dao/user-dao';
import { identifyCaller } from '@humraah/backend/service/user/sessions';
import { apiAt, send } from '@humraah/dev-server/client/http';
import { beforeEach, expect, it, vi } from 'vitest';
import {
  aTripInProgress,
  aUser,
  clock,
  db,
  koramangala,
  resetServer,
  startOtherServer,
} from '../harness';
import { untilSomeoneWaitsFor } from './until-waiting';

beforeEach(resetServer);

it('writes the pings that were still queued behind a slow batch', async () => {
  const other = await startOtherServer();
  const { driver, trip } = await aTripInProgress();
  const ping = {
    ...koramangala,
    ...(await identifyCaller(other.ctx, driver.token)),
    tripId: trip.id,
    heading: null,
    accuracyM: 5,
    mocked: false,
  };
  const nowMs = clock.now().getTime();

  const { closing } = await db.transaction(async (tx) => {
    await tx.run('LOCK pings');
    void other.ctx.pings.write([{ ...ping, atMs: nowMs + 1 }]);
    await untilSomeoneWaitsFor(tx);
    void other.ctx.pings.write([{ ...ping, atMs: nowMs + 2 }]);
    const closing = other.close();
    await once(other.io.httpServer, 'close');
    return { closing };
  });
  await closing;

  expect(await db.rows('SELECT FROM pings WHERE at > $1', [clock.now()])).toHaveLength(2);
});

it('stops while a client keeps its connections busy, and fails none of its calls halfway', async () => {
  const other = await startOtherServer();
  const logError = vi.spyOn(other.ctx.log, 'error');
  const api = apiAt(other.url);
  async function callUntilTurnedAway() {
    for (;;) await api.getHealth();
  }
  const calling = Promise.allSettled(Array.from({ length: 8 }, callUntilTurnedAway));
  await api.getHealth();

  await other.close();

  await calling;
  expect(logError).not.toHaveBeenCalled();
});

it('stops once a call in progress has finished, although its connection is kept alive', async () => {
  const other = await startOtherServer();
  const user = await aUser();

  const { changing, closing } = await db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    const changing = send(other.url, {
      method: 'patch',
      url: '/me',
      headers: { Authorization: `Bearer ${user.token}` },
      data: { name: 'Asha' },
      httpAgent: new Agent({ keepAlive: true }),
    });
    await untilSomeoneWaitsFor(tx);
    const closing = other.close();
    await vi.waitUntil(() => !other.io.httpServer.listening, { timeout: 10_000 });
    return { changing, closing };
  });
  await closing;

  expect(await changing).toMatchObject({ name: 'Asha' });
});
