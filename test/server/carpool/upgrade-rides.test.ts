import { upgradeRides } from '@humraah/backend/service/carpool/upgrade-rides';
import { istDate } from '@humraah/contract';
import { beforeEach, expect, it } from 'vitest';
import { anOfferedRide, aUser, db, resetServer, server } from '../harness';
import { at, metresOf } from '../map/drawn-map';
import { serveDrawnMap } from '../map/serve-drawn-map';

const [west, east] = [at(-8000, 0), at(8000, 0)];

beforeEach(resetServer);

/** The first release stored no stretches. The middle 2 km of this ride's road have the given tags. */
async function aReleasedRideOver(tags) {
  await serveDrawnMap([
    { through: [west, at(-1000, 0)], tags: { highway: 'primary' } },
    { through: [at(-1000, 0), at(1000, 0)], tags: { highway: 'primary', oneway: 'no', ...tags } },
    { through: [at(1000, 0), east], tags: { highway: 'primary' } },
  ]);
  const { ride } = await anOfferedRide({ stops: [west, east], pricePerSeatPaise: 5000 });
  await db.run("UPDATE carpool_rides SET course = course::jsonb - 'stoppable'");
  return ride;
}

it.each([
  ['motorway', { highway: 'motorway' }],
  ['flyover', { bridge: 'viaduct' }],
])('keeps the passengers of an older ride off a %s', async (_road, tags) => {
  const ride = await aReleasedRideOver(tags);
  const [passenger, origin] = [await aUser(), at(300, 50)];

  await upgradeRides(server.ctx);

  const { items } = await passenger.searchRides({
    fromLat: origin.lat,
    fromLon: origin.lon,
    toLat: east.lat,
    toLon: east.lon,
    date: istDate(new Date(ride.departAt)),
    seats: 1,
  });
  const [eastM] = metresOf(items[0].match.boardingPoint);
  expect(eastM).toBeGreaterThan(1000);
});
