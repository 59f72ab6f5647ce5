import { apiAt } from '@humraah/dev-server/client/http';
import { actAs } from '@humraah/dev-server/client/person';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import {
  aTripInProgress,
  clock,
  db,
  inMinutes,
  koramangala,
  resetServer,
  startOtherServer,
} from '../harness';

beforeEach(resetServer);

it('writes a ping that was still waiting for its batch', async () => {
  const other = await startOtherServer();
  const { driver, trip } = await aTripInProgress();
  const { socket } = actAs(other.url, driver);
  onTestFinished(() => void socket.close());
  await clock.advance({ seconds: 5 });
  const ping = { ...koramangala, tripId: trip.id, at: inMinutes(0) };
  const received = new Promise((resolve) => {
    other.io.on('connection', (serverSide) => serverSide.on('ping', resolve));
  });
  socket.connect().emit('ping', ping);
  await received;

  await other.close();

  expect(await db.rows('SELECT FROM pings WHERE at = $1', [ping.at])).toHaveLength(1);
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
