import type { LatLon } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';
import { beforeEach, describe, expect, it } from 'vitest';
import { aStartedRide, aTripInProgress, clock, pingFrom, resetServer, server } from '../../harness';
import { ENDS_OF_THE_EARTH } from './bad-values';

beforeEach(resetServer);

/** Enough pings from one place for the server to believe them. */
async function stayAt(place: LatLon, driver: Person, tripId: string) {
  for (const seconds of [5, 5, 5, 90]) {
    await clock.advance({ seconds });
    await pingFrom(driver, place, tripId);
  }
}

describe.each(ENDS_OF_THE_EARTH)('after pings from $lat, $lon', (place) => {
  it('a taxi trip ends for no more than its quote', async () => {
    const { driver, trip } = await aTripInProgress();
    await stayAt(place, driver, trip.id);

    const { finalFarePaise } = await driver.endTaxiTrip({ id: trip.id });

    expect(finalFarePaise).toBeLessThanOrEqual(trip.fareEstimatePaise);
  });

  it('a passenger’s share page still opens', async () => {
    const { host, ride, passenger, booking } = await aStartedRide();
    const { url } = await passenger.createShareLink({ tripRef: booking.id });
    await stayAt(place, host, ride.id);

    expect((await fetch(server.url + new URL(url).pathname)).status).toBe(200);
  });
});
