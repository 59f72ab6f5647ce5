import path from 'node:path';
import { buildRoads } from '@humraah/backend/map/build-roads';
import { openRoadMap } from '@humraah/backend/map/road-map';
import type { LatLon } from '@humraah/contract';
import { expect, it } from 'vitest';
import { aFileOf, encodeExtract } from '../places/write-extract';
import { aDrawnMap, at } from './drawn-map';

const gadag = { lat: 15.35, lon: 75.65 };
const koppal = { lat: 15.35, lon: 76.15 };

/** Unlike a stop, a car at a junction may set off along the expressway. */
const asCar = (position: LatLon) => ({ ...position, role: 'car' as const });

/** A straight main road of 54 km joins the towns, and so does an expressway with one bend. */
async function routedKm({ bendLat }: { bendLat: number }) {
  const file = await aFileOf(
    encodeExtract([
      { type: 'node', id: 1, ...gadag },
      { type: 'node', id: 2, lat: bendLat, lon: 75.9 },
      { type: 'node', id: 3, ...koppal },
      { type: 'way', id: 1, refs: [1, 3], tags: { highway: 'primary' } },
      { type: 'way', id: 2, refs: [1, 2, 3], tags: { highway: 'motorway', oneway: 'no' } },
    ]),
  );
  const mapDir = path.dirname(file);
  await buildRoads({ file, mapDir });
  const roadMap = await openRoadMap(mapDir);
  const route = await roadMap.route([gadag, koppal].map(asCar), {
    departAt: new Date('2027-03-12'),
  });
  return Math.round(route.distanceM / 1000);
}

it('takes an expressway that adds 4 km to save 18 minutes', async () => {
  expect(await routedKm({ bendLat: 15.45 })).toBe(58);
});

it('leaves an expressway that adds 25 km to save 2 minutes', async () => {
  expect(await routedKm({ bendLat: 15.61 })).toBe(54);
});

/** A straight street of 9 km crosses the city, and a bigger road of 11 km bends round it. */
async function routedCityKm(highway: string) {
  const [west, east] = [at(-5000, 0), at(4000, 0)];
  const roadMap = await aDrawnMap([
    { through: [west, east], tags: { highway: 'tertiary' } },
    { through: [west, at(-500, 3200), east], tags: { highway, oneway: 'no' } },
  ]);
  const route = await roadMap.route([west, east].map(asCar), { departAt: new Date('2027-03-12') });
  return Math.round(route.distanceM / 1000);
}

it('leaves a longer main road in a city, where traffic slows it like any street', async () => {
  expect(await routedCityKm('trunk')).toBe(9);
});

it('takes a longer expressway in a city, where it passes the traffic', async () => {
  expect(await routedCityKm('motorway')).toBe(11);
});
