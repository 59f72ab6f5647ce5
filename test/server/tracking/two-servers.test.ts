import { apiAt } from '@humraah/dev-server/client/http';
import { startDevServer } from '@humraah/dev-server/start-dev-server';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { aTripInProgress, resetServer, server } from '../harness';
import { pingsAlong } from './driving';

const other = await startDevServer({
  env: { PORT: '0', LOG_LEVEL: 'error', DATABASE_URL: server.ctx.config.databaseUrl },
  clock: server.clock,
});

beforeEach(resetServer);
afterAll(() => other.close());

it('gives a rider the ETA of a ping that another server took', async () => {
  const { rider, driver, trip } = await aTripInProgress();
  const pings = await pingsAlong(trip, 5);

  await apiAt(other.url, driver.token).sendPings({ pings });

  expect(await rider.hears('eta', { at: pings.at(-1)?.at })).toMatchObject({ target: 'dropoff' });
});
