import { statSync } from 'node:fs';
import { rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { toOsmXml } from '../../starter-map/osm-xml';
import { starterRoads } from '../../starter-map/roads';
import { buildTiles, type OnProgress } from './build-tiles';
import { saveFlyovers } from './flyovers';
import { replaceTiles } from './map-dir';
import { MapError } from './map-error';
import { saveChecksums } from './tile-checksums';

export interface RoadBuild {
  /** The path of an .osm.pbf extract. If it is left out, the starter map is built. */
  file?: string;
  mapDir: string;
  onProgress?: OnProgress;
  /** Runs after the tiles are built. The new roads go into service only if it succeeds. */
  beforeSwitch?: () => Promise<void>;
}

export async function buildRoads({
  file,
  mapDir,
  onProgress,
  beforeSwitch,
}: RoadBuild): Promise<void> {
  await replaceTiles(mapDir, async (tileDir) => {
    const osmFile =
      file === undefined ? await writeStarterMap(tileDir) : await linkExtract(file, tileDir);
    // This comes first because it reads the whole file, and so finds a bad one within seconds.
    if (file !== undefined) await saveFlyovers(file, tileDir);
    await buildTiles(osmFile, tileDir, onProgress);
    await saveChecksums(tileDir);
    await rm(osmFile);
    await beforeSwitch?.();
  });
}

async function writeStarterMap(tileDir: string): Promise<string> {
  const osmFile = path.join(tileDir, 'starter.osm');
  await writeFile(osmFile, toOsmXml(starterRoads()));
  return osmFile;
}

/**
 * Links to the extract under a standard name. Valhalla's builder reads the format from the file's
 * extension, and a second download may be called india.osm.pbf.1.
 */
async function linkExtract(file: string, tileDir: string): Promise<string> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new MapError(`There is no file at ${path.resolve(file)}.`);
  }
  const osmFile = path.join(tileDir, 'extract.osm.pbf');
  await symlink(path.resolve(file), osmFile);
  return osmFile;
}
