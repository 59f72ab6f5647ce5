import { lockTaxiTrip, saveTripOrder } from '@humraah/backend/dao/taxi-trip-dao';
import { assert, beforeEach, expect, it } from 'vitest';
import { aTripInProgress, db, koramangala, resetServer } from '../harness';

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

it('stops using a cached route once the trip’s route is rewritten', async () => {
  const { driver, trip } = await aTripInProgress();
  const car = { tripId: trip.id, lat: koramangala.lat, lon: koramangala.lon };
  await driver.getDirections(car);

  await relabelStops(trip.id, 'The back gate');

  expect((await driver.getDirections(car)).stop.label).toBe('The back gate');
});
