import { replaceSearchIndex } from '@humraah/backend/dao/place-index-dao';
import type { MapPlace } from '@humraah/backend/map/places/map-place';
import { readPlaces } from '@humraah/backend/map/places/read-places';
import { replacePlaces } from '@humraah/backend/map/places/replace-places';
import { buildSearchIndex } from '@humraah/backend/map/places/search-index';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { aUser, db, indiranagar, koramangala, mysuru, resetServer } from '../harness';

const starter = await readPlaces();

beforeEach(resetServer);
afterEach(() => replacePlaces(db, starter));

function aShop(label: string, { lat, lon } = koramangala): MapPlace {
  return {
    label,
    lat,
    lon,
    kind: 'spot',
    importance: 0.2,
    area: '',
    otherNames: [],
    otherAreaNames: [],
  };
}

async function labelsFor(q: string) {
  const rider = await aUser();
  const { items } = await rider.searchPlaces({ q, lat: koramangala.lat, lon: koramangala.lon });
  return items.map(({ label }) => label);
}

it('searches only the new places after an import', async () => {
  await replacePlaces(db, [aShop('Hebbal Stores')]);

  expect(await labelsFor('Hebbal')).toEqual(['Hebbal Stores']);
});

it('searches the old places while an import is under way', async () => {
  const meanwhile = await db.transaction(async (tx) => {
    await replaceSearchIndex(tx, buildSearchIndex([aShop('Hebbal Stores')]));
    return labelsFor('Hebbal');
  });

  expect(meanwhile).toEqual(['Hebbal']);
});

it('keeps the old places when an import fails', async () => {
  await expect(replacePlaces(db, [aShop('Unstorable \0')])).rejects.toThrow();

  expect(await labelsFor('Hebbal')).toEqual(['Hebbal']);
});

it('ends with one whole map when two imports run at once', async () => {
  await Promise.all([
    replacePlaces(db, [aShop('Hebbal Stores')]),
    replacePlaces(db, [aShop('Hebbal Sweets')]),
  ]);

  expect(await labelsFor('Hebbal')).toHaveLength(1);
});

it('puts a city before the shops that misspell it', async () => {
  const shops = Array.from({ length: 10 }, (_, idx) => aShop(`Banglore Bakery ${idx}`));
  await replacePlaces(db, [...starter, ...shops]);

  expect((await labelsFor('banglore'))[0]).toBe('Bengaluru');
});

it('finds a far place by its exact label among many near namesakes', async () => {
  const namesakes = Array.from({ length: 50 }, () => aShop('MG Stores'));
  await replacePlaces(db, [...namesakes, aShop('M.G. Stores', mysuru)]);

  expect(await labelsFor('M.G. Stores')).toContain('M.G. Stores');
});

it.each(['airport', 'airp', 'airprot'])(
  'puts what is in town before another city’s airport for %j',
  async (q) => {
    await replacePlaces(db, [
      { ...aShop('Mysore Airport', mysuru), kind: 'airport', importance: 0.95 },
      { ...aShop('HAL Old Airport Road', indiranagar), kind: 'street', importance: 0.45 },
    ]);

    expect(await labelsFor(q)).toEqual(['HAL Old Airport Road', 'Mysore Airport']);
  },
);
