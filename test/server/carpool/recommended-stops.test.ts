import {
  decodePolyline,
  distanceM,
  locateOnLine,
  measureLine,
  type Place,
} from '@humraah/contract';
import { beforeEach, expect, it } from 'vitest';
import {
  anOfferedRide,
  aUser,
  hebbal,
  indiranagar,
  koramangala,
  mgRoad,
  mysuru,
  northOf,
  resetServer,
  whitefield,
} from '../harness';
import { at, metresOf } from '../map/drawn-map';
import { serveDrawnMap } from '../map/serve-drawn-map';

beforeEach(resetServer);

async function aPlan(stops: Place[] = [koramangala, whitefield]) {
  return (await aUser()).planRide({ stops });
}

it('recommends three stops for a ride across town', async () => {
  expect((await aPlan()).recommendedStops).toHaveLength(3);
});

it('puts the stops on the route', async () => {
  const { polyline, recommendedStops } = await aPlan();

  const line = measureLine(decodePolyline(polyline));
  expect(Math.max(...recommendedStops.map((stop) => locateOnLine(line, stop).offM))).toBeLessThan(
    5,
  );
});

it('adds at most 2% to the route', async () => {
  const { distanceM, recommendedStops } = await aPlan();

  const stopping = await aPlan([koramangala, ...recommendedStops, whitefield]);

  expect(stopping.distanceM).toBeLessThanOrEqual(distanceM * 1.02);
});

/** A route is timed from point to point, so a long road needs one every so often. */
function eastwards(fromM: number, toM: number, northM = 0) {
  return Array.from({ length: (toM - fromM) / 200 + 1 }, (_, idx) => at(fromM + idx * 200, northM));
}

it('spaces the stops of a long ride so that the circles around them overlap', async () => {
  const ends = [at(-10_000, 0), at(10_000, 0)];
  await serveDrawnMap([{ through: eastwards(-10_000, 10_000), tags: { highway: 'primary' } }]);

  const [first, second] = (await aPlan(ends)).recommendedStops;

  expect(distanceM(first, second)).toBeCloseTo(3464, -2);
});

/** All but the ends of this ride are on a raised road, with a street 15 m to its side. */
async function aPlanOver(tags) {
  const [west, up, down, east] = [at(-6000, 0), at(-5500, 0), at(5500, 0), at(6000, 0)];
  await serveDrawnMap([
    { through: [west, up], tags: { highway: 'primary' } },
    { through: eastwards(-5500, 5500), tags: { highway: 'trunk', ...tags } },
    { through: [up, ...eastwards(-5400, 5400, 15), down], tags: { highway: 'secondary' } },
    { through: [down, east], tags: { highway: 'primary' } },
  ]);
  return aPlan([west, east]);
}

it('recommends stops on the street below a long flyover', async () => {
  const { recommendedStops } = await aPlanOver({ bridge: 'yes' });

  expect(recommendedStops.map((stop) => metresOf(stop)[1])).toEqual([15, 15, 15]);
});

it('does not take the host off an expressway for a stop', async () => {
  expect((await aPlanOver({ highway: 'motorway' })).recommendedStops).toEqual([]);
});

it('fills only the stops that the host has not used', async () => {
  expect((await aPlan([koramangala, indiranagar, whitefield])).recommendedStops).toHaveLength(2);
});

it('keeps the host’s own stops in their order', async () => {
  const own = [koramangala, hebbal, indiranagar, whitefield];

  const { stopsWithRecommended } = await aPlan(own);

  expect(stopsWithRecommended.filter(({ lat }) => own.some((stop) => stop.lat === lat))).toEqual(
    own,
  );
});

it('recommends nothing once the host has three stops', async () => {
  const plan = await aPlan([koramangala, indiranagar, mgRoad, hebbal, whitefield]);

  expect(plan.recommendedStops).toEqual([]);
});

it('recommends nothing on a ride round the corner', async () => {
  expect((await aPlan([koramangala, northOf(koramangala, 600)])).recommendedStops).toEqual([]);
});

it('recommends towns between cities', async () => {
  const { recommendedStops } = await aPlan([koramangala, mysuru]);

  expect(recommendedStops.map(({ label }) => label).join()).toContain('Mandya');
});

it('adds no stop to a published ride by itself', async () => {
  const { ride } = await anOfferedRide({ stops: [koramangala, mysuru] });

  expect(ride.stops).toEqual([koramangala, mysuru]);
});

it('publishes a return through stops of its own', async () => {
  const returnStops = [mysuru, koramangala];

  const { host } = await anOfferedRide({ returnAt: '2027-03-09T19:00:00+05:30', returnStops });

  expect((await host.listOfferedRides({ when: 'upcoming' })).items[1].stops).toEqual(returnStops);
});
