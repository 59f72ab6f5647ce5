import type { OsmElement } from '@humraah/backend/map/places/osm-file';
import { readPlaces } from '@humraah/backend/map/places/read-places';
import { expect, it } from 'vitest';
import { aFileOf, encodeExtract } from './write-extract';

// Real ids have outgrown 32 bits.
const [A, B, C, D] = [13e9 + 1, 13e9 + 2, 13e9 + 3, 13e9 + 4];
const corners: OsmElement[] = [
  { type: 'node', id: A, lat: 13, lon: 77 },
  { type: 'node', id: B, lat: 13, lon: 77.002 },
  { type: 'node', id: C, lat: 13.002, lon: 77.002 },
  { type: 'node', id: D, lat: 13.002, lon: 77 },
];
const middle = { lat: expect.closeTo(13.001, 5), lon: expect.closeTo(77.001, 5) };
const mall = { name: 'Orion Mall', shop: 'mall' };
const mallPoint: OsmElement = { type: 'node', id: 1, lat: 13, lon: 77, tags: mall };

async function placesOf(...elements: OsmElement[]) {
  return readPlaces(await aFileOf(encodeExtract(elements)));
}

it('reads a named point', async () => {
  expect(await placesOf(mallPoint)).toMatchObject([{ label: 'Orion Mall', lat: 13, lon: 77 }]);
});

it('puts an outline at its middle', async () => {
  const places = await placesOf(...corners, {
    type: 'way',
    id: 1,
    refs: [A, B, C, D, A],
    tags: mall,
  });

  expect(places).toMatchObject([middle]);
});

it('puts an outline of several ways at its middle', async () => {
  const members = [1, 2].map((ref) => ({ type: 'way', ref, role: 'outer' }));

  const places = await placesOf(
    ...corners,
    { type: 'way', id: 1, refs: [A, B, C] },
    { type: 'way', id: 2, refs: [C, D, A] },
    { type: 'relation', id: 1, members, tags: { ...mall, type: 'multipolygon' } },
  );

  expect(places).toMatchObject([middle]);
});

it('puts a bent street on the street itself', async () => {
  const tags = { name: 'Church Street', highway: 'residential' };

  const places = await placesOf(...corners, { type: 'way', id: 1, refs: [A, B, C], tags });

  expect(places).toMatchObject([{ lat: 13, lon: 77.002 }]);
});

it('keeps points along the whole of a long street', async () => {
  const nodes = [A, B, C].map((id, idx) => ({
    type: 'node' as const,
    id,
    lat: 13 + idx / 100,
    lon: 77,
  }));
  const tags = { name: 'Church Street', highway: 'residential' };

  const [street] = await placesOf(...nodes, { type: 'way', id: 1, refs: [A, B, C], tags });

  expect(street.points).toHaveLength(3);
});

it('leaves out an outline that lies beyond the edge of the extract', async () => {
  const tags = { name: 'Garuda Mall', shop: 'mall' };

  const places = await placesOf(mallPoint, { type: 'way', id: 1, refs: [A, B, C, A], tags });

  expect(places).toMatchObject([{ label: 'Orion Mall' }]);
});

it('says that a truncated file is cut short', async () => {
  const file = await aFileOf(encodeExtract([mallPoint, ...corners]).subarray(0, -10));

  await expect(readPlaces(file)).rejects.toThrow('is cut short or damaged');
});

it('says that a file with a spoilt block is damaged', async () => {
  const extract = encodeExtract([mallPoint]);
  const file = await aFileOf(extract.fill(0, extract.length - 20));

  await expect(readPlaces(file)).rejects.toThrow('is cut short or damaged');
});

it.each(['<html>404 Not Found</html>', ''])('says that %j is no extract', async (content) => {
  await expect(readPlaces(await aFileOf(content))).rejects.toThrow(
    'is not an OpenStreetMap extract',
  );
});

it('says that an extract with no names holds no places', async () => {
  await expect(placesOf(...corners)).rejects.toThrow('holds no named places');
});
