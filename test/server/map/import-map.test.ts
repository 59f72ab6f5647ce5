import { mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLog } from '@humraah/backend/create-log';
import { openDatabase } from '@humraah/backend/dao/db';
import { migrate } from '@humraah/backend/dao/migrate';
import { buildRoads } from '@humraah/backend/map/build-roads';
import { importMap } from '@humraah/backend/map/import-map';
import type { OsmTags } from '@humraah/backend/map/places/osm-file';
import { openRoadMap } from '@humraah/backend/map/road-map';
import { findPlaceName } from '@humraah/backend/service/places/reverse-place';
import type { Place } from '@humraah/contract';
import { databaseUrl, ensureDatabase } from '@humraah/dev-server/databases';
import { preparePlaces, prepareRoads } from '@humraah/dev-server/prepare-map';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { aFileOf, encodeExtract } from '../places/write-extract';

// A database of its own, because the other tests rely on the starter map's places.
const url = databaseUrl(`${process.env.TEST_DATABASE_PREFIX}imports`);
await ensureDatabase(url);
const db = openDatabase(url, createLog('silent'));
await migrate(db);
afterAll(() => db.close());

const hampi = { label: 'Hampi', lat: 15.335, lon: 76.46 };
const badami = { label: 'Badami', lat: 15.92, lon: 75.68 };

function extractOf({ label, lat, lon }: Place, wayTags: OsmTags = { highway: 'primary' }) {
  return encodeExtract([
    { type: 'node', id: 1, lat, lon, tags: { place: 'town', name: label } },
    { type: 'node', id: 2, lat, lon: lon + 0.01 },
    { type: 'way', id: 1, refs: [1, 2], tags: wayTags },
  ]);
}

async function anEmptyDir() {
  const dir = await mkdtemp(path.join(tmpdir(), 'humraah map '));
  onTestFinished(() => rm(dir, { recursive: true }));
  return dir;
}

async function aServerOnHampi() {
  const mapDir = await anEmptyDir();
  const load = async (content: Buffer | string) =>
    importMap({ file: await aFileOf(content), mapDir, db });
  await load(extractOf(hampi));
  const roadMap = await openRoadMap(mapDir);
  const serves = async (town: Place) => ({
    roads: await roadMap.isServed(town),
    places: (await findPlaceName(db, town)).label === town.label,
  });
  return { mapDir, roadMap, load, serves };
}

const badFiles = [
  { fault: 'is cut short', content: extractOf(badami).subarray(0, -10), says: /cut short/ },
  { fault: 'is a web page', content: '<html>404 Not Found</html>', says: /not an OpenStreetMap/ },
  { fault: 'is empty', content: '', says: /not an OpenStreetMap/ },
  {
    fault: 'is an export from openstreetmap.org',
    content: '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6"></osm>',
    says: /is OpenStreetMap XML.*osmium sort/,
  },
  {
    fault: 'is not compressed',
    content: encodeExtract([{ type: 'node', id: 1, ...badami }], { isCompressed: false }),
    says: /is uncompressed.*osmium sort/,
  },
  { fault: 'has no roads', content: extractOf(badami, { waterway: 'river' }), says: /no roads/ },
  {
    fault: 'has only footpaths',
    content: extractOf(badami, { highway: 'footway' }),
    says: /no roads/,
  },
  { fault: 'has no places', content: extractOf({ ...badami, label: '' }), says: /no named places/ },
];

describe('an import', () => {
  it('reaches a running server without a restart', async () => {
    const { load, serves } = await aServerOnHampi();

    await load(extractOf(badami));

    expect(await serves(badami)).toEqual({ roads: true, places: true });
  });

  it('takes the last map out of service', async () => {
    const { load, serves } = await aServerOnHampi();

    await load(extractOf(badami));

    expect(await serves(hampi)).toEqual({ roads: false, places: false });
  });

  it.each(badFiles)('says so when the file $fault', async ({ content, says }) => {
    const loading = importMap({ file: await aFileOf(content), mapDir: await anEmptyDir(), db });

    await expect(loading).rejects.toThrow(says);
  });

  it.each(badFiles)('leaves the last map in service when the file $fault', async ({ content }) => {
    const { load, serves } = await aServerOnHampi();

    await Promise.allSettled([load(content)]);

    expect(await serves(hampi)).toEqual({ roads: true, places: true });
  });

  it('names a file that is not there', async () => {
    const mapDir = await anEmptyDir();
    const file = path.join(mapDir, 'goa.osm.pbf');

    await expect(importMap({ file, mapDir, db })).rejects.toThrow(`There is no file at ${file}.`);
  });

  it('reads an extract whatever it is called', async () => {
    const { mapDir, serves } = await aServerOnHampi();
    const file = await aFileOf(extractOf(badami));
    await rename(file, `${file} (1)`);

    await importMap({ file: `${file} (1)`, mapDir, db });

    expect(await serves(badami)).toEqual({ roads: true, places: true });
  });

  it('leaves nothing on disk when it fails', async () => {
    const mapDir = await anEmptyDir();

    await Promise.allSettled([importMap({ file: await aFileOf('no map'), mapDir, db })]);

    expect(await readdir(mapDir)).toEqual([]);
  });

  it('keeps the tiles of only the last two maps', async () => {
    const { mapDir, load } = await aServerOnHampi();
    await load(extractOf(badami));

    await load(extractOf(hampi));

    expect((await readdir(mapDir)).filter((name) => name.includes('tiles'))).toHaveLength(2);
  });

  it('is refused while another one runs', async () => {
    const [file, mapDir] = [await aFileOf(extractOf(hampi)), await anEmptyDir()];

    const overlapping = buildRoads({
      file,
      mapDir,
      beforeSwitch: () => importMap({ file, mapDir, db }),
    });

    await expect(overlapping).rejects.toThrow(/Another import/);
  });
});

describe('a map folder', () => {
  it('says how to load a map when it has none', async () => {
    await expect(openRoadMap(await anEmptyDir())).rejects.toThrow(/npm run map:import/);
  });

  it('fails its check once its tiles are gone', async () => {
    const { mapDir, roadMap } = await aServerOnHampi();

    await rm(path.join(mapDir, 'current'));

    await expect(roadMap.check()).rejects.toThrow(/no map/);
  });
});

describe('the map for development', () => {
  it('is built once for several callers at a time', async () => {
    const file = await aFileOf(extractOf({ ...hampi, label: `Hampi ${process.pid}` }));
    const told: string[] = [];
    const prepare = () => prepareRoads(file, (message) => told.push(message));

    const [mapDir] = await Promise.all([prepare(), prepare(), prepare()]);

    onTestFinished(() => rm(mapDir, { recursive: true }));
    expect(told.filter((message) => message === 'Reading roads')).toHaveLength(1);
  });

  it('gets its places back after another map was imported', async () => {
    await preparePlaces(db);
    const { serves } = await aServerOnHampi();

    await preparePlaces(db);

    expect(await serves(hampi)).toMatchObject({ places: false });
  });
});
