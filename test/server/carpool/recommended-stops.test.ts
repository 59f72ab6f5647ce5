import { decodePolyline, locateOnLine, measureLine, type Place } from '@humraah/contract';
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
