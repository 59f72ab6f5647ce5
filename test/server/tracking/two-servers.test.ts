import { apiAt } from '@humraah/dev-server/client/http';
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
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

it('does not read back a large batch of events that it sent itself', async () => {
  const { rider, trip } = await aTripInProgress();
  const locations = (await pingsAlong(trip, 100)).map((ping) => ({ ...ping, heading: null }));
  const query = vi.spyOn(other.ctx.db.pool, 'query');
  onTestFinished(() => query.mockRestore());

  for (const location of locations) other.ctx.events.stream(rider.id, 'driver:location', location);

  await rider.hears('driver:location', { at: locations.at(-1)?.at });
  expect(query.mock.calls.flat()).not.toContainEqual(expect.stringContaining('SELECT payload'));
});
