import { afterAll, beforeEach, expect, it } from 'vitest';
import { aStartedRide, aTripInProgress, resetServer, server, startOtherServer } from '../harness';
import { reasonsAskedOf } from './checks';

// The listener takes one of the two connections, and this server has loaded no routes.
const other = await startOtherServer({ DATABASE_POOL_SIZE: '2' });

beforeEach(resetServer);
afterAll(() => other.close());

it('checks a taxi on a server that has only one connection free', async () => {
  const { rider } = await aTripInProgress();
  server.clock.skip(600);

  await other.sweeper.sweepNow();

  expect(await reasonsAskedOf(rider)).toEqual(['silent']);
});

it('checks a carpool on a server that has only one connection free', async () => {
  const { passenger } = await aStartedRide();
  server.clock.skip(600);

  await other.sweeper.sweepNow();

  expect(await reasonsAskedOf(passenger)).toEqual(['silent']);
});
