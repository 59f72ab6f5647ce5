import { openRoadMap } from '@humraah/backend/map/road-map';
import { starterPlaces } from '@humraah/backend/starter-map/places';
import { starterRoads } from '@humraah/backend/starter-map/roads';
import type { Place } from '@humraah/contract';
import { prepareRoads } from '@humraah/dev-server/prepare-map';
import { describe, expect, it } from 'vitest';
import { airport, mgRoad, mysuru } from '../../places';

const roadMap = await openRoadMap(await prepareRoads());
const departAt = new Date('2027-03-10T09:00:00+05:30');
const delhi = { lat: 28.6315, lon: 77.2195 };

/** The northern highways do not join the southern ones. */
const hubOf = (place: Place) => (place.lat > 24 ? delhi : mgRoad);

async function unreachableOf(places: Place[]) {
  const routes = await Promise.allSettled(
    places.map((place) => roadMap.route([hubOf(place), place], { departAt })),
  );
  return places.filter((_, idx) => routes[idx]?.status === 'rejected').map(({ label }) => label);
}

describe('the starter map', () => {
  it('has a road to each of its places', async () => {
    expect(await unreachableOf(starterPlaces)).toEqual([]);
  });

  it('joins every road to the rest', async () => {
    const cutOff = await Promise.all(
      starterRoads().map(async ({ name, points }) => {
        const ends = points.slice(1, 2).map((point) => ({ ...point, role: 'car' as const }));
        const stops = ends.flatMap((end) => [hubOf(end), end]);
        const { steps } = await roadMap.route(stops, { departAt, stepsIn: 'en' });
        return steps
          .filter((step) => step.turn === 'arrive' && step.distanceM > 10)
          .map(() => name);
      }),
    );

    expect(cutOff.flat()).toEqual([]);
  });

  it.each([
    { ...airport, realKm: 34.5 },
    { ...mysuru, realKm: 146 },
    { label: 'Chennai', lat: 13.0827, lon: 80.2707, realKm: 345 },
    { label: 'Hyderabad', lat: 17.385, lon: 78.4867, realKm: 570 },
    { label: 'Mangaluru', lat: 12.87, lon: 74.843, realKm: 350 },
    { label: 'Mumbai', lat: 19.076, lon: 72.8777, realKm: 980 },
  ])('puts $label within a tenth of its real distance', async (place) => {
    const { distanceM } = await roadMap.route([mgRoad, place], { departAt });

    expect(Math.abs(distanceM / 1000 / place.realKm - 1)).toBeLessThan(0.1);
  });
});
