import { beforeEach, expect, it } from 'vitest';
import { aScheduledTrip, aUser, clock, resetServer, server } from '../harness';

beforeEach(resetServer);

it('gives each user only their own trips when their pages share a query', async () => {
  const [first, second] = [await aScheduledTrip(), await aScheduledTrip()];
  const users = [first.rider, await aUser(), second.rider];

  const pages = await Promise.all(
    users.map(({ id }) =>
      server.ctx.loadTripPage(
        { isUpcoming: true, limit: 21 },
        { userId: id, rateableSince: clock.now() },
      ),
    ),
  );

  expect(pages.map((page) => page.map(({ id }) => id))).toEqual([
    [first.trip.id],
    [],
    [second.trip.id],
  ]);
});
