import { lockTaxiTrip, saveTripOrder } from '@humraah/backend/dao/taxi-trip-dao';
import { findTrackedTrip } from '@humraah/backend/dao/tracked-trip-dao';
import { receivePings } from '@humraah/backend/service/tracking/receive-pings';
import { createRouteCache } from '@humraah/backend/service/tracking/route-cache';
import { createRouteLoader } from '@humraah/backend/service/trips/load-route';
import { identifyCaller } from '@humraah/backend/service/user/sessions';
import { assert, beforeEach, expect, it, vi } from 'vitest';
import { aTripInProgress, db, koramangala, resetServer, server } from '../harness';
import { pingsAlong } from './driving';

beforeEach(resetServer);

/** Writes to the database alone, as another server would. */
function relabelStops(tripId: string, label: string) {
  return db.transaction(async (tx) => {
    const trip = await lockTaxiTrip(tx, tripId);
    assert(trip);
    await saveTripOrder(tx, tripId, {
      ...trip,
      stops: trip.stops.map((stop) => ({ ...stop, label })),
    });
  });
}

async function aTrackedTrip() {
  const { trip } = await aTripInProgress();
  const tracked = await findTrackedTrip(db, trip.id);
  assert(tracked);
  return tracked;
}

it('stops using a cached route once the trip’s route is rewritten', async () => {
  const { driver, trip } = await aTripInProgress();
  const car = { tripId: trip.id, lat: koramangala.lat, lon: koramangala.lon };
  await driver.getDirections(car);

  await relabelStops(trip.id, 'The back gate');

  expect((await driver.getDirections(car)).stop.label).toBe('The back gate');
});

it('sends a taxi’s position while its route is still loading', async () => {
  const { rider, driver, trip } = await aTripInProgress();
  const ctx = { ...server.ctx, routes: createRouteCache(() => new Promise(() => undefined)) };
  const [ping] = await pingsAlong(trip, 1);

  void receivePings(ctx, await identifyCaller(ctx, driver.token), [{ ...ping, heading: null }]);

  expect(await rider.hears('driver:location', { at: ping.at })).toMatchObject({ lat: ping.lat });
});

it('keeps a route that was used lately', async () => {
  const trip = await aTrackedTrip();
  const planned = await server.ctx.routes.getPlanned(trip);

  await server.sweeper.sweepNow();

  expect(await server.ctx.routes.getPlanned(trip)).toBe(planned);
});

it('drops a route that is no longer used', async () => {
  const routes = createRouteCache(createRouteLoader(db), 1);

  await routes.getPlanned(await aTrackedTrip());

  await vi.waitFor(() => expect(routes.dropUnused()).toBe(true), { timeout: 10_000 });
});
