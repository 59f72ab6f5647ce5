import { toWorld } from '@humraah/backend/map/streets/tile-grid';
import { beforeEach, expect, it } from 'vitest';
import { arabianSea, koramangala, resetServer, server } from '../harness';
import { at } from './drawn-map';
import { serveDrawnMap } from './serve-drawn-map';

beforeEach(resetServer);

const aSecondaryRoad = {
  through: [at(-900, 0), at(0, 0), at(900, 0)],
  tags: { highway: 'secondary' },
};

/** Lists the classes of street in the tile that holds a place. */
async function classesAt(zoom: number, place = koramangala) {
  const { x, y } = toWorld(place);
  const tile = [zoom, Math.floor(x * 2 ** zoom), Math.floor(y * 2 ** zoom)].join('/');
  const reply = await fetch(`${server.url}/dev/map/streets/light/${tile}`);
  expect(reply.status).toBe(200);
  return [...(await reply.text()).matchAll(/<path id="(\w+)"/g)].map(([, name]) => name);
}

it('draws side streets from close by', async () => {
  expect(await classesAt(14)).toContain('local');
});

it.each([5, 7])('draws only highways at zoom %i', async (zoom) => {
  expect(await classesAt(zoom)).toEqual(['highway']);
});

it('draws nothing at sea', async () => {
  expect(await classesAt(12, arabianSea)).toEqual([]);
});

it('draws a new map as soon as it is in service', async () => {
  await classesAt(14);

  await serveDrawnMap([aSecondaryRoad]);

  expect(await classesAt(14)).toEqual(['secondary']);
});

it('leaves out footpaths', async () => {
  await serveDrawnMap([
    aSecondaryRoad,
    { through: [at(0, 0), at(0, 200)], tags: { highway: 'footway' } },
  ]);

  expect(await classesAt(15)).toEqual(['secondary']);
});

it('gives the preview the best known name in its view first', async () => {
  const view = 'south=12.2&west=76.5&north=12.6&east=77&zoom=10';

  const names = await (await fetch(`${server.url}/dev/map/names?${view}`)).json();

  expect(names[0]).toMatchObject({ label: 'Mysuru', kind: 'city' });
});
