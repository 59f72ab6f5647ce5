import { apiAt } from '@humraah/dev-server/client/http';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { aTripInProgress, resetServer, startOtherServer } from '../harness';
import { pingsAlong } from './driving';

const other = await startOtherServer();

beforeEach(resetServer);
afterAll(() => other.close());

it('gives a rider the ETA of a ping that another server took', async () => {
  const { rider, driver, trip } = await aTripInProgress();
  const pings = await pingsAlong(trip, 5);

  await apiAt(other.url, driver.token).sendPings({ pings });

  expect(await rider.hears('eta', { at: pings.at(-1)?.at })).toMatchObject({ target: 'dropoff' });
});
