import { starterPlaces } from '@humraah/backend/starter-map/places';
import type { LatLon } from '@humraah/contract';
import { beforeEach, expect, it } from 'vitest';
import { arabianSea, aUser, koramangala, mandya, northOf, resetServer, server } from '../harness';

beforeEach(resetServer);

async function placeAt({ lat, lon }: LatLon) {
  return (await aUser()).reversePlace({ lat, lon });
}

it('names a position after the locality that it is in', async () => {
  expect(await placeAt(koramangala)).toMatchObject({ label: 'Koramangala', area: 'Bengaluru' });
});

it('names a position at a landmark after the landmark', async () => {
  expect(await placeAt({ lat: 12.9801, lon: 77.591 })).toMatchObject({ label: 'Vidhana Soudha' });
});

it('says "near" of a position outside a town', async () => {
  expect(await placeAt(northOf(mandya, 5000))).toMatchObject({
    label: 'Near Mandya',
    area: 'Karnataka',
  });
});

it('names a position far from every place by its coordinates', async () => {
  expect(await placeAt(arabianSea)).toMatchObject({ label: '14.0000, 70.0000' });
});

it('keeps the position that was asked about', async () => {
  const doorstep = { lat: 12.936123, lon: 77.625456 };

  expect(await placeAt(doorstep)).toMatchObject(doorstep);
});

it('says that a position by a road is served', async () => {
  expect(await placeAt(koramangala)).toMatchObject({ isServed: true });
});

it('says that a position far from any road is not served', async () => {
  expect(await placeAt(arabianSea)).toMatchObject({ isServed: false });
});

it('serves every place of the starter map', async () => {
  const isServed = await Promise.all(
    starterPlaces.map((place) => server.ctx.roads.isServed(place)),
  );

  expect(starterPlaces.filter((_, idx) => !isServed[idx]).map(({ label }) => label)).toEqual([]);
});
